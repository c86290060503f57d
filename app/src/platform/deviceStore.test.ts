import { fakeServices } from '../../test/fakeServices';
import { createDeviceStore } from './deviceStore';

function inIstanbulAt(time: string) {
  jest.useFakeTimers({ now: new Date(`${time}+03:00`) });
  const services = fakeServices();
  return {
    services,
    device: createDeviceStore({ services, lifetime: new AbortController().signal }),
  };
}

test('the date moves on at local midnight', () => {
  const { device } = inIstanbulAt('2027-04-09T23:58:30');
  jest.advanceTimersByTime(89_999);
  expect(device.getState().today).toBe('2027-04-09');
  jest.advanceTimersByTime(1);
  expect(device.getState().today).toBe('2027-04-10');
});

test('no timer runs in the background, and the date is right on return', () => {
  const { services, device } = inIstanbulAt('2027-04-09T23:00:00');
  services.setInFront(false);
  expect(jest.getTimerCount()).toBe(0);

  jest.setSystemTime(new Date('2027-04-11T08:00:00+03:00'));
  services.setInFront(true);
  expect(device.getState()).toMatchObject({ today: '2027-04-11', inFront: true });
});
