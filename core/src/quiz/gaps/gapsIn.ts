import { QUIZ_RULES } from '../../language/quizLanguages';
import { lexiconOf } from '../lexicon';
import { namesIn, type Name } from '../subjects/names';
import { WORTH } from '../worth';
import { amountGaps } from './amounts';
import { framedNameGaps } from './framed';
import { blanked, worthAtMost, type Gap, type Setting } from './gap';
import { headedNameGaps } from './headed';
import { listedNameGaps } from './listed';
import { personGaps } from './people';
import { placeGaps } from './places';
import { termGaps } from './terms';
import { yearGaps } from './years';

/** The surest way of knowing what a name is of comes first. */
const NAME_FINDERS = [listedNameGaps, headedNameGaps, framedNameGaps, personGaps];

function isQuoted(sentence: string, { start }: Gap): boolean {
  return (sentence.slice(0, start).match(/["“”]/g) ?? []).length % 2 === 1;
}

/** Whether a gap is one of several that the sentence lists. */
function isInList({ sentence, card }: Setting, gap: Gap): boolean {
  const and = `(?:${QUIZ_RULES[card.lang].grammar.conjunctions})`;
  const entry = gap.kind === 'term' ? '[^ ,]+(?: [^ ,]+)?' : '(?:the )?[^a-z ][^,]{0,40}';
  const listed = new RegExp(
    ` ${and} (?:[a-z]{1,3} )?_|_[^ ,]*(?:(?:, ${entry})*,? ${and} ${entry}|(?:, ${entry}){2},)|[A-ZÇİÖŞÜ][^ ,]*, _[^ ,]*, [A-ZÇİÖŞÜ]`,
  );
  return listed.test(blanked(sentence, gap));
}

/** In "Boston, Massachusetts", each place tells the other. A country leaves its cities open. */
function isToldByNeighbour({ sentence, card }: Setting, { start, end, kind }: Gap): boolean {
  const [, next] = /^, (\p{Lu}\p{L}+)/u.exec(sentence.slice(end)) ?? [];
  const [, last] = /(\p{Lu}\S*), (?:\p{Ll}{1,3} )?$/u.exec(sentence.slice(1, start)) ?? [];

  return (
    (last !== undefined && !card.title.includes(last)) ||
    (kind === 'place' && next !== undefined && !lexiconOf(card.lang).countryOf.has(next))
  );
}

function nameGaps(setting: Setting, name: Name): Gap[] {
  const { countryOf, groupOf } = lexiconOf(setting.card.lang);
  const finders = countryOf.has(name.text) ? [placeGaps] : NAME_FINDERS;
  const found = finders.flatMap((find) => find(setting, name));

  // What is so of three countries is often so of a fourth.
  const hasEquals = countryOf.has(name.text) || groupOf.has(name.text);

  return found
    .filter((gap) => gap.kind === found[0]?.kind && !(hasEquals && isInList(setting, gap)))
    .map((gap) => (isToldByNeighbour(setting, gap) ? worthAtMost(gap, WORTH.lastResort) : gap));
}

/** Who, where, when, how many and what: all that a sentence could be asked for. */
export function gapsIn(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { example } = QUIZ_RULES[card.lang].grammar;
  const names = namesIn(sentence, card.lang).flatMap((name) => nameGaps(setting, name));

  // Where the answer is only an example, a wrong option may be another.
  const words = [...names, ...termGaps(setting)]
    .filter((gap) => !example.test(blanked(sentence, gap)))
    .map((gap) =>
      isInList(setting, gap)
        ? worthAtMost(gap, gap.kind === 'term' ? WORTH.unfair : gap.worth / 2)
        : gap,
    );

  return [...words, ...yearGaps(setting), ...amountGaps(setting)].filter(
    (gap) => !isQuoted(sentence, gap),
  );
}
