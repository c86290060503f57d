import type { CardText } from '../../model/card';
import type { Random } from '../../model/random';
import type { Span } from '../../text/words';
import { cluesOf } from '../clues';
import { mixedIn, WRONG_COUNT, type Draft } from '../question';
import { APART } from '../subjects/distance';
import type { Peer } from '../subjects/peers';
import { profileOf } from '../subjects/profile';
import { isKindWord } from './blanks';
import { ruledOutBy, type Telling } from './onlyFit';
import { isShared, MOST_BLANKS, partsIn, withShown, type Prompt } from './titlePrompt';

/** A prompt for a title, with wrong options for it. */
export interface Offer {
  prompt: Prompt;
  wrong: string[];
  /** The lower, the fairer. It is counted as the distance of peers is. */
  cost: number;
  /** Whether only a reader could tell its options apart, and the title fills its every blank. */
  isClose: boolean;
  /** Whether no word of the title is shown, or hidden by a blank of its own. */
  isClean: boolean;
}

const COST = {
  secondBlank: 1,
  clueShort: 1.5,
  kindWordShown: 12,
  noBlank: 8,
  noSubjectBlank: 20,
  partBlank: 22,
  titleWordShown: 45,
};

/** With fewer words than this, a prompt may be true of more than its options' leads say. */
const ENOUGH_CLUES = 6;

export const distanceOf = (peers: readonly Peer[]): number =>
  peers.slice(0, WRONG_COUNT).reduce((sum, peer) => sum + peer.distance, 0);

/** A prompt with the closest three peers that it is not true of. */
export function offerOf(
  prompt: Prompt,
  telling: Telling,
  card: CardText,
  peers: readonly Peer[],
): Offer | null {
  const isRuledOut = ruledOutBy(prompt, card, telling);
  const names = new Set([profileOf(card).foldedName]);
  const taken: Peer[] = [];

  for (const peer of peers) {
    const { foldedName } = profileOf(peer.card);
    if (names.has(foldedName) || !isRuledOut(peer.card)) continue;

    names.add(foldedName);
    if (taken.push(peer) === WRONG_COUNT) break;
  }
  if (taken.length < WRONG_COUNT) return null;

  const wrong = taken.map((peer) => profileOf(peer.card).name);
  const { sentence, answerSpans } = prompt;
  const allParts = partsIn(prompt, card);
  const isSaid = ({ start, end }: Span): boolean =>
    isShared(sentence.slice(start, end), wrong, card);
  const revealing = allParts.filter((span) => !isSaid(span));

  // A blank for the word of its kind would empty the sentence: "____ is a ____ in Peru".
  const parts = revealing.filter((span) => !isKindWord(sentence, span, card));
  const room = MOST_BLANKS - Math.max(1, answerSpans.length - allParts.length);
  if (room < 0) return null;

  const hidden = parts.sort((a, b) => b.end - b.start - (a.end - a.start)).slice(0, room);
  const shown = withShown(
    prompt,
    allParts.filter((span) => !hidden.includes(span)),
    card,
  );
  const isNamed = answerSpans.length > allParts.length;
  const cluesShort = Math.max(0, ENOUGH_CLUES - cluesOf(shown.prompt, card.lang).length);

  return {
    prompt: shown,
    wrong,
    cost:
      distanceOf(taken) +
      COST.clueShort * cluesShort ** 2 +
      (shown.answerSpans.length > 1 ? COST.secondBlank : 0) +
      (revealing.length > parts.length ? COST.kindWordShown : 0) +
      (isNamed ? 0 : COST[hidden.length > 0 ? 'noSubjectBlank' : 'noBlank']) +
      COST.partBlank * hidden.length +
      COST.titleWordShown * (parts.length - hidden.length),
    isClose:
      revealing.length === 0 &&
      cluesShort === 0 &&
      taken.every(({ distance }) => distance < APART.close),
    isClean: parts.length === 0,
  };
}

export function draftOf({ prompt, wrong }: Offer, card: CardText, random: Random): Draft {
  const { name } = profileOf(card);
  const options = mixedIn(name, wrong, random);
  return { ...prompt, options, rightIndex: options.indexOf(name) };
}
