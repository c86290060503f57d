import { RULES } from '../language/languages';
import { CARD_LIMITS, type Card } from '../model/card';
import type { Language } from '../model/language';
import { withoutAsides } from './asides';
import { cutAtWord } from './cut';
import { cleanLead } from './lead';
import { endsWithStop, sentencesOf } from './sentences';
import type { Span } from './words';

const HEADING_WORDS = 5;
const CLAIM_REACH = 80;

/** A heading or a picture's caption above the lead, as against a sentence that lacks its stop. */
function isCaption(line: string, next: string, title: string): boolean {
  if (line === `${title}.` && next.includes('.')) return true;
  if (endsWithStop(line) || line.endsWith(':') || !/[.…]/.test(next)) return false;
  if (title !== '' && next.startsWith(title) && !line.startsWith(title)) return true;
  return !/[,.]| (?:is|was) /.test(line) && line.split(' ').length <= HEADING_WORDS;
}

/** "Portugal. The Man is a band", or "Sir Ann Lee. English poet": a name is not yet a sentence. */
function isOnlyName(sentence: string, paragraph: string, title: string): boolean {
  const titleAt = title === '' ? -1 : paragraph.indexOf(title);
  if (titleAt < 0 || titleAt >= sentence.length) return !sentence.includes(' ');

  const rest = sentence.length - (titleAt + title.length);
  return rest <= 0 || (rest === 1 && /^(?:\S+ )?$/.test(sentence.slice(0, titleAt)));
}

/** A title without the bracket or the place that tells it from its namesakes. */
export const nameIn = (title: string): string => title.replace(/ \(.*|, .*/, '');

/** "The largest (after Tokyo)" would be false without its aside. */
function limitsClaim(line: string, { start, end }: Span, lang: Language): boolean {
  const { limitingAside, rank } = RULES[lang].facts;
  const around = line.slice(Math.max(0, start - CLAIM_REACH), end + CLAIM_REACH);
  return limitingAside.test(line.slice(start, end)) && rank.test(around);
}

/** A lead's paragraphs without their asides, from the one that opens the article. */
function paragraphsOf(lines: readonly string[], lang: Language, title: string): string[] {
  const paragraphs = lines.map(
    (line) => withoutAsides(line, title, (aside) => limitsClaim(line, aside, lang)) || line,
  );
  const [first = '', second = ''] = paragraphs;
  return isCaption(first, second, title) ? paragraphs.slice(1) : paragraphs;
}

/** The opening paragraph's sentences, where the first runs on past a bare name. */
function openingSentences(paragraph: string, lang: Language, title: string): string[] {
  const rest = sentencesOf(paragraph, lang);
  let first = rest.shift() ?? '';

  while (rest.length > 0 && isOnlyName(first, paragraph, title)) first += ` ${rest.shift()}`;
  return [first, ...rest];
}

/** The sentences of a clean lead in their order, without asides. The first is the hook's. */
export function leadSentences(lead: string, lang: Language, title: string): string[] {
  const [opening = '', ...others] = paragraphsOf(lead.split('\n'), lang, title);

  return [
    ...openingSentences(opening, lang, title),
    ...others.flatMap((paragraph) => sentencesOf(paragraph, lang)),
  ];
}

/**
 * The first sentence of a clean lead, without its asides and cut to fit a card. It is empty only
 * where there is no text. It keeps the brackets and stops that are part of the title.
 */
function hookOf(lead: string, lang: Language, title: string): string {
  const [opening = ''] = paragraphsOf(lead.split('\n', 2), lang, title);
  const [first = ''] = openingSentences(opening, lang, title);
  const sentence =
    first.length > CARD_LIMITS.hook
      ? RULES[lang].facts.withoutOtherNames(first, nameIn(title))
      : first;

  return cutAtWord(sentence.replace(/ ?[:;,]$/, '…'), CARD_LIMITS.hook);
}

/** What a card keeps of a plain-text extract. */
export function leadAndHook(
  extract: string,
  lang: Language,
  title: string,
): Pick<Card, 'lead' | 'hook'> {
  const lead = cleanLead(extract, lang);
  return { lead, hook: hookOf(lead, lang, title) };
}
