import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';
import { IS, KEY, KNOWN, MOST, RANK, THE } from './cueWords';

/** What makes a fact by itself, wherever the subject stands in the sentence. */
export const strongCues: Record<string, Cue> = {
  record: {
    weight: 6,
    matches: phrases(`
      ${IS} (one of |among |some of )?${THE} (two |three |four |five |ten |# )?${RANK}${MOST}
      (^ |(is|was) (an?|the) (* ){1,8}and )(one of|among) ${THE} ${MOST}
      (has|had|have|contains|hosts|houses|home to|exhibits?) (one of |some of )?${THE} ${RANK}${MOST}
      (holds?|held|set|broke) … records?
      more … than any other
      (more *|*er) … than (any|all) other
    `),
  },

  furtherRecord: {
    weight: 4,
    matches: phrases(`
      (and|as well as) (one of |among )?the ${RANK}${MOST} … (in|of|on)
      (formerly|once|long) one of the ${MOST}|the most of any
    `),
  },

  first: {
    weight: 6,
    matches: phrases(`
      ${IS} (one of |among )?${THE} (first|only|last surviving|last remaining|sole) (?!of |and |child|son |daughter|time |single|episode|book of|letter|month|day |ep |in a |(studio |solo )?album|season|sibling|instal|part )*
      the (first|only) (* ){1,5}to (have|be|win|reach|receive|use|fly|orbit|achieve|hold|cross)
      (world's|first ever) first
      one of (only|the few)
    `),
  },

  madeFirst: {
    weight: 4.5,
    matches: phrases(`
      (built|wrote|produced|made|developed|published|created|introduced|established|performed|designed|led|completed|achieved) (one of )?the (world's )?first
      for the first time in … history
    `),
  },

  fame: {
    weight: 5,
    matches: phrases(`
      (?<!later )${KNOWN} (*ly |worldwide |today |in particular )?for
      (best|chiefly|mainly) (known|remembered) (today )?(as (the|an?|one)|from)
      (rose|came) to (* )?(fame|prominence)
      (gained|achieved|won) (* )?(fame|renown|recognition)
    `),
  },

  invention: {
    weight: 5.5,
    matches: phrases(`
      credited (with|as|for)
      (as|called|considered|dubbed) (the|a|one of the) (founding )?(father|mother|founder)s? of
      (he|she|who|and) (co )?(invented|discovered|pioneered|revolutioni[sz]ed|coined|proved|formulated|populari[sz]ed) (?!in |by |on )*
      (an?|the|one of the) (early )?(pioneer|inventor|discoverer|originator)s? (of|in)
      (his|her|their) (discover(y|ies)|inventions?) of
      (laid|lay|laying|forms?|formed|provided|became) (down )?the (foundations?|groundwork|basis)
      founder and first|paved the way|revolutioni[sz]ed|turning point|the birthplace of|cradle of
    `),
  },

  honour: {
    weight: 4.5,
    matches: phrases(`
      nobel|pulitzer|world heritage|wonders of the|fields medal|turing award|ballon d'or
      masterpieces?|magnum opus|national (hero|symbol|epic|poet|dish|animal)|cultural icon
      (won|winning|winner of) … (academy awards?|grammy awards|gold medals|olympic gold|world (cups?|championships|titles)|grand slam)
    `),
  },

  influence: {
    weight: 4.5,
    matches: phrases(`
      (profound|lasting|enduring|enormous|great|immense|considerable|reaching|strong|huge|${KEY}) (* )?(influence|impact|contributions?|legacy|effect)
      (highly|hugely|widely|enormously|an|was|became) influential
      (has|have|greatly|*ly|and|work|works|ideas) (influenced|inspired|shaped|transformed) (?!by |him |her )*
      (reshaped|transformed|redefined|changed) the|(basis|foundation) (of|for) (all|modern|most|much)
      play* an? (* )?${KEY} … (role|part)
      ${KEY} figures?|instrumental in|(been|was|is) (translated|adapted) (into|for) … (#|many|numerous|over|more)
      groundbreaking|pioneering|breakthroughs?|foundational|unprecedented|watershed (moment|event)
      (a|the) (* )?(landmark|milestone|cornerstone|symbol|icon|paragon|epitome|classic|pinnacle|forerunner) (of|in)
    `),
  },
};
