import { cachedTable } from './cachedTable';

function filledTable(count: number) {
  const rows = new Map<string, number>();
  const reads: string[] = [];
  const table = cachedTable<number>({
    read: (id) => (reads.push(id), rows.get(id)),
    readAll: () => [...rows.values()],
    ids: () => [...rows.keys()],
    write: (id, value) => Boolean(rows.set(id, value)),
    remove: (id) => rows.delete(id),
  });

  for (let row = 0; row < count; row += 1) table.write(String(row), row);
  return { table, reads };
}

test('rows that are used one by one do not all stay in memory', () => {
  const { table, reads } = filledTable(12_000);

  expect([table.read('11999'), table.read('0')]).toEqual([11_999, 0]);
  expect(reads).toEqual(['0']);
});

test('a table that is read whole stays whole', () => {
  const { table, reads } = filledTable(12_000);
  expect(table.readAll()).toHaveLength(12_000);

  reads.length = 0;
  table.write('more', -1);
  expect(table.readAll()).toHaveLength(12_001);
  expect(reads).toEqual([]);
});
