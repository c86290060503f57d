import { RULES } from '../language/languages';
import { CARD_LIMITS, type CardText } from '../model/card';
import type { Language } from '../model/language';
import { nameIn } from '../text/hook';
import { endsWithStop } from '../text/sentences';

const SHORTEST = 20;

const hasPairedQuotes = (text: string): boolean => (text.match(/["“”„]/g)?.length ?? 0) % 2 === 0;
const hasOpenBracket = (text: string): boolean => text.lastIndexOf('(') > text.lastIndexOf(')');

function fitsCard(text: string): boolean {
  return (
    text.length >= SHORTEST &&
    text.length <= CARD_LIMITS.fact &&
    hasPairedQuotes(text) &&
    !hasOpenBracket(text)
  );
}

/** Not a list's item, a question or a sentence that trails off. */
function isProse(text: string): boolean {
  return /^["“]?[\p{Lu}\d]/u.test(text) && /[^.]\.["”]?$/.test(text.slice(-3));
}

/** The first sentence as it shows by itself, or null if no whole form of it fits. */
export function wholeOpening(sentence: string, { hook, title, lang }: CardText): string | null {
  if (!hook.endsWith('…')) return endsWithStop(hook) ? hook : null;
  if (!endsWithStop(sentence)) return null;

  const { facts } = RULES[lang];
  const text = facts.withoutOtherNames(sentence, nameIn(title));
  return text.length <= CARD_LIMITS.fact
    ? text
    : (facts.shorterForms(text, true, nameIn(title)).find(fitsCard) ?? null);
}

export function withoutConnectives(sentence: string, lang: Language): string {
  const text = sentence.replace(RULES[lang].facts.connectives, '');
  return text === sentence ? text : RULES[lang].prose.capitalised(text);
}

/** The longest form of a later sentence that fits a card and passes the test, if any does. */
export function longestForm(
  sentence: string,
  lang: Language,
  passes: (form: string) => boolean,
): string | undefined {
  if (!isProse(sentence)) return undefined;

  const suits = (form: string): boolean => fitsCard(form) && passes(form);
  return suits(sentence) ? sentence : RULES[lang].facts.shorterForms(sentence, false).find(suits);
}
