import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

export const dullCues: Record<string, Cue> = {
  lowRank: {
    weight: -2.5,
    matches: phrases(`
      (#(st|nd|rd|th)|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|*teenth) (*est|most)
      ranked #th
    `),
  },

  gazetteer: {
    weight: -3.5,
    matches: phrases(`
      (capital|largest|populous) (city )?is|its (capital|largest city)|is the largest city $
      census|bordered|borders (the|on)|(county|administrative) (seat|cent(re|er))
      (in|of) the (county|district|municipality|province|borough|genus|family|series)
    `),
  },

  wording: {
    weight: -3,
    matches: phrases(`
      the (term|word|name)|refers? to|is defined|definitions?|(first|only) (category|type|step|stage|part)
    `),
  },

  /** "…in Paris, the largest city of France" ranks something else. */
  apposition: {
    weight: -2,
    matches: phrases('(in|of|off|at|to|from|near|on) (* ){1,3}, the (*est|most)'),
  },

  faintPraise: { weight: -1.2, matches: phrases('(is|was) (a (prominent|major)|important in)') },

  routine: {
    weight: -2.5,
    matches: phrases(`
      was born|was educated|graduated|(eldest|oldest|youngest|only|first) (* )?(child|son|daughter)
      (eldest|oldest|youngest) of|reviews|nominated|nominations?|peaked|debuted|symptoms?
    `),
  },

  list: { weight: -1, matches: phrases(', (* ){1,2}, (* ){1,2}, (* ){1,2}, (* ){1,2},') },
};
