import { CARD_LIMITS } from '../model/card';
import { cutAtWord } from './cut';
import { plainFormulas } from './formulas';
import { withoutHatnotes } from './hatnotes';
import { endsWithStop, sentencesOf } from './sentences';

/** Enough of an extract to fill a lead, even where most of it is formulas. */
const EXTRACT_LIMIT = 5 * CARD_LIMITS.lead;

/** Control and formatting characters, but for blanks and the joiners that some scripts spell with. */
const INVISIBLE = /(?![\t-\r\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** What footnotes, audio buttons and archived links leave behind in plain text. */
const RESIDUE = [
  /(?<=[\p{Ll}.,;)"”]{2}|\. )(?:\[(?:\d{1,3}|[a-z]|not?e? \d+)\])+(?!\p{Ll})/gu,
  /\[(?:[a-z ]{1,30} needed|kaynak [^\]]{1,30}|[\p{Ll} ]{1,30}\?)\]/gu,
  /ⓘ|\( ?(?:listen|dinle|help·info|yardım·bilgi) ?\)/g,
  /\d\d? \S+ \d{4} tarihinde (?:Wayback Machine|\S+) sitesinde arşivlendi\.?/g,
];

function tidyBlanks(text: string): string {
  return (
    text
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
      // A line break inside a sentence.
      .replace(/(?<=[^.!?\s]) \n+ ?(?=[\p{Ll}(])|(?<=,) ?\n ?(?=\S)/gu, ' ')
      .replace(/ ?\n\s*/g, '\n')
      .trim()
  );
}

function tidyPunctuation(text: string): string {
  return (
    text
      // The API drops pronunciations, and leaves "Name ( ; born 1950)" or "Name ()".
      .replace(/\([ ,;:]+/g, '(')
      .replace(/[ ,;]{1,4}\)/g, ')')
      .replace(/ (?:\(\)|\[ ?\])/g, '')
      .replace(/(?<!\.) (?=[,;.](?:\s|$)(?!\.))/g, '')
      .replace(/(?<=\p{L})\.\.(?=\s|$)/gu, '.')
      // It also drops the break between two paragraphs: "…yazardır.İlk kitabı".
      .replace(/\.(?<=(?:\p{Ll}{2}|[)"”])\.)(?=["“]?[\p{Lu}\d])(?!(?:NET|Net|JS|Com)\b)/gu, '. ')
  );
}

/** Drops the sentence that a closing ellipsis cut short, unless it is the only one. */
function withoutCutSentence(text: string): string {
  const uncut = text.replace(/ ?(?:\.{3}|…)$/, '');
  if (uncut === text) return text;

  // The Turkish rules are the more cautious: what ends a sentence by them ends one in English too.
  const paragraph = uncut.slice(uncut.lastIndexOf('\n') + 1);
  const continued = `${paragraph} …`;
  const unfinished = sentencesOf(continued, 'tr').at(-1) ?? '';
  const whole = `${uncut} …`.slice(0, -unfinished.length).trimEnd();

  if (whole !== '') return whole;
  return endsWithStop(uncut) ? uncut : `${uncut}…`;
}

/** An extract as plain, readable text that fits a card, with one paragraph to a line. */
export function cleanLead(extract: string): string {
  const visible = extract.slice(0, EXTRACT_LIMIT).normalize().replace(INVISIBLE, '');
  const prose = RESIDUE.reduce(
    (text, residue) => text.replace(residue, ''),
    plainFormulas(visible),
  );
  const text = tidyPunctuation(tidyBlanks(prose));

  return withoutCutSentence(cutAtWord(withoutHatnotes(text) || text, CARD_LIMITS.lead));
}
