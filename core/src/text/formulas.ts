import { layoutText, tidy, tokenText } from '../formula/plainForm';

// An extract carries each formula twice: its bare symbols, then its TeX. The symbols alone mislead
// ("227" for 22/7), so the TeX is used to lay them out, and no table of TeX's symbols is needed.

/** The indentation of the MathML that the symbols came from. */
const INDENTATION = /(?:\n(?: {2})+)+\n?/g;
const TEX_START = /\{\\(?:display|text|script|scriptscript)style\b/;
const TEX_TOKEN = /\\(?:begin|end|color) ?\{\w*\}|\\[a-zA-Z]+ ?|\\?[^]/gu;

const FUNCTION =
  /^\\((?:arc)?(?:sin|cos|tan|cot|sec|csc)h?|log|ln|exp|lim|max|min|sup|inf|det|dim|gcd|deg|arg|ker) ?$/;
const SPACE = /^(?:\\?\s|~|\\[,;:\\]|\\q?quad ?)$/;
const STYLE =
  /^(?:&|\\!|\\(?:math|text|begin|end|color).*|\\(?:\w+style|left|right|[bB]igg?[lr]?|operatorname|boldsymbol|mbox|ce|rm|bf|it|(?:no)?limits) ?)$/;
const FRACTION = /^\\[dtc]?frac ?$/;
const STRUCTURE = /^(?:[{}^_ ]|\\(?:frac|sqrt|over))$/;

/** TeX as structure, and one token for each symbol that it prints. */
function tokensOf(tex: string): string[] {
  return (tex.match(TEX_TOKEN) ?? []).flatMap((token) => {
    const name = FUNCTION.exec(token)?.[1];
    if (name) return [' ', ...name, ' '];
    if (SPACE.test(token)) return [' '];
    if (FRACTION.test(token)) return ['\\frac'];
    return STYLE.test(token) ? [] : [token.trim()];
  });
}

/** Joins the parts of one pair of braces, whose inner pairs are text already. */
function joinGroup(parts: readonly string[]): string {
  let text = '';
  let at = 0;
  const next = (): string => parts[at++] ?? '';

  while (at < parts.length) {
    const part = next();
    if (part === '^') text = layoutText('msup', [text, next()], {});
    else if (part === '_') text = layoutText('msub', [text, next()], {});
    else if (part === '\\frac') text += layoutText('mfrac', [next(), next()], {});
    else if (part === '\\sqrt') text += layoutText('msqrt', [next()], {});
    else if (part === '\\over') return layoutText('mfrac', [text, joinGroup(parts.slice(at))], {});
    else text += part;
  }
  return tidy(text);
}

function layOut(tokens: readonly string[], symbols: readonly string[]): string {
  const outer: string[][] = [];
  let group: string[] = [];
  let next = 0;

  for (const token of tokens) {
    if (token === '{') {
      outer.push(group);
      group = [];
    } else if (token === '}') {
      const text = joinGroup(group);
      group = outer.pop() ?? [];
      group.push(text);
    } else {
      group.push(STRUCTURE.test(token) ? token : tokenText('mi', symbols[next++] ?? '', {}));
    }
  }
  return joinGroup(group);
}

/** Lays out the symbols that `before` ends with. Where they do not match the TeX, they stay bare. */
function withFormula(before: string, tex: string): string {
  const tokens = tokensOf(tex);
  const printed = tokens.filter((token) => !STRUCTURE.test(token));
  const found = printed.length > 0 ? [...before.matchAll(/\S/gu)].slice(-printed.length) : [];
  const symbols = found.map(([symbol]) => symbol);

  const matches =
    symbols.length === printed.length &&
    printed.every((token, at) => !/^\w$/.test(token) || token === symbols[at]);
  if (!matches) return before;

  // A formula on a line of its own is still part of the sentence around it.
  const prose = before.slice(0, found[0]?.index).replace(/(?<=[^.\s])\s+$/, ' ');
  return prose + layOut(tokens, symbols);
}

/** The index after the brace that closes an open one, or -1. */
function closingIndex(tex: string): number {
  let depth = 1;
  for (const { 0: mark, index } of tex.matchAll(/\\.|[{}]/g)) {
    if (mark === '{') depth += 1;
    if (mark === '}' && --depth === 0) return index + 1;
  }
  return -1;
}

/** An extract with each formula once, on one line and free of TeX: "a² + b² = c²". */
export function plainFormulas(extract: string): string {
  const text = extract.includes('\n  \n') ? extract.replace(INDENTATION, '') : extract;
  const [opening = '', ...pieces] = text.split(TEX_START);
  let done = '';
  let before = opening;

  for (const piece of pieces) {
    const end = closingIndex(piece);
    if (end < 0) return `${done}${before}…`;

    const tex = `{${piece.slice(0, end)}`;
    done += withFormula(before, tex);

    // The API drops the break after an equation, but "nth" and "x'in" are single words.
    const nextWord = tex.includes('=') ? /^(?=[\n\p{L}\d(])/u : /^(?=\n|\p{L}{3}|\p{Lu})/u;
    before = piece.slice(end).replace(nextWord, ' ');
  }
  return done + before;
}
