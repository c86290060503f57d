import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, relative, sep } from 'node:path';
import { packageFolder, reactNative, ROOT, run, TEST_SETTINGS } from './reactNative';

const HERMESC_FOLDERS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = join(
  packageFolder('hermes-compiler'),
  `hermesc/${HERMESC_FOLDERS[process.platform] ?? 'linux64-bin'}/hermesc`,
);

const OUR_TOOLING = /^(?!.*node_modules\/)((.*\/)?(dev|test)\/|.*\.test\.)/;
const BROWSER_PACKAGE = /node_modules\/(react-native-web|react-dom)\//;

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

export const PLATFORMS = ['ios', 'android'];

/** Bundles as a release build does, which leaves minifying to Hermes. Gives the bundle's path. */
export async function buildBundle(platform: string, folder: string): Promise<string> {
  const bundle = join(folder, `${platform}.js`);
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'max-workers': String(availableParallelism()),
  });
  return bundle;
}

export async function checkBundle(bundle: string): Promise<string[]> {
  const code = await readFile(bundle, 'utf8');
  const { sections } = JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as SourceMap;

  const strays = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative(ROOT, source).replaceAll(sep, '/'))
    .filter((source) => OUR_TOOLING.test(source) || BROWSER_PACKAGE.test(source));
  const unset = Object.entries(TEST_SETTINGS).filter(([, value]) => !code.includes(value));

  return [
    ...strays.map((source) => `It holds ${source}`),
    ...unset.map(([name]) => `It lacks the value of ${name}`),
  ];
}

export async function checkBytecode(bundle: string): Promise<string[]> {
  await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  return [];
}
