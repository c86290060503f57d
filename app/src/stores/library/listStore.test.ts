import { LIST_LIMITS } from '@learning-feed/core/library/lists';
import { makeCard } from '../../../../core/test/cards';
import { makeQuote } from '../../../../core/test/quotes';
import { habitRig } from '../../../test/habitRig';
import { en } from '../../i18n/en';
import { exportMarkdown } from '../export/exportMarkdown';
import { highlightItems, savedItems } from './items';

type App = ReturnType<typeof habitRig>;

const named = (app: App, name: string) =>
  app.catalogue
    .getState()
    .lists()
    .find((list) => list.name === name)!;
const contents = (app: App) =>
  Object.fromEntries(
    app.catalogue
      .getState()
      .lists()
      .map(({ name, articleIds }) => [name, [...articleIds]]),
  );

const TWO_LISTS = { Space: ['en:2', 'en:1'], Garden: ['en:2'] };

function withTwoLists() {
  const app = habitRig();
  const { create, add } = app.lists.getState();

  for (const pageId of [1, 2, 3])
    app.library.getState().save(makeCard(pageId, { description: null }));
  create('  Space\n', 'en:1');
  app.resumeAt('2027-03-10T13:00+03:00');
  create('Garden', 'en:2');
  add(named(app, 'Space'), 'en:2');
  return app;
}

function withHighlights() {
  const app = withTwoLists();
  const { keep } = app.highlights.getState();

  keep(makeCard(1), { quote: makeQuote('It has no air.', 90), note: '' });
  keep(makeCard(1), { quote: makeQuote('It is far away.', 10), note: 'Ask *Gül*' });
  app.resumeAt('2027-03-10T14:00+03:00');
  keep(makeCard(3), { quote: makeQuote('It grows in a garden.', 5), note: '' });
  return app;
}

test('an article may be in several lists, after a restart too', () => {
  expect(contents(withTwoLists().relaunch())).toEqual(TWO_LISTS);
});

test.each([
  [
    'a deleted list',
    (app: App) => app.lists.getState().remove(named(app, 'Space')),
    { Garden: ['en:2'] },
    3,
  ],
  [
    'an article taken out',
    (app: App) => app.lists.getState().takeOutWithUndo(named(app, 'Garden'), makeCard(2)),
    { ...TWO_LISTS, Garden: [] },
    3,
  ],
  [
    'a removed save',
    (app: App) => app.library.getState().toggleSaved(makeCard(2)),
    { Space: ['en:1'], Garden: [] },
    2,
  ],
])('Undo brings back %s', (_what, act, left, saves) => {
  const app = withTwoLists();

  act(app);
  expect(contents(app)).toEqual(left);
  expect(app.catalogue.getState().saved()).toHaveLength(saves);

  app.notices.getState().undo();
  expect(contents(app)).toEqual(TWO_LISTS);
});

test.each([
  [' \u200b ', 'noName'],
  ['x'.repeat(LIST_LIMITS.name + 1), 'longName'],
  ['GARDEN ', 'nameTaken'],
])('the name %j is refused', (typed, refusal) => {
  const app = withTwoLists();
  const { create, rename } = app.lists.getState();

  expect([create(typed), rename(named(app, 'Space'), typed)]).toEqual([refusal, refusal]);
  expect(contents(app)).toEqual(TWO_LISTS);
});

test('a full device, a full list and one list too many are refused', () => {
  const app = withTwoLists();
  const { create, add } = app.lists.getState();

  app.disk.full = true;
  expect(create('Sea')).toBe('notStored');
  app.disk.full = false;

  const articleIds = new Set(Array.from({ length: LIST_LIMITS.articles }, (_, n) => `tr:${n}`));
  expect(add({ ...named(app, 'Space'), articleIds }, 'en:3')).toBe('listFull');

  const row = { kind: 'list', stamp: 1, madeAt: 1, deleted: false };
  app.replica.mergeBackup(
    Array.from({ length: LIST_LIMITS.lists - 3 }, (_, n) => ({ ...row, id: `${n}`, name: `${n}` })),
  );
  expect([create('Sea'), create('Sky')]).toEqual([null, 'tooManyLists']);
});

test("a list's order, and so its cover, is the same in whatever order its rows arrived", () => {
  const { replica } = withTwoLists();
  const rows = (['saved', 'list', 'listEntry'] as const).flatMap((kind) => replica.list(kind));
  const other = habitRig();

  other.replica.mergePulled(rows.reverse());
  expect(contents(other)).toEqual(contents(withTwoLists()));
});

test('a backup carries lists and what is finished to another device', async () => {
  const app = withTwoLists();
  const save = jest.spyOn(app.services.documents, 'save');
  app.library.getState().setFinished('en:3', true);
  await app.backup.getState().exportFile();

  const other = habitRig();
  const text = save.mock.lastCall![1];
  other.services.documents.pick = async () => ({ bytes: text.length, text: async () => text });
  await other.backup.getState().pickFile();
  await other.backup.getState().importOffered();

  expect(contents(other)).toEqual(TWO_LISTS);
  expect(other.catalogue.getState().isFinished('en:3')).toBe(true);
});

describe('what a screen shows', () => {
  const told = (app: App, items) =>
    [...items].map(({ kind, id, list }) =>
      kind === 'highlight' ? app.highlights.getState().get(id)?.quote.text : (list?.name ?? id),
    );

  test.each([
    [{ typed: '' }, ['en:3', 'en:2', 'en:1']],
    [{ typed: '', showing: 'finished' }, ['en:2']],
    [{ typed: '', showing: 'unread', list: 'Space' }, ['en:1']],
    [{ typed: 'gul' }, ['highlights', 'It is far away.']],
    [{ typed: 'garden' }, ['Garden', 'highlights', 'It grows in a garden.']],
    [{ typed: 'garden', list: 'Space' }, []],
  ])('%j', (sought, expected) => {
    const app = withHighlights();
    app.library.getState().setFinished('en:2', true);
    const catalogue = app.catalogue.getState();
    const list = named(app, sought.list);

    expect(told(app, savedItems(catalogue, catalogue.saved(), { ...sought, list }))).toEqual(
      expected,
    );
  });

  test('highlights stand by article, the last highlighted first, each in reading order', () => {
    const app = withHighlights();
    const items = [...highlightItems(app.catalogue.getState(), '')];

    expect(told(app, items)).toEqual([
      'It grows in a garden.',
      'It is far away.',
      'It has no air.',
    ]);
    expect(items.map((item) => item.startsArticle)).toEqual([true, true, false]);
  });
});

test('the export holds lists, other saves and highlights, with addresses and the licence', async () => {
  const app = withHighlights();
  const save = jest.spyOn(app.services.documents, 'save').mockRejectedValue(new Error('No space'));
  const link = (n: number) => `[Subject ${n}](https://en.wikipedia.org/wiki/Subject_${n})`;

  await exportMarkdown(app, 'library', en);
  const blocks = [
    '# Learning Feed',
    `${en.library.export.credit} [CC BY-SA 4.0](https://creativecommons.org/licenses/by-sa/4.0/)`,
    ...['## Garden', `- ${link(2)}`],
    ...['## Space', `- ${link(2)}\n- ${link(1)}`],
    ...['## Other saved articles', `- ${link(3)}`],
    ...['## Highlights', `### ${link(3)}`, '> It grows in a garden.'],
    ...[`### ${link(1)}`, '> It is far away.', 'Ask \\*Gül\\*', '> It has no air.\n'],
  ];
  expect(save).toHaveBeenCalledWith(
    'learning-feed-library-2027-03-10.md',
    blocks.join('\n\n'),
    'text/markdown',
  );
  expect(app.notices.getState().notice?.text(en)).toBe(en.library.export.failed);
});
