import { blocksOf, image, LEAD } from '../../test/articles';
import { leadFirst } from './leadFirst';

const NOTE = '<div class="hatnote">For the village, see Tidemill.</div>';
const INFOBOX = `<table class="infobox"><tr><td>${LEAD}</td></tr></table>`;

const kindsOf = (html: string) =>
  leadFirst(blocksOf(html))
    .filter(({ place }) => place.box === null)
    .map(({ kind }) => kind);

test('the lead comes before notes, boxes and pictures, and its list stays with it', () => {
  const html = `${NOTE}${INFOBOX}${image()}<p>${LEAD}:</p><ul><li>One</li></ul><h2>History</h2>`;

  expect(kindsOf(html)).toEqual(['paragraph', 'item', 'note', 'box', 'figure', 'heading']);
});

test('a page without a lead keeps its order', () => {
  expect(kindsOf(`${NOTE}<h2>Mills</h2><p>${LEAD}</p>`)).toEqual(['note', 'heading', 'paragraph']);
});
