import { BACKUP_BYTES } from '@learning-feed/core/backup/limits';
import { readBackup, type CheckedBackup, type BackupFault } from '@learning-feed/core/backup/read';
import { writeBackup, type Backup } from '@learning-feed/core/backup/write';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import { nextTurn } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { HighlightStore } from '../highlights/highlightStore';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';
import type { ReviewStore } from '../review/reviewStore';
import type { SettingsStore } from '../settings/settingsStore';
import { gatherSections, inBatches, mergeSections } from './sections';
import { restoreSkipped, type Skipped } from './skipped';

type Task = 'export' | 'pick' | 'import';
type Problem = BackupFault | 'too_large' | 'too_much' | `${Task}_failed`;

interface Shown {
  problem: Problem | null;
  /** Where a damaged file is wrong. */
  field?: string;
  /** A file that has been read and checked, and waits for the reader's consent. */
  offered: CheckedBackup | null;
  /** What the last import left out as removed, while the reader may still restore it. */
  skipped: readonly Skipped[] | null;
}

const NOTHING_SHOWN: Shown = { problem: null, field: undefined, offered: null, skipped: null };

/** What a task leaves for the reader to see. */
type Outcome = Partial<Shown>;

interface BackupState extends Shown {
  busy: Task | null;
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
  review: ReviewStore;
  highlights: HighlightStore;
  replica: Replica;
  storage: Storage;
}

export function createBackupStore(needs: Needs): BackupStore {
  const { device, notices, settings, profile, review, storage } = needs;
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

  async function save(): Promise<Outcome> {
    await review.getState().load();
    const backup = gather();
    const text = writeBackup(backup);
    if (text === null) return { problem: 'too_much' };

    if (await documents.save(`learning-feed-${backup.date}.json`, text, 'application/json'))
      notices.getState().show({ text: (t) => t.backup.exported });
    return {};
  }

  async function offer(): Promise<Outcome> {
    const file = await documents.pick();
    if (!file) return {};
    if (file.bytes > BACKUP_BYTES.read) return { problem: 'too_large' };

    // Some file providers do not tell the size.
    const text = await file.text();
    if (text.length > BACKUP_BYTES.read) return { problem: 'too_large' };

    const read = readBackup(text);
    return 'refusal' in read
      ? { problem: read.refusal, field: read.field }
      : { offered: read.backup };
  }

  async function mergeOffered(untilWipe: AbortSignal): Promise<Outcome> {
    await nextTurn();
    const { offered: file } = store.getState();
    if (!file) return {};

    const merged = await mergeSections(needs, file, untilWipe);
    await review.getState().load();
    if (!merged || untilWipe.aborted) return { problem: 'import_failed' };

    const isWhole = merged.skipped.length === 0;
    // Said first, so that the notice of a failed write below would replace it.
    if (isWhole) notices.getState().show({ text: (t) => t.backup.imported });

    settings.getState().update(file.settings);
    profile.getState().importProfile(file.profile);
    return isWhole ? {} : merged;
  }

  async function restore(untilWipe: AbortSignal): Promise<Outcome> {
    const { skipped } = store.getState();
    if (!skipped) return {};

    const restoreAll = (rows: Skipped[]): boolean =>
      rows.every((row) => restoreSkipped(needs, row));
    if (!(await inBatches(skipped, untilWipe, restoreAll))) return { problem: 'import_failed' };

    notices.getState().show({ text: (t) => t.backup.skipped.restored });
    return {};
  }

  async function run(
    task: Task,
    work: (untilWipe: AbortSignal) => Promise<Outcome>,
  ): Promise<void> {
    if (store.getState().busy) return;

    store.setState({ busy: task });
    const untilWipe = storage.untilWipe();
    const outcome = await work(untilWipe).catch((): Outcome => ({ problem: `${task}_failed` }));
    store.setState({ ...NOTHING_SHOWN, ...(!untilWipe.aborted && outcome), busy: null });
  }

  const store: BackupStore = createStore<BackupState>((set, get) => ({
    ...NOTHING_SHOWN,
    busy: null,
    exportFile: () => run('export', () => nextTurn().then(save)),
    pickFile: () => run('pick', offer),
    importOffered: () => run('import', mergeOffered),
    restoreSkipped: () => run('import', restore),
    dismiss() {
      if (get().busy !== 'import') set(NOTHING_SHOWN);
    },
  }));

  storage.onWipe(() => store.setState(NOTHING_SHOWN));
  return store;
}
