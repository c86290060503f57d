import type { Subject } from '../subject';

export const anatolia: Subject[] = [
  {
    topic: 'geographical',
    picture: {
      icons: ['sailboat', 'snow-capped-mountain', 'fish'],
      colours: ['#40c9c6', '#14567a'],
    },
    en: {
      title: 'Lake Van',
      description: 'Soda lake in eastern Turkey',
      lead: '**Lake Van** is a soda lake in eastern Anatolia. It lies about 1,640 metres above the sea and is some 450 metres deep. It is the largest lake in Turkey, and so rich in soda that clothes can be washed in it without soap. Rivers flow in but none flows out.',
      facts: [
        ['Provinces', 'Van and Bitlis'],
        ['Type', 'Soda lake'],
        ['Area', 'About 3,700 km²'],
        ['Greatest depth', 'About 450 m'],
      ],
      sections: [
        {
          heading: 'Origin',
          parts: [
            "The lake formed when eruptions blocked the basin's outlet to the west, where the [[Volcano|volcano]] Nemrut stands. Mud on its floor records some 600,000 years of climate. Where springs seep into the alkaline water, microbes help to build mineral towers up to 40 metres high, among the tallest of their kind in the world.",
          ],
        },
        {
          heading: 'The pearl mullet',
          parts: [
            'Few animals can bear such water, but a silvery fish called the pearl mullet thrives in it. It cannot breed there, however. Each spring and early summer, huge shoals swim up the freshwater streams to spawn, leaping small waterfalls on the way, while gulls and crowds of visitors gather near Erciş to watch.',
          ],
        },
        {
          heading: 'Along the shore',
          parts: [
            'Tushpa, capital of the kingdom of Urartu, stood on a crag by the eastern shore in the ninth century BC. On Akdamar Island is a tenth-century Armenian church, its outer walls carved with vines, animals and biblical scenes. The region is also home to the white Van cat, which often has eyes of different colours.',
          ],
        },
      ],
    },
    tr: {
      title: 'Van Gölü',
      redirects: ['Van Denizi'],
      description: "Doğu Anadolu'da sodalı göl",
      lead: "**Van Gölü**, Doğu Anadolu'da bulunan sodalı bir göldür. Deniz seviyesinden yaklaşık 1.640 metre yüksektedir. Suyunda sabunsuz çamaşır yıkanabilen göl, Türkiye'nin en büyük gölüdür. Derinliği 450 metreyi bulur.",
      facts: [
        ['İller', 'Van ve Bitlis'],
        ['Türü', 'Sodalı göl'],
        ['Yüz ölçümü', 'Yaklaşık 3.700 km²'],
        ['En derin yeri', 'Yaklaşık 450 m'],
      ],
      sections: [
        {
          heading: 'Oluşumu',
          parts: [
            'Göl, havzanın batıdaki çıkışının püskürmelerle kapanması sonucunda oluşmuştur; Nemrut [[Yanardağ|yanardağı]] bugün de bu kıyıda yükselir. Tabandaki çamur, yaklaşık 600.000 yıllık iklim geçmişini saklar. Kaynak sularının göle karıştığı yerlerde mikroorganizmaların katkısıyla büyüyen ve mikrobiyalit denen kuleler 40 metreye ulaşır; bunlar dünyadaki en büyük örneklerdendir.',
          ],
        },
        {
          heading: 'İnci kefali',
          parts: [
            'Pek az hayvanın dayanabildiği bu suda, sazangillerden gümüş renkli inci kefali yaşar. Ancak balık gölde üreyemez. Her yıl ilkbaharda ve yaz başında büyük sürüler, küçük çağlayanları sıçrayarak aşıp yumurtlamak üzere tatlı sulu derelere girer. Bu göç, Erciş yakınlarına hem martıları hem de kalabalık ziyaretçi gruplarını çeker.',
          ],
        },
        {
          heading: 'Kıyıları',
          parts: [
            "Urartu Krallığı'nın başkenti Tuşpa, MÖ 9. yüzyılda gölün doğu kıyısındaki bir kayalıkta yükseliyordu. Akdamar Adası'ndaki 10. yüzyıldan kalma Ermeni kilisesinin dış duvarları asma, hayvan ve Kitab-ı Mukaddes konulu kabartmalarla bezelidir. Gözleri çoğu kez iki ayrı renkte olan beyaz Van kedisinin yurdu da bu yöredir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'geographical',
    picture: null,
    en: {
      title: 'Pamukkale',
      description: 'Travertine terraces in south-western Turkey',
      lead: '**Pamukkale** is a hillside in western Turkey where hot springs have built dazzling white terraces of pools that look like a frozen waterfall. Its name means “cotton castle”. With the ancient spa town of Hierapolis above it, it became a World Heritage Site in 1988.',
      sections: [
        {
          heading: 'How the terraces grow',
          parts: [
            'Rainwater sinks deep along faults opened by [[Earthquake|earthquakes]], warms up and dissolves the limestone around it. It returns to the surface at about 35 °C. As it spills down the slope, carbon dioxide escapes and calcium carbonate settles out, first as a soft jelly and then as the hard, banded stone called travertine.',
          ],
        },
        {
          heading: 'An ancient spa',
          parts: [
            'Hierapolis grew up beside the springs in the second century BC and prospered under Rome. Visitors came in search of cures, and dyers used the water to fix colours in wool. Its theatre still overlooks the valley, and bathers in one warm pool can swim above the fallen marble columns of the old town.',
          ],
        },
        {
          heading: 'Keeping it white',
          parts: [
            'In the twentieth century hotels were built on the plateau and drew off the spring water, while a road was laid across the slope. The terraces began to turn grey. The hotels have since been demolished, water is sent to different parts in turn, and visitors must take off their shoes to walk on the stone.',
          ],
        },
      ],
    },
    tr: {
      title: 'Pamukkale',
      redirects: ['Pamukkale Travertenleri'],
      description: "Denizli'deki traverten terasları",
      lead: "**Pamukkale**, Denizli'de sıcak su kaynaklarının oluşturduğu, donmuş bir çağlayanı andıran bembeyaz teraslarıyla ünlü doğal alandır. Adını pamuk yığınlarına benzeyen görünümünden alır. Üstündeki antik kaplıca kenti Hierapolis ile birlikte 1988'de Dünya Mirası Listesi'ne girmiştir.",
      sections: [
        {
          heading: 'Travertenlerin oluşumu',
          parts: [
            'Yağmur suları, [[Deprem|depremlerin]] açtığı kırıklardan derine sızar, orada ısınır ve çevresindeki kireç taşını çözer. Yaklaşık 35 derece sıcaklıkta yeniden yüzeye çıkan su, yamaçtan akarken içindeki karbondioksidi yitirir. Böylece çökelen kalsiyum karbonat önce yumuşak bir jel hâlindedir; zamanla sertleşerek traverten denen katmanlı taşa dönüşür.',
          ],
        },
        {
          heading: 'Antik kaplıca',
          parts: [
            "Hierapolis, MÖ 2. yüzyılda kaynakların yanı başında gelişti ve Roma döneminde zenginleşti. Hastalar buraya şifa aramaya gelir, boyacılar yünün rengini sabitlemek için bu sudan yararlanırdı. Kentin tiyatrosu hâlâ ovaya bakar. Antik Havuz'a girenler ise ılık suda, devrilmiş mermer sütunların üzerinde yüzer.",
          ],
        },
        {
          heading: 'Koruma çalışmaları',
          parts: [
            '20. yüzyılda düzlüğe yapılan oteller kaynak suyunu kendi havuzlarına çekti, yamaçtan da bir yol geçirildi. Susuz kalan ve kirlenen travertenler kararmaya başladı. Sonradan oteller yıkıldı, yol kapatıldı. Bugün su, terasların farklı bölümlerine sırayla verilmekte; ziyaretçiler ise ayrılan kesimde yalnızca çıplak ayakla yürüyebilmektedir.',
          ],
        },
      ],
    },
  },
  {
    topic: 'geographical',
    picture: {
      icons: ['mountain', 'balloon', 'amphora'],
      colours: ['#ffe0b5', '#d9785b'],
    },
    en: {
      title: 'Cappadocia',
      description: 'Region of rock formations in central Turkey',
      lead: '**Cappadocia** is a region of central Turkey famous for its fairy chimneys, its underground cities and the hot-air balloons that drift over them at dawn. People have been carving homes into its soft rock for many centuries. The valleys around Göreme became a World Heritage Site in 1985.',
      sections: [
        {
          heading: 'Fairy chimneys',
          parts: [
            'Millions of years ago, [[Volcano|volcanoes]] covered the plateau in thick ash that hardened into a soft rock called tuff. Rain, frost and streams then cut it into valleys. Wherever a harder block lay on top, it sheltered the tuff beneath like an umbrella, leaving a tall cone that wears a cap of stone.',
          ],
        },
        {
          heading: 'Underground cities',
          parts: [
            'Villagers dug refuges beneath their houses and withdrew to them in times of raids. Derinkuyu descends through several levels and has stables, kitchens, wells and air shafts. Its passages could be closed from the inside with round stone doors. It came to light again in 1963, reportedly when a resident was renovating his home.',
          ],
        },
        {
          heading: 'Churches and dovecotes',
          parts: [
            'Byzantine monks hollowed whole churches out of the cliffs, complete with columns and domes, and covered them in paintings. Those in the Dark Church stayed vivid because so little daylight reaches them. The small openings high on many valley walls are dovecotes, from which farmers collected droppings to fertilise their vineyards and orchards.',
          ],
        },
      ],
    },
    tr: {
      title: 'Kapadokya',
      description: "İç Anadolu'da kaya oluşumlarıyla ünlü bölge",
      lead: "**Kapadokya**, peribacaları, yer altı şehirleri ve gün doğarken havalanan sıcak hava balonlarıyla ünlü bir İç Anadolu yöresidir. İnsanlar yüzyıllardır buradaki yumuşak kayaları oyarak kendilerine ev yapmaktadır. Göreme çevresindeki vadiler 1985'te Dünya Mirası Listesi'ne alınmıştır.",
      sections: [
        {
          heading: 'Peribacaları',
          parts: [
            'Milyonlarca yıl önce [[Yanardağ|yanardağların]] platoya yaydığı kalın kül örtüsü, zamanla tüf denen yumuşak kayaca dönüştü. Yağmur, don ve sel suları bu örtüyü aşındırarak vadiler açtı. Üstte kalan sert bloklar altlarındaki tüfü şemsiye gibi korudu; böylece başında taştan şapkasıyla yükselen koniler ortaya çıktı.',
          ],
        },
        {
          heading: 'Yer altı şehirleri',
          parts: [
            "Yöre halkı evlerinin altına sığınaklar kazar, akınlar sırasında buralara çekilirdi. Kat kat derine inen Derinkuyu'da ahırlar, mutfaklar, kuyular ve havalandırma bacaları bulunur. Geçitler, değirmen taşını andıran sürgü taşlarıyla içeriden kapatılabilirdi. Şehir 1963'te, anlatıldığına göre bir evin onarımı sırasında yeniden gün yüzüne çıkmıştır.",
          ],
        },
        {
          heading: 'Kiliseler ve güvercinlikler',
          parts: [
            "Bizans keşişleri kayaların içine sütunlu, kubbeli kiliseler oymuş, duvarlarını resimlerle donatmıştır. Karanlık Kilise'nin resimleri, içeri çok az gün ışığı girdiği için canlılığını korur. Vadi yamaçlarının yükseklerinde görülen küçük delikler ise güvercinliktir; çiftçiler buralarda biriken gübreyi toplayıp bağlarında ve meyve bahçelerinde kullanırdı.",
          ],
        },
      ],
    },
  },
];
