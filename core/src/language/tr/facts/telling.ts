import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

/** "En az" is "at least", "en son" is "latest", and "En İyi … Ödülü" is an award's name. */
const MOST = `en (?!az |(fazla|çok) #|sık |uygun |yakın |son |geç |azından |başta|sonunda|erken |basit |genel |geniş anlam|üst |alt |iyi … (ödül|dalında)|
  iyi arkadaş|(büyük|küçük) (oğlu|kızı|çocu|kardeş))*`;

/** "İlk olarak" and "ilk kez" only date a thing, and "ilk on" is a place in a chart. */
const FIRST = `(ilk|tek)(?! (olarak|kez|defa|başta|önce|başına|#|on |beş |üç |iki |dört |yıl|yarı|dönem|sezon|bölüm|maç|tur|bir |tek |çeyre|gün|single|tekli|stüdyo|albüm|solo|gol|parti|kişilik|taraf|hücreli|çenekli|yönlü|katlı|kıs[im]|şahıs|adı|is[im]|*[dt][iuü]ğ|eşi|evlili|öğre|eğitim|çağ|hali|sayı|nesi?l|konuk|sürüm|tanrı))`;

/** The predicate comes last, so a claim on the subject stands a few words before a clause's end. */
const IS =
  '(*(?<!m[ae]kt[ae]|m[iuü]ş|[dt][ae])[dt][iuü]r(l[ae]r)?|*yd[iuü]|idi|oldu|olmuştur|seçil*)';
const NOUN = '*(?<![dt][iuü]|[aeiuüo]r)';
const ENDS = `(${IS} ($|ve|,)|${NOUN} $|olup|olma|biri(si)?([dy]*| ol*| kabul| say*| haline| ve| ,)|
  arasında (yer|göster*|say*|kabul)|arasındadır|konumunda*|unvanı*|haline gel*|oluştur(ur|maktadır)|
  olarak (kabul|bilin*|görül*|anıl*|tanın*|tarihe|kayıtlara|göster*|değerlen*|yorumlan*|nitelen*))`;
const KNOWN = '(tanın|bilin|ünlen|anıl|hatırlan)(ır*|m[ae]kt[ae]*|mış*|an|en|dı*|ıyor*)';
const KEY = '(önemli|büyük|kilit|hayati|belirleyici|merkezi|kritik|etkin|temel|derin|kalıcı)';

export const telling: Record<string, Cue> = {
  record: {
    weight: 6,
    matches: phrases(`
      ${MOST} … ${ENDS}
      (dünyanın|tarihin|tarihinin|türkiye'nin|avrupa'nın|tüm zamanların) ${MOST} … olan
      (dünyanın|tarihinin|tarihindeki|zamanların) ${MOST} … … ${ENDS}
      *n (ikinci|üçüncü) büyük … ${ENDS}
      rekor* … (kır*|sahi*|elinde*)|rekortmen*
    `),
  },

  first: {
    weight: 5.5,
    matches: phrases(`
      (*[ae]n|*[iuü]n|*ki|*m[iuü]ş|*[iuü]ğ[iuü]) ${FIRST} … ${ENDS}
      (dünyanın|tarihin|tarihteki|tarihindeki|türkiye'nin|bilinen) ${FIRST}
      ^ ${FIRST} … olarak (kabul|bilin*)
      (bir )?ilk[ei] (imza|gerçekleştir*)|bir ilk(tir| ol*)
      ilk ve tek|(dünyada|tarihte|tarihinde) ilk (kez|defa)
    `),
  },

  fame: {
    weight: 5,
    matches: phrases(`
      (*l[ae](?<!adıyla|adlarıyla|adla|adlarla|isimle|isimlerle|ismiyle|isimleriyle|lakabıyla|likle|lukla))(?<!(adı|ismi) ile) (d[ae] |*ca |dünya çapında )?(${KNOWN}|ünlü*|meşhur*)
      (kurucu*|yaratıcısı|yazarı|mimarı|lideri|seçkin *) … olarak (${KNOWN}|kabul)
      (ün|ününü|üne|şöhret*) … (kazan*|kavuş*|yap*|ulaş*)|adını … duyur*|(ünlü|meşhur) … (yazarı|bestecisi|yaratıcısı|mimarı|şairi)dır
      yaratıcısıdır|(dünyaca|dünya çapında) (ünlü|tanın*)|*l[ae] dikkat çek(er|mekte*|miş*)|tarihe geç*
    `),
  },

  invention: {
    weight: 5.5,
    matches: phrases(`
      (babası|atası|annesi|kurucusu|başlangıcı) (olarak )?(kabul|sayıl*|görül*|düşünül*|${KNOWN})
      öncüsü*|öncülerinden*|öncülük e*|mucidi*|kaşifi*|icat (et*|eden)|keşfe(tmiş*|tti|den|tmesi*)
      temel(ini|lerini) (at*|oluştur*)|(çığır|önünü|yolunu) aç*|devrim (yarat*|niteliğ*)
      kurucusu ve ilk|dönüm noktas*|dönüm noktalar*|beşiği*|zemin* hazırla*
    `),
  },

  honour: {
    weight: 4.5,
    matches: phrases(`
      nobel*|pulitzer*|dünya (kültür )?miras*|yedi harika*|ballon d'or*|başyapıt*|şaheser*
      (ulusal|milli|halk) kahraman*
      (oscar|akademi ödül*|grammy*|altın madalya*|dünya şampiyon*|olimpiyat şampiyon*) … (kazan*|ol(du|muş*|an))
    `),
  },

  influence: {
    weight: 4.5,
    matches: phrases(`
      ${KEY} (bir )?(rol*|etki(si|ye|ler*)?|etken|katkı*|iz|izler|payı?) (oyna*|üstlen*|ol*|yap*|bırak*|sağla*|bulun*|sahip*|var*|yarat*)
      (derinden|ölçüde|oranda) etkileyen|etkile(di|miştir|miş)|*m[ae]sınd[ae] etkili ol*
      (için|*[ae]) (örnek|model) (ol|oluştur)(du|muş*)|(ilham|esin) (kaynağı|ver*)
      (simgesi|sembolü|klasiği|klasiklerinden|simgelerinden|sembollerinden)([dt][iü]r| haline| olarak| ol*| biri*)
      önde gelen … ${ENDS}
    `),
  },

  consequence: {
    weight: 3.5,
    matches: phrases(`
      (yol aç|neden ol|sebep ol)(tı|du|m[ıu]ş*)|(nedenlerinden|sebeplerinden|sebep olan *) biri*
      (yaygınlaştır|birleştir|fethet)([dt]ı|mıştır)|son ver(di|miş*|en)|sona erdir(di|miş*|en)
      *m[ae]sını sağla(dı|mış*)|(kurucusu|kurucularından)(d[iu]r| ve| olan| biri*| $)
      (başlangıcı|sonu)(nı|nu)? (ol(du|muş*)|işaret)|adını veren
    `),
  },

  importance: {
    weight: 3,
    matches: phrases(`
      önemli (bir )?… (merkez*|yere|yer tut*|parçasıdır|kaynağı*)|(büyük|hayati|stratejik) (bir )?önem*
      (başlıca|önemli|temel|sayılı) … biri*|temelidir|temel taş*|her (ortamda|yerinde)
      (açısından|bakımından|için|boyunca) (çok |oldukça )?(önemli|gerekli)(dir|ydi)|kutsal (kabul|sayıl*)
      vazgeçilmez*|yaygın (olarak|şekilde|biçimde) kullanıl(ır|makta*)
    `),
  },

  surprise: {
    weight: 4,
    matches: phrases(`
      (#|iki|üç|dört|beş|on|yüz|bin) kat(ı|ından)? (daha|kadar|fazla*|büyük*)
      sanılanın aksine|tesadüfen|yanlışlıkla|çıplak gözle|namağlup|hiç (yenil*|kaybet*)
      (nadir|ender|birkaç) *[dt][ae]n biri*|eşi benzeri
    `),
  },

  share: {
    weight: 4.5,
    matches: phrases(
      `(dünya|dünyadaki|yeryüzündeki|evrendeki) … (%*|yüzde|yarısı*|(üçte|dörtte|beşte) *)`,
    ),
  },

  scale: {
    weight: 3.8,
    matches: phrases(`
      (milyon|milyar)* … (sat(tı|mış*|ıl*|an|arak|ış*)|kopya*|ziyaretçi*|kullanıcı*|insan*|konuş*|hasılat*|izlen*|turist*)
      milyonlarca|milyarlarca|(fazla|aşkın) (dile|ülkede)
    `),
  },

  age: {
    weight: 3.5,
    matches: phrases(`
      (#00|bin|milyon|milyar) (yıl (önce|öncesine|boyunca)|yıldır|yıllık)|binlerce yıl*|yüzyıllardır
      (antik|eski|tarih öncesi) (çağ|dönem)* (beri|bu yana)|bilinen en eski
    `),
  },

  origin: {
    weight: 2.9,
    matches: phrases(`
      ilk (kez|defa|olarak) (* ){1,12}(öneril|ortaya atıl|geliştiril)(di|miş*)
      (icat edil|evcilleştiril)(di|miştir)
      (yüzyıl|çağ|dönem)* (* )?(kadar|dek) (uzan|dayan)(ır|maktadır)
    `),
  },

  use: {
    weight: 2.9,
    matches: phrases(`
      (birçok|pek çok|geniş bir|çok sayıda) (uygulama alan|kullanım alan|alanda kullan)*
      standardı (olarak|haline)|(lakabı|sıfatı)* (kazan*|kullanıl*|veril*)
      (şehri|kenti|başkenti|kralı|kraliçesi) olarak (da )?anıl*
    `),
  },

  success: {
    weight: 2.9,
    matches: phrases(`
      (büyük|uluslararası|dünya çapında) (bir )?(ticari )?(başarı|yankı|ses|hasılat)* (elde|kazan*|yakala*|uyandır*|getir*|ulaş*)
      (#|iki|üç|dört|beş|altı|yedi) (kez|defa) … (şampiyon*|kazan*)|ön plana çık(ar|an|mış*|makta*)
    `),
  },

  // The rest are too faint to make a fact. They tell a definition with a story from a bare one.

  deed: {
    weight: 1.6,
    matches: phrases(`
      (*[ae]n|*[iuü]n|*ki) ${FIRST}|(ikinci|üçüncü) (en )?büyük|başkenti(dir| ve)|kurucu*|yaratıcısı*
      sonuçlanan|(yol|neden|sebep) (açan|olan)|başlatan|kuran|sona erdiren|kabul edilen|ödüllü|ödülü sahibi
    `),
  },

  stature: {
    weight: 0.5,
    matches: phrases(`
      önemli|ünlü|efsanevi|öncü|kutsal|etkili|rekor*|büyük bir
      (padişahı|imparatoru|kralı|cumhurbaşkanı|başbakanı|tanrısı|tanrıçası)*|kazanan|kazanmış|sağlayan|geliştiren
      ortadan kaldır*|hüküm sür*|yayılmış|bağımsızlı*
    `),
  },

  reach: {
    weight: 2.4,
    matches: phrases(`
      (dünya(nın|da|daki)|dünya'*|tarih(in|inin|teki|indeki)|zamanların|türkiye'(nin|deki)|avrupa'*|gelmiş geçmiş) … (en|ilk|tek)
      dünya (çapında|genelinde)|dünyaca
    `),
  },

  superlative: { weight: 1.5, matches: phrases(MOST) },
};
