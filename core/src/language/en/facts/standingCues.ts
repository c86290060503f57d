import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { IS, KEY, THE } from './cueWords';

/** Claims that the subject matters, which say little of how. */
export const standingCues: Cues = {
  need: {
    weight: 4.9,
    matches: phrases(`
      (necessary|required|needed|essential|vital) (for|to) (* ){0,4}(life(?! processes)|survival)|keystone species
      (leading|most common) causes? of (death|disab|blind)*|staple (foods?|crops?|in|of)|lingua franca|(great|super|world) ?powers?
      (all|every) (known )?(life|forms of life|living things|(known|human) (cultures?|societ*))|pillars of
    `),
  },

  eminence: {
    weight: 2.4,
    matches: phrases(`
      ${IS} (${THE}|one of ${THE}) (${KEY}|great)|(sacred|holy) (site|city)
      (was|been|as) the capital of (the )?(* ){1,2}(empires?|dynasty|caliphate)
      (cent(re|er)|hub|crossroads)s? (of|for) (* ){0,6}(trade|commerce|learning|culture|finance)
    `),
  },

  reputation: {
    weight: 2.7,
    matches: phrases(`
      (regarded|considered|recogni[sz]ed|hailed|acknowledged|revered|described) (by (* ){1,4})?(as |to be )?(one of|among|the (*est|most|first))
      nicknam*|dubbed|sobriquet|(earn*|giving|gave) (it|him|her) the
      (as|called) the (king|queen|prince|city|land|pearl|venice|paris|jewel|roof|lungs) of
    `),
  },

  role: {
    weight: 4.1,
    matches: phrases(`
      play(ed|ing) (an? )?(* )?${KEY} … (roles?|part)|(was|were) (essential|vital|crucial|central|integral|key) (to|for|in)
    `),
  },

  reach: {
    weight: 1.9,
    matches: phrases(`
      world's|earth's|worldwide|global|globally|(around|throughout|across|over|in) the (world|globe)|humanity|civili[sz]ations?
    `),
  },

  /** A person's deeds and fame hold a reader better than a thing's traits. */
  person: { weight: 1.9, matches: phrases('s?he|his|her|who') },

  /** Too faint to make a fact. It tells a sentence with a story from a bare one. */
  stature: {
    weight: 1.5,
    matches: phrases(`
      ${KEY}(?! (europe|asia|america|africa|and))|great|famous|popular|legendary|ancient|vast|powerful|extremely
      widely|modern|history|empire|emperor|revolution|entire|*est
    `),
  },
};
