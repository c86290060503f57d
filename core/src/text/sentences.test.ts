import fc from 'fast-check';
import { messyExtract } from '../../test/extracts';
import { LANGUAGES } from '../model/language';
import { sentencesOf } from './sentences';

// A bar marks the end of a sentence.
const CASES = {
  en: [
    'A. B. Example was a U.S. chemist.|She taught.',
    'It is a village in the U.S.|The river floods it.',
    'She served in the U.S. Army.|Medals followed.',
    'Acme Inc. is owned by Anvil Co., Ltd.|Products include rockets.',
    'Lt. Gen. Example lost Example v. The State in St. Louis.|He retired.',
    'Symphony No. 5, Op. 67, is heard in Dr. No.|Critics noticed.',
    'He plays for Leeds A.F.C.|Primarily a winger, he scores.',
    'It sank in World War I.|Divers found it.',
    'Scurvy is a lack of vitamin C.|Sailors had it.',
    'Joan was a daughter of Edward I.|Joan married twice.',
    'The prize went to Amartya Sen.|It is yearly.',
    'The hill rises 900 ft.|Walkers like it.',
    'It flew on Apollo 11.|Armstrong carried it.',
    'E. coli is approx. 2.5 μm long, i.e. tiny.|Most strains are harmless.',
    'Oh! What a Night is a song.|It sold well.',
    'He hosted Jeopardy!|The show ran on.',
    '"Stop. Look. Listen" was called "a fine slogan."|Children learned it.',
    'Tea (first sold here. See below) is a drink.|iPods are not.',
  ],
  tr: [
    'II. Mehmed, 7. Osmanlı padişahıdır.|İki kez tahta çıktı.',
    'Kent, M.Ö. 3. yüzyılda kuruldu.|Sonra yıkıldı.',
    'Kent, MÖ. 300 ile VI. yy. arasında büyüdü.|Sonra yıkıldı.',
    "Örnek San. ve Tic. A.Ş. Bursa'da bir şirket.|Kumaş üretir.",
    'Yrd. Doç. Dr. unvanı T.C. Devleti tarafından kaldırıldı.|2018 yılıydı.',
    'Elma, armut vb. Akdeniz meyveleri.|Tatlıdırlar.',
    'Köyün nüfusu 1250.|Köyde okul vardır.',
    'Durak, 1453. Sokak üzerindedir.|Küçüktür.',
    'Serinin son filmi Rocky 5.|Bu film tutmadı.',
    'Bazalt bir kayaçtır.|koyu renklidir.',
    '"Yurt güzeldir." sözüyle anılır.|Şairdir.',
  ],
};

describe.each(LANGUAGES)('in %s', (lang) => {
  it.each(CASES[lang])('splits %s', (marked) => {
    expect(sentencesOf(marked.replaceAll('|', ' '), lang)).toEqual(marked.split('|'));
  });

  it('loses nothing', () => {
    const paragraph = messyExtract.map((text) => text.replace(/\s+/g, ' ').trim());
    fc.assert(
      fc.property(paragraph, (text) => sentencesOf(text, lang).join(' ') === text),
      { seed: 1 },
    );
  });
});
