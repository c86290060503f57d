import type { Version1Review } from '../backup/tables/reviews';
import { addDays } from '../model/calendar';
import type { Review } from './review';
import { enrol } from './schedule';

/** The stability, in days, from which a review stands for one, two and three right answers. */
const STABILITIES = [0, 10, 45];

/** It falls due on the day that it would have: an interval was the stability in whole days. */
export function fromVersion1({ card, stability, date, lastAnswer }: Version1Review): Review {
  if (!lastAnswer) return enrol(card, date);

  const rights = lastAnswer.right ? STABILITIES.filter((least) => stability >= least).length : 0;
  return {
    ...enrol(card, date),
    readOn: null,
    dueOn: addDays(date, Math.max(1, Math.round(stability))),
    askedOn: lastAnswer.inQuiz ? null : date,
    timesAsked: Math.max(1, rights),
    rights,
    wasRight: lastAnswer.right,
  };
}
