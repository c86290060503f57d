import type { Language } from '../model/language';

/**
 * Words that say nothing of what a subject is. Nationalities and words such as "player" are among
 * them, so that turning down an Italian football player costs neither Italy nor tennis anything.
 */
export const COMMON_WORDS: Record<Language, string> = {
  en: `the and for from with that which who whose was were are has had have been its his her their
    this also not can may one two three first second last between during within into over under near
    about after before around against through among such other any all some most more many part type
    kind form former formerly professional retired player born died known called named used based
    located made found held written published released developed built century year large largest
    small major main new old early late modern common commonly often usually especially north south
    east west northern southern eastern western central national international world united states
    kingdom american british english scottish welsh irish canadian australian zealand french german
    italian spanish portuguese dutch belgian swiss austrian swedish norwegian danish finnish polish
    czech hungarian romanian bulgarian serbian croatian greek turkish russian ukrainian israeli
    iranian indian pakistani chinese japanese korean indonesian mexican brazilian argentine chilean
    colombian uruguayan nigerian ghanaian kenyan moroccan african european asian england france
    germany italy spain`,
  tr: `bir ile veya için ama hem her gibi göre kadar daha çok olan olarak olup olmuş olduğu oluşan
    bulunan alan yer bağlı ait adı adıyla adlı verilen bilinen edilen eden yapan yapılan gelen kurulan
    kurulmuş kullanılan yazılan yazılmış yayımlanan geliştirilen oynayan oynanan düzenlenen yaşayan
    yaşamış görev forma giyen pozisyon mevki mücadele tarafından arasında üzerinde içinde sonra önce
    ilk son iki ikinci üç tür biri yıl yılında yılları yüzyıl tarihinde eski yeni büyük küçük önemli
    genellikle özellikle ayrıca aynı profesyonel millî milli ulusal uluslararası dünya oyuncu doğumlu
    asıllı kökenli merkezli kuzey güney doğu batı orta türk türkiye amerikalı abd ingiliz ingiltere
    iskoç irlandalı kanadalı avustralyalı fransız alman italyan ispanyol portekizli hollandalı
    belçikalı isviçreli isveçli norveçli danimarkalı fin polonyalı çek macar rumen bulgar sırp hırvat
    yunan rus ukraynalı azerbaycanlı israilli iranlı hint çinli japon koreli meksikalı brezilyalı
    arjantinli şilili kolombiyalı uruguaylı nijeryalı ganalı kenyalı faslı`,
};
