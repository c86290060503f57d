import type { HostInstance } from 'react-native';
import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { PICTURE_WAIT_MS } from './shareStore';

const VIEW = {} as HostInstance;

function openSheet(card = makeCard(1)) {
  const sharing = {
    capture: jest.fn().mockResolvedValue('file:///card.png'),
    shareImage: jest.fn().mockResolvedValue('shared'),
    shareLink: jest.fn().mockResolvedValue('shared'),
  };
  const { share, profile } = launchForTest(fakeServices({ sharing }));
  share.getState().open(card);
  return { sharing, sheet: share.getState, weight: () => profile.getState().weights.science };
}

afterEach(() => jest.useRealTimers());

test('only a share that went through moves the weight and closes the sheet', async () => {
  const { sharing, sheet, weight } = openSheet();
  sharing.shareLink.mockResolvedValueOnce('dismissed');

  await sheet().send('link');
  expect(sheet()).toMatchObject({ card: { id: 'en:1' }, busy: null, failed: null });
  expect(weight()).toBe(0.6);

  await Promise.all([sheet().send('link'), sheet().send('link')]);
  expect(sharing.shareLink).toHaveBeenCalledTimes(2);
  expect(sheet().card).toBeNull();
  expect(weight()).toBe(0.68);
});

test('a picture that takes too long gives way to the gradient', async () => {
  jest.useFakeTimers();
  const { sharing, sheet } = openSheet();
  const sending = sheet().send('image');

  await jest.advanceTimersByTimeAsync(PICTURE_WAIT_MS - 1);
  expect(sheet().pictureDropped).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(sheet().pictureDropped).toBe(true);
  expect(sharing.capture).not.toHaveBeenCalled();

  sheet().noteDrawn(VIEW);
  await sending;
  expect(sharing.shareImage).toHaveBeenCalledTimes(1);
});

test.each([
  ['waits', null],
  ['is captured', VIEW],
])('closing the sheet while the card %s calls the share off', async (_moment, view) => {
  const { sharing, sheet } = openSheet();
  sheet().noteDrawn(view);
  const sending = sheet().send('image');

  sheet().close();
  sheet().open(makeCard(2));
  sheet().noteDrawn(VIEW);
  await sending;

  expect(sharing.shareImage).not.toHaveBeenCalled();
  expect(sheet()).toMatchObject({ card: { id: 'en:2' }, busy: null });
});

test.each([
  ['Iğdır Çayı', 'igdir-cayi.png'],
  ['../AC/DC: "Live"?', 'ac-dc-live.png'],
  ['π', 'card.png'],
])('the image of %s is named %s', async (title, fileName) => {
  const { sharing, sheet } = openSheet(makeCard(1, { title }));
  sheet().noteDrawn(VIEW);
  await sheet().send('image');

  expect(sharing.shareImage).toHaveBeenCalledWith({ uri: 'file:///card.png', fileName, title });
});
