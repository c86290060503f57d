import { systemClock } from '../platform/systemClock';
import { pickReaders } from './pickReplies';

const link = (title, label = title) => `<a href="/wiki/${encodeURIComponent(title)}">${label}</a>`;
const bold = (title, label) => `<b>${link(title, label)}</b>`;
const list = (...lines) => `<ul>${lines.map((line) => `<li>${line}</li>`).join('')}</ul>`;

async function linesOf(lang, text) {
  const reply = JSON.stringify({ parse: { title: 'Archive', text } });
  const picks = await pickReaders(lang, systemClock).archive(reply, '2015');

  return picks.map(({ title, origin: { text, bold, year } }) =>
    [title, text.slice(bold.start, bold.end), text, year].join(' | '),
  );
}

describe('"Did you know" lines', () => {
  test.each([
    [
      `... that a ${link('Mill', 'mill')} on the ${bold('Tide (sea)', 'tide')} <i>(wheel pictured)</i>, built in 787, still turns?<sup class="reference"><a href="#cite_note-1">[1]</a></sup>`,
      'Tide (sea) | tide | …that a mill on the tide, built in 787, still turns? | 2015',
    ],
    [
      `...that <i>${bold('Why?')}</i> (cover shown) sold 10<sup>6</sup> copies before ${bold('Other')}?`,
      'Why? | Why? | …that Why? sold 10⁶ copies before Other? | 2015',
    ],
  ])('%s', async (html, expected) => {
    expect(await linesOf('en', list(html))).toEqual([expected]);
  });

  test('a Turkish line loses its quotation marks, and takes the year of its heading', async () => {
    const html = `<h2>Mart 2012</h2>${list(`"${bold('Van Gölü')}'nün suyu, "soda" bakımından zengindir."`, '""')}`;

    expect(await linesOf('tr', html)).toEqual([
      `Van Gölü | Van Gölü | Van Gölü'nün suyu, "soda" bakımından zengindir. | 2012`,
    ]);
  });

  test.each([
    ['names no subject', list(`... that a ${link('Mill')} turns by the tide alone?`)],
    ['tells of a killing', list(`... that ${bold('Mill')} was the site of a massacre in 1801?`)],
    ['is explicit', list(`... that ${bold('Mill')} was the set of a pornographic film?`)],
    ['is too long', list(`... that ${bold('Mill')} is ${'very '.repeat(50)}old?`)],
    ['is a joke', `<h3>1 April 2015</h3>${list(`... that ${bold('Mill')} can fly to the Moon?`)}`],
    ['is no line', `<p>See ${bold('Mill')} for how this page is kept.</p>`],
  ])('one that %s is left out', async (_, html) => {
    expect(await linesOf('en', html)).toEqual([]);
  });
});

describe('the daily reply', () => {
  const read = (reply) => pickReaders('en', systemClock).daily(JSON.stringify(reply), '2027-03-10');
  const event = (year, text, ...pages) => ({
    year,
    text,
    pages: pages.length > 0 ? pages : [{ title: 'Place', extract: `It dates from ${year}.` }],
  });

  test('puts older, peaceful events first, and has no killing', async () => {
    const { onThisDay } = await read({
      onthisday: [
        event(2007, 'An editor was assassinated.'),
        event(1990, 'A telescope was launched.'),
        event(1607, 'A church was completed.'),
        event(1419, 'A siege ended as troops took the city.'),
      ],
    });

    expect(onThisDay.map(({ origin }) => origin.year)).toEqual([1607, 1990, 1419]);
  });

  test("gives an event the page that tells of its year, without the main page's asides", async () => {
    const pages = [
      { title: 'Ferry', extract: 'A ferry is a boat.' },
      { title: 'SS_Heron', extract: 'The Heron was launched in 1911.' },
    ];
    const { onThisDay } = await read({
      onthisday: [event(1911, 'The Heron (captain pictured) was launched.', ...pages)],
    });

    expect(onThisDay).toMatchObject([
      { title: 'SS Heron', origin: { text: 'The Heron was launched.' } },
    ]);
  });

  test('keeps its good parts when others are malformed', async () => {
    const html =
      '... that <b><a href="https://en.wikipedia.org/wiki/Tide_mill">mills</a></b> can run on the tide?';

    expect(await read({ tfa: [], onthisday: 'none', dyk: [7, { html }] })).toMatchObject({
      featured: [],
      onThisDay: [],
      didYouKnow: [{ title: 'Tide mill', origin: { year: '2027', page: null } }],
    });
  });
});
