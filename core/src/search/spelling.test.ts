import { anySpelling, holdsEveryWord, spellingIn, spellingsOf } from './spelling';

const page = (title, excerpt = '') => ({ title, excerpt });

test.each([
  ['yildiz', 'yıldız'],
  ['cicek', 'çiçek'],
  ['DUSUNCE', 'düşünce'],
  ['gokkusagi', 'gökkuşağı'],
  ['kucukcekmece golu', 'küçükçekmece'],
  ["Izmir'in", 'izmir'],
])('the search for %s asks for %s', (typed, meant) => {
  expect(anySpelling(typed, 'tr').split(' OR ')).toContain(meant);
});

test('no word begins with ğ, and a typed accent stays', () => {
  expect(spellingsOf('göc', 'tr')).toEqual(['göç', 'göc']);
});

test.each([
  ['kara tahta', 'tr'],
  ['"?', 'tr'],
  ['cogs', 'en'],
])('%s has no other spelling in %s', (typed, lang) => {
  expect(anySpelling(typed, lang)).toBeNull();
});

test("a long query keeps within Wikipedia's limit, and holds no typed syntax", () => {
  const asked = anySpelling(
    'intitle:"sogus" -cicekcilik* uygulamasi gorusulmustur kisiliksiz',
    'tr',
  );

  expect(asked.length).toBeLessThanOrEqual(300);
  expect(asked).toMatch(/^\p{Ll}+( OR \p{Ll}+)+$/u);
});

test('the page with all the words settles their spelling', () => {
  const pages = [page('Gol'), page('Altın gol'), page('Konya', "Tuz Gölü'ne yakındır")];

  expect(spellingIn(pages, 'Tuz gol', 'tr')).toBe('tuz göl');
  expect(pages.filter((found) => holdsEveryWord('tuz golu', found))).toEqual([pages[2]]);
});

test('a word that no page holds takes its likeliest spelling', () => {
  expect(spellingIn([], 'cagdas uyg', 'tr')).toMatch(/^çağda. uyg$/);
});
