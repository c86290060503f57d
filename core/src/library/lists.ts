import { cleanQuery } from '../search/query';
import { LONGEST_LIST_NAME } from '../sync/kinds/list';
import type { EntryParts } from '../sync/kinds/listEntry';
import type { Live } from '../sync/rows';
import { foldCase } from '../text/fold';
import { searchable } from '../text/searchable';
import type { Findable } from './filter';

export const LIST_LIMITS = { lists: 1000, articles: 5000, name: LONGEST_LIST_NAME } as const;

export type ListRefusal = 'noName' | 'longName' | 'nameTaken' | 'tooManyLists' | 'listFull';

export type ListRow = Pick<Live<'list'>, 'id' | 'name' | 'madeAt'>;

export interface List extends Findable {
  /** That of its first row, which takes new articles. */
  id: string;
  /** Devices that gave one name to a list each, while apart, have made one list of several rows. */
  rowIds: string[];
  name: string;
  /** Those that are saved. */
  articleIds: Set<string>;
}

interface Rows {
  lists: readonly ListRow[];
  entries: readonly EntryParts[];
  isSaved(articleId: string): boolean;
}

/** The lists as the reader sees them, the newest first. */
export function listsOf({ lists, entries, isSaved }: Rows): List[] {
  const byName = new Map<string, List>();
  const byRow = new Map<string, List>();
  const oldestFirst = [...lists].sort((a, b) => a.madeAt - b.madeAt || (a.id < b.id ? -1 : 1));

  for (const { id, name } of oldestFirst) {
    const list: List = byName.get(foldCase(name)) ?? {
      id,
      name,
      words: searchable(name),
      rowIds: [],
      articleIds: new Set(),
    };
    list.rowIds.push(id);
    byName.set(foldCase(name), list);
    byRow.set(id, list);
  }
  for (const { listId, articleId } of entries) {
    if (isSaved(articleId)) byRow.get(listId)?.articleIds.add(articleId);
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
