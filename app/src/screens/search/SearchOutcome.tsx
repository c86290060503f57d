import { LONGEST_QUERY } from '@learning-feed/core/search/query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import { ArticleRow } from '../../ui/ArticleRow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Skeleton } from '../../ui/Skeleton';
import { useStores } from '../../ui/storesContext';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { THUMBNAIL_SIZE } from '../../ui/Thumbnail';
import { useMessages } from '../../ui/useMessages';
import { isFault, type SearchResults } from '../../wikipedia/contentSource';
import { useSearch } from './useSearch';

interface Searches {
  onSearch(text: string): void;
}

function Invitation({ onSearch }: Searches): ReactElement {
  const t = useMessages();

  return (
    <EmptyState icon={Compass} title={t.search.invitation} hint={t.search.invitationHint}>
      <View style={styles.ideas}>
        {t.search.ideas.map((idea) => (
          <Button
            key={idea}
            kind="secondary"
            label={idea}
            onPress={() => onSearch(idea)}
            style={styles.idea}
          />
        ))}
      </View>
    </EmptyState>
  );
}

function LoadingRows(): ReactElement {
  return (
    <Loading>
      {[0, 1, 2, 3].map((row) => (
        <View key={row} style={styles.loadingRow}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <View style={styles.loadingText}>
            <Skeleton width="50%" />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </Loading>
  );
}

function Failure({ error, retry }: { error: Error; retry(): void }): ReactElement {
  const t = useMessages();
  const offline = useStore(useStores().device, (state) => state.online === false);
  const cause = offline
    ? { icon: WifiOff, title: t.search.offline, hint: t.search.offlineHint }
    : {
        icon: CloudAlert,
        title: isFault(error, 'busy') ? t.search.busy : t.search.failed,
        hint: t.search.failedHint,
      };

  return (
    <EmptyState {...cause}>
      <Button kind="secondary" label={t.common.retry} onPress={retry} />
    </EmptyState>
  );
}

function Results({ hits, suggestion, onSearch }: SearchResults & Searches): ReactElement {
  const t = useMessages();
  const openArticle = useOpenArticle();
  const correction = suggestion ? (
    <Button
      kind="secondary"
      label={t.search.didYouMean(suggestion)}
      onPress={() => onSearch(suggestion)}
    />
  ) : null;

  if (hits.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t.search.noResults} hint={t.search.noResultsHint}>
        {correction}
      </EmptyState>
    );
  }

  return (
    <>
      {correction}
      <View>
        {hits.map(({ id, lang, title, description, thumbnailUrl }) => (
          <ArticleRow
            key={id}
            title={title}
            detail={description}
            imageUrl={thumbnailUrl}
            category={null}
            onPress={() => openArticle({ lang, title })}
          />
        ))}
      </View>
    </>
  );
}

export function SearchOutcome({ query, onSearch }: { query: string } & Searches): ReactElement {
  const t = useMessages();
  const search = useSearch(query);

  switch (search.status) {
    case 'idle':
      return <Invitation onSearch={onSearch} />;
    case 'tooLong':
      return (
        <EmptyState
          icon={SearchX}
          title={t.search.tooLong}
          hint={t.search.tooLongHint(LONGEST_QUERY)}
        />
      );
    case 'loading':
      return <LoadingRows />;
    case 'failed':
      return <Failure error={search.error} retry={search.retry} />;
    case 'found':
      return <Results hits={search.hits} suggestion={search.suggestion} onSearch={onSearch} />;
  }
}

const styles = StyleSheet.create({
  ideas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
  idea: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  loadingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  loadingText: { flex: 1, gap: space.sm },
});
