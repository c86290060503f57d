import { writeBackup, type Backup } from '../src/backup/write';
import { enrol } from '../src/review/schedule';
import { afterReaction, startingProfile } from '../src/taste/profile';
import { makeCard } from './cards';
import { makeDay, makeRecent, makeSaved, makeTombstone } from './rows';

export function makeBackup(overrides = {}): Backup {
  const interests = ['nature', 'technology', 'history'] as const;

  return {
    date: '2027-03-10',
    settings: {
      language: 'tr',
      theme: 'dark',
      textSize: 5,
      interests: [...interests],
      onboarded: true,
    },
    profile: afterReaction(
      startingProfile(interests),
      makeCard(9, { title: 'Iğdır "çayı" 🫖' }),
      'dismiss',
      [],
    ),
    saved: [makeSaved(1), makeSaved(2), makeTombstone('saved', 3)],
    recent: [makeRecent(4)],
    days: [makeDay('2027-03-09', [4, 5, 6])],
    reviews: [],
    waitingReviews: [enrol(makeCard(4), '2027-03-09')],
    ...overrides,
  };
}

export const backupText = (overrides = {}) => writeBackup(makeBackup(overrides))!;
