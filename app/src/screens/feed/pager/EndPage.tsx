import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenPath } from '../../../parts/path/useFollow';
import { isPathFilter, pathIdOf } from '../../../stores/feed/filter';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loading } from '../../../ui/Loading';
import { Pinned } from '../../../ui/Pinned';
import { Skeleton } from '../../../ui/Skeleton';
import { useStores } from '../../../ui/storesContext';
import { column, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

function CardSkeleton(): ReactElement {
  return (
    <Loading style={[styles.skeleton, column]}>
      <View style={styles.picture}>
        <Skeleton height="100%" />
      </View>
      <Skeleton width="28%" height={26} />
      <Skeleton width="62%" height={34} />
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={52} />
    </Loading>
  );
}

/** What follows the last card. */
export function EndPage(): ReactElement {
  const t = useMessages();
  const { feed } = useStores();
  const status = useStore(feed, (state) => state.status);
  const filter = useStore(feed, (state) => state.filter);
  const { retry, goRoundAgain, setFilter } = feed.getState();
  const openPath = useOpenPath();
  if (status === 'loading' || status === 'ready') return <CardSkeleton />;

  const again = { label: t.common.retry, onPress: retry };
  const { action, ...cause } = isPathFilter(filter)
    ? {
        icon: Route,
        title: t.path.feedEnd,
        hint: t.path.feedEndHint,
        action: { label: t.path.see, onPress: () => openPath(pathIdOf(filter)) },
      }
    : {
        offline: { icon: WifiOff, title: t.feed.offline, action: again },
        error: { icon: CloudAlert, title: t.feed.failed, hint: t.feed.failedHint, action: again },
        empty: { icon: Layers, title: t.feed.empty, action: again },
        exhausted: {
          icon: CheckCheck,
          title: t.feed.seenAll,
          hint: t.feed.seenAllHint,
          action: { label: t.feed.goRoundAgain, onPress: goRoundAgain },
        },
      }[status];

  return (
    <Pinned>
      <View style={styles.page}>
        <EmptyState {...cause}>
          <Button {...action} style={styles.action} />
          {filter && <Button kind="plain" label={t.feed.showAll} onPress={() => setFilter(null)} />}
        </EmptyState>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: space.xl },
  skeleton: { flex: 1, gap: space.md, padding: space.xl, paddingTop: 0 },
  picture: { flex: 1, marginBottom: space.md },
  action: { minWidth: 160, marginTop: space.sm },
});
