import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Frame } from '../../language/quizRules';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import type { Name } from '../subjects/names';
import { WORTH } from '../worth';
import { wordsDraft, type Gap, type Setting } from './gap';
import { heldCards, leadNamesOf, nearestFirst, opensSentence } from './held';

const MOST_CARDS = 20;
const MOST_WORDS = 4;
const FRAME_REACH = 40;

const patternsOf = memoized(({ before, after }: Frame) => ({
  before: new RegExp(`(?:${before ?? ''})["“]?$`),
  after: new RegExp(`^["”]?(?:${after ?? ''})`),
}));

function isFramed(text: string, name: Name, frame: Frame): boolean {
  const { before, after } = patternsOf(frame);
  return (
    before.test(text.slice(Math.max(0, name.start - FRAME_REACH), name.start)) &&
    after.test(text.slice(name.end, name.end + FRAME_REACH)) &&
    name.text.split(' ').length <= MOST_WORDS &&
    !/-\p{Ll}/u.test(name.text) &&
    !opensSentence(text, name)
  );
}

function namesInFrame(setting: Setting, frame: Frame, words: number): string[] {
  const { countryOf } = lexiconOf(setting.card.lang);
  const cards = heldCards(setting, MOST_CARDS, ({ lead }) => lead.includes(frame.word));

  return nearestFirst(setting, cards, (other) =>
    leadNamesOf(other)
      .filter((name) => isFramed(other.lead, name, frame))
      .map(({ text }) => text)
      .filter((text) => text.split(' ').length <= words)
      .filter((text) => countryOf.get(text)?.cities.includes(text) ?? true),
  );
}

/** A name whose kind the words around it tell, among others that leads name in the same words. */
export function framedNameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const frame = QUIZ_RULES[card.lang].names.frames.find(
    (each) => sentence.includes(each.word) && isFramed(sentence, name, each),
  );
  if (!frame) return [];

  const ask: Gap['ask'] = () =>
    wordsDraft(setting, name, namesInFrame(setting, frame, name.text.split(' ').length));
  return [{ kind: frame.kind, start: name.start, end: name.end, worth: WORTH.name, ask }];
}
