export const search = {
  field: 'Search Wikipedia',
  didYouMean: (suggestion: string) => `Did you mean “${suggestion}”?`,
  noResults: 'No results',
  noResultsHint: 'Check the spelling, or try fewer words.',
  tooLong: 'That is too long to search for',
  tooLongHint: (limit: number) => `Shorten it to ${limit} characters or fewer.`,
  offline: "You're offline",
  offlineHint: 'Reconnect to search. Your saved articles are in the Library.',
  busy: 'Wikipedia is busy',
  failed: "Couldn't reach Wikipedia",
  failedHint: 'Try again in a moment.',
  incomplete: 'Some results may be missing.',
  editions: { en: 'English Wikipedia', tr: 'Turkish Wikipedia' },
  openArticle: 'Open article',
  searchFor: (title: string) => `Search for “${title}”`,
  opensAfterOnboarding: 'Your link will open once you have picked your interests.',
  refusals: {
    otherEdition: {
      title: 'That article is in another language',
      hint: 'The app reads English and Turkish Wikipedia.',
    },
    notArticle: {
      title: "That page isn't an article",
      hint: "Wikipedia's other pages open in the browser.",
    },
    damaged: { title: 'That link is broken', hint: 'It may have been cut short. Copy it again.' },
    shortened: {
      title: 'That is a short link',
      hint: "Open it in the browser, then copy the article's full address.",
    },
    notWikipedia: {
      title: "That isn't a Wikipedia link",
      hint: "Paste an article's address, or type what you are looking for.",
    },
  },
};
