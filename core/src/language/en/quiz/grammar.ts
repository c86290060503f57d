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
  return { start: start - article.length, end, fill };
}

/** After a word that only a noun follows, and before one that shows it to be the last of its phrase. */
const nounEndingIn = (ending: string): RegExp =>
  new RegExp(
    `\\b[a-z]{4,}(?:${ending})(?=\\.| (?:of|in|to|for|by|that|is|are|was|were) )(?<=\\b(?:the|of|in|for|by|on|with|from|through|[a-z]{3,}(?:al|ic|ous|ive)) [a-z]+)`,
    'g',
  );

const NOUN_ENDINGS = [
  'ism',
  'ology|graphy',
  '[st]ion|ment|[ae]nce|ity',
  '(?:[st]ion|ment|itie)s',
  '(?:[eo]r|ist)s',
  '[^isu ]s(?<!ions|ments|ities|[eo]rs|ists)',
];
const PLAIN_NOUN =
  /\b[a-z]{5,}(?= of |\.)(?<= the [a-z]+)(?<!s|st|ion|ment|nce|ity|ism|gy|ing|ed|al|th|nd|rd)/g;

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
  openingPronoun: /^(?:He|She|It|They)(?= )/,
  conjunctions: 'and|or',
  nounForms: [...NOUN_ENDINGS.map(nounEndingIn), PLAIN_NOUN],
  vagueWords: `
    activit addition amount application area aspect basis beginning categor cent combination
    component concept condition consequence context countr course creation definition development
    element example existence factor feature field form function group individual inside item kind
    level majority member method middle name number object operation other outside part people
    period place portion position presence process purpose range region relation result series
    state stud subject system technique term thing time type variet version vicinity world year
  `,
  example: /\b(?:such as|includ\w+|like|among them|notably|especially|for example),? [^.;]{0,80}_/,
  lowerCase: (text) => text.toLowerCase(),
  slotAt,
};
