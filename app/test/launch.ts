import type { Services } from '../src/platform/services';
import { launchApp } from '../src/stores/launch';
import { fakeServices } from './fakeServices';

const launches: ReturnType<typeof launchApp>[] = [];

afterEach(() => {
  for (const launch of launches.splice(0)) launch.getState().stores.stop();
});

/** Launches the real stores until the test ends. Unless `fresh`, the reader is past onboarding. */
export function launchForTest(services: Services = fakeServices(), { fresh = false } = {}) {
  const launch = launchApp(services);
  launches.push(launch);

  const { stores } = launch.getState();
  const { onboarded, update } = stores.settings.getState();
  if (!fresh && !onboarded)
    update({ interests: ['science', 'history', 'sports'], onboarded: true });

  return { launch, ...stores };
}
