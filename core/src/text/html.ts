import { Parser } from 'htmlparser2';
import { layoutText, tidy, tokenText } from '../formula/plainForm';
import { scriptText } from '../formula/scripts';
import { wordSet } from './words';

/** Several times what is asked for. It bounds the work on a reply that ignored the limit. */
const HTML_LIMIT = 20_000;

const BLOCKS = wordSet('p div li dt dd br h1 h2 h3 h4 h5 h6 blockquote');
const UNREAD = wordSet('style script table figure figcaption rt rp annotation merror');
const MATH_TOKENS = wordSet('mi mn mo ms mtext');

const CUT_TAG = /<[^<>]*$/;
const ELLIPSIS = /(?:\.{3}|…)$/;

interface Element {
  name: string;
  attributes: Record<string, string>;
  inFormula: boolean;
  parts: string[];
}

function textOf({ name, attributes, inFormula, parts }: Element): string {
  const text = parts.join('');

  if (UNREAD.has(name) || name === 'annotation-xml' || attributes.id === 'coordinates') return '';
  if (name === 'math') return tidy(text);
  if (MATH_TOKENS.has(name)) return tokenText(name, text, attributes);
  if (inFormula) return layoutText(name, parts, attributes);
  if (name === 'sup' || name === 'sub') return scriptText(name, text);
  return BLOCKS.has(name) ? `\n${text}\n` : text;
}

/** The API cuts anywhere and closes the open tags, and half a formula is a wrong one. */
function withoutLastFormula(html: string): string {
  const start = html.lastIndexOf('<math');
  if (start < 0) return html;

  const [, after = ''] = html.slice(start).split('</math>');
  return after.replace(/<\/\w+>/g, '').trim() === '' ? html.slice(0, start) : html;
}

/** An HTML extract as text, with one paragraph to a line. Unlike the API's own, it keeps 22/7 and bⁿ. */
export function plainExtract(html: string): string {
  const isCut = html.length > HTML_LIMIT || ELLIPSIS.test(html.slice(-3));
  const whole = html.slice(0, HTML_LIMIT).replace(ELLIPSIS, '').replace(CUT_TAG, '');

  const root: Element = { name: '', attributes: {}, inFormula: false, parts: [] };
  const ancestors: Element[] = [];
  let element = root;

  new Parser({
    onopentag(name, attributes) {
      ancestors.push(element);
      element = { name, attributes, inFormula: element.inFormula || name === 'math', parts: [] };
    },
    ontext(text) {
      if (!element.inFormula || MATH_TOKENS.has(element.name)) {
        element.parts.push(text.replaceAll('\n', ' '));
      }
    },
    onclosetag() {
      const text = textOf(element);
      element = ancestors.pop() ?? root;
      element.parts.push(text);
    },
  }).end(isCut ? withoutLastFormula(whole) : whole);

  const lines = textOf(root)
    .split('\n')
    .map((line) => line.trim());
  const text = lines.filter(Boolean).join('\n');
  return isCut ? `${text}…` : text;
}
