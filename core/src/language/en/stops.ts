import { isInitials, wordsOf } from '../../text/words';
import type { Stop } from '../rules';

/** A capital letter that labels the noun before it, and is nobody's initial. */
const LABEL =
  /°[CF]$|\b(?:War|[Vv]itamin|[Hh]epatitis|S[eé]rie|[Ss]eries|Group|Division|Class|[Tt]ype|Grade|Part|OS|symbol|letter|denoted|(?:King|Queen|Emperor|Pope|Tsar|Sultan) \S+) [A-Z]$/;

const VERB = / (?:is|was|are|were|refers) /;
const NAME_AND_VERB =
  /^(\p{Lu}\p{L}+)(?: \p{Lu}\p{L}+)? (?:is|was|has|had|also|became|began|grew|won|wrote|\p{Ll}+ed) /u;

/** Abbreviations after which a name seldom goes on. */
const CLOSES_NAME = / (?:Inc|Ltd|Corp|etc|Washington,? D\.C)$/;

export const ownsStop = ({ word, tail }: Stop): boolean => isInitials(word) && !LABEL.test(tail);

export function closesSentence({ head, tail, after }: Stop): boolean {
  return (
    /^(?:It|He|She|They?) \p{Ll}/u.test(after) ||
    (/\d ft$/.test(tail) && /^\P{Ll}/u.test(after)) ||
    (CLOSES_NAME.test(tail) && VERB.test(head) && /^\p{Lu}\p{Ll}+ \p{Ll}/u.test(after))
  );
}

/** "Ann Lee was a judge in Washington, D.C. Lee served…" */
function returnsToSubject({ head, after }: Stop): boolean {
  const [, name] = NAME_AND_VERB.exec(after) ?? [];
  const verbAt = head.search(VERB);
  return name !== undefined && verbAt > 0 && wordsOf(head.slice(0, verbAt)).includes(name);
}

export function opensSentence(stop: Stop): boolean | undefined {
  if (returnsToSubject(stop)) return true;

  // "Eek! The Cat" and "Oh! A Ghost" are names; "…on Jeopardy! The show" is not.
  const [, following] = (stop.mark === '.' ? /^A (.)/u : /^(?:A|The) (.)/u).exec(stop.after) ?? [];
  return following === undefined ? undefined : !/\p{Lu}/u.test(following);
}
