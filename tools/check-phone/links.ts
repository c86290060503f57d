import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { APP, packageFolder } from './reactNative';

const { scheme } = JSON.parse(readFileSync(join(APP, 'app.json'), 'utf8')) as { scheme: string };

const REACT_NATIVE = packageFolder('react-native');
const REACT_ANDROID = join(REACT_NATIVE, 'ReactAndroid/src/main/java/com/facebook/react');

function lacks(folder: string, file: string, ...parts: string[]): string[] {
  const source = readFileSync(join(folder, file), 'utf8');
  return parts
    .filter((part) => !source.includes(part))
    .map((part) => `${basename(file)} lacks ${part}`);
}

/** Each project declares the links that it takes, and hands them on as React Native's source expects. */
export function checkLinks(): string[] {
  const android = join(APP, 'android/app/src/main');
  const ios = join(APP, 'ios/LearningFeed');

  return [
    ...lacks(
      android,
      'AndroidManifest.xml',
      'android:launchMode="singleTask"',
      'android.intent.action.SEND',
      'android:host="en.wikipedia.org"',
      'android:host="tr.wikipedia.org"',
      `android:scheme="${scheme}"`,
    ),
    ...lacks(
      android,
      'java/org/learningfeed/app/MainActivity.kt',
      `"${scheme}://open?text="`,
      'super.onNewIntent(',
    ),
    ...lacks(REACT_ANDROID, 'modules/intent/IntentModule.kt', 'currentActivity.intent'),
    ...lacks(REACT_ANDROID, 'runtime/ReactHostImpl.kt', 'Intent.ACTION_VIEW == action'),

    ...lacks(ios, 'Info.plist', 'CFBundleURLSchemes', `<string>${scheme}</string>`),
    ...lacks(
      ios,
      'SceneDelegate.swift',
      'connectionOptions: connectionOptions',
      'RCTLinkingManager.scene(scene, openURLContexts:',
    ),
    ...lacks(REACT_NATIVE, 'Libraries/LinkingIOS/RCTLinkingManager.h', 'scene openURLContexts:'),
    ...lacks(
      REACT_NATIVE,
      'Libraries/AppDelegate/RCTReactNativeFactory.mm',
      'connectionOptions.URLContexts',
    ),
  ];
}
