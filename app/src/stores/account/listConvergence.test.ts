import { makeCard } from '../../../../core/test/cards';
import { startRealServer } from '../../../../server/test/realServer';
import { createPhone, freezeTime, HOUR, MINUTE, passTime } from '../../../test/accountRig';
import { createCatalogue } from '../library/catalogue';
import { createLengths } from '../library/lengths';
import { createListStore } from '../library/listStore';

function phoneWithLists(server) {
  const phone = createPhone(server);
  const catalogue = createCatalogue({ ...phone, lengths: createLengths(phone.storage) });
  const store = createListStore({ ...phone, catalogue }).getState();
  const { lists } = catalogue.getState();
  const named = (name: string) => lists().find((list) => list.name === name)!;

  return Object.assign(phone, {
    create: (name: string, n: number) => phone.save(n) && store.create(name, `en:${n}`),
    add: (name: string, n: number) => phone.save(n) && store.add(named(name), `en:${n}`),
    takeOut: (name: string, n: number) => store.takeOutWithUndo(named(name), makeCard(n)),
    rename: (name: string, next: string) => store.rename(named(name), next),
    delete: (name: string) => store.remove(named(name)),
    undo: () => phone.notices.getState().undo(),
    lists: () => lists().map(({ name, articleIds }) => `${name} ${[...articleIds].sort()}`),
  });
}

type Phone = ReturnType<typeof phoneWithLists>;

let server: Awaited<ReturnType<typeof startRealServer>>;
let phone: Phone;
let tablet: Phone;

async function expectAfterSync(...lists: string[]) {
  for (const device of [phone, tablet, phone]) await device.syncNow();
  passTime(MINUTE);
  expect([phone.lists(), tablet.lists()]).toEqual([lists, lists]);
}

beforeEach(async () => {
  freezeTime();
  server = await startRealServer({ now: () => Date.now() });
  phone = phoneWithLists(server);
  tablet = Object.assign(phoneWithLists(server), { skew: 3 * HOUR });

  for (const device of [phone, tablet]) await device.signIn();
  phone.create('Space', 1);
  await expectAfterSync('Space en:1');
});

afterEach(async () => {
  [phone, tablet].forEach((device) => device.stop());
  await server.close();
});

describe('two devices that were apart', () => {
  test('keep both additions to one list', async () => {
    phone.add('Space', 2);
    tablet.add('Space', 3);
    await expectAfterSync('Space en:1,en:2,en:3');
  });

  test('keep a rename and an addition, whichever came last', async () => {
    phone.rename('Space', 'Sky');
    tablet.add('Space', 2);
    await expectAfterSync('Sky en:1,en:2');

    phone.add('Sky', 3);
    tablet.rename('Sky', 'Stars');
    await expectAfterSync('Stars en:1,en:2,en:3');
  });

  test('keep an article that was added to a deleted list, and Undo finds it there', async () => {
    phone.delete('Space');
    tablet.add('Space', 2);
    await expectAfterSync();
    expect(phone.listed('saved')).toEqual([1, 2]);

    phone.undo();
    await expectAfterSync('Space en:1,en:2');
  });

  test('make one list of two with the same name, which then changes as one', async () => {
    phone.create('Sea', 2);
    tablet.create('SEA', 2);
    tablet.add('SEA', 3);
    await expectAfterSync('Sea en:2,en:3', 'Space en:1');

    phone.takeOut('Sea', 2);
    tablet.rename('Sea', 'Ocean');
    await expectAfterSync('Ocean en:3', 'Space en:1');

    phone.delete('Ocean');
    await expectAfterSync('Space en:1');
  });
});
