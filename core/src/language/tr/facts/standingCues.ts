import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS } from './cueWords';

/** Claims that the subject matters, which say little of how. */
export const standingCues: Cues = {
  eminence: {
    weight: 3.6,
    matches: phrases(`
      önde gelen … ${ENDS}|(başlıca|önemli|etkili|ünlü|seçkin) … (biri*|*[dt][ae]ndır)
    `),
  },

  importance: {
    weight: 3.1,
    matches: phrases(`
      özel bir yere|önemli (bir )?… (merkez*|yere|yeri|yer tut*|parçasıdır|kaynağı*|figür*|isim*)|(büyük|hayati|stratejik) (bir )?önem*
      temeli?dir|ayrılmaz bir parça*|(sebep|neden) olan … biri*|temel taş*|her (ortamda|yerinde)|vazgeçilmez*|kutsal (kabul|sayıl*)|başkentli(k|ğini) yap*
      (açısından|bakımından|için|boyunca) (da |çok |oldukça |özellikle )?önemli(dir|ydi)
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
      başkenti(dir| ve| $)|(padişahı|imparatoru|kralı|hükümdarı|cumhurbaşkanı|başbakanı|başkanı|lideri|başkomutanı|tanrısı|tanrıçası)([dy]*| $)
    `),
  },

  stature: {
    weight: 1.3,
    matches: phrases(`
      önemli|ünlü|tanınmış bir|efsanevi|öncü|etkili|rekor*|büyük bir|olağanüstü|benzersiz
      ödüllü|ödülü sahibi|katkıda bulunan|yayılmış|bağımsızlı*
    `),
  },

  drama: {
    weight: 1.7,
    matches: phrases(`
      kaçırılan|gizlice|öldürülen|tutsak|devril*|yıkmak|yıkılması*|kayıp|başarısız|yasaklan*|ilan edilen|iddia eden|dahi|bile
      suikast*|suçlanan|işgal*|köle*|cadı*|büyücülük|başarısızlıkla|zirveye|altın çağ*|çağdan kalma
    `),
  },

  purpose: {
    weight: 1,
    matches: phrases(`
      sağlayan|açıklayan|görevli|önlemek|korumak|yetiştirmek|bağlayan|ayıran|evren(in|deki)|yüzyıllarca|kabul gör*|keşfedilen|hüküm süren
      amaçlayan|ortaya koyan|sorumlu|tedavisinde|karşı bir|*m[ae]k için kullanılan|yaygın olarak kullanılan
    `),
  },

  /** To define an idea or an event teaches more than to file an album or a footballer. */
  idea: {
    weight: 0.6,
    matches: phrases(`
      (teoremi?|teori(si)?|kuramı?|yasa(sı)?|paradoks|etkisi|fenomeni?|eğilimi|inanç|sanatı|hareketi?|akımı?|devrim|ayaklanma|olay(lar)?|hastalık|bozukluk|halkı?|uygarlık|imparatorluk)([dt][iuü]r)? $
    `),
  },
};
