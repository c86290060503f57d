import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleRow } from '../../ui/ArticleRow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Routes } from '../../ui/routes';
import { useMessages } from '../../ui/useMessages';
import { Failure, PartialFailure } from './Failure';
import { LoadingRows } from '../../ui/LoadingRows';
import { useSearch } from './useSearch';

interface Props {
  query: string;
  onSearch(text: string): void;
  onOpen(article: Routes['Reader']): void;
}

export function Results({ query, onSearch, onOpen }: Props): ReactElement {
  const t = useMessages();
  const { hits, suggestion, isLoading, error, retry } = useSearch(query);
  const correction = suggestion ? (
    <Button
      kind="secondary"
      label={t.search.didYouMean(suggestion)}
      onPress={() => onSearch(suggestion)}
    />
  ) : null;

  if (hits.length === 0) {
    if (isLoading) return <LoadingRows />;
    if (error) return <Failure error={error} retry={retry} />;

    return (
      <EmptyState icon={SearchX} title={t.search.noResults} hint={t.search.noResultsHint}>
        {correction}
      </EmptyState>
    );
  }

  return (
    <>
      {error && <PartialFailure error={error} retry={retry} />}
      {correction}
      <View>
        {hits.map(({ id, lang, title, description, thumbnailUrl }) => (
          <ArticleRow
            key={id}
            title={title}
            detail={description}
            imageUrl={thumbnailUrl}
            category={null}
            onPress={() => onOpen({ lang, title, id })}
          />
        ))}
        {isLoading && <LoadingRows count={1} />}
      </View>
    </>
  );
}
