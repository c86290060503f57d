/** "En az" is "at least", "en son" is "latest", and "En İyi … Ödülü" is an award's name. */
export const MOST = `en (?!az |(fazla|çok) #|sık |uygun |yakın |son |geç |azından |başta|sonunda|erken |basit |genel |geniş anlam|üst |alt |iyi … (ödül|dalında)|
  iyi arkadaş|(büyük|küçük) (oğlu|kızı|çocu|kardeş))*`;

/** "İlk olarak" and "ilk kez" only date a thing, and "ilk on" is a place in a chart. */
export const FIRST = `(ilk|tek)(?! (olarak|kez|defa|başta|önce|başına|#|on |beş |üç |iki |dört |yıl|yarı|dönem|sezon|bölüm|maç|tur|bir |tek |çeyre|gün|single|tekli|stüdyo|albüm|solo|gol|parti|kişilik|taraf|hücreli|çenekli|yönlü|katlı|kıs[im]|şahıs|adı|is[im]|*[dt][iuü]ğ|eşi|evlili|öğre|eğitim|çağ|hali|sayı|nesi?l|konuk|sürüm|tanrı))`;

/** The predicate comes last, so a claim on the subject stands a few words before a clause's end. */
const IS =
  '(*(?<!m[ae]kt[ae]|m[iuü]ş|[dt][ae])[dt][iuü]r(l[ae]r)?|*yd[iuü]|idi|oldu|olmuştur|seçil*)';
const NOUN = '*(?<![dt][iuü]|[aeiuüo]r)';
export const ENDS = `(${IS} ($|ve|,)|${NOUN} $|olup|olma|biri(si)?([dy]*| ol*| kabul| say*| haline| ve| ,)|
  arasında (yer|göster*|say*|kabul)|arasındadır|konumunda*|unvanı*|haline gel*|oluştur(ur|maktadır)|
  olarak (kabul|bilin*|görül*|anıl*|tanın*|tarihe|kayıtlara|göster*|değerlen*|yorumlan*|nitelen*))`;
export const KNOWN = '(tanın|bilin|ünlen|anıl|hatırlan)(ır*|m[ae]kt[ae]*|mış*|an|en|dı*|ıyor*)';
export const KEY =
  '(önemli|büyük|kilit|hayati|belirleyici|merkezi|kritik|etkin|temel|derin|kalıcı)';
