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

/** What goes on naming the subject, where a description was expected: "Jr., …", "kısaca …". */
const MORE_NAME =
  /^\p{Lu}\p{L}{1,3}[.,]|(?:^| )(?:ya da|veya|kısaca|eskiden|adıyla|adı|ismiyle|bilinen) /u;

/** A Turkish sentence that ends in a verb tells what happened, and not what its subject is. */
const TURKISH_VERB = /(?:m[ıiuü]şt[ıiuü]r?|m[ae]kt[ae]d[ıi]r|[^dt][aeıiuü]r|[^y][dt][ıiuü])$/;

function rootsOf(text: string, lang: Language): string[] {
  return cluesOf(text, lang).map((clue) => clue.slice(0, ROOT_LENGTH));
}

/** What the hook says that its subject is. */
function predicateOf({ title, hook, lang }: Card): string | null {
  const definition = definitionIn(hook, lang);
  if (!definition || cluesOf(maskTitle(definition.subject, title, lang), lang).length > 0)
    return null;

  const predicate = definition.predicate.replace(/^an? |(?<=\p{Ll}|\d)\.$/gu, '');
  return MORE_NAME.test(predicate) || (lang === 'tr' && TURKISH_VERB.test(predicate))
    ? null
    : predicate;
}

function descriptionOf(card: Card): string | null {
  const { lang } = card;
  const text = card.description ?? predicateOf(card);
  if (!text || text.length > LONGEST_OPTION || text.endsWith('…')) return null;

  // All options look alike: no life dates on some only, and a capital on each.
  const plain = withoutAsides(text, '');
  const initial = lang === 'tr' && plain.startsWith('i') ? 'İ' : plain.charAt(0).toUpperCase();
  return cluesOf(plain, lang).length > 1 ? initial + plain.slice(1) : null;
}

/** Asks what a title is. Null where the title tells, or too few descriptions are surely wrong. */
export function descriptionQuestion(card: Card, sources: QuestionSources): Question | null {
  const { title, lang, lead, hook } = card;
  const right = descriptionOf(card);
  if (right === null || maskTitle(right, title, lang) !== right) return null;

  // The hook is shown afterwards, and has to bear the answer out.
  const hookRoots = rootsOf(hook, lang);
  if (!rootsOf(right, lang).some((root) => hookRoots.includes(root))) return null;

  // A description that shares a word or a topic with the article may be true of it too.
  const ownRoots = new Set(rootsOf(`${title} ${right} ${lead}`, lang));
  const wrong = wrongOptions(neighboursOf(card, sources), (other, taken) => {
    const option = other.topic !== null && other.topic === card.topic ? null : descriptionOf(other);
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
