import { RULES } from '../../language/languages';
import type { Frame } from '../../language/quizRules';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import type { Name } from '../subjects/names';
import { wordsDraft, type Gap, type Setting } from './gap';
import { heldCards, leadNamesOf, nearestFirst, opensSentence } from './neighbours';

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
    name.text.split(' ').length <= (opensSentence(text, name) ? 1 : MOST_WORDS)
  );
}

function namesInFrame(setting: Setting, frame: Frame): string[] {
  const { countryOf } = lexiconOf(setting.card.lang);
  const cards = heldCards(setting, MOST_CARDS, ({ lead }) => lead.includes(frame.word));

  return nearestFirst(setting, cards, (other) =>
    leadNamesOf(other)
      .filter((name) => isFramed(other.lead, name, frame) && !opensSentence(other.lead, name))
      .map(({ text }) => text)
      .filter((text) => countryOf.get(text)?.cities.includes(text) ?? true),
  );
}

/** A name whose kind the words around it tell, among others that leads name in the same words. */
export function framedNameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const frame = RULES[card.lang].quiz.names.frames.find(
    (each) => sentence.includes(each.word) && isFramed(sentence, name, each),
  );
  if (!frame || opensSentence(sentence, name)) return [];

  const ask: Gap['ask'] = () => wordsDraft(setting, name, namesInFrame(setting, frame));
  return [{ kind: frame.kind, start: name.start, end: name.end, worth: 0.65, ask }];
}
