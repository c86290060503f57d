import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';
import { ENDS, FIRST, KEY, KNOWN, MOST } from './cueWords';

/** What makes a fact by itself, wherever the subject stands in the sentence. */
export const strongCues: Record<string, Cue> = {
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
};
