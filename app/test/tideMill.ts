export const TIDE_MILL_LEAD =
  'A tide mill is a water mill that is driven by the rise and fall of the sea.';

const times = (count: number, html: (number: number) => string) =>
  Array.from({ length: count }, (_, index) => html(index + 1)).join('');

const FILLING =
  'The pond fills on the flood, the gate shuts, and the wheel turns on the ebb. '.repeat(4);

const OPENING = `
  <table class="infobox"><tr><th>Power</th><td>Two tides a day</td></tr></table>
  <p>${TIDE_MILL_LEAD}<sup class="mw-ref"><a href="./Tide_mill#cite_note-1">[1]</a></sup>
    It lifts H<sub>2</sub>O to h<sub>max</sub>, which stores
    <math class="mwe-math-element"><mi>m</mi><mi>g</mi><mi>h</mi></math>.
    In Arabic it is <span dir="rtl" lang="ar">طاحونة</span> (1), and it needs a
    <a href="./Millpond">millpond</a>.</p>`;

const TABLE = `
  <h2 id="Mills">Mills</h2>
  <table class="wikitable">
    <tr><th rowspan="2">Mill, by the name that its parish gave it in the oldest register</th><th colspan="6">Sacks</th></tr>
    <tr>${times(6, (year) => `<th>Year ${year}</th>`)}</tr>
    ${times(14, (mill) => `<tr><td>Mill ${mill}</td>${times(6, (year) => `<td>${mill}0${year}</td>`)}</tr>`)}
  </table>`;

const chapter = (number: number) => `
  <h2 id="Chapter_${number}">Chapter ${number}</h2>
  ${times(3, (part) => `<p>Passage ${number}.${part} begins here. ${FILLING}</p>`)}
  <p>IŞIK falls on <a href="./Mill_dam">dam ${number}</a>, and on the <a href="#Mills">mills of chapter ${number}</a>.</p>`;

const SOURCES = `
  <h2>References</h2>
  <ol class="mw-references references">
    ${times(8, (number) => `<li id="cite_note-${number}">Almanac of mills, <a href="https://example.org/${number}">volume ${number}</a></li>`)}
  </ol>`;

/** An article with a little of everything, and as many chapters of plain prose as a test needs. */
export function tideMillHtml(chapters: number) {
  return `<html>
    <head><meta property="pcs:topics" content='[{"topic":"STEM.Engineering","score":0.9}]'></head>
    <body><section>${OPENING}${TABLE}${times(chapters, chapter)}${SOURCES}</section></body>
  </html>`;
}
