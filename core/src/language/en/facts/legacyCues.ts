import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ACTIVE, COUNT, KEY, KNOWN, OBJECT } from './cueWords';

/** What the subject did, changed or is remembered for. */
export const legacyCues: Cues = {
  fame: {
    weight: 4,
    matches: phrases(`
      (?<!later )${KNOWN} (*ly |worldwide |today |in particular )?for
      (best|chiefly|mainly|generally) (known|remembered) (today )?(as (the|an?|one)|from)
      (rose|came|shot) to (* )?(fame|prominence)
      (gained|achieved|won|found|brought *) (* ){0,3}(fame|renown|recognition)
      (his|her) (best known|most (famous|celebrated|notable))|household name|synonymous with
    `),
  },

  invention: {
    weight: 4.8,
    matches: phrases(`
      credited (with|as (the|an?)|for)
      (as|called|considered|dubbed) (the|a|one of the) (founding |principal |main )?(father|mother|founder)s? of
      founding fathers?|(father|mother|founder)s? of modern
      ${ACTIVE}(invented|discovered|pioneered|coined|proved(?! (useful|to|an?|*ful|*ive|*ial|popular|difficult) )|formulated|populari[sz]ed|devised|deciphered) ${OBJECT}
      ${ACTIVE}(developed|developing|created|introduced|proposed|established) the (* ){0,2}(theory|concept|principle|laws?|field|method|technique)
      (an?|the) (* ){0,2}(pioneer|inventor|discoverer|originator)s? (of|in)
      (his|her|their) (discover(y|ies)|inventions?) of
    `),
  },

  turningPoint: {
    weight: 5,
    matches: phrases(`
      (laid|lay|laying|forms?|formed|provided|became) (down )?the (* )?(foundations?|groundwork|basis)
      (basis|foundations?) (of|for) (all|modern|most|much|many)|paved the way|revolutioni[sz](ed|ing)|turning point
      the birthplace of|cradle of|usher(ed|ing) in
      mark(ed|ing|s) the (* )?(end|beginning|start|birth|last time)(?! of an? )
      (fundamentally|profoundly|radically|forever|permanently) (chang|alter|transform|shap)*|transformed the
      set the stage|reshaped|redefined the|driving force
      (confirmed|predicted|proved|demonstrated) the existence|(changed|altered) the (course|face|way)|as a classic
      (a|the) (* )?(landmark|milestone|cornerstone|watershed|forerunners?|precursors?|high point) (of|in|event|moment)
    `),
  },

  founding: {
    weight: 3.5,
    matches: phrases(`
      (the|a|and) (co |principal )?founder (and * * )?of|founding (emperor|ruler|figure)
      leader of the (* ){0,2}(revolution|movement)
      ${ACTIVE}(founded|unified|conquered|abolished|overthrew|liberated) ${OBJECT}
      (uniting|unifying|conquering)|came to dominate
      led … to (victory|independence)|(led|leading) the (* ){0,3}(movement|revolution|struggle|campaign for)
      (chief|principal|main) architect of
    `),
  },

  deed: {
    weight: 3.3,
    matches: phrases(`
      help(ed|ing) (to )?(establish|end|found|shape|create|spread|develop|define|launch|bring|transform|populari[sz]e)
      (showed|demonstrated|proved) that|(introduced|brought) (* ){1,2}to (europe|china|japan|the (west|world))
      laid down the
      gave rise to|brought (about|an end)|${ACTIVE}(ended|halted|dominated) the
      (greatly|dramatically|vastly) (increased|expanded|reduced|improved)
      golden age|(at|reached) its (peak|height|zenith|greatest (* )?extent)
      gave (its|his|her) name|named (after (him|her)|in (his|her) hono*)|(is|was) the author of the
      (his|her) (* )?works include
    `),
  },

  consequence: {
    weight: 2.6,
    matches: phrases(`
      (led|, leading|contributed|contributing) (directly )?to (the|an?)|sparked|spurred
      result(ed|ing) in (the|an?)|(made|makes?|making) (it )?possible|(enabled|allowed) (the|humans|people)
      responsible for
      (seized|seizing|took) control of|controll(ed|ing) (most|much) of|(saw|oversaw|began) (an?|the) (* )?era
      (involved|brought|caused) (a )?* changes? in|(greatly|largely) (contributed|thanks) to
      much of (* ){1,7}(originates|derives|comes) (in|from)
    `),
  },

  honour: {
    weight: 4.6,
    matches: phrases(`
      nobel|pulitzer|world heritage|wonders of the|fields medal|turing award|ballon d'or
      masterpieces?|magnum opus|national (hero|symbol|epic|poet|dish|animal|bird|sport)
      (cultural|global|national) (icon|phenomenon)|intangible cultural
      (won|winning|winner of|received) … (academy awards?|grammy awards|gold medals|olympic gold|world (cups?|championships|titles)|grand slam)
      ${COUNT} time (* )?champion|world (* )?champion|won ${COUNT} (* ){0,2}(titles|championships|medals)
      (is|as) (a|the) patron saint
    `),
  },

  influence: {
    weight: 3.6,
    matches: phrases(`
      (profound|formative|lasting|enduring|enormous|great|immense|considerable|reaching|strong|huge|${KEY}) (* )?(influence|impact|effects? on|contributions? (to|in)|legacy)
      (highly|hugely|widely|enormously|was|became|been|remains?) influential|${KEY} (figures?|thinkers?)|instrumental in
      ${ACTIVE}(influenced|influencing|inspired|shaped(?= (the|modern|much))|transformed) (?!him |her |into |first )${OBJECT}
      (translated|adapted) (into|for) … (#|many|numerous|over|more)
      groundbreaking|pioneering|(major|scientific) breakthroughs?
      foundational (text|work|figure|role|contribution)s?|seminal|unprecedented|iconic|genius
      (a|an|the) (* )?(symbol|icon|emblem|paragon|epitome|classic|pinnacle) of
    `),
  },
};
