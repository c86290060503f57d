import { onFirstUse } from '../../../model/onFirstUse';
import { prose } from '../prose';

const VERB = '(?:is|was|are|were|refers?|occurs?|comprises?|consists?|has|had)';

const NAMING =
  '(?:(?:also|often|sometimes|better|best|otherwise|more|most|or|[a-z]+ly),? ){0,3}' +
  '(?:known|called|referred to|spel(?:led|t)|written|styli[sz]ed|styled|abbreviated|shortened|' +
  'termed|nicknamed|romani[sz]ed|anglici[sz]ed|transliterated|rendered)|' +
  'officially|formally|formerly|originally|alternatively|colloquially|in full|born|née|also|or';

/** From ", also known as" to the comma before the sentence's verb. */
const otherNamesPattern = onFirstUse(
  () =>
    new RegExp(
      `^((?:(?! ${VERB} ).)+?)(?:, |—| – )(?:${NAMING}) (?:(?! ${VERB} ).)+?(?:,["”]? |—| – | )(?=${VERB} )`,
    ),
);

export function withoutOtherNames(firstSentence: string): string {
  const [names, subject = ''] = otherNamesPattern().exec(firstSentence) ?? [];
  if (names === undefined || / (?:which|who|that|it|and) $/.test(names)) return firstSentence;

  // "A film, movie, or motion picture" is one list.
  if (/^(?!In )[^,]+, [a-z ]+$/.test(subject)) return firstSentence;

  return `${subject} ${firstSentence.slice(names.length)}`;
}

/** Where a clause begins that only adds to what was said. */
const additionPattern = onFirstUse(
  () =>
    new RegExp(
      [
        '; (?!and |or )(?=(?:\\S+ ){1,7}(?:is|was|are|were|has|have|had|[a-z]+ed) )',
        ': (?=it |they )',
        ',? and (?=(?:s?he|it|they|is|was|are|were|has|have|had|remains|became) )',
        ', and (?=(?:his|her|its|their|the) [^,]{1,50} (?:is|was|are|were|has|have|had|[a-z]+ed) )',
        ', (?=(?:which|who|whose|where|(?:in|of|for|during) which|with|such as|as well as) )',
        ', (?=(?:especially|particularly|(?:most )?notably|typically|usually|often|primarily|mainly) )',
        ', and (?=(?:also |later )?(?:[a-z]+ed|won|led|made|wrote) (?:an?|the|to|in|as) )',
        ', (?=due to |thanks to |a time when )| (?=including )',
        ', (?=including |(?!during )[a-z]{3,}ing (?:an?|the|it|him|her|its|his|from|to|in|of|with|as|over|\\d+) )',
      ].join('|'),
      'g',
    ),
);

/** In a definition, these narrow down "a kind of thing", which stays true without them. */
const DETAIL =
  /,? (?=(?:that|which|who|whose|where|in which|such as|including|based on|consisting of|characteri[sz]ed by) )|, (?=[a-z]+ed (?:by|in|on|to|as|from|at|with|for) )|: |, (?=an? \S+ \S+ \S+ |when )| (?=for (?:his|her|their) |in order to |by [a-z]+ing (?<!ed by [a-z]+ing )|with the (?:aim|goal) )/g;

/** Words that limit or hedge what stands before them. */
const LIMIT =
  /\b(?:but|although|though|however|except\w*|excluding|(?:apart|aside) from|other than|unless|if|until|according to|depending|measured|in terms of|behind|second only|surpassed|tied|along with|together with|shared|at the time|not|never)\b|, (?:after|when|by) /;

/** Words that cast doubt on it. */
const DOUBT =
  /\b(?:(?:disput|doubt|debunk|disprov|refut|claim|alleg|purport|suppos)\w*|said to|(?:believed|thought) to|myth|legend|false|wrong|un(?:proven|verified|confirmed)|possibly|perhaps|arguably|reportedly)\b/;

/** After a superlative, these may say how it was counted. */
const COUNTING = /^,? (?:including|primarily|mainly|typically|usually|often) /;

const limits = (words: string): boolean => LIMIT.test(words) || DOUBT.test(words);

export const limitingAside =
  /^\((?:(?:after|behind|before|until|by) (?!\d|c\.)|(?:excluding|except|not|if|when|(?:al)?though|but|possibly|probably|perhaps|arguably|(?:alleged|reported|supposed|unofficial)ly|among|per|nominal|so far|to date|unless|counting|according to|as of|at the time|tied|(?:along|together|shared) with|alongside|jointly|other than|apart from|outside|second|or second|surpassed|depending|disputed|in terms of|measured|then|at least|or so)\b)/;

export const rank =
  /\b(?:first|only|last|most|least|[a-z]{3,}est(?<!(?:for|inter|thw|qu|prot|cont|harv|pri)est)|no|not|never)\b/;

const FINITE =
  / (?:is|was|are|were|has|have|had|became|won|led|made|wrote|remains|refers|occurs|includes?|encompass(?:es)?|consists?|comprises?|describes|studies|involves|lies) |\b(?:[Ss]?[Hh]e|[Ii]t|[A-Z][a-z]+) [a-z]+ed /;
const SUBORDINATE =
  /^(?:Although|Though|While|When|Whereas|Because|Since|After|Before|As|If|Once) [^,]*/;
const RELATIVE_CLAUSE = /, (?:which|who|whose|where) [^,]*/g;
const EARLY_VERB = /^(?:(?! (?:that|which|who) )[^,])+ (?:is|was|are|were) (?:an?|the|one) /;
const LATE_VERB = /[,—–] ?(?:is|was|are|were|has|have|had|became) /;

/** An end at which more is owed: a small word, half of a pair, or a list without its "and". */
const UNFINISHED =
  /\b(?:an?|the|of|in|on|to|by|at|for|from|with|through|under|as|and|or|is|was|are|were|such|so|those|one|some|all|many|most|[a-z]+ly|states?|holds?|idea|fact|way|extent|basis|grounds|belief|known|until|during|declares|whose \S+)$|\b(?:both|between|either|not only)\b(?!.* (?:and|or|but) )|, (?!.*\b(?:and|or)\b)[a-z]\S*(?: \S+){0,2}$/;

const OPEN_LIST = /, [a-z]+,(?!.* (?:and|or) )/;

function isWhole(start: string, rest: string): boolean {
  return (
    FINITE.test(start.replace(SUBORDINATE, '').replace(RELATIVE_CLAUSE, '')) &&
    !UNFINISHED.test(start) &&
    !(OPEN_LIST.test(start) && rest.includes(', and ')) &&
    !/: [^:]{0,40}$/.test(start) &&
    (rest.startsWith(';') ? !/[:;]/.test(start) : EARLY_VERB.test(start) || !LATE_VERB.test(rest))
  );
}

function startsOf(sentence: string, isFirst: boolean): string[] {
  const startsBefore = (cuts: RegExp): string[] =>
    Array.from(sentence.matchAll(cuts), ({ index }) => sentence.slice(0, index));

  const details = isFirst ? startsBefore(DETAIL).filter((start) => !rank.test(start)) : [];

  return [...startsBefore(additionPattern()), ...details]
    .filter((start) => {
      const rest = sentence.slice(start.length);
      const ranks = rank.test(start);
      return (
        isWhole(start, rest) &&
        !(ranks && COUNTING.test(rest) && !/ known /.test(start)) &&
        !limits(!isFirst || ranks ? rest : rest.split(' ', 6).join(' '))
      );
    })
    .sort((a, b) => b.length - a.length)
    .map((start) => `${start.replace(/\.$/, '')}.`);
}

/** "Born in Ulm, he…" and a remark between dashes, neither of which limits the claim. */
const REMARK =
  /^(?:Born|Hailing|Located|Situated|Lying|Founded|Built|Written|Educated|Raised|Regarded|Considered|Known|Widely|An?) (?:(?! (?:is|was|are|were|has|had) )[^,])+, (?=(?:s?he|it) )|—[^—]+—/g;

export function shorterForms(sentence: string, isFirst: boolean): string[] {
  const starts = startsOf(sentence, isFirst);
  const plain = sentence.replace(REMARK, (remark) =>
    limits(remark) || limitingAside.test(`(${remark.slice(1).trim()}`) ? remark : ' ',
  );
  if (isFirst || plain === sentence) return starts;

  const whole = prose.capitalised(plain.replace(/ +/g, ' ').trim());
  return [whole, ...starts, ...startsOf(whole, false)].sort((a, b) => b.length - a.length);
}
