import { RULES } from '../../language/languages';
import { lexiconOf } from '../lexicon';
import { namesIn, type Name } from '../subjects/names';
import { amountGaps } from './amounts';
import { framedNameGaps } from './framed';
import { blanked, isQuoted, type Gap, type Setting } from './gap';
import { headedNameGaps } from './headed';
import { nounGaps } from './keyWords';
import { listedNameGaps, termGaps } from './listed';
import { personGaps } from './people';
import { placeGaps } from './places';
import { yearGaps } from './years';

/** The surest way of knowing what a name is of comes first. */
const NAME_FINDERS = [listedNameGaps, headedNameGaps, framedNameGaps, personGaps];

/** One of several is less worth knowing than the only one. */
const SHARE_IN_LIST = 0.5;
const LIST_REACH = 80;

function isInList({ sentence, card }: Setting, { start, end }: Name): boolean {
  const and = RULES[card.lang].quiz.grammar.conjunctions;
  const moreFollow = new RegExp(
    `^(?:, [^,]+)*,? (?:${and}) (?:[a-z]+ )?[^a-z]|^(?:, [A-Z][^,]+){2},`,
  );

  return (
    moreFollow.test(sentence.slice(end, end + LIST_REACH)) ||
    new RegExp(` (?:${and}) (?:[a-z]{1,3} )?$`).test(sentence.slice(0, start))
  );
}

/** In "Boston, Massachusetts", each place tells the other. A country leaves its cities open. */
function isToldByNeighbour({ sentence, card }: Setting, name: Name, gap: Gap): boolean {
  const [, next] = /^, (\p{Lu}\p{L}+)/u.exec(sentence.slice(name.end)) ?? [];

  return (
    /\p{Lu}\S*, (?:\p{Ll}{1,3} )?$/u.test(sentence.slice(1, name.start)) ||
    (gap.kind === 'place' && next !== undefined && !lexiconOf(card.lang).countryOf.has(next))
  );
}

function nameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const { countryOf, groupOf } = lexiconOf(card.lang);
  const finders = countryOf.has(name.text) ? [placeGaps] : NAME_FINDERS;
  const found = finders.flatMap((find) => find(setting, name));

  const [first] = found;
  if (!first || isQuoted(sentence, name) || isToldByNeighbour(setting, name, first)) return [];

  const gaps = found.filter(({ kind }) => kind === first.kind);
  if (!isInList(setting, name)) return gaps;

  // What is so of three countries is often so of a fourth.
  if (countryOf.has(name.text) || groupOf.has(name.text)) return [];
  return gaps.map((gap) => ({ ...gap, worth: gap.worth * SHARE_IN_LIST }));
}

/** Who, where, when, how many and what: all that a sentence could be asked for. */
export function gapsIn(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { example } = RULES[card.lang].quiz.grammar;

  const words = [
    ...namesIn(sentence, card.lang).flatMap((name) => nameGaps(setting, name)),
    ...termGaps(setting),
    ...nounGaps(setting),
  ];

  // Where the answer is only an example, a wrong option may be another.
  return [
    ...words.filter((gap) => !example.test(blanked(sentence, gap))),
    ...yearGaps(setting),
    ...amountGaps(setting),
  ];
}
