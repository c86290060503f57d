import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Frame } from '../../language/quizRules';
import type { CardText } from '../../model/card';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import type { Name } from '../subjects/names';
import { WORTH } from '../worth';
import type { Gap, Setting } from './gap';
import { heldNameGaps, leadNamesOf, opensSentence } from './held';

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

function namesInFrame(other: CardText, frame: Frame, words: number): string[] {
  const { countryOf } = lexiconOf(other.lang);

  return leadNamesOf(other)
    .filter((name) => isFramed(other.lead, name, frame))
    .map(({ text }) => text)
    .filter(
      (text) => text.split(' ').length <= words && (frame.kind !== 'person' || text.includes(' ')),
    )
    .filter((text) => countryOf.get(text)?.cities.includes(text) ?? true);
}

/** A name whose kind the words around it tell, among others that leads name in the same words. */
export function framedNameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const frame = QUIZ_RULES[card.lang].names.frames.find(
    (each) => sentence.includes(each.word) && isFramed(sentence, name, each),
  );
  if (!frame) return [];

  return heldNameGaps(
    setting,
    { ...name, kind: frame.kind, worth: WORTH.name },
    {
      word: frame.word,
      namesOf: (other) => namesInFrame(other, frame, name.text.split(' ').length),
    },
  );
}
