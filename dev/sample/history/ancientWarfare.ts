import type { Subject } from '../subject';

export const ancientWarfare: Subject[] = [
  {
    topic: 'military-and-warfare',
    picture: { icons: ['horse', 'bow-and-arrow', 'scroll'], colours: ['#1e40af', '#0c1445'] },
    en: {
      title: 'Battle of Kadesh',
      redirects: ['Battle of Qadesh'],
      description: 'Clash of Egypt and the Hittites, about 1274 BC',
      lead: 'The **Battle of Kadesh** was a great chariot clash between Egypt and the Hittites, whose rivalry ended in one of the oldest known peace treaties. It was fought around 1274 BC beside the Orontes River, in present-day Syria. Both sides claimed to have won.',
      facts: [
        ['Date', 'About 1274 BC'],
        ['Place', 'Kadesh, on the Orontes'],
        ['Commanders', 'Ramesses II and Muwatalli II'],
        ['Result', 'Indecisive'],
      ],
      sections: [
        {
          heading: 'A trap by the river',
          parts: [
            'Two men posing as deserters told Ramesses II that the Hittite army was far away, near Aleppo. In fact it was hidden behind the city. The pharaoh hurried ahead with part of his force and was nearly overwhelmed by chariots, in an ambush worthy of [[Hannibal]] a thousand years later. Reinforcements arrived just in time to save him.',
          ],
        },
        {
          heading: 'Victory in stone',
          parts: [
            'Back in Egypt, Ramesses had the story carved on temple walls at Karnak, Luxor and Abu Simbel, where he scatters the enemy almost single-handed. The accounts are so detailed that this is often called the earliest battle whose movements can be followed. Hittite records tell a different tale, and the city of Kadesh remained in Hittite hands.',
          ],
        },
        {
          heading: 'The treaty',
          parts: [
            "About fifteen years later, Ramesses and a new Hittite king, Hattusili III, promised lasting peace and help against each other's enemies. Both sides' versions survive: one in hieroglyphs, the other on clay tablets found at Hattusa in central Turkey. Tablets are displayed in Istanbul, and an enlarged copy hangs at the United Nations headquarters in New York.",
          ],
        },
      ],
    },
    tr: {
      title: 'Kadeş Muharebesi',
      redirects: ['Kadeş Savaşı'],
      description: 'Mısır ile Hititler arasında MÖ 1274 dolaylarındaki çarpışma',
      lead: "**Kadeş Muharebesi**, Mısır ile Hitit savaş arabalarını karşı karşıya getiren ve bilinen en eski barış antlaşmalarından birine zemin hazırlayan çarpışmadır. MÖ 1274 dolaylarında, bugünkü Suriye'de Asi Nehri kıyısında yapılmıştır. İki taraf da zaferi kendisinin kazandığını ileri sürmüştür.",
      facts: [
        ['Tarih', 'MÖ 1274 dolayları'],
        ['Yer', 'Asi kıyısındaki Kadeş'],
        ['Komutanlar', 'II. Ramses ve II. Muvatalli'],
        ['Sonuç', 'Kesin üstünlük sağlanamadı'],
      ],
      sections: [
        {
          heading: 'Irmak kıyısındaki tuzak',
          parts: [
            "Kendilerine kaçak süsü veren iki casus, II. Ramses'e Hitit ordusunun çok uzakta, Halep yakınlarında olduğunu söyledi. Oysa ordu kentin hemen arkasında gizleniyordu. Kuvvetlerinin bir bölümüyle öne atılan firavun, bin yıl sonra [[Hannibal]]'ın kuracaklarını aratmayan bir pusuya düştü. Ordugâhına kadar giren Hitit savaş arabalarından, ancak son anda yetişen takviye birlikleri sayesinde kurtulabildi.",
          ],
        },
        {
          heading: 'Taşa kazınan zafer',
          parts: [
            "Ramses, Mısır'a dönünce olanları Karnak, Luksor ve Ebu Simbel tapınaklarının duvarlarına kazıttı. Kabartmalarda düşmanı neredeyse tek başına dağıtırken görülür. Anlatım öyle ayrıntılıdır ki Kadeş, orduların hareketleri adım adım izlenebilen en eski muharebe sayılır. Hitit belgeleri ise başka bir öykü anlatır; nitekim uğruna savaşılan kent, çarpışmadan sonra da Hititlerin elinde kalmıştır.",
          ],
        },
        {
          heading: 'Antlaşma',
          parts: [
            "Yaklaşık on beş yıl sonra Ramses ile yeni Hitit kralı III. Hattuşili, kalıcı barış ve düşmanlara karşı yardımlaşma sözü verdi. Metnin Mısır nüshası hiyerogliflerle, Hitit nüshası ise Çorum'daki Hattuşa'da bulunan kil tabletlerle günümüze ulaşmıştır. İstanbul Arkeoloji Müzelerinde korunan tabletin büyütülmüş bir kopyası, Türkiye'nin armağanı olarak New York'taki Birleşmiş Milletler binasında asılıdır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'military-and-warfare',
    picture: { icons: ['elephant', 'snow-capped-mountain'], colours: ['#1d4ed8', '#1e1b4b'] },
    en: {
      title: 'Hannibal',
      redirects: ['Hannibal Barca'],
      description: 'Carthaginian general (247 – about 183 BC)',
      lead: '**Hannibal** (247 – about 183 BC) was a Carthaginian general and statesman. He is famous for leading an army with elephants over the Alps and bringing Rome close to defeat. He made the crossing in 218 BC and stayed in Italy for fifteen years.',
      sections: [
        {
          heading: 'Over the mountains',
          parts: [
            'Rome controlled the sea, so Hannibal went by land. Setting out from Spain, he crossed the Pyrenees, floated 37 elephants over the Rhône on rafts and reached the Alps as the snows began. Cold, rockfalls and ambushes cost him a large part of his army. Historians are still arguing about which pass he took.',
          ],
        },
        {
          heading: 'Winning battles, losing the war',
          parts: [
            'At Cannae in 216 BC, he let the centre of his line give way until a much larger Roman army had pushed itself into a trap. Yet Rome refused to negotiate, and learned to wear him down by avoiding battle. Called home to defend Carthage, he was beaten by Scipio at Zama in 202 BC.',
          ],
        },
        {
          heading: 'Exile in Anatolia',
          parts: [
            "After a spell as a reforming magistrate, Hannibal fled east to escape Roman pressure. He advised King Antiochus III at Ephesus, on the coast of old [[Lydia]], and later served the king of Bithynia. He died at Libyssa, on the Sea of Marmara. A monument at nearby Gebze, built to fulfil a wish of Atatürk's, commemorates him.",
          ],
        },
      ],
    },
    tr: {
      title: 'Hannibal',
      redirects: ['Anibal'],
      description: 'Kartacalı komutan (MÖ 247 - MÖ 183 dolayları)',
      lead: "**Hannibal** (MÖ 247 - MÖ 183 dolayları), Kartacalı komutan ve devlet adamıdır. Ordusunu fillerle Alpler'den geçirip Roma'yı yenilginin eşiğine getirmesiyle ünlüdür. MÖ 218'de girdiği İtalya'da on beş yıl kalmıştır.",
      sections: [
        {
          heading: 'Dağların ötesine',
          parts: [
            "Denizlere Roma egemen olduğu için Hannibal kara yolunu seçti. İspanya'dan yola çıkarak Pireneler'i aştı, 37 fili sallarla Rhône Nehri'nden geçirdi ve ilk karlar düşerken Alpler'e ulaştı. Soğuk, kaya düşmeleri ve dağlı kabilelerin pusuları yüzünden ordusunun büyük bölümünü yitirdi. İtalya'ya hangi geçitten indiği, tarihçiler arasında bugün bile süren bir tartışma konusudur.",
          ],
        },
        {
          heading: 'Kazanılan muharebeler, yitirilen savaş',
          parts: [
            "MÖ 216'da Cannae'de, hattının ortasını bilerek geri çekti ve kendisininkinden çok daha kalabalık Roma ordusunu iki yandan kuşattı. Roma bu ağır yenilgiye karşın barışa yanaşmadı; meydan savaşından kaçınarak onu yıpratma yolunu seçti. Sonunda Kartaca'yı savunmak üzere yurduna çağrılan Hannibal, MÖ 202'de Zama'da Romalı komutan Scipio'ya yenildi ve savaş sona erdi.",
          ],
        },
        {
          heading: "Anadolu'da sürgün",
          parts: [
            "Bir süre Kartaca'da yöneticilik yapan Hannibal, Roma'nın baskısı üzerine doğuya kaçtı. Eski [[Lidya]] ülkesinin kıyısındaki Efes'te Kral III. Antiohos'a danışmanlık etti, ardından Bitinya kralının hizmetine girdi. Marmara kıyısındaki Libyssa'da öldü. Mezarının yeri kesin olarak bilinmez; ancak yakınlardaki Gebze'de, Atatürk'ün dileğini yerine getirmek üzere sonradan yapılmış bir anıt onun adını yaşatır.",
          ],
        },
      ],
    },
  },
];
