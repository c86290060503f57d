import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT, KNOWN } from './cueWords';

/** "With", but not "by the name of". */
const WITH =
  '*l[ae](?<!adıyla|adlarıyla|adla|adlarla|isimle|isimlerle|ismiyle|isimleriyle|lakabıyla|kısaltmasıyla|likle|lukla| (adı|ismi) ile)';

/** The past tense on which a clause ends. */
const DID = '([dt][iuü]|m[iuü]ş(t[iuü]r)?)';

/** What the subject did, changed or is remembered for. */
export const legacyCues: Cues = {
  fame: {
    weight: 4.5,
    matches: phrases(`
      ${WITH} (d[ae] |*ca |dünya çapında )?(${KNOWN}|ünlü*|meşhurdur|özdeşleş(en|miş*))
      (dolayı|ötürü|sayesinde) (${KNOWN}|ünlü*)|ünlen(di|miştir)
      (kurucu*|yaratıcısı|yazarı|mimarı|lideri) … olarak (${KNOWN}|kabul)
      (ün|ününü|üne|şöhret*) … (kazan*|kavuş*|yap*|ulaş*|sağla*)|kendi adıyla anılan|tarihe geç*
      (yaratıcısı|mimarı|bestecisi)dır|(dünyaca|dünya çapında) (ünlü (bir|ol*)|ünlüdür|tanın*)
      en (bilinen|tanınmış|ünlü|çok bilinen) (eser|roman|film|yapıt|tablo|şiir|oyun|kita[pb]|şarkı|beste|buluş)*
    `),
  },

  invention: {
    weight: 5.1,
    matches: phrases(`
      (babası|atası|annesi|kurucusu|başlangıcı)'? (olarak )?(da )?(kabul|sayıl*|görül*|düşünül*|adlandırıl*|${KNOWN})
      öncü(sü*|lüğü ile|lerinden*|lük et(ti|miştir)| ol${DID})|(mucidi|kaşifi)([dy]*| olarak| ve| $)|icat et*
      (keşfet|ispatla|kanıtla)(${DID}|m[ae]s*)|(ispatla|kanıtla)yan|*[dt][iuü]ğ[iuü]n[iuü] bul${DID}
      (ilk|teori*|kuram*|teorem*|kavram*|yöntem*|yasa*) … (geliştir|tasarla|ortaya (at|koy)|formüle et)${DID}
    `),
  },

  turningPoint: {
    weight: 4.4,
    matches: phrases(`
      temel(ini|lerini) (at(an|tı|mış*)|oluştur*|hazırla*)|temelleri atıl*
      (çığır|önünü|yolunu) aç*|devrim (yarat*|niteliğ*)|dönüm nokta*|beşiği*|kilometre taş*
      zemin* hazırla*|(temelden|temelinden|kökten|kökünden|tarihini|seyrini|kaderini) değiştir*
      (çağ|dönem|devr|akım|hareket)* (başlat|kapat)*|(benzeri|eşi) (görülmemiş|benzeri)
    `),
  },

  founding: {
    weight: 3.6,
    matches: phrases(`
      (kurucusu|kurucularından)(d[iu]r|ydu| ve| olan| olup| ol(du|muştur)| biri*| ,| $)
    `),
  },

  /** A change that the subject made, as the verb of a clause. */
  deed: {
    weight: 3.8,
    matches: phrases(`
      (şekillendir|yön ver|dönüştür|birleştir|fethet|yaygınlaştır|kazandır|son ver|sona erdir|ortadan kaldır|etkile|yarat|kurtar)${DID}
      (tamamını|çoğunu|bölümünü|kısmını) … (ele geçir|altına al)*|egemen ol*|süper güç*|yeniden kur${DID}
      (yıkıl|çök|dağıl|kurul|doğ|başla|sona er|ortaya çık|yayıl|geliş)(m[ae]s|uş|üş|iş|im)*[ae] (* )?(yol aç|neden ol|sebep ol|katkı*|öncülük|önayak)*
    `),
  },

  consequence: {
    weight: 2.5,
    matches: phrases(`
      (yol aç|neden ol|sebep ol)${DID}|sonuçlanan|başlatan|*m[ae]sını sağla(dı|mış*|yan)|adını veren
    `),
  },

  honour: {
    weight: 5.7,
    matches: phrases(`
      nobel('*)?|pulitzer*|(pritzker|turing|fields) (* )?(ödül|madalya)*|dünya (kültür )?miras*|unesco*|yedi harika*|başyapıt*|şaheser*|(ulusal|milli|halk) kahraman*
    `),
  },

  prize: {
    weight: 3.3,
    matches: phrases(`
      (oscar*|akademi ödül*|grammy*|altın (madalya|palmiye)*|dünya şampiyon*|olimpiyat şampiyon*) (* ){0,6}(kazan*|al${DID}|ol${DID})
      ${COUNT} (kez|defa) … (kazan*|şampiyon*|aldı)
    `),
  },

  influence: {
    weight: 3.7,
    matches: phrases(`
      (önemli|büyük|kilit|hayati|belirleyici|temel|derin|kalıcı|öncü) (bir )?(rol*|etki(si|ye|ler*)?|katkı*|iz|izler) (oyna*|ol*|yap*|bırak*|sağla*|bulun*|sahip*|yarat*)
      (derinden|ölçüde) etkile*|(ilham|esin) (kaynağı|ver*)
    `),
  },

  emblem: {
    weight: 3.6,
    matches: phrases(`
      (simge|sembol|ikon|klasi[kğ])(s?[iuü]|l[ae]r[iuü]nd[ae]n) (haline|olarak|ol*|biri*)|(simge|sembol)(s[iü]|lerinden)d[iü]r
      kült (statü|film|klasi)*|damga* vur*
    `),
  },
};
