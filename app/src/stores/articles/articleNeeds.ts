import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { ContentSource } from '../../wikipedia/contentSource';
import type { Lengths } from '../library/lengths';
import type { NoticeStore } from '../notices/noticeStore';

export interface ArticleNeeds {
  services: Services;
  storage: Storage;
  replica: Replica;
  wikipedia: ContentSource;
  device: DeviceStore;
  notices: NoticeStore;
  lengths: Lengths;
  lifetime: AbortSignal;
}
