import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';

/** What makes a sentence with a cue dull after all. */
export const dullCues: Cues = {
  lowRank: {
    weight: -4,
    matches: phrases(
      `^ ((?!*est |most )* ){0,40}(#(st|nd|rd|th)|eleventh|twelfth|*teenth|the [0-9]{2,}) (*est|most)|ranked #th`,
    ),
  },

  gazetteer: {
    weight: -3,
    matches: phrases(`
      (capital|largest|populous) (city )?is|its (capital|largest city)|is the largest city $|, (the|its) capital
      covers # km*|bordered|borders (the|on)|(county|administrative) (seat|cent(re|er))
    `),
  },

  smallSet: {
    weight: -2,
    matches: phrases(`
      (in|of) (the|its) (county|district|municipality|province|borough|genus|family|series|region|area|group|constellation)
    `),
  },

  wording: {
    weight: -2.5,
    matches: phrases(`
      the (term|word|name|concept)|refers? to|is defined|definitions?|terminology|is the (scientific )?study of
    `),
  },

  /** "…in Paris, the largest city of France" ranks something else. */
  apposition: {
    weight: -2.8,
    matches: phrases(`
      (in|of|off|at|to|from|near|on|by) (the )?(* ){1,3}, (which (is|was) )?(one of )?the (world's )?(*est|most|first|only)
      (whose|where) (* ){1,3}(one of )?the (*est|most|first|only)|^ (in|at|on|during) one of the
    `),
  },

  /** The best among the subject's own things. */
  ownBest: {
    weight: -1.5,
    matches: phrases(
      `(best|greatest|biggest) (season|performance|result|finish|newcomer)s?|of (his|her) career`,
    ),
  },

  /** A superlative that only marks a date. */
  span: {
    weight: -2.5,
    matches: phrases(`(begins?|began|starts?|started|ranges?) (with|from|in) the (earliest|first)`),
  },

  /** True of some cases or kinds, and not of the subject. */
  partial: {
    weight: -2,
    matches: phrases(`
      ^ (in |for )?(some|certain|many cases)|there (is|are) (an?|several|many|two|various)|var(y|ies)|depend(s|ing)
      (*est|most *) (* )?(factors?|types?|kinds?|features?|aspects?|methods?|examples?|differences?|sources? for)
      (is|are|be) (*ly )?(divided|categori[sz]ed|distinguished)
    `),
  },

  routine: {
    weight: -2.5,
    matches: phrases(`
      was born|was educated|graduated|(eldest|oldest|youngest|only|first) (* )?(child|son|daughter)
      (eldest|oldest|youngest) of|reviews|nominated|nominations?|peaked|debuted|symptoms?|headquartered
    `),
  },

  /** It makes a fact, but one that gives way to a deed or a figure. */
  praise: {
    weight: -1,
    matches: phrases('most (influential|important|prominent|significant|notable|successful)'),
  },

  list: { weight: -0.7, matches: phrases(`, (* ){1,2}, (* ){1,2}, (* ){1,2}, (* ){1,2},`) },
};
