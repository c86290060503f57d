import { makeCard } from '../../test/cards';
import type { Card } from '../model/card';
import { isFit } from './fit';

const fits = (card: Partial<Card>) =>
  isFit({ card: makeCard(1, card), bytes: null, disambiguation: false });

it('goes by the disambiguation flag', () => {
  expect(isFit({ card: makeCard(1), bytes: null, disambiguation: true })).toBe(false);
});

it.each([
  [3999, false],
  [4000, true],
  [null, true],
])('judges an article of %s bytes fit: %s', (bytes, fit) => {
  expect(isFit({ card: makeCard(1), bytes, disambiguation: false })).toBe(fit);
});

it.each([
  'Topics referred to by the same term',
  'Vikimedya anlam ayrımı sayfası',
  'Wikimedia list article',
  'Calendar year',
  'Pornographic film studio',
])('turns down what is described as %j', (description) => {
  expect(fits({ description })).toBe(false);
});

describe('in English', () => {
  it.each([
    ['Moss', ''],
    ['Moss', 'Moss'],
    ['Moss', 'For the town, see Moss, Norway.'],
    ['Crane', 'Crane most commonly refers to:\nCrane, a bird.'],
    ['Crane', 'A crane is a bird.\nCrane may also refer to:'],
    ['Crane', 'Crane is a surname. Notable people with the surname include:'],
    ['John Crane', 'John Crane is a common name. It may refer to:'],
    ['Crane', 'Crane – a bird.\nCrane – a machine.'],
    ['HMS Crane', 'Six ships of the Royal Navy have been named HMS Crane.'],
    ['List of mosses', 'Mosses are many.'],
    ['Mosses of Wales', 'This is a list of the mosses of Wales.'],
    ['Cup squads', 'This article shows the squads of the cup.'],
    ['1204', '1204 was a leap year.'],
    ['480s BC', 'The 480s BC were a decade.'],
    ['March 3', 'March 3 is a day.'],
    ['12 (number)', '12 follows 11.'],
    ['1999 in film', 'Many films came out.'],
    ['Spoons', 'Spoons is a sex position.'],
    ['Studio X', 'Studio X is a maker of pornographic films.'],
    ['Water torture', 'It is an old cruelty.'],
    ['The rack', 'The rack is an instrument of torture.'],
    ['The eagle', 'The eagle was a method of ritual execution.'],
    ['The boot', 'The boot was a form of punishment and torture.'],
    ['Scalping', 'It is an old practice.'],
    ['Gas gangrene', 'It is an infection.'],
    ['The Wetback Song', 'It is a song.'],
    ['Blorp', 'Blorp is an ethnic slur.'],
    ['Blorp', 'Blorp is a pejorative term for a foreigner.'],
    ['Flogging', 'It is an old penalty.'],
    ['The stick', 'The stick is a way of inflicting pain.'],
    ['Nooner', 'A nooner is a brief episode of sexual activity.'],
    ['The case', 'The case was a crime. The victim was raped, tortured and dismembered.'],
  ])('turns down %s: %j', (title, lead) => {
    expect(fits({ title, lead })).toBe(false);
  });

  it.each([
    ['The Flagellation of Christ', 'It is a panel painting.'],
    ['1984 (novel)', '1984 is a novel.'],
    ['1917', '1917 is a 2019 war film.'],
    ['Linked list', 'A linked list is a list of nodes.'],
    ['Index of refraction', 'The index of refraction is a ratio.'],
    ['Vault', 'A vault is a roof. The word may also refer to several kinds of room.'],
    ['Essex', 'Essex is a county near Sussex and far from Scunthorpe.'],
    ['Harvey Milk', 'Harvey Milk was a gay rights leader who wrote on sexual orientation.'],
    ['Pride', 'Pride is a festival of lesbian, bisexual and transgender people.'],
    ['Gay rights', 'Gay rights grew once laws against same-sex acts fell.'],
    ['The Act', 'The Act made same-sex sexual acts legal.'],
    ['Clitoria', 'Clitoria is a genus of peas.'],
    ['Semen Paliy', 'Semen Paliy was a Cossack leader.'],
    ['Prefetching', 'Prefetching is a form of speculative execution.'],
    ['Sexual reproduction', 'Sexual reproduction joins sperm and egg, one from each sex.'],
    ['Sex Pistols', 'The Sex Pistols were a punk band.'],
    ['Corpse flower', 'The corpse flower is a plant.'],
    ['Niger', 'Niger is a country.'],
    ['Heart attack', 'A heart attack is a blockage that causes tissue death.'],
    ['Oilseed rape', 'Oilseed rape is a crop.'],
    ['The revolt', 'The revolt ended in a massacre. Its leader was tortured and beheaded.'],
  ])('accepts %s', (title, lead) => {
    expect(fits({ title, lead })).toBe(true);
  });
});

describe('in Turkish', () => {
  it.each([
    ['Turna', 'Turna şu anlamlara gelebilir:\nTurna, bir kuş.'],
    ['Turna (anlam ayrımı)', 'Turna bir kuştur.'],
    ['Turna', 'Turna bir soyadıdır. Bu soyadını taşıyan kişiler şunlardır:'],
    ['Turna', 'Turna bir addır. Şu anlamlara gelebilir:'],
    ['Kupa kadroları', 'Bu sayfada, takımların kadroları yer almaktadır.'],
    ['Göller listesi', 'Pek çok göl vardır.'],
    ['MÖ 44', 'MÖ 44 bir yıldır.'],
    ['9 Kasım', '9 Kasım, yılın 313. günüdür.'],
    ['Stüdyo X', 'Stüdyo X, pornografik filmler çeker.'],
    ['Kaşık', 'Kaşık, oral seksin bir türüdür.'],
    ['Takas', 'Takas, çiftlerin katıldığı bir cinsel etkinliktir.'],
    ['Boğa', 'Boğa, bir işkence ve infaz aracıdır.'],
    ['Çark', 'Çark, eski bir idam cezası türüdür.'],
    ['Kangren', 'Bir hastalıktır.'],
    ['Blorp', 'Blorp, aşağılayıcı bir tabirdir.'],
    ['SU İŞKENCESİ', 'Eski bir uygulamadır.'],
    ['Falaka', 'Falaka, eski bir cezadır.'],
    ['Blorp', 'Blorp, aşağılama amacıyla kullanılan bir sözdür.'],
  ])('turns down %s: %j', (title, lead) => {
    expect(fits({ lang: 'tr', title, lead })).toBe(false);
  });

  it.each([
    ['Seksen Günde Devriâlem', 'Roman, seksen gün süren bir yolculuğu anlatır.'],
    ['Seksek', 'Seksek, bir çocuk oyunudur.'],
    ['Penisilin', 'Penisilin, bir antibiyotiktir.'],
    ['Harvey Milk', 'Harvey Milk, eşcinsel hakları savunucusudur.'],
    ['Aseksüellik', 'Aseksüellik, cinsel aktiviteye ilginin düşük olmasıdır.'],
    ['LGBT hakları', 'Ülkede eşcinsel cinsel aktivite yasaldır.'],
    ["Schindler'in Listesi", "Schindler'in Listesi, 1993 yapımı filmdir."],
    ['19 Mayıs Stadyumu', '19 Mayıs Stadyumu, bir stadyumdur.'],
  ])('accepts %s', (title, lead) => {
    expect(fits({ lang: 'tr', title, lead })).toBe(true);
  });
});
