import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import type { Question, QuestionSources } from './question';
import { titleQuestion } from './titleQuestion';

export const QUIZ_LENGTH = 5;

const hasText = ({ hook, description }: Card): boolean => hook !== '' || description !== null;

/** A question on each of five random reads, or on all of them where there are fewer. */
export function buildQuiz(sources: QuestionSources): Question[] {
  const reads = new Map(sources.read.map((card) => [card.id, card]));
  const cards = shuffled([...reads.values()], sources.random);

  return [...cards.filter(hasText), ...cards.filter((card) => !hasText(card))]
    .slice(0, QUIZ_LENGTH)
    .map((card) => titleQuestion(card, sources));
}
