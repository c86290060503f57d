/** Writes MathML on one line, as one would type it: "x = (−b ± √(b² − 4ac))/(2a)". */

import { barred, isSingleTerm, pairs, SIGNS, smallForm, struck, type Script } from './scripts';

type Attributes = Readonly<Record<string, string | undefined>>;

const DOUBLE_STRUCK = pairs('CHNPQRZ', 'ℂℍℕℙℚℝℤ');
const ACCENTS = pairs(
  '^ˆ~˜¯‾―˙¨→ˇ',
  '\u0302\u0302\u0303\u0303\u0304\u0304\u0304\u0307\u0308\u20d7\u030c',
);

const SPACED_OPERATORS = new Set('=≠<>≤≥≈≡≅∼∝+−±∓×÷⋅∈∉⊂⊆⊃⊇∪∩∧∨→←↔↦⇒⇐⇔⟶⟹⟺');
const MACRON = '\u0304';
const BRACES = new Set('⏞⏟');
const FUNCTION_APPLICATION = '\u2061';
const INVISIBLE = /[\u200b\u2061-\u2064]/g;

/** Evens out spaces, and closes up a sign that follows no operand: "= − b" is "= −b". */
export function tidy(text: string): string {
  if (!text.includes(' ')) return text.trim();

  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(^|[([{]|[=<>≤≥≈,;] ) ?([−+±∓]) /g, '$1$2')
    .replace(/ ([,;)\]])|([([]) /g, '$1$2');
}

function grouped(part: string): string {
  const text = tidy(part);
  return isSingleTerm(text) ? text : `(${text})`;
}

function script(part: string, level: Script): string {
  return smallForm(part.replaceAll(' ', ''), level) ?? `${SIGNS[level]}${grouped(part)} `;
}

function scripted(base: string, below: string, above: string): string {
  const lower = script(below, 'sub');
  const upper = script(above, 'sup');
  return base.trimEnd() + (upper ? lower.trimEnd() + upper : lower);
}

function enclosed(text: string, notation = ''): string {
  if (notation.includes('strike')) return struck(tidy(text));
  return notation === 'top' ? barred(tidy(text)) : text;
}

/** The text of an element that holds characters: a name, a number, an operator or words. */
export function tokenText(name: string, characters: string, attributes: Attributes): string {
  if (name === 'mtext') return characters;
  if (characters === FUNCTION_APPLICATION) return ' ';

  const text = characters.replace(INVISIBLE, '').trim();
  if (attributes.mathvariant === 'double-struck') return DOUBLE_STRUCK.get(text) ?? text;
  if (SPACED_OPERATORS.has(text)) return ` ${text} `;
  return text === ',' || text === ';' ? `${text} ` : text;
}

/** The text of an element that arranges others, given theirs. */
export function layoutText(name: string, parts: readonly string[], attributes: Attributes): string {
  const [first = '', second = '', third = ''] = parts;
  if (BRACES.has(second)) return grouped(first);

  switch (name) {
    case 'mfrac':
      return Number.parseFloat(attributes.linethickness ?? '') === 0
        ? `${first}; ${second}`
        : ` ${grouped(first)}/${grouped(second)} `;
    case 'msqrt':
      return `√${grouped(parts.join(''))}`;
    case 'mroot':
      return `${scripted('', '', second)}√${grouped(first)}`;
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return scripted(first, second, third);
    case 'msup':
      return scripted(first, '', second);
    case 'mover': {
      const accent = ACCENTS.get(second.trim());
      if (accent === MACRON && tidy(first).length > 1) return barred(tidy(first));
      return accent ? grouped(first) + accent : scripted(first, '', second);
    }
    case 'menclose':
      return enclosed(parts.join(''), attributes.notation);
    case 'mtable':
      return parts.map(tidy).filter(Boolean).join('; ');
    case 'mtr':
    case 'mlabeledtr':
      return parts.map(tidy).join(' ');
    case 'mspace':
      return ' ';
    case 'mphantom':
      return '';
    default:
      return parts.join('');
  }
}
