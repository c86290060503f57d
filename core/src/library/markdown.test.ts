import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { sourceUrlOf } from '../model/card';
import { markdownOf, type Part } from './markdown';

// An independent parser, with HTML, tables and strikethrough on.
const parser = new MarkdownIt({ html: true });
parser.normalizeLink = (url) => url;

/** Each block's tag, and then its text. Any inline markup but a line break shows as its name. */
function parsed(parts: Part[]): string[] {
  const markdown = parts.map((part, place) => markdownOf(part, parts[place + 1])).join('');
  const shown = (token) =>
    ({
      text: token.content,
      hardbreak: '\n',
      link_open: `{${token.attrGet('href')}}`,
      link_close: '',
    })[token.type] ?? token.type;

  return parser
    .parse(markdown, {})
    .filter(({ nesting }) => nesting >= 0)
    .map(({ tag, children }) => children?.map(shown).join('') ?? tag);
}

const SIGNS = [
  ...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~ aİ1😀',
  ...['<script>', '<!--', '&amp;', '![a](b)', '[a]: b', '```', '~~', '---', '===', '1. ', '| - |'],
];
const line = fc
  .string({ unit: fc.constantFrom(...SIGNS), maxLength: 6 })
  .map((text) => text.trim())
  .filter(Boolean);
const lines = fc.array(line, { minLength: 1, maxLength: 3 }).map((each) => each.join('\n'));

test('names, titles, passages and notes stay text, whatever signs they hold', () => {
  const property = fc.property(
    line,
    line,
    line,
    lines,
    lines,
    (name, title, quote, first, second) => {
      const article = { lang: 'tr', title } as const;
      const linked = `{${sourceUrlOf('tr', title)}}${title}`;

      expect(
        parsed([
          { kind: 'section', name },
          { kind: 'article', article, description: quote },
          { kind: 'article', article, description: null },
          {
            kind: 'highlights',
            article,
            passages: [{ quote, note: `${first}\r\n\r\n    ${second}` }],
          },
        ]),
      ).toEqual([
        ...['h2', name],
        ...['ul', 'li', 'p', `${linked} — ${quote}`, 'li', 'p', linked],
        ...['h3', linked, 'blockquote', 'p', quote, 'p', first, 'p', second],
      ]);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
