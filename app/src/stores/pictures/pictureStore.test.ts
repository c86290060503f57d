import { createStore } from 'zustand/vanilla';
import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { memoryFiles } from '../../../test/memory';
import { createStorage } from '../../storage/storage';
import { cardPage } from '../feed/pages';
import { KEPT_PICTURES } from './pictureFiles';
import { createPictureStore, SHARPEN_AFTER_MS } from './pictureStore';

jest.useFakeTimers();

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const addressOf = (id: number, host = 'thumb.wikimedia.org') =>
  `https://${host}/wikipedia/commons/thumb/a/ab/${id}.jpg/960px-${id}.jpg`;
const widthOf = (url: string) => Number(/(\d+)px/.exec(url)[1]);

const WEAK_LINK = (url: string) => ({ 330: 250, 500: 380, 960: 900 })[widthOf(url)];

/** A device whose link takes `msFor` to bring each picture. */
function makeDevice(msFor: (url: string) => number) {
  const stored = new Map<string, string>();
  const asked: string[] = [];
  const files = {
    ...memoryFiles(stored),
    async download(name: string, url: string) {
      asked.push(url);
      await new Promise((resolve) => setTimeout(resolve, msFor(url)));
      stored.set(name, url);
    },
  };
  const services = fakeServices({ files });

  function launch({ position = 0, online = true, host = undefined } = {}) {
    const life = new AbortController();
    const lifetime = life.signal;
    const pages = Array.from({ length: 80 }, (_, index) => {
      const card = makeCard(index + 1, { imageUrl: addressOf(index + 1, host) });
      return cardPage({ card, reason: { kind: 'mix' } });
    });

    const feed = createStore(() => ({ pages, position }));
    const device = createStore(() => ({ online }));
    const storage = createStorage({ services, lifetime, onWriteFailure() {} });
    const pictures = createPictureStore({ services, storage, device, feed, lifetime });
    const shown = () => pictures.getState()[pages[feed.getState().position].key]?.at(-1);

    /** Gives the width of the picture that each card had as it arrived. */
    async function swipe(count: number, ms = 600) {
      const widths = [];
      while (widths.length < count) {
        await pass(ms);
        feed.setState((state) => ({ position: state.position + 1 }));
        widths.push(shown()?.width);
      }
      return widths;
    }

    return { shown, swipe, device, storage, stop: () => life.abort() };
  }

  return { launch, stored, asked };
}

test.each([
  ['weak', WEAK_LINK, 500],
  ['good', () => 120, 960],
])('on a %s link each card arrives with its picture, fetched once', async (_link, msFor, width) => {
  const { launch, asked } = makeDevice(msFor);
  const widths = await launch().swipe(30);

  expect(widths).not.toContain(undefined);
  expect(new Set(widths.slice(3))).toEqual(new Set([width]));
  expect(asked).toHaveLength(34);
});

test('a card that the reader stays on is sharpened, after the next cards have their pictures', async () => {
  const { launch, asked } = makeDevice(WEAK_LINK);
  const { shown } = launch();

  await pass(SHARPEN_AFTER_MS);
  expect(shown().width).toBe(500);

  await pass(10_000);
  expect(shown().width).toBe(960);
  expect(asked.map(widthOf)).toEqual([500, 500, 500, 500, 960]);
});

test('an offline launch shows the next pictures, and the rest come on reconnecting', async () => {
  const { launch } = makeDevice(WEAK_LINK);
  const first = launch();
  await first.swipe(5);
  await pass(600);
  first.stop();

  const { swipe, shown, device } = launch({ position: 5, online: false });
  expect(await swipe(4)).toEqual([500, 500, 500, undefined]);

  device.setState({ online: true });
  await pass(400);
  expect(shown().width).toBe(500);
});

test('a file that is lost is fetched again', async () => {
  const { launch, stored } = makeDevice(WEAK_LINK);
  const first = launch();
  await pass(1000);
  first.stop();
  stored.clear();

  const { shown } = launch();
  await pass(1000);
  expect(shown().uri).toMatch(/^file:/);
});

test('downloads that hang do not hold up the others for long', async () => {
  const { launch } = makeDevice((url) => (/-[12]\.jpg/.test(url) ? 1e9 : 100));
  expect((await launch().swipe(10)).slice(5)).not.toContain(undefined);
});

test('a picture that cannot be stored is shown from its own address', async () => {
  const { launch, asked } = makeDevice(() => {
    throw new Error('No space left on device');
  });
  const { shown } = launch();
  await pass(10_000);

  expect(shown().uri).toBe(addressOf(1));
  expect(asked).toHaveLength(4);
});

test('nothing is fetched from another host', async () => {
  const { launch, asked } = makeDevice(WEAK_LINK);
  await launch({ host: 'example.org' }).swipe(2, 5000);
  expect(asked).toEqual([]);
});

test('only the latest files are kept, and none outlasts its reader', async () => {
  const { launch, stored } = makeDevice(WEAK_LINK);
  const { swipe, storage, stop } = launch();
  await swipe(70);
  await pass(600);
  expect(stored.size).toBe(KEPT_PICTURES);

  await swipe(1, 0);
  storage.wipeAccount();
  stop();
  await pass(1000);
  expect(stored.size).toBe(0);
});
