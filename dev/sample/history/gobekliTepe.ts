import type { Subject } from '../subject';

export const gobekliTepe: Subject[] = [
  {
    topic: 'history',
    picture: { icons: ['rock', 'fox', 'boar'], colours: ['#fdba74', '#c2410c'] },
    en: {
      title: 'Göbekli Tepe',
      redirects: ['Göbeklitepe'],
      description: 'Neolithic site in south-eastern Turkey',
      lead: '**Göbekli Tepe** is an archaeological site in south-eastern Turkey. It was in use from about 9500 BC. It has some of the oldest monuments in the world, raised by hunter-gatherers 6,000 years before Stonehenge. Their makers had no metal, pottery, writing or wheels.',
      facts: [
        ['Location', 'Near Şanlıurfa, Turkey'],
        ['Period', 'Pre-Pottery Neolithic'],
        ['In use', 'About 9500 to 8000 BC'],
        ['Excavated since', '1995'],
        ['World Heritage Site', 'Since 2018'],
      ],
      sections: [
        {
          heading: 'Discovery',
          parts: [
            'A survey in 1963 noted flints on the hill, but took the slabs poking out of the soil for gravestones. The German archaeologist Klaus Schmidt visited in 1994 and recognised them as prehistoric. Digging began the next year with the Şanlıurfa Museum, and he worked there for the rest of his life.',
          ],
        },
        {
          heading: 'The pillars',
          parts: [
            'Each great enclosure has a ring of T-shaped limestone pillars around a taller central pair, up to 5.5 metres high. Some have arms, hands and belts carved in low relief, which shows that they stand for human figures. They were cut from the surrounding plateau with stone tools.',
            {
              figure: { icons: ['rock', 'sun'], colours: ['#0e7490', '#083344'] },
              caption: 'An unfinished pillar about seven metres long still lies in the quarry.',
            },
          ],
        },
        {
          heading: 'A stone menagerie',
          parts: [
            'The pillars swarm with wild animals, and different enclosures favour different species. Among them are:',
            {
              list: [
                'Foxes, one tucked under the arm of a central figure',
                'Snakes, sometimes in rippling bundles',
                'Wild boars with bared tusks',
                'Cranes and vultures',
                'Scorpions and spiders',
              ],
            },
            {
              figure: { icons: ['boar', 'snake', 'scorpion'], colours: ['#fef3c7', '#f59e0b'] },
              caption: 'The carvings may record myths, or the emblems of different groups.',
            },
          ],
        },
        {
          heading: 'Temple or village?',
          parts: [
            'Schmidt saw the hill as a sanctuary where scattered bands gathered to build and feast. Later work has uncovered houses, cisterns and thousands of grinding stones, suggesting that people lived there too. They hunted gazelle and harvested wild cereals, in the very region where einkorn wheat was soon to be domesticated.',
          ],
        },
        {
          heading: 'How old is it?',
          parts: [
            'More time separates Göbekli Tepe from the Great Pyramid than separates the pyramid from us. Beside it, the first coins of [[Lydia]] are recent news.',
            {
              table: {
                caption: 'Ancient monuments compared',
                head: ['Monument', 'Country', 'Begun about'],
                rows: [
                  ['Göbekli Tepe', 'Turkey', '9500 BC'],
                  ['Ġgantija temples', 'Malta', '3600 BC'],
                  ['Stonehenge', 'England', '3000 BC'],
                  ['Great Pyramid of Giza', 'Egypt', '2600 BC'],
                ],
              },
            },
          ],
        },
        {
          heading: 'The Stone Hills',
          parts: [
            'Only a small part of the mound has been excavated, and radar surveys point to more enclosures underground. Nor did it stand alone. Karahan Tepe and other sites nearby, together called Taş Tepeler, the Stone Hills, have pillars of the same kind.',
          ],
        },
      ],
    },
    tr: {
      title: 'Göbeklitepe',
      redirects: ['Göbekli Tepe'],
      description: "Şanlıurfa'daki Neolitik Çağ ören yeri",
      lead: "**Göbeklitepe**, Şanlıurfa yakınlarında bulunan bir arkeolojik alandır. MÖ 9500 dolaylarına tarihlenir. Avcı-toplayıcıların Stonehenge'den 6.000 yıl önce diktiği taşlarıyla dünyanın en eski anıtlarından biridir.",
      facts: [
        ['Konumu', 'Şanlıurfa, Türkiye'],
        ['Dönemi', 'Çanak Çömleksiz Neolitik'],
        ['Kullanıldığı yıllar', 'Yaklaşık MÖ 9500-8000'],
        ['Kazıların başlangıcı', '1995'],
        ["Dünya Mirası Listesi'ne girişi", '2018'],
      ],
      sections: [
        {
          heading: 'Keşfi',
          parts: [
            "Tepedeki çakmak taşları 1963'teki bir yüzey araştırmasında kayda geçti, ancak topraktan ucu görünen taşlar mezar taşı sanıldı. Alman arkeolog Klaus Schmidt, 1994'te bunların tarih öncesine ait olduğunu anladı. Kazılar ertesi yıl Şanlıurfa Müzesiyle birlikte başladı; Schmidt ömrünün sonuna kadar burada çalıştı.",
          ],
        },
        {
          heading: 'Dikilitaşlar',
          parts: [
            'Büyük yapılarda T biçimli kireç taşı dikilitaşlar halka hâlinde dizilir; ortada ise boyu 5,5 metreye varan iki taş karşılıklı durur. Kimilerinin üzerindeki kol, el ve kemer kabartmaları, bunların insanı simgelediğini gösterir. Taşlar çevredeki kayalıktan taş aletlerle kesilmiştir.',
            {
              figure: { icons: ['rock', 'sun'], colours: ['#0e7490', '#083344'] },
              caption: 'Yaklaşık yedi metrelik yarım kalmış bir dikilitaş hâlâ ocakta yatmaktadır.',
            },
          ],
        },
        {
          heading: 'Taştaki hayvanlar',
          parts: [
            'Dikilitaşlar yaban hayvanı betimleriyle doludur ve her yapıda başka türler öne çıkar. Başlıcaları şunlardır:',
            {
              list: [
                'Biri ortadaki figürün koltuğunun altında duran tilkiler',
                'Kimi zaman demetler hâlinde kıvrılan yılanlar',
                'Dişlerini gösteren yaban domuzları',
                'Turnalar ve akbabalar',
                'Akrepler ve örümcekler',
              ],
            },
            {
              figure: { icons: ['boar', 'snake', 'scorpion'], colours: ['#fef3c7', '#f59e0b'] },
              caption:
                'Kabartmalar söylenceleri anlatıyor ya da farklı toplulukları simgeliyor olabilir.',
            },
          ],
        },
        {
          heading: 'Tapınak mı, köy mü?',
          parts: [
            "Schmidt'e göre tepe, dağınık toplulukların yapı kurmak ve şölen düzenlemek için buluştuğu kutsal bir alandı. Sonradan bulunan konutlar, sarnıçlar ve binlerce öğütme taşı ise burada yaşandığını da düşündürmektedir. Tepenin sakinleri ceylan avlıyor, yabani tahıl topluyordu. Siyez buğdayı da çok geçmeden aynı bölgede evcilleştirildi.",
          ],
        },
        {
          heading: 'Ne kadar eski?',
          parts: [
            "Göbeklitepe ile Büyük Piramit arasında geçen süre, piramit ile günümüz arasındakinden uzundur. Onun yanında [[Lidya]]'nın ilk sikkeleri daha dün basılmış sayılır.",
            {
              table: {
                caption: 'Eski anıtların karşılaştırması',
                head: ['Anıt', 'Ülke', 'Yaklaşık başlangıç'],
                rows: [
                  ['Göbeklitepe', 'Türkiye', 'MÖ 9500'],
                  ['Ġgantija tapınakları', 'Malta', 'MÖ 3600'],
                  ['Stonehenge', 'İngiltere', 'MÖ 3000'],
                  ['Keops Piramidi', 'Mısır', 'MÖ 2600'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Taş Tepeler',
          parts: [
            "Höyüğün yalnızca küçük bir bölümü kazılmıştır; yer radarı ölçümleri toprak altında başka yapılar bulunduğuna işaret eder. Üstelik Göbeklitepe tek değildir. Karahantepe'de ve Taş Tepeler adıyla anılan öteki komşu yerleşimlerde de aynı türden dikilitaşlar ortaya çıkarılmıştır.",
          ],
        },
      ],
    },
  },
];
