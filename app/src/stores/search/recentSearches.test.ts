import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';

test('the last eight searches are kept, each once however it was typed', () => {
  const services = fakeServices();
  const typed = [
    ...'abcdefg',
    'İpek Yolu',
    'tide',
    '  ipek   YOLU ',
    ' ',
    'https://en.wikipedia.org/wiki/Tide',
    'long '.repeat(200),
  ];
  typed.forEach(launchForTest(services).recentSearches.getState().add);

  const { searches } = launchForTest(services).recentSearches.getState();
  expect(searches).toEqual(['ipek YOLU', 'tide', ...'gfedcb']);
});

test('clearing can be undone, and they go with the account', () => {
  const services = fakeServices();
  const { recentSearches, notices, storage } = launchForTest(services);
  recentSearches.getState().add('tide');

  recentSearches.getState().clear();
  expect(launchForTest(services).recentSearches.getState().searches).toEqual([]);
  notices.getState().undo();
  expect(recentSearches.getState().searches).toEqual(['tide']);

  storage.wipeAccount();
  expect(recentSearches.getState().searches).toEqual([]);
  expect(launchForTest(services).recentSearches.getState().searches).toEqual([]);
});
