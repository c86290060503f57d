import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { dependencies } from '../../app/package.json';
import { APP, filesIn, packageFolder, reactNative } from './reactNative';

interface Linked {
  dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>;
}

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(packageFolder(name)).some((file) => /^android$|\.podspec$/.test(file)),
);

export async function checkAutolinking(): Promise<string[]> {
  const linked = JSON.parse(await reactNative('config')) as Linked;

  return NATIVE_LIBRARIES.flatMap((name) =>
    ['ios', 'android']
      .filter((platform) => !linked.dependencies[name]?.platforms[platform])
      .map((platform) => `${name} is not linked on ${platform}`),
  );
}

/** Codegen passes over a library that it cannot find, so its output is checked too. */
export async function checkCodegen(outputPath: string): Promise<string[]> {
  await reactNative('codegen', { platform: 'all', outputPath });
  const written = new Set(filesIn(outputPath).map((file) => basename(file)));

  return NATIVE_LIBRARIES.flatMap((name) => {
    const manifest = readFileSync(join(packageFolder(name), 'package.json'), 'utf8');
    const spec = (JSON.parse(manifest) as { codegenConfig?: { name: string } }).codegenConfig?.name;

    // MMKV has no spec: as a Nitro module, it ships its bindings ready made.
    const expected = spec === undefined ? [] : [`${spec}-generated.mm`, `${spec}-generated.cpp`];
    return expected.filter((file) => !written.has(file)).map((file) => `${name} gave no ${file}`);
  });
}

function permissionsIn(manifest: string): string[] {
  return readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? [];
}

/** Android adds every library's permissions to the app's, unless its manifest removes them. */
export function checkPermissions(): string[] {
  const decided = permissionsIn(join(APP, 'android/app/src/main/AndroidManifest.xml'));

  return NATIVE_LIBRARIES.flatMap((name) =>
    filesIn(join(packageFolder(name), 'android'))
      .filter((file) => /main.AndroidManifest\w*\.xml$/.test(file))
      .flatMap(permissionsIn)
      .filter((permission) => !decided.includes(permission))
      .map((permission) => `${name} asks for ${permission}: declare it or remove it`),
  );
}

/** Calls for which Apple wants a reason, by their category in the privacy manifest. */
const RESTRICTED_CALLS = {
  FileTimestamp: /(Creation|Modification)Date|getattrlist|\b[fl]?stat\(/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  DiskSpace: /[vV]olume(Available|Total)Capacity|[sS]ystem(Free)?Size|statv?fs\(/,
  ActiveKeyboards: /activeInputModes/,
  UserDefaults: /UserDefaults/,
};

export function checkPrivacyManifest(): string[] {
  const manifest = readFileSync(join(APP, 'ios/LearningFeed/PrivacyInfo.xcprivacy'), 'utf8');
  const undeclared = Object.entries(RESTRICTED_CALLS).filter(
    ([category]) => !manifest.includes(`NSPrivacyAccessedAPICategory${category}<`),
  );

  return NATIVE_LIBRARIES.flatMap((name) => {
    const sources = ['ios', 'apple', 'cpp']
      .flatMap((folder) => filesIn(join(packageFolder(name), folder)))
      .filter((file) => /\.(mm?|swift|cpp)$/.test(file))
      .map((file) => readFileSync(file, 'utf8'));
    return undeclared
      .filter(([, call]) => sources.some((source) => call.test(source)))
      .map(([category]) => `${name} needs a reason for ${category}`);
  });
}
