import { PATH_RULES } from '@learning-feed/core/language/pathLanguages';
import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { useQuery } from '@tanstack/react-query';
import { useStores } from '../../../ui/storesContext';
import type { NamedCandidate } from '../../../wikipedia/contentSource';

interface SubjectCards {
  cardOf(title: string): Card | undefined;
  /** Unless the device has the card, waits for it, and asks again if it failed to come. */
  find(title: string): Promise<Card | undefined>;
}

function named(title: string, found: readonly NamedCandidate[] = []): Card | undefined {
  return found.find(({ card, aliases }) => card.title === title || aliases?.includes(title))?.card;
}

/** The cards of a language's subjects, from one request that every device shares. */
export function useSubjectCards(lang: Language): SubjectCards {
  const { wikipedia, articles } = useStores();
  const titles = Object.values(PATH_RULES[lang].subjects).flat();

  const { data, refetch } = useQuery({
    queryKey: ['subjects', lang],
    queryFn: () => wikipedia.byTitles(lang, titles, { urgent: true }),
    staleTime: Infinity,
  });

  return {
    cardOf: (title) => named(title, data),
    find: async (title) =>
      named(title, data) ??
      articles.getState().storedCard(lang, title) ??
      named(title, (await refetch({ cancelRefetch: false })).data),
  };
}
