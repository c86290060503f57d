import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ABOUT, COUNT, SHARE } from './cueWords';

/** Figures and turns that a reader would not have guessed. */
export const surpriseCues: Cues = {
  worldShare: {
    weight: 5.5,
    matches: phrases(`
      (${SHARE}|most|majority) of (all|(the )?(world|earth|planet|universe)('s)?(?! or )|(the )?global|humanity)
      ${SHARE} of (* ){1,3}(worldwide|globally|in the (world|human *))
    `),
  },

  share: {
    weight: 2.4,
    matches: phrases(
      `#%|# (percent|per cent)|(half|thirds?|quarters?|fifths?) of (the |its )?(*'s )?population`,
    ),
  },

  multitude: {
    weight: 4.2,
    matches: phrases(`
      (million|billion|trillion) (* ){0,2}(copies|records|albums|people|speakers|visitors|tourists|pilgrims|tonnes|tons|species|lives|deaths|cases|followers|adherents|users|players|stars|viewers|neurons|cells|members|believers|passengers|units|casualties)
      (kill(s|ed|ing)|affects?|affected|infected|displaced) … (million|billion|#,000)
      language (of|in) ${ABOUT}[1-9][0-9] countries|#,000 islands
      (millions|billions|trillions) of (?!years)*|trillion|once every ${COUNT} (* )?years
      (over|more than) (#|a hundred|a thousand) (* )?(countries|languages|types|varieties|breeds|patents|works|paintings)
    `),
  },

  bigNumber: { weight: 1.3, matches: phrases(`million|billion|thousands?|#,000`) },

  comparison: {
    weight: 4.2,
    matches: phrases(`
      (${COUNT}|hundred|thousand|million|billion) times (the|that|as|more|its|their|*er)|twice (the|as|that)
      than(?<!rather than|other than) the (sun|earth|planet|age of|entire|whole)|comparable to that of
      the size of an?|(an|the) entire (galaxy|planet|continent)
    `),
  },

  feat: {
    weight: 4.8,
    matches: phrases(`
      (can|may|could|known to|able to) (* )?(live|survive|reach|grow|weigh|dive|travel|exceed|last|run|fly|jump|swim|hold) … (${COUNT}|hundreds?|thousands?|without)
      (reach*|attain*|at) (* )?(speeds?|depths?|temperatures?) (of (over|up|more)|up to|over)
      thousand years old|from space|never lost|undefeated|prodigy
      (won|wrote|compos*|published|became|signed) (* ){1,12}at (the )?age (of )?(1?[0-9]|five|six|seven|eight|nine|ten|*teen)
      so * that … (nothing|no|not even|anything)
    `),
  },

  /** What is rare in a creature or a thing. */
  trait: {
    weight: 3.3,
    matches: phrases(`
      (highly|extremely|exceptionally|remarkably) (intelligent|toxic|venomous|poisonous|reactive|rare|social|dense|resistant)
      (critically endangered|became extinct|was eradicated)|no natural predators|model organism
      (can|able to|ability to) (regenerate|mimic|change colo*|use tools|glow|echolocate)
      capable of *ing (at|up to|over) #
    `),
  },

  twist: {
    weight: 4.8,
    matches: phrases(`
      despite (its|their|the) (* )?(name|size|appearance|failure) ,|unlike (most|all|any|other)
      unique (among|in)|contrary to
      nowhere else|by accident|accidentally|(but|yet) … more closely related|misnomer|misattributed|misleading
      misconception|mistakenly
      only (* ){1,5}(in|during) (his|her) lifetime|died in (poverty|obscurity)|only after (his|her) death
      no (* ){0,2}(has|have|had) ever|(anyone|no one|none) but|impossible to
      (despite|although|though) … (never|no formal|blind|deaf|illiterate)|not (actually|a true)|self taught
      living fossils?
      (once|long|originally) (thought|believed|considered)
      remain(s|ed)? (a mystery|unsolved|undeciphered|unknown|open for)
      (hunted|driven|drove) (* ){0,3}to (near |the brink of )?extinction
      (little known|unknown|unrecogni[sz]ed|unpublished) (in|during) (his|her) lifetime
    `),
  },

  age: {
    weight: 3.6,
    matches: phrases(`
      (#00|million|billion|thousand) years (ago|old)
      for ${ABOUT}(#00|thousands of|a thousand) years|for ${ABOUT}(${COUNT} |a )?millenni*
      since (antiquity|prehistory|(ancient|prehistoric) times|the (neolithic|pal*lithic|stone age|bronze age))
      (dat(es?|ing) (back|to|from)|as (early|far back) as) (* ){1,6}bce?
      first (domesticated|cultivated)
      (oldest|earliest) (known|surviving|recorded|documented|evidence|mention|fossils?)(?! uses? of the)
      inhabited since|continuously (inhabited|used|occupied)
    `),
  },

  nickname: {
    weight: 3.4,
    matches: phrases(`
      nicknam*|dubbed the|sobriquet|(earn*|giving|gave) (it|him|her) the|hailed as|reputation as
      (known as|referred to as|called) the (king|queen|prince|city|land|pearl|venice|paris|jewel|roof|lungs) of
    `),
  },

  origin: {
    weight: 2.5,
    matches: phrases(`
      (was|were) (first |originally )?(invented|domesticated|isolated|synthesi[sz]ed|discovered|coined|introduced) (in|by|around)
      originated (in|with|as|around)|(has|have|traces?) (its|their) (origins?|roots)|developed out of|ancestor of
      for centuries|since the middle ages|in ancient (times|egypt|greece|rome|china)
    `),
  },
};
