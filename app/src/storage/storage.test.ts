import * as v from 'valibot';
import { memoryDisk } from '../../test/memory';
import { createStorage } from './storage';

function open() {
  const disk = memoryDisk();
  const lifetime = new AbortController();
  const onWriteFailure = jest.fn();
  const storage = createStorage({ services: disk, lifetime: lifetime.signal, onWriteFailure });
  return {
    disk,
    lifetime,
    onWriteFailure,
    storage,
    days: storage.table('days', { owner: 'account', version: 1, schema: v.number() }),
  };
}

test.each(['{"vers', 'null', '{"version":1,"value":"five"}', '{"version":2,"value":5}'])(
  'the unreadable row %s hides no other, and is kept aside when its key is needed',
  (text) => {
    const { disk, days } = open();
    days.write('good', 3);
    disk.openStore('days').set('bad', text);
    expect(days.readAll()).toEqual([3]);

    days.write('bad', 4);
    const aside = disk.openStore('unreadable');
    expect(aside.keys().map(aside.get)).toEqual([text]);
    expect(days.read('bad')).toBe(4);
  },
);

test('a failed write is reported, and leaves the old value', () => {
  const { disk, days, onWriteFailure } = open();
  days.write('a', 1);
  disk.full = true;

  expect(days.write('a', 2)).toBe(false);
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
  expect(days.read('a')).toBe(1);
});

test('a late reply cannot write after the data is cleared', () => {
  const { storage, days, lifetime } = open();
  days.write('a', 1);
  lifetime.abort();
  storage.clear();

  days.write('b', 2);
  expect(days.ids()).toEqual([]);
});

test.each(['five', Infinity])('%s, which would be gone after a restart, is refused', (value) => {
  const { days, onWriteFailure } = open();
  days.write('a', 1);

  expect(days.write('a', value)).toBe(false);
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
  expect(days.read('a')).toBe(1);
});

test('a wipe takes what belongs to the account, from the disk and from memory', () => {
  const { disk, storage, days } = open();
  const text = { version: 1, schema: v.string() };
  const notes = storage.cachedTable('notes', { owner: 'account', ...text });
  disk.openStore('days').set('a', 'torn');
  days.write('a', 1);
  notes.write('a', 'mine');
  storage.record('lastSearch', { owner: 'account', ...text }).write('lichen');
  storage.record('theme', { owner: 'device', ...text }).write('dark');
  const listener = jest.fn(notes.readAll);
  storage.onWipe(listener);

  storage.wipeAccount();
  expect(disk.contents()).toEqual(['records/theme={"version":1,"value":"dark"}']);
  expect(listener).toHaveReturnedWith([]);
});
