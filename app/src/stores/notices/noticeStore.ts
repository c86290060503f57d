import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Messages } from '../../i18n/en';

interface Notice {
  text(t: Messages): string;
  /** What was acted on, such as an article's title, which tells one Undo from the next. */
  subject?: string;
  undo?(): void;
  /** A next step, shown beside Undo. */
  offer?: { label(t: Messages): string; take(): void };
}

interface NoticeState {
  notice: Notice | null;
  /** The notices that it covers and that can still be undone, the newest first. */
  covered: Notice[];
  show(notice: Notice): void;
  /** The notice's time is up. If its Undo went unused, those that it covers go with it. */
  expire(): void;
  /** Undoes the notice, and shows the one before it. */
  undo(): void;
  takeOffer(): void;
  clear(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

const MOST_COVERED = 19;

/** The one brief message on screen. Acts in quick succession are undone one by one, the last first. */
export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set, get) => {
    const showFirst = ([notice, ...covered]: Notice[]): void =>
      set({ notice: notice ?? null, covered });

    return {
      notice: null,
      covered: [],
      clear: () => showFirst([]),

      show(next) {
        const { notice, covered } = get();
        const undoable = notice?.undo ? [notice, ...covered] : covered;
        showFirst([next, ...undoable.slice(0, MOST_COVERED)]);
      },

      expire() {
        const { notice, covered } = get();
        showFirst(notice?.undo ? [] : covered);
      },

      undo() {
        const { notice, covered } = get();
        showFirst(covered);
        notice?.undo?.();
      },

      takeOffer() {
        const { notice, expire } = get();
        expire();
        notice?.offer?.take();
      },
    };
  });
}
