import {
  articleIdOf,
  MOST_HIGHLIGHTS_IN_ARTICLE,
  type Highlight,
} from '@learning-feed/core/highlight/highlight';
import { QUOTE_LIMITS, type Quote } from '@learning-feed/core/highlight/quote';
import type { Card } from '@learning-feed/core/model/card';
import { passageReviewId } from '@learning-feed/core/review/review';
import { LONGEST_NOTE } from '@learning-feed/core/sync/kinds/highlight';
import { hashOf } from '@learning-feed/core/text/hash';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { LibraryStore } from '../library/libraryStore';
import type { NoticeStore } from '../notices/noticeStore';
import type { ReviewStore } from '../review/reviewStore';
import { createHighlightRows, type HighlightRows } from './highlightRows';

export type HighlightRefusal = 'longNote' | 'longQuote' | 'tooMany' | 'notStored';

interface Draft {
  /** Of the highlight to change. Without one, a new highlight is made. */
  id?: string;
  quote: Quote;
  note: string;
}

interface HighlightState extends Pick<HighlightRows, 'restore'> {
  /** Rises with each change, since highlights are read only when asked for. */
  revision: number;
  /** In reading order. It gives the same array until one of them changes. */
  of(articleId: string): readonly Highlight[];
  get(id: string): Highlight | undefined;
  /** A new highlight saves its article. */
  keep(card: Card, draft: Draft): Highlight | HighlightRefusal;
  /** Stops its review too, and offers Undo. */
  remove(id: string): boolean;
}

export type HighlightStore = StoreApi<HighlightState>;

interface Needs {
  services: Services;
  notices: NoticeStore;
  replica: Replica;
  library: LibraryStore;
  review: ReviewStore;
}

export function createHighlightStore(needs: Needs): HighlightStore {
  const { services, notices, library, review } = needs;
  const rows = createHighlightRows({ ...needs, onChange });

  function onChange(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  const get = (id: string): Highlight | undefined =>
    rows.of(articleIdOf(id)).find((highlight) => highlight.id === id);

  /** Made of its words, so that two devices that highlight one passage make one highlight. */
  function newId(card: Card, { before, text }: Quote): string {
    for (let key = hashOf(before + text); ; key += 1) {
      const id = passageReviewId(card.id, key.toString(36));
      if (!get(id)) return id;
    }
  }

  function keep(card: Card, { quote, ...draft }: Draft): Highlight | HighlightRefusal {
    const id = draft.id ?? newId(card, quote);
    const held = get(id);
    const note = draft.note.trim();

    if (note.length > LONGEST_NOTE) return 'longNote';
    if (quote.text.length > QUOTE_LIMITS.text) return 'longQuote';
    if (!held && rows.of(card.id).length >= MOST_HIGHLIGHTS_IN_ARTICLE) return 'tooMany';

    const madeAt = held?.madeAt ?? services.clock.now();
    if (!rows.write(id, { title: card.title, quote, note, madeAt })) return 'notStored';

    if (!held) library.getState().save(card);
    return get(id) ?? 'notStored';
  }

  function remove(id: string): boolean {
    const subject = get(id)?.quote.text;
    const restore = subject === undefined ? null : rows.erase(id);
    if (!restore) return false;

    const resumeReview = review.getState().stop(id);
    notices.getState().show({
      text: (t) => t.highlight.removed,
      subject,
      undo() {
        restore();
        resumeReview?.();
      },
    });
    return true;
  }

  const store = createStore<HighlightState>(() => ({
    revision: 0,
    of: rows.of,
    restore: rows.restore,
    get,
    keep,
    remove,
  }));

  return store;
}
