import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeServices } from '../../test/fakeServices';
import { launchForTest } from '../../test/launch';
import { layOut, press, renderApp } from '../../test/renderApp';
import { en } from '../i18n/en';
import { onLink } from './links';
import { renderer } from './renderer';

const shared = (text) => `learningfeed://open?text=${encodeURIComponent(text)}`;
const heading = (name) => screen.findByRole('heading', { name });

function launchBy(url, options) {
  Linking.getInitialURL.mockResolvedValue(url);
  const services = fakeServices({ renderer });
  return renderApp(launchForTest({ ...services, device: { ...services.device, onLink } }, options));
}

async function hand(url) {
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
  await layOut();
}

beforeEach(() => Linking.addEventListener.mockClear());

test('a link opens its article at launch and while the app runs, and Search takes the rest', async () => {
  const app = await launchBy('https://tr.m.wikipedia.org/wiki/Van_G%C3%B6l%C3%BC');
  expect(await heading('Van Gölü')).toBeOnTheScreen();

  await hand(shared('C++ - Wikipedia\nhttps://en.wikipedia.org/wiki/C%2B%2B?wprov=sfla1'));
  expect(await heading('C++')).toBeOnTheScreen();

  await hand('learningfeed://de.wikipedia.org/wiki/Wehr');
  expect(await screen.findByText(en.search.refusals.otherEdition.title)).toBeOnTheScreen();

  await hand(shared('tide mill'));
  expect(screen.getByDisplayValue('tide mill')).toBeOnTheScreen();
  expect(screen.root.findAllByProps({ keyboardDismissMode: 'on-drag' })).not.toEqual([]);

  await act(async () => app.restart());
  expect(screen.queryByText('Van Gölü')).toBeNull();
});

test('a link that comes before onboarding opens after it, above the feed', async () => {
  await launchBy('learningfeed://en.wikipedia.org/wiki/Weir', { fresh: true });
  expect(await screen.findByText(en.search.opensAfterOnboarding)).toBeOnTheScreen();

  await press('Continue');
  for (const interest of ['Science', 'Nature', 'Sports']) await press(interest, 'checkbox');
  await press('Continue');
  expect(await heading('Weir')).toBeOnTheScreen();

  await press('Back');
  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});
