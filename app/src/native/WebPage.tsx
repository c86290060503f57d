import { useEffect, type ReactElement } from 'react';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../platform/services';
import { useOpenUrl } from '../ui/useOpenUrl';

const WIKIPEDIA = /^https:\/\/([a-z-]+\.)+wikipedia\.org\//;

/** Shows Wikipedia's own pages. A link to anywhere else goes to the system's browser. */
export function WebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  const openUrl = useOpenUrl();

  // On Android, `incognito` clears cookies only when the next page opens.
  useEffect(() => () => Networking.clearCookies(() => undefined), []);

  function mayLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    if (request.url === url || WIKIPEDIA.test(request.url)) return true;

    // Android does not say which frame asks.
    if (request.isTopFrame !== false) openUrl(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      domStorageEnabled={false}
      // The library hands any address outside this list to whichever app claims it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      decelerationRate="normal"
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
