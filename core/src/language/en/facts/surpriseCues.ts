import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT, SHARE } from './cueWords';

/** Figures and turns that a reader would not have guessed. */
export const surpriseCues: Cues = {
  worldShare: {
    weight: 4.3,
    matches: phrases(`
      (${SHARE}|most|majority) of (all|(the )?(world|earth|planet|universe)('s)?(?! or )|(the )?global|humanity)
      ${SHARE} of (* ){1,4}(worldwide|globally|on (the )?earth|in the (world|human *))
    `),
  },

  share: {
    weight: 3.6,
    matches: phrases(
      `#%|# (percent|per cent)|(?<= (an?|one|two|three|four|about|over|than|nearly|almost|around) )${SHARE} of`,
    ),
  },

  multitude: {
    weight: 4.5,
    matches: phrases(`
      (million|billion) (* ){0,2}(copies|records|albums|visitors|tourists|pilgrims|species|lives|deaths|followers|adherents|users|players|stars|viewers|neurons|cells|casualties)
      (kill(s|ed|ing)|affects?|affected|infected|displaced) … (million|billion|#,000)|\\d,\\d+ islands
      (billion|\\d{3} million) (* )?(people|speakers)|(millions|billions|trillions) of (?!years)*|trillion
      (over|more than) (\\d{3}|#,\\d00|a hundred|a thousand) (* )?(countries|languages|varieties|patents|works|songs|letters)
    `),
  },

  bigNumber: {
    weight: 2.4,
    matches: phrases(`(million|billion|thousands?|[0-9]+,000)(?! (of )?years| km| kilom| square)`),
  },

  comparison: {
    weight: 4.8,
    matches: phrases(`
      (${COUNT}|hundred|thousand|million|billion) times (the|that|as|more|its|their|*er)|twice (the (size|mass)|as * as|that)
      than(?<!rather than|other than) the (sun|earth|planet|age of|entire|whole)|the size of an?
    `),
  },

  feat: {
    weight: 4.9,
    matches: phrases(`
      (can|could|known to|able to) (* )?(live|survive|reach|attain|weigh|dive|travel|exceed|last|run|fly|jump|swim|hold) … (${COUNT}|hundreds?|thousands?|without)
      (can|able to|ability to) (regenerate|mimic|change colo*|use tools|glow|echolocate)
      (reach*|attain*|at) (* )?(speeds?|depths?|temperatures?) (of (over|up|more)|up to|over)
      thousand years old|from (outer )?space|never lost|undefeated|prodigy|(by|before) the age of|only (was )?# years old
      (won|wrote|compos*|published|became) (* ){1,12}(at|from) (the )?age (of )?(1?[0-9]|five|six|seven|eight|nine|ten|*teen)
    `),
  },

  /** What is rare in a creature or a thing. */
  trait: {
    weight: 2.9,
    matches: phrases(`
      (highly|extremely|exceptionally|remarkably) (intelligent|toxic|venomous|poisonous|rare|resistant)
      critically endangered|became extinct|was eradicated|no natural predators|to (near |the brink of )?extinction
    `),
  },

  twist: {
    weight: 4.5,
    matches: phrases(`
      despite (its|their|the|his|her) (* )?(name|size|appearance|life) ,|unlike (most|all|any)|unique among|contrary to
      nowhere else|by accident|accidentally|(but|yet) … more closely related|misattributed|misconception|mistakenly
      (only|little known|unknown|unpublished) (* ){0,5}(in|during) (his|her) lifetime|died in (poverty|obscurity)
      no (* ){0,2}(has|have|had) ever|not (actually|a true)|self taught|living fossils?|(once|long|originally) (thought|believed)
      remain(s|ed)? (a (* )?(mystery|secret)|unsolved|undeciphered)
    `),
  },

  /** Claims without an exception. */
  absolute: {
    weight: 3.6,
    matches: phrases(`
      the only|(almost|nearly|virtually) (all|every)|all (modern|known|human|other|countries)|every (continent|ocean|country)|no other
      never|even (after|today|when)|combined (,|$)|exclusively|independently|unexpected*|fossil record
    `),
  },

  age: {
    weight: 3.9,
    matches: phrases(`
      (for|after|past) (* ){0,4}((#00|million|billion|thousand|thousands of) years|millenni*)|#00 years? (old|ago)|billion years
      since (antiquity|prehistory|prehistoric times|the (neolithic|pal*lithic|stone age|bronze age))
      (dat(es?|ing) (back|to|from)|as early as) (* ){1,6}bce?|(first|was|were|be|oldest) domesticated|inhabited since|continuously (inhabited|used|occupied)
    `),
  },

  /** Where and when a thing began. */
  origin: {
    weight: 4.1,
    matches: phrases(`
      ^ (one of )?the (first|earliest|oldest) (?!(* )?(us(e|age)|half|part|references?) )(* ){1,30}(#|#th|#s|bce?|ad)|(was|were) (first |originally )?invented (in|by|as)
    `),
  },
};
