import { parametersOf } from '@learning-feed/core/model/url';
import { Linking } from 'react-native';
import { scheme } from '../../app.json';
import type { Unsubscribe } from '../platform/services';

/** `Linking` carries only addresses, so Android's activity wraps a shared text in one of the app's own. */
function textOf(url: string): string | undefined {
  return url.startsWith(`${scheme}://open`) ? parametersOf(url).get('text') : url;
}

export function onLink(listener: (text: string) => void): Unsubscribe {
  function hand(url: string | null | undefined): void {
    const text = url && textOf(url);
    if (text) listener(text);
  }

  void Linking.getInitialURL().then(hand);
  const subscription = Linking.addEventListener('url', ({ url }) => hand(url));
  return () => subscription.remove();
}
