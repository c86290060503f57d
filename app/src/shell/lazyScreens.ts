import { lazyView } from '../ui/lazyView';

// Every screen but the feed, in the order in which they are loaded ahead.
export const WelcomeScreen = lazyView(
  async () => (await import('../screens/onboarding/WelcomeScreen')).WelcomeScreen,
);
export const InterestsScreen = lazyView(
  async () => (await import('../screens/onboarding/InterestsScreen')).InterestsScreen,
);
export const AccountOfferScreen = lazyView(
  async () => (await import('../screens/onboarding/AccountOfferScreen')).AccountOfferScreen,
);
export const ReaderScreen = lazyView(
  async () => (await import('../screens/reader/ReaderScreen')).ReaderScreen,
);
export const SearchScreen = lazyView(
  async () => (await import('../screens/search/SearchScreen')).SearchScreen,
);
export const LibraryScreen = lazyView(
  async () => (await import('../screens/library/LibraryScreen')).LibraryScreen,
);
export const ProgressScreen = lazyView(
  async () => (await import('../screens/progress/ProgressScreen')).ProgressScreen,
);
export const SettingsScreen = lazyView(
  async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
);
export const OriginalScreen = lazyView(
  async () => (await import('../screens/reader/OriginalScreen')).OriginalScreen,
);
export const PathScreen = lazyView(
  async () => (await import('../screens/path/PathScreen')).PathScreen,
);
export const ListsScreen = lazyView(
  async () => (await import('../screens/library/ListsScreen')).ListsScreen,
);
export const ListScreen = lazyView(
  async () => (await import('../screens/library/ListScreen')).ListScreen,
);
export const HighlightsScreen = lazyView(
  async () => (await import('../screens/library/HighlightsScreen')).HighlightsScreen,
);
export const QuizScreen = lazyView(
  async () => (await import('../screens/quiz/QuizScreen')).QuizScreen,
);
export const ReviewScreen = lazyView(
  async () => (await import('../screens/quiz/ReviewScreen')).ReviewScreen,
);
export const PracticeScreen = lazyView(
  async () => (await import('../screens/quiz/PracticeScreen')).PracticeScreen,
);
export const TasteScreen = lazyView(
  async () => (await import('../screens/settings/taste/TasteScreen')).TasteScreen,
);
export const AboutScreen = lazyView(
  async () => (await import('../screens/settings/about/AboutScreen')).AboutScreen,
);
export const SignInScreen = lazyView(
  async () => (await import('../screens/account/SignInScreen')).SignInScreen,
);
