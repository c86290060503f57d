import type { Card } from '@learning-feed/core/model/card';
import { boostOf, boostSchema, withoutBoost } from '@learning-feed/core/taste/boost';
import {
  joinMuted,
  profileSchema,
  afterReaction,
  startingProfile,
  type Profile,
} from '@learning-feed/core/taste/profile';
import { forget, type Look, type Reaction } from '@learning-feed/core/taste/taste';
import { followInterests } from '@learning-feed/core/taste/weights';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';
import type { SettingsStore } from '../settings/settingsStore';
import { SIGNALS, type Marks, type Signal } from './marks';
import { createProfileHistory, type Change } from './profileHistory';

type Undo = () => void;

interface ProfileState extends Profile {
  /** Each signal counts once for a card, wherever the reader came upon it. */
  signal(card: Card, signal: Signal): void;
  /** Takes back what saving the card added. Saving it again counts again. */
  unsave(card: Card): void;
  /** Tells how long a feed card held the reader. */
  noteLook(card: Card, look: Look): void;
  dismiss(card: Card): Undo;
  /** Drops one like or dislike, by its key in `leaningsOf(taste)`. */
  forget(key: string): Undo;
  unmute(title: string): Undo;
  /** Back to the weights of the chosen interests, with nothing learned or muted. */
  reset(): void;
  exportProfile(): Profile;
  /** Takes a backup's weights and taste, and joins the muted titles. Import its settings first. */
  importProfile(imported: Profile): void;
}

export type ProfileStore = StoreApi<ProfileState>;

interface Needs {
  storage: Storage;
  settings: SettingsStore;
  device: DeviceStore;
  marks: Marks;
  services: Pick<Services, 'clock'>;
}

/** The taste is the one large record, so mere looks store it only this often, and on leaving. */
const LOOKS_PER_WRITE = 10;

export function createProfileStore({
  services,
  storage,
  settings,
  device,
  marks,
}: Needs): ProfileStore {
  const { entries } = profileSchema;
  const records = {
    weights: storage.record('weights', { owner: 'account', version: 1, schema: entries.weights }),
    mutedTitles: storage.record('mutedTitles', {
      owner: 'account',
      version: 1,
      schema: entries.mutedTitles,
    }),
    taste: storage.record('taste', { owner: 'account', version: 1, schema: entries.taste }),
    updatedAt: storage.record('profileUpdatedAt', {
      owner: 'account',
      version: 1,
      schema: entries.updatedAt,
    }),
  };
  const boosts = storage.table('saveBoosts', { owner: 'account', version: 1, schema: boostSchema });

  const fresh = (): Profile => startingProfile(settings.getState().interests);
  const history = createProfileHistory({
    weights: records.weights.read() ?? fresh().weights,
    mutedTitles: records.mutedTitles.read() ?? fresh().mutedTitles,
    taste: records.taste.read() ?? fresh().taste,
    updatedAt: records.updatedAt.read() ?? fresh().updatedAt,
  });
  let unstoredLooks = 0;

  function reacting(card: Card, reaction: Reaction): Change {
    const { interests } = settings.getState();
    return (held) => afterReaction(held, card, reaction, interests);
  }

  function storeTaste(): void {
    records.taste.write(history.current().taste);
    unstoredLooks = 0;
  }

  function publish(): void {
    const profile = history.current();
    const { weights, mutedTitles } = store.getState();
    if (profile.weights !== weights) records.weights.write(profile.weights);
    if (profile.mutedTitles !== mutedTitles) records.mutedTitles.write(profile.mutedTitles);
    records.updatedAt.write(profile.updatedAt);
    store.setState(profile);
  }

  function commit(change: Change, at = services.clock.now()): void {
    history.apply(change, at);
    storeTaste();
    publish();
  }

  /** The saves so far had no part in the profile that this brings, so they have nothing to take back. */
  function replace(change: Change, at?: number): void {
    boosts.ids().forEach(boosts.remove);
    commit(change, at);
  }

  function undoable(change: Change): Undo {
    commit(change);
    return () => {
      history.undo(change);
      storeTaste();
      publish();
    };
  }

  const store = createStore<ProfileState>(() => ({
    ...history.current(),

    signal(card, signal) {
      if (!marks.add(signal, card)) return;

      const before = history.current();
      commit(reacting(card, signal));
      if (signal === 'save') boosts.write(card.id, boostOf(card, before, history.current()));
    },

    unsave(card) {
      const boost = boosts.read(card.id);
      if (!boost) return;

      boosts.remove(card.id);
      marks.remove('save', card);
      commit((held) => withoutBoost(held, boost));
    },

    noteLook(card, look) {
      // After a save, say, the time spent on a card adds nothing to what is known of the taste.
      const isJudged = SIGNALS.some((signal) => marks.has(signal, card));
      const react = reacting(card, look);
      history.apply(
        (held) => ({ ...react(held), ...(isJudged && { taste: held.taste }) }),
        services.clock.now(),
      );

      unstoredLooks += 1;
      if (unstoredLooks >= LOOKS_PER_WRITE || !device.getState().inFront) storeTaste();
      publish();
    },

    dismiss: (card) => undoable(reacting(card, 'dismiss')),

    forget: (key) => undoable((held) => ({ ...held, taste: forget(held.taste, key) })),

    unmute: (title) =>
      undoable((held) => ({
        ...held,
        mutedTitles: held.mutedTitles.filter((muted) => muted !== title),
      })),

    reset: () => replace(fresh),

    exportProfile: history.current,

    importProfile(imported) {
      const take: Change = (held) => ({
        ...imported,
        mutedTitles: joinMuted(imported.mutedTitles, held.mutedTitles),
      });
      replace(take, imported.updatedAt);
    },
  }));

  settings.subscribe(({ interests }, before) => {
    if (interests.join() === before.interests.join()) return;
    commit((held) => ({
      ...held,
      weights: followInterests(held.weights, before.interests, interests),
    }));
  });
  device.subscribe(({ inFront }) => {
    if (!inFront && unstoredLooks > 0) storeTaste();
  });

  return store;
}
