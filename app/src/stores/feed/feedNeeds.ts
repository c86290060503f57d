import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { ContentSource } from '../../wikipedia/contentSource';
import type { PictureGuard } from '../../wikipedia/pictureGuard';
import type { NoticeStore } from '../notices/noticeStore';
import type { PathStore } from '../paths/pathStore';
import type { Marks } from '../profile/marks';
import type { ProfileStore } from '../profile/profileStore';
import type { ReviewStore } from '../review/reviewStore';
import type { SettingsStore } from '../settings/settingsStore';

export interface FeedNeeds {
  storage: Storage;
  lifetime: AbortSignal;
  wikipedia: ContentSource;
  settings: SettingsStore;
  device: DeviceStore;
  replica: Replica;
  notices: NoticeStore;
  marks: Marks;
  profile: ProfileStore;
  review: ReviewStore;
  paths: PathStore;
  guardPictures: PictureGuard;
  services: Pick<Services, 'clock' | 'random'>;
}
