import { act, renderHook } from '@testing-library/react-native';
import { blocksOf, LEAD } from '../../../../../core/test/articles';
import { useRows } from './useRows';

const LINE = { block: 9, share: 0.5 };

const bodyOf = (paragraphs: number) => ({
  status: 'parsing',
  topics: [],
  blocks: blocksOf(`<p>${LEAD}</p>`.repeat(paragraphs)),
});

test('a reopened article goes to its line whenever more is parsed, until the reader scrolls', () => {
  const scroller = { jumpTo: jest.fn(), release: jest.fn() };
  const { result, rerender } = renderHook((body) => useRows(body, scroller, () => LINE), {
    initialProps: bodyOf(5),
  });
  expect(scroller.jumpTo).not.toHaveBeenCalled();

  rerender(bodyOf(10));
  rerender(bodyOf(20));
  expect(scroller.jumpTo.mock.calls).toEqual([[LINE], [LINE]]);

  act(() => result.current.letGo());
  rerender(bodyOf(30));
  expect(scroller.jumpTo).toHaveBeenCalledTimes(2);
});
