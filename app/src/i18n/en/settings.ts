export const settings = {
  language: 'Language',
  languageHint: 'For the app, new cards and search. Saved articles keep their own.',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  questions: {
    title: 'Questions in the feed',
    hint: (cards: number) =>
      `When a review is due, at most once in ${cards} cards. Swiping past costs nothing.`,
    on: 'On',
    off: 'Off',
  },
  interests: 'Interests',
  tooFewInterests: 'Pick at least three',
  saveInterests: 'Save interests',

  taste: {
    title: 'Your taste',
    hint: 'What the feed has learned',
    intro:
      'The feed learns from what you open, read, save, share, linger on and skip. All of that happens on this device.',
    mix: 'Your mix',
    mixHint: 'Eight cards in ten follow these odds. The other two are surprises.',
    likes: {
      title: 'More of',
      hint: 'Topics and words that draw you in. Tap one to forget it.',
      none: 'Nothing yet. Open or save the cards that you like.',
    },
    dislikes: {
      title: 'Less of',
      hint: 'Topics and words that you skip. Tap one to forget it.',
      none: 'Nothing yet. What you keep skipping appears here.',
    },
    muted: {
      title: 'Muted',
      hint: 'Kept out of your feed. Tap the eye icon to unmute one.',
      none: 'Articles that you mark “Not interested” appear here.',
    },
    forget: (subject: string) => `Forget ${subject}`,
    forgotten: 'Forgotten',
    unmute: (title: string) => `Unmute ${title}`,
    unmuted: 'Unmuted',
    showMore: 'Show more',
    reset: 'Reset all',
    resetAsk: 'Reset what the feed has learned?',
    resetText:
      'Likes, dislikes and muted articles are forgotten, and the mix starts again from your interests. Your library and progress stay.',
    resetConfirm: 'Reset',
    wasReset: 'The feed starts again from your interests.',
  },

  clear: {
    title: 'Clear local data',
    hint: 'Start again on this device',
    ask: 'Clear local data?',
    text: 'Your library, progress, reviews, taste and settings are erased from this device for good. To keep them, export a backup first.',
    signsOut: "You'll be signed out. What has been synced stays in your account.",
    confirm: 'Erase everything',
    failed: 'Not everything could be erased. Try again.',
  },
};
