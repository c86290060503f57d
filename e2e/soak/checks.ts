import { LANGUAGES } from '@learning-feed/core/model/language';
import assert from 'node:assert';
import { en, type Messages } from '../../app/src/i18n/en';
import { tr } from '../../app/src/i18n/tr';
import type { Live, Row } from '../../core/src/sync/rows';
import type { StandIn } from '../../dev/wikipedia/standIn';
import type { Sight } from './sight';

/** Throws if what changed between two looks breaks a promise. */
export type Check = (now: Sight, before: Sight) => void;

export const messagesOf = ({ language }: Sight): Messages => ({ en, tr })[language];

export const pressed = ({ clicks }: Sight, ...names: string[]) =>
  clicks.some(({ name, second }) => !second && names.includes(name));

/** Whether a name is this message, whatever fills its blank. */
export function fits(name: string, message: (blank: string) => string) {
  const [start, end] = message('\n').split('\n');
  return name.startsWith(start) && name.endsWith(end);
}

export const rowsOf = <K extends Row['kind']>({ rows }: Sight, kind: K) =>
  rows.filter((row): row is Live<K> => row.kind === kind && !('deleted' in row && row.deleted));

export const noCrash =
  (complaints: string[]): Check =>
  (now) => {
    assert.deepEqual(complaints, [], `The app wrote to the console: ${complaints.join('\n')}`);
    assert(!now.text.includes(messagesOf(now).common.crashed), 'The app crashed');
  };

export const nothingTwice: Check = (now) => {
  const { largerText, smallerText, nextMatch, previousMatch } = messagesOf(now).reader;
  const { takePrevious, takeNext, dropFirst, dropLast } = messagesOf(now).highlight;
  const resizers = [takePrevious, takeNext, dropFirst, dropLast].map(({ spoken }) => spoken);
  const steppers = [largerText, smallerText, nextMatch, previousMatch, ...resizers];

  for (const { name, acted } of now.clicks) {
    assert(!acted || steppers.includes(name), `The second half of a double tap pressed "${name}"`);
  }
};

/** Each card is of the chosen edition, and is met again only by going back to its page. */
export function freshCards(wiki: StandIn): Check {
  const met = new Map<string, { filter: string; place: number }>();
  /** An unmuted card, the day's closing card and a launch's fresh card push the later ones on. */
  let insertions = 0;

  return (now, before) => {
    const t = messagesOf(now);
    const unmuted = before.muted.filter((title) => !now.muted.includes(title));
    for (const title of unmuted) LANGUAGES.forEach((lang) => met.delete(`${lang}:${title}`));
    insertions += unmuted.length;
    if (now.closedDay !== before.closedDay || now.launch !== before.launch) insertions += 1;

    if (!now.onboarded || pressed(now, t.feed.goRoundAgain, t.account.fresh)) return met.clear();
    if (!now.feed?.text.split('\n').includes(t.common.open)) return;

    const { title, position } = now.feed;
    assert(
      wiki.pages(now.language).some((page) => page.title === title),
      `The card "${title}" is in the wrong language`,
    );

    // A path's chip shows all of its steps, also those that were met elsewhere.
    if (![t.feed.all, ...Object.values(t.common.categories)].includes(now.filter)) return;

    const key = `${now.language}:${title}`;
    const here = { filter: now.filter, place: position - insertions };
    const earlier = met.get(key) ?? here;
    assert(
      earlier.filter === here.filter && earlier.place >= here.place,
      `The card "${title}" is a repeat`,
    );
    met.set(key, here);
  };
}

export const savingSaves: Check = (now, before) => {
  if (!pressed(now, messagesOf(before).library.save)) return;

  const earlier = rowsOf(before, 'saved').map(({ id }) => id);
  assert(
    rowsOf(now, 'saved').some(({ id }) => !earlier.includes(id)),
    'Save stored nothing',
  );
};

/** However its field closes, a note is stored, unless the reader removes it. */
export const noLostNote: Check = (now, before) => {
  const { actions, discard } = messagesOf(before).highlight;
  if (now.notes.length >= before.notes.length || pressed(now, actions.remove, discard)) return;

  const kept = ['', ...now.notes, ...rowsOf(now, 'highlight').map(({ note }) => note)];
  for (const note of before.notes) assert(kept.includes(note), `The note "${note}" was lost`);
};

/** Wherever its question is met, a review counts one answer a day, and forgets none. */
export const answersCountOnce: Check = (now, before) => {
  const { account } = messagesOf(before);
  if (pressed(now, account.erase)) return;

  for (const { id, askedOn, timesAsked } of rowsOf(before, 'review')) {
    const review = rowsOf(now, 'review').find((row) => row.id === id);
    if (!review) continue;

    const expected = timesAsked + Number(review.askedOn !== askedOn);
    assert.equal(review.timesAsked, expected, `The review of ${id} miscounts its answers`);
  }
};
