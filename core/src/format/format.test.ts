import * as v from 'valibot';
import { readFormat, selfVersioned, upgradeOf } from './format';

const note = {
  version: 3 as const,
  schema: v.object({ text: v.string(), words: v.number(), pinned: v.boolean() }),
  upgrades: {
    2: upgradeOf({ text: v.string() }, ({ text }) => ({ words: text.split(' ').length })),
    3: upgradeOf({}, () => ({ pinned: false })),
  },
};

test.each([
  [1, { text: 'a b' }],
  [2, { text: 'a b', words: 2 }],
  [3, { text: 'a b', words: 2, pinned: false }],
])('version %i takes the steps that follow it', (version, stored) => {
  expect(readFormat(note, version, stored)).toEqual({
    outcome: 'read',
    value: { text: 'a b', words: 2, pinned: false },
  });
});

test.each([
  ['a later version', 4, {}, { outcome: 'newer' }],
  ['no version', undefined, {}, { outcome: 'damaged', field: 'version' }],
  ['a version that never was', 0, { text: 'a' }, { outcome: 'damaged', field: 'version' }],
  ['what a step cannot take', 1, { text: 5 }, { outcome: 'damaged' }],
  ['a wrong field', 2, { text: 'a', words: 'one' }, { outcome: 'damaged', field: 'words' }],
])('%s is not read', (_name, version, stored, reading) => {
  expect(readFormat(note, version, stored)).toEqual(reading);
});

describe('inside a container that stays at version 1', () => {
  const folder = { version: 1, schema: v.object({ notes: v.array(selfVersioned(note)) }) };
  const open = (stored: unknown) => readFormat(folder, 1, { notes: [stored] });

  test('an older part is upgraded, and only once', () => {
    const upgraded = { version: 3, text: 'a b', words: 2, pinned: false };
    const pinned = { ...upgraded, pinned: true };

    expect(open({ text: 'a b' })).toEqual({ outcome: 'read', value: { notes: [upgraded] } });
    expect(open(pinned)).toEqual({ outcome: 'read', value: { notes: [pinned] } });
  });

  test('a newer part makes the whole newer, and a wrong one is named', () => {
    expect(open({ version: 4 })).toEqual({ outcome: 'newer' });
    expect(open({ version: 3, text: 5 })).toEqual({ outcome: 'damaged', field: 'notes.0.text' });
    expect(open(null)).toEqual({ outcome: 'damaged', field: 'notes.0' });
  });
});
