import { factOf } from '../fact/fact';
import { isCapitalised } from '../text/words';
import { askableOf, type Askable } from './askable';
import { descriptionGaps } from './gaps/description';
import type { Gap, Setting } from './gaps/gap';
import { gapsIn } from './gaps/gapsIn';
import { keyOf, partsOfKey, type Draft, type QuestionKind } from './question';
import { isOfKind } from './subjects/peers';
import { draftOf } from './title/offer';
import { definitionOffer, sentenceOffer } from './title/titleOffers';
import { definitionSpans } from './title/titlePrompt';

/** One way to ask about an article. */
export interface Way {
  key: string;
  kind: QuestionKind;
  worth: number;
  isFact: boolean;
  ask(): Draft | null;
}

export type Article = Omit<Setting, 'sentence'>;

const TITLE_WORTH = { sentence: 0.35, definition: 0.15 };

/** What a way loses for each more telling sentence, and for each likeness to what was asked before. */
const LOSS = { laterSentence: 0.03, sameKind: 0.3, sameSentence: 0.3, sameWay: 0.3 };

/** A student of the Ottomans would answer "the Ottoman Empire" without thinking. */
const COMMONPLACE = { reads: 3, share: 0.2, worth: 0.1 };

function isCommonplace({ sentence, sources }: Setting, { start, end }: Gap): boolean {
  const answer = sentence.slice(start, end);
  const reads = isCapitalised(answer)
    ? sources.read.filter(({ lead }) => lead.includes(answer))
    : [];
  return reads.length > Math.max(COMMONPLACE.reads, COMMONPLACE.share * sources.read.length);
}

function waysOf(gaps: readonly Gap[], setting: Setting, loss: number): Way[] {
  const { sentence, card } = setting;

  return gaps.map((gap) => ({
    key: keyOf(gap.kind, sentence, gap.start),
    kind: gap.kind,
    worth: Math.min(gap.worth, isCommonplace(setting, gap) ? COMMONPLACE.worth : 1) - loss,
    isFact: sentence === factOf(card),
    ask: gap.ask,
  }));
}

function titleGap(setting: Setting, offerFor: typeof sentenceOffer, worth: number): Gap {
  const { sentence, card, sources, peers } = setting;

  function ask(): Draft | null {
    const offer = offerFor(sentence, card, peers().filter(isOfKind));
    return offer && draftOf(offer, card, sources.random);
  }
  return { kind: 'title', start: 0, end: 0, worth, ask };
}

/** The ways to ask the sentences that follow a definition. */
export function waysOfSentences({ others, ofSubject }: Askable, article: Article): Way[] {
  return others.flatMap((sentence, at) => {
    const setting = { ...article, sentence };
    const gaps = gapsIn(setting);

    if (ofSubject.includes(sentence))
      gaps.push(titleGap(setting, sentenceOffer, TITLE_WORTH.sentence));
    return waysOf(gaps, setting, at * LOSS.laterSentence);
  });
}

export function waysOfDefinition(article: Article): Way[] {
  const sentence = askableOf(article.card).definition;
  if (sentence === null) return [];

  // The subject's own names are no gaps.
  const setting = { ...article, sentence };
  const [subject] = definitionSpans(sentence, article.card);
  const gaps = [...gapsIn(setting), ...descriptionGaps(setting)].filter(
    ({ start }) => start >= (subject?.end ?? 0),
  );

  gaps.push(titleGap(setting, definitionOffer, TITLE_WORTH.definition));
  return waysOf(gaps, setting, LOSS.laterSentence);
}

/** The fact first, until it has been asked. Then the best way that is least like those before. */
export function inOrder(ways: readonly Way[], asked: readonly string[]): Way[] {
  const before = asked.map((key) => ({ key, ...partsOfKey(key) }));

  function rankOf({ key, kind, worth, isFact }: Way): number {
    const { sentence } = partsOfKey(key);
    const ofSentence = before.filter((earlier) => earlier.sentence === sentence);

    // A fact that was shown whole, to ask for its title, still has its best gap to be asked.
    const isFresh = ofSentence.every(
      (earlier) => earlier.kind === 'title' && worth > TITLE_WORTH.sentence,
    );
    if (isFact && isFresh) return 1 + worth;

    // Of two ways that have both been asked, the one asked longer ago comes first.
    const recency = (asked.lastIndexOf(key) + 1) / (asked.length + 1);
    return (
      worth -
      (before.at(-1)?.kind === kind ? LOSS.sameKind : 0) -
      (ofSentence.length > 0 ? LOSS.sameSentence : 0) -
      (recency > 0 ? LOSS.sameWay * (1 + recency) : 0)
    );
  }

  return ways
    .map((way) => ({ way, rank: rankOf(way) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ way }) => way);
}
