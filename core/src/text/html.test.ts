import { plainExtract } from './html';
import { cleanLead } from './lead';

const math = (body) =>
  `<math><semantics>\n  <mrow>${body}</mrow>\n  <annotation>{\\displaystyle x}</annotation></semantics></math>`;

it.each([
  [
    'paragraphs',
    '<p class="mw-empty-elt">\n</p><p><b>Moss</b> is\ngreen.</p><p>It is soft.</p>',
    'Moss is green.\nIt is soft.',
  ],
  [
    'a fraction',
    `<p>Pi is near ${math('<mfrac>\n<mn>22</mn>\n<mn>7</mn></mfrac>')}.</p>`,
    'Pi is near 22/7.',
  ],
  [
    'a power',
    `<p>It is ${math('<msup><mi>b</mi><mi>n</mi></msup>')} or <i>b</i><sup><i>n</i></sup>.</p>`,
    'It is bⁿ or bⁿ.',
  ],
  [
    'raised and lowered text',
    '<p>CO<sub>2</sub> is 10<sup>−3</sup> of 2<sup>k</sup>.</p>',
    'CO₂ is 10⁻³ of 2^k.',
  ],
  [
    'ordinals and footnotes',
    '<p>The 19<sup>th</sup> day.<sup>[1]</sup><sup>: 20</sup></p>',
    'The 19th day.',
  ],
  [
    'a mixed number',
    '<p>It is <span>8<span>+</span><span>1</span>⁄<span>2</span></span> in.</p>',
    'It is 8 1⁄2 in.',
  ],
  ['entities', '<p>A &lt;b&gt; tag &amp;amp; 5&#160;km.</p>', 'A <b> tag &amp; 5 km.'],
  ['styles', '<style>p{color:red}</style><link rel="x"><p>Moss.</p>', 'Moss.'],
  ['a cut sentence', '<p>Moss is green. It was named by Dr.</p>…', 'Moss is green.'],
  ['a cut tag', '<p>Moss is green. It is <span tit...', 'Moss is green.'],
  [
    'a cut formula',
    '<p>Pi is near <span><math><mfrac><mn>22</mn></mfrac></math></span></p>…',
    'Pi is near…',
  ],
])('reads %s', (_, html, lead) => {
  expect(cleanLead(plainExtract(html), 'en')).toBe(lead);
});
