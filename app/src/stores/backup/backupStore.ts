import { BACKUP_BYTES } from '@learning-feed/core/backup/limits';
import { readBackup, type CheckedBackup, type Refusal } from '@learning-feed/core/backup/read';
import { writeBackup, type Backup } from '@learning-feed/core/backup/write';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';
import type { SettingsStore } from '../settings/settingsStore';
import { gatherSections, mergeSections, nextTurn, restoreSkippedSaves } from './sections';

type Task = 'export' | 'pick' | 'import';
type Problem = Refusal | 'too_large' | 'too_much' | `${Task}_failed`;

interface BackupState {
  busy: Task | null;
  problem: Problem | null;
  /** Where a damaged file is wrong. */
  field?: string;
  /** A file that has been read and checked, and waits for the reader's consent. */
  offered: CheckedBackup | null;
  /** The saves that the last import left out as removed, while the reader may still restore them. */
  skipped: { saves: number; file: CheckedBackup } | null;
  exportFile(): Promise<void>;
  pickFile(): Promise<void>;
  importOffered(): Promise<void>;
  restoreSkipped(): Promise<void>;
  /** Drops the offer or the problem. An import that has begun goes on. */
  dismiss(): void;
}

export type BackupStore = StoreApi<BackupState>;

interface Needs {
  services: Services;
  device: DeviceStore;
  notices: NoticeStore;
  settings: SettingsStore;
  profile: ProfileStore;
  replica: Replica;
  storage: Storage;
}

export function createBackupStore(needs: Needs): BackupStore {
  const { device, notices, settings, profile } = needs;
  const { documents } = needs.services;

  function gather(): Backup {
    const { update, ...chosen } = settings.getState();

    return {
      date: device.getState().today,
      settings: chosen,
      profile: profile.getState().exportProfile(),
      ...gatherSections(needs),
    };
  }

  async function save(): Promise<Problem | null> {
    const backup = gather();
    const file = writeBackup(backup);
    if (!file) return 'too_much';

    const { text, reviewsLeftOut } = file;
    if (await documents.save(`learning-feed-${backup.date}.json`, text))
      notices.getState().show({ text: (t) => t.backup.exported(reviewsLeftOut) });
    return null;
  }

  async function offer(): Promise<Problem | null> {
    const file = await documents.pick();
    if (!file) return null;
    if (file.bytes > BACKUP_BYTES.read) return 'too_large';

    // Some file providers do not tell the size.
    const text = await file.text();
    if (text.length > BACKUP_BYTES.read) return 'too_large';

    const read = readBackup(text);
    if ('refusal' in read) {
      store.setState({ field: read.field });
      return read.refusal;
    }

    store.setState({ offered: read.backup });
    return null;
  }

  async function mergeOffered(): Promise<Problem | null> {
    const { offered: file } = store.getState();
    if (!file) return null;

    const merged = await mergeSections(needs, file).finally(() =>
      store.setState({ offered: null }),
    );
    if (!merged) return 'import_failed';

    // Said first, so that the notice of a failed write below would replace it.
    if (merged.skippedSaves > 0) store.setState({ skipped: { saves: merged.skippedSaves, file } });
    else notices.getState().show({ text: (t) => t.backup.imported });

    settings.getState().update(file.settings);
    profile.getState().importProfile(file.profile);
    return null;
  }

  async function restore(): Promise<Problem | null> {
    const { skipped } = store.getState();
    if (!skipped) return null;

    const whole = await restoreSkippedSaves(needs, skipped.file);
    store.setState({ skipped: null });
    if (!whole) return 'import_failed';

    const { saves } = skipped;
    notices.getState().show({ text: (t) => t.backup.skipped.restored(saves) });
    return null;
  }

  async function run(task: Task, work: () => Promise<Problem | null>): Promise<void> {
    if (store.getState().busy) return;

    store.setState({ busy: task, problem: null, field: undefined });
    const problem = await work().catch(() => `${task}_failed` as const);
    store.setState({ busy: null, problem });
  }

  const store: BackupStore = createStore<BackupState>((set, get) => ({
    busy: null,
    problem: null,
    offered: null,
    skipped: null,
    exportFile: () => run('export', () => nextTurn().then(save)),
    pickFile: () => run('pick', offer),
    importOffered: () => run('import', () => nextTurn().then(mergeOffered)),
    restoreSkipped: () => run('import', restore),
    dismiss() {
      if (get().busy !== 'import') set({ offered: null, skipped: null, problem: null });
    },
  }));

  return store;
}
