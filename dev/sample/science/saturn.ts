import type { Subject } from '../subject';

export const saturn: Subject[] = [
  {
    topic: 'space',
    picture: { icons: ['ringed-planet', 'sparkles'], colours: ['#312e81', '#0b0a24'] },
    en: {
      title: 'Saturn',
      description: 'Sixth planet from the Sun',
      lead: '**Saturn** is the sixth planet from the Sun, a gas giant famous for the brightest and broadest rings in the Solar System. It is about nine times as wide as the Earth, yet on average less dense than water. One of its years lasts more than 29 of ours.',
      facts: [
        ['Distance from the Sun', 'About 1.43 billion km'],
        ['Equatorial diameter', '120,536 km'],
        ['Mass', '95 Earths'],
        ['Length of day', 'About 10.5 hours'],
        ['Largest moon', 'Titan'],
      ],
      sections: [
        {
          heading: 'A giant made of gas',
          parts: [
            'Saturn consists mostly of hydrogen and [[Helium|helium]] and has no solid surface to land on. It spins so quickly that it bulges visibly at the equator. Dividing its mass by its volume gives the lowest density of any planet in the Solar System:',
            {
              formula:
                '<mi>ρ</mi><mo>=</mo><mfrac><mi>M</mi><mi>V</mi></mfrac><mo>≈</mo><mn>0.69</mn><mspace width="0.3em"/><msup><mtext>g/cm</mtext><mn>3</mn></msup>',
            },
          ],
        },
        {
          heading: 'The planet with ears',
          parts: [
            'When Galileo turned his telescope on Saturn in 1610, he saw two blurs, like ears, and took them for companions. Two years later they had vanished, because the rings had turned edge-on. Christiaan Huygens, with a better instrument, worked out in the 1650s that the planet wears a thin, flat ring.',
            {
              figure: { icons: ['telescope', 'ringed-planet'], colours: ['#6d28d9', '#1e1b4b'] },
              caption: 'A small modern telescope shows the rings that puzzled Galileo.',
            },
          ],
        },
        {
          heading: 'The rings',
          parts: [
            'The rings are countless pieces of almost pure water ice, from specks of dust to blocks as big as houses, each on its own orbit. The main rings span about 270,000 kilometres but in many places are only some ten metres thick. Their age is still debated.',
          ],
        },
        {
          heading: 'Moons',
          parts: [
            'Saturn has well over a hundred known moons. Titan is wider than Mercury and has a thick atmosphere, with rain and lakes of liquid methane. Little Enceladus sprays water into space from an ocean under its ice.',
            {
              table: {
                caption: 'Four remarkable moons',
                head: ['Moon', 'Diameter', 'Discovered', 'Known for'],
                rows: [
                  ['Titan', '5,150 km', '1655', 'Methane lakes'],
                  ['Iapetus', '1,470 km', '1671', 'One dark side and one bright'],
                  ['Enceladus', '504 km', '1789', 'Icy geysers'],
                  ['Mimas', '396 km', '1789', 'A giant crater'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Weather',
          parts: [
            'Winds near the equator can reach about 1,800 kilometres per hour. Around the north pole, a jet stream traces a nearly perfect hexagon, each side longer than the Earth is wide. Roughly once in each Saturnian year, a huge white storm erupts and spreads around the planet.',
          ],
        },
        {
          heading: 'Visitors',
          parts: [
            'Four missions have reached Saturn:',
            {
              list: [
                '*Pioneer 11* made the first flyby in 1979.',
                "[[Voyager 1]] studied Titan's atmosphere in 1980.",
                '*Voyager 2* passed in 1981 on its way to Uranus.',
                '*Cassini* orbited from 2004 to 2017 and delivered the *Huygens* lander to Titan.',
              ],
            },
            {
              figure: { icons: ['satellite', 'ringed-planet'], colours: ['#155e75', '#04151f'] },
              caption:
                '*Cassini* ended its mission by diving into the planet, so that it could never contaminate a moon.',
            },
          ],
        },
      ],
    },
    tr: {
      title: 'Satürn',
      redirects: ['Zühal'],
      description: "Güneş'e yakınlıkta altıncı gezegen",
      lead: "**Satürn**, Güneş'e yakınlık bakımından altıncı sırada bulunan, geniş ve parlak halkalarıyla tanınan gaz devi gezegendir. Çapı Dünya'nınkinin yaklaşık dokuz katı olduğu hâlde ortalama yoğunluğu suyunkinden düşüktür. Güneş çevresindeki bir turu 29 yıldan uzun sürer.",
      facts: [
        ["Güneş'e uzaklığı", 'Yaklaşık 1,43 milyar km'],
        ['Ekvator çapı', '120.536 km'],
        ['Kütlesi', "Dünya'nın 95 katı"],
        ['Gün uzunluğu', 'Yaklaşık 10,5 saat'],
        ['En büyük uydusu', 'Titan'],
      ],
      sections: [
        {
          heading: 'Gazdan bir dev',
          parts: [
            "Büyük bölümü hidrojen ve [[Helyum|helyumdan]] oluşan Satürn'ün, üzerine inilebilecek katı bir yüzeyi yoktur. Kendi çevresinde çok hızlı döndüğü için ekvatoru belirgin biçimde şişkindir. Kütlesi hacmine bölündüğünde Güneş Sistemi'ndeki gezegenlerin en düşük yoğunluğu elde edilir:",
            {
              formula:
                '<mi>ρ</mi><mo>=</mo><mfrac><mi>M</mi><mi>V</mi></mfrac><mo>≈</mo><mn>0,69</mn><mspace width="0.3em"/><msup><mtext>g/cm</mtext><mn>3</mn></msup>',
            },
          ],
        },
        {
          heading: 'Kulaklı gezegen',
          parts: [
            "Galileo, 1610'da teleskobunu Satürn'e çevirdiğinde gezegenin iki yanında kulağı andıran birer leke gördü ve bunları ayrı gök cisimleri sandı. İki yıl sonra halkalar tam yandan görünür konuma gelince lekeler kayboldu. Gezegeni ince ve düz bir halkanın çevrelediğini 1650'lerde Christiaan Huygens anladı.",
            {
              figure: { icons: ['telescope', 'ringed-planet'], colours: ['#6d28d9', '#1e1b4b'] },
              caption: "Galileo'yu şaşırtan halkalar bugün küçük bir teleskopla bile seçilebilir.",
            },
          ],
        },
        {
          heading: 'Halkalar',
          parts: [
            'Halkalar, toz tanesinden ev büyüklüğüne kadar değişen ve her biri kendi yörüngesinde dolanan sayısız buz parçasından oluşur. Ana halkalar bir uçtan ötekine yaklaşık 270 bin kilometre uzanır, ancak kalınlıkları birçok yerde on metre kadardır. Ne zaman oluştukları hâlâ tartışılmaktadır.',
          ],
        },
        {
          heading: 'Uydular',
          parts: [
            "Satürn'ün bilinen uydularının sayısı yüzün çok üzerindedir. Çapı Merkür'ünkinden büyük olan Titan'ın kalın bir atmosferi, metan yağmurları ve gölleri vardır. Küçük Enceladus ise buz kabuğunun altındaki okyanustan uzaya su püskürtür.",
            {
              table: {
                caption: 'Dikkat çeken dört uydu',
                head: ['Uydu', 'Çap', 'Keşif', 'Özelliği'],
                rows: [
                  ['Titan', '5.150 km', '1655', 'Metan gölleri'],
                  ['Iapetus', '1.470 km', '1671', 'Bir yüzü koyu, bir yüzü parlak'],
                  ['Enceladus', '504 km', '1789', 'Buz gayzerleri'],
                  ['Mimas', '396 km', '1789', 'Dev bir krater'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Hava olayları',
          parts: [
            "Ekvator yakınlarında rüzgârın hızı saatte 1.800 kilometreyi bulabilir. Kuzey kutbunu çevreleyen hava akımı, her kenarı Dünya'nın çapından uzun, neredeyse kusursuz bir altıgen çizer. Aşağı yukarı her Satürn yılında bir kez dev bir beyaz fırtına patlak verir ve gezegeni sarar.",
          ],
        },
        {
          heading: 'Ziyaretçiler',
          parts: [
            "Satürn'e bugüne kadar dört uzay görevi ulaşmıştır:",
            {
              list: [
                "*Pioneer 11*, 1979'da ilk yakın geçişi yaptı.",
                "[[Voyager 1]], 1980'de Titan'ın atmosferini inceledi.",
                "*Voyager 2*, 1981'de Uranüs'e giderken gezegenin yanından geçti.",
                "*Cassini*, 2004'ten 2017'ye kadar yörüngede kaldı ve *Huygens* sondasını Titan'a ulaştırdı.",
              ],
            },
            {
              figure: { icons: ['satellite', 'ringed-planet'], colours: ['#155e75', '#04151f'] },
              caption:
                '*Cassini*, uyduları kirletmemesi için görevinin sonunda gezegenin atmosferine daldırıldı.',
            },
          ],
        },
      ],
    },
  },
];
