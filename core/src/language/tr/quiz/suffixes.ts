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

/** A name's suffix in each case, always in the same order. None where its sound is not sure. */
function suffixesOf(name: string): string[] {
  const sound = spoken(name);
  const i = NARROW_VOWEL[/[aâeıiîoöuü](?=[^aâeıiîoöuü]*$)/.exec(sound)?.[0] ?? ''];
  if (!i || UNSURE.test(sound)) return [];

  const a = i === 'ı' || i === 'u' ? 'a' : 'e';
  const d = /[çfhkpsşt]$/.test(sound) ? 't' : 'd';
  const y = /[aâeıiîoöuü]$/.test(sound) ? 'y' : '';
  const n = POSSESSIVE.test(name) ? 'n' : '';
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
