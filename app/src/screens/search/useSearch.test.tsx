import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createCannedContent } from '../../../test/cannedContent';
import { launchForTest } from '../../../test/launch';
import { StoresContext } from '../../ui/storesContext';
import { ContentError } from '../../wikipedia/contentSource';
import { PATIENCE_MS, useSearch } from './useSearch';

jest.useFakeTimers();

const hit = (title, excerpt = '') => ({ id: title, title, excerpt });
const text = (...titles) => ({ hits: titles.map((title) => hit(title)), suggestion: null });
const hanging = () => new Promise(() => {});
const failing = () => Promise.reject(new ContentError('unreachable'));

/** Twice, since one round of replies may start another. */
async function wait(ms = 10) {
  for (const step of [ms, 10]) await act(() => jest.advanceTimersByTimeAsync(step));
}

async function search(language, query, answers) {
  const app = launchForTest();
  app.settings.getState().update({ language });
  const wikipedia = createCannedContent(answers);
  const { result, rerender } = renderHook(useSearch, {
    initialProps: query,
    wrapper: ({ children }) => (
      <StoresContext value={{ ...app, wikipedia }}>
        <QueryClientProvider client={app.queries}>{children}</QueryClientProvider>
      </StoresContext>
    ),
  });

  await wait();
  return {
    result,
    rerender,
    wikipedia,
    titles: () => result.current.hits.map(({ title }) => title),
  };
}

test('when the title search hangs, the text matches soon show', async () => {
  const { result, titles } = await search('en', 'weir', {
    searchTitles: hanging,
    searchText: async () => text('Dam'),
  });
  expect(titles()).toEqual([]);

  await wait(PATIENCE_MS);
  expect(titles()).toEqual(['Dam']);
  expect(result.current.isLoading).toBe(true);
});

test('a slow reply never replaces a newer one', async () => {
  const delays = { piano: 5000, saturn: 0 };
  const { rerender, titles } = await search('en', 'piano', {
    searchTitles: (_lang, words) =>
      new Promise((resolve) => setTimeout(resolve, delays[words], [hit(words)])),
    searchText: async () => text(),
  });

  rerender('saturn');
  for (const ms of [10, delays.piano]) {
    await wait(ms);
    expect(titles()).toEqual(['saturn']);
  }
});

test('when one search fails, Retry repeats that one alone', async () => {
  const { result, titles, wikipedia } = await search('en', 'weir', {
    searchTitles: async () => [hit('Weir')],
    searchText: failing,
  });
  expect(titles()).toEqual(['Weir']);
  expect(result.current.error).toMatchObject({ fault: 'unreachable' });

  wikipedia.answers.searchText = async () => text('Dam');
  result.current.retry();
  await wait();
  expect(titles()).toEqual(['Weir', 'Dam']);
  expect(result.current.error).toBeNull();
  expect(wikipedia.calls).toHaveLength(3);
});

test('Turkish without its letters takes five requests, and with them two', async () => {
  const answers = {
    searchSpellings: async () => [hit('Venüs', 'Çoban Yıldızı'), hit('Koyun', 'çoban')],
    searchText: async (_lang, words) => (words === 'çoban yıldızı' ? text('Venüs', 'Tan') : text()),
  };

  for (const [typed, requests] of [
    ['coban yildizi', 5],
    ['çoban yıldızı', 2],
  ]) {
    const { titles, wikipedia } = await search('tr', typed, answers);
    expect(titles()).toEqual(['Venüs', 'Tan']);
    expect(wikipedia.calls).toHaveLength(requests);
  }
});

test.each([hanging, failing])(
  'with full text %p, titles take the likeliest spelling',
  async (fault) => {
    const { titles } = await search('tr', 'dag', {
      searchTitles: async (_lang, typed) => (typed === 'dağ' ? [hit('Dağ')] : []),
      searchText: fault,
      searchSpellings: fault,
    });

    await wait(PATIENCE_MS);
    expect(titles()).toEqual(['Dağ']);
  },
);
