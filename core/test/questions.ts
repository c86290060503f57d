import type { Card } from '../src/model/card';
import { answerOf, type Question, type QuestionSources } from '../src/quiz/question';
import { reviewQuestion } from '../src/quiz/reviewQuestion';
import { cardFromLead } from './extracts';
import { seededRandom } from './random';

let lastId = 0;

export const english = (title: string, lead: string, description: string | null = null) =>
  cardFromLead((lastId += 1), title, lead, { description });

export const turkish = (title: string, lead: string) =>
  cardFromLead((lastId += 1), title, lead, { lang: 'tr' });

export function sourcesOf(given: Partial<QuestionSources> = {}): QuestionSources {
  const empty = { read: [], shown: [], relatedTo: () => [] };
  return { ...empty, random: seededRandom(1), today: '2040-03-10', ...given };
}

export const wrongOf = (question: Question) =>
  question.options.filter((option) => option !== answerOf(question)).sort();

/** Every question that a card has, found by dropping each in turn. */
export function everyQuestion(card: Card, sources = sourcesOf()): Question[] {
  const found: Question[] = [];

  for (;;) {
    const next = reviewQuestion(card, sources, { dropped: found.map(({ key }) => key) });
    if (!next) return found;
    found.push(next);
  }
}
