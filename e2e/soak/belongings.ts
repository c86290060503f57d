import assert from 'node:assert';
import { highlightIdOf } from '../../core/src/highlight/highlight';
import type { Path } from '../../core/src/path/path';
import { partsOfEntry } from '../../core/src/sync/kinds/listEntry';
import type { Row } from '../../core/src/sync/rows';
import { fits, messagesOf, pressed, type Check } from './checks';
import type { Sight } from './sight';

export type Kind = 'save' | 'list' | 'entry' | 'highlight' | 'review' | 'path' | 'step' | 'tick';

/** Something that the reader made. */
interface Belonging {
  kind: Kind;
  /** The same on the device and on the server, and after an edit. */
  key: string;
  /** When it was last edited, if it syncs. */
  stamp?: number;
  /** Words of its row in the library, where a swipe removes it. */
  words?: string;
}

const one = (kind: Kind, id: string, stamp?: number, words?: string): Belonging => ({
  kind,
  key: `${kind} ${id}`,
  stamp,
  words,
});

export function belongingsIn({ rows, paths = [] }: { rows: Row[]; paths?: Path[] }): Belonging[] {
  const live = rows.filter((row) => !('deleted' in row && row.deleted));
  const titleOf = (id: string) =>
    live.find((row) => row.kind === 'saved' && row.id === id)?.card.title;

  const synced = live.flatMap(({ kind, id, stamp, ...row }) => {
    if (kind === 'saved') return one('save', id, stamp, titleOf(id));
    if (kind === 'listEntry') return one('entry', id, stamp, titleOf(partsOfEntry(id).articleId));
    if (kind === 'highlight') return one(kind, highlightIdOf(id), stamp, row.quote.text);
    return kind === 'list' || (kind === 'review' && row.timesAsked > 0) ? one(kind, id, stamp) : [];
  });

  const followed = paths.flatMap(({ id, steps }) => [
    one('path', id),
    ...steps.map((step) => one('step', `${id}/${step.id}`)),
    ...steps.filter(({ read }) => read).map((step) => one('tick', `${id}/${step.id}`)),
  ]);
  return [...synced, ...followed];
}

/** How many of each kind the presses since the last look may have taken away. */
function allowance(now: Sight, before: Sight): Record<Kind, number> {
  const { common, library, highlight, path } = messagesOf(before);
  const oneBy = (...names: string[]) => Number(pressed(now, ...names));
  const unticked = now.clicks.some(({ wasChecked }) => wasChecked);

  const removedStep = now.clicks.some(({ name }) => fits(name, path.removeStep));
  const steps = pressed(now, path.unfollow) ? Infinity : Number(removedStep);
  // Lists of one name, made under two accounts, are one list of several rows.
  const allBy = (done: boolean) => (done ? Infinity : 0);

  return {
    save: oneBy(library.unsave, common.undo),
    list: allBy(pressed(now, library.lists.delete)),
    entry: allBy(unticked || pressed(now, library.lists.takeOut)),
    highlight: oneBy(highlight.actions.remove, library.highlights.remove),
    review: 0,
    path: oneBy(path.unfollow),
    step: steps,
    tick: steps,
  };
}

/** Keeps account of what the reader made and has not given up. */
export function createLedger() {
  const owed = new Map<string, Belonging>();
  /** A version that an account brings back is not owed, since another account may have removed it. */
  const versionsSeen = new Set<string>();
  const kindsMade = new Set<Kind>();

  const nothingLost: Check = (now, before) => {
    const { settings, account } = messagesOf(before);
    if (pressed(now, settings.clear.confirm, account.erase)) owed.clear();

    const held = belongingsIn(now);
    const allowed = allowance(now, before);
    const gone = [...owed.values()].filter(({ key }) => !held.some((each) => each.key === key));
    for (const { kind, key } of gone) {
      assert(allowed[kind]-- > 0, `The device lost ${key}`);
      owed.delete(key);
    }

    const heldBefore = belongingsIn(before).map(({ key }) => key);
    for (const each of held) {
      const version = `${each.key} ${each.stamp}`;
      const isNew = each.stamp ? !versionsSeen.has(version) : !heldBefore.includes(each.key);
      if (isNew) owed.set(each.key, each);
      versionsSeen.add(version);
      kindsMade.add(each.kind);
    }
  };

  return {
    nothingLost,
    kindsMade,

    /** A swiped row slides out before it is removed, which may be several steps later. */
    giveUp(rowName: string) {
      for (const { key, words } of owed.values()) {
        if (words && rowName.includes(words)) owed.delete(key);
      }
    },

    /** The keys of what ought to be among an account's rows, and is not. */
    missingFrom(rows: Row[]) {
      const held = belongingsIn({ rows }).map(({ key }) => key);
      const synced = [...owed.values()].filter(({ stamp }) => stamp !== undefined);
      return synced.map(({ key }) => key).filter((key) => !held.includes(key));
    },
  };
}
