import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS } from './cueWords';

/** Signs that a sentence speaks of what matters. Few of them make a fact alone. */
export const standingCues: Cues = {
  eminence: {
    weight: 2.9,
    matches: phrases(`
      önde gelen … ${ENDS}|(başlıca|önemli|etkili|ünlü|seçkin) … (biri([dy]*|si*| ol*| ve)?|*[dt][ae]ndır)
    `),
  },

  importance: {
    weight: 2.2,
    matches: phrases(`
      (merkezi|önemli) (bir )?… (merkez*|yere|yer tut*|parçasıdır|kaynağı*|figür*)|(büyük|hayati|kritik|stratejik) (bir )?önem*
      temeli?dir|temel taş*|vazgeçilmez*|kutsal(dır| kabul| sayıl*)|(yaşam|hayat|canlılar) için (gerekli|zorunlu)*
      başkentli(k|ğini) yap*|başkenti(ydi| ol(du|muş*|arak))|(uygarlı|medeniyet)* … ev sahipliği
    `),
  },

  repute: {
    weight: 2.3,
    matches: phrases(
      `(olarak|biri|birisi) (kabul edil|görül|gösteril|sayıl|nitelen|hatırlan)*|sayılır|inanılır`,
    ),
  },

  becoming: { weight: 2.4, matches: phrases(`haline (gel|getir)*`) },

  reach: {
    weight: 1.9,
    matches: phrases(
      `dünya(?! (savaş|kupa|şampiyona))*|yeryüzü*|evren(in|de*)|insanlı[kğ]*|tarih(in|te*|inin|indeki| boyunca)`,
    ),
  },

  history: {
    weight: 1.2,
    matches: phrases(
      `imparatorlu*|uygarlı*|medeniyet*|devrim*|feth*|fetih*|yıkıl*|yasakla*|keşf*|icad*|kahraman*|efsanevi`,
    ),
  },

  stature: {
    weight: 1.1,
    matches: phrases(
      `önemli|öncü|büyük bir|olağanüstü|benzersiz|devasa|muazzam|ünlü|popüler*|modern`,
    ),
  },

  people: {
    weight: 1.5,
    matches: phrases(`insan(lar*|ın)?(?! hak)|kişi(nin|yi|den)?|canlı(lar*)?`),
  },
};
