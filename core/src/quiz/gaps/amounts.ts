import { QUIZ_RULES } from '../../language/quizLanguages';
import type { NumberWords } from '../../language/quizRules';
import { wordsOf } from '../../text/words';
import type { Draft } from '../question';
import { WORTH } from '../worth';
import { blanked, foundBy, type Found, type Gap, type Setting } from './gap';
import { numberDraft } from './numberOptions';

/** Each option is up to this much more than the last, so that knowing the size is enough. */
const WIDEST_STEP = { amount: 0.6, bounded: 0.16 };

/** Four digits that count, or a fraction with three. */
const TOO_EXACT = /(?:\d[.,]?){3}[1-9]|\d\d[.,]\d$|[.,]\d\d$/;

function amountDraft(setting: Setting, found: Found): Draft | null {
  const { sentence, card, sources } = setting;
  const { marks, underHundred } = QUIZ_RULES[card.lang].numbers;
  const [whole = '', fraction = ''] = found.text.replaceAll(marks.group, '').split(marks.decimal);

  // Amounts are counted in the answer's last place, and are all as round as it is.
  const value = Number(whole + fraction);
  const digits = String(value).replace(/0+$/, '').length;
  const ownUnit = 10 ** (String(value).length - digits);
  const unitAt = (amount: number): number =>
    ownUnit === 1 ? 1 : 10 ** Math.max(0, String(Math.round(amount)).length - digits);

  const isBounded = underHundred.test(blanked(sentence, found));
  const widest = WIDEST_STEP[isBounded || value < 10 ? 'bounded' : 'amount'];
  const most = isBounded ? 100 * 10 ** fraction.length : Infinity;

  return numberDraft(setting, found, {
    value,
    next(from, direction) {
      const aim = from * (1 + (widest * (1 + sources.random())) / 2) ** direction;
      const unit = unitAt(aim);
      const rounded = Math.round(aim / unit) * unit;
      const amount = rounded === from ? from + direction * unit : rounded;

      // "1 years" is plainly wrong.
      return amount > 1 && amount < most ? amount : null;
    },
    write: (amount) =>
      (amount / 10 ** fraction.length)
        .toFixed(fraction.length)
        .replace('.', marks.decimal)
        .replace(/\B(?=(?:\d{3})+\b)/g, marks.group),
  });
}

function rankDraft(setting: Setting, found: Found): Draft | null {
  const value = parseInt(found.text, 10);
  const longest = Math.ceil(value / 10);

  return numberDraft(setting, found, {
    value,
    next(from, direction) {
      const rank = from + direction * (1 + Math.floor(longest * setting.sources.random()));
      return rank > 1 ? rank : null;
    },
    write: QUIZ_RULES[setting.card.lang].numbers.ordinalOf,
  });
}

function wordDraft({ words }: NumberWords): typeof rankDraft {
  return (setting, found) =>
    numberDraft(setting, found, {
      value: words.indexOf(found.text),
      next: (from, direction) => (words[from + direction] ? from + direction : null),
      write: (at) => words[at] ?? '',
    });
}

/** How many, how much, and which in an order. */
export function amountGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { amount, rank, counts, ranks, statistics, restated } = QUIZ_RULES[card.lang].numbers;
  if (statistics.test(sentence)) return [];

  const isShown = (found: Found): boolean => {
    const visible = `${card.title} ${blanked(sentence, found)}`.toLowerCase();
    if (restated.test(visible)) return true;

    return found.text.length > 3
      ? visible.includes(found.text)
      : wordsOf(visible).includes(found.text.replace(/\.$/, ''));
  };
  const gapsOf = (pattern: RegExp, draft: typeof rankDraft, worth: number): Gap[] =>
    foundBy(pattern, sentence)
      .filter((found) => !/^[12](?:\.|st|nd)?$/.test(found.text) && !isShown(found))
      .map((found) => {
        // "Two" is everyone's first guess, and nobody remembers "293,047,571".
        const isFirstGuess = found.text === counts.words[0] || found.text === ranks.words[0];
        const most = isFirstGuess ? WORTH.poor : TOO_EXACT.test(found.text) ? WORTH.slight : 1;
        return {
          ...found,
          kind: 'quantity',
          worth: Math.min(worth, most),
          ask: () => draft(setting, found),
        };
      });

  return [
    ...gapsOf(amount, amountDraft, WORTH.amount),
    ...gapsOf(counts.pattern, wordDraft(counts), WORTH.count),
    ...gapsOf(rank, rankDraft, WORTH.rank),
    ...gapsOf(ranks.pattern, wordDraft(ranks), WORTH.rank),
  ];
}
