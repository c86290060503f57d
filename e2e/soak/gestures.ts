import type { Random } from '../../core/src/model/random';
import { pick } from '../../dev/wikipedia/seeded';
import type { Sight } from './sight';
import type { Visitor } from './visitor';

type Control = Sight['controls'][number];

const DOUBLE_TAP_SHARE = 0.3;
const LONGEST_HOLD_MS = 2000;
const MIDDLE = { x: 195, y: 380 };

/** Single gestures, each one step. One whose control is not on screen does nothing and gives false. */
export function createHand(
  { page, step, sight, waitFor, ledger, messages }: Visitor,
  random: Random,
) {
  const { mouse, keyboard } = page;

  async function onAny(
    wanted: (control: Control) => boolean,
    verb: string,
    act: (control: Control) => Promise<void>,
  ) {
    const controls = sight().controls.filter(wanted);
    if (controls.length === 0) return false;

    const control = pick(controls, random);
    await step(`${verb} "${control.name}"`, () => act(control));
    return true;
  }

  function tapAny(wanted: (control: Control) => boolean) {
    return random() < DOUBLE_TAP_SHARE
      ? onAny(wanted, 'double tap', ({ x, y }) => mouse.dblclick(x, y))
      : onAny(wanted, 'tap', ({ x, y }) => mouse.click(x, y));
  }

  async function drag({ x, y }: typeof MIDDLE, right: number, down: number) {
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x + right, y + down, { steps: 4 });
    await mouse.up();
  }

  return {
    tapAny,
    tap: (name: string) => tapAny((control) => control.name === name),

    press: (key: string, times = 1) =>
      step(`press ${key} × ${times}`, async () => {
        for (let count = 0; count < times; count++) await keyboard.press(key);
      }),

    swipe: (up: number) => step(`swipe up by ${up}`, () => drag(MIDDLE, 0, -up)),

    swipeCard: (right: number) => step(`swipe right by ${right}`, () => drag(MIDDLE, right, 0)),

    async holdSentence() {
      if (sight().sentences.length === 0) return false;

      const { x, y } = pick(sight().sentences, random);
      await step('hold a sentence', async () => {
        await mouse.move(x, y);
        await mouse.down();
        await waitFor(({ notes }) => notes.length > 0, LONGEST_HOLD_MS);
        await mouse.up();
      });
      return true;
    },

    tapWhileTurning: () =>
      onAny(
        () => true,
        'turn the page and at once tap',
        ({ x, y }) => keyboard.press('ArrowDown').then(() => mouse.click(x, y)),
      ),

    swipeAside: () =>
      onAny(
        // This button's name does not say which row a swipe on it gives up.
        ({ role, name }) => role === 'button' && name !== messages().library.highlights.options,
        'swipe aside',
        (control) => {
          ledger.giveUp(control.name);
          return drag(control, -160, 0);
        },
      ),

    turnWheel: (pixels: number) =>
      step(`turn the wheel by ${pixels}`, async () => {
        await mouse.move(MIDDLE.x, MIDDLE.y);
        await mouse.wheel(0, pixels);
      }),

    type: (text: string) =>
      onAny(
        ({ role }) => role === 'input' || role === 'textarea',
        `type "${text}" into`,
        async ({ x, y }) => {
          await mouse.click(x, y);
          await keyboard.press('ControlOrMeta+a');
          await keyboard.insertText(text);
        },
      ),
  };
}
