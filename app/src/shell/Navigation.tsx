import { MIN_INTERESTS } from '@learning-feed/core/model/settings';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useFreshStarts } from '../parts/account/useAccount';
import { AddToListSheet } from '../parts/lists/AddToListSheet';
import { ResumeSignIn } from '../screens/account/ResumeSignIn';
import { SignInScreen } from '../screens/account/SignInScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { FirstCard } from '../screens/feed/FirstCard';
import { HighlightsScreen } from '../screens/library/HighlightsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ListScreen } from '../screens/library/ListScreen';
import { ListsScreen } from '../screens/library/ListsScreen';
import { AccountOfferScreen } from '../screens/onboarding/AccountOfferScreen';
import { InterestsScreen } from '../screens/onboarding/InterestsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PathScreen } from '../screens/path/PathScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { PracticeScreen } from '../screens/quiz/PracticeScreen';
import { QuizScreen } from '../screens/quiz/QuizScreen';
import { ReviewScreen } from '../screens/quiz/ReviewScreen';
import { OriginalScreen } from '../screens/reader/OriginalScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/about/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TasteScreen } from '../screens/settings/taste/TasteScreen';
import type { Routes, TabRoutes } from '../ui/routes';
import { useStores } from '../ui/storesContext';
import { useTheme } from '../ui/theme';
import { HandedLink, type Handed } from './HandedLink';
import { NoticeBar } from './NoticeBar';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

function Tabs(): ReactElement {
  const freshStarts = useFreshStarts();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Group navigationKey={String(freshStarts)}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Search" getComponent={() => SearchScreen} />
        <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
        <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}

interface ScreensProps {
  onboarded: boolean;
  statusBarStyle: 'light' | 'dark';
}

// With Metro's inline requires, `getComponent` runs a screen's modules only when it first opens.
const Screens = memo(function Screens({ onboarded, statusBarStyle }: ScreensProps): ReactElement {
  const { settings, account } = useStores();
  // A new reader who left to fetch a mailed code comes back to where they were.
  const firstStep = useStore(settings, (state) =>
    account && state.interests.length >= MIN_INTERESTS ? 'AccountOffer' : 'Welcome',
  );

  return (
    <Stack.Navigator
      initialRouteName={onboarded ? 'Tabs' : firstStep}
      screenOptions={{ headerShown: false, statusBarStyle }}
    >
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={{ animation: 'none' }} />
          <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
          <Stack.Screen name="Original" getComponent={() => OriginalScreen} />
          <Stack.Screen
            name="Path"
            getId={({ params }) => params.id}
            getComponent={() => PathScreen}
          />
          <Stack.Screen name="Lists" getComponent={() => ListsScreen} />
          <Stack.Screen name="List" getComponent={() => ListScreen} />
          <Stack.Screen name="Highlights" getComponent={() => HighlightsScreen} />
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
          <Stack.Screen name="Taste" getComponent={() => TasteScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          <Stack.Screen name="Interests" getComponent={() => InterestsScreen} />
          <Stack.Screen name="AccountOffer" getComponent={() => AccountOfferScreen} />
        </>
      )}
      <Stack.Screen
        name="SignIn"
        navigationKey={onboarded ? 'onboarded' : 'new'}
        getComponent={() => SignInScreen}
      />
    </Stack.Navigator>
  );
});

interface Props {
  linking?: LinkingOptions<Routes>;
  handed: Handed | null;
}

export function Navigation({ linking, handed }: Props): ReactElement {
  const { settings } = useStores();
  const { dark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  const container = useNavigationContainerRef<Routes & TabRoutes>();
  const [onFeed, setOnFeed] = useState(false);
  const statusBarStyle = dark || onFeed ? 'light' : 'dark';
  const noteScreen = (): void => setOnFeed(container.getCurrentRoute()?.name === 'Feed');

  const onboarded = useStore(settings, (state) => state.onboarded);
  const tabsMounted = useDeferredValue(onboarded);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      {/* iOS asks the stack's top screen for the style. A closing modal returns to this one's. */}
      <StatusBar barStyle={`${statusBarStyle}-content`} />
      <Screens onboarded={tabsMounted} statusBarStyle={statusBarStyle} />
      {onboarded && !tabsMounted && <FirstCard />}
      <ResumeSignIn />
      {handed && <HandedLink handed={handed} onboarded={tabsMounted} />}
      <AddToListSheet />
      <NoticeBar atTop={onFeed || !onboarded} />
    </NavigationContainer>
  );
}
