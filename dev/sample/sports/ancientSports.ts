import type { Subject } from '../subject';

export const ancientSports: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['classical-building', 'olive', 'amphora'], colours: ['#2f80c8', '#12355b'] },
    en: {
      title: 'Ancient Olympic Games',
      redirects: ['Ancient Olympics'],
      description: 'Athletic festival of ancient Greece',
      lead: 'The **ancient Olympic Games** were contests in honour of Zeus that drew the rival Greek cities together every four years for more than a millennium. Tradition dates the first to 776 BC. The only prize given at the festival itself was a wreath of wild olive.',
      sections: [
        {
          heading: 'Events',
          parts: [
            'At first there was a single sprint of about 192 metres, the stadion, from which the word stadium comes. Longer races, wrestling, boxing, chariot racing and a pentathlon were added over time, along with a race in armour. There were no team games, no prizes for second place and nothing as long as a [[Marathon|marathon]].',
          ],
        },
        {
          heading: 'The sacred truce',
          parts: [
            'Before each festival, heralds travelled the Greek world to announce a truce. It did not end wars, but it promised safe passage to athletes and spectators. Tens of thousands camped in the summer heat at Olympia, where they could also see the gold and ivory statue of Zeus, one of the Seven Wonders of the World.',
          ],
        },
        {
          heading: 'Champions',
          parts: [
            'Winners went home to statues, poems and sometimes free meals for life. Leonidas of Rhodes took twelve individual titles, a total not passed until Michael Phelps did so in 2016. Women could not compete in person, but chariot prizes went to the owner, and so the Spartan princess Kyniska became a champion twice.',
          ],
        },
      ],
    },
    tr: {
      title: 'Antik Olimpiyat Oyunları',
      redirects: ['Antik Olimpiyatlar'],
      description: "Antik Yunanistan'da düzenlenen spor şenliği",
      lead: "**Antik Olimpiyat Oyunları**, rakip Yunan kentlerini bin yılı aşkın süre boyunca dört yılda bir Zeus onuruna buluşturan yarışmalardır. İlkinin MÖ 776'da yapıldığı kabul edilir. Şenlikte verilen tek ödül, yabani zeytin dalından bir taçtı.",
      sections: [
        {
          heading: 'Yarışmalar',
          parts: [
            'Başlangıçta yalnızca stadion denen yaklaşık 192 metrelik koşu vardı; stadyum sözcüğü de buradan gelir. Zamanla programa uzun koşular, güreş, boks, araba yarışı, pentatlon ve zırhlı koşu eklendi. Takım oyunu oynanmaz, ikinciye ödül verilmezdi; [[Maraton|maraton]] kadar uzun bir yarış da hiç yapılmadı.',
          ],
        },
        {
          heading: 'Kutsal ateşkes',
          parts: [
            "Her şenlikten önce haberciler Yunan dünyasını dolaşarak ateşkes ilan ederdi. Bu ateşkes savaşları bitirmez, ancak sporculara ve seyircilere yol güvenliği sağlardı. Yaz sıcağında Olimpia'da konaklayan on binlerce kişi, Dünyanın Yedi Harikası'ndan biri olan altın ve fildişi Zeus heykelini de görme fırsatı bulurdu.",
          ],
        },
        {
          heading: 'Şampiyonlar',
          parts: [
            "Kazananların heykeli dikilir, adlarına şiirler yazılır, kimi kentlerde ömür boyu yemekleri karşılanırdı. Rodoslu Leonidas'ın on iki bireysel birinciliğini ancak 2016'da Michael Phelps geçebildi. Kadınlar bizzat yarışamazdı; ama araba yarışlarında ödül atların sahibine verildiğinden Spartalı prenses Kyniska iki kez şampiyon oldu.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: null,
    en: {
      title: 'Oil wrestling',
      redirects: ['Turkish oil wrestling'],
      description: 'Traditional Turkish sport',
      lead: '**Oil wrestling** is a centuries-old Turkish sport in which rivals in leather breeches make themselves too slippery to hold, then grapple on open grass. Its great tournament, Kırkpınar, is held each summer at Edirne and traces its origin to the fourteenth century. UNESCO listed the festival as intangible heritage in 2010.',
      sections: [
        {
          heading: 'The contest',
          parts: [
            "Wrestlers are drenched in olive oil, and opponents help to oil each other as a mark of respect. Almost the only firm grip is on the kispet, the heavy breeches of buffalo or calf leather. A bout is won by turning the rival's belly to the sky, or by lifting him and carrying him a few steps.",
          ],
        },
        {
          heading: 'Ceremony',
          parts: [
            'An announcer called the cazgır introduces the wrestlers with prayers and rhymes, to the sound of drums and shrill pipes. They stride across the field in a ritual warm-up, swinging their arms and touching the earth. Oiling the body is a very old habit in the region: athletes did it at the [[Ancient Olympic Games|ancient Olympics]].',
          ],
        },
        {
          heading: 'Kırkpınar',
          parts: [
            "Legend tells of forty Ottoman raiders, two of whom wrestled through the night until both died of exhaustion. Springs later rose where they lay, and the place was named Kırkpınar, “forty springs”. Today's winner is called the chief wrestler and receives a golden belt. The great Kel Aliço is said to have held the title for 26 years.",
          ],
        },
      ],
    },
    tr: {
      title: 'Yağlı güreş',
      redirects: ['Yağlı pehlivan güreşi'],
      description: 'Geleneksel Türk sporu',
      lead: "**Yağlı güreş**, deri kispet giyen pehlivanların kaygan bedenleriyle çayırda, davul zurna eşliğinde kapıştığı yüzlerce yıllık bir Türk sporudur. En büyük organizasyonu olan Kırkpınar her yaz Edirne'de yapılır ve kökeni 14. yüzyıla dayandırılır. Şenlik 2010'da UNESCO'nun somut olmayan kültürel miras listesine alınmıştır.",
      sections: [
        {
          heading: 'Er meydanı',
          parts: [
            'Pehlivanlar baştan ayağa zeytinyağına bulanır; rakiplerin birbirini yağlaması saygı gereğidir. Sağlam tutulabilecek hemen hemen tek yer, manda ya da dana derisinden dikilen kispettir. Rakibini göbeği göğe bakacak biçimde çeviren ya da kaldırıp birkaç adım taşıyan pehlivan güreşi kazanır.',
          ],
        },
        {
          heading: 'Tören',
          parts: [
            'Cazgır, pehlivanları dualar ve manilerle seyirciye tanıtır. Ardından davul zurna eşliğinde peşrev başlar: Güreşçiler kollarını savurarak çayırda yürür, diz çöküp toprağa dokunur. Güreşten önce yağlanmak bu coğrafyada çok eski bir alışkanlıktır; [[Antik Olimpiyat Oyunları|Antik Olimpiyatlarda]] yarışan sporcular da bedenlerine zeytinyağı sürerdi.',
          ],
        },
        {
          heading: 'Kırkpınar',
          parts: [
            "Söylenceye göre Rumeli'ye geçen kırk akıncıdan ikisi gece boyunca güreşmiş, yenişemeden can vermiştir. Gömüldükleri yerden sonradan pınarlar kaynamış ve buraya Kırkpınar denmiştir. Bugün en üst boyun birincisi başpehlivan unvanını alır ve altın kemer kuşanır. Ünlü Kel Aliço'nun bu unvanı 26 yıl koruduğu anlatılır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['bow-and-arrow', 'bullseye'], colours: ['#e9f5db', '#74a57f'] },
    en: {
      title: 'Archery',
      description: 'Sport of shooting with a bow',
      lead: '**Archery** is a prehistoric hunting skill turned Olympic sport, in which competitors aim at a ring the size of a grapefruit from 70 metres away. The arrow covers the distance in about a second. Success depends less on strength than on repeating the same movement exactly.',
      facts: [
        ['Olympic distance', '70 m'],
        ['Target width', '122 cm'],
        ['Ten-point ring', '12.2 cm'],
        ['First at the Olympics', '1900'],
      ],
      sections: [
        {
          heading: 'The bending arrow',
          parts: [
            'Slow-motion film shows that an arrow does not fly like a rigid rod. The sudden push of the string bends it, and it wriggles through the air like a fish until it settles. Archers therefore match the stiffness of their arrows to the power of their bows, and watch flags on the range to judge the wind.',
          ],
        },
        {
          heading: 'The Turkish bow',
          parts: [
            'Ottoman bows were glued together from wood, horn and sinew, and took a year or more to make. Like [[Oil wrestling|wrestlers]], archers trained in lodges of their own. At Okmeydanı in Istanbul they competed for distance, and record shots, some beyond 800 metres, were marked with inscribed stone pillars. Several still stand among the houses.',
          ],
        },
        {
          heading: 'At the Olympics',
          parts: [
            "After a gap of half a century, the sport returned to the Games in 1972. South Korea has dominated it, and its women won the first ten team titles in a row, from 1988 to 2024. Mete Gazoz took Turkey's first Olympic medal in archery, a gold, at the Tokyo Games held in 2021.",
          ],
        },
      ],
    },
    tr: {
      title: 'Okçuluk',
      description: 'Yay ve okla yapılan atış sporu',
      lead: '**Okçuluk**, tarih öncesinin av becerisinden doğan ve 70 metreden greyfurt büyüklüğünde bir halkaya nişan alınan olimpik spordur. Ok bu mesafeyi yaklaşık bir saniyede alır. Başarı, güçten çok aynı hareketi hiç şaşmadan yineleyebilmeye bağlıdır.',
      facts: [
        ['Olimpik mesafe', '70 m'],
        ['Hedefin çapı', '122 cm'],
        ['On puan halkası', '12,2 cm'],
        ['Olimpiyatlara girişi', '1900'],
      ],
      sections: [
        {
          heading: 'Kıvrılan ok',
          parts: [
            'Ağır çekim görüntüler, okun dümdüz bir çubuk gibi uçmadığını gösterir. Kirişin ani itişiyle bükülen ok, dengesini bulana dek havada balık gibi kıvrılır. Sporcular bu yüzden oklarının sertliğini yaylarının gücüne göre seçer; rüzgârı kestirmek için de atış alanındaki bayrakları gözler.',
          ],
        },
        {
          heading: 'Türk yayı',
          parts: [
            "Ağaç, boynuz ve sinirin tutkalla birleştirildiği Osmanlı yaylarının yapımı en az bir yıl sürerdi. [[Yağlı güreş|Pehlivanlar]] gibi kemankeşler de kendi tekkelerinde yetişirdi. İstanbul'daki Okmeydanı'nda menzil atışları yapılır, kimi 800 metreyi aşan rekorlar için kitabeli taşlar dikilirdi. Bu menzil taşlarından bazıları hâlâ evlerin arasında durur.",
          ],
        },
        {
          heading: 'Olimpiyatlarda',
          parts: [
            "Okçuluk, yarım yüzyıllık bir aradan sonra 1972'de olimpiyatlara döndü. Dalın en başarılı ülkesi olan Güney Kore, kadınlar takım yarışmasını 1988'den 2024'e üst üste on kez kazandı. Türkiye'ye bu daldaki ilk olimpiyat madalyasını, 2021'de yapılan Tokyo Oyunları'nda şampiyon olan Mete Gazoz getirdi.",
          ],
        },
      ],
    },
  },
];
