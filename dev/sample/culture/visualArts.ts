import type { Subject } from '../subject';

export const visualArts: Subject[] = [
  {
    topic: 'visual-arts',
    picture: {
      icons: ['glowing-star', 'crescent-moon', 'artist-palette'],
      colours: ['#2a52be', '#0a1440'],
    },
    en: {
      title: 'The Starry Night',
      description: '1889 painting by Vincent van Gogh',
      lead: '**The Starry Night** is an oil painting by the Dutch artist Vincent van Gogh. It is one of the most recognised images in all of art, although its painter thought it a failure. He made it in June 1889 while a patient at an asylum in the south of France.',
      facts: [
        ['Artist', 'Vincent van Gogh'],
        ['Year', '1889'],
        ['Medium', 'Oil on canvas'],
        ['Size', '73.7 × 92.1 cm'],
        ['Collection', 'Museum of Modern Art, New York'],
      ],
      sections: [
        {
          heading: 'The view',
          parts: [
            "Van Gogh's bedroom at Saint-Rémy-de-Provence faced east over a walled wheat field. He told his brother Theo that he had watched the country before sunrise, with the morning star looking very large. The picture itself was painted by day in a downstairs studio. He added the village, which could not be seen from his window.",
          ],
        },
        {
          heading: 'The sky',
          parts: [
            'Short, thick strokes of blue and yellow curl around the stars and a crescent moon, while a cypress rises like a dark flame in front. Astronomers have identified the brightest star as Venus. Van Gogh collected Japanese prints, and the central swirl is often compared with [[The Great Wave off Kanagawa]], which he admired.',
          ],
        },
        {
          heading: 'Fame',
          parts: [
            "The painter died in 1890, and Theo six months later. It was Theo's widow, Jo van Gogh-Bonger, who built his reputation by lending the pictures to exhibitions and publishing the brothers' letters. After passing through several private hands, the canvas entered the Museum of Modern Art in 1941, where it is seldom without a crowd.",
          ],
        },
      ],
    },
    tr: {
      title: 'Yıldızlı Gece',
      description: "Vincent van Gogh'un 1889 tarihli tablosu",
      lead: "**Yıldızlı Gece**, Hollandalı ressam Vincent van Gogh'un yağlı boya tablosudur. Ressamının başarısız bulduğu tablo, bugün dünyanın en tanınmış resimlerinden biridir. Haziran 1889'da Güney Fransa'daki bir akıl hastanesinde yapılmıştır.",
      facts: [
        ['Sanatçı', 'Vincent van Gogh'],
        ['Yıl', '1889'],
        ['Teknik', 'Tuval üzerine yağlı boya'],
        ['Boyutlar', '73,7 × 92,1 cm'],
        ['Bulunduğu yer', 'Modern Sanat Müzesi, New York'],
      ],
      sections: [
        {
          heading: 'Manzara',
          parts: [
            "Van Gogh'un Saint-Rémy-de-Provence'taki odası doğuya, duvarla çevrili bir buğday tarlasına bakıyordu. Kardeşi Theo'ya, gün doğmadan kırları seyrettiğini ve sabah yıldızının çok iri göründüğünü yazmıştı. Tabloyu ise gündüz, alt kattaki atölyesinde yaptı. Resimdeki köy penceresinden görünmüyordu; onu kompozisyona kendisi ekledi.",
          ],
        },
        {
          heading: 'Gökyüzü',
          parts: [
            'Mavi ve sarının kısa, kalın fırça vuruşları yıldızların ve hilalin çevresinde kıvrılır; önde bir servi kara bir alev gibi yükselir. Gök bilimciler, resimdeki en parlak yıldızın Venüs olduğunu belirlemiştir. Ortadaki girdap, Japon baskıları biriktiren ressamın hayranlık duyduğu [[Büyük Dalga]] ile sık sık karşılaştırılır.',
          ],
        },
        {
          heading: 'Üne kavuşması',
          parts: [
            "Ressam 1890'da, Theo da ondan altı ay sonra öldü. Van Gogh'u dünyaya, tabloları sergilere gönderen ve iki kardeşin mektuplarını yayımlayan yengesi Jo van Gogh-Bonger tanıttı. Birkaç kez el değiştiren tablo 1941'de Modern Sanat Müzesine girdi; bugün müzenin en çok ilgi gören yapıtlarındandır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'visual-arts',
    picture: {
      icons: ['turtle', 'flute', 'leaf-fluttering-in-wind'],
      colours: ['#b5322e', '#4a1020'],
    },
    en: {
      title: 'The Tortoise Trainer',
      description: '1906 painting by Osman Hamdi Bey',
      lead: "**The Tortoise Trainer** is one of Turkey's best-loved paintings, in which an old man in a red robe tries to teach the slowest of pupils with music. Osman Hamdi Bey painted it in 1906 and made a second version the next year. It is often read as a wry comment on the pace of Ottoman reform.",
      sections: [
        {
          heading: 'The scene',
          parts: [
            'The man stands with his hands behind his back, holding a ney, the reed flute associated with the followers of [[Rumi]]. A small drum hangs from his shoulders. At his feet the tortoises are more interested in some scattered leaves. The tiled room, lit by one low window, is in the Green Mosque in Bursa.',
          ],
        },
        {
          heading: 'The painter',
          parts: [
            'Osman Hamdi Bey was sent to Paris to study law and took up painting instead. Back in Istanbul he directed the imperial museum, founded the school of fine arts and excavated the royal tombs of Sidon. He often used photographs of himself in costume as models, and the patient trainer has his own face.',
          ],
        },
        {
          heading: 'A record sale',
          parts: [
            'In 2004 the first version was sold at auction for about 3.5 million US dollars, then the highest price ever paid for a Turkish painting. It now hangs in the Pera Museum in Istanbul. The image has since spread far beyond the gallery, appearing on jigsaw puzzles, in cartoons and on countless living-room walls.',
          ],
        },
      ],
    },
    tr: {
      title: 'Kaplumbağa Terbiyecisi',
      description: "Osman Hamdi Bey'in 1906 tarihli tablosu",
      lead: "**Kaplumbağa Terbiyecisi**, kırmızı giysili yaşlı bir adamı ağırkanlı öğrencilerini müzikle eğitirken gösteren, Türk resminin en ünlü yapıtlarındandır. Osman Hamdi Bey tabloyu 1906'da, ikinci versiyonunu ise ertesi yıl yapmıştır. Yapıt çoğu kez, Osmanlı'da yeniliklerin ağır ilerleyişine ince bir gönderme olarak yorumlanır.",
      sections: [
        {
          heading: 'Sahne',
          parts: [
            "Adam, arkasında kavuşturduğu ellerinde [[Mevlânâ Celâleddîn-i Rûmî|Mevlânâ]] geleneğiyle özdeşleşmiş çalgı olan neyi tutar; sırtında küçük bir nakkare asılıdır. Ayaklarının dibindeki kaplumbağalar ise daha çok yerdeki yapraklarla ilgilenir. Alçak bir pencereden ışık alan çinili mekân, Bursa'daki Yeşil Cami'nin üst katında bulunan bir odadır.",
          ],
        },
        {
          heading: 'Ressam',
          parts: [
            "Hukuk okuması için Paris'e gönderilen Osman Hamdi Bey, orada resme yöneldi. Yurda döndükten sonra Müze-i Hümayun'u yönetti, Sanayi-i Nefise Mektebini kurdu ve Sayda'daki kral mezarlarında kazı yaptı. Tablolarında sık sık kendi kostümlü fotoğraflarından yararlanırdı; sabırlı terbiyecinin yüzü de ressamın kendi yüzüdür.",
          ],
        },
        {
          heading: 'Rekor satış',
          parts: [
            "Tablonun ilk versiyonu 2004'te bir müzayedede yaklaşık 3,5 milyon dolara alıcı buldu. Bu, o güne dek bir Türk resmine ödenen en yüksek bedeldi. Bugün İstanbul'daki Pera Müzesinde sergilenen yapıtın ünü müze duvarlarını çoktan aşmış; yapbozlara, karikatürlere ve sayısız evin salonuna ulaşmıştır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'visual-arts',
    picture: { icons: ['water-wave', 'mount-fuji', 'canoe'], colours: ['#f7ead0', '#d2a86a'] },
    en: {
      title: 'The Great Wave off Kanagawa',
      redirects: ['The Great Wave'],
      description: 'Woodblock print by Hokusai',
      lead: "**The Great Wave off Kanagawa** is Japan's most famous print, in which a wall of water with claws of foam towers over three boats and a tiny Mount Fuji. Katsushika Hokusai designed it around 1831, when he was about seventy. It belongs to his series *Thirty-six Views of Mount Fuji*.",
      sections: [
        {
          heading: 'How it was made',
          parts: [
            "A carver pasted Hokusai's drawing face down on a block of cherry wood and cut away everything but the lines, destroying the original as he worked. Further blocks carried the colours. Thousands of sheets were printed by hand and sold cheaply, at about the price of a large helping of noodles. Over a hundred survive.",
          ],
        },
        {
          heading: 'A new blue',
          parts: [
            'The publisher advertised the series for its use of Prussian blue, a synthetic pigment invented in Berlin that had lately become affordable in Japan. It was deeper and faded less than traditional plant dyes. Hokusai also borrowed the low horizon of European pictures, which lets the sea dwarf the highest mountain in the country.',
          ],
        },
        {
          heading: 'Influence',
          parts: [
            "Japanese prints poured into Europe later in the century and changed how artists there composed a picture. Vincent van Gogh wrote admiringly of the claw-like waves the year before he painted [[The Starry Night]]. Claude Debussy put the image on the cover of *La mer*, and since 2024 it has appeared on Japan's 1,000-yen note.",
          ],
        },
      ],
    },
    tr: {
      title: 'Büyük Dalga',
      redirects: ['Kanagawa Açıklarında Büyük Dalga'],
      description: "Hokusai'nin ahşap baskı resmi",
      lead: "**Büyük Dalga**, köpükten pençeleriyle üç kayığın ve küçücük kalmış Fuji Dağı'nın üzerine yükselen denizi gösteren, Japonya'nın en ünlü baskı resmidir. Katsushika Hokusai bu yapıtı 1831 dolaylarında, yetmiş yaşlarındayken tasarlamıştır. Resim, *Fuji Dağı'nın Otuz Altı Manzarası* dizisinde yer alır.",
      sections: [
        {
          heading: 'Yapılışı',
          parts: [
            "Oymacı, Hokusai'nin çizimini kiraz ağacından bir kalıba ters yapıştırıp çizgilerin dışında kalan her yeri oydu; özgün çizim de bu sırada yok oldu. Renkler için ayrı kalıplar hazırlandı. Elle basılan binlerce nüsha, aşağı yukarı büyük bir kâse erişte fiyatına satıldı. Bunların yüzden fazlası günümüze ulaşmıştır.",
          ],
        },
        {
          heading: 'Yeni bir mavi',
          parts: [
            "Yayıncı, diziyi tanıtırken Prusya mavisini öne çıkarmıştı. Berlin'de bulunan ve Japonya'da o yıllarda ucuzlayan bu yapay pigment, geleneksel bitki boyalarından daha koyuydu ve daha geç soluyordu. Hokusai, Avrupa resminin alçak ufuk çizgisini de benimsedi; ülkenin en yüksek dağı bu sayede denizin yanında küçücük kalır.",
          ],
        },
        {
          heading: 'Etkisi',
          parts: [
            "Yüzyılın ikinci yarısında Avrupa'ya ulaşan Japon baskıları, ressamların kompozisyon anlayışını değiştirdi. Vincent van Gogh, [[Yıldızlı Gece]] tablosundan bir yıl önce yazdığı bir mektupta pençeyi andıran bu dalgaları övmüştü. Claude Debussy'nin *La mer* notalarının kapağını da süsleyen resim, 2024'ten beri 1.000 yenlik banknotların üzerindedir.",
          ],
        },
      ],
    },
  },
];
