import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { useMessages } from '../../ui/useMessages';

export function NoMatches(): ReactElement {
  const t = useMessages().library;
  return <EmptyState icon={SearchX} title={t.noMatches} hint={t.noMatchesHint} />;
}
