import { sortedAgain, type Comparison } from '@learning-feed/core/model/sortedAgain';
import { isTombstone, type Live, type RowKind } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { inTurns } from '../platform/inTurns';
import type { Services } from '../platform/services';
import type { Replica } from './replica';
import type { Storage } from './storage';
import type { Upkeep } from './upkeep';

/** Fewer rows than this are read about as fast as an index. */
export const FEW_ROWS = 50;

/** Change it when a summary changes, and every index is made anew. */
const EDITION = '3';

/** A summary of each live row of one kind, to be had without reading the rows. */
interface RowIndex<Summary> {
  get(id: string): Summary | undefined;
  /** In the index's order, if it has one. The same array until a row changes. */
  all(): readonly Summary[];
}

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  replica: Replica;
  upkeep: Upkeep;
}

interface Options<Summary> {
  /** For a second index of one kind. */
  name?: string;
  /** The summaries are stored in it, so that an opening sorts only those that changed. */
  order?: Comparison<Summary>;
}

/**
 * The summaries are stored as one value, which an edit leaves alone. A new row is missing from it,
 * and a changed row is listed as outdated before it is written, so no crash makes it lie.
 */
export function createRowIndex<K extends RowKind, Summary extends object | string>(
  { services, storage, replica, upkeep }: Needs,
  kind: K,
  summarise: (row: Live<K>) => Summary,
  { name = kind, order }: Options<Summary> = {},
): RowIndex<Summary> {
  // The rows were validated when they were summarised. Doing so again would cost what this saves.
  const stored = storage.table(`${name}Index`, {
    owner: 'account',
    version: 1,
    schema: v.object({
      ids: v.custom<string[]>(Array.isArray),
      summaries: v.custom<(Summary | null)[]>(Array.isArray),
    }),
  });
  const outdated = storage.table(`${name}Outdated`, {
    owner: 'account',
    version: 1,
    schema: v.null(),
  });

  /** A tombstone's summary is null. */
  let known: Map<string, Summary | null> | undefined;
  let all: Summary[] | undefined;
  const unread = new Set<string>();
  let unstored = 0;

  function load(): Map<string, Summary | null> {
    const { ids = [], summaries = [] } = stored.read(EDITION) ?? {};
    const loaded = new Map<string, Summary | null>();

    ids.forEach((id, place) => loaded.set(id, summaries[place] ?? null));
    outdated.ids().forEach((id) => loaded.delete(id));

    const held = replica.ids(kind);
    const lacking = held.filter((id) => !loaded.has(id));
    // A wipe that is cut short leaves an index of rows that are gone.
    if (loaded.size + lacking.length > held.length) loaded.clear();
    (loaded.size > 0 ? lacking : held).forEach((id) => unread.add(id));

    noteUnstored(unread.size);
    return loaded;
  }

  function readRow(id: string): void {
    if (!unread.delete(id)) return;

    const row = replica.get(kind, id);
    known?.delete(id);
    if (row) known?.set(id, isTombstone(row) ? null : summarise(row as Live<K>));
  }

  function current(): Map<string, Summary | null> {
    known ??= load();
    if (unread.size > 0) unread.forEach(readRow);
    return known;
  }

  function inOrder(summaries: Map<string, Summary | null>): Map<string, Summary | null> {
    if (!order) return summaries;

    const tombstonesLast: Comparison<[string, Summary | null]> = ([, a], [, b]) =>
      a && b ? order(a, b) : Number(!a) - Number(!b);
    return new Map(sortedAgain([...summaries], tombstonesLast));
  }

  function live(): Summary[] {
    const summaries = [...current().values()].filter((summary) => summary !== null);
    return order ? sortedAgain(summaries, order) : summaries;
  }

  async function store(): Promise<void> {
    known ??= load();
    await inTurns([...unread], services.clock, readRow);

    const summaries = (known = inOrder(current()));
    unstored = 0;
    if (summaries.size < FEW_ROWS) return;
    if (!stored.write(EDITION, { ids: [...summaries.keys()], summaries: [...summaries.values()] }))
      return;

    outdated.ids().forEach(outdated.remove);
    for (const other of stored.ids()) if (other !== EDITION) stored.remove(other);
  }

  async function storeIfMissing(): Promise<void> {
    if (!stored.ids().includes(EDITION) && replica.ids(kind).length >= FEW_ROWS) await store();
  }

  function noteUnstored(rows: number): void {
    unstored += rows;
    if (unstored >= FEW_ROWS) upkeep(store);
  }

  replica.beforeChange(kind, (id) => outdated.write(id, null));
  replica.subscribe((change) => {
    if (change.kind !== kind) return;

    all = undefined;
    if (change.source === 'wipe') known = undefined;
    if (known) change.ids.forEach((id) => unread.add(id));
    noteUnstored(change.ids.length);
  });

  upkeep(storeIfMissing);

  return {
    get: (id) => current().get(id) ?? undefined,
    all: () => (all ??= live()),
  };
}
