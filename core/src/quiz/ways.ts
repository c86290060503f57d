import { factOf } from '../fact/fact';
import { isPersonKind } from '../model/kind';
import { onFirstUse } from '../model/onFirstUse';
import { isCapitalised } from '../text/words';
import { definitionOf, type Askable } from './askable';
import { descriptionGaps } from './gaps/description';
import type { Gap, Setting } from './gaps/gap';
import { gapsIn } from './gaps/gapsIn';
import { keyOf, type Draft, type QuestionKind } from './question';
import { kindOf } from './subjects/kindOf';
import { isOfKind } from './subjects/peers';
import { definitionSpans } from './title/blanks';
import { draftOf } from './title/offer';
import { definitionOffer, maskedOffer, pairOffer, sentenceOffer } from './title/titleOffers';
import { WORTH } from './worth';

/** One way to ask about an article. */
export interface Way {
  key: string;
  kind: QuestionKind;
  worth: number;
  isFact: boolean;
  ask(): Draft | null;
}

export type Article = Omit<Setting, 'sentence'>;

/** What a way loses for each sentence that is more telling than its own. */
const LOSS_BY_SENTENCE = 0.02;

/** What it loses where its sentence speaks of something other than the subject. */
const LOSS_OFF_SUBJECT = 0.1;

/** A student of the Ottomans would answer "the Ottoman Empire" without thinking. */
const COMMONPLACE = { reads: 3, share: 0.08 };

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
    worth: Math.min(gap.worth, isCommonplace(setting, gap) ? WORTH.slight : 1) - loss,
    isFact: sentence === factOf(card),
    ask: gap.ask,
  }));
}

/** A title has its worth only among close options. */
function titleGaps(setting: Setting, offerFor: typeof sentenceOffer, worth: number): Gap[] {
  const { sentence, card, sources, peers } = setting;
  const offerOnce = onFirstUse(() => ({
    offer: offerFor(sentence, card, peers().filter(isOfKind)),
  }));

  const gapIf = (quality: 'isClose' | 'isClean', itsWorth: number): Gap => ({
    kind: 'title',
    start: 0,
    end: 0,
    worth: itsWorth,
    ask() {
      const { offer } = offerOnce();
      return offer?.[quality] ? draftOf(offer, card, sources.random) : null;
    },
  });
  return [gapIf('isClose', worth), gapIf('isClean', WORTH.looseTitle + worth / 10)];
}

/** The ways to ask the sentences that follow a definition. */
export function waysOfSentences(sentences: readonly Askable[], article: Article): Way[] {
  return sentences.flatMap(({ text, start, isOfSubject }, at) => {
    const setting = { ...article, sentence: text };
    const gaps = gapsIn(setting).filter((gap) => gap.start >= start);

    if (isOfSubject) gaps.push(...titleGaps(setting, sentenceOffer, WORTH.titleOfSentence));
    gaps.push(...titleGaps(setting, maskedOffer, WORTH.poor));
    if (start === 0) gaps.push(...titleGaps(setting, pairOffer, WORTH.poor));
    return waysOf(gaps, setting, at * LOSS_BY_SENTENCE + (isOfSubject ? 0 : LOSS_OFF_SUBJECT));
  });
}

export function waysOfDefinition(article: Article): Way[] {
  const sentence = definitionOf(article.card);
  if (sentence === null) return [];

  // The subject's own names are no gaps.
  const setting = { ...article, sentence };
  const [subject] = definitionSpans(sentence, article.card);
  const from = isPersonKind(kindOf(article.card)) ? 0 : subject?.start;
  const gaps = [...gapsIn(setting), ...descriptionGaps(setting)].filter(
    ({ start, end }) => !subject || start >= subject.end || end <= (from ?? 0),
  );

  gaps.push(...titleGaps(setting, definitionOffer, WORTH.titleOfDefinition));
  return waysOf(gaps, setting, LOSS_BY_SENTENCE);
}
