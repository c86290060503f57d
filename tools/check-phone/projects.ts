import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { version } from '../../app/package.json';
import { APP, filesIn, packageFolder, ROOT } from './reactNative';

const ANDROID = join(APP, 'android');
const ANDROID_MAIN = join(ANDROID, 'app/src/main');
const IOS = join(APP, 'ios');
const IOS_SOURCES = join(IOS, 'LearningFeed');
const XCODE_PROJECT = join(IOS, 'LearningFeed.xcodeproj/project.pbxproj');

/** The first group of every match in a file. */
function named(file: string, pattern: RegExp): string[] {
  return [...readFileSync(file, 'utf8').matchAll(pattern)].flatMap(([, name]) => name ?? []);
}

function missing(paths: string[]): string[] {
  return paths.filter((path) => !existsSync(path)).map((path) => `No ${relative(ROOT, path)}`);
}

function gradlePaths(): string[] {
  return [join(ANDROID, 'settings.gradle'), join(ANDROID, 'app/build.gradle')].flatMap((script) =>
    named(script, /\b(?:file|includeBuild)\(["']([^"']+)/g).map((path) =>
      join(dirname(script), path),
    ),
  );
}

function androidClasses(): string[] {
  const [namespace = ''] = named(join(ANDROID, 'app/build.gradle'), /namespace "(.+)"/g);

  return named(join(ANDROID_MAIN, 'AndroidManifest.xml'), /android:name="\.(\w+)"/g).map((name) =>
    join(ANDROID_MAIN, 'java', ...namespace.split('.'), `${name}.kt`),
  );
}

/** A resource is a file in a folder of its type, or an element of that type under `values`. */
function missingAndroidResources(): string[] {
  const files = filesIn(ANDROID_MAIN);
  const inXml = (pattern: RegExp): string[] =>
    files.filter((file) => file.endsWith('.xml')).flatMap((file) => named(file, pattern));

  const defined = [
    ...files.map((file) => file.replace(/.*\Wres\W([a-z]+)[\w-]*\W(\w+)\.\w+$/, '$1/$2')),
    ...inXml(/<(\w+ name="[\w.]+)"/g).map((element) => element.replace(' name="', '/')),
  ];
  return inXml(/[">]@(\w+\/[\w.]+)/g)
    .filter((resource) => !defined.includes(resource))
    .map((resource) => `No @${resource}`);
}

export function checkGradleProject(): string[] {
  return [...missing([...gradlePaths(), ...androidClasses()]), ...missingAndroidResources()];
}

/**
 * Android 16 does not call `onBackPressed`, so React Native has to register a callback. It does
 * so only from that version on, and an app that opted in earlier would close on every Back.
 */
export function checkAndroidBack(): string[] {
  const activity = join(
    packageFolder('react-native'),
    'ReactAndroid/src/main/java/com/facebook/react/ReactActivity.java',
  );
  const registers = named(activity, /(getOnBackPressedDispatcher\(\)\.addCallback)/g).length > 0;
  const optIns = named(
    join(ANDROID_MAIN, 'AndroidManifest.xml'),
    /(enableOnBackInvokedCallback)="true"/g,
  );

  return [
    ...(registers ? [] : ['ReactActivity registers no callback for Back']),
    ...optIns.map((setting) => `The manifest sets ${setting}`),
  ];
}

export function checkXcodeProject(): string[] {
  const launchScreen = join(IOS_SOURCES, 'LaunchScreen.storyboard');
  const assets = join(IOS_SOURCES, 'Images.xcassets');

  const sources = named(
    XCODE_PROJECT,
    /PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
  )
    // `pod install` writes these.
    .filter((path) => !path.startsWith('Target Support Files/'))
    .map((path) => join(IOS, path));

  const scripts = [
    ...named(XCODE_PROJECT, /\$REACT_NATIVE_PATH\/([\w./-]+)/g),
    ...named(join(IOS, 'Podfile'), /"react-native\/([^"]+)"/g),
  ].map((path) => join(packageFolder('react-native'), path));

  const pictures = filesIn(assets)
    .filter((file) => file.endsWith('Contents.json'))
    .flatMap((set) => named(set, /"filename" : "(.+)"/g).map((name) => join(dirname(set), name)));

  const launchAssets = [
    ...named(launchScreen, /<image name="(\w+)"/g).map((name) => `${name}.imageset`),
    ...named(launchScreen, /<namedColor name="(\w+)"/g).map((name) => `${name}.colorset`),
  ].map((set) => join(assets, set));

  return missing([...sources, ...scripts, ...pictures, ...launchAssets]);
}

/** About and the User-Agent give the package's version, and the stores show the projects'. */
export function checkVersions(): string[] {
  return [
    ...named(join(ANDROID, 'app/build.gradle'), /versionName "(.+)"/g),
    ...named(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g),
  ]
    .filter((stated) => stated !== version)
    .map((stated) => `A project is at ${stated}, and the app at ${version}`);
}
