import type { Language } from '../model/language';
import { ANYWHERE, BEFORE_NAME, BEFORE_NUMBER, OPENERS } from './abbreviations';
import { wordsOf } from './words';

/** How far a stop's surroundings are read, in characters. It keeps the work linear. */
const NEAR = 40;
const SUBJECT_REACH = 200;

const BRACKETED = /\((?:[^()]|\([^()]{0,100}\)){0,250}[^().!?]\)/.source;
const QUOTED = /(?<!\S)["“][^"“”]{0,100}[^"“”.!?\s](?=[.!?]{0,3}["”])/.source;
const STOP = /(?<![.!?…])([.!?…]+)["”’'»)]{0,3} /.source;

/** Brackets and short quotations are matched only to pass over the stops inside them. */
const STOPS = new RegExp(`${BRACKETED}|${QUOTED}|${STOP}`, 'g');

const ENGLISH_VERB = / (?:is|was|are|were|refers) /;
const NAME_AND_VERB =
  /^(\p{Lu}\p{L}+)(?: \p{Lu}\p{L}+)? (?:is|was|has|had|also|became|began|grew|won|wrote|\p{Ll}+ed) /u;
const TURKISH_PREDICATE = /\p{L}{3}(?:[dtln][ıiuü]r|[dt][ıiuü])$/u;
const TURKISH_ORDINAL = /(?:^|[^\p{L}\d.,]|\D[.,])(?:\d{1,3}|[IVXL]+)$/u;
const INITIALS = /^(?:\p{L}{1,4}\.)+\p{L}{1,2}$|^\p{Lu}$/u;
const NO_VOWEL = /^[B-DF-HJ-NP-TV-ZÇŞ][b-df-hj-np-tv-xzçğş]{1,3}$/;
const TURKISH_UNIT = /^[b-df-hj-np-tv-zçş]{1,3}$/;

/** A capital letter that labels the noun before it, and is nobody's initial. */
const LABEL =
  /\b(?:War|[Vv]itamin|[Hh]epatitis|S[eé]rie|[Ss]eries|Group|Division|Class|[Tt]ype|Grade|Part|OS|(?:King|Queen|Emperor|Pope|Tsar|Sultan) \S+) [A-Z]$/;

/** Abbreviations after which a name seldom goes on. */
const CLOSES_NAME = / (?:Inc|Ltd|Corp|etc|Washington,? D\.C)$/;

interface Stop {
  /** The start of the sentence so far, and its end. */
  head: string;
  tail: string;
  mark: string;
  /** Whether a closing quotation mark or bracket follows the mark. */
  isQuoted: boolean;
  after: string;
}

function opensSentence({ mark, after }: Stop): boolean {
  const [, word = '', following = ''] = /^(\p{L}+),? (.)/u.exec(after) ?? [];

  // "Eek! The Cat" and "Oh! A Ghost" are names; "…on Jeopardy! The show" is not.
  if (word === 'A' || (mark !== '.' && word === 'The')) return !/\p{Lu}/u.test(following);
  return OPENERS.has(word);
}

/** "Ann Lee was a judge in Washington, D.C. Lee served…" */
function returnsToSubject({ head, after }: Stop): boolean {
  const [, name] = NAME_AND_VERB.exec(after) ?? [];
  const verbAt = head.search(ENGLISH_VERB);
  return name !== undefined && verbAt > 0 && wordsOf(head.slice(0, verbAt)).includes(name);
}

/** Whether the full stop after this word may belong to the word. */
function mayOwnStop(word: string, tail: string, lang: Language): boolean {
  if (ANYWHERE.has(word) || NO_VOWEL.test(word)) return true;
  if (lang === 'en') return INITIALS.test(word) && !/°[CF]$/.test(tail) && !LABEL.test(tail);
  return INITIALS.test(word) || TURKISH_UNIT.test(word) || TURKISH_ORDINAL.test(tail);
}

function endsSentence(stop: Stop, lang: Language): boolean {
  const { head, tail, mark, isQuoted, after } = stop;
  const word = /[\p{L}\d.'’]*$/u.exec(tail.slice(tail.lastIndexOf(' ') + 1))?.[0] ?? '';

  if (/^[,;:&–—]/.test(after)) return false;
  if (mark !== '.') return opensSentence(stop) || returnsToSubject(stop);

  const isUnit = /\d ft$/.test(tail);
  if (BEFORE_NAME.has(word) && !isUnit) return /^(?:It|He|She|They?) \p{Ll}/u.test(after);
  if (BEFORE_NUMBER.has(word) && /^(?:\d|[IVX]+\b)/.test(after)) return false;
  if (CLOSES_NAME.test(tail) && ENGLISH_VERB.test(head)) {
    return /^\p{Lu}\p{Ll}+ \p{Ll}/u.test(after) || opensSentence(stop);
  }
  if (mayOwnStop(word, tail, lang)) return opensSentence(stop) || returnsToSubject(stop);

  if (lang === 'tr' && TURKISH_PREDICATE.test(word) && !isQuoted) return true;

  // A long number is a year that ends its sentence, unless it numbers a street or an anniversary.
  if (/^\d+$/.test(word) && /^(?:Sokak|Cadde|Tugay|Alay|Yıl)/.test(after)) return false;

  // A sentence may open with a name such as "iPhone", but not with an ordinary small word.
  return !/^\p{Ll}+(?![\p{L}-])/u.test(after);
}

/** The sentences of one paragraph whose blanks are single spaces. Joined by spaces, they are it. */
export function sentencesOf(paragraph: string, lang: Language): string[] {
  const sentences: string[] = [];
  let start = 0;

  for (const { 0: match, 1: mark, index } of paragraph.matchAll(STOPS)) {
    if (mark === undefined) continue;

    const next = index + match.length;
    const stop = {
      head: paragraph.slice(start, Math.min(index, start + SUBJECT_REACH)),
      tail: paragraph.slice(Math.max(start, index - NEAR), index),
      mark,
      isQuoted: match !== `${mark} `,
      after: paragraph.slice(next, next + NEAR),
    };

    if (endsSentence(stop, lang)) {
      sentences.push(paragraph.slice(start, next - 1));
      start = next;
    }
  }
  return start < paragraph.length ? [...sentences, paragraph.slice(start)] : sentences;
}

export function endsWithStop(text: string): boolean {
  return /[.!?]["”’'»)]*$/.test(text.slice(-4));
}
