import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { makeCard } from '../../../../core/test/cards';
import { launchForTest } from '../../../test/launch';
import { layOut, press, renderApp } from '../../../test/renderApp';

const CARD = makeCard(1, {
  lang: 'tr',
  title: 'Işık nedir?',
  imageUrl: 'https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/P.jpg/960px-P.jpg',
  imageSize: { width: 960, height: 640 },
});
const CREDIT = {
  author: 'City Observatory',
  licence: 'CC BY 3.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/3.0/deed.en',
  filePageUrl: 'https://commons.wikimedia.org/wiki/File:P.jpg',
  shareable: true,
};

const printed = (text: string | RegExp) =>
  screen.queryByText(text, { exact: false, includeHiddenElements: true });
const pictures = () => screen.UNSAFE_queryAllByType(Image);
const layOutCard = () => layOut({ x: 0, y: 0, width: 350, height: 250 });

/** Taps "Share image" before the card has a size or its picture a credit. */
async function shareAtOnce(credit = async () => CREDIT) {
  const app = await renderApp(launchForTest());
  const capture = jest.spyOn(app.services.sharing, 'capture');
  jest.spyOn(app.wikipedia, 'credit').mockImplementation(credit);

  act(() => app.share.getState().open(CARD));
  fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
  await waitFor(() => expect(app.queries.isFetching()).toBe(0));
  expect(capture).not.toHaveBeenCalled();
  return { ...app, capture };
}

test('the card is captured once its picture has loaded, as an opaque view of 1080×1350 pixels', async () => {
  const { capture } = await shareAtOnce();
  await layOutCard();
  expect(printed('tr.wikipedia.org/wiki/Işık_nedir%3F')).not.toBeNull();
  expect(
    printed(
      /Görsel: City Observatory, kırpıldı, CC BY 3.0 · creativecommons.org\/licenses\/by\/3.0$/,
    ),
  ).not.toBeNull();

  for (const { props } of pictures()) {
    expect(capture).not.toHaveBeenCalled();
    expect(props).toMatchObject({ fadeDuration: 0, source: { uri: CARD.imageUrl } });
    await act(async () => props.onLoad());
  }

  const [[{ props }, size]] = capture.mock.calls;
  const { width, height, backgroundColor } = StyleSheet.flatten(props.style);
  expect(size).toEqual({ width: 1080, height: 1350 });
  expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1080, 1350]);
  expect(backgroundColor).toMatch(/^#\w{6}$/);
  expect(props.collapsable).toBe(false);
});

test('an event leads its image with its date and year, and the hook stays', async () => {
  const app = await renderApp(launchForTest());
  const card = makeCard(2);
  const event = { kind: 'onThisDay', date: '2027-03-10', year: 1876, text: 'A bell rang.' };
  act(() => app.share.getState().open(card, event));
  await layOutCard();

  expect(screen.getByRole('img', { name: /^The card to share/ })).toHaveTextContent(
    new RegExp(`^On this day · March 10, 1876.*A bell rang.${card.title}${card.hook}`),
  );
});

test.each([
  ['is not free', async () => ({ ...CREDIT, shareable: false }), 0],
  ['has no known credit', () => Promise.reject(new Error('Offline')), 0],
  ['does not load', async () => CREDIT, 1],
])('a picture that %s gives way to the gradient', async (_why, credit, copiesTried) => {
  const { capture, services } = await shareAtOnce(credit);
  jest.spyOn(services.sharing, 'shareImage').mockResolvedValue('dismissed');
  await layOutCard();
  expect(pictures()).toHaveLength(copiesTried);

  await act(async () => pictures()[0]?.props.onError());
  await layOutCard();
  expect(capture).toHaveBeenCalledTimes(1);
  expect(pictures()).toEqual([]);
  expect(printed('Görsel:')).toBeNull();
});

test('a capture that fails is shown, and the link can still be shared', async () => {
  const { capture, services } = await shareAtOnce(async () => ({ ...CREDIT, shareable: false }));
  const shareLink = jest.spyOn(services.sharing, 'shareLink');
  capture.mockRejectedValue(new Error('No view'));
  await layOutCard();
  expect(screen.getByRole('alert')).toHaveTextContent(/The image couldn't be shared/);

  await press('Share link');
  expect(shareLink).toHaveBeenCalledWith({ url: CARD.sourceUrl, title: CARD.title });
});
