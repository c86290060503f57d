// Finds the values in a JSON text without building them, so that a large file can be parsed a value
// at a time. Streaming parsers look at each character in script, which is too slow without a JIT.

export interface Span {
  start: number;
  end: number;
  /** How many brackets, commas and strings it holds. The memory that it takes grows with them. */
  signs: number;
}

/** The text ends inside a value. */
export class CutShort extends Error {}

/** Far above any value that the app writes, and few enough to parse on a phone. */
const MOST_SIGNS = 1_000_000;

const SIGN = /["{}[\],:]/g;
const NOT_SPACE = /\S/g;

/** Where a pattern of one character next matches. */
function find(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  if (!pattern.test(text)) throw new CutShort();
  return pattern.lastIndex - 1;
}

function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text[at - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  throw new CutShort();
}

/** The value that starts at `from`. It ends at the comma, colon or bracket that follows it. */
function valueAt(text: string, from: number): Span {
  const start = find(NOT_SPACE, text, from);
  let depth = 0;
  let signs = 0;

  for (let at = find(SIGN, text, start); ; at = find(SIGN, text, at + 1)) {
    const sign = text[at];
    signs++;
    if (sign === '"') at = closingQuote(text, at);
    else if (sign === '{' || sign === '[') depth++;
    else if (depth === 0) return { start, end: at, signs };
    else if (sign === '}' || sign === ']') depth--;
  }
}

/** What stands between a pair of brackets that fill the span: a list's items, or an object's keys and values. */
function* partsOf(
  text: string,
  { start, end }: Omit<Span, 'signs'>,
  brackets: '[]' | '{}',
): Generator<Span> {
  if (text[start] !== brackets[0]) throw new SyntaxError(`No ${brackets} at ${start}`);

  let part = valueAt(text, start + 1);
  if (part.end > part.start || text[part.end] !== brackets[1]) yield part;

  while (text[part.end] === ',' || (text[part.end] === ':' && brackets === '{}')) {
    part = valueAt(text, part.end + 1);
    yield part;
  }

  const rest = text.slice(part.end, end).trimEnd();
  if (rest !== brackets[1]) throw new SyntaxError(`Stray text at ${part.end}`);
}

/** Accents that a program has split from their letters are joined, or they would take a hook past its length. */
export function parseSpan(text: string, { start, end, signs }: Span): unknown {
  if (signs > MOST_SIGNS) throw new RangeError(`The value at ${start} is too large`);
  return JSON.parse(text.slice(start, end).normalize());
}

export function itemsOf(text: string, list: Span): Iterable<Span> {
  return partsOf(text, list, '[]');
}

/** The fields of the object that is the whole text. */
export function* fieldsOf(text: string): Generator<[name: string, value: Span]> {
  let name: string | undefined;

  for (const part of partsOf(text, { start: 0, end: text.length }, '{}')) {
    const isName = text[part.end] === ':';
    if (isName !== (name === undefined)) throw new SyntaxError(`No field at ${part.start}`);

    if (name !== undefined) yield [name, part];
    name = isName ? String(parseSpan(text, part)) : undefined;
  }
}
