import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS } from './cueWords';

/** Claims that the subject matters, which say little of how. */
export const standingCues: Cues = {
  eminence: {
    weight: 3.6,
    matches: phrases(`
      önde gelen … ${ENDS}|(başlıca|önemli|etkili|ünlü|seçkin|temel) … (biri*|*[dt][ae]ndır)
    `),
  },

  importance: {
    weight: 3.1,
    matches: phrases(`
      özel bir yere|(merkezi|önemli) (bir )?… (merkez*|yere|yeri|yer tut*|parçasıdır|kaynağı*|figür*|isim*)
      (büyük|hayati|kritik|stratejik) (bir )?önem*
      temeli?dir|ayrılmaz bir parça*|(sebep|neden) olan … biri*|temel taş*|her (ortamda|yerinde)|vazgeçilmez*
      kutsal(dır| kabul| sayıl*)|(yaşam|hayat|canlılar) için (gerekli|zorunlu)*
      (kültür*|ticaret) merkezi(dir|ydi)|(imparatorluğu|devleti|krallığı)'* başkenti(ydi| ol*)
      başkentli(k|ğini) yap*|(uygarlı|medeniyet|olimpiyat)* … ev sahipliği
      (açısından|bakımından|için|boyunca|alanında|alanda) (da |çok |oldukça |özellikle )?önemli(dir|ydi)
    `),
  },

  use: {
    weight: 3.1,
    matches: phrases(`
      (birçok|pek çok|geniş|geniş bir|çok sayıda) (uygulama alan|kullanım alan|alanda kullan)*
      standardı (olarak|haline)|yaygın (olarak|şekilde|biçimde) … kullanıl(ır|makta*)
    `),
  },

  // The rest are too faint to make a fact. They tell a definition with a story from a bare one.

  reach: { weight: 1, matches: phrases(`dünya (çapında|genelinde)|dünyaca|küresel|tarih boyunca`) },

  office: {
    weight: 1.8,
    matches: phrases(`
      başkenti(dir| ve| $)|(padişahı|imparatoru|kralı|hükümdarı|cumhurbaşkanı|başbakanı|başkomutanı)([dy]*| $)
    `),
  },

  /** It names what the subject did or led to. */
  deed: {
    weight: 1.7,
    matches: phrases(`
      (birleştir|geliştir|keşfed|kazan|yönet|fethed|bağlay|açıklay|ortaya koy|katkıda bulun|yayıl)([ae]n|mış)
      devril*|yıkıl*|yıkmak|başarısız*|yasaklan*|bağımsızlı*|altın çağ*|yüzyıllarca|efsanevi
    `),
  },

  stature: {
    weight: 1.2,
    matches: phrases(`
      önemli|öncü|etkili|rekor*|büyük bir|olağanüstü|benzersiz|ödüllü|ödülü sahibi|(ünlü|tanınmış) bir|bile
      rağmen|(kabul edil|inanıl|sayıl)[ae]n
    `),
  },

  /** To define an idea or an event teaches more than to file an album or a footballer. */
  idea: {
    weight: 0.6,
    matches: phrases(`
      (teoremi?|teori(si)?|kuramı?|yasa(sı)?|paradoks|etkisi|eğilimi|hareketi?|akımı?|devrim|ayaklanma|olay(lar)?|uygarlık|imparatorluk)([dt][iuü]r)? $
    `),
  },
};
