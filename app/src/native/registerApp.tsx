import { useLayoutEffect, type ReactElement } from 'react';
import { Appearance, AppRegistry } from 'react-native';
import { useStore } from 'zustand';
import { name } from '../../app.json';
import { loadTheRest } from '../platform/later';
import type { Services } from '../platform/services';
import { App } from '../shell/App';
import { launchApp } from '../stores/launch';

export function registerApp(services: Services): void {
  const launch = launchApp(services);

  function PhoneApp(): ReactElement {
    const { settings } = useStore(launch).stores;
    const theme = useStore(settings, (state) => state.theme);

    // The keyboard, the share sheet and the file picker follow the reader's choice as well.
    useLayoutEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);

    return <App launch={launch} onFeedMounted={loadTheRest} />;
  }

  AppRegistry.registerComponent(name, () => PhoneApp);
}
