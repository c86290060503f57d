import type { CardText } from '../../model/card';
import type { Random } from '../../model/random';
import { mixedIn, WRONG_COUNT, type Draft } from '../question';
import type { Peer } from '../subjects/peers';
import { profileOf } from '../subjects/profile';
import { isKindWord, isSubjectBlank } from './blanks';
import { ruledOutBy, type Telling } from './onlyFit';
import { MOST_BLANKS, withFewerBlanks, withSharedWords, type Prompt } from './titlePrompt';

/** A prompt for a title, with wrong options for it. */
export interface Offer {
  prompt: Prompt;
  wrong: string[];
  /** The lower, the fairer. It is counted as the distance of peers is. */
  cost: number;
}

const COST = { secondBlank: 1, kindWordShown: 3, noSubjectBlank: 20, titleWordShown: 70 };

/** An offer that shows a word of the title is for the quiz alone, which has to ask something. */
export const isFair = ({ cost }: Offer): boolean => cost < COST.titleWordShown;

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
  const shown = withSharedWords(prompt, wrong, card);
  const blanks = shown.answerSpans.length;
  const isFillable =
    blanks === 0 || shown.answerSpans.some((span) => isSubjectBlank(shown.sentence, span, card));
  const cost =
    distanceOf(taken) +
    (blanks > 1 ? COST.secondBlank : 0) +
    (isFillable ? 0 : COST.noSubjectBlank);
  if (blanks <= MOST_BLANKS) return { prompt: shown, wrong, cost };

  const fewer = withFewerBlanks(shown, card);
  if (!fewer) return null;

  const showsOnlyKind = shown.answerSpans.every(
    (span) => fewer.answerSpans.includes(span) || isKindWord(shown.sentence, span, card),
  );
  return {
    prompt: fewer,
    wrong,
    cost: cost + COST[showsOnlyKind ? 'kindWordShown' : 'titleWordShown'],
  };
}

export function draftOf({ prompt, wrong }: Offer, card: CardText, random: Random): Draft {
  const { name } = profileOf(card);
  const options = mixedIn(name, wrong, random);
  return { ...prompt, options, rightIndex: options.indexOf(name) };
}
