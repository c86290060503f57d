import fc from 'fast-check';
import { LANGUAGES } from '../../model/language';
import { titleSpans } from './mask';

const maskTitle = (sentence, title, lang) =>
  titleSpans(sentence, title, lang).reduceRight(
    (text, { start, end }) => `${text.slice(0, start)}____${text.slice(end)}`,
    sentence,
  );

it.each([
  ['Bill Example', 'William Henry "Bill" Example was a pilot.', '____ was a pilot.'],
  ['Vincent van Gogh', 'Vincent Willem van Gogh was a painter.', '____ was a painter.'],
  [
    'Battle of Hastings',
    'The Battle of Hastings was one of two battles.',
    'The ____ was one of two ____.',
  ],
  ['Mercury (planet)', 'Mercury is the smallest planet.', '____ is the smallest planet.'],
  ['Astronomy', 'Astronomy is what astronomers do.', '____ is what ____ do.'],
  ['Italy', 'Italy lies on the Italian peninsula.', '____ lies on the ____ peninsula.'],
  ['Malmo', 'MALMÖ is a port.', '____ is a port.'],
  ['Koran', 'The Quran is a book.', 'The ____ is a book.'],
  ['Ant', 'Ants are not antelopes or plants.', '____ are not antelopes or plants.'],
  ['C++', 'C++ is a compiled language.', '____ is a compiled language.'],
  ['The Who', 'The Who are a band who play rock.', '____ are a band who play rock.'],
  ['ESA', 'The European Space Agency launches probes.', 'The ____ launches probes.'],
  ['European Space Agency', 'Probes are launched by ESA.', 'Probes are launched by ____.'],
])('masks %s in English', (title, sentence, masked) => {
  expect(maskTitle(sentence, title, 'en')).toBe(masked);
});

it.each([
  ['Işık', 'İnsan gözü ışık ile görür.', 'İnsan gözü ____ ile görür.'],
  ['Işık', 'Göz, ışığı algılar.', 'Göz, ____ algılar.'],
  ['Çanakkale', "Çanakkale'nin merkezi kıyıdadır.", "____'nin merkezi kıyıdadır."],
  ['Çanakkale', 'Çanakkale’nin merkezi kıyıdadır.', '____’nin merkezi kıyıdadır.'],
  ['Ay', 'Ay, ayrıca bir uydudur.', '____, ayrıca bir uydudur.'],
  ['Su', 'Su, şu maddelerden oluşur.', '____, şu maddelerden oluşur.'],
  ['Müzik tarihi', 'Müziğin tarihi çok eskidir.', '____ çok eskidir.'],
  ['Tuz Gölü', 'Tuz Gölü, sığ bir göldür.', '____, sığ bir ____.'],
  ['Şehir', 'Bir şehrin nüfusu büyüktür.', 'Bir ____ nüfusu büyüktür.'],
  ['Kara delik', 'Karadelik, yoğun bir cisimdir.', '____, yoğun bir cisimdir.'],
  ['Celaleddin Rumi', 'Celâleddîn-i Rûmî, 13. yüzyılda yaşadı.', '____, 13. yüzyılda yaşadı.'],
])('masks %s in Turkish', (title, sentence, masked) => {
  expect(maskTitle(sentence, title, 'tr')).toBe(masked);
});

it('hides any word of a title, in either case and with any ending', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'aeıioöüçğşkmr'),
    minLength: 5,
    maxLength: 10,
  });
  const ending = fc.constantFrom('', 's', 'ler', 'ından');

  fc.assert(
    fc.property(
      word,
      word,
      ending,
      fc.constantFrom(...LANGUAGES),
      (first, second, suffix, lang) => {
        const sentence = `1, ${second.toLocaleUpperCase(lang)}, 2, ${first}${suffix}.`;
        expect(maskTitle(sentence, `${first} ${second}`, lang)).toBe('1, ____, 2, ____.');
      },
    ),
    { seed: 1 },
  );
});
