import { blocksOf, image } from '../../test/articles';
import { progressMarks, readingMinutes } from './reading';

const paragraph = (length) => `<p>${'a'.repeat(length)}</p>`;
const REFERENCES = `<h2>Notes</h2><h3>Books</h3><ol class="references">${`<li>${'b'.repeat(900)}</li>`.repeat(2)}</ol>`;
const INFOBOX = `<table class="infobox"><tr><td>${paragraph(900)}</td></tr></table>`;

describe('progress', () => {
  test('is the share of the body, without references, their headings or folded facts', () => {
    const blocks = blocksOf(
      `${paragraph(100)}${INFOBOX}<h2>Uses</h2>${paragraph(296)}${REFERENCES}`,
    );
    expect(progressMarks(blocks)).toEqual([0, 0.25, 0.25, 0.25, 0.26, 1, 1, 1, 1, 1]);
  });

  test('leaves out a bibliography, and counts pictures', () => {
    const blocks = blocksOf(
      `${paragraph(200)}${image()}<ul><li><cite class="citation">A book</cite></li></ul>`,
    );
    expect(progressMarks(blocks)).toEqual([0, 0.5, 1, 1]);
  });
});

describe('reading time', () => {
  test('counts the body alone', () => {
    expect(readingMinutes(blocksOf(paragraph(1_400).repeat(5) + INFOBOX + REFERENCES))).toBe(5);
  });

  test('is never under a minute', () => {
    expect(readingMinutes(blocksOf(paragraph(5)))).toBe(1);
  });
});
