import type { Match } from '../article/find';
import type { Block, RichText, Run } from '../article/model';
import { plainForm } from '../article/plainForm';
import { plainText, sliceRuns } from '../article/text';
import type { Language } from '../model/language';
import { sentencesOf } from '../text/sentences';
import type { Span } from '../text/words';

/** A stretch of one text of an article, such as a paragraph or a caption. */
export type Passage = Match;

/** Stands for each character of a mark, so that offsets hold. */
const HIDDEN = '\ue000';
/** Where "[citation needed]" starts in raised text, or the page number after a footnote mark. */
const REMARK = /\[|^\s*:/;
const HAS_WORD = /[\p{L}\p{N}]/u;
const CLOSED_SENTENCE = / \S+ \S+[.!?]["”’)]?(?:\[|$)/;

/** Running text is. Headings, code, sources, and cells that hold no sentence are not. */
export function isQuotable(block: Block, runs: RichText): boolean {
  switch (block.kind) {
    case 'paragraph':
    case 'item':
    case 'caption':
    case 'figure':
    case 'gallery':
      return !block.place.reference;
    case 'table':
    case 'fact':
      return CLOSED_SENTENCE.test(plainText(runs));
    default:
      return false;
  }
}

function withMarksHidden(runs: RichText): Run[] {
  let inMark = false;

  return runs.map((run) => {
    const { link, script } = run.kind === 'text' ? run.style : {};
    const isRaised = script === 'sup';
    const goesOn = link?.kind === 'reference' || (isRaised && inMark);
    const from = goesOn ? 0 : isRaised ? run.text.search(REMARK) : -1;

    inMark = from >= 0;
    if (!inMark || run.kind !== 'text') return run;
    return { ...run, text: run.text.slice(0, from).padEnd(run.text.length, HIDDEN) };
  });
}

const isFolded = (run: Run): boolean => run.kind === 'text' && run.style.folded === true;

/** The text with its marks and its pronunciation blotted out. Its length stays the same. */
export function blottedText(runs: RichText): string {
  return withMarksHidden(runs)
    .map((run) => (isFolded(run) ? HIDDEN.repeat(run.text.length) : run.text))
    .join('');
}

/** A passage as it is kept, copied and shared: one line, without marks or pronunciation. */
export function quotedText(runs: RichText, { start, end }: Span): string {
  const shown = sliceRuns(withMarksHidden(runs), start, end)
    .map((run) => (run.kind === 'text' ? { ...run, text: run.text.replaceAll(HIDDEN, '') } : run))
    .filter((run) => run.text !== '' && !isFolded(run));

  return plainForm(shown)
    .replace(/[ \n]+/g, ' ')
    .trim();
}

/** Where the sentences of a text are. Each has the marks that follow its stop. */
export function sentenceSpans(runs: RichText, lang: Language): Span[] {
  const text = blottedText(runs).replaceAll('\n', ' ');
  const words = text.split(' ');
  let start = 0;

  return sentencesOf(text.replaceAll(HIDDEN, ''), lang).flatMap((sentence) => {
    // Hiding takes no space away, so a sentence has as many words with its marks as without.
    const { length } = words.splice(0, sentence.split(' ').length).join(' ');
    const span = { start, end: start + length };
    start += length + 1;
    return HAS_WORD.test(sentence) ? [span] : [];
  });
}

/** The sentence that holds an offset, or that the space at that offset follows. */
export function sentenceAt(runs: RichText, lang: Language, offset: number): Span | undefined {
  const sentences = sentenceSpans(runs, lang);
  return sentences.filter(({ start }) => start <= offset).at(-1) ?? sentences[0];
}

export type Resize = 'takePrevious' | 'takeNext' | 'dropFirst' | 'dropLast';

/** A passage with one sentence more or less. Null at the edge of its text, or for its only sentence. */
export function resized(passage: Passage, how: Resize, lang: Language): Passage | null {
  const all = sentenceSpans(passage.runs, lang);
  const own = all.filter(({ start, end }) => start < passage.end && end > passage.start);

  const movesStart = how === 'takePrevious' || how === 'dropFirst';
  const edge = {
    takePrevious: all.filter(({ start }) => start < passage.start).at(-1),
    takeNext: all.find(({ end }) => end > passage.end),
    dropFirst: own[1],
    dropLast: own.at(-2),
  }[how];

  if (!edge) return null;
  return movesStart ? { ...passage, start: edge.start } : { ...passage, end: edge.end };
}
