import type { Settings } from '@learning-feed/core/model/settings';
import { createStore, type ExtractState } from 'zustand/vanilla';
import { seededRandom } from '../../core/test/random';
import type { DeviceStore } from '../src/platform/deviceStore';
import { createReplica, type Replica } from '../src/storage/replica';
import { createStorage, type Storage } from '../src/storage/storage';
import { createFeedStore, type FeedStore } from '../src/stores/feed/feedStore';
import { createNoticeStore, type NoticeStore } from '../src/stores/notices/noticeStore';
import { createPathStore, type PathStore } from '../src/stores/paths/pathStore';
import { createMarks } from '../src/stores/profile/marks';
import { createProfileStore, type ProfileStore } from '../src/stores/profile/profileStore';
import { createReviewStore, type ReviewStore } from '../src/stores/review/reviewStore';
import type { SettingsStore } from '../src/stores/settings/settingsStore';
import type { ContentSource } from '../src/wikipedia/contentSource';
import { createPictureGuard } from '../src/wikipedia/pictureGuard';
import { memoryDisk } from './memory';

type Disk = ReturnType<typeof memoryDisk>;

interface RigOptions {
  wikipedia: ContentSource;
  now(): number;
  seed?: string;
  settings?: Partial<Settings>;
  online?: boolean | null;
  /** What an earlier rig stored. */
  disk?: Disk;
}

export interface FeedRig {
  feed: FeedStore;
  profile: ProfileStore;
  review: ReviewStore;
  paths: PathStore;
  settings: SettingsStore;
  device: DeviceStore;
  replica: Replica;
  notices: NoticeStore;
  storage: Storage;
  disk: Disk;
  stop(): void;
}

/** The feed's real stores, without the rest of the app, for a reader who has onboarded. */
export function startFeed({
  wikipedia,
  now,
  seed = 'feed',
  online = null,
  disk = memoryDisk(),
  ...options
}: RigOptions): FeedRig {
  const life = new AbortController();
  const lifetime = life.signal;
  const services = {
    clock: { now, utcOffset: () => 0 },
    random: seededRandom(seed),
    openStore: disk.openStore,
  };
  const storage = createStorage({ services, lifetime, onWriteFailure: () => undefined });
  const device = createStore<ExtractState<DeviceStore>>(() => ({
    online,
    metered: false,
    inFront: true,
    today: '2027-03-10',
  }));
  const settings = createStore<ExtractState<SettingsStore>>((set) => ({
    language: 'en',
    theme: 'system',
    textSize: 3,
    interests: ['science', 'history', 'sports'],
    onboarded: true,
    ...options.settings,
    update: set,
  }));

  const data = {
    services,
    storage,
    settings,
    device,
    lifetime,
    wikipedia,
    marks: createMarks(storage),
  };
  const replica = createReplica(data);
  const profile = createProfileStore(data);
  const notices = createNoticeStore();
  const review = createReviewStore({ ...data, replica });
  const paths = createPathStore({ ...data, replica, notices });
  const guardPictures = createPictureGuard(data);
  const feed = createFeedStore({
    ...data,
    replica,
    review,
    profile,
    notices,
    paths,
    guardPictures,
  });
  return {
    feed,
    profile,
    review,
    paths,
    settings,
    device,
    replica,
    notices,
    storage,
    disk,
    stop: () => life.abort(),
  };
}
