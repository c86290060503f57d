import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Messages } from '../../i18n/en';

interface Notice {
  text(t: Messages): string;
  undo?(): void;
}

interface NoticeState {
  notice: Notice | null;
  show(notice: Notice): void;
  hide(): void;
  undo(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

/** The one brief message on screen. A newer one takes its place. */
export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set, get) => ({
    notice: null,
    show: (notice) => set({ notice }),
    hide: () => set({ notice: null }),
    undo() {
      const { notice, hide } = get();
      hide();
      notice?.undo?.();
    },
  }));
}
