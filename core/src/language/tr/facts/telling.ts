import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';

/** "En az" is "at least", "en son" is "latest", and "En İyi … Ödülü" is an award's name. */
const MOST = `en (?!az |son |geç |azından |başta|sonunda|erken |basit |genel |geniş anlam|üst |alt |iyi … ödül)*`;

/** "İlk olarak" and "ilk kez" only date a thing, and "ilk on" is a place in a chart. */
const FIRST = `(ilk|tek) (?!olarak|kez|defa|başta|önce|başına|#|on |beş |üç |iki |dört |yıl|yarı|dönem|sezon|bölüm|maç|tur|bir |tek |çeyre|gün|single|tekli|stüdyo|albüm|solo|gol|parti|kişilik|taraf)*`;

/** The predicate comes last, so a claim on the subject stands a few words before a clause's end. */
const ENDS = `($|*[dt][iuü]r (ve|,)|olup|olarak (kabul|bilin*|görül*|anıl*|tanın*|tarihe|göster*|değerlen*)|biri*|arasında*)`;
const KNOWN = '(tanın|bilin|ünlen|anıl|hatırlan)(ır*|makta*|mış*|an|en|dı*|ıyor*)';
const KEY = '(önemli|büyük|kilit|hayati|belirleyici|merkezi|kritik|etkin|temel|derin|kalıcı)';

export const telling: Record<string, Cue> = {
  record: {
    weight: 6,
    matches: phrases(`
      ${MOST} … ${ENDS}
      (dünyanın|tarihin|tarihinin|türkiye'nin|avrupa'nın|tüm zamanların) ${MOST} … olan
      *n (ikinci|üçüncü) büyük … ${ENDS}
      rekor* … (kır*|sahi*|elinde*)|rekortmen*
    `),
  },

  first: {
    weight: 5.5,
    matches: phrases(`
      (*[ae]n|*[iuü]n|*ki|*m[iuü]ş|*[iuü]ğ[iuü]) ${FIRST} … ${ENDS}
      (dünyanın|tarihin|tarihteki|tarihindeki|türkiye'nin|bilinen) ${FIRST}
      ilk ve tek|(dünyada|tarihte|tarihinde) ilk (kez|defa)
    `),
  },

  fame: {
    weight: 5,
    matches: phrases(`
      (*l[ae]|ile) (d[ae] |*ca |dünya çapında )?(${KNOWN}|ünlü*|meşhur*)
      (kurucusu|yaratıcısı|yazarı|mimarı|biri|kişi|lideri) … olarak (${KNOWN}|kabul)
      (ün|ününü|üne|şöhret*) … (kazan*|kavuş*|yap*|ulaş*)|adını … duyur*|tarihe geç*
    `),
  },

  invention: {
    weight: 5.5,
    matches: phrases(`
      (babası|atası|annesi|kurucusu|başlangıcı) (olarak )?(kabul|sayıl*|görül*|${KNOWN})
      öncüsü*|öncülerinden*|öncülük e*|mucidi*|kaşifi*|icat (et*|eden)|keşfe(tmiş*|tti|den|tmesi*)
      temel(ini|lerini) (at*|oluştur*)|(çığır|önünü|yolunu) aç*|devrim (yarat*|niteliğ*)
      dönüm noktas*|dönüm noktalar*|beşiği*|zemin* hazırla*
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
      ${KEY} (bir )?(rol*|etki(si|ye|ler*)?|katkı*|iz|izler) (oyna*|üstlen*|ol*|yap*|bırak*|sağla*|bulun*|sahip*|var*|yarat*)
      (derinden|ölçüde|oranda) etkile(di|miş*|yen)|(ilham|esin) (kaynağı|ver*)
      (simgesi|sembolü|simgelerinden|sembollerinden)([dt][iü]r| haline| olarak| ol*| biri*)
      önde gelen … ${ENDS}
    `),
  },

  consequence: {
    weight: 3.5,
    matches: phrases(`
      (yol aç|neden ol|sebep ol)(t[i]|du|m[iu]ş*)|son ver(di|miş*|en)|sona erdir(di|miş*|en)
      *[ae]s[i]n[i] sağla(dı|mış*)|(kurucusu|kurucularından)(d[iu]r| ve| olan| biri*| $)
      (başlangıcı|sonu)(nı|nu)? (ol(du|muş*)|işaret)|adını ver(miş*|di|en)
    `),
  },

  importance: {
    weight: 3,
    matches: phrases(`
      önemli (bir )?… (merkez*|yere|yer tut*|parçası*|kayna*)|(büyük|hayati|stratejik) (bir )?önem*
      (başlıca|önemli|temel|sayılı) … biri*|vazgeçilmez*|yaygın (olarak|şekilde) kullanıl(ır|makta*)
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
    matches: phrases(`(dünya|dünyadaki|yeryüzündeki|evrendeki) … (%*|yüzde|yarısı*|(üçte|dörtte|beşte) *)`),
  },

  scale: {
    weight: 3,
    matches: phrases(`
      (milyon|milyar)* … (sat(tı|mış*|ıl*|an|arak|ış*)|kopya*|ziyaretçi*|kullanıcı*|insan*|konuş*)
      milyonlarca|milyarlarca|(fazla|aşkın) (dile|ülkede)
    `),
  },

  age: {
    weight: 3.5,
    matches: phrases(`
      (#00|bin|milyon|milyar) (yıl (önce*|boyunca)|yıldır|yıllık)|binlerce yıl*|yüzyıllardır
      (antik|eski|tarih öncesi) (çağ|dönem)* (beri|bu yana)|bilinen en eski
    `),
  },

  reach: {
    weight: 2.5,
    matches: phrases(`
      (dünya(nın|da|daki)|dünya'*|tarih(in|inin|teki|indeki)|zamanların|türkiye'(nin|deki)|avrupa'*|gelmiş geçmiş) … (en|ilk|tek)
      dünya (çapında|genelinde)|dünyaca
    `),
  },

  superlative: { weight: 1.5, matches: phrases(MOST) },
};
