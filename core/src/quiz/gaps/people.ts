import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind, isSameCircle, type Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { rootsOf } from '../clues';
import { lexiconOf } from '../lexicon';
import { kindNamedIn } from '../subjects/kindNamedIn';
import { kindOf } from '../subjects/kindOf';
import { bareTitle, givenName, type Gender, type Name } from '../subjects/names';
import { isOfKind } from '../subjects/peers';
import { profileOf } from '../subjects/profile';
import { WORTH } from '../worth';
import { blanked, wordsDraft, type Gap, type Setting } from './gap';
import { listedNameGaps } from './listed';
import { heldCards, leadNamesOf, remotenessFrom } from './held';

interface Person extends Name {
  /** Names of one style look alike: `regnal`, `plain`, or the rank that they end in. */
  style: string;
  gender: Gender | undefined;
  tradition: string | undefined;
  /** What the word before the name, or its bearer's own article, says that they are. */
  calling: Kind | undefined;
}

const MOST_WORDS = 4;
const MOST_CARDS = 20;
const CALLING_REACH = 20;

/** What each difference between two people adds to the remoteness of their articles. */
const APART = { tradition: 4, calling: 1, circle: 4 };

/** Beyond this, a wrong name is plainly from another story. */
const MOST_REMOTE = 5;

function isTitleWord(word: string, lang: Language): boolean {
  const { honorifics, countryOf } = lexiconOf(lang);

  return (
    honorifics.has(word.replace('.', '')) ||
    countryOf.get(word)?.people === word ||
    isPersonKind(kindNamedIn(word, lang))
  );
}

/** Whether a word makes a name that of a thing: "George Washington Bridge". */
function isThingWord(word: string, lang: Language): boolean {
  const { kindOfHead, kindOfNoun } = lexiconOf(lang);
  const kind = kindNamedIn(word, lang);

  // "King" may be a surname, but not in an inflected form.
  const mayBeSurname =
    isPersonKind(kind) && kindOfNoun.has(QUIZ_RULES[lang].grammar.lowerCase(word));
  return kindOfHead.has(word) || (kind !== undefined && !mayBeSurname);
}

/** The person whom a run of capitalised words names, without the titles before the name. */
function personIn({ text, end }: Name, lang: Language, calling?: Kind): Person | null {
  const { regnalName, rankedName, joiners } = QUIZ_RULES[lang].names;
  const words = text.split(' ');
  const [regnal] = regnalName.exec(text) ?? [];
  const [rank] = rankedName.exec(text) ?? [];

  const opensName = (word: string): boolean =>
    givenName(word) !== undefined ||
    (calling !== undefined && words.length === 2 && !isTitleWord(word, lang));
  const at = regnal ? words.length - 2 : words.findIndex(opensName);
  const own = words.slice(at);
  const before = words[at - 1];
  if (at < 0 || own.length < 2 || own.length > MOST_WORDS) return null;
  if (before !== undefined && !isTitleWord(before, lang)) return null;

  const name = own.join(' ');
  const given = own.map(givenName).find(Boolean);
  if (new RegExp(` (?:${joiners}|&) | (?:[JS]r|[A-HJ-UWYZ])$`).test(name)) return null;
  if (own.some((word) => !givenName(word) && ` ${word}` !== rank && isThingWord(word, lang)))
    return null;

  return {
    text: name,
    start: end - name.length,
    end,
    style: regnal ? 'regnal' : (rank ?? 'plain'),
    gender: given?.gender,
    tradition: given?.tradition,
    calling,
  };
}

function personAt(text: string, name: Name, lang: Language): Person | null {
  const [, before = ''] =
    /(\p{Ll}+) $/u.exec(text.slice(Math.max(0, name.start - CALLING_REACH), name.start)) ?? [];
  const calling = kindNamedIn(before, lang);
  return personIn(name, lang, isPersonKind(calling) ? calling : undefined);
}

const peopleOf = memoized((card: CardText): Person[] => {
  const { lead, lang } = card;
  const title = bareTitle(card.title);
  const kind = kindOf(card);
  const subject = isPersonKind(kind)
    ? personIn({ text: title, start: 0, end: title.length }, lang, kind)
    : null;

  // The lead opens with its subject's name in full, which no sentence would call anyone by.
  const named = leadNamesOf(card)
    .filter(({ start, text }) => start > 0 && text.includes(' ') && !text.includes(title))
    .map((name) => personAt(lead, name, lang));
  return [subject, ...named].filter((person) => person !== null);
});

/** The held cards that are likeliest to name people of a story: of its kind, its country or its circle. */
function cardsNear(setting: Setting, calling: Kind): CardText[] {
  const people = profileOf(setting.card).country?.people;
  const peers = setting.peers().filter(isOfKind).slice(0, MOST_CARDS);
  const cards = new Set([
    ...peers.map((peer) => peer.card),
    ...heldCards(setting, MOST_CARDS, ({ hook }) => Boolean(people && hook.includes(people))),
    ...heldCards(setting, MOST_CARDS, (other) => isSameCircle(kindOf(other), calling)),
  ]);

  // A lead on a made-up figure names others who never lived.
  return [...cards].filter((other) => familyOf(kindOf(other)) !== 'figures');
}

function peopleLike(person: Person, setting: Setting, reach: number): string[] {
  const remoteness = remotenessFrom(setting);
  const calling = person.calling ?? kindOf(setting.card);

  function rankOf(other: Person, source: CardText): number {
    const itsCalling = other.calling ?? kindOf(source);
    return (
      remoteness(source) +
      (other.tradition === person.tradition ? 0 : APART.tradition) +
      (itsCalling === calling ? 0 : APART.calling) +
      (isSameCircle(itsCalling, calling) ? 0 : APART.circle) +
      setting.sources.random()
    );
  }

  return cardsNear(setting, calling)
    .flatMap((source) =>
      peopleOf(source)
        .filter(({ style }) => style === person.style)
        .filter(({ gender }) => (gender === 'female') === (person.gender === 'female'))
        .map((other) => ({ text: other.text, rank: rankOf(other, source) })),
    )
    .filter(({ rank }) => rank < reach)
    .sort((a, b) => a.rank - b.rank)
    .map(({ text }) => text);
}

/** Who, among people whom articles of the same time and place name. */
export function personGaps(setting: Setting, name: Name): Gap[] {
  const { lang } = setting.card;
  const person = personAt(setting.sentence, name, lang);
  if (!person) return [];
  if (lexiconOf(lang).groupOf.has(person.text)) return listedNameGaps(setting, person);

  // Whoever is quoted on a subject matters less than whoever had a part in it.
  const worth = QUIZ_RULES[lang].names.quoted.test(blanked(setting.sentence, person))
    ? WORTH.slight
    : WORTH.person;
  const gapWithin = (reach: number, share: number): Gap => ({
    kind: 'person',
    start: person.start,
    end: person.end,
    worth: worth * share,
    ask: () =>
      wordsDraft(setting, person, peopleLike(person, setting, reach), rootsOf(person.style, lang)),
  });
  return [gapWithin(MOST_REMOTE, 1), gapWithin(2 * MOST_REMOTE, 1 / 4)];
}
