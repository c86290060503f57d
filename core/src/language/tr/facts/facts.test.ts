import { cardFromLead } from '../../../../test/extracts';
import { factOf, isTelling } from '../../../fact/fact';
import { worthOf } from '../../../fact/worth';

const LAKE = ['Orva Gölü', "Orva Gölü, Norland'ın Ben Bölgesi'nde bulunan bir göldür."];
const POET = ['Ayla Er', 'Ayla Er (1850-1920), Türk şairdir.'];
const BAND = ['Kül', 'Kül, bir rock grubudur.'];

const card = ([title, opening]: string[], rest = '') =>
  cardFromLead(1, title, `${opening} ${rest}`, { lang: 'tr' });

it.each([
  [LAKE, 'Kıyısında 4.000 yılı aşkın bir süredir tuz çıkarılır.'],
  [LAKE, 'Dünyadaki turnaların yarısı kışı gölde geçirir.'],
  [LAKE, "İkinci Dünya Savaşı'nda havadan haritalanan ilk göldür."],
  [LAKE, 'Göl, iki şeyiyle ünlüdür: pembe suyu ve turnaları.'],
  [POET, 'Heceyi bırakarak köy türkülerini yazılı şiire kazandırdı.'],
  [POET, 'Saray için kaside yazan son şairdir.'],
  [POET, 'Başyapıtı, kırk yılda bitirdiği destandır.'],
])('finds a fact for %j in %j', (subject, fact) => {
  expect(factOf(card(subject, fact))).toBe(fact);
});

it('drops "böylece" after the name', () => {
  expect(factOf(card(POET, 'Er böylece kutba ulaşan ilk şair oldu.'))).toBe(
    'Er kutba ulaşan ilk şair oldu.',
  );
});

it.each([
  ['is an item of a list', POET, 'Kutba ulaşan ilk kadın.'],
  ['follows a colon', LAKE, 'Yakınında bir dağ vardır:\nDünyanın en yüksek dağıdır.'],
  ['means the region around it', LAKE, 'Bölge kömür madenleriyle ünlüdür.'],
  ['is about a member', BAND, 'Grubun solisti Ayla Er, şapkalarıyla tanınır.'],
  ['adds another to the subject', LAKE, 'Tom Roe Barajı da dünyanın en eski barajıdır.'],
  ['only announces its point', LAKE, `Göl, iki şeyiyle ünlüdür: ${'çok '.repeat(60)}tuzlu suyu.`],
  ['denies a record', LAKE, 'Sanayi için en büyük kaynak değildir.'],
  ['is a share of votes', POET, "Seçimde tüm oyların %52'sini aldı."],
  ['commemorates', POET, 'Onuruna birçok önemli toplantı düzenlenmiştir.'],
  ['lost a template', LAKE, 'Şablon:Ölçü ile dünyanın en derin gölüdür.'],
])('has no fact where the sentence %s', (_, subject, rest) => {
  expect(factOf(card(subject, rest))).toBeNull();
});

it.each([
  ['Şablon:Göl bilgi kutusu\nOrva, bir göldür.', 'Orva, bir göldür.'],
  ['Orva (Şablon:Dil-no), bir göldür.', 'Orva, bir göldür.'],
  ['Orva Şablon:Ses, bir göldür.', 'Orva, bir göldür.'],
  [
    'Orva, bir göldür. 19. yüzyılda Şablon:Ölçü derindi. Suyu tuzludur.',
    'Orva, bir göldür. Suyu tuzludur.',
  ],
])("keeps a missing template's name out of the lead %j", (extract, lead) => {
  expect(card(['Orva', extract]).lead).toBe(lead);
});

it('prefers a record to fame for unnamed work', () => {
  const record = 'Kutba ulaşan ilk şairdir.';
  expect(factOf(card(POET, `Dil üzerine çalışmalarıyla tanınır. ${record}`))).toBe(record);
});

it('ranks a telling opening over a story, and a story over a bare definition', () => {
  const cards = [
    'Ayla Er, serbest şiirin öncüsü olan Türk şairdir.',
    'Ayla Er, sürgünde yaşamış Türk şairdir.',
    'Ayla Er, Türk şairdir.',
  ].map((opening) => card(['Ayla Er', opening]));
  const [telling, story, bare] = cards.map((each) => worthOf(each));

  expect(cards.map(isTelling)).toEqual([true, false, false]);
  expect(telling).toBeGreaterThan(story);
  expect(story).toBeGreaterThan(bare);
});
