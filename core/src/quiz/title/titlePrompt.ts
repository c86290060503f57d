import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { wordsOf, type Span } from '../../text/words';
import { definitionOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, type Draft } from '../question';
import { definitionSpans, isSubjectBlank, namesSubject } from './blanks';
import { titleSpans } from './mask';

export type Prompt = Pick<Draft, 'prompt' | 'sentence' | 'answerSpans'>;

export const MOST_BLANKS = 2;

/** A sentence that never names its subject follows a blank, as it follows the title on a card. */
export function promptOf(sentence: string, spans: readonly Span[], card: CardText): Prompt {
  const { slotAt } = QUIZ_RULES[card.lang].grammar;

  // The blank takes in a suffix and the subject's article, which would fit only some options.
  const prompt = spans.reduceRight((text, span, at) => {
    const slot = slotAt(sentence, span);
    const { start } = at === 0 || namesSubject(sentence, span, card) ? slot : span;
    return text.slice(0, start) + BLANK + text.slice(slot.end);
  }, sentence);

  const isNamed = spans.some((span) => isSubjectBlank(sentence, span, card));
  return {
    prompt: isNamed || spans.length >= MOST_BLANKS ? prompt : `${BLANK}: ${prompt}`,
    sentence,
    answerSpans: [...spans],
  };
}

/** The blanks that the title cannot fill, which only hide a word of it. */
export function partsIn({ sentence, answerSpans }: Prompt, card: CardText): Span[] {
  return answerSpans.filter((span) => !isSubjectBlank(sentence, span, card));
}

export function withShown(prompt: Prompt, shown: readonly Span[], card: CardText): Prompt {
  const hidden = prompt.answerSpans.filter((span) => !shown.includes(span));
  return shown.length > 0 ? promptOf(prompt.sentence, hidden, card) : prompt;
}

/** A word that most options have tells little: "____ was a battle" among battles. */
export function isShared(words: string, options: readonly string[], { lang }: CardText): boolean {
  return wordsOf(words).every(
    (word) => options.filter((option) => titleSpans(word, option, lang).length === 0).length < 2,
  );
}

/** The whole first sentence with its title blanked, or null where that could make no question. */
export function hookPrompt(card: CardText, definition = definitionOf(card)): Prompt | null {
  if (definition === null) return null;

  const spans = definitionSpans(definition, card);
  const masked = promptOf(definition, spans, card);
  const hasBlanks = spans.length > 0 && spans.length <= MOST_BLANKS;
  return hasBlanks && cluesOf(masked.prompt, card.lang).length > 1 ? masked : null;
}

export const maskedHook = (card: CardText): string | null => hookPrompt(card)?.prompt ?? null;
