import type { Services } from '../../services';
import type { Stores } from '../../stores';

export type FeedNeeds = Pick<
  Stores,
  'storage' | 'lifetime' | 'wikipedia' | 'settings' | 'device' | 'replica' | 'profile'
> & {
  services: Pick<Services, 'clock' | 'random'>;
};
