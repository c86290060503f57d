import type { Block, RichText } from '../article/model';
import { plainText, textsOf } from '../article/text';
import { memoized } from '../model/memoized';
import { blottedText, isQuotable, quotedText, type Passage } from './passage';
import { QUOTE_LIMITS, type Quote } from './quote';
import { spansSpelling, spellingOf } from './spelling';

/** So many of a quote's longest words pick out the few texts that are worth spelling out. */
const CLUES = 3;
const CLUE = /[\p{Ll}\p{Lu}\p{Lo}]{3,}|\d{3,}/gu;
const HALF_A_CHARACTER = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

export type Surroundings = Pick<Quote, 'before' | 'after' | 'offset'>;
type Occurrence = Surroundings & { passage: Passage };

interface Text {
  block: number;
  runs: RichText;
  plain: string;
  offset: number;
}

const quotableTexts = memoized((blocks: readonly Block[]): Text[] => {
  const texts: Text[] = [];
  let offset = 0;

  blocks.forEach((block, index) => {
    for (const runs of textsOf(block)) {
      if (!isQuotable(block, runs)) continue;

      const plain = plainText(runs);
      texts.push({ block: index, runs, plain, offset });
      offset += plain.length;
    }
  });
  return texts;
});

const spellingOfRuns = memoized((runs: RichText) => spellingOf(blottedText(runs)));

/** The words around a passage, which reach into the texts before and after its own. */
export function surroundingsOf(blocks: readonly Block[], passage: Passage): Surroundings {
  const texts = quotableTexts(blocks);
  const own = texts.findIndex(({ runs }) => runs === passage.runs);
  const part = (index: number, start = 0, end = Infinity): string =>
    quotedText(texts[index]?.runs ?? [], { start, end });

  const before = `${part(own - 1)} ${part(own, 0, passage.start)}`.trim();
  const after = `${part(own, passage.end)} ${part(own + 1)}`.trim();

  return {
    before: before.slice(-QUOTE_LIMITS.context).replace(HALF_A_CHARACTER, ''),
    after: after.slice(0, QUOTE_LIMITS.context).replace(HALF_A_CHARACTER, ''),
    offset: (texts[own]?.offset ?? 0) + passage.start,
  };
}

function search(blocks: readonly Block[], text: string): Occurrence[] {
  const { letters } = spellingOf(text);
  // A first letter changes its case when a sentence is split or joined.
  const clues = (text.match(CLUE) ?? [])
    .sort((a, b) => b.length - a.length)
    .slice(0, CLUES)
    .map((word) => word.slice(1));

  return clues
    .reduce((left, clue) => left.filter(({ plain }) => plain.includes(clue)), quotableTexts(blocks))
    .flatMap(({ block, runs }) =>
      spansSpelling(spellingOfRuns(runs), letters).map((span) => ({ block, runs, ...span })),
    )
    .map((passage) => ({ passage, ...surroundingsOf(blocks, passage) }));
}

/** A new highlight does not send the reader searching for the article's others again. */
const searched = memoized<readonly Block[], Map<string, Occurrence[]>>(() => new Map());

/** Every place where the article has these words. */
export function occurrencesOf(blocks: readonly Block[], text: string): Occurrence[] {
  const occurrences = searched(blocks).get(text) ?? search(blocks, text);
  searched(blocks).set(text, occurrences);
  return occurrences;
}
