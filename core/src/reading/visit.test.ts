import { shareRead } from './coverage';
import { afterSight, afterTime, msUntilRead, nearnessOf, NEW_VISIT, type Sight } from './visit';

const scroll = (progress: number): Sight => ({
  progress,
  above: Math.max(progress - 0.1, 0),
  fitsOneScreen: false,
  cause: 'scroll',
});
const jump = (progress: number): Sight => ({ ...scroll(progress), cause: 'jump' });
const layout = (progress: number): Sight => ({ ...scroll(progress), cause: 'layout' });
const allOfIt: Sight = { progress: 1, above: 0, fitsOneScreen: true, cause: 'layout' };

/** The visit after these sights and these stretches of milliseconds. */
function visitAfter(...events: (Sight | number)[]) {
  let visit = NEW_VISIT;
  for (const event of events)
    visit = typeof event === 'number' ? afterTime(visit, event) : afterSight(visit, event);
  return visit;
}

const waitAfter = (...events: (Sight | number)[]) => msUntilRead(visitAfter(...events));

test('scrolling counts from 80%, and stays counted on the way back', () => {
  expect(waitAfter(layout(0.1), scroll(0.79))).toBe(60_000);
  expect(waitAfter(layout(0.1), scroll(0.8))).toBe(0);
  expect(waitAfter(scroll(0.85), scroll(0.2), jump(0))).toBe(0);
});

test('a jump past the mark does not count, nor does scrolling on from there', () => {
  expect(waitAfter(scroll(0.3), jump(0.9))).toBe(60_000);
  expect(waitAfter(scroll(0.3), jump(0.9), scroll(0.91), scroll(1))).toBe(60_000);
});

test('scrolling across the mark after a jump counts', () => {
  expect(waitAfter(jump(0.5), scroll(0.8))).toBe(0);
  expect(waitAfter(jump(0.9), scroll(0.6), scroll(0.85))).toBe(0);
});

test('a body that shows past the mark at once still has to be scrolled', () => {
  expect(waitAfter(layout(0.9))).toBe(60_000);
  expect(waitAfter(layout(0.9), scroll(0.95))).toBe(0);
});

test('sixty seconds count, also with nothing but the summary', () => {
  expect(waitAfter(40_000, 19_999)).toBe(1);
  expect(waitAfter(40_000, 20_000)).toBe(0);
});

test('a clock that is set back takes no time away', () => {
  expect(waitAfter(50_000, -3_600_000)).toBe(10_000);
});

test('a body that fits on one screen counts ten seconds after it shows, and not by scrolling', () => {
  expect(waitAfter(15_000, allOfIt, 4000, { ...allOfIt, cause: 'scroll' })).toBe(6000);
  expect(waitAfter(allOfIt, 10_000)).toBe(0);
  expect(waitAfter(55_000, allOfIt)).toBe(5000);
});

test('a body that no longer fits goes back to the minute', () => {
  expect(waitAfter(allOfIt, 5000, layout(0.7))).toBe(55_000);
});

test.each([
  ['opening', [layout(0.1)], 0],
  ['scrolling', [layout(0.1), scroll(0.3), scroll(0.63), scroll(0.2)], 0.63],
  ['a jump to the end', [layout(0.1), jump(1), scroll(1), 3000], 0],
  ['staying where a jump led', [layout(0.1), jump(1), 10_000], 0.1],
  ['scrolling on both sides of a jump', [layout(0.1), scroll(0.2), jump(0.7), scroll(0.9)], 0.5],
])('the share read after %s', (_deed, events, share) => {
  expect(shareRead(visitAfter(...events).read)).toBe(share);
});

test('nearness follows the time or the scrolling, whichever is further, but no jump past the mark', () => {
  expect(nearnessOf(visitAfter(scroll(0.4), 15_000))).toBe(0.5);
  expect(nearnessOf(visitAfter(scroll(0.4), 45_000))).toBe(0.75);
  expect(nearnessOf(visitAfter(jump(0.9), 15_000))).toBe(0.25);
});
