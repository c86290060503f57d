import type { QueryClient } from '@tanstack/react-query';
import { createDeviceStore, type DeviceStore } from '../platform/deviceStore';
import { watchTaps, type IsSecondTap } from '../platform/doubleTap';
import type { Services } from '../platform/services';
import { createReplica, type Replica } from '../storage/replica';
import { createStorage, type Storage } from '../storage/storage';
import { createWikipedia } from '../wikipedia/client';
import type { ContentSource } from '../wikipedia/contentSource';
import { createPictureGuard } from '../wikipedia/pictureGuard';
import { createQueries } from '../wikipedia/queries';
import { createAccount, type Account } from './account/account';
import { createArticleStore, type ArticleStore } from './articles/articleStore';
import { createBackupStore, type BackupStore } from './backup/backupStore';
import { createFeedStore, type FeedStore } from './feed/feedStore';
import { createSwipeHintStore, type SwipeHintStore } from './feed/swipeHintStore';
import { createHighlightStore, type HighlightStore } from './highlights/highlightStore';
import { createCatalogue, type Catalogue } from './library/catalogue';
import { createLengths, type Lengths } from './library/lengths';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createListStore, type ListStore } from './library/listStore';
import { createNoticeStore, type NoticeStore } from './notices/noticeStore';
import { createPathBuilder, type PathBuilder } from './paths/pathBuilder';
import { createPathStore, type PathStore } from './paths/pathStore';
import { createMarks, type Marks } from './profile/marks';
import { createPictureStore, type PictureStore } from './pictures/pictureStore';
import { createProfileStore, type ProfileStore } from './profile/profileStore';
import { createProgressStore, type ProgressStore } from './progress/progressStore';
import { createFeedQuestionStore, type FeedQuestionStore } from './quiz/feedQuestionStore';
import { createKeptRelated, type KeptRelated } from './quiz/keptRelated';
import { createPracticeStore, type PracticeStore } from './quiz/practiceStore';
import { createQuizStore, type QuizStore } from './quiz/quizStore';
import { createReviewRoundStore, type ReviewRoundStore } from './quiz/reviewRoundStore';
import { createReviewStore, type ReviewStore } from './review/reviewStore';
import { createRecentSearches, type RecentSearches } from './search/recentSearches';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createShareStore, type ShareStore } from './share/shareStore';
import { createPlaces, type Places } from './visit/places';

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
  marks: Marks;
  lengths: Lengths;

  profile: ProfileStore;
  feed: FeedStore;
  pictures: PictureStore;
  swipeHint: SwipeHintStore;
  library: LibraryStore;
  catalogue: Catalogue;
  lists: ListStore;
  highlights: HighlightStore;
  articles: ArticleStore;
  places: Places;
  review: ReviewStore;
  progress: ProgressStore;
  keptRelated: KeptRelated;
  quiz: QuizStore;
  reviewRound: ReviewRoundStore;
  practice: PracticeStore;
  feedQuestions: FeedQuestionStore;
  paths: PathStore;
  pathBuilder: PathBuilder;
  recentSearches: RecentSearches;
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
  // An Undo would bring the last person's row into the next one's account.
  platform.storage.onWipe(notices.getState().clear);

  const data = {
    ...platform,
    wikipedia: createWikipedia(platform),
    queries: createQueries(platform),
    replica: createReplica(platform),
    settings: createSettingsStore(platform),
    marks: createMarks(platform.storage),
    lengths: createLengths(platform.storage),
  };
  const learning = {
    ...data,
    profile: createProfileStore(data),
    catalogue: createCatalogue(data),
    review: createReviewStore(data),
    paths: createPathStore(data),
    guardPictures: createPictureGuard(data),
    keptRelated: createKeptRelated(data.storage),
  };
  const reading = {
    ...learning,
    feed: createFeedStore(learning),
    library: createLibraryStore(learning),
    lists: createListStore(learning),
    articles: createArticleStore(learning),
    places: createPlaces(learning),
    progress: createProgressStore(learning),
  };

  const highlights = createHighlightStore(reading);

  return {
    ...reading,
    pictures: createPictureStore(reading),
    highlights,
    swipeHint: createSwipeHintStore(reading),
    quiz: createQuizStore(reading),
    reviewRound: createReviewRoundStore(reading),
    practice: createPracticeStore(reading),
    feedQuestions: createFeedQuestionStore(reading),
    pathBuilder: createPathBuilder(reading),
    recentSearches: createRecentSearches(reading),
    share: createShareStore(reading),
    backup: createBackupStore({ ...reading, highlights }),
    account: createAccount(data),
  };
}
