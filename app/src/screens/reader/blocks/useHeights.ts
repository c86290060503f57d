import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Heights {
  of(view: number): number;
  /** Of the views from `first` on, `count` of them. */
  total(first: number, count: number): number;
  measure(view: number): (event: LayoutChangeEvent) => void;
}

/** The heights of some views, by number. A hidden view keeps the height that it last had. */
export function useHeights(): Heights {
  const [heights, setHeights] = useState<Partial<Record<number, number>>>({});
  const of = (view: number): number => heights[view] ?? 0;

  return {
    of,

    total(first, count) {
      let total = 0;
      for (let view = first; view < first + count; view++) total += of(view);
      return total;
    },

    measure: (view) => (event) => {
      const { height } = event.nativeEvent.layout;
      if (height === 0) return;
      setHeights((known) => (known[view] === height ? known : { ...known, [view]: height }));
    },
  };
}
