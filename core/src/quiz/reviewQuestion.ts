import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import { descriptionQuestion } from './descriptionQuestion';
import { quantityQuestion } from './quantityQuestion';
import type { Question, ReviewSources } from './question';
import { titleQuestion } from './titleQuestion';
import { yearQuestion } from './yearQuestion';

const KINDS = [titleQuestion, descriptionQuestion, yearQuestion, quantityQuestion];

/** A question on a card, of any kind that its lead supports. */
export function reviewQuestion(card: Card, sources: ReviewSources): Question {
  for (const ask of shuffled(KINDS, sources.random)) {
    const question = ask(card, sources);
    if (question) return question;
  }
  return titleQuestion(card, sources);
}
