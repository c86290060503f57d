import { onFirstUse } from '../model/onFirstUse';
import { foldCase } from './fold';

/** A sentence as phrases read it: " ^ it is old , and it's big $ ". */
export type Spaced = string & { readonly isSpaced: true };

export type Phrases = (sentence: Spaced) => boolean;

const folded = (text: string): string => foldCase(text).replaceAll('â', 'a').replaceAll('î', 'i');

export function spaced(sentence: string): Spaced {
  const words = folded(sentence)
    .replace(/["“”‘]|'(?<!s')(?= )|\.["”]?$/g, '')
    .replace(/[,;:] | ?—|– /g, ' , ')
    .replace(/-| {2,}/g, ' ');
  return ` ^ ${words} $ ` as Spaced;
}

/**
 * Matches whole words by any of a list's patterns, one to a line. In them `*` is any ending, `…` is
 * up to four words of one clause, `#` is a number, and `^` and `$` are the ends of the sentence.
 */
export function phrases(list: string): Phrases {
  const pattern = onFirstUse(() => compile(list));
  return (sentence) => pattern().test(sentence);
}

function compile(list: string): RegExp {
  const source = folded(list)
    .trim()
    .replace(/\|\n\s*/g, '|')
    .replace(/\s*\n\s*/g, '|')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\^(?= )|\$/g, '\\$&')
    .replaceAll('*', '[^ ]*')
    .replaceAll('… ', '(?:[^ ,][^ ]* ){0,4}')
    .replaceAll('#', '[$£€%]?\\d[\\d.,]*');
  return new RegExp(` (?:${source}) `);
}
