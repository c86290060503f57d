import type { Language } from '../model/language';

/**
 * Words that say nothing of what a subject is. Nationalities and words such as "player" are among
 * them, so that turning down an Italian football player costs neither Italy nor tennis anything.
 */
export const COMMON_WORDS: Record<Language, string> = {
  en: `the and for from with that which who whose was were are has had have been its his her their
    this also not can may one two three first second last between during within into over under
    near about after before around against through among such other any all some most more many
    part type kind form former formerly professional player born died known named used based
    made found held written built century year large largest small major main new old early late
    modern common commonly often usually especially north south east west northern southern
    eastern western central national international world states kingdom american welsh zealand
    french german dutch swiss czech greek israeli pakistani korean mexican argentine chilean
    uruguayan kenyan moroccan african european england france germany italy spain europe asia
    association each where when than away`,
  tr: `bir ile veya için ama hem her gibi göre kadar daha çok olan olarak olup oluşan bulunan alan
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
};
