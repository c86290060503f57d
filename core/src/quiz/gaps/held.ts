import type { CardText } from '../../model/card';
import { memoized } from '../../model/memoized';
import type { Draft, QuestionKind } from '../question';
import { isOtherEra } from '../subjects/distance';
import { namesIn, type Name } from '../subjects/names';
import { firstYearIn, profileOf } from '../subjects/profile';
import { WORTH } from '../worth';
import { closestFirst, wordsDraft, worthAtMost, type Gap, type Setting } from './gap';

/** Further down a list, names are too unlike the answer to be preferred. */
const MOST_ALIKE = 8;
const MOST_CARDS = 20;

/** The names anywhere in a card's lead. */
export const leadNamesOf = memoized(({ lead, lang }: CardText): Name[] => namesIn(lead, lang));

/** The first held cards in the question's language that pass a cheap test, reads first. */
export function heldCards(
  { card, sources }: Setting,
  most: number,
  passes: (other: CardText) => boolean,
): CardText[] {
  const found: CardText[] = [];

  for (const source of [sources.read, sources.shown, sources.relatedTo(card)]) {
    const limit = found.length + most;
    for (const other of source) {
      if (found.length === limit) break;
      if (other.lang === card.lang && other.title !== card.title && passes(other))
        found.push(other);
    }
  }
  return found;
}

/** Listed names that the reader's own articles have go first, and the others only fill in. */
export function heldFirst({ card, sources }: Setting, closest: readonly string[]): string[] {
  const names = closest.filter(Boolean);
  const held = [sources.read, sources.shown, sources.relatedTo(card)].flatMap((source) =>
    names.slice(0, MOST_ALIKE).filter((name) => source.some(({ lead }) => lead.includes(name))),
  );
  return [...new Set([...held, ...names])];
}

/** How far another card's world is from a sentence's, in place, time and subject. */
export function remotenessFrom({ sentence, card }: Setting): (other: CardText) => number {
  const own = profileOf(card);
  const year = firstYearIn(sentence) ?? own.year;
  const roots = [...own.roots];

  return (other) => {
    const its = profileOf(other);
    const shared = roots.filter((root) => its.roots.has(root)).length;

    return (
      Number(its.country !== own.country) +
      Number(its.country?.region !== own.country?.region) +
      (isOtherEra(year, its.year) ? 3 : Number(its.year === undefined)) -
      Math.min(shared, 3)
    );
  };
}

/** Whether another card's names could pass for those of a sentence, by their age and their part of the world. */
function isNear({ sentence, card }: Setting, kind: QuestionKind, other: CardText): boolean {
  const [own, its] = [profileOf(card), profileOf(other)];
  if (kind !== 'place') return !isOtherEra(firstYearIn(sentence) ?? own.year, its.year);
  return own.country === undefined || own.country.continent === its.country?.continent;
}

interface NameSearch {
  /** Text that a lead must have, to be worth searching. */
  word: string;
  namesOf(other: CardText): string[];
  /** Names for where the leads have too few. */
  spares?(): string[];
  /** The roots that every option has. */
  shared?: string[];
}

/** Asks a name among those of near cards, or for less worth among those of any. */
export function heldNameGaps(setting: Setting, gap: Omit<Gap, 'ask'>, search: NameSearch): Gap[] {
  function askAmong(
    passes: (other: CardText) => boolean,
    spares: readonly string[] = [],
  ): Draft | null {
    const remoteness = remotenessFrom(setting);
    const found = heldCards(
      setting,
      MOST_CARDS,
      (other) => other.lead.includes(search.word) && passes(other),
    ).flatMap((other) => search.namesOf(other).map((text) => ({ text, other })));
    const nearest = closestFirst(found, ({ other }) => remoteness(other), setting.sources.random);
    return wordsDraft(setting, gap, [...nearest.map(({ text }) => text), ...spares], search.shared);
  }

  return [
    { ...gap, ask: () => askAmong((other) => isNear(setting, gap.kind, other)) },
    worthAtMost({ ...gap, ask: () => askAmong(() => true, search.spares?.()) }, WORTH.remoteName),
  ];
}

/** A capital that opens a sentence, or follows a number, may be no part of the name after it. */
export function opensSentence(text: string, { start }: Name): boolean {
  return start === 0 || /(?:[.\n]|\d\S*) ?$/.test(text.slice(Math.max(0, start - 6), start));
}
