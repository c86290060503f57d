import fc from 'fast-check';
import { messyExtract } from '../../test/extracts';
import { CARD_LIMITS } from '../model/card';
import { cleanLead } from './lead';

const clean = (extract: string) => cleanLead(extract, /[çğış]|Yosun/.test(extract) ? 'tr' : 'en');

it.each([
  ['blanks', '\n Moss  is\u00a0green. \r\n\r\n\tIt is soft. ', 'Moss is green.\nIt is soft.'],
  ['invisible characters', 'Mo\u00adss\u200e is\u0000 green.', 'Moss is green.'],
  [
    'footnotes',
    'Moss is green.[1][note 2] It is soft[citation needed].',
    'Moss is green. It is soft.',
  ],
  [
    'the page numbers of footnotes',
    'Moss is green.:\u200a1,\u200a16\u200a It is soft:\u200axi\u200a and damp.:20–21 Its ratio: 3:2.',
    'Moss is green. It is soft and damp. Its ratio: 3:2.',
  ],
  [
    'a lost pronunciation',
    'Moss ( ( listen); plural mosses) is green () .',
    'Moss (plural mosses) is green.',
  ],
  [
    'an archive notice',
    'Sitesi 3 Mart 2020 tarihinde Wayback Machine sitesinde arşivlendi. açıktır.',
    'Sitesi açıktır.',
  ],
  [
    'a line break in a sentence',
    'Moss is a plant that \ngrows in shade.',
    'Moss is a plant that grows in shade.',
  ],
  [
    'glued sentences',
    'Yosun bir bitkidir.Gölgede yetişir.',
    'Yosun bir bitkidir. Gölgede yetişir.',
  ],
  [
    'a lost stop',
    'Yosun kayada yetişmiştir Gölgeyi sever.',
    'Yosun kayada yetişmiştir. Gölgeyi sever.',
  ],
  ['a loose suffix', "Film, Sefiller 'in uyarlamasıdır.", "Film, Sefiller'in uyarlamasıdır."],
  [
    'hatnotes',
    'This article is about the plant. For the town, see Moss, Norway.\nMoss is green.',
    'Moss is green.',
  ],
  [
    'a Turkish hatnote',
    'Film için Yosun (film) sayfasına bakınız.\nYosun bir bitkidir.',
    'Yosun bir bitkidir.',
  ],
  [
    'a hatnote with an initial',
    'Not to be confused with Ann B. Moss.\nMoss is green.',
    'Moss is green.',
  ],
  [
    'a hatnote glued to the lead',
    'Liken ile karıştırılmamalıdır.Yosun bitkidir.\nYeşildir.',
    'Yosun bitkidir.\nYeşildir.',
  ],
  ['a stray brace', 'Moss } is green, like {1, 2}.', 'Moss is green, like {1, 2}.'],
  [
    'wiki markup',
    "== Moss ==\n.\n'''Moss''' is a [[Plant|plant]]{{cite web}} called ''soft''.",
    'Moss is a plant called "soft".',
  ],
  ['coordinates', '41°01′K 28°58′D\n\nHaliç bir koydur.', 'Haliç bir koydur.'],
])('clears up %s', (_, extract, lead) => {
  expect(clean(extract)).toBe(lead);
});

it.each([
  'ASP.NET and Node.js run on .NET or V8.',
  'Benzo[a]pyrene is stored in a[0].',
  "It is Latin for 'in the middle'.",
  'Yosun (liken ile karıştırılmamalıdır) bitkidir. Yeşildir.',
  'Yosun bitkidir (deniz yosunu için bakınız: alg). Yeşildir.',
  'The <b> tag stays text.',
])('leaves %j alone', (text) => {
  expect(clean(text)).toBe(text);
});

it.each([
  ['Moss is green. It grows in...', 'Moss is green.'],
  ['Moss is green. It is soft....', 'Moss is green. It is soft.'],
  ['Moss is green. It was named by Dr....', 'Moss is green.'],
  ['Moss is green. Its kinds are:\nPeat moss\nRock…', 'Moss is green.'],
  ['Moss is a plant that grows in...', 'Moss is a plant that grows in…'],
])('ends the cut extract %j at its last whole sentence, if any', (extract, lead) => {
  expect(clean(extract)).toBe(lead);
});

it('ends a long lead at a whole sentence', () => {
  const lead = clean('Moss is a small plant. '.repeat(50_000));
  expect(lead.length).toBeGreaterThan(CARD_LIMITS.lead - 30);
  expect(lead).toMatch(/plant\.$/);
});

it('gives tidy text within the limit, whatever it is given', () => {
  fc.assert(
    fc.property(messyExtract, (extract) => {
      const lead = clean(extract);
      expect(lead.length).toBeLessThanOrEqual(CARD_LIMITS.lead);
      expect(lead).not.toMatch(/\s\s|^\s|\s$|displaystyle|(?!\n)[\p{Cc}\p{Cs}]/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
