import type { Card } from '../model/card';
import type { Language } from '../model/language';
import { RULES } from '../language/languages';
import { numberFact } from './numberFacts';
import { BLANK, OPTION_COUNT, type Question, type ReviewSources } from './question';

/** A year that is alone in its sentence: another would rule out some of the options. */
const YEAR = '(?:1\\d|20)\\d\\d(?<!\\d{4}.+)(?!.*\\d{4})';

/** The year in which something happened. "After 1900" would make earlier options true as well. */
const DATED: Record<Language, RegExp> = {
  en: new RegExp(
    `(?<=(?:\\b[Ii]n|(?:is|was) an?|${RULES.en.prose.month}(?: \\d\\d?,)?) )${YEAR}(?<![Aa]s of .{0,20})(?![\\w–/-]| BC| [km]+\\b)`,
    'g',
  ),
  tr: new RegExp(
    `(?<=^| )(?<!Ö\\.? )${YEAR}(?=['’][dt][ae] | (?:yılında|senesinde|tarihinde|yapımı|tarihli|çıkışlı)[ ,])`,
    'g',
  ),
};

/** The options lie further apart the older the event, so that knowing the period is enough. */
function yearsApart(year: number): number {
  if (year >= 1990) return 4;
  if (year >= 1900) return 9;
  return year >= 1700 ? 21 : 55;
}

/** Asks for a year that is blanked from a sentence of the lead, where there is one to ask for. */
export function yearQuestion(card: Card, { random, today }: ReviewSources): Question | null {
  // A year in the title all but tells the years of its lead.
  const fact = /\d{4}/.test(card.title) ? null : numberFact(card, DATED[card.lang], random);
  if (!fact) return null;

  // A Turkish suffix agrees with its number, so "____'te" would rule out most options.
  const prompt = fact.prompt.replace(new RegExp(`${BLANK}['’][dt][ae]`), `${BLANK} yılında`);
  const { answer, sentence } = fact;
  const year = Number(answer);
  const step = yearsApart(year);

  // A year still to come would be plainly wrong.
  const thisYear = Number(today.slice(0, 4));
  const roomAfter = Math.floor(Math.max(0, thisYear - year) / step);
  const later = Math.floor(random() * Math.min(OPTION_COUNT, roomAfter + 1));
  const rightIndex = OPTION_COUNT - 1 - later;
  const options = Array.from({ length: OPTION_COUNT }, (_, at) =>
    String(year + (at - rightIndex) * step),
  );

  return { kind: 'year', card, prompt, sentence, options, rightIndex };
}
