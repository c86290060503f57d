import type { Block } from '../article/model';
import type { Language } from '../model/language';
import { sentencesOf } from '../text/sentences';
import type { Span } from '../text/words';
import { occurrencesOf, surroundingsOf, type Surroundings } from './occurrences';
import { quotedText, sentenceAt, type Passage } from './passage';
import { QUOTE_LIMITS, type Quote } from './quote';
import { spellingOf } from './spelling';

/** So many letters of context do not agree by chance. */
const TELLING_CONTEXT = 12;
/** A quote of fewer letters may turn up anywhere, so its words alone prove nothing. */
const TELLING_QUOTE = 30;

function sharedStart(a: string[], b: string[]): number {
  const differsAt = a.findIndex((letter, index) => letter !== b[index]);
  return Math.min(differsAt < 0 ? a.length : differsAt, QUOTE_LIMITS.context);
}

/** How many letters agree, counted outwards from the quote on both sides. */
function agreement(a: Surroundings, b: Surroundings): number {
  const letters = (text: string): string[] => [...spellingOf(text).letters];

  return (
    sharedStart(letters(a.before).reverse(), letters(b.before).reverse()) +
    sharedStart(letters(a.after), letters(b.after))
  );
}

export function quoteOf(blocks: readonly Block[], passage: Passage): Quote {
  const text = quotedText(passage.runs, passage);
  const own = surroundingsOf(blocks, passage);
  const isElsewhere = ({ runs, start, end }: Passage): boolean =>
    runs !== passage.runs || start >= passage.end || end <= passage.start;

  const twins = occurrencesOf(blocks, text)
    .filter((other) => isElsewhere(other.passage))
    .map((twin) => agreement(own, twin));
  const standsAlone = twins.length === 0 && spellingOf(text).letters.length >= TELLING_QUOTE;
  const wanted = standsAlone ? 0 : Math.max(0, ...twins) + TELLING_CONTEXT;

  return { text, ...own, leastContext: Math.min(wanted, agreement(own, own)) };
}

/** Takes in the quotation marks, stop and footnote marks at a sentence's ends, but no further word. */
function withPunctuation(words: Passage, lang: Language): { passage: Passage; isWhole: boolean } {
  const { runs, start, end } = words;
  const opening = sentenceAt(runs, lang, start)?.start ?? start;
  const closing = sentenceAt(runs, lang, end - 1)?.end ?? end;
  const hasNoWord = (span: Span): boolean => spellingOf(quotedText(runs, span)).letters === '';

  const opens = hasNoWord({ start: opening, end: start });
  const closes = hasNoWord({ start: end, end: closing });
  const passage = { ...words, start: opens ? opening : start, end: closes ? closing : end };
  return { passage, isWhole: opens && closes };
}

function bestPlace(blocks: readonly Block[], quote: Quote, lang: Language): Passage | undefined {
  const [best] = occurrencesOf(blocks, quote.text)
    .map((found) => ({ ...found, context: agreement(quote, found) }))
    .filter(({ context }) => context >= quote.leastContext)
    .map((found) => ({
      ...withPunctuation(found.passage, lang),
      context: found.context,
      distance: Math.abs(found.offset - quote.offset),
    }))
    // Words that prove nothing alone count only as the whole sentences that they were.
    .filter(({ isWhole }) => isWhole || quote.leastContext === 0)
    .sort((a, b) => b.context - a.context || a.distance - b.distance);

  return best?.passage;
}

/**
 * Where a quote stands in an article that may have been edited: the whole of it, or else those of
 * its sentences that are still beside a neighbour. Empty when its words are gone.
 */
export function findQuote(blocks: readonly Block[], quote: Quote, lang: Language): Passage[] {
  const whole = bestPlace(blocks, quote, lang);
  if (whole) return [whole];

  return sentencesOf(quote.text, lang).flatMap((text, index, sentences) => {
    const part = {
      text,
      before: [quote.before, ...sentences.slice(0, index)].join(' '),
      after: [...sentences.slice(index + 1), quote.after].join(' '),
      leastContext: Math.max(quote.leastContext, TELLING_CONTEXT),
      offset: quote.offset,
    };
    return bestPlace(blocks, part, lang) ?? [];
  });
}
