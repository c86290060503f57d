import { readDaily, readSummary } from './restReplies';

const page = (pageid, title, extract) => ({ pageid, title, extract });
const eventOf = (event) => readDaily('en', JSON.stringify({ onthisday: [event] })).events[0];

test("an event's card is the page that tells of its year, and failing that its first link", () => {
  const pages = [
    page(1, 'Ferry', 'A ferry is a boat.'),
    page(2, 'Wreck_of_the_Heron', 'The Heron sank in 1911.'),
  ];
  const text = 'The ferry Heron sank.';

  expect(eventOf({ year: 1911, text, pages }).candidate.card.title).toBe('Wreck of the Heron');
  expect(eventOf({ year: 191, text, pages }).candidate.card.title).toBe('Ferry');
  expect(eventOf({ year: 1911, text, pages: [] })).toBeUndefined();
});

test("an event does not point at the main page's picture", () => {
  const pages = [page(1, 'Heron', 'The Heron was a ferry.')];

  expect(eventOf({ year: 1911, text: 'The Heron (captain pictured) sank.', pages }).text).toBe(
    'The Heron sank.',
  );
});

test("a summary's picture has the size of its thumbnail, so it is never enlarged into a blur", () => {
  const folder = 'https://upload.wikimedia.org/wikipedia/commons';
  const summary = {
    ...page(1, 'Heron', 'The Heron was a ferry.'),
    thumbnail: { source: `${folder}/thumb/a/ab/H.jpg/330px-H.jpg`, width: 330, height: 165 },
    originalimage: { source: `${folder}/a/ab/H.jpg`, width: 900, height: 450 },
  };

  expect(readSummary('en', JSON.stringify(summary)).card).toMatchObject({
    imageUrl: `${folder}/thumb/a/ab/H.jpg/500px-H.jpg`,
    imageSize: { width: 500, height: 250 },
  });
});
