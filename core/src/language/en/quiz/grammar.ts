import type { Span } from '../../../text/words';
import type { GrammarRules, NameRules, Slot } from '../../quizRules';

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
  slotAt,
};

export const names: NameRules = {
  joiners: 'of(?: the)?|for|upon',
  heads: {
    place: `River, Lake, Island, Islands, Mountains, Mount, Valley, Desert, Peninsula, Gulf, Bay,
      Strait, County, Province, Prefecture, District, Palace, Castle, Cathedral, Abbey, Museum,
      Stadium, Airport, Observatory, University, College`,
    name: `Empire, Kingdom, Battle, Siege, War, Revolution, Treaty, Party, Prize, Award, Medal, Cup,
      League, Festival, Records, Pictures`,
  },
  neverAsked: /World War|Great War|Cold War|^Civil War|Eastern Roman|Turkish Empire|United Kingdom/,
  honorifics: 'Sir, Dame, Lord, Lady, Dr, Captain, Lieutenant, Major',
  regnalName: /\p{Lu}\p{Ll}+ (?:X{0,2}(?:IX|IV|V?I{1,3}|V)|X{1,2})$/u,
  rankedName: / (?:Pasha|Bey|Khan)$/,
};
