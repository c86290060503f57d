import type { Backup } from '@learning-feed/core/backup/format';
import { BACKUP_BYTES } from '@learning-feed/core/backup/limits';
import { readBackup, type Refusal } from '@learning-feed/core/backup/read';
import { writeBackup } from '@learning-feed/core/backup/write';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';
import type { ReviewStore } from '../review/reviewStore';
import type { SettingsStore } from '../settings/settingsStore';

type Task = 'export' | 'pick' | 'import';
type Problem = Refusal | 'too_large' | 'too_much' | `${Task}_failed`;

interface BackupState {
  busy: Task | null;
  problem: Problem | null;
  /** Where a damaged file is wrong. */
  field?: string;
  /** A file that has been read and checked, and waits for the reader's consent. */
  offered: Backup | null;
  exportFile(): Promise<void>;
  pickFile(): Promise<void>;
  importOffered(): Promise<void>;
  /** Drops the offer or the problem. */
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
  review: ReviewStore;
}

/** A large file holds the thread, so the spinner is given its turn first. */
const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export function createBackupStore({
  services: { documents },
  device,
  notices,
  settings,
  profile,
  replica,
  review,
}: Needs): BackupStore {
  function gather(): Backup {
    const { update, ...chosen } = settings.getState();

    return {
      date: device.getState().today,
      settings: chosen,
      profile: profile.getState().exportProfile(),
      saved: [...replica.list('saved')],
      recent: [...replica.list('recent')],
      days: [...replica.list('day')],
      reviews: [...review.getState().reviews()],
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

    const read = readBackup(await file.text());
    if ('refusal' in read) {
      store.setState({ field: read.field });
      return read.refusal;
    }

    store.setState({ offered: read.backup });
    return null;
  }

  /** Merging twice does no harm, so an import that ran out of room can simply be repeated. */
  function mergeOffered(): Problem | null {
    const { offered } = store.getState();
    if (!offered) return null;
    store.setState({ offered: null });

    const whole =
      replica.mergeBackup([...offered.days, ...offered.saved, ...offered.recent]) &&
      review.getState().importReviews(offered.reviews);
    if (!whole) return 'import_failed';

    // Said first, so that the notice of a failed write below would replace it.
    notices.getState().show({ text: (t) => t.backup.imported });
    settings.getState().update(offered.settings);
    profile.getState().importProfile(offered.profile);
    return null;
  }

  async function run(task: Task, work: () => Promise<Problem | null>): Promise<void> {
    if (store.getState().busy) return;

    store.setState({ busy: task, problem: null, field: undefined });
    const problem = await work().catch(() => `${task}_failed` as const);
    store.setState({ busy: null, problem });
  }

  const store: BackupStore = createStore<BackupState>((set) => ({
    busy: null,
    problem: null,
    offered: null,
    exportFile: () => run('export', () => nextTurn().then(save)),
    pickFile: () => run('pick', offer),
    importOffered: () => run('import', () => nextTurn().then(mergeOffered)),
    dismiss: () => set({ offered: null, problem: null }),
  }));

  return store;
}
