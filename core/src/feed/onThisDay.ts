import type { CalendarDate } from '../model/calendar';
import { CARD_LIMITS } from '../model/card';
import { withoutAsides } from '../text/asides';
import { isFitLine } from '../text/fit';
import { isGrimLine } from '../text/grim';
import { searchable, terms } from '../text/terms';
import type { EditorsPick } from './pooled';

const STRIFE = terms('strife');

/** What speaks for an event. Peace outweighs all the rest together. */
const POINTS = { peaceful: 10, ownArticle: 4, picture: 1, age: 3 };
/** An event of this age earns half the points for age. */
const HALF_AGE = 100;

interface DayEvent {
  year: number;
  text: string;
  /** Every page that the sentence links to. */
  pages: readonly { title: string; extract: string; hasPicture: boolean }[];
}

type RatedEvent = EditorsPick & { rating: number };

/** An event as a card for `date`, or nothing if it is unfit or tells of a killing. */
export function ratedEvent(
  { year, text: whole, pages }: DayEvent,
  date: CalendarDate,
): RatedEvent[] {
  // The reply does not say which page is the event's own, but that one names its year.
  const namesYear = new RegExp(`\\b${Math.abs(year)}\\b`);
  const own = pages.find(
    ({ title, extract }) => /\p{L}{3}/u.test(title) && namesYear.test(extract),
  );
  const subject = own ?? pages[0];
  if (!subject || isGrimLine(whole) || !isFitLine(whole)) return [];

  // An aside such as "(pictured)" speaks of Wikipedia's main page, not of the card.
  const text = withoutAsides(whole, subject.title);
  if (text.length > CARD_LIMITS.fact) return [];

  const age = Math.max(0, Number(date.slice(0, 4)) - year);
  const rating =
    (searchable(text).search(STRIFE) < 0 ? POINTS.peaceful : 0) +
    (own ? POINTS.ownArticle : 0) +
    (subject.hasPicture ? POINTS.picture : 0) +
    (POINTS.age * age) / (age + HALF_AGE);

  return [{ title: subject.title, origin: { kind: 'onThisDay', date, year, text }, rating }];
}
