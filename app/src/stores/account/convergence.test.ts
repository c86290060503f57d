import { localDate } from '@learning-feed/core/model/calendar';
import { CATEGORIES } from '@learning-feed/core/model/category';
import { countRead, emptyDay, scoreQuiz } from '@learning-feed/core/progress/day';
import fc from 'fast-check';
import { makeCard } from '../../../../core/test/cards';
import { ROW_VERSIONS } from '../../../../core/test/rowVersions';
import { startRealServer } from '../../../../server/test/realServer';
import {
  createPhone,
  EIGHT_YEARS,
  freezeTime,
  HOUR,
  MINUTE,
  passTime,
  settle,
  type Phone,
} from '../../../test/accountRig';
import { createEditLog } from '../../../test/editLog';
import { createFaultyNetwork, FATES } from '../../../test/faultyNetwork';
import { memoryDisk } from '../../../test/memory';
import { createNoteLog } from '../../../test/noteLog';

const RUNS = Number(process.env.SYNC_RUNS ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);

// A clock 40 days slow writes days whose ids the server blanks at once.
const skew = fc.constantFrom(0, -2 * HOUR, 3 * HOUR, 23 * HOUR, -40 * 24 * HOUR);
const skews = fc.tuple(fc.oneof(skew, fc.constant(EIGHT_YEARS)), skew, skew);

const ODDS = {
  put: 50,
  remove: 30,
  count: 30,
  quiz: 6,
  editAnyKind: 30,
  rewriteNote: 25,
  removeHighlight: 5,
  binge: 1,
  sync: 60,
  carry: 80,
  wait: 10,
  restart: 8,
  crash: 12,
  backUp: 3,
  restore: 5,
};
const ACTIONS = Object.entries(ODDS).flatMap(([action, odds]) =>
  Array<keyof typeof ODDS>(odds).fill(action as keyof typeof ODDS),
);

// The log follows saves, reads and days. Of the other kinds, the devices must only agree.
const OTHER_ROWS = Object.entries(ROW_VERSIONS)
  .filter(([kind]) => !['saved', 'recent', 'day'].includes(kind))
  .map(([, versions]) => versions);

const step = fc.noBias(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    device: fc.nat(2),
    kind: fc.constantFrom('saved', 'recent'),
    n: fc.nat(59),
    row: fc.oneof(fc.constant(null), ...OTHER_ROWS),
    fate: fc.constantFrom(...FATES),
  }),
);

type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;
type Server = Awaited<ReturnType<typeof startRealServer>>;

/** A phone that can be made to die between any two writes. */
function mortalPhone(server: Server) {
  const disk = memoryDisk();
  const life = { writesLeft: Infinity };
  Object.defineProperty(disk, 'full', { get: () => life.writesLeft-- <= 0 });
  return Object.assign(createPhone(server, { openStore: disk.openStore }), { life });
}

async function play(clocks: number[], steps: Step[]) {
  freezeTime();
  const server = await startRealServer({ now: () => Date.now() });
  const phones = clocks.map((ms) => Object.assign(mortalPhone(server), { skew: ms }));
  const network = createFaultyNetwork();
  const log = createEditLog();
  const notes = createNoteLog();
  const backups: Awaited<ReturnType<Server['backup']>>[] = [];

  function editDay(phone: Phone, change: (day) => unknown) {
    const date = localDate(phone.services.clock.now(), 0);
    const day = change(phone.replica.get('day', date) ?? emptyDay(date));
    if (day && phone.replica.edit(day)) log.noteDay(day);
  }

  async function take({ action, device, kind, n, row, fate }: Step) {
    const phone = phones[device]!;
    const pageId = 1 + (n % 3);
    const put = kind === 'saved' ? phone.save : phone.read;

    async function sync(requests: number) {
      void phone.syncNow();
      for (let count = 0; count < requests; count++) await network.deliverFor(phone);
    }

    async function restart() {
      phone.restart();
      await network.cutOff(phone);
    }

    const actions = {
      put: () => log.note(phone, kind, pageId, (title) => put(pageId, makeCard(pageId, { title }))),
      remove: () => log.note(phone, kind, pageId, () => phone.remove(kind, pageId)),
      count: () =>
        editDay(
          phone,
          (day) =>
            countRead(day, { id: `en:${1 + (n % 9)}`, category: CATEGORIES[n % 9] ?? null })?.day,
        ),
      quiz: () => editDay(phone, (day) => scoreQuiz(day, n % 6)),
      editAnyKind: () => row && expect(phone.replica.edit(row)).toBe(true),
      rewriteNote: () => notes.rewrite(phone),
      removeHighlight: () => notes.remove(phone),
      // More than a batch, a page and the recent cap.
      binge() {
        for (let id = 100 + n; id < 310 + n; id++)
          log.note(phone, 'recent', id, (title) => phone.read(id, makeCard(id, { title })));
      },
      sync: () => sync(n % 5),
      carry: () => network.carry(n, fate),
      wait: () => passTime(n * MINUTE),
      restart,
      async crash() {
        phone.life.writesLeft = n % 8;
        await sync(4);
        phone.life.writesLeft = Infinity;
        await restart();
      },
      backUp: async () => backups.push(await server.backup()),
      restore: () => server.restore(backups.at(-1)!),
    };
    await actions[action]();
    await settle();
  }

  try {
    for (const phone of phones) await phone.signIn();
    backups.push(await server.backup());
    phones.forEach(network.connect);

    for (const each of steps) await take(each);

    await network.heal();
    for (const phone of [...phones, ...phones]) await phone.syncNow();
    const newcomer = createPhone(server);
    await newcomer.signIn();

    for (const phone of phones) {
      expect(phone.session().user).not.toBeNull();
      expect(phone.replica.unsent()).toEqual({ pending: [], refused: [] });
    }
    log.expectEveryEditOn([newcomer, ...phones]);
    notes.expectEveryTextOn([newcomer, ...phones]);
  } finally {
    phones.forEach((phone) => phone.stop());
    for (const database of [server, ...backups]) await database.close();
  }
}

test(
  `three devices end equal, with every edit, in ${RUNS} runs of wrong clocks, bad networks, crashes and restores`,
  async () => {
    const steps = fc.array(step, { maxLength: 100, size: 'max' });

    await fc.assert(fc.asyncProperty(skews, steps, play), { seed: SEED, numRuns: RUNS });
  },
  60_000 + RUNS * 1000,
);
