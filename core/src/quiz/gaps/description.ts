import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { definitionOf } from '../askable';
import { BLANK, mixedIn, type Draft } from '../question';
import { APART } from '../subjects/distance';
import { kindOf } from '../subjects/kindOf';
import type { Peer } from '../subjects/peers';
import { countriesNamedIn, nationalityIn, profileOf } from '../subjects/profile';
import { definitionSpans } from '../title/blanks';
import { WORTH } from '../worth';
import type { Found, Gap, Setting } from './gap';
import { wrongPhrases } from './phrases';

const OPTION_LENGTH = { least: 5, most: 170 };
const MOST_PEERS = 20;

interface Description extends Found {
  /** The definition up to where it begins to describe. */
  opening: string;
  /** Such a description has no article, and fits only among its like. */
  followsNationality: boolean;
}

/** What a first sentence says that its subject is, short enough for an option. */
const descriptionOf = memoized((card: CardText): Description | null => {
  const { predicate, shortened } = QUIZ_RULES[card.lang].definitions;
  const sentence = definitionOf(card) ?? '';
  const [subject] = definitionSpans(sentence, card);
  const [, said] = (subject && predicate.exec(sentence.slice(subject.end))) ?? [];
  if (said === undefined) return null;

  // A name tells its bearer's country, so that stays in the prompt.
  const nationality = nationalityIn(sentence, card);
  const from = Math.max(sentence.lastIndexOf(said), nationality?.end ?? 0);
  const whole = sentence.slice(from, -1);
  const text = [whole, ...shortened(whole)].find(({ length }) => length <= OPTION_LENGTH.most);
  if (!text || text.length < OPTION_LENGTH.least) return null;

  const start = sentence.lastIndexOf(text);
  return {
    text,
    start,
    end: start + text.length,
    opening: sentence.slice(0, from),
    followsNationality: nationality !== undefined,
  };
});

function descriptionDraft(
  setting: Setting,
  right: Description,
  peers: readonly Peer[],
): Draft | null {
  const { sentence, card, sources } = setting;
  const others = peers
    .map((peer) => peer.card)
    .filter((other) => other.lead !== '' && (profileOf(card).isWoman || !profileOf(other).isWoman));

  const wrong = wrongPhrases(right.text, card, others.slice(0, MOST_PEERS), (other) => {
    const its = descriptionOf(other);
    if (its?.followsNationality !== right.followsNationality) return [];

    // An actor may well have sung too, and only a name or a date would rule that out.
    const isLikeCalling = isPersonKind(kindOf(card)) && kindOf(other) === kindOf(card);
    return isLikeCalling && !/[\p{Lu}\d]/u.test(its.text) ? [] : [its.text];
  });
  if (!wrong) return null;

  const options = mixedIn(right.text, wrong, sources.random);
  return {
    prompt: `${right.opening}${BLANK}.`,
    options,
    rightIndex: options.indexOf(right.text),
    sentence,
    answerSpans: [{ start: right.start, end: right.end }],
  };
}

/** What the subject is, among the definitions of its peers. */
export function descriptionGaps(setting: Setting): Gap[] {
  const { card, peers } = setting;
  const right = descriptionOf(card);
  if (!right?.text.includes(' ')) return [];

  const among = (reach: number, worth: number): Gap => ({
    ...right,
    kind: 'description',
    worth,
    ask: () =>
      descriptionDraft(
        setting,
        right,
        peers().filter(({ distance }) => distance < reach),
      ),
  });

  // Anyone can match "Brasília" to the one option that has Brazil in it.
  const namesCountry = countriesNamedIn(right.text, card.lang).length > 0;

  return [
    among(APART.kind, namesCountry ? WORTH.slight : WORTH.description),
    among(APART.family, familyOf(kindOf(card)) === 'ideas' ? WORTH.lastResort : WORTH.unfair),
  ];
}
