import type { Subject } from '../subject';

export const pi: Subject[] = [
  {
    topic: 'mathematics',
    picture: { icons: ['pie', 'straight-ruler'], colours: ['#1d4ed8', '#172554'] },
    en: {
      title: 'Pi',
      redirects: ["Archimedes' constant"],
      description: "Ratio of a circle's circumference to its diameter",
      lead: "**Pi** (π) is the ratio of any circle's circumference to its diameter, a number whose decimal digits run on for ever without settling into a cycle. It is roughly 3.14159, whether the circle is a coin or the rim of a crater. People have been refining its value for nearly 4,000 years.",
      facts: [
        ['Symbol', 'π'],
        ['Value', '3.14159 26535…'],
        ['Handy fractions', '22/7 and 355/113'],
        ['Kind', 'Irrational and transcendental'],
        ['Symbol introduced', '1706, by William Jones'],
      ],
      sections: [
        {
          heading: 'Definition',
          parts: [
            'Roll a wheel through one full turn and it travels a little more than three times its own height. That factor is the same for every circle. It also gives the area enclosed by a circle of radius *r*:',
            { formula: '<mi>A</mi><mo>=</mo><mi>π</mi><msup><mi>r</mi><mn>2</mn></msup>' },
            {
              figure: { icons: ['pizza', 'straight-ruler'], colours: ['#166534', '#052e16'] },
              caption:
                'Area grows with the square of the radius, so one 40 cm pizza is as much food as four 20 cm ones.',
            },
          ],
        },
        {
          heading: 'Trapping the circle',
          parts: [
            'Around 250 BC, Archimedes squeezed a circle between two polygons, one inside and one outside, and kept doubling their sides until each had 96. This proved that π lies between 223/71 and 22/7. Polygons remained the best tool for well over a thousand years.',
            {
              table: {
                caption: 'Milestones in calculating π',
                head: ['Date', 'Who', 'Correct decimals'],
                rows: [
                  ['c. 250 BC', 'Archimedes, Syracuse', '2'],
                  ['5th century', 'Zu Chongzhi, China', '7'],
                  ['1424', 'Jamshid al-Kashi, Samarkand', '16'],
                  ['1706', 'John Machin, London', '100'],
                  ['1949', 'The ENIAC computer', 'More than 2,000'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Endless sums',
          parts: [
            'Around 1400, Madhava of Sangamagrama in southern India found that π can be reached with no drawing at all, by adding and subtracting ever smaller fractions. The series is beautiful but slow: it takes hundreds of terms to settle two decimals.',
            {
              formula:
                '<mfrac><mi>π</mi><mn>4</mn></mfrac><mo>=</mo><mn>1</mn><mo>−</mo><mfrac><mn>1</mn><mn>3</mn></mfrac><mo>+</mo><mfrac><mn>1</mn><mn>5</mn></mfrac><mo>−</mo><mfrac><mn>1</mn><mn>7</mn></mfrac><mo>+</mo><mo>⋯</mo>',
            },
          ],
        },
        {
          heading: 'Squaring the circle',
          parts: [
            'Johann Heinrich Lambert proved in the 1760s that no fraction of whole numbers equals π. In 1882 Ferdinand von Lindemann went further and showed that it is transcendental. That ended an ancient quest: with only a compass and a straightedge, nobody can construct a square with the same area as a given circle.',
          ],
        },
        {
          heading: 'Where it turns up',
          parts: [
            'The number appears wherever something turns, swings or ripples, and in some places with no circle in sight:',
            {
              list: [
                'The time that a pendulum takes to swing',
                'The bell curve of statistics',
                'The chance that a dropped needle lands across a crack between floorboards',
                'The time that a planet such as [[Saturn]] takes to orbit the Sun',
              ],
            },
          ],
        },
        {
          heading: 'Pi Day',
          parts: [
            "Computers have calculated trillions of digits, although about fifteen decimals are enough to steer a spacecraft between planets. Enthusiasts celebrate the number on 14 March, written 3/14 in the United States. The date is also Albert Einstein's birthday.",
            {
              figure: { icons: ['pie', 'party-popper'], colours: ['#9d174d', '#4a044e'] },
              caption:
                "Pi Day was first celebrated on a large scale in 1988, at San Francisco's Exploratorium.",
            },
          ],
        },
      ],
    },
    tr: {
      title: 'Pi sayısı',
      redirects: ['Pi', 'Arşimet sabiti'],
      description: 'Çemberin çevresinin çapına oranı',
      lead: "**Pi sayısı** (π), bir çemberin çevresinin çapına bölünmesiyle bulunan ve ondalık basamakları devretmeden sonsuza dek süren matematik sabitidir. Çember ister bir madenî para ister bir krater kadar olsun, değeri yaklaşık 3,14159'dur. İnsanlar dört bin yıla yakın süredir bu değeri daha hassas hesaplamaya çalışmaktadır.",
      facts: [
        ['Simgesi', 'π'],
        ['Değeri', '3,14159 26535…'],
        ['Yaklaşık kesirler', '22/7 ve 355/113'],
        ['Türü', 'İrrasyonel ve aşkın'],
        ['Simgenin ilk kullanımı', '1706, William Jones'],
      ],
      sections: [
        {
          heading: 'Tanım',
          parts: [
            'Bir tam tur dönen tekerlek, kendi yüksekliğinin üç katından biraz fazla yol alır. Bu oran bütün çemberlerde aynıdır. Yarıçapı *r* olan bir dairenin alanı da aynı sayıyla bulunur:',
            { formula: '<mi>A</mi><mo>=</mo><mi>π</mi><msup><mi>r</mi><mn>2</mn></msup>' },
            {
              figure: { icons: ['pizza', 'straight-ruler'], colours: ['#166534', '#052e16'] },
              caption:
                'Alan yarıçapın karesiyle büyür: 40 santimetrelik bir pizza, 20 santimetrelik dört pizzaya denktir.',
            },
          ],
        },
        {
          heading: 'Çemberi kıstırmak',
          parts: [
            "Arşimet, MÖ 250 dolaylarında çemberi biri içten, öteki dıştan iki çokgenin arasına aldı ve kenar sayısını 96'ya varana dek ikiye katladı. Böylece sayının 223/71 ile 22/7 arasında olduğunu kanıtladı. Çokgen yöntemi bin yılı aşkın süre rakipsiz kaldı.",
            {
              table: {
                caption: 'π hesabında dönüm noktaları',
                head: ['Tarih', 'Hesaplayan', 'Doğru ondalık basamak'],
                rows: [
                  ['MÖ y. 250', 'Arşimet, Siraküza', '2'],
                  ['5. yüzyıl', 'Zu Chongzhi, Çin', '7'],
                  ['1424', 'Gıyaseddin Cemşid, Semerkant', '16'],
                  ['1706', 'John Machin, Londra', '100'],
                  ['1949', 'ENIAC bilgisayarı', "2.000'den fazla"],
                ],
              },
            },
          ],
        },
        {
          heading: 'Sonsuz toplamlar',
          parts: [
            'Güney Hindistanlı matematikçi Madhava, 1400 dolaylarında hiç çizim yapmadan, giderek küçülen kesirleri sırayla ekleyip çıkararak da bu sayıya ulaşılabileceğini buldu. Seri zarif ama yavaştır: İki ondalık basamağın kesinleşmesi için bile yüzlerce terim gerekir.',
            {
              formula:
                '<mfrac><mi>π</mi><mn>4</mn></mfrac><mo>=</mo><mn>1</mn><mo>−</mo><mfrac><mn>1</mn><mn>3</mn></mfrac><mo>+</mo><mfrac><mn>1</mn><mn>5</mn></mfrac><mo>−</mo><mfrac><mn>1</mn><mn>7</mn></mfrac><mo>+</mo><mo>⋯</mo>',
            },
          ],
        },
        {
          heading: 'Daireyi kareleştirmek',
          parts: [
            "Johann Heinrich Lambert, 1760'larda pi sayısının iki tam sayının oranı olarak yazılamayacağını kanıtladı. Ferdinand von Lindemann ise 1882'de sayının aşkın olduğunu gösterdi. Böylece Antik Çağ'dan kalma bir arayış sona erdi: Yalnızca pergel ve ölçüsüz cetvelle, verilen bir daireye eşit alanlı kare çizilemez.",
          ],
        },
        {
          heading: 'Karşımıza çıktığı yerler',
          parts: [
            'Dönen, salınan ya da dalgalanan her şeyde, hatta ortada hiç çember yokken bile bu sayıya rastlanır:',
            {
              list: [
                'Sarkacın salınım süresi',
                'İstatistikteki çan eğrisi',
                'Yere atılan bir iğnenin döşeme çizgisini kesme olasılığı',
                '[[Satürn]] gibi bir gezegenin Güneş çevresindeki dolanma süresi',
              ],
            },
          ],
        },
        {
          heading: 'Pi Günü',
          parts: [
            "Bilgisayarlar trilyonlarca basamak hesaplamış olsa da gezegenler arasında uzay aracı yönlendirmek için on beş kadar basamak yeterlidir. Meraklıları, Amerikan yazımıyla 3/14 olan 14 Mart'ı Pi Günü olarak kutlar. Bu tarih Albert Einstein'ın da doğum günüdür.",
            {
              figure: { icons: ['pie', 'party-popper'], colours: ['#9d174d', '#4a044e'] },
              caption:
                "İlk büyük Pi Günü kutlaması 1988'de San Francisco'daki Exploratorium'da yapıldı.",
            },
          ],
        },
      ],
    },
  },
];
