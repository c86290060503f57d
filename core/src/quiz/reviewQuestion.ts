import type { Card } from '../model/card';
import { leadAndHook } from '../text/hook';
import { askableIn, askableOf, definitionOf, extraFactOf } from './askable';
import { inOrder } from './order';
import type { Draft, Question, QuestionSources } from './question';
import { peersInRound, quizQuestion } from './quiz';
import type { Peer } from './subjects/peers';
import { profileOf } from './subjects/profile';
import { waysOfDefinition, waysOfSentences, type Article, type Way } from './ways';
import { WORTH } from './worth';

/** What came before a question. */
export interface Before {
  /** The keys of the article's earlier questions, those of the quiz too, the latest last. */
  asked?: readonly string[];
  /** The keys of those that the reader called bad. */
  dropped?: readonly string[];
  /** The round's questions so far, on other articles. */
  round?: readonly Question[];
}

function isGivenAway(
  { sentence, answerSpans: [span] }: Draft,
  round: readonly Question[],
): boolean {
  const answer = span && sentence.slice(span.start, span.end);
  return round.some(
    (earlier) =>
      answer && `${earlier.card.title} ${earlier.sentence} ${earlier.extraFact}`.includes(answer),
  );
}

function bestQuestion(
  card: Card,
  sources: QuestionSources,
  { asked = [], dropped = [], round = [] }: Before,
  waysOf: (article: Article) => Way[],
): Question | null {
  let peers: Peer[] | undefined;
  const ways = waysOf({
    card,
    sources,
    peers: () => (peers ??= peersInRound(card, sources, round)),
  });
  const allowed = inOrder(ways, asked).filter(({ key }) => !dropped.includes(key));

  function questionOf({ key, kind, ask }: Way): Question | null {
    const draft = ask();
    return draft && { ...draft, key, kind, card, extraFact: extraFactOf(card, draft.sentence) };
  }

  let givenAway: Question | null = null;
  for (const way of allowed.filter(({ key }) => key !== asked.at(-1))) {
    const question = questionOf(way);
    if (question && (way.kind === 'title' || !isGivenAway(question, round))) return question;
    givenAway ??= question;
  }

  const repeats = allowed.filter(({ key }) => key === asked.at(-1));
  return givenAway ?? repeats.map(questionOf).find(Boolean) ?? null;
}

/**
 * The next question on a card. It repeats the last only where the lead allows no other. It is null
 * for a page without a whole sentence, and once the reader has dropped them all.
 */
export function reviewQuestion(
  card: Card,
  sources: QuestionSources,
  before: Before = {},
): Question | null {
  const question = bestQuestion(card, sources, before, (article) => [
    ...waysOfSentences(askableOf(card), article),
    ...waysOfDefinition(article),
  ]);
  const isNew = question !== null && question.key !== before.asked?.at(-1);
  if (isNew || definitionOf(card) === null) return question;

  // The quiz's question asks less of its options.
  const spare = quizQuestion(card, sources, before.round);
  const hasSentence = spare.sentence !== profileOf(card).name;
  return hasSentence && !before.dropped?.includes(spare.key) ? spare : question;
}

/** A question on whole sentences from anywhere in a card's article. Null where none would be fair. */
export function passageQuestion(
  card: Card,
  passage: string,
  sources: QuestionSources,
  before: Before = {},
): Question | null {
  const askable = askableIn(passage, card);
  const opensLead = leadAndHook(passage, card.lang, card.title).hook === card.hook;

  return bestQuestion(card, sources, before, (article) =>
    [...waysOfSentences(askable, article), ...(opensLead ? waysOfDefinition(article) : [])].filter(
      ({ worth }) => worth > WORTH.unfair,
    ),
  );
}
