import type { ScreeningTerms } from '../rules';
import { TURKISH_ENDINGS } from './endings';

export const screening: ScreeningTerms = {
  nounEndings: TURKISH_ENDINGS,

  explicit: `
    erotik, erotizm~, sadomazo*, striptiz*, mastürbasyon~, orgazm~, ejakülasyon~, ereksiyon~,
    (oral|anal|grup|sanal|vajinal) seks~, seks (oyunca|pozisyon|film|kased|kaset|turizm|shop)*,
    cinsel (birleşme|uyarılma|uyarım|haz|zevk|tatmin|fantezi|fetiş|fetişizm|eylem|uygulama)~,
    cinsel (ilişki )?pozisyon~, cinsel (bir )?(aktivite|etkinlik)(ler|si)?(den)?([dt]ir)?,
    yetişkin film*, erojen,
    parafili~, pedofil*, nekrofil*, zoofili~, penis~, vajina~, vulva~, klitoris~,
    sünnet derisi~, kadın sünneti~, kasık kılı~, cinsel organ~,

    seri katil(dir|di)?, deri(si)? yüzme~,
    (işkence|idam|idam cezası|infaz|intihar) (yöntem|alet|aracı|tekni|metod|biçim|şekl|türü)*,
    doku ölümü~, doku(nun|ların) ölmesi~, insan kurban*, kör edilmesi ceza*, uzvun kesilmesi*, taşlayarak öldür*, ölene (kadar|dek) taş*,

    (aşağılayıcı|ırkçı|küçültücü|hakaret içeren) (bir )?(terim|tabir|sözcük|kelime|ifade|hakaret|lakap)~,
    (aşağılama|aşağılamak|hakaret) (amacıyla|amaçlı|için) kullanılan, etnik hakaret~
  `,

  suggestive: `
    seks~, cinsel (ilişki|aktivite|istismar|saldırı|şiddet|taciz|kölelik)~, tecavüz*, ensest~,
    fuhuş~, fuhş~, fahişe*, genelev~, çıplaklık, fetişizm~, röntgencilik, genital, vajinal, anüs~,
    hadım etme, işkence~, (kafa|baş) kesme~, kazığa oturt*, yamyamlı(k|ğ)*, diri diri, parçalanmış cese*,
    kangren~, gangren~, nekroz~, amp[uü]tasyon~, otopsi~, kadavra~, ceset~, toplu mezar~, linç~, rec(im|m)~,
    apse~, irin, kusma, dışkı~, intihar~, kendine zarar*,
    falaka~, kırbaçlama~, (mil çekme|uzuv kesme|asılarak idam)~, bası yarası~,
    zenci~, ibne*, orospu*
  `,

  grim: `
    katliam*, katled*, katlet*, soykırım*, holokost*, pogrom~, etnik temizli*, savaş suç*, tehcir~,
    insanlığa karşı, (toplama|imha|ölüm) kamp*, mezalim~, suik[aâ]st*, cinayet*, katil(dir|ler|leri)?, öldür*,
    idam~, infaz~, linç~, işkence~, kurşuna diz*, asılarak, şehit (edil|ol|düş)*, terör*,
    (bombalı|silahlı|intihar) saldırı*, saldırı(sı|ları), bombala*, atom bombas*, rehine*,
    köle ticaret*, nazi~, (kişi|kişinin) (öl|hayatını|yaşamını)*
  `,

  strife: `
    savaş*, muharebe*, kuşat*, işgal*, saldır*, hücum*, baskın*, bomba*, ordu*, darbe*, isyan*, ayaklan*,
    çatış*, sıkıyönetim*, öld*, ölü*, idam*, yaşamını yitir*, hayatını (kaybet|yitir)*, toprağa veril*, yaralan*,
    düştü, battı, patla*, deprem*, yangın*, sel, kaza~, facia*, kaçırıl*, tutukla*, gözaltı*, hapis*,
    hapse, mahkum*, mahkûm*, dava~, tahliye*, protesto*, sanı(k|ğ)*, suçundan, yolsuzlu*, sürgün*, yandı
  `,

  pictured: `
    çıplak*, ceset*, cesed*, otopsi~, idam~, katliam~
  `,

  innocent: `
    meta fetişizm~, (sınır|hakka|hakkına|markaya|sahasına) tecavüz~,
    işkenceye karşı, işkencenin önlenmesi~, katil balina~,
    eşcinsel cinsel (aktivite|etkinli|eylem)*,
  `,
};
