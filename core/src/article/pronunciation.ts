import type { RichText, Run } from './model';

// The paragraph is searched as a string in which these stand for each character of a
// transcription and of a footnote mark.
const SOUND = '\ue000';
const MARK = '\ue001';

const WORD = '(?:or|also|and|locally|pronounced|listen|US|UK|IPA|veya|ya da|dinle)';
/** "German:", "Spanish pronunciation:", "Türkçe telaffuz:". */
const LABEL = `(?<=[(;,${MARK}]\\s?)(?:\\p{L}+[ \u00a0-]){0,3}\\p{L}+:\\s?`;
const BETWEEN = `(?:${LABEL}|[\\s,;:${MARK}]|${WORD}|\\(\\s*(?:${WORD}|${SOUND}+)\\s*\\))`;
const OPENING = `(?:${LABEL}|(?<=[(;,]\\s?)${WORD}\\s)?`;
const CLOSING = `(?:\\s?\\(\\s*(?:${WORD}|${SOUND}+)\\s*\\))?${MARK}*(?:[,;]${MARK}*\\s*)?`;
const PRONUNCIATION = new RegExp(
  `${OPENING}${SOUND}+(?:${BETWEEN}{1,24}${SOUND}+)*${CLOSING}`,
  'gu',
);
/** Sounds that follow one of these words are an example, and part of the sentence. */
const NEEDS_SOUNDS = /\b(as|like|the|of|in|to|from|with|is|e\.g\.,?)\s$/;

type Stretch = readonly [start: number, end: number];

function masked(run: Run): string {
  if (run.kind !== 'text') return run.text;
  if (run.style.link?.kind === 'reference') return MARK.repeat(run.text.length);
  return run.style.phonetic ? SOUND.repeat(run.text.length) : run.text;
}

/** Takes in the punctuation that would be left stranded. Null where the sentence needs the sounds. */
function stretchOf(text: string, start: number, end: number): Stretch | null {
  const before = text.slice(0, start);
  if (before.split('(').length <= before.split(')').length) return null;

  if (NEEDS_SOUNDS.test(before.slice(-10))) return null;

  const lead = before.length - before.replace(/[\s,;]{1,3}$/, '').length;
  const opensBrackets = before.endsWith('(');
  if (text[end] === ')') {
    return opensBrackets ? [before.slice(0, -1).trimEnd().length, end + 1] : [start - lead, end];
  }
  if (opensBrackets) return [start, end];

  // What stands on either side keeps the mark that parts it.
  const parting = /[,;]\ue001*\s*$/.exec(text.slice(start, end))?.[0] ?? '';
  return [start - lead, end - parting.length];
}

function foldStretch(runs: RichText, [start, end]: Stretch): RichText {
  let passed = 0;

  return runs.flatMap((run): Run[] => {
    const from = Math.max(start - passed, 0);
    const to = Math.max(end - passed, 0);
    passed += run.text.length;
    if (run.kind !== 'text') return [run];

    return [
      { ...run, text: run.text.slice(0, from) },
      { ...run, text: run.text.slice(from, to), style: { ...run.style, folded: true } },
      { ...run, text: run.text.slice(to) },
    ].filter(({ text }) => text !== '');
  });
}

/** Marks as `folded` the bracketed asides on how a name is said. Every character stays. */
export function foldPronunciation(runs: RichText): RichText {
  if (!runs.some((run) => run.kind === 'text' && run.style.phonetic)) return runs;

  const text = runs.map(masked).join('');
  return [...text.matchAll(PRONUNCIATION)]
    .map(({ 0: found, index }) => stretchOf(text, index, index + found.length))
    .filter((stretch) => stretch !== null)
    .reduce(foldStretch, runs);
}
