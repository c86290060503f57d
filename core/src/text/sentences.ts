import { ofEveryLanguage, RULES } from '../language/languages';
import type { ProseRules, Stop } from '../language/rules';
import type { Language } from '../model/language';
import { onFirstUse } from '../model/onFirstUse';
import { wordSet } from './words';

/** Leads are full of foreign names, so each list holds every language. */
const sharedList = (pick: (prose: ProseRules) => string): (() => ReadonlySet<string>) =>
  onFirstUse(() => wordSet(ofEveryLanguage(({ prose }) => pick(prose)).join(' ')));

const beforeName = sharedList(({ abbreviations }) => abbreviations.beforeName);
const beforeNumber = sharedList(({ abbreviations }) => abbreviations.beforeNumber);
const anywhere = sharedList(({ abbreviations }) => abbreviations.anywhere);
const openers = sharedList((prose) => prose.openers);

/** Whether a word usually opens a sentence, and hardly ever continues a name. */
export const isOpener = (word: string): boolean => openers().has(word);

/** How far a stop's surroundings are read, in characters. It keeps the work linear. */
const NEAR = 40;
const SUBJECT_REACH = 200;

const BRACKETED = /\((?:[^()]|\([^()]{0,100}\)){0,250}[^().!?]\)/.source;
const QUOTED = /(?<!\S)["“][^"“”]{0,100}[^"“”.!?\s](?=[.!?]{0,3}["”])/.source;
const STOP = /(?<![.!?…])([.!?…]+)["”’'»)]{0,3} /.source;

/** Brackets and short quotations are matched only to pass over the stops inside them. */
const STOPS = new RegExp(`${BRACKETED}|${QUOTED}|${STOP}`, 'g');

const NO_VOWEL = /^[B-DF-HJ-NP-TV-ZÇŞ][b-df-hj-np-tv-xzçğş]{1,3}$/;

function opensSentence(stop: Stop, prose: ProseRules): boolean {
  return prose.opensSentence(stop) ?? isOpener(/^(\p{L}+),? /u.exec(stop.after)?.[1] ?? '');
}

function endsSentence(stop: Stop, prose: ProseRules): boolean {
  const { word, mark, after } = stop;

  if (/^[,;:&–—]/.test(after)) return false;
  if (mark !== '.') return opensSentence(stop, prose);
  if (prose.closesSentence(stop)) return true;

  if (beforeName().has(word)) return false;
  if (beforeNumber().has(word) && /^(?:\d|[IVX]+\b)/.test(after)) return false;
  if (anywhere().has(word) || NO_VOWEL.test(word) || prose.ownsStop(stop)) {
    return opensSentence(stop, prose);
  }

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
    const tail = paragraph.slice(Math.max(start, index - NEAR), index);
    const stop = {
      head: paragraph.slice(start, Math.min(index, start + SUBJECT_REACH)),
      tail,
      word: /[\p{L}\d.'’]*$/u.exec(tail.slice(tail.lastIndexOf(' ') + 1))?.[0] ?? '',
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
  return beforeName().has(word) || /^(?:No|St|ca|approx|\p{L}|i\.e|e\.g)$/u.test(word);
}
