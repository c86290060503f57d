/** "En az" is "at least", "en son" is "latest", and "En İyi … Ödülü" is an award's name. */
export const MOST = `en (?!çok * etkile|az (?!bulunan|nüfus|bilinen)|aza |çok *'n?[dt][ae]n? *(?<![ae]n) |(fazla|çok) (#|beş|üç|iki)|yüksek ses|(iyi|kötü) (,|şekilde|*m[ae] )|sık |uygun |yakın |son |geç |azından |başta|sonunda|erken |(basit|kısa tanım*) |genel |tipik |
  geniş (anlam|sınır)|üst |alt |düşük |iyi … (ödül|dalında|dalların)|(batı|doğu|kuzey|güney)*(?<!ki) |iyi arkadaş|(büyük|küçük) (oğl|kız|erkek|çocu|kardeş))*`;

/** "İlk olarak" and "ilk kez" only date a thing, and "ilk on" is a place in a chart. */
export const FIRST = `(ilk|tek)(?! (olarak|kez|defa|başta|önce|başına|#|on |beş |üç |iki |dört |ve son|yıl|yarı|dönem|sezon|bölüm|maç|tur|bir |tek |
  çeyre|gün|hafta|sıra|single|tekli|stüdyo|albüm|solo|gol|parti|kişilik|koltuk|taraf|hücreli|toynak|bileşen|çenekli|yönlü|katlı|kıs[im]|şahıs|adı|is[im]|
  *[dt][iuü]ğ|eşi|evlili|öğre|eğitim|çağ|hali|sayı|nesi?l|konuk|sürüm|tanrı|aşama|adım|oyuncu(lu|nun)|göster|temsil|tip |tutku|kitabıdır|romanıdır))`;

/** First of some kind: "kutba ulaşan ilk". Looking behind the word is quicker than trying every ending. */
export const FIRST_OF = `${FIRST}(?<=([aeiuü]n|ki|m[iuü]ş|[iuü]ğ[iuü]*|[iuü]kl[ae]ri|sahip|'[dt][ae]) ...)`;

export const EVERYWHERE = `(dünya(nın|da|daki)|dünya'*|dünya (üzerinde*|tarihi*|edebiyat*)|yeryüzü*|evren(in|deki)|tarih(in|te|teki|inin|indeki)|
  zamanların|gelmiş geçmiş|(türkiye|avrupa|asya|afrika|amerika|sistemi)'(n?[iuü]n|n?[dt][ae](ki)?)|yüzyılın)`;

/** The predicate comes last, so a claim on the subject stands a few words before a clause's end. */
const IS =
  '(*(?<!m[ae]kt[ae]|m[iuü]ş|[dt][ae]|değil)[dt][iuü]r(l[ae]r)?|*yd[iuü](l[ae]r)?|idi|oldu|olmuştur|seçil*)';
const NOUN = '*(?<![dt][iuü]|[aeiuüo]r)';
export const ENDS = `(${IS} ($|ve|,)|${NOUN} $|olup|olma(ya devam)?|biri(si)?([dy]*| ol*| kabul| say*| haline| ve| ,)|
  arasında (yer|göster*|say*|kabul|değerlen*)|arasındadır|konumunda*|durumundadır|olmakla|unvanı*|özelliği*|haline gel*|oluştur(ur|maktadır)|kabul edil*|sayıl(ır|makta*)|
  olarak (da )?(kabul|öne|bilin*|görül*|anıl*|tanın*|tanımlan*|tarihe|kayıtlara|göster*|değerlen*|yorumlan*|nitelen*|düşünül*))`;
export const KNOWN = '(tanın|bilin|ünlen|anıl|hatırlan)(ır*|m[ae]kt[ae]*|mış*|an|en|dı*|ıyor*)';
export const COUNT = '(#|iki|üç|dört|beş|altı|yedi|sekiz|dokuz|on|yüz|bin)';
