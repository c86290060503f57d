import type { PathRules } from '../pathRules';

export const paths: PathRules = {
  notes: {
    main: /^ana (?:madde|sayfa)(?:l[ae]r)?:/,
    further: /^(?:ayrica bakiniz|bakiniz|daha fazla bilgi|ayrintili bilgi|konuyla ilgili)/,
  },

  sections: {
    sources:
      /^(?:kaynak(?:ça|lar)|(?:dip)?notlar|bibliyografya|diş bağlantilar|konuyla ilgili yayinlar|(?:ek|ileri) okuma)/,
    seeAlso: /^(?:ayrica bakiniz|ilgili maddeler)/,
    aside:
      /etimoloji|köken ?bilim|^(?:adi?|isim|ismi|adlandirma|terminoloji|galeri|resimler|ailesi|medya|ulaşim|altyapi|idar[iî] (?:yapi|bölümler))$|vatandaşli|(?:adin|ismin)(?:in)? kökeni|popüler kültür|kurguda|ödül|istatistik|kardeş (?:şehir|kent)|(?:özel|kişisel) (?:hayat|yaşam)|evlili|(?:disk|film)ografi/,
    background: /^(?:arka ?plan|öncesi|nedenleri?$|sebepleri?$|tanim)/,
    outcome: /mirasi?$|sonrasi$|sonuçlari?$|etkileri$|önemi$|uygulama|kullanim alan/,
  },

  setting: /\[\](?:'n?[dt][ae]n?\b| (?:yakin|ilin|ilçesi|şehrin|kentin))/,
  joint: /^(?:,| ve| veya| ile) $/,

  generic: [
    /^(?:şehir|kasaba|köy|il|ilçe|başkent|ülke|nüfus|deniz seviyesi|yil|gün|(?:alt ?)?tür|cins|familya)$/,
    /\((?:tanimlayici|birim|para birimi|dergi|gazete)\)$/,
    /^(?:kilo|santi|mili|mikro|nano|mega)?(?:metre|gram|litre|mil|inç|ton|watt|hertz|joule|saniye|bayt)(?: ?kare| ?küp|\/.*)?$/,
    /^(?:celsius|santigrat|fahrenhayt|kelvin|hektar|dönüm|deniz mili|beygir gücü|astronomik? birimi?|işik yili|euro|avro|türk lirasi|.* dolari)$/,
    /^(?:isbn|issn|uluslararasi standart .*|sayisal nesne .*|wayback machine|milattan (?:önce|sonra)|(?:miladi|hicr[iî]|rumi) takvim|utc.*)$/,
    /uluslararasi fonetik alfabe|romanizasyon|sözlü(?:k|ğü)$|ansiklopedisi$|^encyclop|koordinat sistemi$/,
    /^(?:popüler kültürde|kurguda) | (?:bayraği|armasi|adlari|isimleri|listesi)$/,
    /'\S+ (?:illeri|ilçeleri|eyaletleri|(?:coğraf[iî] )?bölgeleri|şehirleri|idar[iî] .*)$/,
    /^(?:türk dil kurumu|türkiye istatistik kurumu|anadolu ajansi|trt|bbc|the new york times|guinness .*)$|nüfus sayimi|vatandaşli|dünya mirasi?(?: alani)?$/,
  ],

  unit: /(?:ölçü|uzunluk|ağirlik|kütle|alan|hacim|hiz|zaman|sicaklik|basinç|enerji|güç|para|si) birimi/,

  speech:
    /^(?!.*(?:programlama|işaretleme|makine|betik|beden) ).* (?:dili|dilleri|alfabesi|lehçesi|türkçesi)$|(?:^| )(?:türk|latin|yunan|grek|arap|fars|ingiliz|fransiz|alman|italyan|ispanyol|portekiz|rus|rum|çin|japon|kore|ibrani|ermeni|kürt|gürcü|moğol|macar|bulgar|sirp|süryani|sanskrit|hitit|sümer|akad|azer[a-z]+)[cç][ae]$/,

  broad: `Afrika, Asya, Avrupa, Amerika, Kuzey Amerika, Güney Amerika, Okyanusya, Avrasya,
    Orta Doğu, Batı Avrupa, Doğu Avrupa, Orta Avrupa, Güneydoğu Avrupa, Doğu Asya, Güney Asya,
    Batı Asya, Güneydoğu Asya, Kuzey Afrika, Latin Amerika, Batı dünyası, Kuzey yarımküre,
    Güney yarımküre, Devlet, İnsan, Türkler, Sayı, Su, Bilim, Matematik, Fizik, Kimya, Biyoloji,
    Tarih, Felsefe, Teknoloji, Kültür, Din, Siyaset, Şirket, Üniversite, Profesör, Doktora,
    Bilim insanı, Fizikçi, Matematikçi, Kimyager, Filozof, Yazar, Şair, Siyasetçi, Turizm, UNESCO,
    Birleşmiş Milletler, Avrupa Birliği, I. Dünya Savaşı, II. Dünya Savaşı, Hayvan, Bitki, Yaprak,
    Hava, Ateş, Isı, Sıcaklık, Renk, Yiyecek, Ahşap, Metal, Yaşam, Ölüm, Zaman, Mevsim, Yüzey,
    Yarımküre, Kütle, Ağırlık, Hacim, Yoğunluk, Hız, Enerji, Evren, Doğa, Dağ, Nehir, Deniz, Ada,
    Kıyı, Orman, Savaş, Ordu, Hukuk, Hükûmet, Para, Ticaret, Sanayi, Tarım, Eğitim, Sanat, Kitap,
    Film, Televizyon, ABD, Kıbrıs, Malta, Lüksemburg, Monako, Vatikan, Slovakya, Slovenya,
    Moldova, Kosova, Karadağ, Singapur, Tayvan, Kuzey Kore, Ürdün, Sovyetler Birliği`,

  filler: /l[ae]r(?= |$)| (?:teorisi|kuramı)$/g,

  subjects: {
    science: ['Astronomi', 'Periyodik tablo', 'Matematik'],
    technology: ['Bilgisayar', 'Cezerî', 'Matbaa'],
    history: ['Osmanlı İmparatorluğu', 'Göbeklitepe', 'İpek Yolu'],
    art_culture: ['Mimar Sinan', 'Karagöz ve Hacivat', 'Edebiyat'],
    nature: ['Deprem', 'Kapadokya', 'Okyanus'],
    sports: ['Olimpiyat Oyunları', 'Voleybol', 'Yağlı güreş'],
  },
};
