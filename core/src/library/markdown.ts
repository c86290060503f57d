import type { BlockContent, Heading, Link, Paragraph, PhrasingContent, Text } from 'mdast';
import { toMarkdown, type Options } from 'mdast-util-to-markdown';
import { sourceUrlOf, type Card } from '../model/card';
import { TEXT_LICENCE } from '../model/licence';

type Article = Pick<Card, 'lang' | 'title'>;

/** A document is these, one after another. */
export type Part =
  | { kind: 'title'; title: string; credit: string }
  | { kind: 'section'; name: string }
  | { kind: 'article'; article: Article; description: string | null }
  | { kind: 'highlights'; article: Article; passages: { quote: string; note: string }[] };

/** Beyond CommonMark, these mean strikethrough, tables, formulas, marks, tags and comments. */
const SIGNS_OF_DIALECTS = [
  ...['~', '|', '$', '^', '#'].map((character) => ({ character })),
  ...['=', '%'].flatMap((character) => [
    { character, after: character },
    { character, before: character },
  ]),
];

const OPTIONS: Options = {
  bullet: '-',
  resourceLink: true,
  unsafe: SIGNS_OF_DIALECTS.map((sign) => ({ ...sign, inConstruct: 'phrasing' })),
};

const text = (value: string): Text => ({ type: 'text', value });
const paragraph = (...children: PhrasingContent[]): Paragraph => ({ type: 'paragraph', children });
const link = (name: string, url: string): Link => ({ type: 'link', url, children: [text(name)] });
const linkTo = ({ lang, title }: Article): Link => link(title, sourceUrlOf(lang, title));

function heading(depth: Heading['depth'], content: PhrasingContent): Heading {
  return { type: 'heading', depth, children: [content] };
}

/** Keeps the lines and paragraphs that were typed. */
function paragraphsOf(typed: string): Paragraph[] {
  const withBreak = (line: string): PhrasingContent[] => [{ type: 'break' }, text(line.trim())];

  return typed
    .replace(/\r\n?/g, '\n')
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map((lines) => paragraph(...lines.split('\n').flatMap(withBreak).slice(1)));
}

function blocksOf(part: Part): BlockContent[] {
  switch (part.kind) {
    case 'title':
      return [
        heading(1, text(part.title)),
        paragraph(text(`${part.credit} `), link(TEXT_LICENCE.name, TEXT_LICENCE.url)),
      ];

    case 'section':
      return [heading(2, text(part.name))];

    case 'article': {
      const detail = part.description ? [text(` — ${part.description}`)] : [];
      const line = paragraph(linkTo(part.article), ...detail);
      return [{ type: 'list', children: [{ type: 'listItem', children: [line] }] }];
    }

    case 'highlights':
      return [
        heading(3, linkTo(part.article)),
        ...part.passages.flatMap(({ quote, note }): BlockContent[] => [
          { type: 'blockquote', children: paragraphsOf(quote) },
          ...paragraphsOf(note),
        ]),
      ];
  }
}

/** One part, with what sets it off from the next, so that a long document can be written a little at a time. */
export function markdownOf(part: Part, next: Part | undefined): string {
  const runsOn = !next || (part.kind === 'article' && next.kind === 'article');
  return toMarkdown({ type: 'root', children: blocksOf(part) }, OPTIONS) + (runsOn ? '' : '\n');
}
