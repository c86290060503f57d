import { makeCard } from '../../test/cards';
import { makeQuote } from '../../test/quotes';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../test/rows';
import { QUOTE_LIMITS } from '../highlight/quote';
import { CARD_LIMITS } from '../model/card';
import { LONGEST_NOTE } from './kinds/highlight';
import { SYNC_LIMITS } from './protocol';
import { readRow } from './rows';

const read = (row: unknown) => readRow(row).value;

test.each([
  ['the card of another article', { ...makeSaved(1), card: makeCard(2) }],
  ['no card', { ...makeRecent(1), card: undefined }],
  ['progress past the end', { ...makeRecent(1), progress: 1.5 }],
  ['a stamp that is no time', { ...makeSaved(1), stamp: Number.MAX_SAFE_INTEGER }],
  ['a date that does not exist', makeDay('2027-02-30', [1])],
  ['more XP than a quiz pays', makeDay('2027-02-01', [1], { quizXp: 30 })],
])('a row with %s is invalid', (_fault, row) => {
  expect(readRow(row).outcome).toBe('damaged');
});

test.each([
  ['an unknown kind', { kind: 'toString', id: 'a' }],
  ['a later version', { ...makeSaved(1), version: 99 }],
  ['a later card', { ...makeSaved(1), card: { version: 99 } }],
])('a row with %s is newer', (_what, row) => {
  expect(readRow(row)).toEqual({ outcome: 'newer' });
});

test('a tombstone keeps no card, and no row keeps unknown fields', () => {
  expect(read({ ...makeSaved(1), deleted: true })).toEqual(makeTombstone('saved', 1));
  expect(read({ ...makeSaved(1), weights: { science: 1 } })).toEqual(makeSaved(1));
});

test('a day is read with its sets in order and a total that covers them', () => {
  const untidy = makeDay('2027-02-01', [], {
    articleIds: ['en:2', 'en:1', 'en:2'],
    categories: ['nature', 'nature'],
  });

  expect(read(untidy)).toEqual(makeDay('2027-02-01', [1, 2], { categories: ['nature'] }));
});

const escaped = (length: number, start = '') => start.padEnd(length, '\u0001');

test('a full batch of the longest highlights fits in a request', () => {
  const context = escaped(QUOTE_LIMITS.context);
  const row = {
    kind: 'highlight',
    id: 'en:1#key/writer',
    stamp: 1,
    edit: 1,
    deleted: false,
    title: escaped(CARD_LIMITS.title),
    quote: { ...makeQuote(escaped(QUOTE_LIMITS.text)), before: context, after: context },
    note: escaped(LONGEST_NOTE),
    madeAt: 1,
  };

  expect(read(row)).toEqual(row);
  expect(JSON.stringify(row).length * SYNC_LIMITS.pushRows).toBeLessThan(SYNC_LIMITS.pushBytes);
});

test('a full batch of the longest rows fits in a request', () => {
  const card = {
    ...makeCard(1),
    title: escaped(CARD_LIMITS.title),
    hook: escaped(CARD_LIMITS.hook),
    description: escaped(CARD_LIMITS.description),
    lead: escaped(CARD_LIMITS.lead),
    imageUrl: escaped(CARD_LIMITS.url, 'https://'),
    sourceUrl: escaped(CARD_LIMITS.url, 'https://en.wikipedia.org/'),
  };
  const changes = Array(SYNC_LIMITS.pushRows).fill(read({ ...makeRecent(1), card }));

  expect(changes[0].card).toEqual(card);
  expect(JSON.stringify({ changes }).length).toBeLessThan(SYNC_LIMITS.pushBytes);
});
