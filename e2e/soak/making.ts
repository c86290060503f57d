import { CARDS_PER_QUESTION } from '../../app/src/stores/feed/questionPage';
import { DAY_MS } from '../../core/src/model/calendar';
import { fits, rowsOf } from './checks';
import type { Sight } from './sight';
import type { Visitor } from './visitor';
import type { Ways } from './ways';

export const MADE_KINDS = ['save', 'entry', 'highlight', 'path', 'review'] as const;

/** For each kind of belonging, a move that makes one and sometimes takes it back. */
export function makingMoves(visitor: Visitor, ways: Ways) {
  const { sight, expectSoon, messages: t } = visitor;
  const { random, hand, anyOf, anyText, pause, skip, goTo, openNextCard } = ways;

  const shows = (name: string) => sight().controls.some((control) => control.name === name);
  const sometimes = (share: number, act: () => Promise<unknown>) => random() < share && act();
  const maybeUndo = () => sometimes(0.6, () => hand.tap(t().common.undo));

  async function swipeSideways() {
    await goTo('Feed');
    await hand.press('ArrowDown');
    if (!shows(t().feed.notInterested)) return;

    const { title } = sight().feed!;
    await hand.swipeCard(150);
    await expectSoon(
      (now) => rowsOf(now, 'saved').some(({ card }) => card.title === title),
      `A swipe did not save "${title}"`,
    );
    if (random() < 0.7) return;

    await hand.swipeCard(-150);
    await expectSoon(({ muted }) => muted.includes(title), `A swipe did not dismiss "${title}"`);
    await maybeUndo();
  }

  async function addToList() {
    const { lists, save } = t().library;
    await goTo('Feed');
    await hand.press('ArrowDown');
    if (!(await hand.tap(save)) || !(await hand.tap(lists.addTo))) return;

    await pause();
    await sometimes(0.6, () => hand.tap(lists.newList));
    if (await hand.type(anyText())) await hand.tap(lists.create);
    else await hand.tapAny(({ role }) => role === 'checkbox');
    await hand.tap(lists.done);
    if (random() < 0.6) return;

    await goTo('Library');
    const names = rowsOf(sight(), 'list').map(({ name }) => name);
    await hand.tapAny(({ name }) => names.some((list) => name.startsWith(list)));
    await hand.tapAny(({ name }) => names.map(t().library.optionsFor).includes(name));
    await pause();
    await hand.tap(anyOf([lists.delete, lists.rename]));
    if (await hand.type(anyText())) await hand.press('Enter');
    await maybeUndo();
  }

  async function highlight() {
    const { actions, saveNote, takeNext } = t().highlight;
    await openNextCard();
    await hand.turnWheel(300);
    await pause();
    if (!(await hand.holdSentence())) return;

    await sometimes(0.3, () => hand.tap(takeNext.spoken));
    await sometimes(0.7, () => hand.type(anyText()));
    await anyOf([
      () => hand.tap(actions.highlight),
      () => hand.tap(actions.askLater),
      () => hand.tap(saveNote),
      () => hand.tap(t().common.back),
      () => hand.press('Escape'),
      async () => {},
    ])();
    if (random() < 0.7 || !(await hand.holdSentence())) return;

    await hand.tap(actions.remove);
    await maybeUndo();
  }

  async function followSubject() {
    const { path } = t();
    await openNextCard();
    if (!(await hand.tap(path.follow))) return;

    await pause();
    await anyOf([
      async () => {
        await hand.tapAny(({ name }) => name === path.readNext || fits(name, path.startWith));
        await pause();
        await skip(61_000);
      },
      async () => {
        if (await hand.tap(path.edit)) await ways.wander();
        await maybeUndo();
      },
      async () => {
        await goTo('Feed');
        await hand.tapAny(({ name }) => sight().paths.some(({ title }) => name.includes(title)));
        await hand.press('ArrowDown', 2);
      },
    ])();
  }

  async function answerInFeed() {
    const { quiz } = t();
    const isAnswer = ({ group }: Sight['controls'][number]) => group === quiz.options;
    const answers = (now: Sight) =>
      rowsOf(now, 'review').reduce((sum, { timesAsked }) => sum + timesAsked, 0);

    await openNextCard();
    await skip(61_000);
    await goTo('Feed');
    await skip(DAY_MS);
    for (let turn = 0; turn <= CARDS_PER_QUESTION && !sight().controls.some(isAnswer); turn++) {
      await hand.press('ArrowDown');
    }

    const earlier = answers(sight());
    await sometimes(0.2, () => hand.swipeCard(anyOf([150, -150])));
    const isAnswered = sight().controls.some(({ name }) => fits(name, quiz.option.right));
    if (!sight().feed || isAnswered || !(await hand.tapAny(isAnswer))) return;

    await expectSoon((now) => answers(now) > earlier, 'An answer in the feed was not stored');
    await sometimes(0.3, () => hand.tap(anyOf([quiz.drop, quiz.stop])));
    await maybeUndo();
  }

  return {
    save: swipeSideways,
    entry: addToList,
    highlight,
    path: followSubject,
    review: answerInFeed,
  };
}
