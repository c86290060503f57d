import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

const LOW =
  '([6-9][.]|[1-9][0-9]+[.]|altıncı|yedinci|sekizinci|dokuzuncu|onuncu|(on|yirmi) *nc[iuü])';

export const dullCues: Record<string, Cue> = {
  lowRank: {
    weight: -5,
    matches: phrases(`
      en (* ){1,3}${LOW}(?! yüzyıl)
      ${LOW} (en|büyük|sıra*)
    `),
  },

  gazetteer: {
    weight: -4,
    matches: phrases(`
      (şehri|kenti|ilçesi|noktası|başkenti|yerleşimi) (ise |olan )?(* )?*'[dt][iuü]r
      komşu(dur|su*)|nüfus sayım*|en yakın
    `),
  },

  wording: {
    weight: -3,
    matches: phrases('kelimesi*|sözcüğü*|terimi*|terim|anlamına|denir|denilir|adlandırılır'),
  },

  /** First or alone in a set that means nothing to a reader. */
  smallSet: {
    weight: -4,
    matches: phrases(
      '(cinsinin|cinsindeki|serisinin|serinin|sezonunun|sezonun|albümün|filmin) … (ilk|tek|en)',
    ),
  },

  /** "… biri olan X" ranks something else, unless a comma marks X as the subject. */
  apposition: { weight: -2.5, matches: phrases('(biri|en * *) olan(?! (* ){1,3},)') },

  routine: {
    weight: -2.5,
    matches: phrases(`
      (oğlu|kızı)(dur|dır|ydu|ydı)|çocuklarından*|değildir $
      doğdu|doğmuştur|dünyaya gel*|mezun*|transfer*|sözleşme*|aday (gösteril|ol)*|eleştirmen*
      (ilk|tek|büyük|küçük) (çocuğu|oğlu|kızı)*|(listesinde|listelerinde|numara*) … (yüksel*|gir*)
    `),
  },

  list: { weight: -1, matches: phrases(', (* ){1,2}, (* ){1,2}, (* ){1,2}, (* ){1,2},') },
};
