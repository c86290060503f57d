import type { Card } from '../model/card';
import { shuffled, type Random } from '../model/random';
import { cluesOf } from './clues';
import { leadSentences } from './leadSentences';
import { BLANK, type Question } from './question';

/** Later sentences hold details that nobody is expected to keep. */
const OPENING_SENTENCES = 3;
const LONGEST_SENTENCE = 240;
const FEWEST_CLUES = 3;

/** A sentence that leans on the one before it cannot be asked alone. */
const REFERS_BACK =
  /^(?:This|These|That|Those|However|But|Then|Another|Bu|Bun\S+|Ancak|Fakat|Ardından|Aynı|Böylece)[ ,]/;

interface NumberFact extends Pick<Question, 'prompt' | 'sentence'> {
  /** The number as the article writes it. */
  answer: string;
}

/** A second amount, or the same one in other units, would rule out some of the options. */
const OTHER_AMOUNT = /(?:^| )\d{1,3}(?:[.,]\d+)*[ '’]\p{Ll}/u;

/** One of the numbers that `pattern` finds in the lead, if nothing gives it away. */
export function numberFact(card: Card, pattern: RegExp, random: Random): NumberFact | null {
  const facts = leadSentences(card)
    .slice(0, OPENING_SENTENCES)
    .filter((sentence) => sentence.length <= LONGEST_SENTENCE && !REFERS_BACK.test(sentence))
    .flatMap((sentence) =>
      Array.from(sentence.matchAll(pattern), ({ 0: answer, index }) => ({
        answer,
        sentence,
        prompt: sentence.slice(0, index) + BLANK + sentence.slice(index + answer.length),
      })),
    )
    .filter(({ answer, prompt }) => !`${card.title} ${prompt}`.includes(answer))
    .filter(({ prompt }) => !OTHER_AMOUNT.test(prompt))
    .filter(({ prompt }) => cluesOf(prompt, card.lang).length >= FEWEST_CLUES);

  return shuffled(facts, random)[0] ?? null;
}
