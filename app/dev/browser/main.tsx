import { createRoot } from 'react-dom/client';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { launchApp } from '../../src/stores/launch';
import type { DevSettings } from '../devSettings';
import { goBackByEscape } from './escapeKey';
import { keepKeyboardFocus } from './keyboardFocus';
import { Preview } from './Preview';
import { browserServices } from './services';
import { scrollRowByWheel } from './sidewaysWheel';
import { coverTappedSpot } from './tappedSpot';

declare const devSettings: DevSettings;

// gifted-charts asks for a gradient package unless it is told of a React Native that has gradients.
Object.assign(Platform, {
  constants: { ...Platform.constants, reactNativeVersion: { major: 0, minor: 89, patch: 1 } },
});
// Hides the tabs that are not in view, from the keyboard too, as phones do.
enableScreens();
// react-native-web lets the keyboard reach a link inside a text, but not press it.
addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || !(event.target instanceof HTMLSpanElement)) return;
  event.preventDefault();
  event.target.click();
});
addEventListener('keydown', goBackByEscape, { capture: true });
addEventListener('wheel', scrollRowByWheel, { capture: true, passive: true });
addEventListener('click', coverTappedSpot, { capture: true });
keepKeyboardFocus();

createRoot(document.getElementById('app') as HTMLElement).render(
  <Preview launch={launchApp(browserServices(devSettings))} standIn={devSettings.standIn} />,
);
