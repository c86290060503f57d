import { makeCard } from '../../../../core/test/cards';
import { seededRandom } from '../../../../core/test/random';
import { memoryDisk } from '../../../test/memory';
import { createStorage } from '../../storage/storage';
import { createMarks } from './marks';

const marksOn = (disk) =>
  createMarks(
    createStorage({ services: disk, lifetime: new AbortController().signal, onWriteFailure() {} }),
  );

test('of 70,000 ids, the last 20,000 survive a restart in short rows', () => {
  const disk = memoryDisk();
  const random = seededRandom(1);
  const cards = Array.from({ length: 70_000 }, (_, at) => ({
    lang: 'en',
    pageId: 800 * at + Math.ceil(800 * random()),
  }));
  const before = marksOn(disk);
  for (const card of cards) before.add('seen', card);

  const after = marksOn(disk);
  const rows = disk.openStore('seen');

  expect(cards.slice(-20_000).filter((card) => !after.has('seen', card))).toEqual([]);
  expect(Math.max(...rows.keys().map((key) => rows.get(key).length))).toBeLessThan(1300);
});

test('a mark holds for one id, language and kind', () => {
  const marks = marksOn(memoryDisk());
  marks.add('seen', makeCard(5090));

  expect(marks.add('seen', makeCard(5090))).toBe(false);
  expect(marks.has('seen', makeCard(509))).toBe(false);
  expect(marks.has('seen', makeCard(5090, { lang: 'tr' }))).toBe(false);
  expect(marks.has('save', makeCard(5090))).toBe(false);
});
