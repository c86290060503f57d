import type { Span } from '../../../text/words';
import type { Slot } from '../../quizRules';

/** How a number ends when it is spoken, by its last digit that is not zero. */
const ONES = ['', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['yüz', 'on', 'yirmi', 'otuz', 'kırk', 'elli', 'altmış', 'yetmiş', 'seksen', 'doksan'];

/** A name that ends in a possessive takes an "n" before its case: "Van Gölü'nde". */
const POSSESSIVE =
  / \S*(?:s[ıiuü]|l[ae]r[ıi]|ğ[ıiuü]|Denizi|Nehri|Gölü|Körfezi|Ödülü|[DE]\w+leti|Hanedanı|Savaşı|Ligi|Sarayı|Cumhuriyeti|Devrimi|Festivali|Boğazı|İsyanı|Stadyumu)$/;

/** Spellings that do not tell how a foreign name ends when it is spoken. */
const UNSURE =
  /(?:[A-Zwxq.]|[^aeıioöuü]y|[^aeıioöuü](?<![çmny])e|(?:ee|oo|ea|ou|ei|ie|ai|au|ow)[^aeıioöuü]*|gh)$/;

const NARROW_VOWEL: Record<string, string> = {
  a: 'ı',
  â: 'ı',
  ı: 'ı',
  e: 'i',
  i: 'i',
  î: 'i',
  o: 'u',
  u: 'u',
  ö: 'ü',
  ü: 'ü',
};

function spoken(name: string): string {
  const [, tens, ones] = /(\d)(\d)$/.exec(name) ?? [];
  if (ones === undefined) return name;
  return (ones === '0' ? TENS[Number(tens)] : ONES[Number(ones)]) ?? name;
}

const narrowVowelAfter = (sound: string): string =>
  NARROW_VOWEL[/[aâeıiîoöuü](?=[^aâeıiîoöuü]*$)/.exec(sound)?.[0] ?? ''] ?? '';

/** The suffix of each case after a sound, always in the same order. A possessive puts `n` first. */
function casesAfter(sound: string, n: '' | 'n'): string[] {
  const i = narrowVowelAfter(sound);
  const a = i === 'ı' || i === 'u' ? 'a' : 'e';
  const d = /[çfhkpsşt]$/.test(sound) ? 't' : 'd';
  const y = /[aâeıiîoöuü]$/.test(sound) ? 'y' : '';
  const locative = n + d + a;

  return [
    locative,
    `${locative}n`,
    `${locative}ki`,
    `${locative}d${a === 'a' ? 'ı' : 'i'}r`,
    `${y && 'n'}${i}n`,
    (n || y) + a,
    (n || y) + i,
    `${y}l${a}`,
    `${d}${i}r`,
    y + d + i,
  ];
}

const SOFT: Record<string, string> = { k: 'ğ', p: 'b', ç: 'c' };

/** Loanwords and compounds that do not take their suffixes by rule. */
const IRREGULAR = /(?:rol|al|it|[^aeıioöuü][kz]|ues| filmi| ödülü|çekimi|altı|hop|bek)$/;

function suffixed(word: string, suffix: string): string {
  const softens = /^[aeıiuü]/.test(suffix);
  return (softens ? word.replace(/[kpç]$/, (hard) => SOFT[hard] ?? hard) : word) + suffix;
}

function inCases(word: string, n: '' | 'n'): string[] {
  return [word, ...casesAfter(word, n).map((suffix) => suffixed(word, suffix))];
}

const pluralOf = (noun: string): string =>
  noun + (/[ıu]/.test(narrowVowelAfter(noun)) ? 'lar' : 'ler');

function possessiveOf(noun: string): string {
  return suffixed(noun, (/[aeıioöuü]$/.test(noun) ? 's' : '') + narrowVowelAfter(noun));
}

/** A noun and its plural, with and without a possessive, each in every case. */
export function formsOf(noun: string): string[] {
  if (IRREGULAR.test(noun)) return [noun];

  return [noun, pluralOf(noun)].flatMap((word) => [
    ...inCases(word, ''),
    ...inCases(possessiveOf(word), 'n'),
  ]);
}

/** A name's suffixes. None where its sound is not sure. */
function suffixesOf(name: string): string[] {
  const sound = spoken(name);
  if (narrowVowelAfter(sound) === '' || UNSURE.test(sound)) return [];
  const cases = casesAfter(sound, POSSESSIVE.test(name) ? 'n' : '');
  if (sound === name) return cases;

  // A decade is a year in the plural: "1970'lerde", or "1970'li yıllar".
  const plurals = inCases(pluralOf(sound), '').map((form) => form.slice(sound.length));
  return [...cases, ...plurals, `l${narrowVowelAfter(sound)}`];
}

/** A suffix agrees with its name, so "____'te" would rule out most options. */
export function slotAt(sentence: string, { start, end }: Span): Slot {
  const [, apostrophe, suffix] = /^(['’])(\p{Ll}+)/u.exec(sentence.slice(end)) ?? [];
  if (!apostrophe || !suffix) return { start, end, fill: (option) => option };

  const name = sentence.slice(start, end);
  const suffixCase = suffixesOf(name).indexOf(suffix);

  function fill(option: string): string | null {
    const agreeing = option === name ? suffix : suffixesOf(option)[suffixCase];
    return agreeing === undefined ? null : `${option}${apostrophe}${agreeing}`;
  }
  return { start, end: end + apostrophe.length + suffix.length, fill };
}
