import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ACTIVE, COUNT, KEY, KNOWN, OBJECT } from './cueWords';

/** What the subject did, changed or is remembered for. */
export const legacyCues: Cues = {
  fame: {
    weight: 3.2,
    matches: phrases(`
      (?<!later )${KNOWN} (*ly |worldwide |today |in particular )?for(?! (his|her|its) (work|contributions|many|use) )
      (gained|achieved|won|found|brought *) (* ){0,3}(fame|renown)|(rose|shot) to (* )?fame|household name
    `),
  },

  chiefFame: {
    weight: 3.3,
    matches: phrases(`
      (best|chiefly|most) (known|remembered|famous) (today )?(for (?!(his|her) (work|role|contrib))*|as (the|an?|one))
      (his|her) (best known|most (famous|celebrated|notable))|masterpieces?|magnum opus
    `),
  },

  invention: {
    weight: 5.2,
    matches: phrases(`
      credited (with (*ing|the)|as (the|an?)|for)|(as|called|considered|dubbed|be|and|,) (the|a|one of the) (* )?(father|mother)s? of (?!(king|queen|prince|an?) )*
      (as|considered) (the|a|one of the) (* )?founders? of|founding fathers?|founders? of modern
      ${ACTIVE}(invented|discovered|pioneered|coined|formulated|populari[sz]ed|devised|deciphered) ${OBJECT}
      ${ACTIVE}(developed|developing|created|introduced|proposed|established) the (* ){0,2}(theory|concept|principle|laws?|field|method|technique)
      (pioneer|inventor|discoverer|originator)s? (of|in)|(his|her|their) (discover(y|ies)|inventions?) of|for (inventing|discovering)
    `),
  },

  turningPoint: {
    weight: 5.5,
    matches: phrases(`
      (laid|lay|laying|forms?|formed|provided|became) (down )?the (* )?(foundations?|groundwork|basis)
      (basis|foundations?) (of|for) (modern|most|much|many)|(paved|opened|paving) the way|revolutioni[sz](ed|ing)|turning point
      (the|a) birthplace of|cradles? of|usher(ed|ing) in|(marked|marking|signal*|signif*) the (* )?(end|beginning|start|birth)(?! of an? )
      (fundamentally|profoundly|radically|forever|permanently) (chang|alter|transform|shap)*|reshaped|redefined the
      (confirmed|predicted|proved|demonstrated) the existence|(changed|altered) the (course|face|way)
      (a|the) (* )?(landmark|milestone|watershed|forerunners?|precursors?) (of|in|event|moment)
    `),
  },

  deed: {
    weight: 3.5,
    matches: phrases(`
      (capital|cent(re|er)) of an empire|came to dominate|(the|and) (co |principal )?founder (and * * )?of|(leader|architect) of the (* ){0,2}(revolution|movement)
      ${ACTIVE}(founded|unified|united|conquered|abolished|overthrew|liberated|launched|ended|dominated) (the|much|most|modern)
      (uniting|conquering|abolishing)|led … (to (victory|independence)|through the)|(struggle|campaign|movement) for (* )?independence
      help(ed|ing) (to )?(establish|end|found|shape|create|spread|define|launch|bring|transform|populari[sz]e)
      (showed|demonstrated|proved) that|introduced (much|many) of|named (after (him|her)|in (his|her) hono*)
    `),
  },

  consequence: {
    weight: 3.2,
    matches: phrases(`
      (led|, leading|contributed|contributing) (directly )?to (the|an?)|sparked|spurred|gave rise to|brought (about|an end)
      result(ed|ing) in (the|an?)|(made|makes?|making) (* ){0,4}possible|(enabled|allowed) (the|humans|people)
      (was|were|*ly) responsible for|responsible for (* )?(most|much)|(greatly|dramatically|vastly|significantly) *ed
    `),
  },

  honour: {
    weight: 4.6,
    matches: phrases(`
      nobel|pulitzer|(a|unesco|the) world heritage|seven wonders|fields medal|turing award|golden age|patron saint
      national (hero|symbol|epic|poet|dish|animal|bird|sport)|(an|cultural|global|national|worldwide) (icon|phenomenon)
      (won|winning|winner of|received) … (academy awards?|oscars|grammy awards|gold medals|olympic gold|world (cups?|championships|titles)|grand slam)
      ${COUNT} time (* ){0,2}champion|won ${COUNT} (* ){0,2}(titles|championships|medals)
    `),
  },

  influence: {
    weight: 4.3,
    matches: phrases(`
      (profound|formative|defining|lasting|enduring|enormous|great|immense|exceptional|unique|deep|reaching|huge|major|seminal) (* ){0,5}(influence|impact|effects? (up)?on|legacy)
      (highly|hugely|widely|enormously|vastly|immensely|was|became|been|remains?) influential|${KEY} (figures?|thinkers?)|instrumental in
      ${ACTIVE}(influenced|inspired|shaped(?= (the|modern|much))|transformed) (?!him |her |into |first )${OBJECT}
      groundbreaking|pioneering|breakthroughs? in|foundational (text|work|figure)s?|unprecedented|iconic
      (became|become|is|remains) an? (* )?(symbol|emblem|classic) of|as a classic
    `),
  },
};
