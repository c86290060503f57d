import { RULES } from '../language/languages';
import { CARD_LIMITS } from '../model/card';
import type { Language } from '../model/language';
import { cutAtWord } from './cut';
import { plainFormulas } from './formulas';
import { withoutHatnotes } from './hatnotes';
import { withoutMarkup } from './markup';
import { endsWithStop, sentencesOf } from './sentences';

/** Enough of an extract to fill a lead, even where most of it is formulas. */
const EXTRACT_LIMIT = 5 * CARD_LIMITS.lead;

// Each pattern opens with the mark that it is after and only then looks behind, which is several
// times faster without a JIT.

/** Control and formatting characters, but for blanks and the joiners that some scripts need. */
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}](?<![\t-\r\u200c\u200d])/gu;

/** What footnotes and audio buttons leave behind in plain text. */
const RESIDUE = [
  /\[(?<=(?:[\p{Ll}.,;)"”]{2}|\. )\[)(?:(?:\d{1,3}|[a-z])\]\[?)+(?!\p{Ll})/gu,
  /\[[\p{Ll} ]{1,30}\?\]|ⓘ/gu,
  // A footnote's page numbers, which stand between hair spaces or right after a stop.
  /:\u200a(?:,\u200a|[^\u200a\n]){1,40}(?:\u200a|$)|:(?<=\p{Ll}{2}[.,]:)\d[\d–-]*(?!\S)/gu,
];

function tidyBlanks(text: string): string {
  return (
    text
      .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
      // A line break inside a sentence.
      .replace(/ \n(?<![.!?\n] \n)\n* ?(?=[\p{Ll}(])|(,) ?\n ?(?=\S)/gu, '$1 ')
      .replace(/\n(?=\p{Ll})(?<=.{60}\p{Ll}\n)/gu, ' ')
      .replace(/ ?\n\s*/g, '\n')
      .trim()
  );
}

function tidyPunctuation(text: string): string {
  return (
    text
      // The API drops pronunciations, and leaves "Name ( ; born 1950)" or "Name () ,".
      .replace(/(\()[ ,;:]+|[ ,;]{1,4}(?=\))/g, '$1')
      .replace(/ (?:\(\)|\[ ?\])/g, '')
      .replace(/ ([,;.])(?<!\. .)(?=\s|$)(?! \.)/g, '$1')
      .replace(/ \.(?=\p{Lu}\p{Ll})(?<=\p{Ll}{3} \.)(?!Net\b)/gu, '. ')
      .replace(/\.\.(?<=\p{L}\.\.)(?=\s|$)/gu, '.')
      // A mixed number holds a plus sign that is meant for screen readers.
      .replace(/\+(?<=\d\+)(?=\d+⁄)/g, ' ')
      // The API drops the break between two paragraphs: "…yazardır.İlk kitabı".
      .replace(
        /\.(?<=(?:\p{Ll}{2}|[)"”]|\p{Lu}{2}(?=\.\p{Lu}\p{Ll}))\.)(?=["“]?[\p{Lu}\d])(?!(?:NET|Net|JS|Com)\b)/gu,
        '. ',
      )
  );
}

/** Drops what follows the last whole sentence of a text that an ellipsis cut short. */
function withoutCutSentence(text: string, lang: Language): string {
  const uncut = text.replace(/ ?(?:\.{3}|…)$/, '');
  if (uncut === text) return text;

  const paragraphs = `${uncut} …`.split('\n');
  while (paragraphs.length > 0) {
    const whole = sentencesOf(paragraphs.pop() ?? '', lang).filter(endsWithStop);
    if (whole.length > 0) return [...paragraphs, whole.join(' ')].join('\n');
  }
  return `${uncut}…`;
}

/** An extract as plain, readable text that fits a card, with one paragraph to a line. */
export function cleanLead(extract: string, lang: Language): string {
  const visible = extract
    .slice(0, EXTRACT_LIMIT)
    .normalize()
    .replaceAll('\r\n', '\n')
    .replace(INVISIBLE, '');
  const prose = [RULES[lang].prose.residue, ...RESIDUE].reduce(
    (text, residue) => text.replace(residue, ''),
    plainFormulas(visible),
  );
  const text = RULES[lang].prose.mended(tidyPunctuation(tidyBlanks(withoutMarkup(prose))));

  return withoutCutSentence(cutAtWord(withoutHatnotes(text, lang) || text, CARD_LIMITS.lead), lang);
}
