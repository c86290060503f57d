import { findAddress } from '@learning-feed/core/search/address';
import { cleanQuery, LONGEST_QUERY } from '@learning-feed/core/search/query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import type { Routes } from '../../ui/routes';
import { useMessages } from '../../ui/useMessages';
import { AddressedArticle } from './AddressedArticle';
import { Refusal } from './Refusal';
import { Results } from './Results';

interface Props {
  text: string;
  /** Whether an address in the text is whole, and not still being typed. */
  opensAtOnce: boolean;
  onSearch(text: string): void;
  onOpen(article: Routes['Reader']): void;
}

export function SearchOutcome({ text, opensAtOnce, ...actions }: Props): ReactElement {
  const t = useMessages();
  const address = findAddress(text);

  if (address?.kind === 'refused') return <Refusal {...address} onSearch={actions.onSearch} />;
  if (address && address.kind !== 'search')
    return <AddressedArticle address={address} opensAtOnce={opensAtOnce} {...actions} />;

  const query = address ? cleanQuery(address.query) : text;
  if (query.length <= LONGEST_QUERY) return <Results key={query} query={query} {...actions} />;

  return (
    <EmptyState
      icon={SearchX}
      title={t.search.tooLong}
      hint={t.search.tooLongHint(LONGEST_QUERY)}
    />
  );
}
