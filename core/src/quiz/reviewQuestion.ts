import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import { descriptionQuestion } from './descriptionQuestion';
import { quantityQuestion } from './quantityQuestion';
import type { Question, QuestionSources } from './question';
import { titleQuestion } from './titleQuestion';
import { yearQuestion } from './yearQuestion';

const KINDS = [titleQuestion, descriptionQuestion, yearQuestion, quantityQuestion];

/** A question on a card, of any kind that its lead supports. */
export function reviewQuestion(card: Card, sources: QuestionSources): Question {
  const question = shuffled(KINDS, sources.random).reduce<Question | null>(
    (found, ask) => found ?? ask(card, sources),
    null,
  );
  return question ?? titleQuestion(card, sources);
}
