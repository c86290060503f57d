import { MOST_HIGHLIGHTS_IN_ARTICLE } from '@learning-feed/core/highlight/highlight';
import { makeCard } from '../../../../core/test/cards';
import { makeQuote } from '../../../../core/test/quotes';
import { seededRandom } from '../../../../core/test/random';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';

const CARD = makeCard(1);
const quote = makeQuote();

function phone(seed: number) {
  const app = launchForTest(fakeServices({ random: seededRandom(seed) }));
  const { keep, of, remove } = app.highlights.getState();

  return {
    ...app,
    write: (note: string) => keep(CARD, { id: of(CARD.id)[0]?.id, quote, note }),
    remove: () => remove(of(CARD.id)[0].id),
    notes: () => of(CARD.id).map(({ note }) => note.split('\n\n').sort()),
    hearFrom: (other) => app.replica.mergePulled(other.replica.list('highlight')),
  };
}

test('highlighting saves the article, and the highlight outlasts that save', () => {
  const { write, notes, library } = phone(1);
  write('  Why there?\n');
  expect(library.getState().isSaved(CARD.id)).toBe(true);

  library.getState().toggleSaved(CARD);
  expect(notes()).toEqual([['Why there?']]);
});

test('Undo brings back the note and the review, also where the removal has arrived', () => {
  const [a, b] = [phone(1), phone(2)];
  const { id } = a.write('Why there?');
  a.review.getState().addPassage(CARD, id.split('#')[1], quote.text);

  a.remove();
  b.hearFrom(a);
  expect([a.notes(), a.review.getState().reviewOf(id)]).toEqual([[], undefined]);

  a.notices.getState().undo();
  b.hearFrom(a);
  expect(b.notes()).toEqual([['Why there?']]);
  expect(a.review.getState().reviewOf(id)?.passage).toBe(quote.text);
});

test('one passage highlighted on two devices is one highlight with both notes, until it is edited', () => {
  const [a, b] = [phone(1), phone(2)];
  a.write('From the phone');
  b.write('From the tablet');
  a.hearFrom(b);
  expect(a.notes()).toEqual([['From the phone', 'From the tablet']]);

  a.write('Both');
  b.hearFrom(a);
  expect(b.notes()).toEqual([['Both']]);
});

test('a later removal does not take a note that it never saw', () => {
  const [a, b] = [phone(1), phone(2)];
  a.write('');
  b.hearFrom(a);

  a.write('Worth keeping');
  b.remove();
  a.hearFrom(b);
  expect(a.notes()).toEqual([['Worth keeping']]);
});

test('a backup carries highlights and their notes to another phone', async () => {
  const [a, b] = [phone(1), phone(2)];
  a.write('İyi soru 🙂');
  const save = jest.spyOn(a.services.documents, 'save');
  await a.backup.getState().exportFile();

  const text = save.mock.calls[0][1];
  b.services.documents.pick = async () => ({ bytes: text.length, text: async () => text });
  await b.backup.getState().pickFile();
  await b.backup.getState().importOffered();
  expect(b.notes()).toEqual([['İyi soru 🙂']]);
});

test('a full article refuses one more highlight, but takes a note', () => {
  const { keep, of } = phone(1).highlights.getState();
  for (let n = 0; n < MOST_HIGHLIGHTS_IN_ARTICLE; n++)
    keep(CARD, { quote: makeQuote(`Sentence ${n}.`, n), note: '' });

  expect(keep(CARD, { quote, note: '' })).toBe('tooMany');
  expect(keep(CARD, { ...of(CARD.id)[0], note: 'First' })).toMatchObject({ note: 'First' });
});

test('a launch does not open the table of highlights', () => {
  const services = fakeServices();
  const openStore = jest.spyOn(services, 'openStore');
  const { highlights } = launchForTest(services);
  expect(openStore).not.toHaveBeenCalledWith('highlights');

  highlights.getState().of(CARD.id);
  expect(openStore).toHaveBeenCalledWith('highlights');
});
