import { findAddress } from './address';

const EN = 'https://en.wikipedia.org';

test.each([
  [`${EN}/wiki/Tide_mill`, 'en', 'Tide mill', undefined],
  ['HTTP://EN.M.WIKIPEDIA.ORG/wiki/Tide_mill/', 'en', 'Tide mill', undefined],
  ['tr.m.wikipedia.org/wiki/Van_G%C3%B6l%C3%BC#Olu%C5%9Fumu', 'tr', 'Van Gölü', 'Oluşumu'],
  ['www.tr.wikipedia.org/wiki/Işık#Işık_hızı', 'tr', 'Işık', 'Işık_hızı'],
  ['https://www.wikipedia.org/wiki/Weir', 'en', 'Weir', undefined],
  ['m.wikipedia.org/wiki/Weir', 'en', 'Weir', undefined],
  [`${EN}/wiki/Weir?wprov=sfla1&utm_source=x#Early%20use`, 'en', 'Weir', 'Early_use'],
  [`${EN}/w/index.php?oldid=12&title=Tide+mill#Uses`, 'en', 'Tide mill', 'Uses'],
  [`${EN}/w/index.php?title=R%26D&action=history`, 'en', 'R&D', undefined],
  [`${EN}/wiki/C++`, 'en', 'C++', undefined],
  [`${EN}/wiki/Input/output`, 'en', 'Input/output', undefined],
  [`${EN}/wiki/100%_cotton`, 'en', '100% cotton', undefined],
  [`${EN}/wiki/Mission:_Impossible`, 'en', 'Mission: Impossible', undefined],
  [`${EN}/wiki/Lock_(water)`, 'en', 'Lock (water)', undefined],
  [`Read [this](${EN}/wiki/Lock_(water)), please`, 'en', 'Lock (water)', undefined],
  [`"${EN}/wiki/Weir#Types".`, 'en', 'Weir', 'Types'],
  [`Weir - Wikipedia <${EN}/wiki/Weir>`, 'en', 'Weir', undefined],
  [`“a low dam” ${EN}/wiki/Weir#Types:~:text=a%20low`, 'en', 'Weir', 'Types'],
  [`${EN}/wiki/Weir#/media/File:Weir.jpg`, 'en', 'Weir', undefined],
  [`https://example.com/url?url=${EN}/wiki/G%25C3%25B6l&ved=1`, 'en', 'Göl', undefined],
  ['learningfeed://tr.wikipedia.org/wiki/Caz', 'tr', 'Caz', undefined],
])('%s leads to the %s article %s', (text, lang, title, anchor) => {
  expect(findAddress(text)).toMatchObject({ kind: 'titled', lang, target: { title, anchor } });
});

test.each([
  [`${EN}/wiki/Tide_mill is worth a read`, []],
  [`${EN}/wiki/Weir#Types is worth a read`, []],
  [`${EN}/wiki/Acme_Inc.`, [{ title: 'Acme Inc.' }]],
  [`${EN}/wiki/Why_not?`, [{ title: 'Why not?' }]],
  [`(see ${EN}/wiki/Help!)`, [{ title: 'Help!)' }, { title: 'Help!' }]],
  [`${EN}/wiki/Tide mill#Early use`, [{ title: 'Tide mill', anchor: 'Early_use' }]],
])('%s may go on as %j', (text, longer) => {
  expect(findAddress(text).longer).toEqual(longer);
});

test.each([
  [`${EN}/?curid=42#Types`, { number: { of: 'page', id: 42 }, anchor: 'Types' }],
  [`${EN}/wiki?curid=42.`, { number: { of: 'page', id: 42 } }],
  [`${EN}/w/index.php?oldid=7`, { number: { of: 'revision', id: 7 } }],
  [`${EN}/wiki/Special:PermanentLink/7`, { number: { of: 'revision', id: 7 } }],
  [`${EN}/w/index.php?search=tide+mill&title=Special%3ASearch`, { query: 'tide mill' }],
  ['https://de.m.wikipedia.org/wiki/M%C3%BChle', { cause: 'otherEdition', title: 'Mühle' }],
  ['simple.wikipedia.org/wiki/Weir', { url: 'https://simple.wikipedia.org/wiki/Weir' }],
  [`${EN}/wiki/special:Random`, { cause: 'notArticle' }],
  [`${EN}/wiki/User_talk:Miller`, { cause: 'notArticle' }],
  ['https://tr.wikipedia.org/wiki/Kategori:Göller', { cause: 'notArticle' }],
  ['https://tr.wikipedia.org/wiki/Anasayfa', { cause: 'notArticle' }],
  [EN, { cause: 'notArticle' }],
  [`${EN}/wiki/G%C3`, { cause: 'damaged' }],
  [`${EN}/wiki/${'a'.repeat(300)}`, { cause: 'damaged' }],
  ['see w.wiki/3xY', { cause: 'shortened', url: 'https://w.wiki/3xY' }],
  [`${EN}.example.com/wiki/Weir`, { cause: 'notWikipedia' }],
  ['https://notwikipedia.org/wiki/Weir', { cause: 'notWikipedia' }],
])('%s gives %j', (text, address) => {
  expect(findAddress(text)).toMatchObject(address);
});

test.each(['tide mill', 'wikipedia.org', 'Amazon.com', 'Input/output'])(
  '%s is no address',
  (text) => {
    expect(findAddress(text)).toBeNull();
  },
);
