import type { LinkingOptions } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Launch } from '../stores/launch';
import type { Routes } from '../ui/routes';
import { StoresContext } from '../ui/storesContext';
import { DARK, LIGHT, ThemeContext } from '../ui/theme';
import { CrashScreen } from './CrashScreen';
import type { Handed } from './HandedLink';
import { Navigation } from './Navigation';

interface Props {
  launch: Launch;
  /** Gives screens addresses, where the platform has an address bar. */
  linking?: LinkingOptions<Routes>;
  onFeedMounted?(): Promise<unknown>;
}

export function App({ launch, linking, onFeedMounted }: Props): ReactElement {
  const { stores, restarts } = useStore(launch);
  const chosen = useStore(stores.settings, (state) => state.theme);
  const system = useColorScheme();
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;

  // Heard above the stores, so that their restart does not open the launch's link again.
  const { device } = stores.services;
  const [handed, setHanded] = useState<Handed | null>(null);
  useEffect(
    () => device.onLink((text) => setHanded({ text, onOpened: () => setHanded(null) })),
    [device],
  );

  return (
    <StoresContext key={restarts} value={stores}>
      <QueryClientProvider client={stores.queries}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.background }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <Navigation linking={linking} handed={handed} onFeedMounted={onFeedMounted} />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </QueryClientProvider>
    </StoresContext>
  );
}
