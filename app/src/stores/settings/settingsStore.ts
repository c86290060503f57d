import { settingsSchema, type Settings } from '@learning-feed/core/model/settings';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';

interface SettingsState extends Settings {
  /** A change that cannot be stored still holds until the app closes, so a full device stays usable. */
  update(change: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Needs {
  services: Services;
  storage: Storage;
}

export function createSettingsStore({ services, storage }: Needs): SettingsStore {
  const record = storage.record('settings', {
    owner: 'device',
    version: 1,
    schema: settingsSchema,
  });
  const initial: Settings = record.read() ?? {
    language: services.device.language,
    theme: 'system',
    textSize: 3,
    interests: [],
    onboarded: false,
  };

  return createStore<SettingsState>((set, get) => ({
    ...initial,
    update(change) {
      const settings = v.parse(settingsSchema, { ...get(), ...change });
      record.write(settings);
      set(settings);
    },
  }));
}
