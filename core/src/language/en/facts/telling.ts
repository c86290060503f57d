import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

const IS = `(is|was|are|were|be|been|being|became|becomes?|becoming|remains?|remained|considered|called|
  (*ed|known|seen|ranks|serves|him|her|it|and) as|
  named|ranked|ranks|voted|(making|made|makes) *)( (*ly|now|still|once|often|by far|both|today))?`;
const THE = `(the|(the )?(* )?*'s)`;
const RANK = '((second|third|fourth|fifth|single) )?';
const MOST = `((larg|bigg|small|old|earli|young|long|short|tall|high|low|deep|fast|heavi|light|great|
  fin|rich|wealthi|busi|bright|hott|cold|dri|wett|dens|hard|strong|deadli|costli|rar|clos|near|
  farth|holi|wid|bloodi)est|*ernmost|best|worst|foremost|(most|least) (?!recent|common |of |likely)*)`;
const KNOWN = `(known|famous|famed|lauded|renowned|noted|notable|remembered|celebrated|recogni[sz]ed|
  acclaimed|prized|revered|admired|valued)`;
const KEY = `(key|vital|crucial|central|essential|fundamental|pivotal|decisive|major|important|
  significant|leading|prominent|critical|dominant|integral|influential|seminal|premier|preeminent)`;
const ABOUT = '((over|about|around|nearly|almost|some|at least|more than|up to|approximately) )?';

export const telling: Record<string, Cue> = {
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
