import type { Card } from '../model/card';
import type { Language } from '../model/language';
import { wordsOf } from '../text/words';
import { numberFact } from './numberFacts';
import { OPTION_COUNT, type Question, type QuestionSources } from './question';

const anyOf = (list: string): string => `(?:${wordsOf(list).join('|')})`;

const ENGLISH_UNIT = anyOf(`
  km km2 m cm mm kg metres meters kilometres kilometers miles feet square hectares acres tonnes tons
  light million billion years months weeks days hours minutes people inhabitants residents species
  countries states islands members episodes seasons games goals matches teams books novels films
  passengers soldiers ships stations languages times
`);
const TURKISH_UNIT = anyOf(`
  km cm mm kg metre kilometre hektar dönüm ton ışık bin milyon milyar gün saat dakika kişi tür ülke
  ada üye bölüm sezon maç gol takım kitap şarkı yolcu asker gemi istasyon ayet kez
`);

/**
 * An amount with its unit. It is no label ("Apollo 11"), no end of a range, and no bound, since
 * "over 200" would make the smaller options true as well.
 */
const AMOUNT: Record<Language, RegExp> = {
  en: new RegExp(
    `(?<= [a-z]+ )(?<! (?:than|over|under|least|most|to|and|or|within|exceed\\w*|top|first|last) )` +
      `[1-9]\\d{0,2}(?:,\\d{3})*(?:\\.\\d\\d?)?(?= ${ENGLISH_UNIT}\\b(?! (?:or|to) ))`,
    'g',
  ),
  tr: new RegExp(
    `(?<=\\p{L},? )(?<! (?:az|fazla|çok|ila|ile|ve|veya|ilk|son|bin|milyon) )` +
      `[1-9]\\d{0,2}(?:\\.\\d{3})*(?:,\\d\\d?)?(?= ${TURKISH_UNIT})` +
      `(?!(?: \\S+){1,3} (?:fazla|az|aş[kamt]|geç[kemt]|üzeri|üstü|altı|arası|ila))`,
    'gu',
  ),
};

const MARKS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  tr: { group: '.', decimal: ',' },
};

/** Each option is about this many times the last, so that knowing the size is enough. */
const RATIO = 1.7;

/** Four rising amounts, all as round as the answer, so that its look does not tell it apart. */
function amountsAround(answer: string, rightIndex: number, lang: Language): string[] {
  const { group, decimal } = MARKS[lang];
  const [whole = '', fraction = ''] = answer.replaceAll(group, '').split(decimal);
  const precision = (whole + fraction).replace(/0+$/, '').length;

  return Array.from({ length: OPTION_COUNT }, (_, at) => {
    const amount = Number(`${whole}.${fraction}`) * RATIO ** (at - rightIndex);
    const unit = 10 ** Math.min(whole.length - precision, Math.floor(Math.log10(amount)));

    return (Math.round(amount / unit) * unit)
      .toFixed(fraction.length)
      .replace('.', decimal)
      .replace(/\B(?=(?:\d{3})+\b)/g, group);
  });
}

/** Asks for an amount that is blanked from a sentence of the lead, where there is one to ask for. */
export function quantityQuestion(card: Card, { random }: QuestionSources): Question | null {
  const fact = numberFact(card, AMOUNT[card.lang], random);
  if (!fact) return null;

  const { answer, prompt, sentence } = fact;
  const rightIndex = Math.floor(random() * OPTION_COUNT);
  const options = amountsAround(answer, rightIndex, card.lang);

  // A very small amount has too few below it, and "1 years" is plainly wrong.
  const usable = new Set(options.filter((option) => option !== '0' && option !== '1'));
  if (usable.size < OPTION_COUNT || options[rightIndex] !== answer) return null;

  return { kind: 'quantity', card, prompt, sentence, options, rightIndex };
}
