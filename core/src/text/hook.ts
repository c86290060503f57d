import { CARD_LIMITS } from '../model/card';
import type { Language } from '../model/language';
import { withoutAsides } from './asides';
import { cutAtWord } from './cut';
import { cleanLead } from './lead';
import { endsWithStop, sentencesOf } from './sentences';

const HEADING_WORDS = 5;

/** A heading or a picture's caption above the lead, as against a sentence that lacks its stop. */
function isCaption(line: string, next: string, title: string): boolean {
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

function firstSentence(paragraph: string, lang: Language, title: string): string {
  let sentence = '';

  for (const part of sentencesOf(paragraph, lang)) {
    sentence = `${sentence} ${part}`.trimStart();
    if (!isOnlyName(sentence, paragraph, title)) break;
  }
  return sentence;
}

/**
 * The first sentence of an extract, without its asides and cut to fit a card. It is empty only
 * where there is no text. Given the title, it keeps the brackets and stops that are part of it.
 */
export function hookOf(extract: string, lang: Language, title = ''): string {
  const [first = '', second = ''] = cleanLead(extract, lang)
    .split('\n', 2)
    .map((paragraph) => withoutAsides(paragraph, title) || paragraph);
  const sentence = firstSentence(isCaption(first, second, title) ? second : first, lang, title);

  return cutAtWord(sentence.replace(/ ?[:;,]$/, '…'), CARD_LIMITS.hook);
}

export function leadSentences(lead: string, lang: Language, title: string): string[] {
  return lead
    .split('\n')
    .flatMap((paragraph) => sentencesOf(withoutAsides(paragraph, title), lang));
}
