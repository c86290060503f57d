import { localDate } from '@learning-feed/core/model/calendar';
import { keyOf } from '@learning-feed/core/sync/rows';
import fc from 'fast-check';
import { makeCard } from '../../../../core/test/cards';
import { makeDay, makeRecent, makeSaved } from '../../../../core/test/rows';
import {
  createPhone,
  freezeTime,
  HOUR,
  MINUTE,
  passTime,
  type Phone,
} from '../../../test/accountRig';
import { laterRelease, updated } from '../../../test/laterRelease';
import { createPromises, rowsOn } from '../../../test/promises';

const RUNS = Number(process.env.SYNC_RUNS ?? 8);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const ADDRESSES = ['first@example.com', 'second@example.com'];

const ODDS = {
  save: 5,
  finish: 3,
  glance: 3,
  remove: 5,
  count: 1,
  stick: 1,
  sync: 6,
  loseReplies: 1,
  signIn: 4,
  lend: 1,
  signOut: 1,
  restart: 1,
};

const step = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ODDS).map(([action, weight]) => ({
        weight,
        arbitrary: fc.constant(action),
      })),
    ),
    device: fc.nat(2),
    pageId: fc.integer({ min: 1, max: 3 }),
    address: fc.constantFrom(ADDRESSES[0], ...ADDRESSES),
    answer: fc.constantFrom('merge', 'fresh', 'backOut'),
  }),
);

type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

interface Device {
  phone: Phone;
  /** The address that its reading was done for. Nobody's at first, and anybody's once a stranger has backed out. */
  readFor: string;
}

const sorted = (phone: Phone) => rowsOn(phone).sort((a, b) => keyOf(a).localeCompare(keyOf(b)));

async function play(steps: Step[]) {
  freezeTime();
  const server = await laterRelease.startRealServer({ now: () => Date.now() });
  const promised = Object.fromEntries(ADDRESSES.map((address) => [address, createPromises()]));
  const devices: Device[] = [createPhone, laterRelease.createPhone, laterRelease.createPhone].map(
    (create) => ({ phone: create(server), readFor: 'nobody' }),
  );
  const [older] = devices;
  let edits = 0;

  async function sync({ phone, readFor }: Device) {
    const before = rowsOn(phone);
    await phone.syncNow();
    if (phone.session().user) promised[readFor].noteSynced(before);
  }

  async function signIn(device: Device, address: string, answer: Step['answer']) {
    const { phone, readFor } = device;
    const isAsked = readFor !== 'nobody' && readFor !== address;
    const brought = isAsked && answer === 'fresh' ? [] : rowsOn(phone);
    await phone.session().signOut();
    // An address gets only so many codes a day.
    passTime(6 * HOUR);
    await phone.signIn(address);

    if (isAsked && answer === 'backOut') {
      device.readFor = 'anybody';
      return phone.session().signOut();
    }
    if (isAsked) phone.session().takeOver(answer);
    await phone.syncNow();

    device.readFor = address;
    promised[address].allow(brought.filter((row) => !row.deleted));
    promised[address].noteSynced(brought);
  }

  async function take({ action, device: index, pageId, address, answer }: Step) {
    const device = devices[index];
    const { phone } = device;
    const card = makeCard(pageId, { title: `Edit ${++edits}` });

    function edit(row) {
      expect(phone.replica.edit(row)).toBe(true);
      const stored = phone.replica.get(row.kind, row.id);
      promised[device.readFor]?.allow([row.deleted ? stored : row]);
      if (row.deleted) promised[device.readFor]?.noteRemoval(stored);
    }

    const actions = {
      save: () => edit({ ...makeSaved(pageId), card }),
      finish: () => edit({ ...makeRecent(pageId), card, progress: 1, counted: true }),
      glance: () => edit({ ...makeRecent(pageId), card, progress: 0.1 }),
      remove() {
        for (const { kind, id, deleted } of rowsOn(phone))
          if (id === card.id && !deleted) edit({ kind, id, deleted: true });
      },
      count: () => edit(makeDay(localDate(Date.now(), 0), [edits])),
      stick: () => device === older || edit({ kind: 'sticker', id: `${pageId}`, text: card.title }),
      sync: () => sync(device),
      async loseReplies() {
        const { network } = phone;
        phone.network = (_route, send) => send().then(() => Promise.reject(new TypeError()));
        await phone.syncNow();
        phone.network = network;
      },
      signIn: () => signIn(device, address, answer),
      async lend() {
        const [owner, guest] = device.readFor === ADDRESSES[0] ? ADDRESSES : ADDRESSES.toReversed();
        await signIn(device, guest, 'backOut');
        actions.remove();
        actions.glance();
        await signIn(device, owner, answer);
      },
      signOut: () => phone.session().signOut(),
      restart: () => phone.restart(),
    };
    passTime(MINUTE);
    await actions[action]();
  }

  try {
    for (const each of steps) await take(each);

    older.phone = updated(older.phone, server);
    for (const device of [...devices, ...devices]) await sync(device);

    for (const address of ADDRESSES) {
      const newcomer = { phone: laterRelease.createPhone(server), readFor: 'nobody' };
      devices.push(newcomer);
      await signIn(newcomer, address, 'fresh');

      promised[address].expectKeptOn(newcomer.phone);
      for (const { phone } of devices.filter(
        (each) => each.phone.session().user?.address === address,
      ))
        expect(sorted(phone)).toEqual(sorted(newcomer.phone));
    }
  } finally {
    devices.forEach(({ phone }) => phone.stop());
    await server.close();
  }
}

test(
  `no save is lost, no read undone and no row crosses unasked, in ${RUNS} runs of joining and changing accounts with one older app`,
  async () => {
    const steps = fc.array(step, { minLength: 20, maxLength: 80, size: 'max' });

    await fc.assert(fc.asyncProperty(steps, play), { seed: SEED, numRuns: RUNS });
  },
  60_000 + RUNS * 1000,
);
