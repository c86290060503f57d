import { onFirstUse } from '../../../model/onFirstUse';
import type { NumberRules } from '../../quizRules';
import { prose } from '../prose';

const COUNTS = `two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen`.split(/\s+/);
const RANKS = `second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth`.split(/\s+/);

const BOUNDS =
  'than|over|under|least|most|to|and|or|between|within|exceed\\w*|above|below|top|first|last|every|(?:high|many|much|low|few) as';

/** After a plain word, so that it is no label ("Apollo 11"), and after no bound ("over 200"). */
const UNBOUNDED = `(?<=(?: [a-z]+,?|^About|^Around|^Some|^Its|^The) [$£€]?)(?<! (?:${BOUNDS}) (?:about |around |the )?[$£€]?)`;

const UNITS =
  'km|km2|m|cm|mm|kg|ft|feet|square|light|million|billion|percent|per cent|K|tonnes|people|men|women|children';
const COUNTED = `(?:${UNITS}|(?!(?:and|or|to|of|in|on|by|as|is|was|has|its|his) )(?:[a-z]{3,} ){0,2}[a-z]{3,}s)\\b(?! (?:or|to) )`;

const HAPPENED = `(?:\\b[Ii]n(?: early| late| the year)?|\\b(?:an?|the|his|her|its)|[Ss]ince|[Ff]rom|until|established|[Aa]round(?= 1[0-7]\\d\\d[,.])|[Ff]rom \\d{3,4} to|${prose.month}(?: \\d\\d?,)?)`;

export const numbers = onFirstUse((): NumberRules => ({
  year: new RegExp(
    `\\b(?=\\d)(?<=${HAPPENED} (?:AD )?)(?:(?:1\\d|20)\\d\\d|[1-9]\\d\\d(?=[,.](?!\\d)| (?:BC|AD|CE|by|and|as|when|after)))(?![\\w–/-]| (?:k?m|or|and \\d+)\\b)`,
    'g',
  ),
  decade:
    /\b(?:1\d|20)\d0s(?<=\b(?:[Ii]n|[Dd]uring|[Ss]ince|of) the (?:early |late |mid-)?\w+)(?! (?:and|or|to) )/g,
  century:
    /\b(?=\d)(?<=\b(?:(?:[Ii]n|[Dd]uring|[Ss]ince|of|from|back to) the|an?) (?:early |late |mid-)?)\d\d?(?:st|nd|rd|th)(?=[ -]century)/g,
  rank: /\b(?=\d)(?<=(?:was|is|as|became) the )\d\d?(?:st|nd|rd|th)(?=[ -](?![Cc]entury|and))/g,
  amount: new RegExp(
    `\\b(?=\\d)${UNBOUNDED}[1-9]\\d{0,2}(?:,\\d{3})*(?:\\.\\d\\d?)?(?=%|-(?:metre|meter|foot|acre|mile|year|day|storey|story)| ${COUNTED}|(?<=\\baged? (?:of )?\\d+)\\b)`,
    'g',
  ),
  counts: {
    words: COUNTS,
    pattern: new RegExp(
      `\\b(?=(?:${COUNTS.join('|')}) )${UNBOUNDED}[a-z]+(?= (?!hundred|thousand)${COUNTED})(?!.*:)`,
      'g',
    ),
  },
  ranks: {
    words: RANKS,
    pattern: new RegExp(
      `\\b(?:${RANKS.join('|')})(?<=(?:the|['’]s|his|her|their|its) [a-z]+)(?=[ -](?!of |to |or |and (?!final|last)))`,
      'g',
    ),
  },

  ordinalOf(number) {
    const isTeen = Math.floor(number / 10) % 10 === 1;
    return `${number}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][number % 10]) ?? 'th'}`;
  },
  marks: { group: ',', decimal: '.' },
  underHundred: /_(?:%| per ?cent| years old)|aged? (?:of )?_/,
  restated:
    /_\S* (?:\S+ ){0,2}(?:or|equivalent to|equal to) (?:\S+ )?\$?\d|\d\S* (?:\S+ ){0,2}(?:or|equivalent to|equal to) (?:\S+ )?\$?_/,
  statistics:
    /\b(?:[Aa]s of|[Cc]ensus|population (?:was|is|in)|had a population|score[ds]? (?:of|on))\b/,
}));
