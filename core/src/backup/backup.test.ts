import fc from 'fast-check';
import { backupText, makeBackup } from '../../test/backups';
import { makeCard } from '../../test/cards';
import { makeQuote } from '../../test/quotes';
import { makeSaved } from '../../test/rows';
import { BACKUP_BYTES, MEGABYTE } from './limits';
import { readBackup } from './read';
import { writeBackup } from './write';

const text = backupText();
const edited = (changes: object) => JSON.stringify({ ...JSON.parse(text), ...changes });
const indented = JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n');

function contentsOf(file: string) {
  const { counts, rows, values, ...head } = readBackup(file).backup;
  const [saved, recent, days] = ['saved', 'recent', 'day'].map((kind) => [...rows(kind)]);
  return {
    ...head,
    saved,
    recent,
    days,
    reviews: [...values('reviews')],
    waitingReviews: [...values('waitingReviews')].map(({ value }) => value),
  };
}

test.each([
  ['as written', text],
  ['indented, with CRLF and unescaped letters', indented],
  ['with a byte-order mark and a last empty line', `\uFEFF${text}\r\n\r\n`],
  ['with a field that is not ours', edited({ refreshToken: 'secret' })],
])('a file reads the same %s', (_form, file) => {
  expect(contentsOf(file)).toEqual(makeBackup());
});

test('accents that were split from their letters are joined again', () => {
  const saved = [{ ...makeSaved(1), card: makeCard(1, { hook: 'ö'.repeat(160) }) }];
  expect(contentsOf(edited({ saved }).normalize('NFD'))).toMatchObject({ saved });
});

test('brackets, quotes and backslashes in a text end no row', () => {
  const saved = ['"}],{[:', 'a\\', '\\"'].map((title) => ({
    ...makeSaved(1),
    card: makeCard(1, { title }),
  }));
  expect(contentsOf(edited({ saved })).saved).toEqual(saved);
});

test('with one sign added, changed or dropped, a file reads only as JSON reads it', () => {
  const signs = [...text.matchAll(/["{}[\],:]/g)].map(({ index }) => index);
  const edit = fc.tuple(fc.constantFrom(...signs), fc.constantFrom('', ...'"{}[],: '), fc.nat(1));

  const agrees = fc.property(edit, ([at, sign, dropped]) => {
    const file = text.slice(0, at) + sign + text.slice(at + dropped);
    if ('backup' in readBackup(file)) expect(JSON.parse(file)).toMatchObject(contentsOf(file));
  });
  fc.assert(agrees, { seed: 1, numRuns: 1000 });
});

test('a file is plain ASCII, whatever its titles hold', () => {
  expect(text).toMatch(/^[ -~]+$/);
});

test('a file that ends anywhere early is refused as cut', () => {
  for (let length = 1; length < text.length; length++)
    expect(readBackup(text.slice(0, length))).toEqual({ refusal: 'cut' });
});

test.each([
  ['empty', ' \r\n'],
  ['not_backup', '%PDF-1.7'],
  ['not_backup', 'null'],
  ['not_backup', '[]'],
  ['not_backup', edited({ format: 'another-app' })],
  ['newer', edited({ version: 2, saved: 'a new shape' })],
  ['newer', edited({ aLaterKind: [{ id: 'a' }] })],
  ['newer', edited({ saved: [{ ...makeSaved(1), card: { version: 99 } }] })],
  ['damaged', edited({ version: 0 })],
  ['damaged', text.replace('"days":', '"saved":[],"days":')],
  ['damaged', text.replace('}],"days"', '},],"days"')],
  ['damaged', text + text],
  ['damaged', edited({ saved: [{ ...makeSaved(1), ballast: Array(500_000).fill({}) }] })],
  ['damaged', `${text},`],
  ['damaged', edited({ days: undefined })],
  ['damaged', edited({ date: '2027-02-30' })],
  ['damaged', edited({ saved: [makeSaved(1), { ...makeSaved(2), id: 'en:3' }] })],
  [
    'damaged',
    edited({ saved: [{ ...makeSaved(1), card: makeCard(1, { sourceUrl: 'javascript:1' }) }] }),
  ],
  ['damaged', edited({ settings: { ...makeBackup().settings, interests: [], onboarded: false } })],
])('refusal %# is "%s"', (refusal, file) => {
  expect(readBackup(file)).toMatchObject({ refusal });
});

test('a damaged file is refused with the place of the damage', () => {
  const file = edited({ saved: [makeSaved(1), { ...makeSaved(2), savedAt: 'yesterday' }] });
  expect(readBackup(file)).toEqual({ refusal: 'damaged', field: 'saved.1.savedAt' });
});

test('no file is written beyond the size limit', () => {
  const card = makeCard(1, { lead: 'x'.repeat(MEGABYTE) });
  const tooMany = { length: BACKUP_BYTES.written / MEGABYTE + 1 };
  const saved = Array.from(tooMany, () => ({ ...makeSaved(1), card }));

  expect(writeBackup(makeBackup({ saved }))).toBeNull();
});

test('a file counts the highlights and lists that a reader would see', () => {
  const live = { stamp: 1, madeAt: 1, deleted: false };
  const passage = { ...live, kind: 'highlight', edit: 1, title: 'Weir', quote: makeQuote('A.', 0) };
  const highlights = ['a/one', 'a/two', 'b/one'].map((id) => ({
    ...passage,
    id: `en:1#${id}`,
    note: id,
  }));
  const lists = [
    ...['Space', 'space', 'Sea'].map((name, n) => ({ ...live, kind: 'list', id: `${n}`, name })),
    { kind: 'list', id: 'gone', stamp: 1, deleted: true },
  ];

  const { counts } = readBackup(backupText({ highlights, lists })).backup;
  expect(counts).toMatchObject({ saved: 2, highlights: 2, lists: 2 });
});
