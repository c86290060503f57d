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
