import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT, EVERYWHERE, IS, MOST, RANK, THE } from './cueWords';

/** First or alone only by its place in a row. */
const IN_A_ROW = `(of|and|child|son|daughter|wife|time|single|episode|book of|letter|month|day|meal|ep|baseman|battle of|in a|half|
  (studio |solo )?album|season|sibling|instal*|part|stage|step|phase|category|type|element|period|
  century|millennium|decade|year|world war|person narrat*) `;

/** Records and firsts. */
export const rankCues: Cues = {
  worldRecord: {
    weight: 4.5,
    matches: phrases(`
      ${MOST} (* ){0,7}${EVERYWHERE}
      (world|earth|planet|history)'s (* )?(${MOST}|leading|first|only|premier|top)
      than (any|all)(?<= (more|(?!rather|other)*er) (* ){0,6}than a..)|the most of any|${MOST} (* ){0,5}of (any|all)
    `),
  },

  record: {
    weight: 3.7,
    matches: phrases(`
      ${IS} ${THE} ${RANK}${MOST}
      (has|had|have|contains|hosts|houses|home to|exhibits?) (one of |some of |many of )?${THE} ${RANK}${MOST}
      (holds?|held|set|broke) … records?|a record ${COUNT}|(second|surpassed|rival*|exceeded) only (to|by)
    `),
  },

  nearRecord: {
    weight: 4.1,
    matches: phrases(`
      (one of|among|amongst) ${THE} (${COUNT} )?${MOST}
    `),
  },

  furtherRecord: {
    weight: 2.5,
    matches: phrases(`
      (and|as well as) (the )?${RANK}${MOST} … (in|of|on)|holiest
      only … (is|are) (larger|bigger|older|longer|higher)|(closest|nearest) … to (the )?(sun|earth)
      (fifth|sixth|seventh|eighth|ninth|tenth) ${MOST}
    `),
  },

  first: {
    weight: 6,
    matches: phrases(`
      ${IS} (, in # , )?(one of |among )?${THE} ((first|only|sole) (?!${IN_A_ROW})*|last (surviving|remaining|great|king|queen|emperor|ruler|monarch))
      (the|and) (first|only) (* ){0,5}to (have|be|win|reach|receive|use|fly|orbit|achieve|hold|cross|give|describe|propose|develop|make|appear|show)
      first ever|one of (only|the few)|founder and first
      (and|,) (the )?first (president|ruler|emperor|king|prime minister)
    `),
  },

  madeFirst: {
    weight: 4,
    matches: phrases(`
      (built|wrote|produced|made|developed|published|created|introduced|established|performed|designed|led|completed|achieved|founded) (one of )?the first
      for the first time in … history|the only (?!${IN_A_ROW})* (* ){0,3}(in|of|with|that|where|known)
    `),
  },

  superlative: { weight: 1, matches: phrases(`(the|*'s|his|her) ${RANK}${MOST}`) },
};
