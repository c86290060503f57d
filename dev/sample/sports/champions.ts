import type { Subject } from '../subject';

export const champions: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['man-lifting-weights', '1st-place-medal'], colours: ['#ffe8d6', '#e07a5f'] },
    en: {
      title: 'Naim Süleymanoğlu',
      redirects: ['Pocket Hercules'],
      description: 'Turkish weightlifter (1967–2017)',
      lead: '**Naim Süleymanoğlu** (1967–2017) was a Turkish weightlifter, nicknamed Pocket Hercules, who raised more than three times his own weight above his head. Standing just 1.47 metres tall, he won Olympic gold in 1988, 1992 and 1996. He was the first in his sport to take three Olympic titles.',
      facts: [
        ['Born', '23 January 1967, Bulgaria'],
        ['Died', '18 November 2017, Istanbul'],
        ['Height', '1.47 m'],
        ['Olympic titles', '3'],
        ['World titles', '7'],
      ],
      sections: [
        {
          heading: 'Escape',
          parts: [
            "Born into Bulgaria's Turkish minority, he was setting world records as a teenager, but missed the 1984 Olympics because of the Eastern Bloc's boycott. The government then forced Turks to take Bulgarian names. In 1986 he slipped away from his team in Melbourne and reached Turkey, three years before [[Nadia Comăneci]] fled neighbouring Romania.",
          ],
        },
        {
          heading: 'Seoul, 1988',
          parts: [
            "Competing in the 60-kilogram class, he lifted 152.5 kilograms in the snatch and 190 in the clean and jerk, both world records. His total was 30 kilograms more than the runner-up's, and would have won the next weight class as well. He came home to enormous crowds and appeared on the cover of *Time*.",
          ],
        },
        {
          heading: 'A great rivalry',
          parts: [
            'At Atlanta in 1996 he and Valerios Leonidis of Greece traded world records before a hall divided between roaring Turkish and Greek supporters. Süleymanoğlu won when his rival missed the last lift, and the two embraced. When he died in 2017, Leonidis travelled to Istanbul for the funeral and kissed the flag on his coffin.',
          ],
        },
      ],
    },
    tr: {
      title: 'Naim Süleymanoğlu',
      redirects: ['Cep Herkülü'],
      description: 'Türk halterci (1967-2017)',
      lead: "**Naim Süleymanoğlu** (1967-2017), kendi ağırlığının üç katından fazlasını başının üzerine kaldıran, Cep Herkülü lakaplı Türk haltercidir. Yalnızca 1,47 metre boyundaki sporcu 1988, 1992 ve 1996'da olimpiyat şampiyonu olmuştur. Halterde üç olimpiyat altını kazanan ilk kişidir.",
      facts: [
        ['Doğumu', '23 Ocak 1967, Bulgaristan'],
        ['Ölümü', '18 Kasım 2017, İstanbul'],
        ['Boyu', '1,47 m'],
        ['Olimpiyat şampiyonluğu', '3'],
        ['Dünya şampiyonluğu', '7'],
      ],
      sections: [
        {
          heading: "Türkiye'ye gelişi",
          parts: [
            "Bulgaristan Türklerinden olan sporcu, daha ilk gençliğinde dünya rekorları kırdı; ancak Doğu Bloku'nun boykotu yüzünden 1984 Olimpiyatları'na katılamadı. Ardından yönetim, Türklerin adlarını zorla değiştirdi. Süleymanoğlu 1986'da Melbourne'de kafileden gizlice ayrılarak Türkiye'ye sığındı. Üç yıl sonra [[Nadia Comăneci]] de komşu Romanya'dan kaçacaktı.",
          ],
        },
        {
          heading: 'Seul 1988',
          parts: [
            '60 kiloda yarışan Süleymanoğlu, koparmada 152,5, silkmede 190 kilogram kaldırarak ikisinde de dünya rekoru kırdı. Toplamda ikinciye 30 kilogram fark attı; bu derece bir üst sıklette bile altın madalyaya yetiyordu. Yurda dönüşünde büyük kalabalıklarla karşılandı ve *Time* dergisine kapak oldu.',
          ],
        },
        {
          heading: 'Büyük rekabet',
          parts: [
            "1996'da Atlanta'da, Türk ve Yunan seyircilerin doldurduğu salonda Valerios Leonidis ile karşılıklı dünya rekorları kırdı. Yunan rakibi son hakkında başarısız olunca altın madalyayı kazandı ve iki sporcu kucaklaştı. Leonidis, 2017'de cenaze töreni için İstanbul'a gelerek dostunun bayrağa sarılı tabutunu öptü.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: {
      icons: ['woman-cartwheeling', 'keycap-10', 'sparkles'],
      colours: ['#d8f3ff', '#9d8df1'],
    },
    en: {
      title: 'Nadia Comăneci',
      redirects: ['Nadia Comaneci'],
      description: 'Romanian gymnast (born 1961)',
      lead: '**Nadia Comăneci** (born 1961) is a Romanian former gymnast. At fourteen, she became the first gymnast to earn a perfect ten at the Olympics, a mark the scoreboard was not built to show. She received seven such scores at Montreal in 1976. Over two Games she won nine medals, five of them gold.',
      sections: [
        {
          heading: 'One point zero zero',
          parts: [
            'The scoreboards in Montreal had room for only one digit before the decimal point, since nobody expected to need more. When Comăneci finished her routine on the uneven bars on 18 July 1976, the display read 1.00. The crowd was puzzled for a moment, then understood what the judges meant and rose to applaud.',
          ],
        },
        {
          heading: 'Career',
          parts: [
            'She took up gymnastics as a small child in the town of Onești, and was European champion at thirteen. In Montreal she won the all-around title, the bars and the beam, and she added two more gold medals in Moscow in 1980. Two moves on the uneven bars, a somersault and a dismount, bear her name.',
          ],
        },
        {
          heading: 'Later life',
          parts: [
            "Romania's government treated her as a national treasure and kept her under close watch. Like [[Naim Süleymanoğlu]] before her, she chose to escape, crossing into Hungary on foot one night in November 1989, weeks before the regime fell. She settled in the United States and married the Olympic gymnast Bart Conner in Bucharest in 1996.",
          ],
        },
      ],
    },
    tr: {
      title: 'Nadia Comăneci',
      redirects: ['Nadia Comaneci'],
      description: 'Rumen jimnastikçi (d. 1961)',
      lead: "**Nadia Comăneci** (d. 1961), Rumen eski jimnastikçidir. Henüz on dört yaşındayken olimpiyatlarda on tam puan alan ilk jimnastikçi olmuştur. 1976'da Montreal'de bu puanı yedi kez almıştır. İki olimpiyatta toplam dokuz madalyası vardır.",
      sections: [
        {
          heading: 'Tabeladaki 1.00',
          parts: [
            "Kimse tam puan beklemediği için Montreal'deki tabelalarda ondalık işaretinden önce tek basamaklık yer vardı. Comăneci 18 Temmuz 1976'da asimetrik paraleldeki serisini bitirdiğinde tabelada 1.00 yazdı. Bir an şaşıran seyirciler, hakemlerin ne demek istediğini anlayınca genç sporcuyu ayakta alkışladı.",
          ],
        },
        {
          heading: 'Spor yaşamı',
          parts: [
            "Jimnastiğe küçük yaşta Onești kentinde başladı ve on üç yaşında Avrupa şampiyonu oldu. Montreal'de genel tasnifte, asimetrik paralelde ve denge aletinde birinci geldi; 1980'de Moskova'da bunlara iki altın madalya daha ekledi. Asimetrik paralelde bir salto ile bir bitiriş hareketi onun adını taşır.",
          ],
        },
        {
          heading: 'Sonraki yılları',
          parts: [
            "Romanya yönetimi onu ulusal bir hazine sayıyor ve sıkı gözetim altında tutuyordu. O da [[Naim Süleymanoğlu]] gibi kaçmayı seçti: Kasım 1989'da, rejimin yıkılmasından birkaç hafta önce, bir gece yürüyerek Macaristan'a geçti. ABD'ye yerleşti ve 1996'da Bükreş'te olimpiyat şampiyonu jimnastikçi Bart Conner ile evlendi.",
          ],
        },
      ],
    },
  },
];
