import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT, EVERYWHERE, IS, KEY, THE } from './cueWords';

/** Claims that the subject matters, which say little of how. */
export const standingCues: Cues = {
  need: {
    weight: 4.1,
    matches: phrases(`
      (necessary|required|needed|essential|vital) (for|to) … (life|all|survival)
      (sustain|allows?|supports?) life|keystone species
      (leading|major|main) causes? of (death|disab|blind|morta|cancer|disease|global|climate)*|staple
      lingua franca|(shield|protect)(s|ing) the (* )?from|(great|super|world) ?powers?|megadiverse|pillars of
      at the heart of|would not (exist|be possible)
      (present|found|used|occurs?|central|fundamental|common) (in|by|on|to) (almost |nearly |virtually )?(all|every|most)
      (a|is|are) (* )?universal (feature|that|in)|(controls?|underlies?|underpins?|powers?) (all|most|much|nearly)
      (are|is|became|become) ubiquitous|(present|found) in … every
      (all|every) (known )?(life|living *|forms of life|human (cultures?|societ*))
      one of the ${COUNT} (basic|classical|fundamental|great)
    `),
  },

  eminence: {
    weight: 3.2,
    matches: phrases(`
      ${IS} (${THE}|one of ${THE}) (${KEY}|(primary|principal|chief)(?! (branch|component|part|type|or)*)|great|main (source|cent*|means))
      (sacred|holy) (to|in|by|site|city)
      (was|been|as) the capital of (the )?(* ){1,2}(empires?|dynasty|caliphate)|(site|home) of the first
      (widely|universally) (regarded|considered|recogni[sz]ed|hailed|cited|seen)
      (cent(re|er)|epicent(re|er)|hub|crossroads) (of|for) (* ){0,6}(trade|commerce|learning|culture|science)
    `),
  },

  role: {
    weight: 3,
    matches: phrases(
      `play* (an? )?(* )?${KEY} … (roles?|part)|${IS} (essential|vital|crucial|fundamental|integral|indispensable|key) (to|for|in)`,
    ),
  },

  importance: {
    weight: 2.4,
    matches: phrases(`
      ${IS} ${KEY} (to|for|in)|${IS} an? ${KEY}|of (great|* and *) (importance|significance)
    `),
  },

  use: {
    weight: 2.4,
    matches: phrases(`
      used (in|for) a (wide|broad|vast) (range|variety)|(many|numerous|wide|important) applications
      (widely|extensively) (used|cultivated|grown|consumed|spoken|read|performed)
      (an?|the) (* )?source of (food|energy|protein|income|power)
      (popular|eaten|played|practi[sc]ed|celebrated|enjoyed) (by * )?(worldwide|(all over|around|throughout) the world)
    `),
  },

  reach: {
    weight: 1.8,
    matches: phrases(`
      ${EVERYWHERE}|world's|worldwide|global|globally|(around|throughout|across|over) the (world|globe)
    `),
  },

  /** Too faint to make a fact. It tells a definition with a story from a bare one. */
  stature: {
    weight: 1,
    matches: phrases(`
      ${KEY}(?! (europe|asia|america|africa|and))|great|famous|popular|principal|capital|legendary|severe
      ancient|vast|powerful|extremely|exceptionally
      (that|which) (allows?|enables?|causes?|ended|defines?)|empire|civili[sz]ations?
      (used|designed|intended) to|president|prime minister|emperor|supreme|revolution|world war
    `),
  },
};
