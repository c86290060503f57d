import { covering, UNREAD } from '@learning-feed/core/reading/coverage';
import { blocksOf } from '../../../../core/test/articles';
import { makeRecent } from '../../../../core/test/rows';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { createPlaceStore } from './placeStore';

const ID = 'en:1';
/** A hundred blocks that take a tenth of a minute each. */
const BLOCKS = blocksOf(`<p>${'x'.repeat(140)}</p>`.repeat(100));

const at = (block, cause = 'scroll') => ({
  blocks: BLOCKS,
  top: { block, share: 0 },
  sight: { above: block / 100, progress: (block + 3) / 100, fitsOneScreen: false, cause },
});

function leftAtBlock60() {
  const { places } = launchForTest(fakeServices(), { fresh: true });

  function visit(views, read = UNREAD) {
    const { see, keep } = createPlaceStore(places, ID).getState();
    views.forEach(see);
    return { share: keep(read), ...places.of(ID) };
  }
  return { visit, first: visit([at(60)], covering(UNREAD, 0, 0.63)) };
}

test('a place has its line, the share read and the minutes', () => {
  expect(leftAtBlock60().first).toMatchObject({
    line: { block: 60 },
    share: 0.63,
    minutes: { whole: 10, left: 4 },
  });
});

test.each([
  ['leaving before the body is there', [], 60],
  ['scrolling a little from the top', [at(0), at(2)], 60],
  ['looking up another section', [at(0), at(80, 'jump')], 60],
  ['reading on from the top', [at(0), at(20)], 20],
])('after %s', (_deed, views, block) => {
  expect(leftAtBlock60().visit(views)).toMatchObject({ line: { block }, share: 0.63 });
});

test('a finished article has no line', () => {
  expect(leftAtBlock60().visit([at(60), at(97)], covering(UNREAD, 0.6, 1))).toMatchObject({
    line: null,
    share: 1,
    minutes: { left: 0 },
  });
});

test('a position of version 1 becomes a row that is sent', () => {
  const services = fakeServices();
  const before = launchForTest(services, { fresh: true });
  before.replica.mergeBackup([{ ...makeRecent(1), progress: 0.38 }]);
  before.stop();
  services.openStore('positions').set(ID, '{"version":1,"value":{"block":7,"share":0.25}}');

  expect(launchForTest(services, { fresh: true }).replica.unsent().pending).toContainEqual(
    expect.objectContaining({
      kind: 'place',
      line: { block: 7, share: 0.25, landmarks: null },
      read: covering(UNREAD, 0, 0.38),
    }),
  );
  expect(services.openStore('positions').keys()).toEqual([]);
});
