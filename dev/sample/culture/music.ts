import type { Subject } from '../subject';

const KEY_FREQUENCY =
  '<mi>f</mi><mo>(</mo><mi>n</mi><mo>)</mo><mo>=</mo><mn>440</mn><mo>×</mo><msup><mn>2</mn><mfrac><mrow><mi>n</mi><mo>−</mo><mn>49</mn></mrow><mn>12</mn></mfrac></msup>';

export const music: Subject[] = [
  {
    topic: 'music',
    picture: { icons: ['musical-keyboard', 'musical-notes'], colours: ['#ffd166', '#e4572e'] },
    en: {
      title: 'Piano',
      redirects: ['Pianoforte'],
      description: 'Keyboard instrument with hammered strings',
      lead: 'The **piano** is an instrument whose 88 keys throw felt hammers at strings, letting one player cover the range of an orchestra, from a whisper to a roar. Bartolomeo Cristofori invented it in Florence around 1700. Its name is short for *pianoforte*, from the Italian for “soft” and “loud”.',
      facts: [
        ['Inventor', 'Bartolomeo Cristofori'],
        ['Invented', 'About 1700, Florence'],
        ['Keys', '52 white, 36 black'],
        ['Strings', 'About 230'],
        ['Range', '27.5 to 4,186 Hz'],
      ],
      sections: [
        {
          heading: 'Invention',
          parts: [
            "The harpsichord plucks its strings, so it sounds much the same however hard a key is pressed. Cristofori, who looked after the instruments of the Medici court, replaced the plucking with hammers that answer to the player's touch. Three of his pianos survive, all from the 1720s, in New York, Rome and Leipzig.",
          ],
        },
        {
          heading: 'How it works',
          parts: [
            'Pressing a key lifts a damper and flings a hammer, which flies free for the last instant and bounces straight off so that the string can ring. A thin spruce soundboard passes the vibration to the air. The strings together pull with a force of many tonnes, which is borne by a cast-iron frame.',
            {
              figure: { icons: ['musical-keyboard', 'hammer'], colours: ['#bde0fe', '#5e81ac'] },
              caption:
                'Because its strings are struck, the piano is sometimes counted as percussion.',
            },
          ],
        },
        {
          heading: 'Pedals',
          parts: [
            'Most grand pianos have three pedals:',
            {
              list: [
                'The **soft pedal**, on the left, shifts the hammers so that they strike fewer strings.',
                'The **sostenuto pedal**, in the middle, holds only the notes already pressed.',
                'The **sustaining pedal**, on the right, lifts all the dampers.',
              ],
            },
          ],
        },
        {
          heading: 'Tuning',
          parts: [
            'Each octave doubles the frequency and is divided into twelve equal steps. With the 49th key tuned to 440 hertz, the frequency of key *n* is:',
            { formula: KEY_FREQUENCY },
            {
              table: {
                caption: 'Four keys and their pitches',
                head: ['Key', 'Note', 'Frequency'],
                rows: [
                  ['1', 'Lowest A', '27.5 Hz'],
                  ['40', 'Middle C', '261.6 Hz'],
                  ['49', 'Concert A', '440 Hz'],
                  ['88', 'Highest C', '4,186 Hz'],
                ],
              },
            },
          ],
        },
        {
          heading: 'In the concert hall',
          parts: [
            'Mozart wrote for a light instrument of five octaves. Beethoven kept asking for more notes and more power, and makers obliged. Chopin included the piano in everything he composed, while Liszt made the solo recital fashionable. By 1900 the compact upright had become a prized piece of furniture in millions of homes.',
            {
              figure: { icons: ['musical-score', 'candle'], colours: ['#fdf0d5', '#c9a227'] },
              caption:
                'Before recordings, many people knew symphonies from playing them as piano duets.',
            },
          ],
        },
        {
          heading: 'New sounds',
          parts: [
            "In the United States, Scott Joplin's ragtime set a skipping right hand against a marching left, and helped to prepare the way for [[Jazz|jazz]]. John Cage later wedged screws and rubber between the strings. In *Black Earth*, the Turkish pianist Fazıl Say mutes them with his hand to imitate the bağlama, a long-necked lute.",
          ],
        },
      ],
    },
    tr: {
      title: 'Piyano',
      redirects: ['Pianoforte'],
      description: 'Tellerine çekiçle vurulan klavyeli çalgı',
      lead: "**Piyano**, 88 tuşuyla keçe çekiçleri tellere vurduran ve bir orkestranın ses genişliğini tek kişinin parmaklarına sığdıran çalgıdır. Bartolomeo Cristofori tarafından 1700 dolaylarında Floransa'da icat edilmiştir. Adı, İtalyanca “hafif” ve “kuvvetli” sözcüklerinden oluşan *pianoforte* teriminin kısaltmasıdır.",
      facts: [
        ['Mucidi', 'Bartolomeo Cristofori'],
        ['İcadı', '1700 dolayları, Floransa'],
        ['Tuşlar', '52 beyaz, 36 siyah'],
        ['Tel sayısı', 'Yaklaşık 230'],
        ['Ses aralığı', '27,5-4.186 Hz'],
      ],
      sections: [
        {
          heading: 'İcadı',
          parts: [
            "Klavsende teller mızrapla çekildiği için, tuşa ne kadar sert basılırsa basılsın ses pek değişmez. Medici sarayının çalgılarından sorumlu olan Cristofori, mızrapların yerine dokunuşun şiddetine yanıt veren çekiçler koydu. Yaptığı piyanolardan üçü günümüze ulaşmıştır; 1720'lerden kalan bu çalgılar New York, Roma ve Leipzig'dedir.",
          ],
        },
        {
          heading: 'Çalışma ilkesi',
          parts: [
            'Tuşa basılınca susturucu kalkar ve çekiç tele doğru fırlar. Son anda serbest kalan çekiç, vurur vurmaz geri sektiği için tel rahatça titreşir. Ladin ağacından ince bir ses tahtası bu titreşimi havaya aktarır. Tellerin tonlarla ölçülen toplam gerilimini dökme demirden bir çerçeve taşır.',
            {
              figure: { icons: ['musical-keyboard', 'hammer'], colours: ['#bde0fe', '#5e81ac'] },
              caption: 'Tellerine vurulduğu için piyano kimi zaman vurmalı çalgılardan sayılır.',
            },
          ],
        },
        {
          heading: 'Pedallar',
          parts: [
            'Kuyruklu piyanoların çoğunda üç pedal bulunur:',
            {
              list: [
                'Soldaki **una corda pedalı**, çekiçleri kaydırarak daha az tele vurmalarını sağlar.',
                'Ortadaki **sostenuto pedalı**, yalnızca o anda basılı olan notaları uzatır.',
                'Sağdaki **uzatma pedalı**, bütün susturucuları kaldırır.',
              ],
            },
          ],
        },
        {
          heading: 'Akort',
          parts: [
            'Frekans her oktavda iki katına çıkar ve oktav on iki eşit aralığa bölünür. 49. tuş 440 hertze ayarlandığında, *n* numaralı tuşun frekansı şöyle bulunur:',
            { formula: KEY_FREQUENCY },
            {
              table: {
                caption: 'Dört tuş ve frekansları',
                head: ['Tuş', 'Nota', 'Frekans'],
                rows: [
                  ['1', 'En kalın la', '27,5 Hz'],
                  ['40', 'Orta do', '261,6 Hz'],
                  ['49', 'Diyapazon la', '440 Hz'],
                  ['88', 'En ince do', '4.186 Hz'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Konser salonunda',
          parts: [
            "Mozart, beş oktavlık hafif bir çalgı için yazıyordu. Beethoven hep daha çok tuş ve daha gür ses istedi. Chopin her yapıtında piyanoya yer verdi, Liszt ise solo resitali yaygınlaştırdı. 1900'e gelindiğinde az yer kaplayan duvar piyanosu, milyonlarca evin en değerli eşyalarından biri olmuştu.",
            {
              figure: { icons: ['musical-score', 'candle'], colours: ['#fdf0d5', '#c9a227'] },
              caption:
                'Ses kaydından önce pek çok kişi senfonileri dört el piyano düzenlemelerinden tanırdı.',
            },
          ],
        },
        {
          heading: 'Yeni tınılar',
          parts: [
            "ABD'de Scott Joplin'in ragtime parçaları, sol elin düzenli yürüyüşü üzerine senkoplu ezgiler kurarak [[Caz|caza]] zemin hazırladı. John Cage daha sonra tellerin arasına vida ve lastik sıkıştırdı. Fazıl Say ise Âşık Veysel'den esinlendiği *Kara Toprak* adlı yapıtında tellere eliyle bastırarak bağlamayı andıran bir tını elde eder.",
          ],
        },
      ],
    },
  },
  {
    topic: 'music',
    picture: { icons: ['saxophone', 'trumpet', 'drum'], colours: ['#5a189a', '#10002b'] },
    en: {
      title: 'Jazz',
      description: 'Music built on improvisation and swing',
      lead: '**Jazz** is a genre of music that arose among African Americans in New Orleans. It grew out of blues, ragtime and brass bands around 1900. It is known for improvisation so free that no two performances are alike. The first records appeared in 1917.',
      sections: [
        {
          heading: 'Making it up',
          parts: [
            'A band usually plays a familiar tune once, then repeats its chords while the musicians take turns inventing new melodies over them. Bass, drums and [[Piano|piano]] keep the form and answer the soloist as if in conversation. Because players share a stock of such tunes, called standards, strangers can perform together without any rehearsal.',
          ],
        },
        {
          heading: 'Changing styles',
          parts: [
            "Louis Armstrong made the soloist the centre of attention in the 1920s. Big bands such as Duke Ellington's filled the dance halls of the next decade, before Charlie Parker and Dizzy Gillespie created the fast, intricate bebop. In 1959 Miles Davis slowed everything down for *Kind of Blue*, which was recorded in only two days.",
          ],
        },
        {
          heading: 'A rhythm from Istanbul',
          parts: [
            'On tour in Turkey in 1958, Dave Brubeck heard street musicians playing nine beats to the bar, and turned the rhythm into *Blue Rondo à la Turk*. The traffic ran both ways. Ahmet and Nesuhi Ertegun, sons of a Turkish ambassador, recorded John Coltrane, Charles Mingus and Ray Charles for their label, Atlantic Records.',
          ],
        },
      ],
    },
    tr: {
      title: 'Caz',
      redirects: ['Jazz'],
      description: 'Doğaçlamaya dayalı müzik türü',
      lead: "**Caz**, New Orleans'ta Afrikalı Amerikalılar arasında doğan müzik türüdür. 1900 dolaylarında blues ve ragtime'dan gelişmiştir. Hiçbir icrayı ötekine benzetmeyen doğaçlamalarıyla tanınır. İlk plakları 1917'de çıkmıştır.",
      sections: [
        {
          heading: 'Doğaçlama',
          parts: [
            'Topluluk genellikle bilinen bir ezgiyi bir kez çalar; ardından aynı akorlar yinelenirken müzisyenler sırayla yeni ezgiler üretir. Bas, davul ve [[Piyano|piyano]] hem düzeni korur hem de soliste sohbet edercesine karşılık verir. Standart denen ortak parçalar sayesinde, birbirini hiç tanımayan müzisyenler provasız sahneye çıkabilir.',
          ],
        },
        {
          heading: 'Üsluplar',
          parts: [
            "Louis Armstrong 1920'lerde solisti müziğin merkezine taşıdı. Sonraki on yılda Duke Ellington'ınki gibi büyük orkestralar dans salonlarını doldurdu; ardından Charlie Parker ile Dizzy Gillespie hızlı ve karmaşık bebop üslubunu geliştirdi. Miles Davis ise 1959'da yalnızca iki günde kaydettiği *Kind of Blue* albümüyle dinginliğe yöneldi.",
          ],
        },
        {
          heading: "İstanbul'dan bir ritim",
          parts: [
            "Dave Brubeck, 1958'deki Türkiye turnesinde sokak çalgıcılarından duyduğu dokuz sekizlik aksak ritmi *Blue Rondo à la Turk* adlı parçasına taşıdı. Bir Türk büyükelçisinin oğulları olan Ahmet ve Nesuhi Ertegün de Atlantic Records çatısı altında John Coltrane, Charles Mingus ve Ray Charles'ın plaklarını yayımladı.",
          ],
        },
      ],
    },
  },
];
