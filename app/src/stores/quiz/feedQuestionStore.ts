import { createStore, type StoreApi } from 'zustand/vanilla';
import { nextTurn } from '../../platform/inTurns';
import type { Storage } from '../../storage/storage';
import type { Asked } from '../review/answers';
import { loadAsking, questionSources, type SourceNeeds } from './questionSources';
import { afterDrop, type Choice } from './round';
import { noteChoice } from './roundMoves';

interface FeedQuestion {
  question: Asked;
  choice?: Choice;
}

interface FeedQuestionState {
  /** By the key of their pages. */
  questions: Readonly<Record<string, FeedQuestion>>;
  /** Only the first choice counts. */
  choose(pageKey: string, option: number): void;
  drop(pageKey: string): void;
}

export type FeedQuestionStore = StoreApi<FeedQuestionState>;

/** Holds a question, and the reader's answer, for each of the feed's question pages. */
export function createFeedQuestionStore(
  needs: SourceNeeds & { storage: Storage },
): FeedQuestionStore {
  const { storage, feed, review } = needs;

  function settle(pageKey: string, question: Asked, choice: Choice): void {
    store.setState(({ questions }) => ({
      questions: { ...questions, [pageKey]: { question, choice } },
    }));
  }

  async function matchPages(): Promise<void> {
    const { askReview } = await loadAsking();
    const held = store.getState().questions;
    const pages = feed.getState().pages.filter((page) => page.kind === 'question');
    const questions: Record<string, FeedQuestion> = {};

    for (const { key, reviewId } of pages) {
      const question = held[key]?.question ?? askReview(review, reviewId, questionSources(needs));
      if (question) questions[key] = held[key] ?? { question };
    }
    store.setState({ questions });

    // The feed takes back a page whose review turned out to have no question left.
    if (pages.some(({ key }) => !questions[key])) feed.getState().turnBy(0);
  }

  const store = createStore<FeedQuestionState>((_set, get) => ({
    questions: {},

    choose(pageKey, option) {
      const { question, choice } = get().questions[pageKey] ?? {};
      if (!question || choice !== undefined) return;

      noteChoice(needs, question, option);
      settle(pageKey, question, option);
    },

    drop(pageKey) {
      const { question, choice } = get().questions[pageKey] ?? {};
      if (!question) return;

      review.getState().dropQuestion(question);
      settle(pageKey, question, afterDrop(question, choice));
    },
  }));

  // A question takes a while to make, so the swipe that brings its page near is drawn first.
  feed.subscribe(({ pages, position }, before) => {
    const next = pages[position + 1];
    if (next?.kind === 'question' && !before.pages.includes(next)) void nextTurn().then(matchPages);
  });
  storage.onWipe(() => store.setState({ questions: {} }));

  return store;
}
