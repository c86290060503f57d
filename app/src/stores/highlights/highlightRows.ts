import {
  articleIdOf,
  highlightIdOf,
  highlightsOf,
  type Highlight,
} from '@learning-feed/core/highlight/highlight';
import type { Live } from '@learning-feed/core/sync/rows';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';

type Version = Live<'highlight'>;
type Content = Pick<Highlight, 'title' | 'quote' | 'note' | 'madeAt'>;

const NONE: readonly Highlight[] = [];

/** Highlights as the replica holds them: a row for each writer's version. */
export interface HighlightRows {
  of(articleId: string): readonly Highlight[];
  write(id: string, content: Content): boolean;
  /** Writes a removed version as a new row, since its own can never outrank its tombstone. */
  restore(version: Version): boolean;
  /** Gives the way to undo it, or null when it failed. */
  erase(id: string): (() => void) | null;
}

interface Needs {
  services: Pick<Services, 'clock' | 'random'>;
  replica: Replica;
  onChange(): void;
}

export function createHighlightRows({ services, replica, onChange }: Needs): HighlightRows {
  const known = new Map<string, readonly Highlight[]>();
  let rowIds: Map<string, Set<string>> | undefined;
  let writer: string | undefined;
  let edit = 0;

  const newWriter = (): string =>
    services.clock.now().toString(36) + services.random().toString(36).slice(2, 10);

  function listed(index: Map<string, Set<string>>, id: string): Map<string, Set<string>> {
    const articleId = articleIdOf(id);
    return index.set(articleId, (index.get(articleId) ?? new Set<string>()).add(id));
  }

  const byArticle = (): Map<string, Set<string>> =>
    (rowIds ??= replica.ids('highlight').reduce(listed, new Map()));

  const versionsIn = (articleId: string): Version[] =>
    [...(byArticle().get(articleId) ?? [])]
      .map((id) => replica.get('highlight', id))
      .filter((row) => row?.deleted === false);

  const versionsOf = (id: string): Version[] =>
    versionsIn(articleIdOf(id)).filter((row) => highlightIdOf(row.id) === id);

  function put(id: string, { title, quote, note, madeAt }: Content): boolean {
    edit += 1;
    const content = { title, quote, note, madeAt };
    return replica.edit({ kind: 'highlight', id, edit, deleted: false, ...content });
  }

  const restore = (version: Version): boolean =>
    put(`${highlightIdOf(version.id)}/${newWriter()}`, version);

  const remove = (seen: Version): boolean =>
    replica.edit({ kind: 'highlight', id: seen.id, edit: seen.edit, deleted: true });

  replica.subscribe(({ kind, ids, source }) => {
    if (kind !== 'highlight') return;
    if (source === 'wipe') {
      rowIds = undefined;
      known.clear();
    }
    for (const id of ids) {
      if (rowIds) listed(rowIds, id);
      known.delete(articleIdOf(id));
    }
    onChange();
  });

  return {
    of(articleId) {
      if (!byArticle().has(articleId)) return NONE;

      const highlights = known.get(articleId) ?? highlightsOf(versionsIn(articleId));
      known.set(articleId, highlights);
      return highlights;
    },

    write(id, content) {
      const own = `${id}/${(writer ??= newWriter())}`;
      const others = versionsOf(id).filter((row) => row.id !== own);
      // In this order, a crash leaves a version too many and never none.
      return put(own, content) && others.every(remove);
    },

    restore,

    erase(id) {
      const versions = versionsOf(id);
      return versions.every(remove) ? () => versions.forEach(restore) : null;
    },
  };
}
