import type { Span } from './words';

const PRONUNCIATION = / \/(?=[^/]{0,40}[ˈˌːəɪʊɛɔ])[^/\s][^/]{0,60}\//g;
const OPERATOR = /[+−=×·⋅/^√<>≤≥∈]/;

/** The outermost brackets of a text. A bracket that has no partner is a span by itself. */
function bracketSpans(text: string): Span[] {
  const spans: Span[] = [];
  const open: number[] = [];

  for (const { 0: bracket, index } of text.matchAll(/[()[\]（）]/g)) {
    let start = index;

    if ('([（'.includes(bracket)) {
      open.push(spans.length);
    } else {
      // In "Name (Persian: …); born 1945)", the first of two closing brackets is the slip.
      const goesOn = /^ ?[;,].{0,40}\d$/.test(text.slice(spans.at(-1)?.end, index));
      const partner = open.pop() ?? (goesOn ? spans.length - 1 : spans.length);
      start = spans.splice(partner)[0]?.start ?? index;
    }
    spans.push({ start, end: index + 1 });
  }

  const [unclosed] = open;
  return unclosed === undefined ? spans : closedByGuess(text, spans, unclosed);
}

/** A bracket that is never closed ends with the one inside it, its last year, or a cut text. */
function closedByGuess(text: string, spans: Span[], unclosed: number): Span[] {
  const [outer, inner] = spans.slice(unclosed);
  if (!outer) return spans;

  const { start } = outer;
  const [sentence = ''] = text.slice(start).split(/\p{Ll}{4}\. /u, 1);
  const [dates = '('] = /^.{1,120}?\d{4}(?: ?[–-].{0,30}?\d{4})?|^.{1,20}$/.exec(sentence) ?? [];
  const end = inner && inner.start < start + sentence.length ? inner.end : start + dates.length;

  return [
    ...spans.slice(0, unclosed),
    { start, end },
    ...spans.filter((span) => span.start >= end),
  ];
}

/** "(I Can't Get No) Satisfaction", but not the "(planet)" that tells two articles apart. */
function isPartOfName(bracket: string, before: string, after: string, title: string): boolean {
  const isPhrase = /^.\p{Lu}[^:\d]* /u.test(bracket);
  if (title.includes(bracket)) return isPhrase || !title.endsWith(bracket);
  return /(?:^| )["“]$/.test(before) || (/^.\p{Lu}[^:]*$/u.test(bracket) && /^["”]/.test(after));
}

/** "f(x)", "iron(III)", "(CH3)2CO", "(a + b)" or "[0, 1]". */
function isPartOfFormula(bracket: string, before: string, after: string): boolean {
  const isAcronym = /^.(?![IVX]+.$)\p{Lu}{2,}.$/u.test(bracket);
  if (isAcronym) return /[\p{Lu}\d]/u.test(before.slice(-1) + after.charAt(0));

  const touchesWord =
    /[\p{L}\p{N}]$/u.test(before) || (/^-?[\p{L}\p{N}]/u.test(after) && !bracket.includes(' '));
  if (touchesWord && !/:|\d{3}|\p{Lu}\p{Ll}{2}|\. /u.test(bracket)) return true;

  if (/\p{L}{3}|\d{3}|:/u.test(bracket)) return false;
  return OPERATOR.test(before + bracket + after) || /^.\w(?:, ?\w)+.$/.test(bracket);
}

function isAside(text: string, { start, end }: Span, title: string): boolean {
  const bracket = text.slice(start, end);
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.slice(end, end + 2);

  if (bracket.length === 1) return !title.includes(before + bracket);
  return !isPartOfName(bracket, before, after, title) && !isPartOfFormula(bracket, before, after);
}

/** Joins the text on both sides of an aside, with the punctuation of only one of them. */
function closeGap(left: string, right: string): string {
  const before = left.trimEnd();
  const after = right.trimStart();

  if (before === '') return after.replace(/^[,;:.–—-] ?/, '');
  if (/^[–—-]? ?$/.test(after)) return before;
  if (/^\.(?!\.)/.test(after)) return before.replace(/[,;:.]$/, '') + after;
  if (/^[,;:!?…]/.test(after)) return before.replace(/[,;:]$/, '') + after;
  return /^(?:['’"”]|[—-]\S)/.test(right) ? before + right : `${before} ${after}`;
}

/** A paragraph without its bracketed pronunciations, other names, dates and remarks. */
export function withoutAsides(
  paragraph: string,
  title: string,
  isNeeded?: (aside: Span) => boolean,
): string {
  const asides = bracketSpans(paragraph).filter(
    (span) => isAside(paragraph, span, title) && !isNeeded?.(span),
  );

  return asides
    .map(({ end }, at) => paragraph.slice(end, asides[at + 1]?.start))
    .reduce(closeGap, paragraph.slice(0, asides[0]?.start))
    .replace(PRONUNCIATION, '');
}
