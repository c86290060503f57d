import type { QueryClient } from '@tanstack/react-query';
import { createAccount, type Account } from './features/account/account';
import { createBackupStore, type BackupStore } from './features/backup/backupStore';
import { createFeedStore, type FeedStore } from './features/feed/feedStore';
import { createPagerStore, type PagerStore } from './features/feed/pager/pagerStore';
import { createProfileStore, type ProfileStore } from './features/feed/profileStore';
import { createSwipeHintStore, type SwipeHintStore } from './features/feed/swipeHintStore';
import { createLibraryStore, type LibraryStore } from './features/library/libraryStore';
import { createProgressStore, type ProgressStore } from './features/progress/progressStore';
import { createQuizStore, type QuizStore } from './features/quiz/quizStore';
import { createReviewRoundStore, type ReviewRoundStore } from './features/quiz/reviewRoundStore';
import { createReviewStore, type ReviewStore } from './features/quiz/reviewStore';
import { createArticleStore, type ArticleStore } from './features/reader/articleStore';
import { createSettingsStore, type SettingsStore } from './features/settings/settingsStore';
import { createShareStore, type ShareStore } from './features/share/shareStore';
import type { Services } from './services';
import { createDeviceStore, type DeviceStore } from './shell/deviceStore';
import { watchTaps, type IsSecondTap } from './shell/doubleTap';
import { createNoticeStore, type NoticeStore } from './shell/noticeStore';
import { createReplica, type Replica } from './storage/replica';
import { createStorage, type Storage } from './storage/storage';
import { createWikipedia } from './wikipedia/client';
import type { ContentSource } from './wikipedia/contentSource';
import { createQueries } from './wikipedia/queries';

export interface Stores {
  services: Services;
  /** Ends with `stop`. Timers and requests end with it, and nothing more is stored. */
  lifetime: AbortSignal;
  stop(): void;
  restart(): void;

  notices: NoticeStore;
  storage: Storage;
  device: DeviceStore;
  isSecondTap: IsSecondTap;
  wikipedia: ContentSource;
  queries: QueryClient;
  replica: Replica;
  settings: SettingsStore;

  profile: ProfileStore;
  feed: FeedStore;
  pager: PagerStore;
  swipeHint: SwipeHintStore;
  library: LibraryStore;
  articles: ArticleStore;
  review: ReviewStore;
  progress: ProgressStore;
  quiz: QuizStore;
  reviewRound: ReviewRoundStore;
  share: ShareStore;
  backup: BackupStore;
  account: Account | null;
}

/** Builds the stores in layers: each may use those of the layers before it. */
export function createStores(
  given: Pick<Stores, 'services' | 'lifetime' | 'stop' | 'restart'>,
): Stores {
  const notices = createNoticeStore();
  const onWriteFailure = (): void => notices.getState().show({ text: (t) => t.common.writeFailed });

  const platform = {
    ...given,
    notices,
    storage: createStorage({ ...given, onWriteFailure }),
    device: createDeviceStore(given),
    isSecondTap: watchTaps(),
  };
  const data = {
    ...platform,
    wikipedia: createWikipedia(platform),
    queries: createQueries(platform),
    replica: createReplica(platform),
    settings: createSettingsStore(platform),
  };
  const learning = {
    ...data,
    profile: createProfileStore(data),
    review: createReviewStore(data),
  };
  const reading = {
    ...learning,
    feed: createFeedStore(learning),
    library: createLibraryStore(learning),
    articles: createArticleStore(learning),
    progress: createProgressStore(learning),
  };

  return {
    ...reading,
    pager: createPagerStore(reading),
    swipeHint: createSwipeHintStore(reading),
    quiz: createQuizStore(reading),
    reviewRound: createReviewRoundStore(reading),
    share: createShareStore(reading),
    backup: createBackupStore(reading),
    account: createAccount(data),
  };
}
