import type { Card } from '../model/card';
import type { Language } from '../model/language';
import { withoutAsides } from '../text/asides';
import { cluesOf } from './clues';
import { definitionIn } from './definition';
import { neighboursOf, wrongOptions } from './distractors';
import { maskTitle } from './mask';
import { choiceOf, OPTION_COUNT, type Question, type QuestionSources } from './question';

const LONGEST_OPTION = 90;

/** Words that begin alike are taken for one: "footballer" and "football", "şarkıcı" and "şarkı". */
const ROOT_LENGTH = 4;

/** What goes on naming the subject, where a description was expected. */
const OTHER_NAME = /(?:^| )(?:ya da|veya|kısaca|adıyla|adı|ismiyle|bilinen) /;

function rootsOf(text: string, lang: Language): string[] {
  return cluesOf(text, lang).map((clue) => clue.slice(0, ROOT_LENGTH));
}

/** The card's description, or else what its hook says that the subject is. */
function descriptionOf({ description, hook, lang }: Card): string | null {
  const text =
    description ?? definitionIn(hook, lang)?.predicate.replace(/^an? |(?<=\p{Ll}|\d)\.$/gu, '');
  if (!text || text.length > LONGEST_OPTION || text.endsWith('…') || OTHER_NAME.test(text))
    return null;

  // All options look alike: no life dates on some only, and a capital on each.
  const plain = withoutAsides(text, '');
  const initial = lang === 'tr' && plain.startsWith('i') ? 'İ' : plain.charAt(0).toUpperCase();
  return cluesOf(plain, lang).length > 1 ? initial + plain.slice(1) : null;
}

/** Asks what a title is. Null where the title tells, or too few descriptions are surely wrong. */
export function descriptionQuestion(card: Card, sources: QuestionSources): Question | null {
  const { title, lang, lead, hook } = card;
  const right = descriptionOf(card);
  if (right === null || hook === '' || maskTitle(right, title, lang) !== right) return null;

  // A description that shares a word with the article may be true of it too.
  const ownRoots = new Set(rootsOf(`${title} ${right} ${lead}`, lang));
  const wrong = wrongOptions(neighboursOf(card, sources), (other, taken) => {
    const option = descriptionOf(other);
    if (option === null) return null;

    const roots = rootsOf(option, lang);
    const takenRoots = rootsOf(taken.join(' '), lang);
    const isRepeat = roots.every((root) => takenRoots.includes(root));
    return isRepeat || roots.some((root) => ownRoots.has(root)) ? null : option;
  });
  if (wrong.length < OPTION_COUNT - 1) return null;

  return {
    kind: 'description',
    card,
    prompt: title,
    sentence: hook,
    ...choiceOf(right, wrong, sources.random),
  };
}
