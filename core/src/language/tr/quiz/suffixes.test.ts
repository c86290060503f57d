import { slotAt } from './suffixes';

function inPlaceOf(written: string, option: string) {
  return slotAt(written, { start: 0, end: written.indexOf("'") }).fill(option);
}

it.each([
  ["Fransa'da", 'İsveç', "İsveç'te"],
  ["Fransa'nın", 'Ürdün', "Ürdün'ün"],
  ["Paris'e", 'Roma', "Roma'ya"],
  ["Paris'teki", 'Van Gölü', "Van Gölü'ndeki"],
  ["Van Gölü'nü", 'Irak', "Irak'ı"],
  ["1453'te", '1460', "1460'ta"],
  ["1453'te", '1500', "1500'de"],
  ["1923'e", '1926', "1926'ya"],
  ["1999'a", '2000', "2000'e"],
])('in place of %s, %s is %s', (written, option, expected) => {
  expect(inPlaceOf(written, option)).toBe(expected);
});

it('gives no suffix to a name whose spelling does not tell its sound', () => {
  expect(inPlaceOf("Paris'te", 'Bordeaux')).toBeNull();
});
