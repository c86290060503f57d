import type { QuestionSources } from '@learning-feed/core/quiz/question';
import type { DeviceStore } from '../../platform/deviceStore';
import { later } from '../../platform/later';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { FeedStore } from '../feed/feedStore';
import type { ReviewStore } from '../review/reviewStore';
import { countedReads } from './countedReads';
import type { KeptRelated } from './keptRelated';

/** What makes questions, with its word lists. */
export const loadAsking = later(() => import('./asking'));

export interface SourceNeeds {
  services: Services;
  device: DeviceStore;
  replica: Replica;
  review: ReviewStore;
  feed: FeedStore;
  keptRelated: KeptRelated;
}

/** All that the device holds to make questions from. Gather it once for a round. */
export function questionSources(needs: SourceNeeds): QuestionSources {
  const { services, device, feed, keptRelated } = needs;

  return {
    read: countedReads(needs),
    shown: feed.getState().shownCards(),
    relatedTo: keptRelated.of,
    random: services.random,
    today: device.getState().today,
  };
}
