import type { Subject } from '../subject';

export const physics: Subject[] = [
  {
    topic: 'physics',
    picture: { icons: ['flashlight', 'sparkles'], colours: ['#4c1d95', '#160a3a'] },
    en: {
      title: 'Speed of light',
      redirects: ['Lightspeed'],
      description: 'Universal physical constant',
      lead: 'The **speed of light** in a vacuum is a physical constant, equal to 299,792,458 metres per second. It is the highest speed at which anything can travel, enough to circle the Earth seven and a half times in a second. Physicists write it with the letter *c*.',
      facts: [
        ['Symbol', '*c*'],
        ['Exact value', '299,792,458 m/s'],
        ['Moon to Earth', 'About 1.3 seconds'],
        ['Sun to Earth', 'About 8 minutes 20 seconds'],
      ],
      sections: [
        {
          heading: 'A moon that ran late',
          parts: [
            "For centuries, scholars argued over whether light needs any time to travel. In 1676 the Danish astronomer Ole Rømer showed that it does. He had noticed that eclipses of Jupiter's moon Io fell behind schedule while the Earth was moving away from Jupiter. The moon was punctual; its light simply had farther to go.",
          ],
        },
        {
          heading: 'The same for everyone',
          parts: [
            'Chase a train and it seems to slow down. Chase a beam of light and it escapes exactly as fast as before. Albert Einstein made this a starting point of special relativity in 1905. If all observers agree on that speed, they must disagree about time and distance, which is why moving clocks run slow.',
          ],
        },
        {
          heading: 'Looking into the past',
          parts: [
            'Because light takes time to arrive, everything we see is old news. The Sun appears as it was eight minutes ago, and the Andromeda Galaxy as it was about two and a half million years ago. Radio obeys the same limit, so engineers who send a command to [[Voyager 1]] wait roughly two days for the answer.',
          ],
        },
      ],
    },
    tr: {
      title: 'Işık hızı',
      description: 'Evrensel fizik sabiti',
      lead: '**Işık hızı**, boşluktaki değeri saniyede 299.792.458 metre olan bir fiziksel sabittir. Evrende maddenin de bilginin de aşamadığı en yüksek hızdır. Fizikte *c* harfiyle gösterilir.',
      facts: [
        ['Simgesi', '*c*'],
        ['Tam değeri', '299.792.458 m/s'],
        ["Ay'dan Dünya'ya", 'Yaklaşık 1,3 saniye'],
        ["Güneş'ten Dünya'ya", 'Yaklaşık 8 dakika 20 saniye'],
      ],
      sections: [
        {
          heading: 'Geciken uydu',
          parts: [
            "Işığın bir yerden bir yere anında ulaşıp ulaşmadığı yüzyıllar boyunca tartışıldı. Danimarkalı gök bilimci Ole Rømer, 1676'da bu yolculuğun zaman aldığını gösterdi. Rømer, Dünya Jüpiter'den uzaklaştıkça gezegenin uydusu İo'nun tutulmalarının beklenenden daha geç görüldüğünü fark etmişti. Aslında geciken uydu değildi; yalnızca ondan gelen ışığın alması gereken yol her seferinde biraz daha uzuyordu.",
          ],
        },
        {
          heading: 'Herkes için aynı',
          parts: [
            "Bir trenin peşinden giden kişiye tren yavaşlamış gibi gelir. Işık ise ne kadar hızlı kovalanırsa kovalansın hep aynı hızla uzaklaşır. Albert Einstein, 1905'te özel görelilik kuramını kurarken bu ilkeden yola çıktı. Işığın hızı bütün gözlemciler için aynıysa zaman ve uzunluk gözlemciye göre değişmelidir; hareket hâlindeki saatler bu yüzden geri kalır.",
          ],
        },
        {
          heading: 'Geçmişe bakmak',
          parts: [
            'Işığın yolculuğu zaman aldığından gökyüzüne bakan kişi aslında geçmişi görür. Güneş sekiz dakika önceki, Andromeda Gökadası ise yaklaşık iki buçuk milyon yıl önceki hâliyle görünür. Aynı sınır radyo dalgaları için de geçerlidir. Bu nedenle [[Voyager 1]] uzay aracına komut gönderen mühendisler, yanıtı alabilmek için aşağı yukarı iki gün bekler.',
          ],
        },
      ],
    },
  },
  {
    topic: 'physics',
    picture: { icons: ['rainbow', 'sun-behind-rain-cloud'], colours: ['#0e7490', '#0b2f4f'] },
    en: {
      title: 'Rainbow',
      description: 'Optical phenomenon made by water droplets',
      lead: "A **rainbow** is an arc of colour that appears when drops of water bend and reflect sunlight, revealing the hues hidden in white light. It always lies opposite the Sun, about 42 degrees from the shadow of the observer's head. No two people see exactly the same one.",
      sections: [
        {
          heading: 'Inside a drop',
          parts: [
            'Sunlight bends as it enters a raindrop, bounces off the back and bends again on the way out. The [[Speed of light|speed of light]] in water differs slightly for each colour, so each leaves at its own angle. Red reaches the eye from drops on the outside of the arc, and violet from drops on the inside.',
          ],
        },
        {
          heading: 'A flask for a raindrop',
          parts: [
            'In the early fourteenth century, Kamal al-Din al-Farisi in Persia and Theodoric of Freiberg in Europe independently had the same idea. Each used a glass globe full of water as a giant raindrop and traced the rays through it. More than three centuries later, Isaac Newton showed with prisms that white light already contains all the colours.',
          ],
        },
        {
          heading: 'Doubles and circles',
          parts: [
            "Light that bounces twice inside each drop makes a second, fainter bow outside the first, with its colours reversed. The sky between the two looks noticeably dark and is called Alexander's band. Both bows are really parts of circles cut off by the ground; from an aircraft, a lucky passenger can sometimes see the whole ring.",
          ],
        },
      ],
    },
    tr: {
      title: 'Gökkuşağı',
      redirects: ['Ebemkuşağı', 'Alkım'],
      description: 'Su damlalarının oluşturduğu ışık olayı',
      lead: "**Gökkuşağı**, güneş ışığının su damlalarında kırılıp yansımasıyla oluşan ve beyaz ışıkta saklı renkleri ortaya çıkaran yaydır. Her zaman Güneş'in karşı yönünde, gözlemcinin başının gölgesinden yaklaşık 42 derece açıkta belirir. Halk arasında ebemkuşağı ve alkım adlarıyla da bilinir.",
      sections: [
        {
          heading: 'Damlanın içinde',
          parts: [
            'Güneş ışığı yağmur damlasına girerken kırılır, damlanın arka yüzünden yansır ve çıkarken bir kez daha kırılır. Sudaki [[Işık hızı|ışık hızı]] her renk için biraz farklı olduğundan renkler damlayı ayrı açılarla terk eder. Böylece göze kırmızı ışık yayın dış kenarındaki, mor ışık ise iç kenarındaki damlalardan ulaşır; öteki renkler ikisinin arasına dizilir.',
          ],
        },
        {
          heading: 'Cam küredeki yağmur',
          parts: [
            "On dördüncü yüzyılın başlarında İran'da Kemâleddin el-Fârisî ile Avrupa'da Freibergli Theodoric, birbirlerinden habersiz aynı deneyi yaptı. İkisi de su dolu bir cam küreyi dev bir yağmur damlası gibi kullanarak ışınların yolunu izledi. Üç yüzyılı aşkın bir süre sonra Isaac Newton, prizma deneyleriyle bütün renklerin beyaz ışığın içinde zaten bulunduğunu gösterdi.",
          ],
        },
        {
          heading: 'Çift yay ve tam çember',
          parts: [
            'Damlanın içinde iki kez yansıyan ışık, ilk yayın dışında daha soluk ikinci bir yay oluşturur. Bu yayda renklerin sırası terstir. İkisinin arasında kalan koyu şeride İskender kuşağı denir. Her iki yay da aslında yeryüzünün kestiği birer çember parçasıdır; koşullar elverişli olduğunda uçaktan bakan şanslı bir yolcu halkanın tamamını görebilir.',
          ],
        },
      ],
    },
  },
  {
    topic: 'physics',
    picture: { icons: ['magnet', 'paperclip'], colours: ['#fde68a', '#f59e0b'] },
    en: {
      title: 'Magnet',
      description: 'Object that attracts iron',
      lead: 'A **magnet** is an object or material that produces a magnetic field. It has a north and a south pole, and cutting it in half only makes two smaller ones. Magnets are essential to electric motors, loudspeakers and compass needles. In 1600 William Gilbert argued that the Earth itself is one.',
      sections: [
        {
          heading: 'Stones that pull',
          parts: [
            'The first known magnets were lodestones, naturally magnetised lumps of the mineral magnetite. Writers in ancient Greece and China both described their power over iron. The word comes from the place name Magnesia, which belonged to a region of Greece and to two cities in western Anatolia. One of those cities is now Manisa, in Turkey.',
          ],
        },
        {
          heading: 'Why iron responds',
          parts: [
            'Electrons behave like tiny magnets, but in most materials their effects cancel out. In iron, cobalt and nickel, which are neighbours in the [[Periodic table|periodic table]], they line up in patches called domains. Heat destroys this order. Above about 770 degrees Celsius, its Curie temperature, a piece of iron no longer clings to a magnet.',
          ],
        },
        {
          heading: 'Partner of electricity',
          parts: [
            "In 1820 Hans Christian Ørsted saw a compass needle twitch beside a wire carrying a current. Eleven years later Michael Faraday showed the reverse: moving a magnet through a coil makes a current flow. Most of the world's electricity is still generated on that principle, whether the machinery is turned by steam, water or wind.",
          ],
        },
      ],
    },
    tr: {
      title: 'Mıknatıs',
      description: 'Demiri çeken cisim',
      lead: "**Mıknatıs**, manyetik alan oluşturan nesne ya da malzemedir. Kuzey ve güney olmak üzere iki kutbu vardır. Elektrik motorlarının, hoparlörlerin ve pusulaların vazgeçilmez parçasıdır. William Gilbert, 1600 yılında Dünya'nın da dev bir mıknatıs olduğunu savunmuştur.",
      sections: [
        {
          heading: 'Demiri çeken taşlar',
          parts: [
            "Bilinen ilk mıknatıslar, manyetit mineralinin doğada kendiliğinden mıknatıslanmış parçalarıydı. Bu taşların demiri çektiğinden hem Eski Yunan hem de Çin kaynakları söz eder. Sözcüğün kökeni Magnesia yer adına dayanır. Antik Çağ'da Yunanistan'daki bir bölge ile Batı Anadolu'daki iki kent bu adı taşıyordu; o kentlerden biri, Spil Dağı'nın eteğindeki bugünkü Manisa'dır.",
          ],
        },
        {
          heading: 'Demir neden çekilir?',
          parts: [
            'Elektronlar küçük birer mıknatıs gibi davranır, ancak çoğu maddede etkileri birbirini yok eder. [[Periyodik tablo|Periyodik tabloda]] yan yana duran demir, kobalt ve nikelde ise küçük bölgeler hâlinde aynı yöne dizilirler. Isı bu düzeni bozar. Curie sıcaklığı denen yaklaşık 770 santigrat derecenin üzerine kadar ısıtılan bir demir parçası artık mıknatısa yapışmaz.',
          ],
        },
        {
          heading: 'Elektrikle ilişkisi',
          parts: [
            "Hans Christian Ørsted, 1820'de içinden akım geçen bir telin yanındaki pusula iğnesinin saptığını gördü. On bir yıl sonra Michael Faraday bunun tersini gösterdi: Bobinin içinde hareket ettirilen mıknatıs akım doğuruyordu. Türbinleri ister buhar ister su ya da rüzgâr döndürsün, dünyadaki elektriğin büyük bölümü bugün de bu ilkeye dayanılarak üretilir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'physics',
    picture: { icons: ['cat', 'package'], colours: ['#0f766e', '#063a3a'] },
    en: {
      title: "Schrödinger's cat",
      description: 'Thought experiment in quantum mechanics',
      lead: "**Schrödinger's cat** is a thought experiment in which quantum theory seems to leave an animal in a sealed box both alive and dead until someone looks. The Austrian physicist Erwin Schrödinger proposed it in 1935, after an exchange of letters with Albert Einstein. No real animal was involved.",
      sections: [
        {
          heading: 'The box',
          parts: [
            'Imagine a cat shut in a box with a speck of radioactive material, the kind that [[Marie Curie]] studied. If an atom decays within the hour, a detector releases poison; otherwise nothing happens. Quantum mechanics describes the atom as a blend of decayed and undecayed, called a superposition. Taken literally, the blend should include the cat.',
          ],
        },
        {
          heading: 'What it was meant to show',
          parts: [
            'Schrödinger did not believe in half-living cats. He offered the story as a ridiculous case, to show that something was missing from the usual account of measurement. Physicists still disagree about the answer. Some say that measuring selects one outcome, while the many-worlds interpretation holds that both outcomes happen, in separate branches of reality.',
          ],
        },
        {
          heading: 'In the laboratory',
          parts: [
            'Researchers have since placed ions, large molecules and superconducting circuits in superpositions, often nicknamed cat states. They are extremely fragile, because the slightest contact with the surroundings washes out their quantum behaviour, a process called decoherence. Holding it off for long enough to finish a calculation is a central difficulty in building a quantum computer.',
          ],
        },
      ],
    },
    tr: {
      title: "Schrödinger'in kedisi",
      description: 'Kuantum mekaniğinde bir düşünce deneyi',
      lead: "**Schrödinger'in kedisi**, kapalı kutudaki bir hayvanın kuantum kuramına göre aynı anda hem canlı hem ölü sayılabildiği ünlü düşünce deneyidir. Avusturyalı fizikçi Erwin Schrödinger tarafından, Albert Einstein ile yazışmalarının ardından 1935'te ortaya atılmıştır. Deneyde gerçek bir hayvan kullanılmamıştır.",
      sections: [
        {
          heading: 'Kutu',
          parts: [
            "Bir kedinin, [[Marie Curie]]'nin incelediği türden az miktarda radyoaktif maddeyle birlikte kutuya kapatıldığı düşünülür. Bir saat içinde atomlardan biri bozunursa sayaç zehri serbest bırakacak, bozunmazsa hiçbir şey olmayacaktır. Kuantum mekaniği atomu, bozunmuş ve bozunmamış durumların üst üste binmesiyle, yani süperpozisyonla tanımlar. Kuram harfiyen uygulanırsa aynı tanımın kediyi de kapsaması gerekir.",
          ],
        },
        {
          heading: 'Deneyin amacı',
          parts: [
            'Schrödinger yarı canlı kedilere inanmıyordu. Bu gülünç örnekle, ölçüm konusundaki yerleşik açıklamada bir eksiklik bulunduğunu göstermek istemişti. Fizikçiler sorunun yanıtı üzerinde bugün de uzlaşmış değildir. Kimilerine göre ölçüm, olası sonuçlardan yalnızca birini gerçek kılar. Çoklu dünyalar yorumuna göre ise iki sonuç da gerçekliğin birbirinden ayrılan dallarında ayrı ayrı yaşanır.',
          ],
        },
        {
          heading: 'Laboratuvarda',
          parts: [
            'Araştırmacılar o günden bu yana iyonları, büyük molekülleri ve süperiletken devreleri süperpozisyona sokmayı başardı. Çoğu kez kedi durumu diye anılan bu durumlar son derece kırılgandır; çevreyle en küçük etkileşim bile kuantum davranışını siler. Bu bozulmayı hesap bitene kadar geciktirebilmek, kuantum bilgisayarı yapmanın önündeki en büyük güçlüklerden biri olarak kabul edilir.',
          ],
        },
      ],
    },
  },
];
