import type { ComponentType, FunctionComponent } from 'react';
import { lazyView } from '../ui/lazyView';
import { NotLoadedScreen } from '../ui/NotLoaded';

const lazyScreen: <Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) => FunctionComponent<Props> = (importScreen) => lazyView(importScreen, NotLoadedScreen);

// Every screen but the feed, in the order in which they are loaded ahead.
export const WelcomeScreen = lazyScreen(
  async () => (await import('../screens/onboarding/WelcomeScreen')).WelcomeScreen,
);
export const InterestsScreen = lazyScreen(
  async () => (await import('../screens/onboarding/InterestsScreen')).InterestsScreen,
);
export const AccountOfferScreen = lazyScreen(
  async () => (await import('../screens/onboarding/AccountOfferScreen')).AccountOfferScreen,
);
export const ReaderScreen = lazyScreen(
  async () => (await import('../screens/reader/ReaderScreen')).ReaderScreen,
);
export const SearchScreen = lazyScreen(
  async () => (await import('../screens/search/SearchScreen')).SearchScreen,
);
export const LibraryScreen = lazyScreen(
  async () => (await import('../screens/library/LibraryScreen')).LibraryScreen,
);
export const ProgressScreen = lazyScreen(
  async () => (await import('../screens/progress/ProgressScreen')).ProgressScreen,
);
export const SettingsScreen = lazyScreen(
  async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
);
export const OriginalScreen = lazyScreen(
  async () => (await import('../screens/reader/OriginalScreen')).OriginalScreen,
);
export const PathScreen = lazyScreen(
  async () => (await import('../screens/path/PathScreen')).PathScreen,
);
export const ListsScreen = lazyScreen(
  async () => (await import('../screens/library/ListsScreen')).ListsScreen,
);
export const ListScreen = lazyScreen(
  async () => (await import('../screens/library/ListScreen')).ListScreen,
);
export const HighlightsScreen = lazyScreen(
  async () => (await import('../screens/library/HighlightsScreen')).HighlightsScreen,
);
export const QuizScreen = lazyScreen(
  async () => (await import('../screens/quiz/QuizScreen')).QuizScreen,
);
export const ReviewScreen = lazyScreen(
  async () => (await import('../screens/quiz/ReviewScreen')).ReviewScreen,
);
export const PracticeScreen = lazyScreen(
  async () => (await import('../screens/quiz/PracticeScreen')).PracticeScreen,
);
export const TasteScreen = lazyScreen(
  async () => (await import('../screens/settings/taste/TasteScreen')).TasteScreen,
);
export const AboutScreen = lazyScreen(
  async () => (await import('../screens/settings/about/AboutScreen')).AboutScreen,
);
export const SignInScreen = lazyScreen(
  async () => (await import('../screens/account/SignInScreen')).SignInScreen,
);
