import { isLowerCase, wordsOf } from '../../text/words';
import type { TasteRules } from '../rules';

export const taste: TasteRules = {
  commonWords: `bir ile veya için ama hem her gibi göre kadar daha çok olan olarak olup oluşan bulunan alan
    yer bağlı ait adı adlı bilinen eden yapan gelen geliştirilen oynayan oynanan yaşayan görev
    forma giyen pozisyon mevki mücadele sonra önce ilk son iki ikinci üç tür biri yıl yılları
    yüzyıl eski yeni büyük küçük önemli genellikle özellikle ayrıca aynı profesyonel millî milli
    ulusal uluslararası dünya oyuncu doğumlu asıllı kökenli merkezli kuzey güney doğu batı orta
    türk türkiye amerikalı abd ingiliz ingiltere iskoç irlandalı kanadalı avustralyalı fransız
    alman italyan ispanyol portekizli hollandalı belçikalı isviçreli isveçli norveçli
    danimarkalı fin polonyalı çek macar rumen bulgar sırp hırvat yunan rus ukraynalı
    azerbaycanlı israilli iranlı hint çinli japon koreli meksikalı brezilyalı arjantinli şilili
    kolombiyalı uruguaylı nijeryalı ganalı kenyalı faslı emekli tanınan resmî birisi diğer sahip
    ilgili farklı boyunca beri karşı çıkan üreten kabul temsil saha`,

  asides:
    /..([ıiuü]nd[ae]n?|[dt][ae]ki|n[ıiuü]n|s[ıiuü]n[aeıiuü]|l[ae]r(d[ae]n?|[ıi]n[aeıi]?|[ae])|yl[ae]|[dt][ıiuü]ğ[ıiuü]|[ıiuü]l[ae]n|l[ae][ny][ae]n|m[ae]kt[ae]|m[ıiuü]ş|bilir)$/,

  stemOf: (word) =>
    word
      .replace(/([aeiouöü])s[iuü]$/, '$1')
      .replace(/[cç]?[iuü]$/, '')
      .slice(0, 6),

  // Turkish ends on the noun, with "is" or "was" joined to it: "… bir örümcek cinsidir."
  tellingWords(description, hook, firstSentence) {
    const whole = description || (hook.endsWith('…') && firstSentence()) || hook;
    const bare = whole.replace(/['’]\p{L}+|([dt][ıiuü]r|yd[ıiuü])\.$/gu, '');
    return wordsOf(bare)
      .filter((word) => description || isLowerCase(word))
      .reverse();
  },
};
