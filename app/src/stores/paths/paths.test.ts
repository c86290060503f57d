import { PATH_RULES } from '@learning-feed/core/language/pathLanguages';
import { LANGUAGES } from '@learning-feed/core/model/language';
import { PATH_LIMITS } from '@learning-feed/core/path/path';
import { makeCard } from '../../../../core/test/cards';
import { makePath } from '../../../../core/test/paths';
import { sampleContent } from '../../../../dev/wikipedia/sample/sampleContent';
import { startStandIn, type StandIn } from '../../../../dev/wikipedia/standIn';
import { fakeServices, reaching } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { pickedFile } from '../../../test/pickedFile';

let wiki: StandIn;
beforeAll(async () => {
  wiki = await startStandIn({ content: sampleContent() });
});
afterAll(() => wiki.close());

/** Before onboarding, so that the feed asks for nothing. */
function newPhone(services = fakeServices(reaching(wiki))) {
  const fetch = jest.fn(services.fetch);
  const documents = { save: jest.fn().mockResolvedValue(true), pick: jest.fn() };
  const app = launchForTest({ ...services, fetch, documents }, { fresh: true });
  app.settings.getState().update({ interests: ['science', 'history', 'sports'] });
  const path = () => app.paths.getState().paths[0];
  const cards = () => app.paths.getState().stepCards(path());

  return {
    ...app,
    services,
    fetch,
    path,
    cards,
    titles: () => cards().map(({ title }) => title),
    readTitles: () => cards().flatMap(({ title }, at) => (path().steps[at].read ? title : [])),

    /** Gives the problem, if there was one. */
    async follow(title: string, lang = 'en', meanwhile = () => {}) {
      const card = await app.wikipedia.summary(lang, title);
      fetch.mockClear();
      const following = app.pathBuilder.getState().follow(card);
      meanwhile();
      await following;
      return app.pathBuilder.getState().attempts[card.id]?.problem;
    },
    async exported(): Promise<string> {
      await app.backup.getState().exportFile();
      return documents.save.mock.lastCall[1];
    },
    async take(text: string) {
      documents.pick.mockResolvedValue(pickedFile(text));
      await app.backup.getState().pickFile();
      await app.backup.getState().importOffered();
    },
  };
}

test('following makes ten steps from four requests that every device shares', async () => {
  const phones = [newPhone(), newPhone()];
  const asked = [];
  for (const { follow, fetch } of phones) {
    await follow('Ottoman Empire');
    // The list of barred pictures is the feed's, and the steps' own copies come afterwards.
    const isOfPath = (url: string) => !/Bad%20image|html\/(?!Ottoman)|\/thumb\//.test(url);
    asked.push(fetch.mock.calls.map(([url]) => url).filter(isOfPath));
  }

  expect(phones[0].titles()).toEqual([
    'Ottoman Empire',
    'Fall of Constantinople',
    'Piri Reis map',
    'Mimar Sinan',
    'Turkish coffee',
    'Karagöz and Hacivat',
    'Tulip',
    'Tünel',
    'The Tortoise Trainer',
    'Gallipoli campaign',
  ]);
  expect(asked[0]).toEqual(new Array(4).fill(expect.stringMatching(/rest_v1|smaxage/)));
  expect(asked[1]).toEqual(asked[0]);
});

test.each(LANGUAGES)('each subject to explore gives a path on the sample (%s)', async (lang) => {
  const { follow, paths } = newPhone();
  const subjects = Object.values(PATH_RULES[lang].subjects).flat();
  for (const title of subjects) await follow(title, lang);

  const long = paths.getState().paths.filter(({ steps }) => steps.length >= 7);
  expect(long.map(({ title }) => title).sort()).toEqual([...subjects].sort());
});

test('a step is ticked wherever it was read, before or after following, and stays so', async () => {
  const phone = newPhone();
  const { countRead } = phone.progress.getState();
  countRead(await phone.wikipedia.summary('en', 'Tulip'));
  await phone.follow('Ottoman Empire');
  countRead(phone.cards()[3]);

  expect(phone.readTitles()).toEqual(['Mimar Sinan', 'Tulip']);
  expect(newPhone(phone.services).readTitles()).toEqual(['Mimar Sinan', 'Tulip']);
});

test('the steps are downloaded, take their own categories, and open offline after a restart', async () => {
  const { follow, cards, paths, services } = newPhone();
  await follow('Astronomy');
  await new Promise<void>((resolve) =>
    paths.subscribe(() => cards().every(({ category }) => category) && resolve()),
  );
  expect(cards()[2]).toMatchObject({ title: 'Library of Alexandria', category: 'history' });

  const offline = newPhone({ ...services, fetch: fakeServices().fetch });
  const texts = await Promise.all(
    offline.cards().map((card) => offline.articles.getState().open(card)),
  );
  expect(texts.map(({ html }) => html)).toEqual(
    new Array(cards().length).fill(expect.stringContaining('model-written')),
  );
});

test("a path's quiz does not ask for its own subject's name, and earns nothing", async () => {
  const { follow, path, cards, practice, progress } = newPhone();
  await follow('Olympic Games');
  progress.getState().countRead(cards()[0]);
  const { day } = progress.getState();

  await practice.getState().start(cards().slice(0, 1), cards(), path().id);
  const [question] = practice.getState().round.questions;
  practice.getState().choose(question.rightIndex);

  expect(question.options).not.toContain('Olympic Games');
  expect(progress.getState().day).toEqual(day);
});

test('going deeper adds no removed step, and no article that is only alike', async () => {
  const { follow, path, cards, titles, paths, pathBuilder } = newPhone();
  await follow('Ottoman Empire');
  paths.getState().removeStep(path().id, cards()[1].id);
  await pathBuilder.getState().goDeeper(path().id);
  expect(titles().slice(9)).toEqual(['Oil wrestling']);

  await pathBuilder.getState().goDeeper(path().id);
  expect(pathBuilder.getState().attempts[path().id].problem).toBe('noMore');
});

test('unfollowing leaves no card behind, and Undo brings all back', async () => {
  const { follow, path, cards, paths, notices, storage } = newPhone();
  await follow('Geology');
  const before = [path(), cards()];

  paths.getState().unfollow(path().id);
  expect([path(), storage.backedUp('pathCards').ids()]).toEqual([undefined, []]);
  notices.getState().undo();
  expect([path(), cards()]).toEqual(before);
});

test('a backup carries a path to a phone without a network, and restores no removed step', async () => {
  const [phone, other] = [newPhone(), newPhone(fakeServices())];
  await phone.follow('Geology');
  phone.progress.getState().countRead(phone.cards()[0]);
  phone.settings.getState().update({ onboarded: true });
  const file = await phone.exported();

  await other.take(file);
  expect([other.path(), other.titles()]).toEqual([phone.path(), phone.titles()]);

  other.paths.getState().removeStep(other.path().id, other.cards()[1].id);
  await other.take(file);
  expect(other.titles()).toHaveLength(9);
});

test('a thin article, a full list and a lost connection each say so', async () => {
  const { follow, fetch, services, paths } = newPhone();
  wiki.addPage('en', { title: 'Leat', lead: 'A leat is a ditch that brings water to a mill.' });
  expect(await follow('Leat')).toBe('thin');

  function disconnect() {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    services.setOnline(false);
  }
  expect(await follow('Geology', 'en', disconnect)).toBe('offline');
  expect(paths.getState().paths).toEqual([]);

  const full = newPhone();
  for (let id = 1; id <= PATH_LIMITS.paths; id++)
    full.paths.getState().keep(makePath([makeCard(id)]));
  expect(await full.follow('Geology')).toBe('tooMany');
});

test('paths go with the account, even one that is still being made', async () => {
  const { follow, paths, storage } = newPhone();
  await follow('Ocean');
  await follow('Geology', 'en', storage.wipeAccount);

  expect(paths.getState().paths).toEqual([]);
});

test('a search that fails on the device says so, and can be tried again', async () => {
  const phone = newPhone();
  const card = await phone.wikipedia.summary('en', PATH_RULES.en.subjects.science[0]);
  const { articles, pathBuilder } = phone;
  jest.spyOn(articles.getState(), 'open').mockRejectedValueOnce(new TypeError('Failed to load'));

  await pathBuilder.getState().follow(card);
  expect(pathBuilder.getState().attempts[card.id]?.problem).toBe('unreachable');

  await pathBuilder.getState().follow(card);
  expect(phone.path().id).toBe(card.id);
});

test('no card outlasts a path that found no room, or a step that an import leaves out', async () => {
  const phone = newPhone();
  const { keep, removeStep } = phone.paths.getState();
  const stored = phone.storage.backedUp('pathCards');
  const cards = [makeCard(1), makeCard(2)];
  const path = makePath(cards);
  phone.settings.getState().update({ onboarded: true });

  jest.spyOn(phone.storage.backedUp('paths'), 'write').mockReturnValueOnce(false);
  expect([keep(path, cards), stored.ids()]).toEqual([false, []]);

  keep(path, cards);
  const file = await phone.exported();
  removeStep(path.id, 'en:2');
  await phone.take(file);
  expect(stored.ids()).toEqual(['en:1']);
});
