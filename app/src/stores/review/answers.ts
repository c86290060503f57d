import type { Question } from '@learning-feed/core/quiz/question';
import { dueBy } from '@learning-feed/core/review/due';
import type { Review } from '@learning-feed/core/review/review';
import {
  answered,
  answeredInQuiz,
  putOff,
  withoutQuestion,
} from '@learning-feed/core/review/schedule';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';
import type { RememberedArticles } from './rememberedArticles';
import type { ReviewList } from './reviewList';

/** A question as it is put to the reader. Only one of review moves a schedule on. */
export interface Asked extends Question {
  use: 'quiz' | 'review';
  reviewId: string;
}

export interface Answers {
  noteAnswer(question: Asked, right: boolean): void;
  /** "Bad question": it is never asked again, and a miss on it is taken back. */
  dropQuestion(question: Asked): void;
}

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  device: DeviceStore;
  list: ReviewList;
  remembered: RememberedArticles;
  onChange(): void;
}

interface BeforeMiss {
  question: Asked;
  review: Review | undefined;
  wasRemembered: boolean;
}

export function createAnswers(needs: Needs): Answers {
  const { services, storage, device, list, remembered, onChange } = needs;
  const misses = new Map<string, BeforeMiss>();
  storage.onWipe(() => misses.clear());

  return {
    noteAnswer(question, right) {
      const { reviewId, use, key, card } = question;
      const { today } = device.getState();
      const review = list.get(reviewId);

      if (right) misses.delete(reviewId);
      else misses.set(reviewId, { question, review, wasRemembered: remembered.has(reviewId) });

      if (reviewId === card.id) remembered.noteAnswer(card, right, services.clock.now());

      // A question that was answered elsewhere while it was on screen is only practice.
      const rule = review && use === 'review' && dueBy(today)(review) ? answered : answeredInQuiz;
      if (review) list.keep(rule(review, { key, right }, today));
      else list.noteAfterEnd(reviewId, right);
      onChange();
    },

    dropQuestion(question) {
      const { reviewId, use, key, card } = question;
      const { today } = device.getState();
      const miss = misses.get(reviewId);
      const before = miss?.question === question ? miss : undefined;
      if (before?.wasRemembered) {
        remembered.noteAnswer(card, true, services.clock.now());
        list.noteAfterEnd(reviewId, true);
      }

      const held = list.get(reviewId);
      if (held) {
        const review = withoutQuestion(before?.review ?? held, key);
        list.keep(use === 'review' && dueBy(today)(review) ? putOff(review, today) : review);
      }
      onChange();
    },
  };
}
