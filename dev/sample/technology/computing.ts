import type { Subject } from '../subject';

export const computing: Subject[] = [
  {
    topic: 'computing',
    picture: { icons: ['gear', 'crescent-moon', 'amphora'], colours: ['#075985', '#041c32'] },
    en: {
      title: 'Antikythera mechanism',
      description: 'Ancient Greek astronomical calculator',
      lead: 'The **Antikythera mechanism** is an ancient Greek device of bronze gears, recovered from a shipwreck in 1901. It was about the size of a shoebox. Able to predict eclipses more than 2,000 years ago, it is the oldest known computer. Nothing as intricate is known until the astronomical clocks of the fourteenth century.',
      sections: [
        {
          heading: 'Out of the sea',
          parts: [
            'In 1900, sponge divers came upon an ancient wreck off the small island of Antikythera, between Crete and the Greek mainland. Among the statues raised over the following year lay a corroded lump that attracted little interest until someone noticed a gearwheel in it. Its 82 surviving fragments are kept in the National Archaeological Museum in Athens.',
          ],
        },
        {
          heading: 'The sky in a box',
          parts: [
            "Turning the mechanism by hand moved pointers that showed where the Sun and Moon would be on a chosen date. A small rotating ball displayed the Moon's phase. Spiral dials on the back tracked a calendar of nineteen years and an eclipse cycle of 223 months, and a little dial counted the years to the Olympic Games.",
          ],
        },
        {
          heading: 'Reading the fragments',
          parts: [
            'X-ray scans made in 2005 revealed thousands of tiny Greek letters, part of a guide inscribed on the machine itself. Thirty gears survive, and one ingenious set imitates the way the Moon speeds up and slows down. Unlike the engine that [[Ada Lovelace]] later described, it could not be programmed: its arithmetic was fixed in its teeth.',
          ],
        },
      ],
    },
    tr: {
      title: 'Antikitera düzeneği',
      redirects: ['Antikythera mekanizması'],
      description: "Antik Yunan'dan kalma gök hesaplayıcısı",
      lead: "**Antikitera düzeneği**, 1901'de bir batıktan çıkarılan tunç dişlili Antik Yunan aygıtıdır. Yaklaşık bir ayakkabı kutusu büyüklüğündedir. Tutulmaları iki bin yıl önce hesaplayabilen aygıt, bilinen en eski bilgisayar olarak kabul edilir.",
      sections: [
        {
          heading: 'Denizden çıkan çark',
          parts: [
            "Sünger avcıları 1900'de, Girit ile Mora arasındaki küçük Antikitera Adası'nın açıklarında antik bir batığa rastladı. Ertesi yıla uzanan çalışmalarda heykellerle birlikte çıkarılan aşınmış bir tunç parçası, içinde bir dişli çark olduğu fark edilene kadar kimsenin ilgisini çekmedi. Düzeneğin günümüze ulaşan irili ufaklı 82 parçası bugün Atina'daki Ulusal Arkeoloji Müzesinde korunmaktadır; geri kalanı kayıptır.",
          ],
        },
        {
          heading: 'Kutudaki gökyüzü',
          parts: [
            "Düzenek elle çevrildiğinde ibreler, Güneş'in ve Ay'ın seçilen tarihte gökyüzünün neresinde olacağını gösteriyordu. Kendi çevresinde dönen küçük bir küre de Ay'ın evresini bildiriyordu. Arka yüzdeki sarmal kadranlar on dokuz yıllık bir takvimi ve 223 aylık tutulma döngüsünü izliyor, küçük bir kadran ise bir sonraki Olimpiyat Oyunları'na kaç yıl kaldığını sayıyordu.",
          ],
        },
        {
          heading: 'Parçaları okumak',
          parts: [
            "X ışınlarıyla 2005'te yapılan taramalar, aygıtın üzerine kazınmış bir açıklama metnine ait binlerce küçük Yunan harfini ortaya çıkardı. Günümüze otuz dişli ulaşmıştır; bunlardan birkaçı Ay'ın gökyüzünde bir hızlanıp bir yavaşlamasını ustaca taklit eder. [[Ada Lovelace]]'ın yüzyıllar sonra anlatacağı makinenin tersine bu düzenek programlanamıyordu, çünkü yapacağı hesap çarkların diş sayılarıyla baştan belirlenmişti.",
          ],
        },
      ],
    },
  },
  {
    topic: 'computing',
    picture: { icons: ['woman-technologist', 'scroll'], colours: ['#86198f', '#3b0764'] },
    en: {
      title: 'Ada Lovelace',
      redirects: ['Ada Byron'],
      description: 'English mathematician (1815–1852)',
      lead: "**Ada Lovelace** (10 December 1815 – 27 November 1852) was an English mathematician and writer. She is remembered for publishing a computer program a century before there was a machine to run it. It appeared in 1843, in her notes on Charles Babbage's Analytical Engine.",
      sections: [
        {
          heading: "A poet's daughter",
          parts: [
            'Ada was the daughter of Lord Byron, who left England when she was a baby. Her mother, hoping to suppress any poetic wildness, had her tutored in mathematics. At twelve she studied birds in order to design a flying machine. At seventeen she met Babbage, and was captivated by a working section of his mechanical calculator.',
          ],
        },
        {
          heading: 'Note G',
          parts: [
            "Translating an Italian engineer's paper on the Analytical Engine, Lovelace added seven notes that ran much longer than the original. The last, prepared in close correspondence with Babbage, sets out step by step how the engine could calculate the Bernoulli numbers. Like the [[Antikythera mechanism]], the machine would have computed with gears, but it was never completed.",
          ],
        },
        {
          heading: 'Beyond arithmetic',
          parts: [
            'Lovelace compared the engine to a loom, weaving algebra where a loom weaves flowers and leaves. If the rules of harmony could be written as symbols, she suggested, it might even compose music. She doubted that it could originate anything, a view that Alan Turing later debated. The programming language Ada is named in her honour.',
          ],
        },
      ],
    },
    tr: {
      title: 'Ada Lovelace',
      redirects: ['Ada Byron'],
      description: 'İngiliz matematikçi (1815-1852)',
      lead: "**Ada Lovelace** (10 Aralık 1815 - 27 Kasım 1852), İngiliz matematikçi ve yazardır. İlk bilgisayarlardan yüz yıl önce bir bilgisayar programı yayımlamasıyla tanınır. Program, 1843'te Charles Babbage'ın Analitik Makine'si üzerine yazdığı notlarda yer almıştır.",
      sections: [
        {
          heading: 'Şairin kızı',
          parts: [
            "Ada, kendisi daha bebekken İngiltere'den ayrılan şair Lord Byron'ın kızıydı. Annesi, babasına çekmesinden korktuğu için ona sıkı bir matematik eğitimi aldırdı. On iki yaşındayken uçan bir makine tasarlamak amacıyla kuşların kanatlarını inceledi. On yedi yaşında Babbage ile tanıştı ve onun mekanik hesap makinesinin çalışan bir bölümünü görünce bu buluşa hayran kaldı.",
          ],
        },
        {
          heading: 'G notu',
          parts: [
            'Lovelace, bir İtalyan mühendisin Analitik Makine hakkındaki makalesini çevirirken metne aslından çok daha uzun yedi not ekledi. Babbage ile yazışarak hazırladığı sonuncu not, makinenin Bernoulli sayılarını nasıl hesaplayacağını adım adım gösterir. Komutlarını delikli kartlardan alacak olan bu makine de [[Antikitera düzeneği]] gibi dişlilerle çalışacaktı, ancak yapımı hiçbir zaman tamamlanamadı ve tasarım kâğıt üzerinde kaldı.',
          ],
        },
        {
          heading: 'Hesabın ötesinde',
          parts: [
            "Lovelace'a göre dokuma tezgâhı nasıl çiçekler ve yapraklar dokuyorsa bu makine de cebirsel desenler dokuyacaktı. Armoni kuralları simgelerle yazılabilirse makinenin beste bile yapabileceğini düşünüyordu. Öte yandan onun kendiliğinden yeni bir şey yaratabileceğine inanmıyordu; Alan Turing bu görüşü yüz yıl sonra ünlü bir makalesinde tartıştı. Ada programlama dili onun adını taşır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'computing',
    picture: { icons: ['globe-with-meridians', 'laptop', 'link'], colours: ['#1e3a8a', '#0a1029'] },
    en: {
      title: 'World Wide Web',
      redirects: ['WWW', 'The Web'],
      description: 'System of linked pages on the Internet',
      lead: 'The **World Wide Web** is a system of linked pages that are read in a browser. It transformed the Internet from a tool for specialists into a part of daily life for billions of people. Tim Berners-Lee proposed it in 1989 at CERN, the physics laboratory near Geneva.',
      facts: [
        ['Inventor', 'Tim Berners-Lee'],
        ['Proposed', 'March 1989'],
        ['Birthplace', 'CERN, near Geneva'],
        ['Made free to all', '30 April 1993'],
      ],
      sections: [
        {
          heading: 'Three simple ideas',
          parts: [
            'The Internet already connected computers; what it lacked was an easy way to get from one document to another. Berners-Lee supplied three things: an address for every page, a protocol called HTTP for fetching it, and a language called HTML for writing it. Anyone could link to anything, without asking permission from its owner.',
          ],
        },
        {
          heading: 'The first website',
          parts: [
            "By the end of 1990, the first server and browser were running on a black NeXT computer at CERN. A handwritten label warned colleagues not to switch it off. The first site explained the project itself, including how to make pages of one's own. The browser was also an editor, since readers were expected to write.",
          ],
        },
        {
          heading: 'Given away',
          parts: [
            'In 1993 CERN put the software in the public domain, and the Mosaic browser won a wide audience by showing pictures among the text. A few hundred sites became a million within about four years. Today a great many of them are served by computers running [[Linux]], and nearly all store their text in [[Unicode]].',
          ],
        },
      ],
    },
    tr: {
      title: 'World Wide Web',
      redirects: ['WWW', 'Dünya Çapında Ağ'],
      description: 'İnternet üzerindeki bağlantılı sayfalar sistemi',
      lead: "**World Wide Web**, tarayıcıyla okunan birbirine bağlı sayfalardan oluşan bilgi sistemidir. Uzmanların aracı olan internetin milyarlarca insanın gündelik hayatına girmesini sağlamıştır. Tim Berners-Lee, sistemi 1989'da CERN'de önermiştir.",
      facts: [
        ['Mucidi', 'Tim Berners-Lee'],
        ['Önerildiği tarih', 'Mart 1989'],
        ['Doğduğu yer', 'CERN, Cenevre yakınları'],
        ['Serbest kullanıma açılışı', '30 Nisan 1993'],
      ],
      sections: [
        {
          heading: 'Üç yalın fikir',
          parts: [
            'İnternet bilgisayarları zaten birbirine bağlıyordu; eksik olan, bir belgeden ötekine kolayca geçmenin yoluydu. Berners-Lee bunun için üç şey geliştirdi: her sayfaya özgü bir adres, sayfayı getirmeye yarayan HTTP protokolü ve sayfayı yazmaya yarayan HTML dili. Artık isteyen herkes, sahibinden izin almaya gerek duymadan dünyanın öbür ucundaki bir belgeye bağlantı verebilecekti.',
          ],
        },
        {
          heading: 'İlk site',
          parts: [
            "İlk sunucu ile ilk tarayıcı, 1990'ın sonunda CERN'deki siyah bir NeXT bilgisayarında çalışıyordu. Kasanın üzerindeki el yazısı etiket, çalışanları makineyi kapatmamaları için uyarıyordu. İlk site projenin kendisini tanıtıyor, ziyaretçilere kendi sayfalarını nasıl hazırlayacaklarını anlatıyordu. Okurların aynı zamanda yazar olacağı düşünüldüğü için ilk tarayıcı, sayfaları göstermenin yanında düzenlemeye de olanak veriyordu.",
          ],
        },
        {
          heading: 'Herkese açık',
          parts: [
            "CERN, 1993'te yazılımı kamu malı ilan etti. Aynı yıl çıkan Mosaic tarayıcısı, resimleri metnin içinde göstererek geniş bir kitleye ulaştı. Birkaç yüz olan site sayısı yaklaşık dört yılda bir milyonu buldu. Günümüzde bu sitelerin pek çoğu [[Linux]] kullanan sunucularda barındırılır, hemen hepsinin metni de [[Unicode]] standardına göre kodlanarak okura ulaşır.",
          ],
        },
      ],
    },
  },
];
