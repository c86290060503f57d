import type { Span } from '../../../text/words';
import type { GrammarRules, Slot } from '../../quizRules';

const VOWEL_SOUND = /^(?!Eu|U[gkrn][aiur]|one)(?:[aeiouAEIOUİÉ8]|1[18](?:\d\d)?(?!\d))/;

const HAS_OWN_ARTICLE =
  /^(?:United \w+|Czech Republic|Netherlands|Philippines|Balkans|Caucasus|Levant)/;

/** The article goes with the option, since "an ____" and "the ____" would rule some out. */
function slotAt(sentence: string, { start, end }: Span): Slot {
  const [article = ''] = /\b(?:[Aa]n?|[Tt]he) $/.exec(sentence.slice(0, start)) ?? [];
  const isDefinite = article.endsWith('he ');
  const own = sentence.slice(start, end);

  function fill(option: string): string {
    const bare = option.replace(/^the /, '');
    if (article === '') return start === 0 ? option.replace(/^the /, 'The ') : option;
    if (!isDefinite) return `${article.charAt(0)}${VOWEL_SOUND.test(bare) ? 'n' : ''} ${bare}`;

    // "In the Netherlands", but "in France".
    const dropsArticle = option !== own && bare === option && HAS_OWN_ARTICLE.test(own);
    return dropsArticle ? option : article + bare;
  }

  // The comma that closed a name's dates is left over once they are gone.
  const isStray = start === article.length && /^, (?:is|was) /.test(sentence.slice(end));
  return { start: start - article.length, end: isStray ? end + 1 : end, fill };
}

function pluralOf(noun: string): string {
  if (noun.endsWith('ix')) return noun.replace(/x$/, 'ces');
  return /(?:s|x|ch)$/.test(noun) ? `${noun}es` : `${noun.replace(/(?<![aeo])y$/, 'ie')}s`;
}

export const grammar: GrammarRules = {
  functionWords: `
    a an the of in on at to for from by with and or as is are was were be been it its he she his her
    they their that this who which has have had not also s de la le von van der
  `,
  endings: /^(?:e?s|.?(?:ed|ing|ers?)|i?an?s?|ns?|ese|ish|i[cs]?|al|y|u[sm]|ae)?$/,

  // Three letters are a stem only of a plural: "ants", but not "panic".
  stemsOf: (word, cuts) => [
    word,
    word.replace(/(?<=...)[aeoy]$/, ''),
    ...cuts.filter((cut) => cut.length > 3 || word === `${cut}s`),
  ],
  openingPronoun:
    /^(?:He|She|They|It(?! (?:is|was|has been) (?:\w+ly )?\w+ (?:that|there|to) ))(?= )/,
  conjunctions: 'and|or',
  formsOf: (word) => [word, pluralOf(word)],
  hedged: /\b(?:some|many|several|few|other|various|may|can|often|sometimes)\b[^.;,]{0,40}_/i,
  example: /\b(?:such as|includ\w+|like|among them|notably|especially|for example),? [^.;]{0,160}_/,
  lowerCase: (text) => text.toLowerCase(),
  slotAt,
};
