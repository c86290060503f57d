import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { familyOf } from '../../model/kind';
import { foldAccents } from '../../text/fold';
import { isCapitalised, wordsOf, type Span } from '../../text/words';
import { askableOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, type Draft } from '../question';
import { kindOf } from '../subjects/kindOf';
import { namesIn } from '../subjects/names';
import { profileOf } from '../subjects/profile';
import { titleSpans } from './mask';

export type Prompt = Pick<Draft, 'prompt' | 'sentence' | 'answerSpans'>;

export const MOST_BLANKS = 2;

/** Beyond this, what stands before the verb is more than a name. */
const LONGEST_NAME = 6;
const LONGEST_ENDING = 3;

/** A sentence that never names its subject follows a blank, as it follows the title on a card. */
export function promptOf(sentence: string, spans: readonly Span[], card: CardText): Prompt {
  const { slotAt } = RULES[card.lang].quiz.grammar;

  // The blank takes in an article or a suffix, which would fit only some of the options.
  const prompt = spans
    .map((span) => slotAt(sentence, span))
    .reduceRight(
      (text, { start, end }) => text.slice(0, start) + BLANK + text.slice(end),
      sentence,
    );

  return {
    prompt: spans.length === 0 ? `${BLANK}: ${sentence}` : prompt,
    sentence,
    answerSpans: [...spans],
  };
}

/** The words with which a definition names its subject, whether or not they are the title's. */
function subjectSpan(sentence: string, spans: readonly Span[], card: CardText): Span | undefined {
  const [, subject] = RULES[card.lang].quiz.definitions.parts.exec(sentence) ?? [];
  const [first] = spans;

  if (subject !== undefined && subject.split(' ').length <= LONGEST_NAME) {
    const isWhole = spans.every(
      ({ start, end }) => end <= subject.length || start > subject.length,
    );
    const isName = wordsOf(subject).every(isCapitalised);
    if (isWhole && (isName || first === undefined)) return { start: 0, end: subject.length };
  }

  const [opening] = namesIn(sentence, card.lang);
  if (!opening || !first || opening.start > 0 || first.start >= opening.end) return undefined;
  return familyOf(kindOf(card)) === 'people' ? { start: 0, end: first.end } : undefined;
}

/** What to blank in a lead's first sentence. */
export function definitionSpans(sentence: string, card: CardText): Span[] {
  const spans = titleSpans(sentence, profileOf(card).name, card.lang);
  const subject = subjectSpan(sentence, spans, card);
  return subject ? [subject, ...spans.filter(({ start }) => start >= subject.end)] : spans;
}

/** Whether these words stand for the subject itself, and not for something named after it. */
function namesSubject(sentence: string, span: Span, card: CardText): boolean {
  const { lang } = card;
  const isInLongerName = namesIn(sentence, lang).some(
    ({ start, end }) =>
      start < span.end && end > span.start && (start < span.start || end > span.end),
  );
  if (isInLongerName) return false;

  const said = cluesOf(sentence.slice(span.start, span.end), lang);
  const name = cluesOf(profileOf(card).name, lang);
  if (familyOf(kindOf(card)) === 'people') return said.every((word) => name.includes(word));

  const ending = said.join(' ').length - name.join(' ').length;
  return said.join(' ').startsWith(name.join(' ').slice(0, -1)) && ending <= LONGEST_ENDING;
}

/** What to blank in a later sentence. Null where the title could not fill every blank. */
export function mentionSpans(sentence: string, card: CardText): Span[] | null {
  const spans = titleSpans(sentence, profileOf(card).name, card.lang);
  if (!spans.every((span) => namesSubject(sentence, span, card))) return null;
  return spans;
}

/** The "He" or "It" that a sentence opens with. */
export function pronounSpans(sentence: string, { lang }: CardText): Span[] {
  const [pronoun] = RULES[lang].quiz.grammar.openingPronoun.exec(sentence) ?? [];
  return pronoun ? [{ start: 0, end: pronoun.length }] : [];
}

/** A word that every option has tells nothing, so it stays: "____ was a battle" among battles. */
export function withoutSharedWords(
  prompt: Prompt,
  options: readonly string[],
  card: CardText,
): Prompt {
  const { sentence, answerSpans } = prompt;
  const isShared = ({ start, end }: Span): boolean =>
    cluesOf(sentence.slice(start, end), card.lang).every((word) =>
      options.every((option) => titleSpans(word, foldAccents(option), card.lang).length > 0),
    );

  const spans = answerSpans.filter((span, at) => at === 0 || !isShared(span));
  return promptOf(sentence, spans, card);
}

/** The whole first sentence with its title blanked, or null where that could make no question. */
export function maskedHook(card: CardText): string | null {
  const { definition } = askableOf(card);
  if (definition === null) return null;

  const spans = definitionSpans(definition, card);
  const { prompt } = promptOf(definition, spans, card);
  const hasBlanks = spans.length > 0 && spans.length <= MOST_BLANKS;
  return hasBlanks && cluesOf(prompt, card.lang).length > 1 ? prompt : null;
}
