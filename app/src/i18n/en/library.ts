export const library = {
  save: 'Save',
  unsave: 'Remove from Saved',
  removeTitle: (title: string) => `Remove ${title}`,
  readyOffline: 'Ready offline',
  shareRead: (percent: string) => `${percent} read`,
  noMatches: 'No matches',
  noMatchesHint: 'Try fewer letters, or another word.',
  saved: {
    name: 'Saved',
    filter: 'Filter saved articles',
    empty: 'Nothing saved yet',
    emptyHint: 'Tap the bookmark on a card to keep its article here, even offline.',
    removed: 'Removed from Saved',
  },
  recent: {
    name: 'Recent',
    filter: 'Filter recent articles',
    empty: 'Articles you read appear here',
    emptyHint: 'Open a card, and pick it up again here whenever you like.',
    removed: 'Removed from Recent',
  },
  toFeed: 'Browse the feed',
};
