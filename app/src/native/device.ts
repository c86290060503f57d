import { LANGUAGES } from '@learning-feed/core/model/language';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import type { Connection, Device, Unsubscribe } from '../platform/services';
import { onLink } from './links';

const HAPTICS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const;

function onForeground(listener: (inFront: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

function onConnection(listener: (connection: Connection) => void): Unsubscribe {
  const stopListening = NetInfo.addEventListener(({ isConnected, type, details }) =>
    listener({
      online: isConnected,
      metered: type === NetInfoStateType.cellular || details?.isConnectionExpensive === true,
    }),
  );
  // A suspended app is not told of changes.
  const stopRefreshing = onForeground((inFront) => {
    if (inFront) void NetInfo.refresh();
  });

  return () => {
    stopListening();
    stopRefreshing();
  };
}

export function phoneDevice(): Device {
  // Otherwise netinfo calls a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    onConnection,
    onForeground,
    onLink,
    haptic: (kind) => trigger(HAPTICS[kind]),
    openUrl: (url) => Linking.openURL(url),
    copyText: async (text) => Clipboard.setString(text),
  };
}
