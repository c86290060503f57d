import type { Subject } from '../subject';

export const inventions: Subject[] = [
  {
    topic: 'technology',
    picture: { icons: ['open-book', 'newspaper'], colours: ['#9a3412', '#431407'] },
    en: {
      title: 'Printing press',
      redirects: ['Gutenberg press'],
      description: 'Machine for transferring ink to paper',
      lead: 'The **printing press** is the machine that made books cheap and plentiful by pushing paper against inked type, so that ideas could spread as never before. Johannes Gutenberg developed his version around 1440. By 1500, workshops in more than 200 European towns had produced millions of copies.',
      sections: [
        {
          heading: 'Before Gutenberg',
          parts: [
            'Printing began in East Asia. The oldest dated printed book, a Chinese copy of the *Diamond Sutra*, was made from carved wooden blocks in 868. Bi Sheng devised movable type of baked clay in the 1040s, and a Korean book called *Jikji* was printed from metal type in 1377. The paper was rubbed by hand.',
          ],
        },
        {
          heading: "A goldsmith's system",
          parts: [
            'Gutenberg, a goldsmith from Mainz, combined a mould for casting identical letters, a sticky oil-based ink and a screw press like those used for wine. His Bible appeared around 1455 in roughly 180 copies. The flood of pamphlets, maps and textbooks that followed is often compared with the arrival of the [[World Wide Web]].',
          ],
        },
        {
          heading: 'Presses in Istanbul',
          parts: [
            'Jewish refugees from Spain were printing in Istanbul around the end of the fifteenth century, and Armenian and Greek presses followed. İbrahim Müteferrika received permission to print in Ottoman Turkish in 1727. His first book, a two-volume dictionary of Arabic and Turkish, came out in 1729, and works of history and geography soon joined it.',
          ],
        },
      ],
    },
    tr: {
      title: 'Matbaa',
      redirects: ['Baskı makinesi'],
      description: 'Yazıyı baskı yoluyla çoğaltan düzenek',
      lead: "**Matbaa**, yazıyı mürekkepli kalıplarla kâğıda aktararak kitabı ucuzlatan ve düşüncelerin görülmemiş bir hızla yayılmasını sağlayan buluştur. Johannes Gutenberg kendi baskı düzeneğini 1440 dolaylarında geliştirmiştir. Yüzyılın sonuna gelindiğinde Avrupa'nın 200'ü aşkın kentinde milyonlarca kitap basılmış bulunuyordu.",
      sections: [
        {
          heading: "Gutenberg'den önce",
          parts: [
            "Baskı tekniği Doğu Asya'da doğdu. Üzerinde tarih bulunan en eski basılı kitap, 868'de Çin'de oyma tahta kalıplarla basılan *Elmas Sutra*'dır. Bi Sheng, 1040'larda pişmiş kilden tek tek dizilebilen karakterler yaptı. Kore'de ise 1377'de *Jikji* adlı kitap metal harflerle basıldı. Bu ustalar pres kullanmıyor, kâğıdı mürekkepli kalıbın üzerine serip elle ovuyordu.",
          ],
        },
        {
          heading: 'Bir kuyumcunun buluşu',
          parts: [
            "Mainzlı bir kuyumcu olan Gutenberg üç şeyi bir araya getirdi: birbirinin eşi harfler döken bir kalıp, metale tutunan yağlı bir mürekkep ve üzüm sıkmakta kullanılanlara benzeyen vidalı bir pres. Ünlü Kutsal Kitap baskısı 1455 dolaylarında yaklaşık 180 nüsha olarak çıktı. Ardından gelen kitapçık, harita ve ders kitabı seli, sık sık [[World Wide Web]]'in etkisiyle karşılaştırılır.",
          ],
        },
        {
          heading: "İstanbul'da matbaa",
          parts: [
            "İspanya'dan gelen Yahudiler on beşinci yüzyılın sonlarında İstanbul'da kitap basmaya başladı; onları Ermeni ve Rum matbaaları izledi. İbrahim Müteferrika, Osmanlı Türkçesiyle kitap basma iznini 1727'de aldı. Bastığı ilk eser, 1729'da çıkan ve *Vankulu Lügati* adıyla bilinen iki ciltlik Arapça-Türkçe sözlüktür. Kâtip Çelebi'nin haritalarla bezeli coğrafya kitabı *Cihannüma* da aynı matbaada basılmıştır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'technology',
    picture: { icons: ['compass', 'world-map'], colours: ['#115e59', '#042f2e'] },
    en: {
      title: 'Compass',
      redirects: ['Magnetic compass'],
      description: 'Instrument for finding direction',
      lead: 'A **compass** is an instrument whose magnetised needle points north, letting travellers hold a course when neither land nor stars can be seen. Chinese sailors were steering by it around 1100. Within a century and a half it had also been described in Europe and the Islamic world.',
      sections: [
        {
          heading: 'A needle that points south',
          parts: [
            'The Chinese scholar Shen Kuo wrote in 1088 that a needle rubbed on lodestone and hung from a silk thread points south, though never exactly. Early sailors floated such needles in a bowl of water. Later, Mediterranean navigators balanced them on a pivot in a box, together with a card marked with the directions of the winds.',
          ],
        },
        {
          heading: 'Two norths',
          parts: [
            "A compass follows the Earth's magnetic field, which is generated by molten iron moving in the planet's core. Magnetic north is therefore not the same as the North Pole, and it wanders. Since it was located in the Canadian Arctic in 1831, it has drifted more than 2,000 kilometres, so navigators must keep updating their corrections.",
          ],
        },
        {
          heading: 'Without a needle',
          parts: [
            'Iron hulls confuse a magnetic needle, so large ships adopted the gyrocompass, which finds true north from the rotation of the Earth. Phones take another approach. A tiny sensor measures the magnetic field along three axes, and a chip full of [[Transistor|transistors]] works out the heading. Waving the phone in a figure of eight helps it to discount its own magnetism.',
          ],
        },
      ],
    },
    tr: {
      title: 'Pusula',
      description: 'Yön bulma aracı',
      lead: '**Pusula**, mıknatıslı iğnesiyle kuzeyi göstererek kara da yıldızlar da görünmezken yön bulmayı sağlayan araçtır. Çinli denizciler 1100 dolaylarında ondan yararlanıyordu. İzleyen bir buçuk yüzyıl içinde Avrupa ve İslam dünyası kaynaklarında da anlatılmıştır.',
      sections: [
        {
          heading: 'Güneyi gösteren iğne',
          parts: [
            "Çinli bilgin Shen Kuo, 1088'de mıknatıs taşına sürtülüp ipek iplikle asılan bir iğnenin küçük bir sapmayla güneyi gösterdiğini yazdı. İlk denizciler bu iğneleri su dolu bir kapta yüzdürüyordu. Akdenizli gemiciler ise sonraları iğneyi, rüzgâr yönlerini gösteren bir kartla birlikte kutuya yerleştirdi. Türkçedeki ad da kökeninde küçük kutu anlamı bulunan İtalyanca *bussola* sözcüğünden gelir.",
          ],
        },
        {
          heading: 'İki ayrı kuzey',
          parts: [
            "Pusula, Dünya'nın çekirdeğindeki erimiş demirin hareketinden doğan manyetik alanı izler. Bu yüzden manyetik kuzey, coğrafi Kuzey Kutbu ile aynı yerde değildir; üstelik sürekli yer değiştirir. Kanada'nın kuzeyinde ilk kez saptandığı 1831'den bu yana iki bin kilometreden fazla kaymıştır. Denizciler ve pilotlar, rotalarını çizerken hesaba kattıkları sapma açısını bu nedenle düzenli olarak günceller.",
          ],
        },
        {
          heading: 'İğnesiz pusulalar',
          parts: [
            "Demir gövdeler manyetik iğneyi şaşırttığından büyük gemilerde, gerçek kuzeyi Dünya'nın dönüşünden yararlanarak bulan cayro pusula kullanılır. Telefonlarda ise küçücük bir algılayıcı manyetik alanı üç eksende ölçer, yönü de [[Transistör|transistörlerle]] dolu bir yonga hesaplar. Telefonu havada sekiz çizecek biçimde sallamak, aygıtın kendi parçalarından kaynaklanan manyetik etkiyi Dünya'nın alanından ayırt etmesine yardımcı olur.",
          ],
        },
      ],
    },
  },
  {
    topic: 'technology',
    picture: {
      icons: ['battery', 'high-voltage', 'mobile-phone'],
      colours: ['#4338ca', '#1e1b4b'],
    },
    en: {
      title: 'Lithium-ion battery',
      redirects: ['Li-ion battery'],
      description: 'Type of rechargeable battery',
      lead: 'The **lithium-ion battery** is a light, rechargeable store of energy that made slim phones, laptops and long-range electric cars practical. Sony put the first one on sale in 1991. Three of its pioneers shared the Nobel Prize in Chemistry in 2019.',
      facts: [
        ['First sold', '1991'],
        ['Typical cell voltage', '3.2 to 3.85 volts'],
        ['Usual negative electrode', 'Graphite'],
        ['Pioneers', 'Stanley Whittingham, John Goodenough, Akira Yoshino'],
      ],
      sections: [
        {
          heading: 'Back and forth',
          parts: [
            'Charging drives lithium ions out of one electrode and tucks them between the layers of graphite in the other. When the battery is in use, the ions drift back, while electrons take the long way round through the device, powering its screen and [[Transistor|transistors]]. Chemists sometimes call this to-and-fro arrangement a rocking-chair battery.',
          ],
        },
        {
          heading: 'Three inventors',
          parts: [
            "Stanley Whittingham built a rechargeable lithium cell in the 1970s, but it was prone to catching fire. In 1980 John Goodenough's group at Oxford greatly raised the voltage by using cobalt oxide. Five years later Akira Yoshino made the design safer with a carbon electrode. Goodenough was 97 when the Nobel Prize came, older than any laureate before him.",
          ],
        },
        {
          heading: 'Growing old',
          parts: [
            'Every cell slowly loses capacity, because side reactions trap some of its lithium. Heat speeds up the decline, and so does sitting for a long time at full charge, which is why many phones pause at 80 per cent overnight. Worn-out cells can be recycled to recover cobalt, nickel, copper and the lithium itself.',
          ],
        },
      ],
    },
    tr: {
      title: 'Lityum iyon pil',
      redirects: ['Li-ion pil'],
      description: 'Yeniden doldurulabilen pil türü',
      lead: "**Lityum iyon pil**, ince telefonları, dizüstü bilgisayarları ve uzun menzilli elektrikli otomobilleri mümkün kılan hafif enerji deposudur. Defalarca doldurulabilen bu piller ilk kez 1991'de Sony tarafından satışa sunulmuştur. Geliştirilmesine öncülük eden üç bilim insanı 2019 Nobel Kimya Ödülü'nü paylaşmıştır.",
      facts: [
        ['İlk satış', '1991'],
        ['Tipik hücre gerilimi', '3,2-3,85 volt'],
        ['Yaygın eksi elektrot', 'Grafit'],
        ['Öncüleri', 'Stanley Whittingham, John Goodenough, Akira Yoshino'],
      ],
      sections: [
        {
          heading: 'Gidip gelen iyonlar',
          parts: [
            'Pil dolarken lityum iyonları bir elektrottan ayrılır ve ötekindeki grafit katmanlarının arasına yerleşir. Kullanım sırasında iyonlar geri döner; elektronlar ise uzun yoldan, yani aygıtın içinden dolaşarak ekranı ve [[Transistör|transistörleri]] besler. İyonlar iki uç arasında durmadan gidip geldiği için kimyagerler bu düzeni sallanan sandalyeye benzetir. İyi bir pil bu döngüyü yüzlerce, hatta binlerce kez yineleyebilir.',
          ],
        },
        {
          heading: 'Üç mucit',
          parts: [
            "Stanley Whittingham 1970'lerde yeniden doldurulabilen bir lityum pili yaptı, ancak bu pil kolayca alev alıyordu. John Goodenough'ın Oxford'daki ekibi 1980'de kobalt oksit kullanarak gerilimi büyük ölçüde yükseltti. Beş yıl sonra Akira Yoshino, karbon elektrotla tasarımı daha güvenli hâle getirdi. Ödül açıklandığında 97 yaşında olan Goodenough, o güne dek Nobel kazanan en yaşlı kişiydi.",
          ],
        },
        {
          heading: 'Yaşlanma',
          parts: [
            "Yan tepkimeler lityumun bir bölümünü kullanılamaz hâle getirdiği için her pil zamanla kapasite yitirir. Yüksek sıcaklık ve uzun süre tam dolu beklemek bu kaybı hızlandırır; birçok telefonun geceleri şarjı yüzde 80'de bekletmesinin nedeni budur. Ömrünü tamamlayan pillerdeki kobalt, nikel, bakır ve lityum geri dönüşüm yoluyla kazanılarak yeni pillerin üretiminde kullanılabilir.",
          ],
        },
      ],
    },
  },
];
