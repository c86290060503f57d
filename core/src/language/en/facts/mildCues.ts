import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';
import { ABOUT, IS, KEY, MOST, RANK, THE } from './cueWords';

/** What makes a fact only of a sentence on the subject itself, or adds to another cue. */
export const mildCues: Record<string, Cue> = {
  consequence: {
    weight: 3.5,
    matches: phrases(`
      (led|, leading|contributed|contributing) (directly )?to the|gave rise to|ushered in|ushering in
      mark(ed|ing|s) the (* )?(end|beginning|start|birth)|brought (about|an end)|sparked|triggered (?!by )*
      (is|was) (* )?(considered|seen as|regarded as) (to be )?the (beginning|start|end|birth) of|to have (launched|started)
      (leading|major|main|common) causes? of|^ (he|she|it) (ended|overthrew|dominated)
      result(ed|ing) in the|made (it )?possible|responsible for (the|most|#*)
      (the|a) (co )?founder (and * * )?of|(he|she|who|and) (co )?(founded|united|unified|conquered|abolished) (?!in |by |on |states|kingdom)*
      founding (emperor|ruler|father)|leader of the (* )?(revolution|movement)
      (saw|oversaw|began) (an?|the) (* )?(era|golden age)
      gave (its|his|her) name|named after (him|her)
    `),
  },

  importance: {
    weight: 3.5,
    matches: phrases(`
      ${IS} ${KEY} (to|for|in)
      ${IS} (an?|${THE}|one of ${THE}) ${KEY}
      (widely|universally) (regarded|considered|recogni[sz]ed|hailed|cited|seen)
      (often|generally) (regarded|considered|cited|seen|described) (as |to be )?(one of|among)
      (necessary|required|needed) for … life|keystone species|megadiverse|(great|super) ?power
      at its (peak|height|zenith|greatest extent)|(sacred|holy) (to|in|site|city)
      staple|ubiquitous|widely (used|cultivated)|(a|is|are) (* )?universal (feature|that|in)
      (present|found|used|occurs?) (in|by|on) … (all|every)
      (a|the) (* )?(cent(re|er)|epicent(re|er)|hub|crossroads) (of|for) … (trade|commerce|learning|culture)
    `),
  },

  surprise: {
    weight: 4,
    matches: phrases(`
      (#|two|three|four|five|ten|hundred|thousand|million) times (the|that|as|more|*er)
      (can|may|could) (* )?(live|survive|reach|grow|weigh|dive|travel|exceed|last|run|fly) … (#|*ty|hundreds?|thousands?)
      despite (its|their) (* )?(name|size) ,|unlike (most|all|any|other)|unique (among|in)|contrary to
      nowhere else|never lost|by accident|accidentally|undefeated|from space
      but … more closely related|closest (living )?relatives? (is|are)
      child prodigy|only after (his|her) death|no (* ){0,2}(has|have) ever
      (once|long) (thought|believed)|remains? (a mystery|unsolved|undeciphered)|hunted (* )?to (near )?extinction
    `),
  },

  share: {
    weight: 5,
    matches: phrases(`
      (#%|percent|per cent|half|thirds?|quarters?|fifths?|most) of (all|(the )?(world|earth|planet)('s)?|global)
    `),
  },

  scale: {
    weight: 4,
    matches: phrases(`
      (million|billion|trillion) (* ){0,2}(copies|records|people|speakers|visitors|tonnes|tons|species|lives|deaths|followers|adherents|users|players|stars|viewers)
      (millions|billions) of (?!years)*
      (over|more than) # (countries|languages)
    `),
  },

  age: {
    weight: 3.8,
    matches: phrases(`
      (#00|million|billion|thousand) years (ago|old)
      for ${ABOUT}(#00|thousands of|a thousand) years|for millennia
      since (antiquity|prehistory|(ancient|prehistoric) times|the (neolithic|stone age|bronze age))
      (dat(es?|ing) back|as (early|far back) as) (* ){1,6}bce?
      first (domesticated|cultivated)|(oldest|earliest) (known|surviving|recorded|evidence)
    `),
  },

  origin: {
    weight: 2.9,
    matches: phrases(`
      (was|were) (first )?(invented|domesticated|isolated|synthesi[sz]ed) (in|by|around)
      originated (in|with|as|around)|(has|have|traces?) (its|their) (origins?|roots)|developed out of
    `),
  },

  use: {
    weight: 2.9,
    matches: phrases(`
      used (in|for) a (wide|broad|vast) (range|variety)|(many|numerous|wide|important) applications
      nicknamed (the|as)|(has|have) (long )?been (used|cultivated|practi[sc]ed|eaten) … (since|for centuries)
      (popular|used|played|eaten|grown|practi[sc]ed|celebrated) (worldwide|(around|throughout|across|all over) the world)
    `),
  },

  reach: {
    weight: 2.4,
    matches: phrases(`
      (in|of) the (world|universe|solar system)|world's|on earth|of all time|in (* )?history|ever
      worldwide|globally
    `),
  },

  /** Too faint to make a fact. It tells a definition with a story from a bare one. */
  stature: {
    weight: 0.5,
    matches: phrases(`
      ${KEY}|great|famous|popular|principal|capital|legendary|global|severe|ancient
      (that|which) (allows?|enables?|causes?|ended|defines?)
    `),
  },

  superlative: { weight: 1.5, matches: phrases(`(the|*'s|his|her) ${RANK}${MOST}`) },
};
