import type { Subject } from '../subject';

export const antiquity: Subject[] = [
  {
    topic: 'history',
    picture: { icons: ['coin', 'lion', 'crown'], colours: ['#7e22ce', '#3b0764'] },
    en: {
      title: 'Lydia',
      redirects: ['Lydian Kingdom'],
      description: 'Iron Age kingdom in western Anatolia',
      lead: "**Lydia** was a kingdom in western Anatolia that is credited with striking the world's first coins, and whose last king became a byword for wealth. The coins appeared before 600 BC. Its capital, Sardis, lay in what is now the Turkish province of Manisa.",
      facts: [
        ['Capital', 'Sardis'],
        ['Language', 'Lydian'],
        ['Last king', 'Croesus'],
        ['Conquered', 'About 546 BC, by Persia'],
      ],
      sections: [
        {
          heading: 'Money from a river',
          parts: [
            "The stream that ran through Sardis carried grains of gold, left there, said legend, when King Midas washed away his golden touch. The Lydians made small lumps of electrum, a mixture of gold and silver, in standard weights and stamped them with a lion's head. The idea spread quickly to the Greek cities along the coast.",
          ],
        },
        {
          heading: 'As rich as Croesus',
          parts: [
            'King Croesus introduced separate coins of refined gold and silver, and sent dazzling gifts to Greek temples. According to Herodotus, he asked the oracle at Delphi whether he should attack Persia, and was told that if he did, he would destroy a great empire. He marched, and the empire that fell was his own.',
          ],
        },
        {
          heading: 'Sardis afterwards',
          parts: [
            'Under Persian rule, Sardis became the western end of the Royal Road, whose mounted couriers crossed lands later travelled by the caravans of the [[Silk Road]]. The city flourished again under the Romans. Visitors today can see a temple of Artemis, a grand gymnasium and a synagogue, with the burial mounds of Lydian kings across the plain.',
          ],
        },
      ],
    },
    tr: {
      title: 'Lidya',
      redirects: ['Lidya Krallığı'],
      description: "Batı Anadolu'da Demir Çağı krallığı",
      lead: "**Lidya**, tarihteki ilk madenî parayı bastığı kabul edilen ve son kralının zenginliği dillere destan olan Batı Anadolu krallığıdır. İlk sikkeler MÖ 600'den önce ortaya çıkmıştır. Başkenti Sardes, bugün Manisa'nın Salihli ilçesi sınırları içindedir.",
      facts: [
        ['Başkenti', 'Sardes'],
        ['Dili', 'Lidce'],
        ['Son kralı', 'Kroisos'],
        ['Yıkılışı', 'MÖ 546 dolayları, Pers istilası'],
      ],
      sections: [
        {
          heading: 'Irmaktan gelen para',
          parts: [
            "Sardes'in içinden geçen Paktalos Çayı altın tanecikleri taşırdı. Söylenceye göre bu altın, dokunduğu her şeyi altına çeviren Kral Midas'ın burada yıkanmasından kalmıştı. Lidyalılar, altın ile gümüşün karışımı olan elektrumdan belirli ağırlıkta parçalar hazırlayıp üzerlerine aslan başı damgası vurdu. Bu buluş kısa sürede Ege kıyısındaki Yunan kentlerine, zamanla da bütün Akdeniz'e yayıldı.",
          ],
        },
        {
          heading: "Kroisos'un serveti",
          parts: [
            "Türkçede Karun adıyla da anılan Kral Kroisos, arıtılmış altından ve gümüşten ayrı ayrı sikkeler bastırdı, Yunan tapınaklarına göz kamaştırıcı armağanlar gönderdi. Herodot'un anlattığına göre Perslere saldırıp saldırmaması gerektiğini Delfi kâhinine sordu ve saldırırsa büyük bir imparatorluğu yıkacağı yanıtını aldı. Bunun üzerine ordusuyla Kızılırmak'ı geçti. Kehanet doğru çıkmıştı, ancak yıkılan imparatorluk Perslerinki değil, kendi imparatorluğu oldu.",
          ],
        },
        {
          heading: "Lidya'dan sonra Sardes",
          parts: [
            "Pers egemenliğinde Sardes, Kral Yolu'nun batı ucu oldu. Bu yolun atlı ulakları, sonraları [[İpek Yolu]] kervanlarının da geçeceği toprakları aşıyordu. Kent, Roma döneminde yeniden parladı. Bugün ören yerinde Artemis Tapınağı, görkemli bir gymnasion ve bir sinagog gezilebilir. Ovanın karşı yakasındaki Bintepeler'de ise Lidya krallarının ve soylularının yığma mezar tepeleri yükselir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: { icons: ['scroll', 'classical-building', 'books'], colours: ['#0f766e', '#134e4a'] },
    en: {
      title: 'Library of Alexandria',
      description: 'Great library of the ancient world',
      lead: 'The **Library of Alexandria** was an ancient centre of learning in Egypt whose royal founders set out to collect every book in the world. It took shape under the Ptolemies in the third century BC. Estimates of its holdings range from 40,000 to several hundred thousand scrolls.',
      sections: [
        {
          heading: 'Books from the ships',
          parts: [
            'The kings sent buyers to the book markets of Athens and Rhodes, and used rougher methods too. According to the physician Galen, books found on ships in the harbour were taken away and copied, and the owners got the copies. The poet Callimachus sorted Greek literature by subject and author in a catalogue that itself filled 120 scrolls.',
          ],
        },
        {
          heading: 'Measuring the Earth',
          parts: [
            "Scholars at the library enjoyed salaries, free meals and time to argue. One chief librarian, Eratosthenes, compared the midsummer shadow at Alexandria with the lack of one at Syene, far to the south. The difference was a fiftieth of a circle, so he multiplied the distance by fifty and obtained a good estimate of the Earth's circumference.",
          ],
        },
        {
          heading: 'A slow ending',
          parts: [
            "No single blaze destroyed the library. Scholars were expelled in 145 BC, scrolls burned during Julius Caesar's campaign in 48 BC, and support dwindled under Roman rule. Papyrus decays unless it is recopied, so neglect did the rest. The [[Rosetta Stone]], carved under the same dynasty, has survived, but even the library's exact site is unknown.",
          ],
        },
      ],
    },
    tr: {
      title: 'İskenderiye Kütüphanesi',
      description: "Antik Çağ'ın büyük kütüphanesi",
      lead: '**İskenderiye Kütüphanesi**, Mısır krallarının dünyadaki bütün kitapları bir araya getirme amacıyla kurduğu Antik Çağ bilim merkezidir. MÖ 3. yüzyılda Ptolemaios Hanedanı döneminde oluşturulmuştur. Barındırdığı ruloların sayısına ilişkin tahminler 40 bin ile birkaç yüz bin arasında değişir.',
      sections: [
        {
          heading: 'Gemilerden gelen kitaplar',
          parts: [
            "Krallar Atina ve Rodos'taki kitap pazarlarına alıcılar gönderiyor, kimi zaman daha sert yollara da başvuruyordu. Bergamalı hekim Galen'in aktardığına göre limana giren gemilerdeki kitaplara el konur, bunlar kopyalanır ve sahiplerine asılları değil kopyaları verilirdi. Şair Kallimakhos'un Yunan yazınını türlere ve yazarlara göre sınıflandırdığı katalog bile tek başına 120 rulo tutuyordu.",
          ],
        },
        {
          heading: "Dünya'yı ölçmek",
          parts: [
            "Kütüphanedeki bilginlerin maaşı, yemeği ve tartışacak bol zamanı vardı. Başkütüphanecilerden Eratosthenes, yaz gündönümünde öğle vakti İskenderiye'de gölge oluşurken çok daha güneydeki Syene'de oluşmadığından yola çıktı. Aradaki açı farkı bir çemberin ellide biriydi. İki kent arasındaki uzaklığı elliyle çarptı ve böylece Mısır'dan hiç çıkmadan Dünya'nın çevresini gerçeğe oldukça yakın biçimde hesapladı.",
          ],
        },
        {
          heading: 'Yavaş gelen son',
          parts: [
            "Kütüphane, sanıldığı gibi tek bir yangınla yok olmadı. MÖ 145'te bilginler kentten sürüldü, MÖ 48'de Jül Sezar'ın seferi sırasında ruloların bir bölümü yandı, Roma döneminde de destek azaldı. Yeniden kopyalanmayan papirüsler zamanla çürüdü. Aynı hanedan döneminde yazılan [[Rosetta Taşı]] günümüze ulaştığı hâlde kütüphanenin kentin tam olarak neresinde bulunduğu bile bilinmemektedir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: {
      icons: ['magnifying-glass-tilted-left', 'rock', 'owl'],
      colours: ['#fde68a', '#d97706'],
    },
    en: {
      title: 'Rosetta Stone',
      description: 'Inscription that unlocked Egyptian hieroglyphs',
      lead: 'The **Rosetta Stone** is a slab of dark rock carved with one decree in three scripts. It was inscribed in 196 BC and found by French soldiers in 1799. It is famous for giving scholars the key to Egyptian hieroglyphs, which nobody had been able to read for about 1,400 years.',
      facts: [
        ['Material', 'Granodiorite'],
        ['Weight', 'About 760 kg'],
        ['Scripts', 'Hieroglyphic, Demotic, Greek'],
        ['Kept at', 'British Museum, London'],
      ],
      sections: [
        {
          heading: 'What it says',
          parts: [
            'The text is an official vote of thanks. A council of priests praises the young King Ptolemy V, whose family founded the [[Library of Alexandria]], for cutting taxes and supporting the temples. Its last lines order the decree to be displayed in sacred, everyday and Greek writing, which told scholars that all three passages say the same thing.',
          ],
        },
        {
          heading: 'Cracking the code',
          parts: [
            'Thomas Young, an English physician, worked out that signs inside oval frames spelled the name Ptolemy. The breakthrough came in 1822 from Jean-François Champollion, who compared royal names from several monuments. His knowledge of Coptic, a late form of Egyptian, helped him to show that hieroglyphs record sounds as well as ideas. An owl, for instance, is *m*.',
          ],
        },
        {
          heading: 'From wall to museum',
          parts: [
            'The stone had been reused as building material in a fort near Rashid, or Rosetta, in the Nile Delta. It passed to Britain after the French defeat in Egypt and has been in the British Museum since 1802. Egyptian archaeologists have called for its return. Its name has come to mean any clue that unlocks a whole field.',
          ],
        },
      ],
    },
    tr: {
      title: 'Rosetta Taşı',
      redirects: ['Reşid Taşı'],
      description: 'Hiyerogliflerin çözülmesini sağlayan yazıt',
      lead: "**Rosetta Taşı**, üzerine aynı kararname üç ayrı yazıyla kazınmış bir taş levhadır. MÖ 196'da yazılmış ve 1799'da Fransız askerlerince bulunmuştur. Yaklaşık 1.400 yıldır kimsenin okuyamadığı Mısır hiyerogliflerinin çözülmesini sağlamasıyla ünlüdür.",
      facts: [
        ['Malzemesi', 'Granodiyorit'],
        ['Ağırlığı', 'Yaklaşık 760 kg'],
        ['Yazıları', 'Hiyeroglif, Demotik, Yunan'],
        ['Bulunduğu müze', 'British Museum, Londra'],
      ],
      sections: [
        {
          heading: 'Taşta ne yazıyor?',
          parts: [
            "Metin resmî bir teşekkür belgesidir. Bir rahipler kurulu, ataları [[İskenderiye Kütüphanesi]]'ni kurmuş olan genç kral V. Ptolemaios'u vergileri azalttığı ve tapınakları desteklediği için över. Son satırlarda kararın kutsal yazıyla, halk yazısıyla ve Yunan yazısıyla taşa kazınması buyrulur. Araştırmacılar, taştaki üç bölümün aynı şeyi anlattığını Yunanca metindeki bu cümle sayesinde anlamıştır.",
          ],
        },
        {
          heading: 'Yazının çözülmesi',
          parts: [
            "İngiliz hekim Thomas Young, oval çerçeveler içindeki işaretlerin Ptolemaios adını verdiğini saptadı. Asıl büyük adımı ise 1822'de, farklı anıtlardaki kral adlarını karşılaştıran Jean-François Champollion attı. Eski Mısır dilinin son evresi olan Kıpticeyi iyi bilen Champollion, hiyerogliflerin yalnızca kavramları değil sesleri de gösterdiğini kanıtladı. Örneğin baykuş resmi *m* sesinin karşılığı olarak kullanılıyordu.",
          ],
        },
        {
          heading: 'Kale duvarından müzeye',
          parts: [
            "Taş, Nil Deltası'nda Avrupalıların Rosetta dediği Reşid kenti yakınlarındaki bir kalede yapı malzemesi olarak kullanılmıştı. Fransızların Mısır'da yenilmesinin ardından İngilizlerin eline geçti ve 1802'de British Museum'a konuldu. Mısırlı arkeologlar eserin ülkesine geri verilmesini istemektedir. Taşın adı bugün, bütün bir bilgi alanının kapısını açan ipuçları için benzetme olarak da kullanılır.",
          ],
        },
      ],
    },
  },
];
