import type { Card } from '../model/card';
import { cutAtWord } from '../text/cut';
import { cluesOf } from './clues';
import { definitionIn } from './definition';
import { leadSentences } from './leadSentences';
import { maskTitle } from './mask';
import { BLANK, type Question } from './question';

/** "____, Japon futbolcudur" can be answered, but only among subjects of other kinds. */
const FEWEST_CLUES = 2;
const AMPLE_CLUES = 6;
const PROMPT_LIMIT = 280;

type Prompt = Pick<Question, 'prompt' | 'sentence'>;

/** The hook with its title blanked, or null where that makes no fair question. */
export function maskedHook({
  hook,
  title,
  lang,
}: Pick<Card, 'hook' | 'title' | 'lang'>): string | null {
  let masked = maskTitle(hook, title, lang);

  // The hook calls its subject by quite another name.
  if (masked === hook) {
    const definition = definitionIn(hook, lang);
    if (!definition) return null;
    masked = BLANK + hook.slice(definition.subject.length);
  }
  return cluesOf(masked, lang).length >= FEWEST_CLUES ? masked : null;
}

/** Ever longer openings of the lead, and then the description. */
function fullerPrompts(card: Card): Prompt[] {
  const { title, lang, description } = card;
  const sentences = leadSentences(card);
  const openings = [1, 2, 3].map((count) => sentences.slice(0, count));

  return [...openings, description ? [description] : []].map((parts) => ({
    prompt: cutAtWord(parts.map((part) => maskTitle(part, title, lang)).join(' '), PROMPT_LIMIT),
    sentence: cutAtWord(parts.join(' '), 2 * PROMPT_LIMIT),
  }));
}

/** The masked hook, or more of the article where the hook says too little. Null if nothing does. */
export function titlePrompt(card: Card): Prompt | null {
  const clueCount = ({ prompt }: Prompt): number => cluesOf(prompt, card.lang).length;
  const fromHook = { prompt: maskedHook(card) ?? '', sentence: card.hook };
  if (clueCount(fromHook) >= AMPLE_CLUES) return fromHook;

  const best = fullerPrompts(card).reduce(
    (kept, next) => (clueCount(kept) < Math.min(AMPLE_CLUES, clueCount(next)) ? next : kept),
    fromHook,
  );
  return clueCount(best) > 0 ? best : null;
}
