import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS, EVERYWHERE, FIRST, FIRST_OF, MOST } from './cueWords';

/** Records and firsts. */
export const rankCues: Cues = {
  worldRecord: {
    weight: 3.2,
    matches: phrases(`${EVERYWHERE} (* ){0,5}(${MOST}|${FIRST}|(ikinci|üçüncü) büyük)`),
  },

  record: {
    weight: 4.2,
    matches: phrases(`
      ${MOST} … (* ){0,2}${ENDS}|en *[dt][iuü]r $|(dünya|güneş)'* en yakın|(ikinci|üçüncü) büyük … ${ENDS}
      dünya liderlerinden*
      rekor* … (kır*|sahi*|elinde*)|rekortmen*|rekor(uydu|udur|a imza)|en geniş sınırlarına
      (dünyada|*'[dt][ae]|listesinde|üretiminde) (ilk|birinci) (sırada*|,)|dünyada (sadece|yalnız*)
    `),
  },

  first: {
    weight: 4.5,
    matches: phrases(`
      ${FIRST_OF} … (* )?${ENDS}
      ^ ${FIRST} … olarak (kabul|bilin*)|^ ilk (türk|yerli|kadın|osmanlı|modern) (* ){0,2}*[dt][iuü]r $
      (bir )?ilk[ei] (imza|gerçekleştir*)|bir ilk(tir| ol*)
      ilk ve tek|(dünyada|tarihte) ilk (kez|defa)|ilklerden*|(hükümdar|padişah|imparator|kral)* sonuncusu*
      son(?<=n son) (padişah|imparator|kral|hükümdar|sultan|firavun|çar)[iuü]*
      ilk(?<=[ae]n ilk) (insan|kişi|kadın|türk|hayvan|ülke)*
    `),
  },

  superlative: {
    weight: 1.5,
    matches: phrases(`${MOST}|${FIRST_OF}|(ikinci|üçüncü) büyük`),
  },
};
