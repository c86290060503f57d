import { createCannedContent, makeCandidate } from '../../../test/cannedContent';
import { openFeed, pass } from '../../../test/feedReader';

describe('dwell', () => {
  async function onFirstCard() {
    const reader = openFeed();
    const { category } = (await reader.look()).card;
    const start = reader.learned().weights[category];
    return {
      ...reader,
      gain: () => Number((reader.learned().weights[category] - start).toFixed(2)),
    };
  }

  test.each([
    [4000, 0],
    [4001, 0.02],
  ])('%i ms on a card adds %d', async (ms, expected) => {
    const { swipe, gain } = await onFirstCard();
    await swipe(1, ms);
    expect(gain()).toBe(expected);
  });

  test('counts once, however often the reader comes back', async () => {
    const { swipe, state, gain } = await onFirstCard();
    await swipe(1, 5000);
    state().turnTo(0);
    await swipe(1, 5000);
    expect(gain()).toBe(0.02);
  });

  test('stops under another screen and in the background, and neither is a skip', async () => {
    const { state, device, learned } = await onFirstCard();
    const before = learned();

    state().setVisible(false);
    await pass(60_000);
    state().setVisible(true);
    device.setState({ inFront: false });
    await pass(60_000);
    device.setState({ inFront: true });
    state().turnTo(1);

    expect(learned()).toBe(before);
  });
});

describe('Not interested', () => {
  test('removes the card, mutes it, costs 0.15, and starts the next card’s dwell', async () => {
    const { state, cards, look, current, learned } = openFeed();
    state().setFilter('sports');
    const { card } = await look();

    await pass(6000);
    state().dismiss(card.id);
    expect(cards().map((item) => item.card)).not.toContain(card);
    expect(current()).toBeDefined();
    expect(learned()).toMatchObject({ weights: { sports: 0.45 }, mutedTitles: [card.title] });

    await pass(4500);
    state().turnTo(1);
    expect(learned().weights.sports).toBe(0.47);
  });

  test('is undone exactly, and only once', async () => {
    const { state, cards, swipe, current, learned, undo } = openFeed();
    await swipe(3, 5000);
    const [item, profile] = [current(), learned()];

    state().dismiss(item.card.id);
    await pass(4500);
    undo();
    undo();

    expect(state().position).toBe(3);
    expect(cards().filter(({ card }) => card === item.card)).toEqual([item]);
    expect(current()).toEqual(item);
    expect(learned()).toEqual(profile);
  });

  test('undone after a language switch, returns in its own language', async () => {
    const { state, cards, look, settings, learned, undo } = openFeed();
    const { card } = await look();
    state().dismiss(card.id);

    settings.getState().update({ language: 'tr' });
    await look();
    undo();

    expect(cards().filter(({ card }) => card.lang !== 'tr')).toEqual([]);
    expect(learned().mutedTitles).toEqual([]);

    settings.getState().update({ language: 'en' });
    expect((await look()).card).toBe(card);
  });

  test('undone after a filter tap, is on screen again', async () => {
    const { state, swipe, current, undo } = openFeed();
    await swipe(2);
    const page = current();

    state().dismiss(page.key);
    state().setFilter('nature');
    await swipe(3);
    undo();

    expect(state()).toMatchObject({ filter: null, position: 2 });
    expect(current()).toEqual(page);
  });

  test('several times over, is undone card by card', async () => {
    const { state, cards, swipe, current, learned, undo } = openFeed();
    await swipe(1);
    const profile = learned();
    const dismissed = [1, 2, 3].map(() => {
      const page = current();
      state().dismiss(page.key);
      return page;
    });

    dismissed.forEach(() => undo());

    expect(cards().slice(1, 4)).toEqual(dismissed);
    expect(state().position).toBe(1);
    expect(learned()).toEqual(profile);
  });

  test('on a read article, ends the cards that came because of it', async () => {
    const { state, cards, swipe, look } = openFeed();
    const { card } = await look();
    const related = [9001, 9002, 9003, 9004, 9005].map((id) =>
      makeCandidate(id, { category: card.category }),
    );
    const isRelated = ({ reason }) => reason.kind === 'related';

    state().offerRelated(card, related);
    await swipe(7);
    expect(cards().slice(8).some(isRelated)).toBe(true);

    state().dismiss(card.id);
    await swipe(1);
    expect((await swipe(31)).filter(isRelated)).toEqual([]);
  });
});

describe('unmuting', () => {
  async function mutedBeforeRelaunch() {
    const first = openFeed();
    const page = await first.look();
    first.state().dismiss(page.key);
    await first.swipe(120);
    first.stop();
    return { ...openFeed({ disk: first.disk, online: false }), page };
  }

  test('brings the card back, offline and under a filter that it does not pass', async () => {
    const { state, look, page } = await mutedBeforeRelaunch();
    const left = await look();
    state().setFilter(page.card.category === 'nature' ? 'sports' : 'nature');

    state().unmute(page.card.title);
    expect(await look()).toEqual(page);

    state().turnBy(1);
    expect(await look()).toBe(left);
  });

  test('can be undone, and done again', async () => {
    const { state, look, undo, page } = await mutedBeforeRelaunch();
    const left = await look();

    state().unmute(page.card.title);
    await look();
    undo();
    expect(await look()).toBe(left);

    state().unmute(page.card.title);
    expect(await look()).toEqual(page);
  });

  test('fetches the card of a title that was muted elsewhere', async () => {
    const { card } = makeCandidate(9001);
    const { state, look, profile } = openFeed({
      wikipedia: createCannedContent({ summary: async () => card }),
    });
    profile.getState().dismiss(card);
    await look();

    state().unmute(card.title);
    expect((await look()).card).toBe(card);
  });
});
