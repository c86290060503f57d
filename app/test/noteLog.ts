import { memoized } from '@learning-feed/core/model/memoized';
import { makeQuote } from '../../core/test/quotes';
import { seededRandom } from '../../core/test/random';
import { createHighlightRows } from '../src/stores/highlights/highlightRows';
import type { Phone } from './accountRig';

const ARTICLE = 'en:900';
const ID = `${ARTICLE}#key`;

/** Follows one highlight's note. A text may go only when it is replaced or removed in sight of it. */
export function createNoteLog() {
  const services = { clock: { now: () => 0 }, random: seededRandom(1) };
  const rowsOf = memoized((replica) => createHighlightRows({ services, replica, onChange() {} }));
  const textsOn = ({ replica }: Phone) => rowsOf(replica).of(ARTICLE)[0]?.note.split('\n\n') ?? [];

  const standing = new Set<string>();
  let count = 0;

  function inSight(phone: Phone) {
    textsOn(phone).forEach((text) => standing.delete(text));
    return rowsOf(phone.replica);
  }

  return {
    rewrite(phone: Phone) {
      const note = `Note ${++count}`;
      inSight(phone).write(ID, { title: 'Coffee', quote: makeQuote(), note, madeAt: 1 });
      standing.add(note);
    },

    remove: (phone: Phone) => inSight(phone).erase(ID),

    expectEveryTextOn(phones: Phone[]) {
      for (const phone of phones) expect(new Set(textsOn(phone))).toEqual(standing);
    },
  };
}
