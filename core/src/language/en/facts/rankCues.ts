import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { CONTINENT, COUNT, EVERYWHERE, IS, MOST, THE } from './cueWords';

/** First or alone only by its place in a row. */
const IN_A_ROW = `(of|and|child|son|daughter|wife|time|single|episode|book of|letter|month|day|meal|ep|baseman|battle of|in a|half|
  (studio |solo )?album|season|sibling|instal*|part|stage|step|phase|category|type|element|period|
  example|century|millennium|decade|year|world war|person narrat*|* (empire|war|dynasty|republic|period)) `;

/** Records and firsts. A superlative tells more the wider its field is. */
export const rankCues: Cues = {
  worldRecord: {
    weight: 4.1,
    matches: phrases(`
      (${MOST}|leading) (* ){0,7}(${EVERYWHERE}|of (any|all))
      (world|earth|planet|history)'s (* )?(${MOST}|leading|first|only|pre ?eminent|top)
      than (any|all|anyone)(?<= (more|(?!rather|other)*er) (* ){0,8}than a*)|the most of any
    `),
  },

  wideRecord: {
    weight: 2.7,
    matches: phrases(`
      ${MOST} (* ){0,5}((in|of|within) (* ){0,3}${CONTINENT}|continent)|(europe|asia|africa|america)'s (* )?(*est|most)
    `),
  },

  record: {
    weight: 3.3,
    matches: phrases(`
      ${IS} ${THE} (second |third |single )?${MOST}
      (has|had|have|contains|home to) (one of |some of |many of )?${THE} (second )?${MOST}
      (holds?|holding|held|set|broke) … records?|a record ${COUNT}|(second|surpassed|rival*|exceeded) only (to|by)
    `),
  },

  nearRecord: {
    weight: 2.8,
    matches: phrases(`((one|two|three|some) of|among|amongst) ${THE} (${COUNT} )?${MOST}`),
  },

  /** Superlatives that are of interest in any field. */
  acclaim: {
    weight: 3.1,
    matches: phrases(`
      greatest|finest|holiest|deadliest|wealthiest|(?<!\\^ the )oldest|earliest known|(closest|nearest) … to (the )?(sun|earth)|best selling|highest grossing
      most (influential|prestigious|famous|celebrated|powerful|successful|decorated|expensive|visited|popular|widely|abundant|intelligent)
    `),
  },

  first: {
    weight: 4.2,
    matches: phrases(`
      ${IS} (one of |among )?${THE} ((first|only|sole) (?!${IN_A_ROW})*|last (surviving|remaining|great|king|queen|emperor|ruler|monarch))
      first ever|one of (only|the few)|(and|,) (the )?first (* ){0,2}(president|ruler|emperor|prime minister)
      (built|wrote|produced|presented|made|developed|created|introduced|established|performed|designed|led|completed|achieved|founded) (one of )?the first
      for the first time in … history
    `),
  },

  firstToDo: {
    weight: 3.7,
    matches: phrases(
      `(?<!of )(the|and|were) (first|only|last|youngest) (?!${IN_A_ROW})(* ){0,4}(?<!(according|due|close|native|reference|able) )to (?!the |an? |\\d)*`,
    ),
  },
};
