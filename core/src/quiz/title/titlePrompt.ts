import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { wordsOf, type Span } from '../../text/words';
import { definitionOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, type Draft } from '../question';
import { profileOf } from '../subjects/profile';
import { definitionSpans, isKindWord, isSubjectBlank, namesSubject } from './blanks';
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

/** A word that most options have tells little, so it stays: "____ was a battle" among battles. */
export function withSharedWords(
  prompt: Prompt,
  options: readonly string[],
  card: CardText,
): Prompt {
  const { sentence, answerSpans } = prompt;
  const isShared = ({ start, end }: Span): boolean =>
    wordsOf(sentence.slice(start, end)).every(
      (word) =>
        options.filter((option) => titleSpans(word, option, card.lang).length === 0).length < 2,
    );

  const spans = answerSpans.filter(
    (span) => isSubjectBlank(sentence, span, card) || !isShared(span),
  );
  return spans.length < answerSpans.length ? promptOf(sentence, spans, card) : prompt;
}

/** Two blanks, for the name and the most telling of its parts. Null where the name alone needs more. */
export function withFewerBlanks({ sentence, answerSpans }: Prompt, card: CardText): Prompt | null {
  const names = answerSpans.filter((span, at) => at === 0 || namesSubject(sentence, span, card));
  const parts = answerSpans.filter((span) => !names.includes(span));
  if (names.length > MOST_BLANKS || !profileOf(card).name.includes(' ')) return null;

  const tells = (span: Span): number =>
    isKindWord(sentence, span, card) ? 0 : span.end - span.start;
  parts.sort((a, b) => tells(b) - tells(a));
  const kept = [...names, ...parts].slice(0, MOST_BLANKS);
  return promptOf(
    sentence,
    kept.sort((a, b) => a.start - b.start),
    card,
  );
}

/** The whole first sentence with its title blanked, or null where that could make no question. */
export function hookPrompt(card: CardText): Prompt | null {
  const definition = definitionOf(card);
  if (definition === null) return null;

  const spans = definitionSpans(definition, card);
  const masked = promptOf(definition, spans, card);
  const hasBlanks = spans.length > 0 && spans.length <= MOST_BLANKS;
  return hasBlanks && cluesOf(masked.prompt, card.lang).length > 1 ? masked : null;
}

export const maskedHook = (card: CardText): string | null => hookPrompt(card)?.prompt ?? null;
