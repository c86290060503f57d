import { makeRecent } from '../../../../core/test/rows';
import { openFeed, pass } from '../../../test/feedReader';

function feedWithReviewsDue(count: number, options = {}) {
  const feed = openFeed(options);
  const readAt = Date.parse('2020-01-01');
  feed.replica.mergePulled(
    Array.from({ length: count }, (_, index) => ({
      ...makeRecent(9e6 + index, readAt),
      counted: true,
    })),
  );

  /** Swipes so many times, and gives the places of the questions that the feed then holds. */
  async function turn(times: number, step = 1) {
    await feed.look();
    for (let done = 0; done < times; done++) {
      feed.state().turnBy(step);
      await pass(500);
    }
    return feed.state().pages.flatMap(({ kind }, place) => (kind === 'question' ? place : []));
  }

  return { ...feed, turn };
}

test('a question follows eight cards, and one that is swiped past stays due without returning', async () => {
  const feed = feedWithReviewsDue(2);

  expect(await feed.turn(30)).toEqual([8, 17]);
  expect(feed.review.getState().plan().due).toHaveLength(2);
});

test('going back over cards brings the next question no nearer', async () => {
  const feed = feedWithReviewsDue(5);
  await feed.turn(10);
  await feed.turn(10, -1);

  expect(await feed.turn(15)).toEqual([8]);
  expect(await feed.turn(1)).toEqual([8, 17]);
});

test('questions can be turned off', async () => {
  const feed = feedWithReviewsDue(2, { settings: { hideQuestions: true } });
  expect(await feed.turn(12)).toEqual([]);
});

test('sessions of three swipes meet each question once, eight new cards apart', async () => {
  let feed = feedWithReviewsDue(3);
  const met = new Map([[(await feed.look()).key, 'card']]);

  for (let swipe = 1; swipe <= 45; swipe++) {
    await feed.turn(1);
    const { key, kind } = feed.state().pages[feed.state().position];
    met.set(kind === 'card' ? key : `swipe ${swipe}`, kind);
    if (swipe % 3 > 0) continue;

    feed.stop();
    feed = feedWithReviewsDue(0, { disk: feed.disk, wikipedia: feed.wikipedia });
  }

  const places = [...met.values()].flatMap((kind, place) => (kind === 'question' ? place : []));
  expect(places).toEqual([8, 17, 26]);
});
