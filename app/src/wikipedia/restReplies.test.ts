import { readSummary } from './restReplies';

const page = (pageid, title, extract) => ({ pageid, title, extract });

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
