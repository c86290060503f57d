import { categoryOfTopic, TOPICS } from '@learning-feed/core/model/topic';
import { makeDay } from '../../../../core/test/rows';
import { createCannedContent, makeCandidate } from '../../../test/cannedContent';
import { openFeed, pass } from '../../../test/feedReader';

const HOUR = 3_600_000;

function relaunch(reader, options = {}) {
  reader.stop();
  return openFeed({ disk: reader.disk, wikipedia: reader.wikipedia, ...options });
}

describe('a relaunch', () => {
  test('opens on the same card, with thirty above it and no more stored', async () => {
    const first = openFeed();
    const passed = await first.swipe(80);

    const { state, cards, current, disk } = relaunch(first);

    expect(current()).toEqual(first.current());
    expect(cards().slice(0, state().position)).toEqual(passed.slice(-30));
    expect(disk.openStore('placeCards').keys()).toHaveLength(31);
  });

  test('opens on a card that the reader had gone far back to', async () => {
    const first = openFeed();
    const passed = await first.swipe(80);
    first.state().turnTo(3);

    expect(await relaunch(first).swipe(5)).toEqual(passed.slice(3, 8));
  });

  test("opens on the day's closing page if the reader was there, as during its quiz", async () => {
    const first = openFeed();
    await first.swipe(2);
    const { today } = first.device.getState();
    first.replica.mergePulled([makeDay(today, [1, 2, 3, 4, 5])]);
    first.state().turnBy(1);

    const second = relaunch(first);
    await second.look();
    const kinds = second.state().pages.map(({ kind }) => kind);
    expect([second.state().position, kinds.indexOf('day'), kinds.lastIndexOf('day')]).toEqual([
      3, 3, 3,
    ]);

    second.state().turnBy(1);
    const third = relaunch(second);
    expect(await third.look()).toEqual(second.current());
    expect(third.state().pages.map(({ kind }) => kind)).not.toContain('day');
  });

  test('keeps the filter, and the place under All too', async () => {
    const first = openFeed();
    await first.swipe(3);
    const underAll = first.current();
    first.state().setFilter('nature');
    await first.swipe(5);

    const { state, current } = relaunch(first);
    expect([state().filter, current()]).toEqual(['nature', first.current()]);

    state().setFilter(null);
    expect(current()).toEqual(underAll);
  });

  test('from the end of the feed opens on the last card', async () => {
    const first = openFeed();
    await first.look();
    first.device.setState({ online: false });
    const passed = await first.swipe(Infinity);

    expect(relaunch(first, { online: false }).current()).toEqual(passed.at(-1));
  });
});

test.each([
  ['filter', ({ state }, away) => state().setFilter(away ? 'nature' : null)],
  [
    'language',
    ({ settings }, away) => settings.getState().update({ language: away ? 'tr' : 'en' }),
  ],
])('another %s and back loses none of the cards seen', async (_, go) => {
  const reader = openFeed();
  const seen = [...(await reader.swipe(50)), reader.current()];

  go(reader, true);
  await reader.swipe(4);
  const away = reader.current();
  go(reader, false);

  expect(reader.cards().slice(0, reader.state().position + 1)).toEqual(seen);
  go(reader, true);
  expect(reader.current()).toBe(away);
});

describe.each([
  ['a relaunch', relaunch],
  ['a return to the app', (reader) => (reader.device.setState({ inFront: true }), reader)],
])('%s', (_, comeBack) => {
  async function awayFor(hours, cardsBack = 0) {
    const reader = openFeed();
    const seen = [...(await reader.swipe(6)), reader.current()];
    reader.state().turnBy(-cardsBack);
    const left = reader.current();

    reader.device.setState({ inFront: false });
    await pass(hours * HOUR);
    reader.device.setState({ online: true });
    return { ...comeBack(reader), seen, left };
  }

  test('after five hours shows the card that was left', async () => {
    const { current, left } = await awayFor(5);
    expect(current()).toEqual(left);
  });

  test.each([0, 4])('after a night shows a fresh card below one left %i back', async (back) => {
    const { state, current, seen, left } = await awayFor(8, back);
    expect(seen.map(({ key }) => key)).not.toContain(current().key);

    state().turnBy(-1);
    expect(current()).toEqual(left);
  });
});

test('starting fresh leaves no place behind', async () => {
  const first = openFeed();
  await first.swipe(5);
  first.state().setFilter('nature');
  await first.swipe(5);
  first.state().setVisible(false);

  first.storage.wipeAccount();
  first.state().setFilter('nature');

  expect(first.state().position).toBe(0);
  expect(first.disk.openStore('placeCards').keys()).toEqual([]);
});

test.each([null, 'sports'])(
  'a small Wikipedia under filter %s can be gone round again and again, less what is muted',
  async (filter) => {
    const none = async () => [];
    const wikipedia = createCannedContent({
      byTopic: async (lang, { topic }) =>
        [1, 2, 3, 4].map((id) =>
          makeCandidate(10 * TOPICS.indexOf(topic) + id, {
            topic,
            category: categoryOfTopic(topic),
          }),
        ),
      byTitles: none,
      similar: none,
      random: async () => makeCandidate(1),
    });
    let reader = openFeed({ wikipedia });
    reader.state().setFilter(filter);
    reader.state().dismiss((await reader.look()).key);
    const round = async () => (await reader.swipe(Infinity)).map(({ key }) => key).sort();

    const first = await round();
    expect(first).toHaveLength(filter ? 3 : 4 * TOPICS.length - 1);

    for (const relaunches of [false, true]) {
      if (relaunches) await (reader = relaunch(reader)).swipe(Infinity);
      expect(reader.state().status).toBe('exhausted');

      reader.state().goRoundAgain();
      expect(await round()).toEqual(first);
    }
  },
);
