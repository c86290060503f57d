import { native, network } from '../../test/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { layOut, press } from '../../test/renderApp';
import { tr } from '../i18n/tr';

// The entry never stops its app, so real timers would outlive the tests.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const userAgent = 'LearningFeed/1.0.0 (https://contact.invalid/)';
const registered = jest.fn();
const registry = { ...AppRegistry, registerComponent: registered };
jest.spyOn(require('react-native'), 'AppRegistry', 'get').mockReturnValue(registry);
Linking.openURL.mockResolvedValue(undefined);

async function open() {
  const PhoneApp = registered.mock.calls.find(([name]) => name === 'LearningFeed')![1]();
  render(<PhoneApp />);
  await layOut();
}

// An entry point runs once, so the tests share one install, taken through its welcome here.
beforeAll(async () => {
  Object.assign(globalThis, { BUILD_SETTINGS: { userAgent, accountServer: null } });
  require('../../index');

  await open();
  await press('Devam');
  for (const interest of ['Bilim', 'Doğa', 'Spor']) await press(interest, 'checkbox');
  await press('Devam');
  await screen.findByRole('heading', { name: /^Subject/ });
  screen.unmount();
});
beforeEach(open);

test("the entry shows a first card, in the device's language, having called only Wikipedia", async () => {
  expect(await screen.findByRole('heading', { name: /^Subject/ })).toBeOnTheScreen();

  expect(network.requests).not.toEqual([]);
  for (const { url, ...request } of network.requests) {
    expect(url).toMatch(/^https:\/\/tr\.wikipedia\.org\//);
    expect(request).toMatchObject({ headers: { 'user-agent': userAgent }, withCredentials: false });
  }
});

test('stored data is kept out of iCloud', () => {
  expect(native.ReactNativeFs.mkdir).toHaveBeenCalledWith('/documents', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('the status bar is light over the feed, and dark over a light screen', async () => {
  const style = () =>
    screen.root.find((node) => node.type === 'RNSScreen' && node.props.statusBarStyle).props
      .statusBarStyle;
  expect(style()).toBe('light');

  await press('Ayarlar', 'tab');
  expect(style()).toBe('dark');
});

test("the system's own views follow the chosen theme", async () => {
  await press('Ayarlar', 'tab');
  await press('Koyu', 'radio');
  expect(native.Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');

  await press('Sistem', 'radio');
  expect(native.Appearance.setColorScheme).toHaveBeenLastCalledWith('auto');
});

test('the web view keeps to Wikipedia, and leaves no cookies', async () => {
  await press('Oku');
  await press(tr.reader.viewOriginal);
  const page = screen.root.find((node) => node.type === 'RNCWebView');
  const mayLoad = (url: string, frame = {}) => {
    page.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1, ...frame } });
    return native.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
  };
  const elsewhere = [
    'https://tr.wikipedia.org.example.com/',
    'https://tr.wikipedia.org@example.com/',
    'http://tr.wikipedia.org/wiki/Mars',
  ];

  expect(page.props.incognito).toBe(true);
  expect(mayLoad('https://zh-yue.wikipedia.org/wiki/Mars')).toBe(true);
  for (const url of [...elsewhere, 'tel:112']) expect(mayLoad(url)).toBe(false);
  expect(mayLoad('https://example.com/frame', { isTopFrame: false })).toBe(false);
  expect(Linking.openURL.mock.calls.flat()).toEqual(elsewhere);

  expect(native.Networking.clearCookies).not.toHaveBeenCalled();
  fireEvent(page, 'httpError', { nativeEvent: { statusCode: 503 } });
  expect(screen.getByRole('button', { name: tr.common.retry })).toBeOnTheScreen();
  expect(native.Networking.clearCookies).toHaveBeenCalled();
});
