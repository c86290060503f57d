import type { Block } from '@learning-feed/core/article/model';
import { quoteOf } from '@learning-feed/core/highlight/findQuote';
import type { Highlight } from '@learning-feed/core/highlight/highlight';
import { resized, type Passage, type Resize } from '@learning-feed/core/highlight/passage';
import type { Quote } from '@learning-feed/core/highlight/quote';
import type { Card } from '@learning-feed/core/model/card';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LibraryStore } from '../library/libraryStore';
import type { NoticeStore } from '../notices/noticeStore';
import type { HighlightRefusal, HighlightStore } from './highlightStore';

export type SelectionProblem = HighlightRefusal | 'noQuestion' | 'longQuestion' | 'notCopied';

export interface Selection {
  card: Card;
  blocks: readonly Block[];
  passage: Passage;
  quote: Quote;
  /** The highlight that it is, as the reader last saw it stored. */
  stored: Highlight | null;
  lastResize: Resize | null;
}

interface SelectionState {
  selection: Selection | null;
  /** As it is typed. */
  note: string;
  problem: SelectionProblem | null;
  /** Closing was refused, and the reader is being asked whether to give the note up. */
  isConfirming: boolean;

  select(picked: Pick<Selection, 'card' | 'blocks' | 'passage' | 'stored'>): void;
  resize(how: Resize): void;
  type(note: string): void;
  /** Stores it as a highlight. Null, with a problem to show, when that is refused. */
  keep(): Highlight | null;
  /** Stores a note or a change to a highlight, if there is one. False when that is refused. */
  keepChanges(): boolean;
  /** Keeps the changes first. */
  close(): void;
  discard(): void;
  keepEditing(): void;
}

export type SelectionStore = StoreApi<SelectionState>;

interface Needs {
  highlights: HighlightStore;
  library: LibraryStore;
  notices: NoticeStore;
}

const NOTHING = { selection: null, note: '', problem: null, isConfirming: false };

/** The passage that the reader has picked in one open article, and the note being written on it. */
export function createSelectionStore({ highlights, library, notices }: Needs): SelectionStore {
  /** Another device's text may have arrived while this one was being typed. */
  function withArrivedNote(typed: string, stored: Highlight | null): string {
    const arrived = stored && highlights.getState().get(stored.id)?.note;
    if (!arrived || arrived === stored.note || arrived === typed.trim()) return typed;
    return typed.trim() === stored.note ? arrived : `${arrived}\n\n${typed}`;
  }

  return createStore<SelectionState>((set, get) => ({
    ...NOTHING,
    type: (note) => set({ note, problem: null }),
    discard: () => set(NOTHING),
    keepEditing: () => set({ isConfirming: false }),

    select(picked) {
      get().close();
      if (get().selection) return;

      const quote = picked.stored?.quote ?? quoteOf(picked.blocks, picked.passage);
      // Closing may have just changed it, and none is marked until the whole article is parsed.
      const isPicked = ({ id, quote: { text, before } }: Highlight): boolean =>
        picked.stored ? id === picked.stored.id : text === quote.text && before === quote.before;
      const stored = highlights.getState().of(picked.card.id).find(isPicked) ?? null;

      const selection = { ...picked, stored, quote: stored?.quote ?? quote, lastResize: null };
      set({ selection, note: stored?.note ?? '' });
    },

    resize(how) {
      const { selection } = get();
      const passage = selection && resized(selection.passage, how, selection.card.lang);
      if (!passage) return;

      const quote = quoteOf(selection.blocks, passage);
      set({ selection: { ...selection, passage, quote, lastResize: how }, problem: null });
    },

    keep() {
      const { selection } = get();
      if (!selection) return null;

      const { card, quote, stored } = selection;
      const wasSaved = library.getState().isSaved(card.id);
      const note = withArrivedNote(get().note, stored);
      const kept = highlights.getState().keep(card, { id: stored?.id, quote, note });

      if (typeof kept === 'string') {
        const latest = (stored && highlights.getState().get(stored.id)) ?? stored;
        set({ selection: { ...selection, stored: latest }, note, problem: kept });
        return null;
      }

      if (library.getState().isSaved(card.id) !== wasSaved)
        notices.getState().show({ text: (t) => t.highlight.savedArticle });
      set({ selection: { ...selection, stored: kept }, note, problem: null });
      return kept;
    },

    keepChanges() {
      const { selection, note, keep } = get();
      const stored = selection?.stored;
      const isResized = stored && stored.quote.text !== selection.quote.text;
      return (note.trim() === (stored?.note ?? '') && !isResized) || keep() !== null;
    },

    close: () => set(get().keepChanges() ? NOTHING : { isConfirming: true }),
  }));
}
