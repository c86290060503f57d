import { addDays, DAY_MS } from '@learning-feed/core/model/calendar';
import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import { beyondCap } from '@learning-feed/core/sync/retention';
import { makeCard } from '../../../core/test/cards';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../../core/test/rows';
import { NOON, refusal } from '../apiClient';
import { eachServer } from './eachServer';

const TODAY = '2027-05-20';

const numbered = <T>(length: number, make: (n: number) => T) =>
  Array.from({ length }, (_, index) => make(index + 1));

eachServer(({ api, newAddress }) => {
  let reader;

  beforeEach(async () => {
    reader = await api.signIn(newAddress());
  });

  const stored = async () => (await api.pullAll(reader)).rows;

  async function pushAll(rows: unknown[]) {
    for (let start = 0; start < rows.length; start += SYNC_LIMITS.pushRows) {
      const reply = await api.push(reader, rows.slice(start, start + SYNC_LIMITS.pushRows));
      expect(reply).toEqual({ status: 200, body: { refused: [], serverTime: NOON } });
    }
  }

  test('every kind of row comes back as it was sent, in the order of arrival', async () => {
    const title = `'); drop table saved; -- \u0000 \ud83d "İğ" \\ 🌍`;
    const rows = [
      { ...makeRecent(1, NOON), progress: 0.1 + 0.2, counted: true },
      makeDay(TODAY, [1, 2], { categories: ['history', 'science'], quizXp: 0 }),
      { ...makeSaved(1, NOON), card: { ...makeCard(1), title } },
      makeTombstone('recent', 2),
      makeDay(addDays(TODAY, -1), []),
      makeTombstone('saved', 2),
    ];

    await pushAll(rows);
    expect(await stored()).toEqual(rows);
  });

  test('a cursor brings what arrived after it, however old its stamp', async () => {
    const empty = await api.pullAll(reader);
    await pushAll([makeSaved(1, NOON)]);
    const first = await api.pullAll(reader, empty.cursor);
    await pushAll([makeSaved(2, NOON - DAY_MS)]);

    expect(first.rows).toEqual([makeSaved(1, NOON)]);
    expect((await api.pullAll(reader, first.cursor)).rows).toEqual([makeSaved(2, NOON - DAY_MS)]);
  });

  test('a push that is repeated or outdated changes nothing', async () => {
    const rows = [makeSaved(1, 20), makeRecent(1, 20), makeDay(TODAY, [1, 2])];
    await pushAll(rows);
    const { cursor } = await api.pullAll(reader);

    await pushAll([...rows, makeSaved(1, 10), makeDay(TODAY, [1])]);
    expect(await api.pullAll(reader, cursor)).toEqual({ rows: [], cursor });
  });

  test('a removal outlasts a stale device, and yields to a later save', async () => {
    await pushAll([makeSaved(1, 10), makeTombstone('saved', 1, 20), makeSaved(1, 15)]);
    await pushAll([makeSaved(1, 20)]);
    expect(await stored()).toEqual([makeTombstone('saved', 1, 20)]);

    await pushAll([makeSaved(1, 21)]);
    expect(await stored()).toEqual([makeSaved(1, 21)]);
  });

  test('three reads on a phone and two on a tablet make five, even when sent at once', async () => {
    await Promise.all([
      pushAll([makeDay(TODAY, [1, 2, 3], { categories: ['science'], quizXp: 15 })]),
      pushAll([makeDay(TODAY, [4, 5], { categories: ['nature'] })]),
    ]);

    expect(await stored()).toEqual([
      makeDay(TODAY, [1, 2, 3, 4, 5], { categories: ['nature', 'science'], quizXp: 15 }),
    ]);
  });

  test('pages lose no row, not even one that changes between them', async () => {
    const count = SYNC_LIMITS.pullRows + 30;
    const rows = numbered(count, (n) => (n % 3 ? makeSaved(n) : makeRecent(n)));
    await pushAll(rows);

    const { body: page } = await api.pull(reader);
    expect(page).toMatchObject({ changes: rows.slice(0, SYNC_LIMITS.pullRows), more: true });

    await pushAll([makeSaved(1, 2000)]);
    const rest = await api.pullAll(reader, page.cursor);
    expect(rest.rows).toEqual([...rows.slice(SYNC_LIMITS.pullRows), makeSaved(1, 2000)]);
  });

  test('a bad row is refused by its place, and blocks no other', async () => {
    const { body } = await api.push(reader, [
      makeSaved(1),
      null,
      { ...makeSaved(2), card: makeCard(2, { hook: 'x'.repeat(161) }) },
      { kind: 'profile', id: 'en:3', weights: { science: 1 } },
      makeDay('2027-02-30', [1]),
      makeSaved(4),
    ]);

    expect(body.refused).toEqual([1, 2, 3, 4].map((index) => ({ index, reason: 'invalid' })));
    expect(await stored()).toEqual([makeSaved(1), makeSaved(4)]);
  });

  test('a stamp more than a day ahead is refused, and the reply says what time it is', async () => {
    const [nearly, beyond] = [makeSaved(1, NOON + DAY_MS), makeSaved(2, NOON + DAY_MS + 1)];
    const { body } = await api.push(reader, [nearly, beyond]);

    expect(body).toEqual({ refused: [{ index: 1, reason: 'future_stamp' }], serverTime: NOON });
    expect(await stored()).toEqual([nearly]);
  });

  test('only the newest 200 recent rows are kept, tombstones included', async () => {
    const rows = numbered(205, (n) => (n % 10 ? makeRecent(n, n) : makeTombstone('recent', n, n)));

    await pushAll([...rows, rows[0]]);
    expect(await stored()).toEqual(rows.slice(5));
  });

  test('of recent rows with one stamp, it drops those that a device drops', async () => {
    const rows = numbered(220, (n) => ({
      ...makeTombstone('recent', n),
      id: `${n % 2 ? 'en' : 'tr'}:${n}`,
    }));
    const dropped = beyondCap('recent', rows);

    await pushAll(rows);
    expect(await stored()).toEqual(rows.filter((row) => !dropped.includes(row)));
  });

  test('a day older than thirty days keeps its totals and loses its articles', async () => {
    const [old, young] = [makeDay(addDays(TODAY, -31), [1, 2]), makeDay(addDays(TODAY, -30), [3])];

    await pushAll([old, young]);
    expect(await stored()).toEqual([{ ...old, articleIds: [], articlesRead: 2 }, young]);
  });

  test('one account never reads or writes the rows of another', async () => {
    const own = [makeSaved(1, 10), makeRecent(1, 10), makeDay(TODAY, [1])];
    await pushAll(own);

    const other = await api.signIn(newAddress());
    const theirs = [makeSaved(1, 5), makeTombstone('recent', 1, 99), makeDay(TODAY, [2])];
    const changes = theirs.map((row) => ({ ...row, userId: reader.userId }));
    await api.send('POST', '/sync', { changes, userId: reader.userId }, other);

    const { body } = await api.send('GET', `/sync?userId=${reader.userId}`, undefined, other);
    expect(body.changes).toEqual(theirs);
    await api.deleteAccount(other);
    expect(await stored()).toEqual(own);
  });

  test('a batch past the limit is refused whole', async () => {
    const rows = numbered(SYNC_LIMITS.pushRows + 1, makeSaved);

    expect(await api.push(reader, rows)).toEqual(refusal(413, 'batch_too_large'));
    expect(await stored()).toEqual([]);
  });
});
