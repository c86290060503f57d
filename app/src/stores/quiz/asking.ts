import type { Card } from '@learning-feed/core/model/card';
import { shuffled } from '@learning-feed/core/model/random';
import {
  QUIZ_LENGTH,
  type Question,
  type QuestionSources,
} from '@learning-feed/core/quiz/question';
import { buildQuiz, quizQuestion } from '@learning-feed/core/quiz/quiz';
import {
  passageQuestion,
  reviewQuestion,
  type Before,
} from '@learning-feed/core/quiz/reviewQuestion';
import type { Asked } from '../review/answers';
import type { ReviewStore } from '../review/reviewStore';
import { askedInQuiz } from './round';

/** A quiz that leaves out the questions that were dropped, unless it cannot be filled without them. */
export function askQuiz(
  store: ReviewStore,
  sources: QuestionSources,
  first: readonly Card[] = [],
): Asked[] {
  function isFair(card: Card): boolean {
    const dropped = store.getState().reviewOf(card.id)?.dropped ?? [];
    return dropped.length === 0 || !dropped.includes(quizQuestion(card, sources).key);
  }

  const read = sources.read.filter(isFair);
  const enough = read.length >= QUIZ_LENGTH ? { ...sources, read } : sources;
  return buildQuiz(enough, first.filter(isFair)).map(askedInQuiz);
}

/** Other questions each time. The practice's own subject is the answer only where there is no other. */
export function askPractice(
  store: ReviewStore,
  sources: QuestionSources,
  subjectId?: string,
): Asked[] {
  function questionOn(card: Card, before: Before): Question | null {
    const question = reviewQuestion(card, sources, before);
    if (card.id !== subjectId || question?.kind !== 'title') return question;

    const dropped = [...(before.dropped ?? []), question.key];
    const other = questionOn(card, { ...before, dropped });
    return other && other.kind !== 'title' ? other : question;
  }

  return shuffled(sources.read, sources.random)
    .slice(0, QUIZ_LENGTH)
    .reduce<Asked[]>((round, card) => {
      const { asked, dropped } = store.getState().reviewOf(card.id) ?? {};
      const question = questionOn(card, { asked, dropped, round });
      return question ? [...round, askedInQuiz(question)] : round;
    }, []);
}

/** A review's next question. One whose every question has been dropped is stopped, and gives null. */
export function askReview(
  store: ReviewStore,
  reviewId: string,
  sources: QuestionSources,
  round: readonly Question[] = [],
): Asked | null {
  const { reviewOf, stop } = store.getState();
  const review = reviewOf(reviewId);
  if (!review) return null;

  const { card, passage, asked, dropped } = review;
  const before = { asked, dropped, round };
  const onPassage = passage === null ? null : passageQuestion(card, passage, sources, before);

  // A passage's wrong options may be on another device, and then its article stands in.
  const mayAskArticle = passage === null || dropped.length === 0;
  const question = onPassage ?? (mayAskArticle ? reviewQuestion(card, sources, before) : null);

  if (!question) stop(reviewId);
  return question && { ...question, use: 'review', reviewId };
}
