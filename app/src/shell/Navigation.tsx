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
import { AccountDialogs } from '../features/account/AccountDialogs';
import { SignInScreen } from '../features/account/SignInScreen';
import { FeedScreen } from '../features/feed/FeedScreen';
import { FirstCard } from '../features/feed/FirstCard';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { AccountOfferScreen } from '../features/onboarding/AccountOfferScreen';
import { InterestsScreen } from '../features/onboarding/InterestsScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { ProgressScreen } from '../features/progress/ProgressScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { ReviewScreen } from '../features/quiz/ReviewScreen';
import { OriginalScreen } from '../features/reader/OriginalScreen';
import { ReaderScreen } from '../features/reader/ReaderScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { AboutScreen } from '../features/settings/about/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TasteScreen } from '../features/settings/taste/TasteScreen';
import { ShareSheet } from '../features/share/ShareSheet';
import { useTheme } from '../ui/theme';
import { NoticeBar } from './NoticeBar';
import type { Routes, TabRoutes } from './routes';
import { useStores } from './storesContext';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

interface ScreensProps {
  onboarded: boolean;
  statusBarStyle: 'light' | 'dark';
}

// With Metro's inline requires, `getComponent` runs a screen's modules only when it first opens.
const Screens = memo(function Screens({ onboarded, statusBarStyle }: ScreensProps): ReactElement {
  const { settings } = useStores();
  // A new reader who left to fetch a mailed code comes back to where they were.
  const firstStep = useStore(settings, (state) =>
    state.interests.length > 0 ? 'AccountOffer' : 'Welcome',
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
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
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

export function Navigation({ linking }: { linking?: LinkingOptions<Routes> }): ReactElement {
  const { settings, share } = useStores();
  const { dark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  const container = useNavigationContainerRef<Routes & TabRoutes>();
  const [onFeed, setOnFeed] = useState(false);
  const statusBarStyle = dark || onFeed ? 'light' : 'dark';

  function noteScreen(): void {
    setOnFeed(container.getCurrentRoute()?.name === 'Feed');
    // The sheet lies over every screen, and a browser's Back takes away the one that opened it.
    share.getState().close();
  }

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
      <ShareSheet />
      <AccountDialogs />
      <NoticeBar atTop={onFeed} />
    </NavigationContainer>
  );
}
