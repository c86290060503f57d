import { runsOf } from '../../test/articles';
import { plainText } from './text';

const SOUNDS = '<span class="IPA"><a href="./Help:IPA/English">/ˈiːlɪŋ/</a></span>';
const RESPELLED = '<a href="./Help:Pronunciation_respelling_key"><i>EE-ling</i></a>';
const MARK = '<sup><a href="#cite_note-1">[1]</a></sup>';

test.each([
  [`Eling (${SOUNDS} ${RESPELLED}) is`, 'Eling is'],
  [`Eling (${SOUNDS}, ${RESPELLED};${MARK} 1785 – 1946) was`, 'Eling (1785 – 1946) was'],
  [`Eling (UK: ${SOUNDS}, US also ${SOUNDS}; born 1990) is`, 'Eling (born 1990) is'],
  [`Eling (${SOUNDS}; Greek: Έλινγκ ${SOUNDS}), a mill`, 'Eling (Greek: Έλινγκ), a mill'],
  [`Eling (Greek: Έλινγκ, pronounced ${SOUNDS}; 1785) is`, 'Eling (Greek: Έλινγκ; 1785) is'],
  [`Eling (${SOUNDS} (listen)) is`, 'Eling is'],
  [`Eling (İngilizce telaffuz: ${SOUNDS}; d. 1990), yazar`, 'Eling (d. 1990), yazar'],
  [`The vowel ${SOUNDS} is long`, 'The vowel /ˈiːlɪŋ/ is long'],
  [`A vowel (such as ${SOUNDS}) is long`, 'A vowel (such as /ˈiːlɪŋ/) is long'],
])('lead %# reads straight through, and keeps every character', (html, shown) => {
  const runs = runsOf(`<p>${html}</p>`);

  expect(plainText(runs.filter((run) => !run.style.folded))).toBe(shown);
  expect(plainText(runs)).toBe(html.replace(/<.*?>/g, ''));
});

test('a pronunciation further down is left as it is', () => {
  const runs = runsOf(`<h2>Name</h2><p>Eling (${SOUNDS}) is</p>`);
  expect(runs.filter((run) => run.style.folded)).toEqual([]);
});
