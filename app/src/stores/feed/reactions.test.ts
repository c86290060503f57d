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
    state().show(0);
    await swipe(1, 5000);
    expect(gain()).toBe(0.02);
  });

  test('stops under another screen and in the background, and neither is a skip', async () => {
    const { state, device, learned } = await onFirstCard();
    const before = learned();

    state().leave();
    await pass(60_000);
    state().show(0);
    device.setState({ inFront: false });
    await pass(60_000);
    device.setState({ inFront: true });
    state().show(1);

    expect(learned()).toBe(before);
  });
});

describe('Not interested', () => {
  test('removes the card, mutes it, costs 0.15, and starts the next card’s dwell', async () => {
    const { state, look, current, learned } = openFeed();
    state().setFilter('sports');
    const { card } = await look();

    await pass(6000);
    state().dismiss(card.id);
    expect(state().items.map((item) => item.card)).not.toContain(card);
    expect(current()).toBeDefined();
    expect(learned()).toMatchObject({ weights: { sports: 0.45 }, mutedTitles: [card.title] });

    await pass(4500);
    state().show(1);
    expect(learned().weights.sports).toBe(0.47);
  });

  test('is undone exactly, and only once', async () => {
    const { state, swipe, current, learned } = openFeed();
    await swipe(3, 5000);
    const [item, profile] = [current(), learned()];

    const undo = state().dismiss(item.card.id);
    await pass(4500);
    undo();
    undo();

    expect(state().index).toBe(3);
    expect(state().items.filter(({ card }) => card === item.card)).toEqual([item]);
    expect(current()).toEqual(item);
    expect(learned()).toEqual(profile);
  });

  test('undone after a language switch, brings no foreign card back', async () => {
    const { state, look, settings, learned } = openFeed();
    const undo = state().dismiss((await look()).card.id);

    settings.getState().update({ language: 'tr' });
    await look();
    undo();

    expect(state().items.filter(({ card }) => card.lang !== 'tr')).toEqual([]);
    expect(learned().mutedTitles).toEqual([]);
  });
});
