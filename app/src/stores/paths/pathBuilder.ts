import type { Card } from '@learning-feed/core/model/card';
import type { Chosen } from '@learning-feed/core/path/choose';
import {
  articleIdsOf,
  grown,
  NEW_PATH,
  PATH_LENGTH,
  PATH_LIMITS,
  type Path,
} from '@learning-feed/core/path/path';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import { later } from '../../platform/later';
import type { Storage } from '../../storage/storage';
import type { FindNeeds } from './findSteps';
import type { PathStore } from './pathStore';
import { keepStepCopies } from './stepCopies';

const loadFinder = later(() => import('./findSteps'));

export type PathProblem = 'thin' | 'noMore' | 'tooMany' | 'offline' | 'unreachable' | 'unsaved';

/** The search for a path's steps. It is under way while it has no problem. */
export interface Attempt {
  subject: Card;
  problem: PathProblem | null;
}

interface BuilderState {
  /** By the subject's id. One that succeeds leaves nothing here. */
  attempts: Readonly<Record<string, Attempt | undefined>>;
  follow(subject: Card): Promise<void>;
  goDeeper(pathId: string): Promise<void>;
}

export type PathBuilder = StoreApi<BuilderState>;

interface Needs extends FindNeeds {
  storage: Storage;
  device: DeviceStore;
  paths: PathStore;
}

type Work = (subject: Card, signal: AbortSignal) => Promise<PathProblem | null>;

export function createPathBuilder(needs: Needs): PathBuilder {
  const { services, storage, device, paths } = needs;
  const { pathOf, cardOf, stepCards, keep } = paths.getState();

  function add(path: Path, { steps, nearby, passed }: Chosen): PathProblem | null {
    const longer = grown(path, {
      steps: steps.map(({ id }) => ({ id, read: false })),
      nearby: nearby.map(({ id }) => id),
      passed,
    });
    const isNew = ({ id }: Card): boolean => articleIdsOf(longer).includes(id) && !cardOf(id);
    return keep(longer, [...steps, ...nearby].filter(isNew)) ? null : 'unsaved';
  }

  const begin: Work = async (card, signal) => {
    if (paths.getState().paths.length >= PATH_LIMITS.paths) return 'tooMany';

    const { findSteps } = await loadFinder();
    const found = await findSteps(needs, card, { ...NEW_PATH, steps: [], passed: [] }, signal);
    if (signal.aborted) return null;
    if (!found || found.steps.length < NEW_PATH.atLeast) return 'thin';

    const { id, lang, title } = card;
    const followedAt = services.clock.now();
    return add(
      { id, lang, title, followedAt, steps: [], nearby: [], passed: [] },
      { ...found, steps: [found.subject, ...found.steps] },
    );
  };

  const deepen: Work = async (subject, signal) => {
    const before = pathOf(subject.id);
    if (!before) return null;

    const count = Math.min(PATH_LENGTH, PATH_LIMITS.steps - before.steps.length);
    const wanted = { steps: stepCards(before), passed: before.passed, count, atLeast: 0 };
    const { findSteps } = await loadFinder();
    const found = await findSteps(needs, subject, wanted, signal);

    // The reader may have changed the path meanwhile, or left it.
    const path = pathOf(subject.id);
    if (!path || signal.aborted) return null;
    return found?.steps.length ? add(path, found) : 'noMore';
  };

  async function attempt(subject: Card, work: Work): Promise<void> {
    if (store.getState().attempts[subject.id]?.problem === null) return;

    const signal = storage.untilWipe();
    const note = (state?: Attempt): void =>
      store.setState(({ attempts }) => ({ attempts: { ...attempts, [subject.id]: state } }));

    note({ subject, problem: null });
    const problem = await work(subject, signal).catch((): PathProblem =>
      device.getState().online === false ? 'offline' : 'unreachable',
    );
    if (!signal.aborted) note(problem ? { subject, problem } : undefined);
  }

  const store = createStore<BuilderState>(() => ({
    attempts: {},

    async follow(subject) {
      if (!pathOf(subject.id)) await attempt(subject, begin);
    },

    async goDeeper(pathId) {
      const subject = cardOf(pathId);
      if (subject) await attempt(subject, deepen);
    },
  }));

  keepStepCopies(needs);
  storage.onWipe(() => store.setState({ attempts: {} }));

  return store;
}
