import { UNREAD } from '@learning-feed/core/reading/coverage';
import { lineAt } from '@learning-feed/core/reading/landmarks';
import { act, renderHook } from '@testing-library/react-native';
import { blocksOf } from '../../../../../core/test/articles';
import { createPlaceStore } from '../../../stores/visit/placeStore';
import { useRows } from './useRows';
import { useStart } from './useStart';

const LINE = { block: 9, share: 0.5 };
const BLOCKS = blocksOf(
  Array.from({ length: 30 }, (_, n) => `<p id="p${n}">Passage ${n}</p>`).join(''),
);

const bodyOf = (parsed: number) => ({
  status: 'parsing',
  topics: [],
  blocks: BLOCKS.slice(0, parsed),
});

function reopen(anchor: string | null = null) {
  const scroller = { jumpTo: jest.fn(), release: jest.fn() };
  const stored = { line: lineAt(BLOCKS, LINE), read: UNREAD, minutes: null };
  const place = createPlaceStore({ of: () => stored }, 'en:1');

  function useReader(body) {
    const rows = useRows(body, scroller);
    return { letGo: rows.letGo, offered: useStart(anchor, body, place, rows) };
  }
  return {
    jumps: scroller.jumpTo.mock.calls,
    ...renderHook(useReader, { initialProps: bodyOf(5) }),
  };
}

test('a reopened article goes to its line whenever more is parsed, until the reader scrolls', () => {
  const { jumps, result, rerender } = reopen();
  expect(jumps).toEqual([]);

  rerender(bodyOf(11));
  rerender(bodyOf(20));
  act(() => result.current.letGo());
  rerender(bodyOf(30));

  expect(jumps).toEqual([[LINE], [LINE]]);
  expect(result.current.offered).toBeNull();
});

test('a reader who scrolls while it loads is offered the line instead', () => {
  const { jumps, result, rerender } = reopen();

  act(() => result.current.letGo());
  rerender(bodyOf(20));

  expect(jumps).toEqual([]);
  expect(result.current.offered).toEqual(LINE);
});

test("a link's anchor comes before the line", () => {
  const { jumps, result, rerender } = reopen('p15');

  rerender(bodyOf(11));
  rerender(bodyOf(20));

  expect(jumps).toEqual([[{ block: 15, share: 0 }]]);
  expect(result.current.offered).toEqual(LINE);
});
