import { LANGUAGES } from '@learning-feed/core/model/language';
import assert from 'node:assert';
import { en, type Messages } from '../../app/src/i18n/en';
import { tr } from '../../app/src/i18n/tr';
import type { StandIn } from '../../dev/wikipedia/standIn';
import type { Sight } from './sight';

/** Throws if what changed between two looks breaks a promise. */
export type Check = (now: Sight, before: Sight) => void;

export const messagesOf = ({ language }: Sight): Messages => ({ en, tr })[language];

const pressed = ({ clicks }: Sight, ...names: string[]) =>
  clicks.some(({ name, second }) => !second && names.includes(name));

const holds = ({ saved }: Sight, id: string) => saved.some((card) => card.id === id);

export const noCrash =
  (complaints: string[]): Check =>
  (now) => {
    assert.deepEqual(complaints, [], `The app wrote to the console: ${complaints.join('\n')}`);
    assert(!now.text.includes(messagesOf(now).common.crashed), 'The app crashed');
  };

export const nothingTwice: Check = (now) => {
  const { largerText, smallerText, nextMatch, previousMatch } = messagesOf(now).reader;
  const steppers = [largerText, smallerText, nextMatch, previousMatch];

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

/** Keeps in `owed` the titles, by id, that the reader saved and has not given up. The device must hold them. */
export function noLostSave(owed: Map<string, string>): Check {
  return (now, before) => {
    const t = messagesOf(before);
    if (pressed(now, t.settings.clear.confirm, t.account.fresh)) owed.clear();

    if (pressed(now, t.library.save)) {
      const [newest] = now.saved;
      assert(newest && !holds(before, newest.id), 'Save stored nothing');
      owed.set(newest.id, newest.title);
    }

    const removing = pressed(now, t.library.unsave, t.common.undo);
    const gone = [...owed.keys()].filter((id) => !holds(now, id));
    assert(gone.length <= Number(removing), `Saves were lost on the device: ${gone.join(', ')}`);
    gone.forEach((id) => owed.delete(id));
  };
}
