import { addDays, type CalendarDate } from '../model/calendar';
import type { Card } from '../model/card';
import { KEYS_KEPT } from '../quiz/question';
import { sortedSet } from '../sync/versions';
import { MOST_KEYS, type Review } from './review';

/**
 * Days until the next question, by the right answers so far. A miss takes none of them back: at 85%
 * right a subject then costs 3.5 questions, and five a day fit the day's twenty.
 */
const DAYS_AFTER = { right: [1, 7, 21], miss: [1, 2, 7] };

interface Answer {
  key: string;
  right: boolean;
}

export function enrol(card: Card, readOn: CalendarDate): Review {
  return {
    id: card.id,
    card,
    passage: null,
    readOn,
    dueOn: addDays(readOn, 1),
    askedOn: null,
    timesAsked: 0,
    rights: 0,
    wasRight: null,
    asked: [],
    dropped: [],
  };
}

function withAnswer(review: Review, { key, right }: Answer): Review {
  const asked = [...review.asked.filter((earlier) => earlier !== key), key].slice(-KEYS_KEPT);
  return { ...review, asked, wasRight: right };
}

function askedToday(review: Review, today: CalendarDate, daysToNext = 1): Review {
  const dueOn = addDays(today, daysToNext);
  return { ...review, askedOn: today, timesAsked: review.timesAsked + 1, dueOn };
}

export function answered(review: Review, answer: Answer, today: CalendarDate): Review {
  const rights = review.rights + Number(answer.right);
  const days = DAYS_AFTER[answer.right ? 'right' : 'miss'][rights];
  return { ...askedToday(withAnswer(review, answer), today, days), rights };
}

/** A quiz may follow the read by a minute, so it moves no review on. A miss brings one forward. */
export function answeredInQuiz(review: Review, answer: Answer, today: CalendarDate): Review {
  const tomorrow = addDays(today, 1);
  const dueOn = answer.right || review.dueOn < tomorrow ? review.dueOn : tomorrow;
  return { ...withAnswer(review, answer), dueOn };
}

/** Its turn has passed with neither a right answer nor a miss. */
export function putOff(review: Review, today: CalendarDate): Review {
  return askedToday(review, today);
}

export function withoutQuestion(review: Review, key: string): Review {
  return { ...review, dropped: sortedSet([...review.dropped, key]).slice(0, MOST_KEYS) };
}
