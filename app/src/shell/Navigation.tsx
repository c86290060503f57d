import { MIN_INTERESTS } from '@learning-feed/core/model/settings';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useFreshStarts } from '../parts/account/useAccount';
import { AddToListSheet } from '../parts/lists/AddToListSheet';
import { ResumeSignIn } from '../screens/account/ResumeSignIn';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { FirstCard } from '../screens/feed/FirstCard';
import type { Routes, TabRoutes } from '../ui/routes';
import { useStores } from '../ui/storesContext';
import { useTheme } from '../ui/theme';
import { HandedLink, type Handed } from './HandedLink';
import * as lazy from './lazyScreens';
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
        <Tab.Screen name="Search" component={lazy.SearchScreen} />
        <Tab.Screen name="Library" component={lazy.LibraryScreen} />
        <Tab.Screen name="Progress" component={lazy.ProgressScreen} />
        <Tab.Screen name="Settings" component={lazy.SettingsScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}

interface ScreensProps {
  onboarded: boolean;
  statusBarStyle: 'light' | 'dark';
}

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
          <Stack.Screen name="Reader" component={lazy.ReaderScreen} />
          <Stack.Screen name="Original" component={lazy.OriginalScreen} />
          <Stack.Screen name="Path" getId={({ params }) => params.id} component={lazy.PathScreen} />
          <Stack.Screen name="Lists" component={lazy.ListsScreen} />
          <Stack.Screen name="List" component={lazy.ListScreen} />
          <Stack.Screen name="Highlights" component={lazy.HighlightsScreen} />
          <Stack.Screen name="Quiz" component={lazy.QuizScreen} />
          <Stack.Screen name="Review" component={lazy.ReviewScreen} />
          <Stack.Screen name="Practice" component={lazy.PracticeScreen} />
          <Stack.Screen name="Taste" component={lazy.TasteScreen} />
          <Stack.Screen name="About" component={lazy.AboutScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={lazy.WelcomeScreen} />
          <Stack.Screen name="Interests" component={lazy.InterestsScreen} />
          <Stack.Screen name="AccountOffer" component={lazy.AccountOfferScreen} />
        </>
      )}
      <Stack.Screen
        name="SignIn"
        navigationKey={onboarded ? 'onboarded' : 'new'}
        component={lazy.SignInScreen}
      />
    </Stack.Navigator>
  );
});

/** Follows a value once the frame that changed it has been drawn. */
function useFrameLater(value: boolean): boolean {
  const [drawn, setDrawn] = useState(value);

  useEffect(() => {
    if (drawn === value) return;
    const frame = requestAnimationFrame(() => setDrawn(value));
    return () => cancelAnimationFrame(frame);
  }, [drawn, value]);
  return drawn;
}

interface Props {
  linking?: LinkingOptions<Routes>;
  handed: Handed | null;
  onFeedMounted?(): Promise<unknown>;
}

export function Navigation({ linking, handed, onFeedMounted }: Props): ReactElement {
  const { settings } = useStores();
  const { dark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  const container = useNavigationContainerRef<Routes & TabRoutes>();
  const [onFeed, setOnFeed] = useState(false);
  const noteScreen = (): void => setOnFeed(container.getCurrentRoute()?.name === 'Feed');

  const onboarded = useStore(settings, (state) => state.onboarded);
  // The feed's card is drawn first, and the tabs behind it. They are not deferred, since a deferred
  // render starts over whenever a store reports.
  const [isLaunching, setLaunching] = useState(onboarded);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the purpose.
  useEffect(() => setLaunching(false), []);
  const tabsMounted = useFrameLater(onboarded) && onboarded && !isLaunching;
  useEffect(() => {
    if (tabsMounted) void onFeedMounted?.();
  }, [tabsMounted, onFeedMounted]);

  const showsFirstCard = onboarded && !tabsMounted;
  const statusBarStyle = dark || onFeed || showsFirstCard ? 'light' : 'dark';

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
      {!isLaunching && (
        <>
          <Screens onboarded={tabsMounted} statusBarStyle={statusBarStyle} />
          <ResumeSignIn />
          {handed && <HandedLink handed={handed} onboarded={tabsMounted} />}
        </>
      )}
      {showsFirstCard && <FirstCard />}
      <AddToListSheet />
      <NoticeBar atTop={onFeed || !onboarded} />
    </NavigationContainer>
  );
}
