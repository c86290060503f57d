import type { Subject } from '../subject';

export const landLife: Subject[] = [
  {
    topic: 'biology',
    picture: { icons: ['honeybee', 'sunflower', 'honey-pot'], colours: ['#7ec8f5', '#3a7d44'] },
    en: {
      title: 'Western honey bee',
      redirects: ['Apis mellifera'],
      description: 'Social insect kept for honey and pollination',
      lead: 'The **western honey bee** (*Apis mellifera*) is an insect that pollinates crops worldwide and tells its nestmates where to find flowers by dancing. A summer colony may hold 50,000 workers, normally all daughters of a single queen. People have kept it in hives for more than 4,000 years.',
      sections: [
        {
          heading: 'The waggle dance',
          parts: [
            'A forager that has found good flowers runs a figure of eight on the comb, shaking her body along the middle stretch. Its angle from the vertical gives the direction relative to the Sun, and its duration gives the distance. Karl von Frisch, who decoded the dance, shared a Nobel Prize in 1973.',
          ],
        },
        {
          heading: 'A working life',
          parts: [
            'A summer worker lives for about six weeks and changes jobs as she ages. She begins by cleaning cells, then feeds larvae, builds comb and guards the entrance. Only in her last weeks does she fly out for food. In winter the workers huddle around the queen and shiver to keep the cluster warm.',
          ],
        },
        {
          heading: 'Seeing flowers',
          parts: [
            'Bees see ultraviolet, blue and green, but are nearly blind to red, so a scarlet [[Tulip|tulip]] looks quite different to them. Many petals that seem plain to us carry ultraviolet markings, which point to the nectar like the lights of a runway. Bees also read polarised skylight to locate the Sun behind a cloud.',
          ],
        },
      ],
    },
    tr: {
      title: 'Batı bal arısı',
      redirects: ['Apis mellifera'],
      description: 'Bal ve tozlaşma için yetiştirilen sosyal böcek',
      lead: '**Batı bal arısı** (*Apis mellifera*), tarım bitkilerini tozlaştıran ve çiçeklerin yerini yuvasındakilere dans ederek anlatan bir böcektir. Yazın bir kolonide, genellikle hepsi aynı ananın kızı olan 50.000 işçi bulunabilir. İnsanlar bu türü 4.000 yılı aşkın süredir kovanlarda yetiştirmektedir.',
      sections: [
        {
          heading: 'Sallanma dansı',
          parts: [
            "Zengin bir kaynak bulan arı, petek üzerinde sekiz çizerek dolaşır ve ortadaki düz çizgide gövdesini iki yana sallar. Bu çizginin düşeyle yaptığı açı kaynağın Güneş'e göre yönünü, sallanmanın süresi ise uzaklığını bildirir. Dansın anlamını çözen Karl von Frisch, 1973'te Nobel Ödülü'nü iki meslektaşıyla paylaşmıştır.",
          ],
        },
        {
          heading: 'İş bölümü',
          parts: [
            'Yazın yaklaşık altı hafta yaşayan işçi arının görevi yaşıyla birlikte değişir. Önce petek gözlerini temizler; sonra larvaları besler, petek örer ve kovanın girişinde nöbet tutar. Besin toplamaya ancak ömrünün son haftalarında çıkar. Kışın işçiler ana arının çevresinde salkım oluşturur ve kaslarını titreterek ısınır.',
          ],
        },
        {
          heading: 'Arının gözünden çiçekler',
          parts: [
            "Arılar morötesini, maviyi ve yeşili görür, kırmızıyı ise neredeyse hiç seçemez; bu yüzden al bir [[Lale|lale]] onlara bambaşka görünür. Bize düz renkli gelen birçok taç yaprakta, pist ışıkları gibi balözünün yolunu gösteren morötesi desenler vardır. Arılar, bulutun ardındaki Güneş'in yerini de polarize ışıktan çıkarabilir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'biology',
    picture: { icons: ['tulip', 'butterfly'], colours: ['#fff3c4', '#7bd3c0'] },
    en: {
      title: 'Tulip',
      redirects: ['Tulipa'],
      description: 'Spring-flowering bulb of the lily family',
      lead: 'The **tulip** is a spring flower that gave its name to an Ottoman era and whose rarest bulbs were priced like houses in the Netherlands of the 1630s. About 75 species grow wild, many of them in the mountains of Central Asia. Gardeners have bred thousands of varieties.',
      sections: [
        {
          heading: 'In Ottoman gardens',
          parts: [
            'Growers in Istanbul prized slender, almond-shaped flowers with petals as sharp as daggers. The shape spread across İznik tiles, silk robes and marbled paper. Later writers named the years from 1718 to 1730, remembered for garden parties and new palaces, the Tulip Era. The city still plants millions of bulbs for each spring.',
          ],
        },
        {
          heading: 'Tulip mania',
          parts: [
            'The botanist Carolus Clusius planted tulips at Leiden in the 1590s, and they soon became a Dutch luxury. Buyers traded promises for bulbs that were still in the ground, until prices collapsed in February 1637. The episode is often called the first financial bubble, although historians have found that few people were actually ruined.',
          ],
        },
        {
          heading: 'Broken colours',
          parts: [
            "The costliest flowers had flames and feathers of colour that no grower could reliably reproduce. In the twentieth century the cause was found to be a virus, carried by aphids rather than by pollinators such as the [[Western honey bee|honey bee]]. It also weakened the bulb. Today's striped varieties are healthy, and owe their patterns to breeding.",
          ],
        },
      ],
    },
    tr: {
      title: 'Lale',
      redirects: ['Tulipa'],
      description: 'Zambakgillerden soğanlı bir bitki cinsi',
      lead: "**Lale**, Osmanlı'da bir devre adını veren, nadir soğanlarına 1630'ların Hollanda'sında ev fiyatı biçilen bir ilkbahar çiçeğidir. Yaklaşık 75 yabani türünün birçoğu Orta Asya dağlarında yetişir. Bahçıvanlar binlerce çeşidini geliştirmiştir.",
      sections: [
        {
          heading: 'Osmanlı bahçelerinde',
          parts: [
            'İstanbullu yetiştiriciler, badem biçimli ve yaprak uçları hançer gibi sivri laleleri makbul sayardı. Bu biçim İznik çinilerine, ipek kaftanlara ve ebruya da geçti. Bahçe eğlenceleri ve yeni kasırlarıyla anılan 1718-1730 yıllarına sonradan Lale Devri adı verildi. Kentte bugün de her bahar milyonlarca lale açar.',
          ],
        },
        {
          heading: 'Lale çılgınlığı',
          parts: [
            "Botanikçi Carolus Clusius'un 1590'larda Leiden'de yetiştirdiği laleler, kısa sürede Hollanda'da zenginlik göstergesine dönüştü. Henüz topraktaki soğanlar senetle elden ele satılıyordu; fiyatlar Şubat 1637'de birden çöktü. Olay çoğu kez tarihin ilk finans balonu sayılsa da tarihçiler gerçekte pek az kişinin battığını ortaya koymuştur.",
          ],
        },
        {
          heading: 'Alacalı renkler',
          parts: [
            'En pahalı çiçeklerde, hiçbir yetiştiricinin dilediğince elde edemediği alev biçimli desenler vardı. Buna bir virüsün yol açtığı ancak 20. yüzyılda anlaşıldı. Soğanı da zayıflatan virüsü [[Batı bal arısı|bal arısı]] gibi tozlaştırıcılar değil, yaprak bitleri taşıyordu. Günümüzün çizgili çeşitleri ise sağlıklıdır ve desenlerini ıslaha borçludur.',
          ],
        },
      ],
    },
  },
  {
    topic: 'biology',
    picture: null,
    en: {
      title: 'Tardigrade',
      redirects: ['Water bear'],
      description: 'Microscopic animal that survives extremes',
      lead: 'A **tardigrade** is a tiny animal with eight legs. Most are about half a millimetre long. Tardigrades are the first animals known to have survived the vacuum and radiation of open space. More than 1,000 species have been named since 1773.',
      sections: [
        {
          heading: 'Where they live',
          parts: [
            'Tardigrades have been found in deep-sea mud, on high mountains and in meltwater holes on [[Glacier|glaciers]]. The easiest place to meet one is a cushion of moss from a garden wall. Soaked in water and squeezed under a simple microscope, it may release several, plodding along with the gait that earned them the name water bears.',
          ],
        },
        {
          heading: 'Life on pause',
          parts: [
            'When its surroundings dry up, a tardigrade pulls in its legs and shrinks into a barrel shape called a tun. It loses nearly all its water, and its metabolism all but stops. It can wait like this for years. Animals from Antarctic moss have revived after three decades in a laboratory freezer.',
          ],
        },
        {
          heading: 'In orbit',
          parts: [
            "In 2007 dried tardigrades spent ten days exposed to space on the outside of a satellite. Back on Earth, many of those shaded from the Sun's ultraviolet light woke up and laid healthy eggs. They are not indestructible, however: an active tardigrade is a delicate creature, and a day in very warm water can kill it.",
          ],
        },
      ],
    },
    tr: {
      title: 'Tardigrad',
      redirects: ['Su ayısı'],
      description: 'Aşırı koşullara dayanan mikroskobik hayvan',
      lead: "**Tardigrad**, sekiz bacaklı minik bir hayvandır. Boyu çoğunlukla yarım milimetre kadardır. Uzay boşluğundan ve ışınımından sağ çıktığı bilinen ilk hayvandır. 1773'ten bu yana binden fazla türü adlandırılmıştır.",
      sections: [
        {
          heading: 'Yaşam alanı',
          parts: [
            'Tardigradlara derin deniz çamurunda, yüksek dağlarda ve [[Buzul|buzulların]] üzerindeki su birikintilerinde rastlanır. Onları görmenin en kolay yolu, bahçe duvarından alınan bir tutam yosunu ıslatıp suyunu basit bir mikroskopla incelemektir. Tombul gövdeleri ve ağır aksak yürüyüşleri nedeniyle bu canlılara su ayısı da denir.',
          ],
        },
        {
          heading: 'Askıya alınan yaşam',
          parts: [
            "Çevresi kuruyan tardigrad bacaklarını içeri çeker ve büzülerek fıçı biçimini alır. Vücudundaki suyun neredeyse tamamını yitirir, metabolizması durma noktasına gelir. Bu hâlde yıllarca bekleyebilir. Antarktika'dan toplanan yosunlardaki tardigradlar, bir laboratuvarın dondurucusunda otuz yıl kaldıktan sonra çözüldüklerinde yeniden hareket etmeye başlamıştır.",
          ],
        },
        {
          heading: 'Yörüngede',
          parts: [
            "2007'de kurutulmuş tardigradlar, bir uydunun dış yüzeyinde on gün boyunca uzay boşluğuna maruz bırakıldı. Güneş'in morötesi ışınlarından korunanların birçoğu Dünya'ya dönünce canlandı ve sağlıklı yumurtalar bıraktı. Yine de bu hayvanlar ölümsüz değildir: Etkin durumdaki bir tardigrad, sıcak suda bir gün içinde ölebilir.",
          ],
        },
      ],
    },
  },
];
