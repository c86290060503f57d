import { BACKUP_BYTES } from '@learning-feed/core/backup/limits';
import { UNREAD } from '@learning-feed/core/reading/coverage';
import { backupText, makeBackup } from '../../../../core/test/backups';
import { makeCard } from '../../../../core/test/cards';
import { makeQuote } from '../../../../core/test/quotes';
import { makeDay, makeSaved } from '../../../../core/test/rows';
import { createFakeServer } from '../../../../server/test/fakeServer';
import { ADDRESS, settle } from '../../../test/accountRig';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { pickedFile } from '../../../test/pickedFile';
import type { PickedDocument, Services } from '../../platform/services';

function newPhone(overrides: Partial<Services> = {}) {
  const documents = { save: jest.fn().mockResolvedValue(true), pick: jest.fn() };
  const services = fakeServices({ documents, ...overrides });
  const app = launchForTest(services);

  async function pick(file: PickedDocument | null) {
    documents.pick.mockResolvedValue(file);
    await app.backup.getState().pickFile();
  }

  return {
    ...app,
    documents,
    disk: services.disk,
    pick,
    savedIds: () =>
      app.replica
        .list('saved')
        .flatMap((row) => (row.deleted ? [] : row.id))
        .sort(),
    async exported(): Promise<string> {
      await app.backup.getState().exportFile();
      return documents.save.mock.lastCall[1];
    },
    async take(text: string) {
      await pick(pickedFile(text));
      await app.backup.getState().importOffered();
    },
  };
}

test('a new phone holds what the file does, also after a restart', async () => {
  const phone = newPhone();
  await phone.take(backupText());

  const restarted = newPhone({ openStore: phone.disk.openStore });
  const { date, ...contents } = makeBackup();
  expect(JSON.parse(await restarted.exported())).toMatchObject(contents);
});

test('a file holds nothing of the sign-in or of sync', async () => {
  const server = createFakeServer({ now: Date.now });
  const phone = newPhone({ accountServer: 'http://localhost', fetch: server.fetch });
  await phone.account!.signIn.getState().requestCode(ADDRESS);
  await phone.account!.signIn.getState().verify(server.codeFor(ADDRESS)!);
  phone.library.getState().toggleSaved(makeCard(1));

  const secrets = Object.values(JSON.parse((await phone.services.secrets.read())!));
  const text = await phone.exported();
  expect(text).toContain('Subject 1');
  for (const secret of [...secrets, ADDRESS, 'cursor', 'pending'])
    expect(text).not.toContain(secret);
});

test('an import adds to what is here and removes nothing, and a second one changes nothing', async () => {
  const phone = newPhone();
  phone.replica.mergeBackup([makeSaved(3, 1), makeSaved(7), makeDay('2027-03-09', [6, 7, 8])]);
  phone.replica.edit({ kind: 'saved', id: 'en:2', deleted: true });
  phone.profile.getState().dismiss(makeCard(8));
  phone.progress.getState().countRead(makeCard(4));
  phone.review
    .getState()
    .noteAnswer({ use: 'quiz', reviewId: 'en:4', key: 'key', card: makeCard(4) }, true);

  await phone.take(backupText());
  expect(phone.savedIds()).toEqual(['en:1', 'en:3', 'en:7']);
  expect(phone.replica.get('day', '2027-03-09')?.articlesRead).toBe(5);
  expect(phone.review.getState().reviews()).toMatchObject([{ wasRight: true }]);
  expect(phone.profile.getState()).toMatchObject({
    weights: makeBackup().profile.weights,
    mutedTitles: [...makeBackup().profile.mutedTitles, 'Subject 8'],
  });

  const once = await phone.exported();
  await phone.take(backupText());
  expect(await phone.exported()).toBe(once);
});

test('a new phone has the quiz record and the reading places, and knows which cards were seen', async () => {
  const [old, phone] = [newPhone(), newPhone()];
  const attempt = {
    id: '0b9a6f0e-3c1d-4e5f-8a7b-9c0d1e2f3a4b',
    at: 1,
    answered: 5,
    score: 4,
    xp: 20,
  };
  // These two share a row of marks.
  const [there, here] = [makeCard(1), makeCard(510)];
  old.storage.backedUp('quizzes').write(attempt.id, attempt);
  const line = { block: 7, share: 0.25, landmarks: null };
  old.replica.edit({ kind: 'place', id: there.id, line, read: UNREAD, minutes: null });
  old.marks.add('seen', there);
  phone.marks.add('seen', here);

  await phone.take(await old.exported());
  expect(phone.replica.get('place', there.id)?.line).toEqual(line);
  expect(phone.quiz.getState().scores()).toEqual([4]);
  expect([there, here].map((card) => phone.marks.has('seen', card))).toEqual([true, true]);
});

describe('saves that were removed after the file was made', () => {
  async function afterImport() {
    const phone = newPhone();
    for (const id of ['en:2', 'en:3', 'en:8'])
      phone.replica.edit({ kind: 'saved', id, deleted: true });
    await phone.take(backupText());
    return phone;
  }

  test('are counted, and stay out unless the reader wants them', async () => {
    const { backup, savedIds } = await afterImport();
    expect(backup.getState().skipped).toMatchObject([{ id: 'en:2' }]);

    backup.getState().dismiss();
    expect([backup.getState().skipped, savedIds()]).toEqual([null, ['en:1']]);
  });

  test('can be restored to their old places, for every device', async () => {
    const { backup, replica, savedIds } = await afterImport();
    const removal = replica.get('saved', 'en:2')!;
    await backup.getState().restoreSkipped();

    const restored = replica.unsent().pending.find(({ id }) => id === 'en:2');
    expect([backup.getState().skipped, savedIds()]).toEqual([null, ['en:1', 'en:2']]);
    expect(restored.savedAt).toBe(makeSaved(2).savedAt);
    expect(restored.stamp).toBeGreaterThan(removal.stamp);
  });
});

test('a large file is never parsed whole', async () => {
  const phone = newPhone();
  const text = backupText({ saved: Array.from({ length: 600 }, (_, n) => makeSaved(n + 1)) });
  const parse = jest.spyOn(JSON, 'parse');

  await phone.take(text);
  const longest = Math.max(...parse.mock.calls.map(([part]) => part.length));
  parse.mockRestore();

  expect(longest).toBeLessThan(text.length / 50);
  expect(phone.savedIds()).toHaveLength(600);
});

const unreadable = () => Promise.reject(new Error('No such file'));

test.each([
  ['too_large', { bytes: BACKUP_BYTES.read + 1, text: unreadable }],
  ['pick_failed', { bytes: 1, text: unreadable }],
  ['cut', pickedFile(backupText().slice(0, -1))],
  [null, null],
])('a pick that ends in %s leaves nothing to import', async (problem, file) => {
  const phone = newPhone();
  await settle();
  const before = phone.disk.contents();

  await phone.pick(file);
  expect(phone.backup.getState()).toMatchObject({ problem, busy: null });
  await phone.backup.getState().importOffered();
  expect(phone.disk.contents()).toEqual(before);
});

test('an import onto a full device says so, and can be repeated', async () => {
  const phone = newPhone();
  phone.disk.full = true;
  await phone.take(backupText());
  expect(phone.backup.getState().problem).toBe('import_failed');
  expect(phone.settings.getState().language).toBe('en');

  phone.disk.full = false;
  await phone.take(backupText());
  expect(phone.savedIds()).toEqual(['en:1', 'en:2']);
});

test('an export is announced only when the file was saved', async () => {
  const phone = newPhone();
  phone.documents.save.mockResolvedValueOnce(false).mockImplementationOnce(unreadable);

  await phone.exported();
  await phone.exported();
  expect(phone.backup.getState().problem).toBe('export_failed');
  expect(phone.notices.getState().notice).toBeNull();

  await Promise.all([phone.exported(), phone.exported()]);
  expect(phone.documents.save).toHaveBeenCalledTimes(3);
  expect(phone.notices.getState().notice).not.toBeNull();
});

describe('when someone else starts afresh on the phone', () => {
  test('an import under way stores nothing more', async () => {
    const phone = newPhone();
    const saved = Array.from({ length: 600 }, (_, n) => makeSaved(n + 1));
    const stop = phone.replica.subscribe(({ kind }) => {
      if (kind !== 'saved') return;
      stop();
      queueMicrotask(phone.storage.wipeAccount);
    });

    await phone.take(backupText({ saved }));
    expect([phone.savedIds(), phone.profile.getState().mutedTitles]).toEqual([[], []]);
    expect(phone.backup.getState()).toMatchObject({ problem: null, busy: null });
  });

  test('no offer and no Undo brings back what the last person had', async () => {
    const phone = newPhone();
    [makeCard(7), makeCard(7)].forEach(phone.library.getState().toggleSaved);
    await phone.pick(pickedFile(backupText()));

    phone.storage.wipeAccount();
    phone.notices.getState().undo();
    await phone.backup.getState().importOffered();
    expect(phone.savedIds()).toEqual([]);
  });
});

test('a deleted list and a deleted note are offered back, and a note that was edited is not', async () => {
  const old = newPhone();
  const keep = (app, text: string, note: string, id?: string) =>
    app.highlights.getState().keep(makeCard(1), { id, quote: makeQuote(text, text.length), note });
  const [deleted, edited] = [keep(old, 'It is.', 'Dear to me'), keep(old, 'It is old.', 'Draft')];
  old.lists.getState().create('Weirs', 'en:1');
  const file = await old.exported();

  old.stop();
  const phone = newPhone({ openStore: old.disk.openStore });
  const { lists } = phone.catalogue.getState();
  phone.highlights.getState().remove(deleted.id);
  keep(phone, 'It is old.', 'Final', edited.id);
  phone.lists.getState().remove(lists()[0]);

  await phone.take(file);
  expect(phone.backup.getState().skipped?.map(({ kind }) => kind)).toEqual(['highlight', 'list']);

  await phone.backup.getState().restoreSkipped();
  const notes = phone.highlights
    .getState()
    .of('en:1')
    .map(({ note }) => note);
  expect([notes, [...lists()[0].articleIds]]).toEqual([['Dear to me', 'Final'], ['en:1']]);
});
