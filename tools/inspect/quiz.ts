import { localDate } from '@learning-feed/core/model/calendar';
import type { Card, CardText } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { answerOf, type Question, type QuestionSources } from '@learning-feed/core/quiz/question';
import { quizQuestion } from '@learning-feed/core/quiz/quiz';
import { reviewQuestion } from '@learning-feed/core/quiz/reviewQuestion';
import { makeCard } from '../../core/test/cards';
import { seededRandom } from '../../core/test/random';
import { reportOnPages } from './pages';

const READS = 100;
const REVIEWS = 3;

interface Row extends Pick<Question, 'kind' | 'prompt' | 'options'> {
  title: string;
  use: 'quiz' | 'review';
  answer: string;
}

function rowOf(question: Question, at: number): Row {
  const { card, kind, prompt, options } = question;
  const use = at === 0 ? 'quiz' : 'review';
  return { title: card.title, use, kind, prompt, options, answer: answerOf(question) };
}

/** A card's quiz question, and the reviews that would follow it. */
function questionsOn(card: Card, sources: QuestionSources): Question[] {
  const questions = [quizQuestion(card, sources)];

  for (let review = 0; review < REVIEWS; review += 1) {
    const next = reviewQuestion(card, sources, { asked: questions.map(({ key }) => key) });
    if (next) questions.push(next);
  }
  return questions;
}

export function quizRows(texts: readonly CardText[]): Row[] {
  const cards = texts.map((text, at) => makeCard(at + 1, text));
  const sources = {
    read: cards.slice(0, READS),
    shown: cards.slice(READS),
    relatedTo: () => [],
    random: seededRandom('quiz'),
    today: localDate(Date.now(), 0),
  };
  return sources.read.flatMap((card) => questionsOn(card, sources).map(rowOf));
}

export function printQuiz(lang: Language, file: string): Promise<void> {
  return reportOnPages(lang, file, quizRows);
}
