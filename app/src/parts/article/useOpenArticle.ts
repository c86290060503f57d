import type { Card } from '@learning-feed/core/model/card';
import { useAppNavigation, type Routes } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { cardKey } from '../../wikipedia/queries';

/** Opens the reader. Given a whole card, it has something to show before any request. */
export function useOpenArticle(
  how: 'push' | 'replace' = 'push',
): (article: Card | Routes['Reader'], at?: Pick<Routes['Reader'], 'highlight'>) => void {
  const { queries } = useStores();
  const navigation = useAppNavigation();

  return (article, at) => {
    const isCard = 'hook' in article;
    const { lang, title, id } = article;
    if (isCard) queries.setQueryData(cardKey(article), article);
    navigation[how]('Reader', { ...(isCard ? { lang, title, id } : article), ...at });
  };
}
