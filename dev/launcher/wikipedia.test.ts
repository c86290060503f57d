import { jsonLines, recordedFolder } from '../wikipedia/test/recordedFolder';
import { noPages, visit, type Visit } from '../wikipedia/test/visitor';
import type { Source } from './options';
import { startWikipedia } from './wikipedia';

const WREN = jsonLines({ title: 'Wren', extract: 'A bird.' });

let upstream: Visit;
beforeEach(async () => {
  upstream = await visit({ content: noPages });
});
afterEach(() => upstream.close());

async function choose(source: Source) {
  const notices: string[] = [];
  const { settings, close } = await startWikipedia(
    { source, host: '127.0.0.1', port: 0 },
    (notice) => notices.push(notice),
  );
  await close();
  return { ...settings, notices };
}

test.each([{}, { fault: 'limited' }] as const)(
  'a site that answers (%j) is used, with its own pictures',
  async (behaviour) => {
    upstream.behave(behaviour);
    const chosen = await choose({ kind: 'live', site: upstream.site });

    expect(chosen).toMatchObject({ site: upstream.site, standIn: false, notices: [] });
    expect(chosen.imageOrigins).toContain(upstream.origin);
  },
);

test.each(['dropped', 'hanging', 'failing', 'misshapen'] as const)(
  'a %s site gives way to the sample',
  async (fault) => {
    upstream.behave({ fault });

    expect(await choose({ kind: 'live', site: upstream.site })).toMatchObject({
      standIn: true,
      dataName: 'sample',
      imageOrigins: [expect.stringMatching(/^http:\/\/127\.0\.0\.1:/)],
      notices: [expect.stringContaining('cannot be reached')],
    });
  },
);

test('each kind of content, and each folder, keeps its own data', async () => {
  const [one, two] = [1, 2].map(() => ({
    kind: 'folder',
    path: recordedFolder({ 'leads/en.jsonl': WREN }),
  }));
  const names = [];
  for (const source of [one, two, { kind: 'sample' }, { kind: 'live', site: upstream.site }, one]) {
    names.push((await choose(source)).dataName);
  }
  expect(names.map((name) => names.indexOf(name))).toEqual([0, 1, 2, 3, 0]);
});

test('what a folder lacks is told, and an empty one is refused', async () => {
  const path = recordedFolder({ 'leads/en.jsonl': `${WREN}oops` });

  expect((await choose({ kind: 'folder', path })).notices).toEqual([
    'Skipped as unreadable: leads/en.jsonl:2.',
    'The folder has no "tr" articles, so that feed will be empty.',
  ]);
  await expect(choose({ kind: 'folder', path: recordedFolder({}) })).rejects.toThrow(
    /has no articles/,
  );
});
