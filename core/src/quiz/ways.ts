import { factOf } from '../fact/fact';
import type { CardText } from '../model/card';
import { askableOf } from './askable';
import { descriptionGaps } from './gaps/description';
import type { Gap, Setting } from './gaps/gap';
import { gapsIn } from './gaps/gapsIn';
import { keyOf, partsOfKey, type Draft, type QuestionKind } from './question';
import { HOOK_KEY } from './quiz';
import { isOfKind } from './subjects/peers';
import { hookQuestion, sentenceQuestion } from './title/titleQuestion';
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

const TITLE_WORTH = 0.4;

/** What a way loses for each more telling sentence, and for each likeness to what was asked before. */
const LOSS = { laterSentence: 0.04, sameKind: 0.3, sameSentence: 0.35, sameWay: 1 };

function waysOfGaps(gaps: readonly Gap[], sentence: string, card: CardText): Way[] {
  return gaps.map(({ kind, start, worth, ask }) => ({
    key: keyOf(kind, sentence, start),
    kind,
    worth,
    isFact: sentence === factOf(card),
    ask,
  }));
}

/** The ways to ask these sentences, of which the first is the most telling. */
export function waysOfSentences(sentences: readonly string[], article: Article): Way[] {
  const { card, sources, peers } = article;

  return sentences.flatMap((sentence, at) => {
    const title: Gap = {
      kind: 'title',
      start: 0,
      end: 0,
      worth: TITLE_WORTH,
      ask: () => sentenceQuestion(sentence, card, peers().filter(isOfKind), sources.random),
    };

    return waysOfGaps([...gapsIn({ ...article, sentence }), title], sentence, card).map((way) => ({
      ...way,
      worth: way.worth - at * LOSS.laterSentence,
    }));
  });
}

export function waysOfDefinition(article: Article): Way[] {
  const { card, sources, peers } = article;
  const sentence = askableOf(card).definition ?? '';
  const setting = { ...article, sentence };

  // The subject's own names are no gaps.
  const [subject] = definitionSpans(sentence, card);
  const gaps = [...gapsIn(setting), ...descriptionGaps(setting)].filter(
    ({ start, end }) => !subject || start >= subject.end || end <= subject.start,
  );
  const ask = (): Draft => hookQuestion(card, peers(), sources.random);

  return [
    ...waysOfGaps(gaps, sentence, card).map((way) => ({
      ...way,
      worth: way.worth - LOSS.laterSentence,
    })),
    { key: HOOK_KEY, kind: 'title', worth: 0.2, isFact: false, ask },
  ];
}

/** The fact first, until it has been asked. Then the best way that is least like those before. */
export function inOrder(ways: readonly Way[], asked: readonly string[]): Way[] {
  const before = asked.map((key) => ({ key, ...partsOfKey(key) }));

  function rankOf({ key, kind, worth, isFact }: Way): number {
    const { sentence } = partsOfKey(key);
    const ofSentence = before.filter((earlier) => earlier.sentence === sentence);
    if (isFact && ofSentence.length === 0) return 1 + worth;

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
