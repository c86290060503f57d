import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS } from './cueWords';

/** Signs that a sentence speaks of what matters. Few of them make a fact alone. */
export const standingCues: Cues = {
  eminence: {
    weight: 2.7,
    matches: phrases(`
      önde gelen … ${ENDS}|(başlıca|önemli|etkili|ünlü|seçkin) … (biri([dy]*|si*| ol*| ve)?|*[dt][ae]ndır)
    `),
  },

  importance: {
    weight: 2.1,
    matches: phrases(`
      (merkezi|önemli) (bir )?… (merkez*|yere|yer tut*|parçasıdır|kaynağı*|figür*)|(büyük|hayati|kritik|stratejik) (bir )?önem*
      temeli?dir|temel taş*|vazgeçilmez*|kutsal(dır| kabul| sayıl*)|(yaşam|hayat|canlılar) için (gerekli|zorunlu)*
      başkentli(k|ğini) yap*|başkenti(ydi| ol(du|muş*|arak))|(uygarlı|medeniyet)* … ev sahipliği
    `),
  },

  repute: {
    weight: 2.5,
    matches: phrases(`
      (olarak|biri|birisi) (kabul edil|görül|gösteril|sayıl|nitelen|hatırlan)*|sayılır|inanılır
    `),
  },

  becoming: { weight: 2.5, matches: phrases(`haline (gel|getir)*`) },

  reach: {
    weight: 2,
    matches: phrases(`
      dünya(?<!orta dünya)(?! (savaş|kupa|şampiyona|bankası))*|yeryüzü*|evren(in|de*)|insanlı[kğ]*|tarih(in|te|teki|inin|indeki| boyunca)
    `),
  },

  history: {
    weight: 1.8,
    matches: phrases(`
      imparatorlu*|uygarlı*|medeniyet*|devrim*|feth(ed|et|in)*|fetih*|yıkıl*|yasakla*|keşf*|icad*|efsanevi|ayaklanma*|direniş*|nazi(ler*)?|hitler*|köle*|sürgün*
    `),
  },

  stature: {
    weight: 1.8,
    matches: phrases(`
      önemli|öncü|büyük bir|olağanüstü|benzersiz|devasa|muazzam|ünlü|popüler*|modern|başarı(lı|sı*|yla)?|birçok|milyon
    `),
  },

  people: {
    weight: 1.8,
    matches: phrases(`insan(lar*|ın)?(?! hak)|kişi(nin|yi|den)?|canlı(lar*)?`),
  },
};
