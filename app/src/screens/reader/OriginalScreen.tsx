import { sourceUrlOf } from '@learning-feed/core/model/card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/IconButton';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { useStores } from '../../ui/storesContext';
import { space, useTheme } from '../../ui/theme';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { useOpenUrl } from '../../ui/useOpenUrl';
import { LoadingLines } from './loading/LoadingLines';
import { ProblemPanel } from './loading/ProblemPanel';

export function OriginalScreen({ route, navigation }: ScreenProps<'Original'>): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const openUrl = useOpenUrl();
  const { services, device } = useStores();
  const offline = useStore(device, (state) => state.online === false);
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>(
    offline ? 'failed' : 'loading',
  );

  const { lang, title } = route.params;
  const url = sourceUrlOf(lang, title);
  const bar = (
    <TopBar title={title} onBack={navigation.goBack}>
      <IconButton icon={ExternalLink} label={t.reader.openInBrowser} onPress={() => openUrl(url)} />
    </TopBar>
  );

  return (
    <Screen list header={bar}>
      <View style={styles.page}>
        {status !== 'failed' && (
          <services.WebPage
            url={url}
            title={title}
            onLoad={() => setStatus('shown')}
            onError={() => setStatus('failed')}
          />
        )}
        {status !== 'shown' && (
          <View
            style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: theme.background }]}
          >
            {status === 'loading' ? (
              <LoadingLines />
            ) : (
              <ProblemPanel
                problem={offline ? 'offline' : 'unreachable'}
                onRetry={() => setStatus('loading')}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  cover: { padding: space.xl },
});
