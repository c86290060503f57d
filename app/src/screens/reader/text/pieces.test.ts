import { findInArticle } from '@learning-feed/core/article/find';
import { textsOf } from '@learning-feed/core/article/text';
import { blocksOf } from '../../../../../core/test/articles';
import { piecesOf } from './pieces';

/** The pieces of the first paragraph, with what was found in braces. */
function shown(html: string, typed = '') {
  const blocks = blocksOf(html);
  return piecesOf(textsOf(blocks[0])[0], findInArticle(blocks, typed)).map(({ text, match }) =>
    match ? `{${text}}` : text,
  );
}

test('a match is marked across a change of style, and each match apart', () => {
  expect(shown('<p>A ti<b>de tide mill</b></p><p>Another tide</p>', 'TIDE')).toEqual([
    'A ',
    '{ti}',
    '{de}',
    ' ',
    '{tide}',
    ' mill',
  ]);
});

test('a phrase that runs the other way is isolated once, however many styles it has', () => {
  expect(shown('<p>From <span dir="rtl">טחנת <b>גאות</b></span> (1)</p>').join('')).toBe(
    'From \u2067טחנת גאות\u2069 (1)',
  );
});

test('digits under a bar take the start of their number along', () => {
  const runs = [
    { kind: 'text', text: 'is 0.8', style: {} },
    { kind: 'text', text: '3', style: { bar: true } },
  ];
  expect(piecesOf(runs, [])).toMatchObject([{ text: 'is ' }, { stem: '0.8', text: '3' }]);
});
