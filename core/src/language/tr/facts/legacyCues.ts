import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT, KEY, KNOWN } from './cueWords';

/** "With", but not "by the name of". */
const WITH =
  '*l[ae](?<!adıyla|adlarıyla|adla|adlarla|isimle|isimlerle|ismiyle|isimleriyle|lakabıyla|kısaltmasıyla|likle|lukla| (adı|ismi) ile)';

/** What the subject did, changed or is remembered for. */
export const legacyCues: Cues = {
  fame: {
    weight: 4.2,
    matches: phrases(`
      ${WITH} (*ca |dünya çapında )?(${KNOWN}|ünlü*|meşhur*|özdeşleş(en|miş*)|dikkat çek(er|mekte*|miş*|ici*))
      domine et*
      (dolayı|ötürü|sayesinde) (${KNOWN}|ünlü*)|ünlen(di|miştir)|damga* vur*|kült (statü|film|klasi|bir)*
      (kurucu*|yaratıcısı|yazarı|mimarı|lideri|seçkin *) … olarak (${KNOWN}|kabul)
      (ün|ününü|üne|şöhret*) … (kazan*|kavuş*|yap*|ulaş*|sağla*)|tanınmasını sağla*
      unutulmaz (isim|eser|film)*|kendi adıyla anılan|adını … duyur*|tarihe geç*
      *[iuü]n (yazarı|bestecisi|mimarı|şairi)dır|yaratıcısıdır|(dünyaca|dünya çapında) (ünlü (bir|ol*)|ünlüdür|tanın*)
      en (bilinen|tanınmış|ünlü|çok bilinen) (eser|roman|film|yapıt|tablo|şiir|oyun|kita[pb]|şarkı|beste|çalışma|buluş|ürün)*
    `),
  },

  invention: {
    weight: 4.9,
    matches: phrases(`
      (babası|atası|annesi|kurucusu|başlangıcı)'? (olarak )?(da )?(kabul|sayıl*|görül*|düşünül*|adlandırıl*|${KNOWN})
      öncüsü*|öncülüğü ile|öncülerinden*|öncülük e*|(mucidi|kaşifi)([dy]*| olarak| ve| $)|icat (et*|eden)
      keşfe(tmiş*|tti|den(?! ve)|tmesi*)|keşifler yap*|ispatla(dı|mıştır|masıdır)
      ilk … (geliştir|tasarla|üret)(miş|miştir|[dt]i)
      (teori|kuram|teorem|kavram|yöntem|ilke|yasa|model)*n[iuü] (ilk (kez|defa) )?(geliştir|ortaya (at|koy)|kanıtla|bul|formüle e|getir)([dt][iuü]|m[iuü]ş*|[ae]n|den)
      öncü (* ){0,2}*[dt][ae]ndır
    `),
  },

  turningPoint: {
    weight: 4.6,
    matches: phrases(`
      (temel(ini|lerini)?|kökenini) (at(an|tı|mış*)|oluştur*|hazırla*)|temelleri atıl*|temelinde ya*
      başlatan (isim|kişi)*|(çığır|önünü|yolunu) aç*|devrim (yarat*|niteliğ*)
      dönüm noktası(dır|ydı| ol*)|dönüm noktalar*|beşiği*|kilometre taş*|doğum yeri olarak
      zemin* hazırla(dı|mış*|yan)|(temelden|temelinden|kökten|kökünden) değiştir*
      (çağını|dönemini|devrini|akımını) (başlat|kapat|aç)*
    `),
  },

  founding: {
    weight: 3.4,
    matches: phrases(`
      (kurucusu|kurucularından)(d[iu]r|ydu| ve| olan| olup| ol(du|muştur)| biri*| ,| $)
      kurucu (lider|isim|baba)*|kurucuları arasında|fatihi(dir)?
      (yaygınlaştır|*[iuü] (yeniden )?birleştir|fethet)([dt]ı|mıştır)|köleliği (ortadan )?(kaldır|bitir)*
      son ver(di|miş*|en)|sona erdir(di|miş*|en)
      (tamamını|çoğunu|büyük (bir )?(bölümünü|kısmını)) … (ele geçir|altına al)*
      (yüzyıl*|dünyasına) … egemen ol*|süper güç|birliğini sağla*
      (yıkıl|çök|dağıl|kurul|doğ|başla|sona er|ortaya çık|yayıl|geliş)(m[ae]s|uş|üş|iş|im)*[ae] (* )?(yol aç|neden ol|sebep ol|katkı*|öncülük|önayak)*
    `),
  },

  /** What came of it, as the verb on which a sentence ends. */
  outcome: {
    weight: 3.4,
    matches: phrases(`
      (şekillendir|pekiştir|yön ver|dönüştür|(tarihini|seyrini|haritasını|kaderini|dengesini) değiştir|(dönem|çağ|akım)* başlat)([dt]i|miştir)
      (kapıları* … açıl|(imparatorluğu|devleti|krallığı|hanedanı) (yıkıl|sona er|tarihe karış))(dı|mıştır)
      en parlak (dönem|çağ|devr)*|(doğuş|kuruluş|gelişim|gelişmesi|yayılması|çıkması)* … (rol oyna|katkı)*
    `),
  },

  consequence: {
    weight: 2.2,
    matches: phrases(`
      (yol aç|neden ol|sebep ol)(tı|du|m[ıu]ş*|an)|(nedenlerinden|sebeplerinden) biri*|sonuçlanan|başlatan|kuran|ateşle*
      *m[ae]sını sağla(dı|mış*)|(başlangıcı|sonu)(nı|nu)? (ol(du|muş*)|işaret)|adını veren
    `),
  },

  honour: {
    weight: 4.6,
    matches: phrases(`
      nobel*|guinn?es*|pulitzer*|dünya (kültür )?miras*|yedi harika*|ballon d'or*|başyapıt*|şaheser*|zirve nokta*
      (ulusal|milli|halk) kahraman*|(onun |*[ae] )(adı|ismi) verilmiştir|devlet sanatçısı
      dünya (klasik*|kupası'nı kazan*)
      (oscar*|akademi ödül*|grammy*|altın (madalya|palmiye)*|dünya şampiyon*|olimpiyat şampiyon*) (* ){0,6}(kazan*|sahibi|al(dı|mıştır)|ol(du|muş*|an))
    `),
  },

  success: {
    weight: 3.3,
    matches: phrases(`
      (büyük|uluslararası|küresel|dünya çapında) (bir )?(ticari )?(başarı|yankı|ses|hasılat)* (elde|kazan*|yakala*|uyandır*|getir*|ulaş*)
      ${COUNT} (kez |defa )?(* ){0,2}şampiyon* (* ){0,12}kazan*|${COUNT} (kez|defa) … (kazan*|şampiyon*)
      liste başı|zirve(sine|ye) (yerleş|otur)*|ödül(ü|ünü|üne|leri*)? … (kazan(dı|mış*)|layık görül*)
      (bir|1) numara(ya|da|dan) … *([dt][iuü]|miştir) $|yılın * (adamı )?seçil*|çok satan
      *l[ae] (ön plana|öne) çık(ar*|an|mış*|makta*)
    `),
  },

  influence: {
    weight: 3.8,
    matches: phrases(`
      ${KEY} (bir |yeni )?(rol*|etki(si|ye|ler*)?|etken|katkı*|iz|izler|payı?) (oyna*|üstlen*|ol*|yap*|bırak*|sağla*|bulun*|sahip*|var*|yarat*|sun*)
      (derinden|ölçüde|oranda) etkileyen|etkile(di|miştir|miş)|*nd[ae] (etkili ol(du|muş*)|etkin bir)
      (için|*[ae]) (örnek|model) (ol|oluştur)(du|muş*)|(ilham|esin) (kaynağı|ver*)
      (simgesi|sembolü|klasiği|klasiklerinden|simgelerinden|sembollerinden)([dt][iü]r| haline| olarak| ol*| biri*)
    `),
  },
};
