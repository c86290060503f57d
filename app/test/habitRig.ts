import { streakOf, totalXp } from '@learning-feed/core/progress/history';
import { makeCard } from '../../core/test/cards';
import { fakeServices } from './fakeServices';
import { launchForTest } from './launch';

/** The real stores on a phone with no network, whose clock moves only when it is told to. */
export function habitRig(time = '2027-03-10T12:00+03:00') {
  const clock = { now: () => Date.parse(time), utcOffset: () => Number(time.slice(-6, -3)) * 60 };
  const services = fakeServices({ clock });
  const haptic = jest.spyOn(services.device, 'haptic');

  function launch() {
    const app = launchForTest(services);

    return {
      ...app,
      haptic,
      disk: services.disk,
      read: (...pageIds: number[]) =>
        pageIds.map((pageId) => app.progress.getState().countRead(makeCard(pageId))),
      xp: () => totalXp(app.replica.list('day')),
      streak: () => streakOf(app.replica.list('day'), app.device.getState().today),

      /** Leaves the app and returns at a local time, written with its offset. */
      resumeAt(later: string) {
        services.setInFront(false);
        time = later;
        services.setInFront(true);
      },

      relaunch() {
        app.stop();
        return launch();
      },
    };
  }

  return launch();
}
