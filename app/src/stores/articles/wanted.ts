import type { Card } from '@learning-feed/core/model/card';
import type { ArticleNeeds } from './articleNeeds';

/** Something besides the saves whose articles are to be readable offline. */
export interface OfflineSource {
  /** A few tens at most. It is not asked at launch. */
  cards(): readonly Card[];
}

/** The articles that are downloaded, and that the cache never drops. */
export interface Wanted {
  cardOf(id: string): Card | undefined;
  besidesSaves(): Card[];
  addSource(source: OfflineSource): void;
  /** Asks the sources again, and gives the ids that they had and have no more. */
  refresh(): string[];
}

export function createWanted({ replica, storage }: ArticleNeeds): Wanted {
  const sources: OfflineSource[] = [];
  let known: Map<string, Card> | undefined;

  const others = (): Map<string, Card> =>
    (known ??= new Map(sources.flatMap((one) => one.cards()).map((card) => [card.id, card])));

  function cardOf(id: string): Card | undefined {
    const row = replica.get('saved', id);
    return row?.deleted === false ? row.card : others().get(id);
  }

  storage.onWipe(() => (known = undefined));

  return {
    cardOf,
    besidesSaves: () => [...others().values()],
    addSource: (source) => void sources.push(source),

    refresh() {
      const before = [...(known?.keys() ?? [])];
      known = undefined;
      return before.filter((id) => !cardOf(id));
    },
  };
}
