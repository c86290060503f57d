import { blocksOf } from '../../test/articles';
import { findInArticle } from '../article/find';
import { plainText } from '../article/text';
import { findQuote, quoteOf } from './findQuote';

const POND = 'The pond fills while the tide is rising.';
const WHEEL = 'The wheel turns for 5.5 hours, twice in every day.';
const GRAIN = 'Grain arrives by boat from the farms upstream.';
const OTHER = 'Millers slept whenever water allowed it.';

const article = (...paragraphs: string[]) =>
  blocksOf(paragraphs.map((text) => `<p>${text}</p>`).join(''));

/** Highlights the last place that has these words, and gives what is marked after an edit. */
function highlight(words: string, ...paragraphs: string[]) {
  const blocks = article(...paragraphs);
  const quote = quoteOf(blocks, findInArticle(blocks, words).at(-1));

  return (...edited: string[]) =>
    findQuote(article(...edited), quote, 'en').map(
      ({ block, runs, start, end }) => `${block}: ${plainText(runs).slice(start, end)}`,
    );
}

describe('a sentence', () => {
  const markedIn = highlight(WHEEL, `${POND} ${WHEEL} ${GRAIN}`);

  test('is found after it has moved among other words', () => {
    expect(markedIn(POND, GRAIN, `${OTHER} ${WHEEL}`)).toEqual([`2: ${WHEEL}`]);
  });

  test('is found with new links, footnotes and punctuation', () => {
    const mark = '<sup class="mw-ref"><a href="#cite_note-9">[9]</a></sup>';

    expect(
      markedIn(`The <a href="./Wheel">wheel</a> turns for 5.5 hours${mark} (twice in every day).`),
    ).toEqual(['0: The wheel turns for 5.5 hours[9] (twice in every day).']);
  });

  test('takes in no word of a sentence that it was joined to', () => {
    expect(markedIn('In spring the wheel turns for 5.5 hours, twice in every day, or so.')).toEqual(
      ['0: the wheel turns for 5.5 hours, twice in every day'],
    );
  });

  test.each(['', WHEEL.replace('5.5', '55'), WHEEL.replace('turns', 'never turns'), OTHER])(
    'marks nothing when its place holds "%s"',
    (instead) => expect(markedIn(`${POND} ${instead} ${GRAIN}`)).toEqual([]),
  );
});

test('of two equal sentences only the highlighted one is marked, and never its twin', () => {
  const twin = `${OTHER} ${WHEEL} ${GRAIN}`;
  const own = `${POND} ${WHEEL} ${GRAIN}`;
  const markedIn = highlight(WHEEL, twin, own);

  expect(markedIn(twin, own)).toEqual([`1: ${WHEEL}`]);
  expect(markedIn(own, twin)).toEqual([`0: ${WHEEL}`]);
  expect(markedIn(twin, POND)).toEqual([]);
});

test('a few common words need their context', () => {
  const markedIn = highlight('It failed.', `${POND} It failed. ${GRAIN}`);

  expect(markedIn(`${OTHER} It failed. ${GRAIN}`)).toEqual(['0: It failed.']);
  expect(markedIn(`${OTHER} It failed. ${WHEEL}`)).toEqual([]);
  expect(markedIn(`${POND} It failed to flood.`)).toEqual([]);
});

test('a passage keeps its sentences when they are parted, or one is taken out', () => {
  const markedIn = highlight(`${POND} ${WHEEL}`, `${OTHER} ${POND} ${WHEEL} ${GRAIN}`);

  expect(markedIn(POND, WHEEL)).toEqual([`0: ${POND}`, `1: ${WHEEL}`]);
  expect(markedIn(`${OTHER} ${POND} Eels swim in. ${WHEEL} ${GRAIN}`)).toHaveLength(2);
  expect(markedIn(`${OTHER} ${WHEEL} ${GRAIN}`)).toEqual([`0: ${WHEEL}`]);
});

test('raised and lowered digits are found again', () => {
  const text =
    'Its pond of 10<sup>4</sup> m<sup>3</sup> loses 10<sup>−2</sup> of its H<sub>2</sub>O.';
  const shown = 'Its pond of 104 m3 loses 10−2 of its H2O.';

  expect(highlight(shown, text)(POND, text)).toEqual([`1: ${shown}`]);
});
