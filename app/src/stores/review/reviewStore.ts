import { localDate, type CalendarDate } from '@learning-feed/core/model/calendar';
import { answered, enrol, missedInQuiz, type Review } from '@learning-feed/core/review/review';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';

interface ReviewState {
  /** Rises with each change, since the reviews themselves are read only when asked for. */
  revision: number;
  /** The same array until a review changes. The first call reads them all: keep it out of launch. */
  reviews(): readonly Review[];
  noteAnswer(id: string, right: boolean): void;
  noteQuizMiss(id: string): void;
}

export type ReviewStore = StoreApi<ReviewState>;

interface Needs {
  services: Services;
  storage: Storage;
  device: DeviceStore;
  replica: Replica;
}

/** Keeps a review for every counted read, whether it was made here, synced or imported. */
export function createReviewStore({ services, storage, device, replica }: Needs): ReviewStore {
  const { clock } = services;
  const table = storage.backedUp('reviews');
  const keep = (review: Review): boolean => table.write(review.card.id, review);
  const today = (): CalendarDate => device.getState().today;

  function publish(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function revise(id: string, change: (review: Review) => Review): void {
    const review = table.read(id);
    if (!review) return;

    keep(change(review));
    publish();
  }

  function enrolIfCounted(id: string): void {
    const read = replica.get('recent', id);
    if (!read || read.deleted || !read.counted || table.read(id)) return;

    // Another device's clock may have been ahead.
    const readAt = Math.min(read.readAt, clock.now());
    keep(enrol(read.card, localDate(readAt, clock.utcOffset())));
  }

  const store = createStore<ReviewState>(() => ({
    revision: 0,
    reviews: table.readAll,

    noteAnswer: (id, right) =>
      revise(id, (review) => answered(review, { at: clock.now(), right }, today())),
    noteQuizMiss: (id) => revise(id, (review) => missedInQuiz(review, clock.now(), today())),
  }));

  replica.subscribe(({ kind, ids }) => {
    if (kind !== 'recent') return;
    ids.forEach(enrolIfCounted);
    publish();
  });
  table.onImport(publish);
  storage.onWipe(publish);

  return store;
}
