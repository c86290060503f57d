import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sampleContent } from '../../dev/wikipedia/sample/sampleContent';
import { printPath } from './path';

async function printed(html: string) {
  const folder = await mkdtemp(join(tmpdir(), 'inspect-'));
  const spies = (['log', 'error'] as const).map((to) =>
    jest.spyOn(console, to).mockImplementation(),
  );
  await writeFile(join(folder, 'page.html'), html);
  await printPath(join(folder, 'page.html'));
  await rm(folder, { recursive: true });

  const [out, error] = spies.map((spy) => spy.mock.calls.join('\n'));
  jest.restoreAllMocks();
  return { out, error };
}

test.each(['mobile-html', 'parsoid'] as const)(
  '%s tells its own title and language',
  async (form) => {
    const page = sampleContent()
      .pages('tr')
      .find(({ title }) => title === 'Okyanus');
    expect((await printed(page.html(form))).out).toMatch(
      /^Okyanus\nYanardağ\nDeprem\nMercan resifi\n/,
    );
  },
);

test('a thin article gives no titles, and says why', async () => {
  expect(await printed('<title>Leat</title><p>A leat is a ditch.</p>')).toEqual({
    out: '',
    error: expect.stringContaining('too thin'),
  });
});
