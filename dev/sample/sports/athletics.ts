import type { Subject } from '../subject';

/** The exponent is handed in because Turkish writes it with a decimal comma. */
const riegelFormula = (exponent: string): string =>
  `<msub><mi>T</mi><mn>2</mn></msub><mo>=</mo><msub><mi>T</mi><mn>1</mn></msub><mo>×</mo><msup><mrow><mo>(</mo><mfrac><msub><mi>D</mi><mn>2</mn></msub><msub><mi>D</mi><mn>1</mn></msub></mfrac><mo>)</mo></mrow><mn>${exponent}</mn></msup>`;

export const athletics: Subject[] = [
  {
    topic: 'sports',
    picture: {
      icons: ['running-shoe', 'stopwatch', 'sports-medal'],
      colours: ['#ffd23f', '#ee6c2b'],
    },
    en: {
      title: 'Marathon',
      redirects: ['Marathon race'],
      description: 'Running race of 42.195 kilometres',
      lead: 'The **marathon** is a road race of 42.195 kilometres, inspired by the legend of a Greek messenger who ran to Athens with news of a victory. It was created for the first modern Olympics in 1896. The largest city races now draw more than 50,000 runners each.',
      facts: [
        ['Distance', '42.195 km'],
        ['Surface', 'Road'],
        ['Olympic since', '1896 (men), 1984 (women)'],
        ['Oldest annual race', 'Boston, since 1897'],
      ],
      sections: [
        {
          heading: 'The legend',
          parts: [
            'In 490 BC the Athenians defeated a Persian army on the plain of Marathon. Writers centuries later told of a runner who carried the news to the city and fell dead. No such race was held at the [[Ancient Olympic Games|ancient Olympics]]. It was the idea of a French scholar, Michel Bréal, and its first Olympic winner was a Greek water carrier.',
            {
              figure: {
                icons: ['person-running', 'classical-building'],
                colours: ['#cdeffd', '#4a90c2'],
              },
              caption: 'The road from Marathon to Athens is about 40 kilometres long.',
            },
          ],
        },
        {
          heading: 'An odd distance',
          parts: [
            'Early races were roughly 40 kilometres, depending on the road. For the London Olympics of 1908, the course ran from Windsor Castle to a finish in front of the royal box, which came to 26 miles and 385 yards. That race became so famous that its length was made the standard in 1921.',
          ],
        },
        {
          heading: 'Olympic champions',
          parts: [
            {
              table: {
                caption: 'Five memorable victories',
                head: ['Year', 'Runner', 'Country', 'Remembered for'],
                rows: [
                  ['1896', 'Spyridon Louis', 'Greece', 'The first title'],
                  ['1952', 'Emil Zátopek', 'Czechoslovakia', 'Winning at his first attempt'],
                  ['1960', 'Abebe Bikila', 'Ethiopia', 'Running barefoot'],
                  ['1984', 'Joan Benoit', 'United States', "The first women's title"],
                  ['2024', 'Sifan Hassan', 'Netherlands', 'Adding gold to two track medals'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Hitting the wall',
          parts: [
            'The body stores enough carbohydrate for roughly 30 kilometres of hard running. When it runs low, the legs suddenly turn heavy. Runners put off that moment in several ways:',
            {
              list: [
                'building up long runs over several months',
                'eating plenty of carbohydrate in the days before',
                'taking drinks and gels along the course',
                'starting more slowly than feels necessary',
              ],
            },
            {
              figure: { icons: ['spaghetti', 'banana'], colours: ['#2d6a4f', '#0f2e22'] },
              caption: 'Many races hold a pasta dinner the evening before.',
            },
          ],
        },
        {
          heading: 'Predicting a time',
          parts: [
            'The engineer Peter Riegel noticed that runners slow down in a regular way as races get longer. His formula estimates the time *T* for a new distance *D* from a known result:',
            { formula: riegelFormula('1.06') },
            'By this rule, someone who runs a half marathon in two hours would need about four hours and ten minutes for the whole.',
          ],
        },
        {
          heading: 'Breaking barriers',
          parts: [
            'Women were long shut out of the event. Bobbi Gibb ran at Boston unofficially in 1966, and a year later Kathrine Switzer finished although an official tried to tear off her number. In 2019 Eliud Kipchoge covered the distance in under two hours, in a specially paced run that did not count as a record.',
          ],
        },
      ],
    },
    tr: {
      title: 'Maraton',
      redirects: ['Maraton koşusu'],
      description: '42.195 metrelik uzun mesafe koşusu',
      lead: "**Maraton**, zafer haberini Atina'ya koşarak ulaştıran bir Yunan habercinin efsanesinden doğan 42.195 metrelik yol yarışıdır. 1896'daki ilk modern Olimpiyat Oyunları için tasarlanmıştır. Bugün en büyük kent yarışlarının her birine 50.000'den fazla koşucu katılır.",
      facts: [
        ['Mesafe', '42.195 m'],
        ['Zemin', 'Yol'],
        ['Olimpiyatlara girişi', '1896 (erkekler), 1984 (kadınlar)'],
        ['En eski yıllık yarış', "Boston, 1897'den beri"],
      ],
      sections: [
        {
          heading: 'Efsane',
          parts: [
            "Atinalılar MÖ 490'da Maraton Ovası'nda Pers ordusunu yendi. Yüzyıllar sonra yazarlar, haberi kente ulaştırıp oracıkta can veren bir koşucudan söz etti. [[Antik Olimpiyat Oyunları|Antik Olimpiyatlarda]] böyle bir yarış yoktu. Koşuyu Fransız dil bilimci Michel Bréal önerdi; ilk olimpiyat şampiyonu ise Yunan bir saka oldu.",
            {
              figure: {
                icons: ['person-running', 'classical-building'],
                colours: ['#cdeffd', '#4a90c2'],
              },
              caption: 'Maraton ile Atina arasındaki yol yaklaşık 40 kilometredir.',
            },
          ],
        },
        {
          heading: 'Küsuratlı mesafe',
          parts: [
            "İlk yarışların uzunluğu, güzergâha göre 40 kilometre dolayında değişiyordu. 1908 Londra Olimpiyatları'nda parkur Windsor Kalesi'nden başlayıp stadyumdaki kraliyet locasının önünde bitti ve 42.195 metre tuttu. Bu yarış öyle ünlendi ki uzunluğu 1921'de resmî maraton mesafesi olarak kabul edildi.",
          ],
        },
        {
          heading: 'Olimpiyat şampiyonları',
          parts: [
            {
              table: {
                caption: 'Unutulmayan beş zafer',
                head: ['Yıl', 'Atlet', 'Ülke', 'Özelliği'],
                rows: [
                  ['1896', 'Spiridon Luis', 'Yunanistan', 'İlk şampiyon'],
                  ['1952', 'Emil Zátopek', 'Çekoslovakya', 'İlk denemesinde kazandı'],
                  ['1960', 'Abebe Bikila', 'Etiyopya', 'Çıplak ayakla koştu'],
                  ['1984', 'Joan Benoit', 'ABD', 'İlk kadın şampiyon'],
                  ['2024', 'Sifan Hassan', 'Hollanda', 'Pistteki iki madalyasına altını ekledi'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Duvara çarpmak',
          parts: [
            'Vücudun karbonhidrat deposu, tempolu bir koşunun aşağı yukarı 30 kilometresine yeter. Depo boşalınca bacaklar birden ağırlaşır. Koşucular bu anı geciktirmek için şu yollara başvurur:',
            {
              list: [
                'uzun koşuları aylar içinde yavaş yavaş artırmak',
                'yarıştan önceki günlerde bol karbonhidrat almak',
                'parkur boyunca içecek ve jel tüketmek',
                'yarışa ölçülü bir tempoyla başlamak',
              ],
            },
            {
              figure: { icons: ['spaghetti', 'banana'], colours: ['#2d6a4f', '#0f2e22'] },
              caption: 'Birçok yarıştan önceki akşam makarna partisi düzenlenir.',
            },
          ],
        },
        {
          heading: 'Süre tahmini',
          parts: [
            'Mühendis Peter Riegel, mesafe uzadıkça koşucuların belirli bir düzenle yavaşladığını fark etmiştir. Formülü, bilinen bir dereceden yola çıkarak yeni bir *D* mesafesi için *T* süresini tahmin eder:',
            { formula: riegelFormula('1,06') },
            'Buna göre yarı maratonu iki saatte koşan biri, tam maratonu yaklaşık dört saat on dakikada bitirir.',
          ],
        },
        {
          heading: 'Aşılan engeller',
          parts: [
            "Kadınlar uzun süre bu yarışa alınmadı. Bobbi Gibb 1966'da Boston'da kayıtsız koştu; ertesi yıl Kathrine Switzer, bir görevlinin numarasını sökmeye çalışmasına karşın yarışı bitirdi. Eliud Kipchoge ise 2019'da, özel koşullarda düzenlendiği için rekor sayılmayan bir denemede iki saatin altına indi.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: null,
    en: {
      title: 'Dick Fosbury',
      redirects: ['Richard Fosbury'],
      description: 'American high jumper (1947–2023)',
      lead: '**Dick Fosbury** (1947–2023) was an American athlete. He revolutionised the high jump by going over the bar head first and backwards. He won the 1968 Olympic title with a leap of 2.24 metres. Virtually every leading jumper now uses his technique, the Fosbury flop.',
      sections: [
        {
          heading: 'A schoolboy experiment',
          parts: [
            'As a teenager in Medford, Oregon, Fosbury could not master the usual face-down straddle. He went back to an old-fashioned scissors jump, then began leaning further and further until he was crossing on his back. His timing was lucky: soft foam was just replacing sawdust in landing pits, which made such a fall safe.',
          ],
        },
        {
          heading: 'Why it works',
          parts: [
            'The jumper runs in on a curve, takes off from one foot and arches over the bar. Head and shoulders are already dropping while the legs are still rising, so only part of the body is high at any moment. In a very good jump, the centre of mass can even pass beneath the bar.',
          ],
        },
        {
          heading: 'Mexico City',
          parts: [
            'The Olympic crowd was so taken with the strange style that it cheered his every attempt, even as the [[Marathon|marathon]] runners were arriving in the stadium. Fosbury never competed at another Games, and became a civil engineer in Idaho. Four years after his victory, 28 of the 40 Olympic high jumpers were copying him.',
          ],
        },
      ],
    },
    tr: {
      title: 'Dick Fosbury',
      redirects: ['Richard Fosbury'],
      description: 'Amerikalı yüksek atlamacı (1947-2023)',
      lead: "**Dick Fosbury** (1947-2023), Amerikalı atlettir. Çıtayı baş önde ve sırtüstü geçerek yüksek atlamada çığır açmıştır. 1968 Olimpiyatları'nda 2,24 metrelik derecesiyle birinci olmuştur.",
      sections: [
        {
          heading: 'Lise yılları',
          parts: [
            "Oregon'un Medford kentinde okuyan Fosbury, çıtanın yüzüstü geçildiği yaygın tekniği bir türlü öğrenemiyordu. Eski usul makas atlayışına döndü ve gövdesini gitgide geriye yatırarak sonunda sırtüstü geçmeye başladı. Şansı da yaver gitti: Tam o yıllarda talaş havuzlarının yerini, böyle bir düşüşü güvenli kılan sünger minderler alıyordu.",
          ],
        },
        {
          heading: 'Tekniğin sırrı',
          parts: [
            'Atlet çıtaya yay çizerek yaklaşır, tek ayakla sıçrar ve havada belini köprü gibi büker. Bacaklar henüz yükselirken baş ve omuzlar inişe geçtiğinden, her an vücudun yalnızca bir bölümü çıtanın üzerindedir. Çok iyi bir atlayışta sporcunun ağırlık merkezi çıtanın altından bile geçebilir.',
          ],
        },
        {
          heading: 'Meksiko 1968',
          parts: [
            "Bu tuhaf stile bayılan seyirciler, [[Maraton|maraton]] koşucuları stadyuma girerken bile gözlerini ondan ayırmadı. Fosbury bir daha olimpiyatlarda yarışmadı; Idaho'ya yerleşip inşaat mühendisi olarak çalıştı. Zaferinden yalnızca dört yıl sonra, Münih'te yarışan 40 yüksek atlamacıdan 28'i çıtayı onun gibi geçiyordu.",
          ],
        },
      ],
    },
  },
];
