import { dayAndMonth } from '../dayAndMonth';

const MONTHS =
  'January February March April May June July August September October November December';

export const feed = {
  filter: 'Category',
  all: 'All',
  swipeHint: 'Swipe up for more',
  notInterested: 'Not interested',
  dismissed: "You'll see fewer like this.",
  saved: 'Saved to your library',
  alreadySaved: 'Already saved',
  pictureCredit: 'Picture and credit',
  next: 'Next card',
  previous: 'Previous card',
  offline: "You're offline. Reconnect to load more.",
  failed: "Couldn't reach Wikipedia",
  failedHint: 'The feed will keep trying by itself.',
  empty: 'No cards yet. Retry.',
  seenAll: "You've seen them all",
  seenAllHint: 'No new cards are left here. Go round again for a second look.',
  goRoundAgain: 'Go round again',
  showAll: 'Show all categories',
  reasons: {
    read: (title: string) => `Because you read ${title}`,
    liked: (subject: string) => `You like ${subject}`,
    word: (word: string) => `You like cards that mention “${word}”`,
  },
  special: {
    didYouKnow: 'Did you know…',
    onThisDay: 'On this day',
    featured: "Today's featured article",
  },
  fromYear: (year: string) => `From ${year}`,
  year: (year: number) => (year < 0 ? `${-year} BC` : `${year}`),
  dayAndMonth(date: string) {
    const { day, month } = dayAndMonth(date, MONTHS);
    return `${month} ${day}`;
  },
  goal: {
    standing: (streak: number, read: number, goal: number) =>
      `Daily goal: streak ${streak} · ${read}/${goal} read`,
    title: 'What counts as a read',
    counts: (share: string, seconds: number) =>
      `Open a card, then scroll through ${share} of its article or stay with it for ${seconds} seconds.`,
    doesNotCount: "Swiping past a card doesn't count, and each article counts once a day.",
    seeProgress: 'See your progress',
  },
};
