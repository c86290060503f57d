import { ofEveryLanguage, RULES } from '../language/languages';
import type { ProseRules } from '../language/rules';
import type { Language } from '../model/language';
import { wordSet, wordsOf } from './words';

/** Leads are full of foreign names, so each list holds every language. */
const sharedList = (pick: (prose: ProseRules) => string): ReadonlySet<string> =>
  wordSet(ofEveryLanguage(({ prose }) => pick(prose)).join(' '));

const BEFORE_NAME = sharedList(({ abbreviations }) => abbreviations.beforeName);
const BEFORE_NUMBER = sharedList(({ abbreviations }) => abbreviations.beforeNumber);
const ANYWHERE = sharedList(({ abbreviations }) => abbreviations.anywhere);
export const OPENERS = sharedList(({ openers }) => openers);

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
const NO_VOWEL = /^[B-DF-HJ-NP-TV-ZÇŞ][b-df-hj-np-tv-xzçğş]{1,3}$/;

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

function endsSentence(stop: Stop, prose: ProseRules): boolean {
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
  if (ANYWHERE.has(word) || NO_VOWEL.test(word) || prose.ownsStop(word, tail)) {
    return opensSentence(stop) || returnsToSubject(stop);
  }

  if (prose.closesSentence(word) && !isQuoted) return true;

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

    if (endsSentence(stop, RULES[lang].prose)) {
      sentences.push(paragraph.slice(start, next - 1));
      start = next;
    }
  }
  return start < paragraph.length ? [...sentences, paragraph.slice(start)] : sentences;
}

export function endsWithStop(text: string): boolean {
  return /[.!?]["”’'»)]*$/.test(text.slice(-4));
}

/** Whether a text may have been cut at a stop that ends no sentence: "It reached No." */
export function endsInAbbreviation(text: string): boolean {
  const word = text.slice(text.lastIndexOf(' ') + 1, -1);
  return BEFORE_NAME.has(word) || /^(?:No|St|ca|approx|\p{L}|i\.e|e\.g)$/u.test(word);
}
