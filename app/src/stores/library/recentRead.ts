import type { Card } from '@learning-feed/core/model/card';
import type { RecentRead } from '@learning-feed/core/sync/rows';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';

type Visit = Partial<Pick<RecentRead, 'progress' | 'counted'>>;

interface Needs {
  replica: Replica;
  services: Services;
}

/** Puts an article at the top of Recent. A later visit takes back nothing of an earlier one. */
export function noteRecentRead(
  { replica, services }: Needs,
  card: Card,
  { progress = 0, counted = false }: Visit,
): void {
  const held = replica.get('recent', card.id);
  const before = held?.deleted === false ? held : { progress: 0, counted: false };

  replica.edit({
    kind: 'recent',
    id: card.id,
    deleted: false,
    card,
    readAt: services.clock.now(),
    progress: progress > before.progress ? Math.min(1, progress) : before.progress,
    counted: counted || before.counted,
  });
}
