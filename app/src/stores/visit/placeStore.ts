import type { Block } from '@learning-feed/core/article/model';
import { readingMinutes } from '@learning-feed/core/article/reading';
import { joinCoverage, shareRead, type Coverage } from '@learning-feed/core/reading/coverage';
import { lineAt } from '@learning-feed/core/reading/landmarks';
import type { Line, Position } from '@learning-feed/core/reading/line';
import { SHARE_THAT_COUNTS, type Sight } from '@learning-feed/core/reading/visit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Places } from './places';

/** A reader who scrolls past this many blocks has chosen not to go back to the last place. */
const BLOCKS_THAT_DECLINE = 15;

/** What the screen shows of a whole article. `top` is null while that is the title. */
export interface View {
  blocks: readonly Block[];
  top: Position | null;
  sight: Sight;
}

interface PlaceState {
  /** Null until all of the body is there. */
  view: View | null;
  /** The last visit's line, until it is gone to or declined. So long it stays the stored place. */
  lastLine: Line | null;
  see(view: View): void;
  dropLastLine(): void;
  /** Stores the place, with what this visit has read. Gives the share that is read in all. */
  keep(read: Coverage): number;
}

export type PlaceStore = StoreApi<PlaceState>;

export function minutesLeft({ blocks, top, sight }: View): number {
  return sight.progress < 1 ? readingMinutes(blocks, top?.block) : 0;
}

/** The reader's place in one open article. */
export function createPlaceStore(places: Places, id: string): PlaceStore {
  let blocksScrolled = 0;

  return createStore<PlaceState>((set, get) => ({
    view: null,
    lastLine: places.of(id).line,
    dropLastLine: () => set({ lastLine: null }),

    see(view) {
      const before = get().view;
      if (before && view.sight.cause === 'scroll') {
        blocksScrolled += (view.top?.block ?? 0) - (before.top?.block ?? 0);
      }
      set(blocksScrolled < BLOCKS_THAT_DECLINE ? { view } : { view, lastLine: null });
    },

    keep(readNow) {
      const { view, lastLine } = get();
      const stored = places.of(id);
      const read = joinCoverage(stored.read, readNow);
      if (!view) return shareRead(read);

      // An article that was read to its end opens at the top again.
      const { blocks, top, sight } = view;
      const finished = sight.progress >= 1 && shareRead(read) >= SHARE_THAT_COUNTS;

      if (lastLine && !finished) {
        places.keep(id, { line: stored.line, minutes: stored.minutes, read });
      } else {
        const line = top && !finished ? lineAt(blocks, top) : null;
        const minutes = { whole: readingMinutes(blocks), left: minutesLeft(view) };
        places.keep(id, { line, minutes, read });
      }
      return shareRead(read);
    },
  }));
}
