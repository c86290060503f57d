import { runsOf } from '../../../test/articles';

const article = (title, anchor = null) => ({ kind: 'article', title, anchor });
const external = (url) => ({ kind: 'external', url });

test.each([
  ['./Water_wheel#Types', article('Water wheel', 'Types')],
  ['./TCP/IP', article('TCP/IP')],
  ['./Notepad++', article('Notepad++')],
  ['./Quo_vadis%3F', article('Quo vadis?')],
  ['./AT&amp;T', article('AT&T')],
  ['./Yield#100%_rule', article('Yield', '100%_rule')],
  ['./Mission:_Impossible', article('Mission: Impossible')],
  ['/wiki/I%C5%9F%C4%B1k', article('Işık')],
  ['./Tide_mill#History', { kind: 'anchor', anchor: 'History' }],
  ['#History', { kind: 'anchor', anchor: 'History' }],
  ['./Tide_mill#cite_note-4', { kind: 'reference', anchor: 'cite_note-4' }],
  ['./Help:Maps', external('https://en.wikipedia.org/wiki/Help:Maps')],
  ['./User_talk:Miller', external('https://en.wikipedia.org/wiki/User_talk:Miller')],
  ['//example.org/?a=1&amp;copy=2', external('https://example.org/?a=1&copy=2')],
  ['http://example.org', external('http://example.org')],
  ['javascript:alert(1)', undefined],
  ['&#106;avascript:alert(1)//https://example.org', undefined],
  ['mailto:miller@example.org', undefined],
  ['intent://example.org', undefined],
  ['./Broken%E0', undefined],
  ['./Tide_mill', undefined],
])('%s leads to %j', (href, link) => {
  expect(runsOf(`<a href="${href}">words</a>`)).toEqual([
    { kind: 'text', text: 'words', style: { link } },
  ]);
});

test('a link to an article that nobody has written is plain text', () => {
  expect(runsOf('<a class="new" href="./Leat?action=edit">leat</a>')[0].style).toEqual({});
});
