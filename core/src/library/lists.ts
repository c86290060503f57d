import { memoized } from '../model/memoized';
import { cleanQuery } from '../search/query';
import { LONGEST_LIST_NAME } from '../sync/kinds/list';
import { partsOfEntry } from '../sync/kinds/listEntry';
import type { Live } from '../sync/rows';
import { foldCase } from '../text/fold';
import { searchable } from '../text/searchable';
import type { Findable } from './filter';
import { newestFirst, type Shelved } from './shelf';

export const LIST_LIMITS = { lists: 1000, articles: 5000, name: LONGEST_LIST_NAME } as const;

export type ListRefusal = 'noName' | 'longName' | 'nameTaken' | 'tooManyLists' | 'listFull';

type ListRow = Pick<Live<'list'>, 'id' | 'name' | 'madeAt'>;

export interface List extends Findable {
  /** That of its first row, which takes new articles. */
  id: string;
  /** Devices that gave one name to a list each, while apart, have made one list of several rows. */
  rowIds: string[];
  name: string;
  /** Those that are saved, the last saved first. */
  readonly articleIds: ReadonlySet<string>;
}

interface Rows {
  lists: readonly ListRow[];
  entryIds: readonly string[];
  savedArticle(id: string): Shelved | undefined;
}

/** The lists as the reader sees them, the newest first. A list's articles are found when first asked for. */
export function listsOf({ lists, entryIds, savedArticle }: Rows): List[] {
  const entered = new Map(lists.map(({ id }): [string, string[]] => [id, []]));
  for (const { listId, articleId } of entryIds.map(partsOfEntry))
    entered.get(listId)?.push(articleId);

  const articleIdsIn = memoized((rowIds: string[]) => {
    const saved = rowIds
      .flatMap((id) => entered.get(id) ?? [])
      .flatMap((id) => savedArticle(id) ?? []);
    return new Set(saved.sort(newestFirst).map(({ id }) => id));
  });

  const byName = new Map<string, List>();
  const oldestFirst = [...lists].sort((a, b) => a.madeAt - b.madeAt || (a.id < b.id ? -1 : 1));

  for (const { id, name } of oldestFirst) {
    const folded = foldCase(name);
    const list: List = byName.get(folded) ?? {
      id,
      name,
      words: searchable(name),
      rowIds: [],
      get articleIds() {
        return articleIdsIn(this.rowIds);
      },
    };
    list.rowIds.push(id);
    byName.set(folded, list);
  }
  return [...byName.values()].reverse();
}

/** A name as it is kept: on one line, without stray spaces or invisible characters. */
export const cleanName = cleanQuery;

export function refusalOfName(name: string, otherLists: readonly List[]): ListRefusal | null {
  if (name === '') return 'noName';
  if (name.length > LIST_LIMITS.name) return 'longName';

  const folded = foldCase(name);
  return otherLists.some((other) => foldCase(other.name) === folded) ? 'nameTaken' : null;
}
