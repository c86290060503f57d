import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';

/** What makes a sentence with a cue dull after all. */
export const dullCues: Cues = {
  gazetteer: {
    weight: -0.7,
    matches: phrases(`
      capital (city )?(is|and (the )?(largest|most))|(largest|populous) city is|its (capital|largest city)
      bordered|borders (the|on)|(county|administrative) (seat|cent(re|er))|metropolitan|gdp
    `),
  },

  cityRank: {
    weight: -0.8,
    matches: phrases(
      `(largest|populous|populated|oldest|smallest) (cit(y|ies)|countr(y|ies)|states?) (in|of) (?!the world|europe|asia|africa)*`,
    ),
  },

  definition: {
    weight: -1,
    matches: phrases(`^ (* ){1,6}(is|are) (an?|any)`),
  },

  census: {
    weight: -0.7,
    matches: phrases(
      `population (of|was)|million people|inhabitants|residents|census|km2|km²|square|as of|estimated`,
    ),
  },

  /** A best among few. */
  smallField: {
    weight: -1,
    matches: phrases(`
      (in|of) (the|its) (county|district|municipality|province|state|country|borough|genus|family|order|series|region|area|group|constellation)
      (country|nation|state|region)'s (* )?(*est|most)|*est (* ){0,4}of (the )?(two|three|four)|\\d\\d(st|nd|rd|th) (*est|most)
    `),
  },

  /** Alone in its genus, best among its own works, or far down a table. */
  emptyRank: {
    weight: -3.5,
    matches: phrases(`
      (only|sole) (extant |living |surviving )?(species|members?|genus)
      (best|greatest|biggest) (season|performance|result|finish)s?|of (his|her) career|ranked #(st|nd|rd|th)|of the vote|(best|greatest) (* ){1,3}of (#|the (year|decade))|newcomer
    `),
  },

  wording: {
    weight: -1.5,
    matches: phrases(`
      the (term|word|name|concept)|refers? to|(is|be|often) defined|definitions?|(is|are) called|is the (scientific )?study of
    `),
  },

  /** "…in Paris, the largest city of France" ranks something else. */
  apposition: {
    weight: -1.1,
    matches: phrases(`
      (in|of|off|at|to|from|near|on) (the )?(* ){1,3}, (which (is|was) )?(one of )?the (world's )?(*est|most|first|only)
      (whose|where) (* ){1,3}(one of )?the (*est|most|first|only)|^ (in|at|on|during) one of the
    `),
  },

  /** True of some cases or kinds, and not of the subject. */
  partial: {
    weight: -1,
    matches: phrases(`
      ^ (in |for )?(some|certain|many)|there (is|are) (an?|several|many|two|various)|var(y|ies)|depend(s|ing)
      (*est|most *) (* )?(factors?|types?|kinds?|features?|aspects?|methods?|examples?|differences?)
      (is|are|be) (*ly )?(divided|categori[sz]ed|classified|distinguished)|(begins?|began|starts?|ranges?) (with|from|in) the (earliest|first)
    `),
  },

  generality: {
    weight: -0.8,
    matches: phrases(`
      usually|typically|may|should|can be|such as|includes?|various|different|certain|process(es)?|systems|activit(y|ies)|purposes?
    `),
  },

  jargon: {
    weight: -0.7,
    matches: phrases(`
      [a-z]{3,}(idae|aceae|otes?|otic|zoic|oids?|osis)|tax(a|on|onomic)|phylum|order of|family|geologic*|clade|extant|isotopes?|compounds?
    `),
  },

  routine: {
    weight: -2.7,
    matches: phrases(`
      (was|who was) born|was educated|graduated|married|(eldest|oldest|youngest|only|first) (* )?(child|son|daughter)|the (son|daughter) of|began (his|her) career
      (eldest|youngest) of|reviews|nominated for (an?|the)|peaked|debuted|symptoms?|headquartered
    `),
  },
};
