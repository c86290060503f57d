import { blocksOf, runsOf } from '../../test/articles';
import { plainText, textsOf } from '../article/text';
import { isQuotable, quotedText, resized, sentenceSpans } from './passage';

const mark = (n: number) => `<sup class="mw-ref"><a href="#cite_note-${n}">[${n}]</a></sup>`;

function sentences(html: string, lang = 'en') {
  const runs = runsOf(`<p>${html}</p>`);
  const spans = sentenceSpans(runs, lang);

  return {
    shown: spans.map(({ start, end }) => plainText(runs).slice(start, end)),
    quoted: spans.map((span) => quotedText(runs, span)),
  };
}

test('marks and remarks go with the sentence before them, and are not quoted', () => {
  const remark = '<sup>[<i><a href="./Help">citation needed</a></i>]</sup>';

  expect(
    sentences(`Dr. Lee built it.${mark(1)}${mark(2)} It had <b>two</b> wheels.${remark} One fell.`),
  ).toEqual({
    shown: ['Dr. Lee built it.[1][2]', 'It had two wheels.[citation needed]', 'One fell.'],
    quoted: ['Dr. Lee built it.', 'It had two wheels.', 'One fell.'],
  });
});

test('a quote means the same without its styles', () => {
  expect(sentences('It holds 10<sup>6</sup> m<sup>3</sup> of H<sub>2</sub>O.').quoted).toEqual([
    'It holds 10⁶ m³ of H₂O.',
  ]);
});

test('a Turkish ordinal ends no sentence', () => {
  expect(sentences('II. Mehmed 15. yüzyılda yaşadı. İstanbul’u aldı.', 'tr').quoted).toEqual([
    'II. Mehmed 15. yüzyılda yaşadı.',
    'İstanbul’u aldı.',
  ]);
});

test('a passage grows and shrinks by whole sentences, within its paragraph', () => {
  const runs = runsOf('<p>The tide rose. The gate shut. The wheel turned.</p>');
  const after = (...steps) => {
    const middle = { block: 0, runs, ...sentenceSpans(runs, 'en')[1] };
    const passage = steps.reduce((soFar, how) => resized(soFar, how, 'en'), middle);
    return passage && quotedText(runs, passage);
  };

  expect(after('takeNext')).toBe('The gate shut. The wheel turned.');
  expect(after('takePrevious', 'dropLast')).toBe('The tide rose.');
  expect(after('takeNext', 'dropFirst')).toBe('The wheel turned.');
  expect(after('takeNext', 'takeNext')).toBeNull();
  expect(after('dropLast')).toBeNull();
});

test('running text can be quoted, also in a table, but headings and bare cells cannot', () => {
  const blocks = blocksOf(`<h2>Mills</h2><p>Few are left.</p><ul><li>Eling</li></ul>
    <table class="wikitable"><tr><td>1785</td><td>It was rebuilt after a storm.</td></tr></table>`);

  expect(
    blocks
      .flatMap((block) => textsOf(block).filter((runs) => isQuotable(block, runs)))
      .map(plainText),
  ).toEqual(['Few are left.', 'Eling', 'It was rebuilt after a storm.']);
});
