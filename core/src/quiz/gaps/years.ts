import { QUIZ_RULES } from '../../language/quizLanguages';
import { familyOf } from '../../model/kind';
import { WRONG_COUNT, type Draft } from '../question';
import { kindOf } from '../subjects/kindOf';
import { WORTH } from '../worth';
import { blanked, foundBy, type Found, type Gap, type Setting } from './gap';
import { numberDraft } from './numberOptions';

const YEAR = /\b(?:1\d|20|[1-9])\d\d(?![\d,.]\d)/g;
const CHILDHOOD_YEARS = 16;
const FEWEST_YEARS_APART = 3;
const DECADE = 10;
const THIS_CENTURY = 21;

const yearsIn = (text: string): number[] => (text.match(YEAR) ?? []).map(Number);

/** The options lie further apart the older the event, so that knowing the period is enough. */
function yearsApart(year: number): number {
  if (year >= 1990) return 5;
  if (year >= 1900) return 10;
  return year >= 1700 ? 22 : 50;
}

/** Years that no option may pass: today, the sentence's other years, and the ends of a working life. */
function limitsOf({ sentence, card, sources }: Setting, found: Found): number[] {
  const isPerson = familyOf(kindOf(card)) === 'people';
  const [born, died] = isPerson
    ? yearsIn(/\(.*?\d{3}.*?\)/.exec(card.lead.slice(0, 300))?.[0] ?? '')
    : [];
  const isBirth = born === undefined || born === Number(found.text);
  const life = [isBirth ? undefined : born + CHILDHOOD_YEARS, died];

  return [
    Number(sources.today.slice(0, 4)),
    ...yearsIn(blanked(sentence, found)),
    ...life.filter((year): year is number => year !== undefined && year !== Number(found.text)),
  ];
}

function yearDraft(setting: Setting, found: Found): Draft | null {
  const value = Number(found.text);
  const limits = limitsOf(setting, found);
  const floor = Math.max(0, ...limits.filter((limit) => limit <= value));
  const ceiling = Math.min(...limits.filter((limit) => limit >= value));

  // Both sides take the same steps, or the wider ones would point at the answer.
  const room = Math.floor(Math.min(value - floor, ceiling - value) / WRONG_COUNT);
  const longest = Math.max(FEWEST_YEARS_APART, Math.min(yearsApart(value), room));

  return numberDraft(setting, found, {
    value,
    next(from, direction) {
      const year = from + direction * Math.ceil((longest * (1 + setting.sources.random())) / 2);
      return year > floor && year < ceiling ? year : null;
    },
    write: String,
  });
}

function decadeDraft(setting: Setting, found: Found): Draft | null {
  const value = parseInt(found.text, 10);
  const ceiling = Math.min(...limitsOf(setting, found).filter((limit) => limit > value));

  return numberDraft(setting, found, {
    value,
    next: (from, direction) =>
      from + direction * DECADE < ceiling ? from + direction * DECADE : null,
    write: (decade) => found.text.replace(/\d+/, String(decade)),
  });
}

function centuryDraft(setting: Setting, found: Found): Draft | null {
  return numberDraft(setting, found, {
    value: parseInt(found.text, 10),
    next(from, direction) {
      const century = from + direction;
      return century > 0 && century < THIS_CENTURY ? century : null;
    },
    write: QUIZ_RULES[setting.card.lang].numbers.ordinalOf,
  });
}

/** When something happened. */
export function yearGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { year, decade, century, statistics } = QUIZ_RULES[card.lang].numbers;

  // A year in the title all but tells the years of its lead.
  if (/\d{3}/.test(card.title) || statistics.test(sentence)) return [];

  const gapsOf = (pattern: RegExp, draft: typeof yearDraft): Gap[] =>
    foundBy(pattern, sentence)
      .filter((found) => !blanked(sentence, found).includes(found.text))
      .map((found) => ({
        ...found,
        kind: 'year',
        worth: WORTH.year,
        ask: () => draft(setting, found),
      }));

  const years = yearsIn(sentence).length;
  // One century tells the next.
  if (years === 0)
    return sentence.match(/\b\d\d?\D/g)?.length === 1 ? gapsOf(century, centuryDraft) : [];
  return [...gapsOf(year, yearDraft), ...(years === 1 ? gapsOf(decade, decadeDraft) : [])];
}
