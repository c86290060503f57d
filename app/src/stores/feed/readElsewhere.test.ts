import { makeDay, makeRecent, makeSaved } from '../../../../core/test/rows';
import { openFeed } from '../../../test/feedReader';

const multiplesOf = (factor: number) => Array.from({ length: 190 }, (_, n) => (n + 1) * factor);

test.each(['mergeBackup', 'mergePulled'] as const)(
  'what arrives by %s as read or saved is no new card, whether it was waiting or comes later',
  async (arrive) => {
    const { replica, look, swipe } = openFeed();
    await look();
    replica[arrive]([
      ...multiplesOf(5).map((pageId) => makeRecent(pageId)),
      ...multiplesOf(6).map((pageId) => makeSaved(pageId)),
      makeDay('2027-03-09', multiplesOf(7)),
    ]);

    const [, ...later] = (await swipe(41)).map(({ card }) => card.pageId);
    expect(later).toHaveLength(40);
    expect(later.filter((pageId) => [5, 6, 7].some((factor) => pageId % factor === 0))).toEqual([]);
  },
);
