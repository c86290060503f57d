export const feed = {
  filter: 'Category',
  all: 'All',
  swipeHint: 'Swipe up for more',
  notInterested: 'Not interested',
  dismissed: "You'll see fewer like this.",
  pictureCredit: 'Picture and credit',
  next: 'Next card',
  previous: 'Previous card',
  offline: "You're offline. Reconnect to load more.",
  failed: "Couldn't reach Wikipedia",
  failedHint: 'The feed will keep trying by itself.',
  empty: 'No cards yet. Retry.',
  showAll: 'Show all categories',
  reasons: {
    read: (title: string) => `Because you read ${title}`,
    liked: (subject: string) => `You like ${subject}`,
    word: (word: string) => `You like cards that mention “${word}”`,
    featured: "Today's featured article",
    onThisDay: (year: number) =>
      year < 0 ? `On this day in ${-year} BC` : `On this day in ${year}`,
  },
};
