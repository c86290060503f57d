import { sourceUrlOf } from '@learning-feed/core/model/card';
import { isArticle } from '@learning-feed/core/model/title';
import type { ArticleAddress } from '@learning-feed/core/search/address';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Routes } from '../../ui/routes';
import { useMessages } from '../../ui/useMessages';
import { isFault } from '../../wikipedia/contentSource';
import { Failure } from './Failure';
import { LoadingRows } from '../../ui/LoadingRows';
import { Refusal } from './Refusal';
import { useTarget } from './useTarget';

interface Props {
  address: ArticleAddress;
  opensAtOnce: boolean;
  onSearch(text: string): void;
  onOpen(article: Routes['Reader']): void;
}

export function AddressedArticle({ address, opensAtOnce, onSearch, onOpen }: Props): ReactElement {
  const t = useMessages();
  const { lang } = address;
  const { data: target, error, refetch } = useTarget(address);

  useEffect(() => {
    if (opensAtOnce && target && isArticle(target.title)) onOpen({ lang, ...target });
  }, [opensAtOnce, lang, target, onOpen]);

  if (isFault(error, 'missing')) return <EmptyState icon={Unlink} {...t.reader.problems.missing} />;
  if (error) return <Failure error={error} retry={() => void refetch()} />;
  if (!target) return <LoadingRows count={1} />;

  const { title, anchor } = target;
  if (!isArticle(title))
    return <Refusal cause="notArticle" url={sourceUrlOf(lang, title)} onSearch={onSearch} />;

  const where = [t.search.editions[lang], anchor?.replaceAll('_', ' ')];
  return (
    <EmptyState icon={Link} title={title} hint={where.filter(Boolean).join(' · ')}>
      <Button label={t.search.openArticle} onPress={() => onOpen({ lang, ...target })} />
    </EmptyState>
  );
}
