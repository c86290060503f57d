import { phrases } from '../../../text/phrases';

export const connectives =
  /^(?:Ayrıca|Aynı zamanda|Bunun yanında|Bunun yanı sıra|Böylece|Böylelikle|Üstelik|Dahası|Nitekim|Zira|(?:Buna e|E)k olarak),? (?!.* d[ae] )| (?<![dt][ıiuü]r )(?:ayrıca|aynı zamanda|böylece(?<=^\S+ böylece)),?(?= )(?!.* d[ae] )/g;

export const leansBack = phrases(`
  ^ (ancak|fakat|ama|lakin|oysa*|ve|veya|yani|çünkü|zira|hatta|yine|üstelik|ayrıca|nitekim|örneğin)
  ^ (diğer*|öte|öteki|başka|bir (diğer|başka)|benzer|aynı|sonra*|daha (sonra*|önce*)|ardından|önce*)
  ^ (sonuç*|(en )?sonunda|son olarak|dolayısıyla|böyle*|aksine|ikinci(si)?(?! dünya)|ilki|biri(si)?|her (iki|üç)*|ikisi*)
  ^ iki (?!ayrı|kez|defa|bin|yüz|dünya|farklı)*
  ^ (yaklaşık )?(* ){1,2}(yıl|ay|gün|hafta|sezon|süre) sonra
  ^ en * *[iuü] olarak
  ^ (onlar*|ona|onu|bazıları(?! tarafından)|çoğu|hepsi|kalan|geri kalan|ne var ki|ek olarak|aralarında*)
  ^ (ilk (başta|başlarda|zamanlarda)|artık|zamanla|özellikle ,|ikili|çift)
  ^ (* ){1,3}(ayrıca|aynı zamanda)|^ (* ){1,4}(?<!( ya| hem| belki| biraz| daha| ve|[iy]l[ae]|s[ae]|olarak) )d[ae]
  ^ (* ){1,3}(daha sonra|yine|tekrar)|^ (gerçekte|gerçekten|aslında)|^ en *l[ae]r[iuü]n*
  ^ (* ){1,8}ise|(bir )?(sonraki|önceki) (albüm|film|kitab|roman|oyun|iş|eser|model|sürüm)*|son (* ){1,2}(yıldır|yılda)
  bun(a|u|un|da|dan|unla|lar*)|bura(da|ya|sı|dan|daki|nın|yı)|ora(da|ya|dan|daki)|şu(?! an)
  bölgenin(?! (en|ilk|tek) )|başlangıçta|örnek olarak|yine de|böylece|söz konusu|adı geçen|mezk[uû]r|ertesi
  (sonraki|önceki) (yıl|sene|sezon|ay|gün)|takip eden|aşağıda*|yukarıda*|şöyle*|şunlar*
  (aynı|o) (yıl*|sene*|dönem*|sezon*|gün*|tarih*|sıra*|zamana|zamandan|zamanlar*)
`);

export const allegation = phrases(`
  iddia*|suç*|zanlı*|tutukla*|gözaltı*|mahk[uû]m*|hüküm giy*|hapis*|hapse*|cezaevi*|yargılan*|dava(sı*|lar*|da)?
  soruşturma*|şüphe(li|len)*|sanık*|firari*|aranan|skandal*|yolsuzlu*|rüşvet*|dolandır*|zimmet*|kaçakçı*
  hile*|ahlaksız*|doping*|şike(si*|den)?|intihal*|men edil*|taciz*|istismar*|cinayet*|katil(i|in|dir)?|terör*
  mafya*|fetö*|darbeci*
  itham*|hükümlü*|ceza(sı*|ya|landır*)?|yakalan(dı|mış*|an)|ihraç edil*|yaptırım*|yasa ?dışı|hırsız*|soygun*
  casus*|ajanlı*|ihanet*|hain*
  kara para*|vergi kaçır*|sahte(ci|kar)*|uyuşturucu*|çete*|zorbalı*|darp|şantaj*|yalan*|iftira*|hakaret*
  kayırma*|usulsüz*|baskıcı*|inkarcı*
  tartışmalı|eleştiril(di|miş*|mekte*|en|ir)|komplo*|dezenformasyon*|ırkçı*|otoriter*|diktatör*|ihlal*
`);
