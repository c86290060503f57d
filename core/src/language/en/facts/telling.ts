import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

const IS = `(is|was|are|were|be|been|being|became|becomes?|becoming|remains?|remained|as|considered|
  named|ranked|ranks|voted|(making|made|makes) *)( (*ly|now|still|once|often|by far|both|today))?`;
const THE = `(the|(the )?(* )?*'s)`;
const RANK = '((second|third|fourth|fifth|single) )?';
const MOST = `((larg|bigg|small|old|earli|young|long|short|tall|high|low|deep|fast|heavi|light|great|
  fin|rich|wealthi|busi|bright|hott|cold|dri|wett|dens|hard|strong|deadli|costli|rar|clos|near|
  farth|holi|wid|bloodi)est|*ernmost|best|worst|foremost|(most|least) (?!recent|common |of |likely)*)`;
const KNOWN = `(known|famous|famed|renowned|noted|notable|remembered|celebrated|recogni[sz]ed|
  acclaimed|prized|revered|admired|valued)`;
const KEY = `(key|vital|crucial|central|essential|fundamental|pivotal|decisive|major|important|
  significant|leading|prominent|critical|dominant|integral|influential|seminal|premier|preeminent)`;
const ABOUT = '((over|about|around|nearly|almost|some|at least|more than|up to|approximately) )?';

export const telling: Record<string, Cue> = {
  record: {
    weight: 6,
    matches: phrases(`
      ${IS} (one of |among |some of )?${THE} (two |three |four |five |ten )?${RANK}${MOST}
      ^ (one of|among) ${THE} ${MOST}
      (has|had|have|contains|hosts|houses|home to|exhibits?) (one of |some of )?${THE} ${RANK}${MOST}
      (holds?|held|set|broke) … records?
      more … than any other
      (more *|*er) than (any|all) other
    `),
  },

  first: {
    weight: 6,
    matches: phrases(`
      ${IS} (one of |among )?${THE} (first|only|last surviving|last remaining|sole) (?!of |and |child|son |daughter|time |single|episode|book of|letter|month|day )*
      the (first|only) (* ){1,5}to (have|be|win|reach|receive|use|fly|orbit|achieve|hold|cross)
      (world's|first ever) first
      one of (only|the few)
    `),
  },

  fame: {
    weight: 5,
    matches: phrases(`
      ${KNOWN} (*ly |worldwide |today |in particular )?for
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
      (a|the) (pioneer|inventor|discoverer|originator)s? (of|in)
      (his|her|their) (discover(y|ies)|inventions?) of
      (laid|lay|laying|forms?|formed|provided|became) (down )?the (foundations?|groundwork|basis)
      paved the way|revolutioni[sz]ed|turning point|birthplace of|cradle of
    `),
  },

  honour: {
    weight: 4.5,
    matches: phrases(`
      nobel|pulitzer|world heritage|wonders of the|fields medal|turing award|ballon d'or
      masterpieces?|magnum opus|national (hero|symbol|epic|poet|dish|animal)|cultural icon
      (won|winning|winner of) … (academy awards?|gold medals|world (cups?|championships|titles)|grand slam)
    `),
  },

  influence: {
    weight: 4.5,
    matches: phrases(`
      (profound|lasting|enduring|enormous|great|immense|considerable|reaching|strong|huge|${KEY}) (* )?(influence|impact|contributions?|legacy|effect)
      (highly|hugely|widely|enormously|an|was|became) influential
      (has|have|greatly|*ly|and|work|works|ideas) (influenced|inspired|shaped|transformed) (?!by )*
      play* an? (* )?${KEY} (role|part)
      ${KEY} figures?
      groundbreaking|pioneering|breakthroughs?|foundational|unprecedented|watershed (moment|event)
      (a|the) (* )?(landmark|milestone|cornerstone|symbol|icon|paragon) (of|in)
    `),
  },

  consequence: {
    weight: 3.5,
    matches: phrases(`
      (led|leading|contributed|contributing) (directly )?to the|gave rise to|ushered in|ushering in
      mark(ed|ing|s) the (* )?(end|beginning|start|birth)|brought (about|an end)|sparked|triggered
      result(ed|ing) in the|made (it )?possible|responsible for (the|most|#*)
      (the|a) (co )?founder (and * * )?of|(he|she|who) (co )?(founded|united|unified|conquered|abolished|overthrew)
      gave (its|his|her) name|named after (him|her)
    `),
  },

  importance: {
    weight: 3.5,
    matches: phrases(`
      ${IS} ${KEY} (to|for|in)
      ${IS} (an?|${THE}|one of ${THE}) ${KEY}
      (widely|generally|often|universally) (regarded|considered|recogni[sz]ed|hailed|cited|seen)
      staple|ubiquitous|widely (used|cultivated)
    `),
  },

  surprise: {
    weight: 4,
    matches: phrases(`
      (#|two|three|four|five|ten|hundred|thousand|million) times (the|that|as|more|*er)
      (can|may|could) (* )?(live|survive|reach|grow|weigh|dive|travel|exceed|last|run|fly) … (#|*ty|hundreds?|thousands?)
      despite (its|their) (* )?(name|size)|unlike (most|all|any|other)|unique (among|in)|contrary to
      nowhere else|never (lost|been)|by accident|accidentally|undefeated|from space|naked eye
      (once|long) (thought|believed)|remains? (a mystery|unsolved|undeciphered)|hunted (* )?to (near )?extinction
    `),
  },

  share: {
    weight: 5,
    matches: phrases(`
      (#%|percent|per cent|half|thirds?|quarters?|fifths?|most) of (all|(the )?(world|earth|planet)'s)
    `),
  },

  scale: {
    weight: 3,
    matches: phrases(`
      (million|billion|trillion) (* ){0,2}(copies|records|people|speakers|visitors|tonnes|tons|species|lives|deaths|followers|adherents|users|players|stars|viewers)
      (millions|billions) of
      (over|more than) # (countries|languages)
    `),
  },

  age: {
    weight: 3.5,
    matches: phrases(`
      (#|million|billion|thousand) years (ago|old)
      for ${ABOUT}(#00|thousands of|a thousand) years|for millennia
      since (antiquity|prehistory|(ancient|prehistoric) times|the (neolithic|stone age|bronze age))
      (dat(es?|ing) back|as (early|far back) as) (* ){1,6}bce?
      first (domesticated|cultivated)|(oldest|earliest) (known|surviving|recorded|evidence)
    `),
  },

  reach: {
    weight: 2.5,
    matches: phrases(`
      (in|of) the (world|universe|solar system)|world's|on earth|of all time|in (* )?history|ever
    `),
  },

  superlative: { weight: 1.5, matches: phrases(`(the|*'s|his|her) ${RANK}${MOST}`) },
};
