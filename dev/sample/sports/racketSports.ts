import type { Subject } from '../subject';

export const racketSports: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['ping-pong', 'dove'], colours: ['#48cae4', '#0353a4'] },
    en: {
      title: 'Table tennis',
      redirects: ['Ping-pong'],
      description: 'Racket sport played on a table',
      lead: '**Table tennis** is a racket sport played on a table divided by a net. It began as an after-dinner game in Victorian England, and later played a key part in bringing China and America together. Its hollow ball is 40 millimetres across and weighs only 2.7 grams. It has been an Olympic sport since 1988.',
      sections: [
        {
          heading: 'From the dining room',
          parts: [
            'As lawn tennis became fashionable in the years after the first [[Wimbledon Championships|Wimbledon]], families improvised an indoor version. A row of books is said to have served as the net, with cigar-box lids for bats. The light celluloid ball arrived around 1900 and set off a craze, under a name that imitated its sound: ping-pong.',
          ],
        },
        {
          heading: 'Spin',
          parts: [
            'Bats faced with sponge and rubber transformed the game in the 1950s. A brushing stroke can now set the ball turning more than a hundred times a second, so that it dips, swerves and kicks off the table. The two faces of a bat must differ in colour, to let an opponent see which rubber was used.',
          ],
        },
        {
          heading: 'Ping-pong diplomacy',
          parts: [
            "At the 1971 world championships in Japan, the American player Glenn Cowan boarded the Chinese team's bus, and the champion Zhuang Zedong greeted him with a gift. Their countries had barely spoken for two decades. Within days the American team was invited to China, and President Nixon made his own visit the following year.",
          ],
        },
      ],
    },
    tr: {
      title: 'Masa tenisi',
      redirects: ['Pinpon'],
      description: 'Masa üzerinde oynanan raket sporu',
      lead: "**Masa tenisi**, fileyle ikiye bölünmüş bir masada oynanan raket sporudur. Bir salon eğlencesi olarak doğan spor, Çin ile Amerika'nın yakınlaşmasında önemli rol oynamıştır. 1988'den beri olimpiyatlarda yer almaktadır.",
      sections: [
        {
          heading: 'Yemek odasından salonlara',
          parts: [
            'İlk [[Wimbledon Tenis Turnuvası|Wimbledon]] turnuvasının ardından çim tenisi moda olunca aileler oyunu evin içine taşıdı. Anlatıldığına göre file yerine kitaplar dizilir, raket olarak puro kutusu kapakları kullanılırdı. 1900 dolaylarında hafif selüloit topun gelmesiyle oyun, çıkardığı sesten aldığı pinpon adıyla hızla yayıldı.',
          ],
        },
        {
          heading: 'Falso',
          parts: [
            "Sünger ve lastik kaplı raketler 1950'lerde oyunu baştan aşağı değiştirdi. Sıyırarak yapılan bir vuruş, topu saniyede yüz turdan fazla döndürebilir; top havada dalar, kavis çizer ve masadan beklenmedik biçimde seker. Rakip hangi lastikle vurulduğunu görebilsin diye raketin iki yüzü farklı renkte olmak zorundadır.",
          ],
        },
        {
          heading: 'Pinpon diplomasisi',
          parts: [
            "1971'de Japonya'daki dünya şampiyonasında Amerikalı oyuncu Glenn Cowan, Çin takımının otobüsüne bindi; şampiyon Zhuang Zedong onu bir armağanla karşıladı. İki ülke yirmi yıldır neredeyse hiç görüşmüyordu. Birkaç gün içinde Amerikan takımı Çin'e davet edildi, ertesi yıl da Başkan Nixon ülkeyi ziyaret etti.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['tennis', 'strawberry', 'trophy'], colours: ['#6f3fa8', '#24104a'] },
    en: {
      title: 'Wimbledon Championships',
      redirects: ['Wimbledon'],
      description: 'Tennis tournament held in London',
      lead: "The **Wimbledon Championships** are the world's oldest tennis tournament, known for grass courts, all-white clothing and strawberries with cream. The first was held in London in 1877, with 22 players. It is the only one of the four Grand Slam events still played on grass.",
      sections: [
        {
          heading: 'The lawns',
          parts: [
            'The courts are sown with perennial ryegrass and mown to exactly eight millimetres during the tournament. The ball skids low and fast on them, which rewards a strong serve. To keep pigeons away, a hawk is flown over the grounds early in the morning. Centre Court has had a folding roof against the rain since 2009.',
          ],
        },
        {
          heading: 'The longest match',
          parts: [
            'In 2010 John Isner and Nicolas Mahut played a first-round match that lasted eleven hours and five minutes, spread over three days. A top runner needs about a fifth of that time for a [[Marathon|marathon]]. Isner took the final set by 70 games to 68. A deciding tie-break now makes such a score impossible.',
          ],
        },
        {
          heading: 'Champions',
          parts: [
            "Martina Navratilova won the singles title nine times, and Roger Federer eight. Boris Becker was an unseeded seventeen-year-old when he won in 1985, but Lottie Dod had been younger still, only fifteen, in 1887. The women's champion lifts a silver dish, and the men's a gilded cup topped, for no certain reason, by a pineapple.",
          ],
        },
      ],
    },
    tr: {
      title: 'Wimbledon Tenis Turnuvası',
      redirects: ['Wimbledon'],
      description: "Londra'da düzenlenen tenis turnuvası",
      lead: "**Wimbledon Tenis Turnuvası**, çim kortları, bembeyaz giysileri ve kremalı çileğiyle tanınan, dört Grand Slam şampiyonasının en eskisidir. İlki 1877'de Londra'da 22 oyuncuyla yapılmıştır. Bu dört şampiyonadan yalnızca Wimbledon hâlâ çimde oynanır.",
      sections: [
        {
          heading: 'Çim kortlar',
          parts: [
            "Kortlara çok yıllık İngiliz çimi ekilir ve çimler turnuva boyunca tam sekiz milimetre yüksekliğinde biçilir. Top bu zeminde alçak ve hızlı sektiği için güçlü servis atanlar avantajlıdır. Güvercinleri uzak tutmak amacıyla sabahları tesisin üzerinde bir şahin uçurulur. Merkez Kort'un 2009'dan beri açılır kapanır bir çatısı vardır.",
          ],
        },
        {
          heading: 'En uzun maç',
          parts: [
            "John Isner ile Nicolas Mahut arasında 2010'da oynanan ilk tur maçı üç güne yayıldı ve on bir saat beş dakika sürdü. Bu, iyi bir atletin [[Maraton|maraton]] derecesinin yaklaşık beş katıdır. Isner son seti 70-68 kazandı. Artık son sette de tie-break oynandığından böyle bir skor olanaksızdır.",
          ],
        },
        {
          heading: 'Şampiyonlar',
          parts: [
            "Teklerde Martina Navratilova dokuz, Roger Federer sekiz kez şampiyon olmuştur. Boris Becker 1985'te seribaşı olmadan kazandığında on yedi, Lottie Dod ise 1887'de yalnızca on beş yaşındaydı. Kadınlar şampiyonu gümüş bir tabak, erkekler şampiyonu da yaldızlı bir kupa kaldırır. Kupanın tepesinde neden bir ananas bulunduğu tam olarak bilinmez.",
          ],
        },
      ],
    },
  },
];
