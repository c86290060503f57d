import type { Subject } from '../subject';

export const extremePlaces: Subject[] = [
  {
    topic: 'geographical',
    picture: {
      icons: ['snow-capped-mountain', 'tent', 'person-climbing'],
      colours: ['#ff9a76', '#4a3f8f'],
    },
    en: {
      title: 'Mount Everest',
      redirects: ['Everest', 'Sagarmatha'],
      description: "Earth's highest mountain above sea level",
      lead: '**Mount Everest** is the highest point on Earth, a Himalayan peak of 8,849 metres whose summit is made of rock from an ancient seabed. It stands on the border between Nepal and China. Tenzing Norgay and Edmund Hillary made the first confirmed ascent in 1953.',
      facts: [
        ['Height', '8,848.86 m (2020 survey)'],
        ['Range', 'Himalayas'],
        ['Local names', 'Sagarmatha, Chomolungma'],
        ['First ascent', '29 May 1953'],
      ],
      sections: [
        {
          heading: 'A seabed in the sky',
          parts: [
            "The limestone at the top contains fragments of trilobites and sea lilies that lived more than 400 million years ago. It was lifted when India ran into Asia, a collision that began about 50 million years ago and has not finished. The same slow pressure causes the region's frequent and sometimes powerful [[Earthquake|earthquakes]].",
          ],
        },
        {
          heading: 'Thin air',
          parts: [
            'At the summit each breath holds about a third as much oxygen as at sea level. Climbers spend weeks moving up and down between camps so that their bodies can adjust, and most still carry bottled oxygen. In 1978 Reinhold Messner and Peter Habeler reached the top without it, which many had thought impossible.',
          ],
        },
        {
          heading: 'The way up',
          parts: [
            'The usual route from Nepal starts at a base camp more than 5,300 metres high and crosses the shifting icefall of the Khumbu [[Glacier|glacier]]. Sherpa specialists find a new way through it every season, bridging crevasses with ladders. Most ascents are made in May, when the fierce winds ease briefly before the monsoon arrives.',
          ],
        },
      ],
    },
    tr: {
      title: 'Everest Dağı',
      redirects: ['Everest', 'Sagarmatha'],
      description: 'Deniz seviyesine göre dünyanın en yüksek dağı',
      lead: "**Everest Dağı**, zirvesi eski bir deniz tabanının kayaçlarından oluşan, 8.849 metreyle dünyanın en yüksek noktası olan Himalaya doruğudur. Nepal ile Çin sınırında yer alır. Doğrulanmış ilk tırmanışı 1953'te Tenzing Norgay ile Edmund Hillary gerçekleştirmiştir.",
      facts: [
        ['Yükseklik', '8.848,86 m (2020 ölçümü)'],
        ['Sıradağ', 'Himalayalar'],
        ['Yerel adları', 'Sagarmatha, Çomolungma'],
        ['İlk tırmanış', '29 Mayıs 1953'],
      ],
      sections: [
        {
          heading: 'Gökteki deniz tabanı',
          parts: [
            "Zirvedeki kireç taşında, 400 milyon yıldan daha önce yaşamış trilobitlerin ve denizlalelerinin kalıntıları bulunur. Bu katmanları, Hindistan'ın Asya'ya çarpması yükseltmiştir. Yaklaşık 50 milyon yıl önce başlayan çarpışma henüz sona ermemiştir; bölgede sık görülen ve kimi zaman çok şiddetli olan [[Deprem|depremlerin]] nedeni de budur.",
          ],
        },
        {
          heading: 'Seyrek hava',
          parts: [
            "Zirvede alınan her solukta, deniz kıyısındakinin yaklaşık üçte biri kadar oksijen vardır. Dağcılar vücutlarını alıştırmak için haftalarca kamplar arasında inip çıkar, çoğu yine de oksijen tüpü taşır. Reinhold Messner ile Peter Habeler 1978'de zirveye tüpsüz ulaşarak pek çok kişinin olanaksız saydığı bir işi başarmıştır.",
          ],
        },
        {
          heading: 'Tırmanış',
          parts: [
            "Nepal'den çıkan klasik rota, 5.300 metrenin üzerindeki ana kamptan başlar ve Khumbu [[Buzul|buzulunun]] sürekli kayan blokları arasından geçer. Şerpalar her sezon yarıklara merdiven kurarak yolu yeniden açar. Tırmanışların çoğu, rüzgârın kısa süreliğine dindiği mayısta yapılır. Zirveye çıkan ilk Türk dağcı, 1995'te Nasuh Mahruki olmuştur.",
          ],
        },
      ],
    },
  },
  {
    topic: 'geographical',
    picture: { icons: ['camel', 'palm-tree'], colours: ['#1b2a6b', '#8a3b62'] },
    en: {
      title: 'Sahara',
      redirects: ['Sahara Desert'],
      description: 'Desert covering much of North Africa',
      lead: "The **Sahara** is a desert in North Africa. It covers about 9 million square kilometres, from the Atlantic to the Red Sea. It is the world's largest hot desert, yet only 6,000 years ago much of it was grassland with lakes, giraffes and hippos.",
      facts: [
        ['Continent', 'Africa'],
        ['Area', 'About 9.2 million km²'],
        ['Highest point', 'Emi Koussi, a [[Volcano|volcano]] in Chad'],
      ],
      sections: [
        {
          heading: 'The green Sahara',
          parts: [
            "A slow wobble of the Earth's axis strengthens and weakens the African monsoon roughly every 20,000 years. In the last wet period, people fished and herded cattle in places where rain now hardly ever falls. They left thousands of paintings and engravings of their animals on the rocks of Tassili n'Ajjer in Algeria.",
          ],
        },
        {
          heading: 'Travelling dust',
          parts: [
            'Winds lift many millions of tonnes of dust from the desert every year. Some crosses the Atlantic, settling on Caribbean [[Coral reef|coral reefs]] and bringing phosphorus to the Amazon rainforest. When the wind blows north instead, it turns Alpine snow orange and falls as muddy rain on the cars of Athens and Istanbul.',
          ],
        },
        {
          heading: 'Caravans',
          parts: [
            'For more than a thousand years, camel caravans linked the Mediterranean with West Africa, carrying salt southwards and gold to the north. A crossing took about two months and depended on guides who knew every well. The trade made Timbuktu a wealthy city of scholars, whose families still preserve great collections of manuscripts.',
          ],
        },
      ],
    },
    tr: {
      title: 'Sahra Çölü',
      redirects: ['Büyük Sahra'],
      description: "Kuzey Afrika'nın büyük bölümünü kaplayan çöl",
      lead: "**Sahra Çölü**, daha 6.000 yıl önce göllerinde su aygırları yüzerken bugün Kuzey Afrika'nın çoğunu kaplayan uçsuz bucaksız kurak bölgedir. Yaklaşık 9 milyon kilometrekarelik alanıyla dünyanın en büyük sıcak çölüdür. Büyük bölümü kumla değil, kaya ve çakılla örtülüdür.",
      facts: [
        ['Kıta', 'Afrika'],
        ['Yüz ölçümü', 'Yaklaşık 9,2 milyon km²'],
        ['En yüksek noktası', "Çad'daki Emi Koussi [[Yanardağ|yanardağı]]"],
      ],
      sections: [
        {
          heading: 'Yeşil Sahra',
          parts: [
            "Dünya'nın eksenindeki yavaş yalpalama, Afrika musonunu aşağı yukarı 20.000 yılda bir güçlendirip zayıflatır. Son yağışlı dönemde insanlar, bugün neredeyse hiç yağmur görmeyen yerlerde balık tutuyor, sığır otlatıyordu. Cezayir'deki Tassili n'Ajjer kayalıklarında, o insanların çevrelerindeki hayvanları betimlediği binlerce resim ve kazıma günümüze ulaşmıştır.",
          ],
        },
        {
          heading: 'Çöl tozu',
          parts: [
            "Rüzgârlar her yıl çölden milyonlarca ton toz kaldırır. Bunun bir bölümü Atlas Okyanusu'nu aşarak Karayipler'deki [[Mercan resifi|mercan resiflerine]] çöker, Amazon ormanlarına fosfor taşır. Rüzgâr kuzeye doğru estiğinde ise toz Alpler'deki karı turuncuya boyar; Atina'da ve İstanbul'da arabaların üzerine çamur olarak yağar.",
          ],
        },
        {
          heading: 'Kervanlar',
          parts: [
            "Deve kervanları bin yılı aşkın bir süre boyunca Akdeniz'i Batı Afrika'ya bağladı; güneye tuz, kuzeye altın taşıdı. Yaklaşık iki ay süren yolculuk, her kuyunun yerini bilen kılavuzlar olmadan yapılamazdı. Bu ticaretle zenginleşip bir ilim merkezine dönüşen Timbuktu'nun köklü aileleri, büyük el yazması koleksiyonlarını hâlâ saklar.",
          ],
        },
      ],
    },
  },
];
