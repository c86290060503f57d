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
  [
    LAKE,
    'It is the largest lake in the county.',
    'It has been frozen for more than a million years.',
  ],
  [LAKE, '', 'In 1990 the lake was named the deepest in the world.'],
  [LAKE, 'Its small wooded islands are bare.', 'It is the deepest lake in the world.'],
  [VOLE, '', 'Today they are a staple food in much of the world.'],
  [POET, '', 'She helped establish free verse in Wales.'],
  [LAKE, 'Its water is pink.', 'Its bed is the oldest in the world.'],
  [GOL, '', 'Kum zambakları ve bu zambaklardan yapılan kokusuyla ünlüdür.'],
  [SAIR, '', 'Modern Türk şiirinin gelişimini şekillendirmiştir.'],
  [SAIR, 'Hukuk okudu.', 'Nobel Ödülü kazanan ilk kadın şairdir.'],
])('%j, then %j: chooses %j', (subject, filler, fact) => {
  expect(factOf(card(subject, `${filler} ${fact}`))).toBe(fact);
});

it.each([
  ['is dull', LAKE, 'It has an area of 12 square kilometres.'],
  ['ranks low', LAKE, 'It is the 56th-largest lake in the world.'],
  ['counts with "most"', LAKE, 'Like most lakes in the world, it has reeds along its shore.'],
  ['takes half for a share', LAKE, 'It was mapped in the first half of the last century.'],
  ['ranks low by heads', LAKE, "With 32 million fish, it is the world's 45th-most crowded lake."],
  ['counts heads', LAKE, 'It had a population of 3 million people in the last census.'],
  ['is alone in its genus', VOLE, 'Orvas are the only living species of the genus Orva.'],
  [
    'has lost an exponent',
    LAKE,
    'At 10−9 grams of silt, it is the cleanest and deepest lake in the world.',
  ],
  ['has lost a power of ten', LAKE, 'It holds 1012 times as much water as the largest pond.'],
  ['has lost a figure', LAKE, 'With a depth of in places, it is the deepest lake in the world.'],
  ['holds a sort key', LAKE, 'It is the deepest lake in the world, at 700319♠1900 m.'],
  ['has lost a space', LAKE, 'It is the deepest lake in the world since 1990.Boats are few.'],
  ['concedes to another', LAKE, 'Even so, it is the deepest lake in the world.'],
  ['means an unnamed home', VOLE, 'Orvas were first domesticated there 9,000 years ago.'],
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
  ['ranks her own seasons', POET, 'In 1980 she had the best season of her career.'],
  ['means an unnamed place', POET, 'She founded the first school there in 1980.'],
  [
    'runs into the next',
    LAKE,
    'It is home to a sailing club and to the rowers of Benby Town R.C. Orva is the deepest lake in the world.',
  ],
  ['ranks her own roles', SAIR, 'Kül filmindeki rol en iyi ve önemli rolü oldu.'],
  ['means a relative', SAIR, 'Babası kutba ulaşan ilk pilottur.'],
  ['means an unnamed place', SAIR, 'Şiirleriyle adadaki en ünlü kişidir.'],
  [
    'means an unnamed song',
    ['Kül', "Kül, Türk şarkıcı Ayla Er'in albümüdür."],
    'Şarkı yılın en çok satan teklisi oldu.',
  ],
  ['is a limit, not a record', GOL, 'Gölde en fazla 25 tekne bulunabilir.'],
  ['only dates a thing', GOL, 'Haritalarda ilk olarak 1850 yılında gösterilmiştir.'],
  ['only gives a name', SAIR, 'Okurları arasında daha çok Ayla adıyla tanınır.'],
  ['follows from another', GOL, 'Buna göre dünyanın en derin gölüdür.'],
  ['corrects another', GOL, 'Gerçekte dünyanın en derin gölüdür.'],
  ['has another subject', GOL, 'Ben Dağı, dünyanın en yüksek dağıdır.'],
  ['means a work', SAIR, "Kül'ü yazdı. Dünya edebiyatının en büyük eserlerinden biridir."],
  ['accuses', SAIR, 'Yolsuzluktan tutuklanan ilk kadın şairdir.'],
])('has no fact where the sentence %s: %j %j', (_, subject, rest) => {
  expect(factOf(card(subject, rest))).toBeNull();
});

it.each([
  [POET, 'She is also known for her long sea poems.', 'She is known for her long sea poems.'],
  [
    POET,
    'She later became the first poet to reach the pole.',
    'She became the first poet to reach the pole.',
  ],
  [LAKE, 'In particular, it is the deepest lake on Earth.', 'It is the deepest lake on Earth.'],
  [SAIR, 'Böylece kutba ulaşan ilk şair oldu.', 'Kutba ulaşan ilk şair oldu.'],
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
      POET,
      `Regarded as a ${very}bold writer, she was the first poet to reach the pole.`,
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
    [LAKE, `It is the deepest lake in the world, with the exception of a ${very}small one.`],
    [LAKE, `It is the largest lake in the world, including its ${very}wide marshes.`],
    [LAKE, `It is the deepest lake in the world, which ${very}few surveyors still claim.`],
    [LAKE, `It is the deepest lake in the world; the figure is a ${very}old myth.`],
    [LAKE, `It is—or so ${very}old boatmen claim—the deepest lake in the world.`],
    [LAKE, `It is—to a ${very}careful surveyor, not—the deepest lake in the world.`],
    [GOL, `Dünyanın en derin tatlı su gölüdür, ${cok}yaşlı balıkçılar böyle derler.`],
    [GOL, `Dünyanın en derin tatlı su gölüdür ve ${cok}eski olan ölçüm yanlıştır.`],
  ])('never loses its limit', (subject, sentence) => {
    expect(factOf(card(subject, sentence))).toBeNull();
  });

  it('never stops on a word that asks for more', () => {
    const opening = `Orva is a cold lake that freezes from May until that ${very}brief thaw.`;
    expect(lineOf(card(['Orva', opening]))).toMatch(/…$/);
  });

  it.each([
    `Orva is a large serpent that is said to live in a ${very}cold lake.`,
    `Orva, ${cok}soğuk bir gölde yaşadığına inanılan, boynuzlu ve iri bir yılandır.`,
  ])('never turns a belief into a definition', (opening) => {
    expect(lineOf(card(['Orva', opening]))).toMatch(/…$/);
  });

  it.each([
    [
      `Orva, ${cok}soğuk sularla beslenen, Norland'ın en derin gölüdür.`,
      "Orva, Norland'ın en derin gölüdür.",
    ],
    [
      `Orva ${cok}soğuk sularla beslenen, küçük bir tatlı su gölüdür.`,
      'Orva küçük bir tatlı su gölüdür.',
    ],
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

it.each([
  [LAKE, 'It is (reportedly) the deepest lake in the world.'],
  [LAKE, 'It is the deepest lake in the world (among those surveyed).'],
  [GOL, 'Dünyanın (ölçülenler arasında) en derin gölüdür.'],
])('keeps a bracket that limits a record', (subject, sentence) => {
  expect(factOf(card(subject, sentence))).toBe(sentence);
});

describe('an allegation', () => {
  it.each([
    [POET, 'She is best known for stealing a rival’s poems.'],
    [POET, 'She was the first poet to be charged in a tax case.'],
    [POET, 'She is best known for a hoax that fooled the critics.'],
    [POET, 'She is the most famous poet to have been stripped of a prize.'],
    [POET, 'She was the first poet to come under investigation by the state.'],
    [LAKE, 'It is best known for the bribes that Ann Lee took there.'],
    [SAIR, 'Vergi kaçırmaktan ceza alan ilk şairdir.'],
    [SAIR, 'Sahtecilik ve casusluk ithamlarıyla tanınır.'],
    [GOL, "Ayla Er'in karıştığı rüşvet olayıyla ünlüdür."],
  ])('is never a fact: %j %j', (subject, sentence) => {
    expect(factOf(card(subject, sentence))).toBeNull();
  });

  it('does not make a first sentence telling', () => {
    const opening = 'The Orva affair is the largest fraud in history, and Ann Lee ran it.';
    expect(isTelling(card(['Orva affair', opening]))).toBe(false);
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
