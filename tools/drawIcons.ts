import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const APP = join(import.meta.dirname, '../app');
const ANDROID = join(APP, 'android/app/src/main/res');
const IOS = join(APP, 'ios/LearningFeed/Images.xcassets');

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 120;
const ADAPTIVE_LAYERS = {
  background: '#cards { display: none }',
  foreground: '#ground { display: none }',
  monochrome: '#ground, #cards { display: none } #silhouette { display: inline }',
};

const source = await readFile(join(APP, 'assets/icon.svg'), 'utf8');
const uncropped = source.replace(/viewBox="[^"]+"/, 'viewBox="0 0 108 108"');

function square(pixels: number, svg = source, stylesheet?: string): Sharp {
  return sharp(Buffer.from(svg), { svg: { stylesheet } }).resize(pixels);
}

function rounded(pixels: number): Sharp {
  const corners = `<svg width="${pixels}" height="${pixels}"><rect width="100%" height="100%" rx="22%" /></svg>`;
  return square(pixels).composite([{ input: Buffer.from(corners), blend: 'dest-in' }]);
}

async function save(picture: Sharp, ...path: string[]): Promise<void> {
  await mkdir(dirname(join(...path)), { recursive: true });
  await picture.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(join(...path));
}

// Xcode makes every smaller size itself. The App Store refuses an icon with an alpha channel.
await save(square(1024).removeAlpha(), IOS, 'AppIcon.appiconset/icon.png');
for (const scale of [2, 3]) {
  await save(rounded(LAUNCH_MARK_POINTS * scale), IOS, `LaunchMark.imageset/mark@${scale}x.png`);
}

await save(
  rounded(LAUNCH_MARK_POINTS * DENSITIES.xxxhdpi),
  ANDROID,
  'drawable-xxxhdpi/launch_mark.png',
);
for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = join(ANDROID, `mipmap-${density}`);
  await save(rounded(48 * scale), folder, 'ic_launcher.png');

  for (const [layer, stylesheet] of Object.entries(ADAPTIVE_LAYERS)) {
    await save(square(108 * scale, uncropped, stylesheet), folder, `ic_launcher_${layer}.png`);
  }
}
