import type { Subject } from '../subject';

/** The offset is handed in because Turkish writes it with a decimal comma. */
const momentMagnitude = (offset: string): string =>
  `<msub><mi>M</mi><mi>w</mi></msub><mo>=</mo><mfrac><mn>2</mn><mn>3</mn></mfrac><mo>(</mo><msub><mi>log</mi><mn>10</mn></msub><msub><mi>M</mi><mn>0</mn></msub><mo>−</mo><mn>${offset}</mn><mo>)</mo>`;

export const geology: Subject[] = [
  {
    topic: 'earth-and-environment',
    picture: { icons: ['globe-showing-europe-africa', 'rock'], colours: ['#f6b352', '#8c2f1b'] },
    en: {
      title: 'Earthquake',
      redirects: ['Quake'],
      description: 'Sudden shaking of the ground',
      lead: 'An **earthquake** is a sudden shaking of the ground that releases, in seconds, strain that rocks may have been storing for centuries. Instruments can detect about 500,000 a year, most of them too weak to feel. Their waves have revealed much of what is known about the inside of the planet.',
      facts: [
        ['Usual cause', 'Slip on a fault'],
        ['Studied by', 'Seismology'],
        ['Recorded with', 'Seismometer'],
        ['Largest measured', 'Magnitude 9.5, Chile, 1960'],
      ],
      sections: [
        {
          heading: 'Causes',
          parts: [
            "The Earth's outer shell is broken into plates that move about as fast as fingernails grow. Friction locks their edges together, so the rock slowly bends until it slips along a fault and springs back. Smaller tremors are also caused by magma moving under a [[Volcano|volcano]], and sometimes by mining or the filling of reservoirs.",
            {
              figure: {
                icons: ['globe-showing-asia-australia', 'volcano'],
                colours: ['#3b1f4a', '#120c24'],
              },
              caption: 'Most large earthquakes strike around the rim of the Pacific.',
            },
          ],
        },
        {
          heading: 'Seismic waves',
          parts: [
            'The energy spreads out in three main kinds of wave. The gap between their arrivals tells a station how far away the source is.',
            {
              list: [
                '**P waves** squeeze and stretch the rock, and arrive first.',
                '**S waves** shake it from side to side and cannot cross the liquid outer core.',
                '**Surface waves** come last and often do the most damage.',
              ],
            },
          ],
        },
        {
          heading: 'Magnitude',
          parts: [
            'Size is given on the moment magnitude scale. It starts from the seismic moment, in newton-metres, which multiplies the area that broke, the distance it slipped and the stiffness of the rock:',
            { formula: momentMagnitude('9.1') },
            'One step up the scale means about 32 times as much energy, and two steps mean a thousand times as much.',
          ],
        },
        {
          heading: 'The largest measured',
          parts: [
            {
              table: {
                caption: 'Four of the largest earthquakes since 1900',
                head: ['Year', 'Place', 'Magnitude'],
                rows: [
                  ['1960', 'Valdivia, Chile', '9.5'],
                  ['1964', 'Alaska, United States', '9.2'],
                  ['2004', 'Sumatra, Indonesia', '9.1–9.3'],
                  ['2011', 'Tōhoku, Japan', '9.0–9.1'],
                ],
              },
            },
          ],
        },
        {
          heading: 'In Anatolia',
          parts: [
            'Most of Turkey sits on a small plate that moves westwards by about two centimetres a year, caught between Arabia and Eurasia. It slides along two great faults. The North Anatolian Fault broke in a westward series from Erzincan in 1939 to İzmit in 1999, and the East Anatolian Fault ruptured in February 2023.',
          ],
        },
        {
          heading: 'Living with earthquakes',
          parts: [
            'Nobody can predict the day of an earthquake, but buildings can be made to survive one. Some stand on bearings that let the ground move beneath them. Warning systems detect the first waves and gain a few seconds in which to stop trains. Indoors, the usual advice is to drop, take cover and hold on.',
            {
              figure: {
                icons: ['backpack', 'flashlight', 'radio'],
                colours: ['#d7f2ee', '#4aa8a0'],
              },
              caption: 'An emergency bag holds water, a torch, a whistle and a radio.',
            },
          ],
        },
      ],
    },
    tr: {
      title: 'Deprem',
      redirects: ['Zelzele', 'Yer sarsıntısı'],
      description: 'Yer kabuğunun ani sarsılması',
      lead: '**Deprem**, kayaçlarda kimi zaman yüzyıllar boyunca biriken gerilmenin saniyeler içinde boşalmasıyla yerin ansızın sarsılmasıdır. Her yıl aygıtlarla saptanabilecek yaklaşık 500.000 deprem olur; bunların çoğu hissedilmez. Gezegenin iç yapısına ilişkin bilgilerin büyük bölümü deprem dalgalarından elde edilmiştir.',
      facts: [
        ['Başlıca nedeni', 'Fay üzerinde kayma'],
        ['Bilim dalı', 'Sismoloji'],
        ['Ölçüm aygıtı', 'Sismometre'],
        ['Ölçülen en büyüğü', '9,5 (Şili, 1960)'],
      ],
      sections: [
        {
          heading: 'Nedenleri',
          parts: [
            "Dünya'nın dış katmanı, aşağı yukarı tırnak uzama hızında hareket eden levhalardan oluşur. Sürtünme levhaların kenarlarını kilitler; yavaş yavaş bükülen kayaçlar sonunda bir fay boyunca aniden kayar. Bir [[Yanardağ|yanardağın]] altında ilerleyen magma, madencilik ya da baraj göllerinin dolması da daha küçük sarsıntılara yol açabilir.",
            {
              figure: {
                icons: ['globe-showing-asia-australia', 'volcano'],
                colours: ['#3b1f4a', '#120c24'],
              },
              caption: "Büyük depremlerin çoğu Büyük Okyanus'u çevreleyen kuşakta olur.",
            },
          ],
        },
        {
          heading: 'Sismik dalgalar',
          parts: [
            'Enerji başlıca üç tür dalgayla yayılır. Dalgaların varış zamanları arasındaki fark, odağın istasyona uzaklığını verir.',
            {
              list: [
                '**P dalgaları** kayacı sıkıştırıp gevşetir ve ilk önce ulaşır.',
                '**S dalgaları** kayacı iki yana sallar, sıvı dış çekirdekten geçemez.',
                '**Yüzey dalgaları** en son gelir ve çoğu kez en büyük hasarı verir.',
              ],
            },
          ],
        },
        {
          heading: 'Büyüklük',
          parts: [
            'Depremler moment büyüklüğü ölçeğiyle karşılaştırılır. Hesabın temeli, kırılan alanın, kayma miktarının ve kayacın rijitliğinin çarpımı olan, newton metre cinsinden sismik momenttir:',
            { formula: momentMagnitude('9,1') },
            'Ölçekte bir birimlik artış yaklaşık 32 kat, iki birimlik artış ise bin kat enerji demektir.',
          ],
        },
        {
          heading: 'Ölçülen en büyük depremler',
          parts: [
            {
              table: {
                caption: "1900'den bu yana en büyük depremlerden dördü",
                head: ['Yıl', 'Yer', 'Büyüklük'],
                rows: [
                  ['1960', 'Valdivia, Şili', '9,5'],
                  ['1964', 'Alaska, ABD', '9,2'],
                  ['2004', 'Sumatra, Endonezya', '9,1-9,3'],
                  ['2011', 'Tōhoku, Japonya', '9,0-9,1'],
                ],
              },
            },
          ],
        },
        {
          heading: "Anadolu'da",
          parts: [
            "Türkiye'nin büyük bölümü, Arabistan ile Avrasya arasında sıkışarak yılda yaklaşık iki santimetre batıya kayan Anadolu levhasının üzerindedir. Bu hareket iki büyük fay boyunca gerçekleşir. Kuzey Anadolu Fayı, 1939'da Erzincan'dan 1999'da İzmit'e doğru ilerleyen bir dizi depremle; Doğu Anadolu Fayı ise Şubat 2023'te kırılmıştır.",
          ],
        },
        {
          heading: 'Depremle yaşamak',
          parts: [
            'Depremin hangi gün olacağı bilinemez, ancak binalar sarsıntıya dayanacak biçimde yapılabilir. Bazı yapılar, zeminin hareketini üst katlara azaltarak ileten yalıtıcıların üzerine oturtulur. Erken uyarı sistemleri ilk dalgaları algılayıp trenleri durdurmak için birkaç saniye kazandırır. Bina içindekilere önerilen davranış ise çök, kapan, tutun hareketidir.',
            {
              figure: {
                icons: ['backpack', 'flashlight', 'radio'],
                colours: ['#d7f2ee', '#4aa8a0'],
              },
              caption: 'Afet çantasında su, el feneri, düdük ve radyo bulunur.',
            },
          ],
        },
      ],
    },
  },
  {
    topic: 'earth-and-environment',
    picture: { icons: ['volcano'], colours: ['#ffd29d', '#b5446e'] },
    en: {
      title: 'Volcano',
      description: "Opening where magma reaches a planet's surface",
      lead: "A **volcano** is an opening through which molten rock escapes from inside a planet, able to build new islands and to cool the whole world's climate. On Earth, some 40 to 50 are in the course of an eruption at any time. Far more lava pours out unseen along the ridges of the ocean floor.",
      sections: [
        {
          heading: 'Quiet and violent',
          parts: [
            'Runny magma lets its gas escape easily and spreads into broad, gentle mountains like those of Hawaii. Sticky magma traps the gas until it bursts out, much as a shaken bottle does. Such explosions can bury whole regions in ash, which hardens into the kind of soft rock that is seen in [[Cappadocia]].',
          ],
        },
        {
          heading: 'The year without a summer',
          parts: [
            'In 1815 Mount Tambora in Indonesia threw so much sulphur into the upper air that it dimmed the sunlight around the globe. The next year snow fell on New England in June and harvests failed in Europe. Kept indoors by the rain beside Lake Geneva, the young Mary Shelley began to write *Frankenstein*.',
          ],
        },
        {
          heading: 'Good neighbours',
          parts: [
            'Hundreds of millions of people live near volcanoes, partly because weathered ash makes excellent soil. Vineyards climb the slopes of Etna, and rice fields surround the peaks of Java. The heat is useful too. In Iceland, hot water from underground warms about nine homes in ten, as well as greenhouses and open-air swimming pools.',
          ],
        },
      ],
    },
    tr: {
      title: 'Yanardağ',
      redirects: ['Volkan'],
      description: 'Magmanın yeryüzüne çıktığı yer şekli',
      lead: '**Yanardağ**, erimiş kayaçların yüzeye çıktığı, yeni adalar oluşturabilen ve bütün dünyanın iklimini soğutabilen bir yer şeklidir. Yeryüzünde herhangi bir anda 40 ila 50 kadarı püskürme dönemindedir. Lavın çok daha fazlası ise okyanus tabanındaki sırtlarda, gözlerden uzakta çıkar.',
      sections: [
        {
          heading: 'Püskürme biçimleri',
          parts: [
            "Akışkan magma, içindeki gazı kolayca salar ve yayılarak Hawaii'dekiler gibi geniş, yayvan dağlar oluşturur. Koyu kıvamlı magma ise gazı hapseder ve çalkalanmış bir gazoz şişesi gibi patlar. Böyle patlamalar koca bölgeleri külle örtebilir; kül zamanla sertleşerek [[Kapadokya|Kapadokya'da]] görülen yumuşak tüfe dönüşür.",
          ],
        },
        {
          heading: 'Yazsız yıl',
          parts: [
            "Endonezya'daki Tambora 1815'te atmosferin üst katmanlarına öyle çok kükürt püskürttü ki güneş ışığı bütün dünyada zayıfladı. Ertesi yıl ABD'nin kuzeydoğusuna haziranda kar yağdı, Avrupa'da ürün alınamadı. Cenevre Gölü kıyısında yağmur yüzünden eve kapanan genç Mary Shelley, *Frankenstein* romanını yazmaya o yaz başladı.",
          ],
        },
        {
          heading: 'Yararları',
          parts: [
            "Yüz milyonlarca insan yanardağların yakınında yaşar; bunun bir nedeni, ayrışan külün çok verimli toprak oluşturmasıdır. Etna'nın yamaçları bağlarla, Cava'daki dorukların çevresi çeltik tarlalarıyla kaplıdır. Yer altındaki ısıdan da yararlanılır: İzlanda'da yaklaşık her on evden dokuzu, seralar ve açık havuzlar jeotermal suyla ısıtılır.",
          ],
        },
      ],
    },
  },
];
