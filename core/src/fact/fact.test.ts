import fc from 'fast-check';
import { cardFromLead, messyExtract } from '../../test/extracts';
import { CARD_LIMITS } from '../model/card';
import { LANGUAGES } from '../model/language';
import { foldCase } from '../text/fold';
import { wordsOf } from '../text/words';
import { factOf, isTelling, lineOf } from './fact';

const LAKE = ['Lake Orva', 'Lake Orva is a lake in Norland.'];
const POET = ['Ann Lee', 'Ann Lee (born 1950) is a Welsh poet.'];
const VOLE = ['Orva', 'Orvas are small mammals of Norland.'];
const GOL = ['Orva Gölü', "Orva Gölü, Norland'da bulunan bir göldür."];
const SAIR = ['Ayla Er', 'Ayla Er (d. 1950), Türk şairdir.'];

const card = ([title, opening], rest = '') =>
  cardFromLead(1, title, `${opening} ${rest}`, { lang: /[öüşı]/.test(opening) ? 'tr' : 'en' });

it.each([
  [LAKE, 'It is 9 km long.', 'It is the deepest lake in the world.'],
  [LAKE, 'Its name is old.', 'Fed by springs, it is known for its pink water.'],
  [LAKE, 'Boats are few.', 'The lake holds a fifth of the world’s fresh water.'],
  [LAKE, '', 'UNESCO listed it as a World Heritage Site in 1990.'],
  [LAKE, '', 'It is the largest lake in Europe (after Ladoga).'],
  [POET, 'She is known for her hats.', 'She was the first woman to win the Nobel Prize twice.'],
  [LAKE, 'Few fish live in Lake Orva.', 'It is the deepest lake in the world.'],
  [
    ['Tom Roe', 'Tom Roe (1570–1606) was a soldier.'],
    '',
    'He is best known for the plot for which he was arrested.',
  ],
  [POET, 'She studied law.', 'Her sonnets laid the foundations of modern Welsh verse.'],
  [GOL, 'Uzunluğu 9 kilometredir.', 'Dünyanın en derin tatlı su gölüdür.'],
  [GOL, '', 'Kaynaklarla beslenen göl, pembe suyuyla ünlüdür.'],
  [GOL, '', "Avrupa'nın (Ladoga'dan sonra) en büyük gölüdür."],
  [
    LAKE,
    'It is one of the most important lakes of Norland.',
    'It was the first lake to be mapped from the air.',
  ],
  [LAKE, 'It was named after the war.', 'It is the deepest lake in the world.'],
  [LAKE, '', 'This lake is the deepest in the world.'],
  [LAKE, '', 'Soundings reach 2 km, making it the deepest lake in the world.'],
  [
    VOLE,
    'Adult orvas are 9 cm long.',
    'They look like mice but are more closely related to whales.',
  ],
  [
    ['Norland Ice Survey', 'The Norland Ice Survey is an agency.'],
    '',
    'The NIS is the oldest in the world.',
  ],
  [GOL, '', 'Bu göl, dünyanın en derin tatlı su gölüdür.'],
  [GOL, '', 'Suyu kızıl olduğu için Şarap Gölü olarak da bilinir.'],
  [GOL, '', 'Dünyanın en derin ve en soğuk tatlı su göllerinden biridir ve bu yüzden korunur.'],
  [SAIR, '', "En bilinen eseri, on yılda yazdığı Kül'dür."],
  [SAIR, 'Hukuk okudu.', 'Nobel Ödülü kazanan ilk kadın şairdir.'],
])('%j, then %j: chooses %j', (subject, filler, fact) => {
  expect(factOf(card(subject, `${filler} ${fact}`))).toBe(fact);
});

it.each([
  ['is dull', LAKE, 'It has an area of 12 square kilometres.'],
  ['ranks low', LAKE, 'It is the 56th-largest lake in the world.'],
  ['ranks a detail', LAKE, 'For anglers, depth and cold are the most important factors.'],
  ['ranks a place nearby', LAKE, 'It lies near Benby, the largest town of Norland.'],
  ['holds only for some', LAKE, 'In some bays of Lake Orva, there is a dominant current.'],
  ['promises a sequel', POET, 'Initially, she gained fame as a novelist.'],
  ['counts unnamed things', LAKE, 'The two lakes and Lake Orva are the deepest in the world.'],
  [
    'points at another of its kind',
    LAKE,
    'Ben Water lies nearby. This lake is the deepest in the world.',
  ],
  ['points at another thing', GOL, 'Bu dağ, dünyanın en yüksek dağıdır.'],
  ['adds to another', GOL, 'Adaları da kuşlarıyla ünlüdür.'],
  [
    'follows an unnamed work',
    SAIR,
    'Bir sonraki kitabı Kül, en çok satan şiir kitabı olarak tarihe geçti.',
  ],
  ['objects to another', LAKE, 'However, it is the deepest lake in the world.'],
  ['follows from another', LAKE, 'This led to the first dam in the world.'],
  ['means another thing', LAKE, 'Mount Ben stands nearby. It is the highest peak in the world.'],
  ['means another person', LAKE, 'Tom Roe mapped it. He was the first man to reach the pole.'],
  ['means an unnamed thing', POET, 'She wrote Ash. She made it the best-selling book of all time.'],
  ['means an unnamed person', LAKE, 'Tom Roe mapped it. It was his greatest discovery ever.'],
  ['means a relative', POET, 'Her mother was a pilot. She was the first woman to fly solo.'],
  ['means an unnamed work', POET, 'She wrote Ash. The novel is the best-selling book of all time.'],
  ['was cut at an abbreviation', POET, 'She is best known for a song that reached No.'],
  ['accuses', POET, 'She was the first poet to be convicted of fraud.'],
  ['tells of a killing by a person', POET, 'She is best known for killing a critic.'],
  ['is explicit', POET, 'She is best known for her pornographic verse.'],
  ['is a limit, not a record', GOL, 'Gölde en fazla 25 tekne bulunabilir.'],
  ['only dates a thing', GOL, 'Haritalarda ilk olarak 1850 yılında gösterilmiştir.'],
  ['only gives a name', SAIR, 'Okurları arasında daha çok Ayla adıyla tanınır.'],
  ['follows from another', GOL, 'Buna göre dünyanın en derin gölüdür.'],
  ['has another subject', GOL, 'Ben Dağı, dünyanın en yüksek dağıdır.'],
  ['means a work', SAIR, "Kül'ü yazdı. Dünya edebiyatının en büyük eserlerinden biridir."],
  ['accuses', SAIR, 'Yolsuzluktan tutuklanan ilk kadın şairdir.'],
])('has no fact where the sentence %s: %j %j', (_, subject, rest) => {
  expect(factOf(card(subject, rest))).toBeNull();
});

it.each([
  [POET, 'She is also known for her long sea poems.', 'She is known for her long sea poems.'],
  [GOL, 'Ayrıca ilin en büyük ve en derin gölüdür.', 'İlin en büyük ve en derin gölüdür.'],
])('drops the word that ties a fact to the last sentence', (subject, sentence, fact) => {
  expect(factOf(card(subject, sentence))).toBe(fact);
});

describe('a sentence too long for a card', () => {
  const very = 'very '.repeat(45);
  const cok = 'çok '.repeat(55);

  it.each([
    [LAKE, 'It is the deepest lake in the world', `, which makes it ${very}cold.`],
    [GOL, 'Dünyanın en derin tatlı su gölüdür', ` ve suyu ${cok}soğuktur.`],
  ])('loses its trailing clause', (subject, claim, clause) => {
    expect(factOf(card(subject, claim + clause))).toBe(`${claim}.`);
  });

  it.each([
    [
      LAKE,
      `It is—for all its ${very}small size—the deepest lake in the world.`,
      'It is the deepest lake in the world.',
    ],
    [
      POET,
      `Born in a ${very}small town, she was the first poet to reach the pole.`,
      'She was the first poet to reach the pole.',
    ],
    [
      SAIR,
      `Denize ${cok}uzak bir köyde yetişen Ayla Er, kutba ulaşan ilk şairdir.`,
      'Ayla Er, kutba ulaşan ilk şairdir.',
    ],
  ])('loses a remark on its subject', (subject, sentence, fact) => {
    expect(factOf(card(subject, sentence))).toBe(fact);
  });

  it.each([
    [LAKE, `It is—according to a ${very}old legend—the deepest lake in the world.`],
    [LAKE, `It is the deepest lake in the world, with ${very}cold water, according to a legend.`],
    [LAKE, `It is the deepest lake in the world that has ${very}cold water.`],
    [GOL, `Dünyanın en derin tatlı su gölüdür, ancak ölçümler ${cok}eskidir.`],
  ])('never loses its limit', (subject, sentence) => {
    expect(factOf(card(subject, sentence))).toBeNull();
  });

  it.each([
    [
      `Orva is a lake in the north of Norland, which is ${very}cold.`,
      'Orva is a lake in the north of Norland.',
    ],
    [
      `Orva, ${cok}soğuk sularla beslenen, kuzey Norland'da yer alan bir göldür.`,
      "Orva, kuzey Norland'da yer alan bir göldür.",
    ],
    [
      `Orva, ${cok}soğuk kaynak sularıyla beslenen küçük bir tatlı su gölüdür.`,
      'Orva, küçük bir tatlı su gölüdür.',
    ],
  ])('shows a whole part of a first sentence', (opening, line) => {
    expect(lineOf(card(['Orva', opening]))).toBe(line);
  });
});

it('shows only the first sentence where that is the best', () => {
  const opening = 'Orva is the deepest lake in the world.';
  const best = card(['Orva', opening], 'It is known for its pink water.');

  expect([factOf(best), lineOf(best), isTelling(best)]).toEqual([null, opening, true]);
  expect(isTelling(card(LAKE))).toBe(false);
  expect(isTelling(card(['Orva', 'Orva is the first month of the Norland year.']))).toBe(false);
});

it('shows the first sentence whole where the hook is cut', () => {
  const opening = `Orva is a ${'very '.repeat(40)}cold lake.`;
  const cut = card(['Orva', opening]);

  expect(cut.hook).toMatch(/…$/);
  expect(lineOf(cut)).toBe(opening);
});

it("keeps to the lead's words in their order, whatever it is given", () => {
  const endings = [
    'It is also the deepest lake in the world.',
    'Ayrıca dünyanın en derin tatlı su gölüdür.',
  ];

  fc.assert(
    fc.property(
      messyExtract,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(...endings),
      (extract, lang, ending) => {
        const made = cardFromLead(1, 'Orva', `${extract}. ${ending}`, { lang });
        const line = lineOf(made);
        const lead = wordsOf(foldCase(made.lead)).join('');

        let at = 0;
        for (const word of wordsOf(foldCase(line))) {
          expect(lead.indexOf(word, at)).toBeGreaterThanOrEqual(0);
          at = lead.indexOf(word, at) + word.length;
        }
        expect(line.length).toBeLessThanOrEqual(CARD_LIMITS.fact);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
