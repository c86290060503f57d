import type { Subject } from '../subject';

export const transistor: Subject[] = [
  {
    topic: 'computing',
    picture: { icons: ['radio', 'light-bulb'], colours: ['#a7f3d0', '#10b981'] },
    en: {
      title: 'Transistor',
      description: 'Semiconductor switch and amplifier',
      lead: 'The **transistor** is a tiny electrical switch with no moving parts that is the basic building block of every phone and computer. It was first demonstrated at Bell Labs in December 1947. A chip the size of a fingernail can now hold more than ten billion of them.',
      facts: [
        ['Invented', '1947, Bell Labs, New Jersey'],
        ['Inventors', 'John Bardeen, Walter Brattain, William Shockley'],
        ['First material', 'Germanium'],
        ['Usual material', 'Silicon'],
        ['Nobel Prize', 'Physics, 1956'],
      ],
      sections: [
        {
          heading: 'Before the transistor',
          parts: [
            'Early radios and computers controlled their currents with vacuum tubes, glass bulbs that glowed, drank power and burned out. ENIAC, completed in 1945, needed more than 17,000 of them and weighed about 27 tonnes. The telephone industry badly wanted something smaller and tougher.',
            {
              figure: { icons: ['light-bulb', 'electric-plug'], colours: ['#7c2d12', '#292524'] },
              caption: 'The vacuum tube was a descendant of the light bulb, and ran hot like one.',
            },
          ],
        },
        {
          heading: 'Gold foil and a spring',
          parts: [
            'John Bardeen and Walter Brattain wrapped gold foil over the tip of a plastic wedge, slit it with a razor and pressed it onto a crystal of germanium. A weak signal at one contact came out stronger at the other. Within weeks William Shockley had devised a sturdier design.',
          ],
        },
        {
          heading: 'How it works',
          parts: [
            'A transistor acts like a tap: a small signal at one terminal controls a much larger flow between the other two. In the bipolar kind, the collector current is the base current multiplied by a gain, β, which is often around 100:',
            {
              formula:
                '<msub><mi>I</mi><mi>C</mi></msub><mo>=</mo><mi>β</mi><msub><mi>I</mi><mi>B</mi></msub>',
            },
            'Turned fully on or off, the tap represents a one or a zero. Enough such switches can do everything that [[Ada Lovelace]] imagined for an engine of gears.',
          ],
        },
        {
          heading: 'What it is used for',
          parts: [
            'Hearing aids adopted transistors in 1952, and the first pocket radio built with them went on sale in 1954. Today they do four main jobs:',
            {
              list: [
                '**Amplifying** faint signals from microphones and antennas',
                '**Calculating**, as the logic gates of a processor',
                '**Remembering**, by trapping charge in flash memory',
                '**Switching power** from a [[Lithium-ion battery|lithium-ion battery]] to a motor',
              ],
            },
            {
              figure: { icons: ['radio', 'musical-notes'], colours: ['#fde68a', '#fb923c'] },
              caption: 'Pocket radios let young listeners take their music out of the living room.',
            },
          ],
        },
        {
          heading: "Moore's law",
          parts: [
            'In 1965 Gordon Moore observed that the number of components on a chip was doubling every year. He later revised the pace to every two years, and the industry kept roughly to it for decades.',
            {
              table: {
                caption: 'Transistors on one chip',
                head: ['Year', 'Processor', 'Transistors'],
                rows: [
                  ['1971', 'Intel 4004', '2,300'],
                  ['1978', 'Intel 8086', '29,000'],
                  ['1993', 'Intel Pentium', '3.1 million'],
                  ['2020', 'Apple M1', '16 billion'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Printed with light',
          parts: [
            'Nobody assembles these switches one at a time. Patterns are projected onto a polished wafer of silicon and etched into it, layer upon layer, making billions at once. The work is done in rooms far cleaner than an operating theatre, since one speck of dust can ruin a chip.',
          ],
        },
      ],
    },
    tr: {
      title: 'Transistör',
      description: 'Yarı iletken anahtar ve yükselteç',
      lead: "**Transistör**, hareketli parçası olmayan ve bütün telefonlarla bilgisayarların temel yapı taşını oluşturan küçücük bir elektrik anahtarıdır. İlk kez Aralık 1947'de Bell Laboratuvarlarında çalıştırılmıştır. Günümüzde tırnak büyüklüğündeki bir yongaya on milyardan fazlası sığmaktadır.",
      facts: [
        ['İcadı', '1947, Bell Laboratuvarları, New Jersey'],
        ['Mucitleri', 'John Bardeen, Walter Brattain, William Shockley'],
        ['İlk malzemesi', 'Germanyum'],
        ['Yaygın malzemesi', 'Silisyum'],
        ['Nobel Ödülü', 'Fizik, 1956'],
      ],
      sections: [
        {
          heading: 'Transistörden önce',
          parts: [
            "İlk radyolar ve bilgisayarlar akımı vakum tüpleriyle denetliyordu. Lamba da denen bu cam tüpler ısınıyor, çok enerji harcıyor ve sık sık bozuluyordu. Yapımı 1945'te biten ENIAC'ta 17 binden fazla tüp vardı; makine yaklaşık 27 ton ağırlığındaydı.",
            {
              figure: { icons: ['light-bulb', 'electric-plug'], colours: ['#7c2d12', '#292524'] },
              caption: 'Ampulden türeyen vakum tüpü, tıpkı onun gibi ısınıyordu.',
            },
          ],
        },
        {
          heading: 'Altın varak ve bir yay',
          parts: [
            'John Bardeen ile Walter Brattain, plastik bir kamanın ucuna sardıkları altın varağı jiletle ikiye ayırıp bir germanyum kristaline bastırdı. Uçlardan birine verilen zayıf sinyal ötekinden güçlenerek çıkıyordu. William Shockley birkaç hafta içinde daha sağlam bir tasarım geliştirdi.',
          ],
        },
        {
          heading: 'Çalışma ilkesi',
          parts: [
            'Transistör bir musluğa benzer: Uçlarından birine verilen küçük sinyal, öteki iki uç arasındaki çok daha büyük akımı denetler. Bipolar transistörde kolektör akımı, beyz akımının β kazancıyla çarpımına eşittir. Bu kazanç çoğu kez 100 dolayındadır:',
            {
              formula:
                '<msub><mi>I</mi><mi>C</mi></msub><mo>=</mo><mi>β</mi><msub><mi>I</mi><mi>B</mi></msub>',
            },
            "Musluğun tam açık olması 1, kapalı olması 0 anlamına gelir. Yeterince anahtar bir araya geldiğinde, [[Ada Lovelace]]'ın dişli bir makine için düşlediği her şey yapılabilir.",
          ],
        },
        {
          heading: 'Kullanım alanları',
          parts: [
            "Transistör 1952'de işitme cihazlarına girdi; ilk transistörlü cep radyosu ise 1954'te satışa çıktı. Bugün başlıca dört işte kullanılır:",
            {
              list: [
                'Mikrofon ve antenlerden gelen zayıf sinyalleri **yükseltmek**',
                'İşlemcilerin mantık kapılarında **hesap yapmak**',
                'Flaş belleklerde elektrik yükünü hapsederek **bilgi saklamak**',
                '[[Lityum iyon pil|Lityum iyon pilden]] motora giden **gücü denetlemek**',
              ],
            },
            {
              figure: { icons: ['radio', 'musical-notes'], colours: ['#fde68a', '#fb923c'] },
              caption: 'Cep radyoları, müziği oturma odasından sokağa çıkardı.',
            },
          ],
        },
        {
          heading: 'Moore yasası',
          parts: [
            "Gordon Moore, 1965'te bir yongadaki bileşen sayısının her yıl ikiye katlandığını gözlemledi. Sonradan bu süreyi iki yıl olarak güncelledi. Sektör onlarca yıl boyunca aşağı yukarı bu hızı korudu.",
            {
              table: {
                caption: 'Tek yongadaki transistör sayısı',
                head: ['Yıl', 'İşlemci', 'Transistör'],
                rows: [
                  ['1971', 'Intel 4004', '2.300'],
                  ['1978', 'Intel 8086', '29.000'],
                  ['1993', 'Intel Pentium', '3,1 milyon'],
                  ['2020', 'Apple M1', '16 milyar'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Işıkla basılan devreler',
          parts: [
            'Bu anahtarlar tek tek monte edilmez. Devre desenleri, parlatılmış bir silisyum dilimine ışıkla düşürülüp katman katman işlenir; böylece milyarlarcası aynı anda üretilir. Tek bir toz tanesi bile yongayı bozabildiğinden üretim, ameliyathanelerden çok daha temiz odalarda yapılır.',
          ],
        },
      ],
    },
  },
];
