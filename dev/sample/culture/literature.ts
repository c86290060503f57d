import type { Subject } from '../subject';

export const literature: Subject[] = [
  {
    topic: 'literature',
    picture: { icons: ['horse', 'shield', 'donkey'], colours: ['#bfe3f5', '#f2c14e'] },
    en: {
      title: 'Don Quixote',
      redirects: ['Don Quijote'],
      description: 'Novel by Miguel de Cervantes',
      lead: '**Don Quixote** is a Spanish novel by Miguel de Cervantes. It was published in two parts, in 1605 and 1615. The tale of a man who reads so many romances that he attacks windmills, it is often called the first modern novel.',
      facts: [
        ['Author', 'Miguel de Cervantes'],
        ['Language', 'Spanish'],
        ['Published', '1605 and 1615'],
        ['Setting', 'La Mancha, Spain'],
      ],
      sections: [
        {
          heading: 'Knight and squire',
          parts: [
            'An ageing gentleman of La Mancha polishes some old armour, names his bony horse Rocinante and rides out to right wrongs. He takes inns for castles and sheep for armies. Beside him on a donkey rides Sancho Panza, a farmer full of proverbs, in a pairing of lofty and plain speech that recalls [[Karagöz and Hacivat]].',
          ],
        },
        {
          heading: 'A book that knows it is a book',
          parts: [
            'In the second part, the heroes meet people who have read the first and recognise them. They also hear of a false sequel, which a rival author really had published in 1614. The knight is so offended that he abandons his journey to Zaragoza and goes to Barcelona, simply to prove that book wrong.',
          ],
        },
        {
          heading: 'The author',
          parts: [
            'Cervantes had adventures enough of his own. He lost the use of his left hand at the Battle of Lepanto in 1571, and was later held captive in Algiers for five years, trying four times to escape. Back in Spain he collected taxes and was jailed over his accounts. Fame came when he was nearly sixty.',
          ],
        },
      ],
    },
    tr: {
      title: 'Don Kişot',
      redirects: ['Don Quijote'],
      description: "Miguel de Cervantes'in romanı",
      lead: "**Don Kişot**, İspanyol yazar Miguel de Cervantes'in romanıdır. 1605 ve 1615 yıllarında iki cilt hâlinde yayımlanmıştır. Yel değirmenlerine saldıran bir kitap tutkununu anlatan eser, tarihin ilk modern romanı olarak kabul edilir.",
      facts: [
        ['Yazar', 'Miguel de Cervantes'],
        ['Özgün dili', 'İspanyolca'],
        ['Yayımlanışı', '1605 ve 1615'],
        ['Geçtiği yer', 'La Mancha, İspanya'],
      ],
      sections: [
        {
          heading: 'Şövalye ile silahtarı',
          parts: [
            "La Manchalı yaşlıca bir asilzade eski zırhını parlatır, sıska atına Rocinante adını verir ve haksızlıkları gidermek üzere yola düşer. Hanları şato, koyunları ordu sanır. Dilinden atasözü eksik olmayan köylü Sancho Panza da eşeğiyle ona eşlik eder. Biri ağdalı, öteki dobra konuşan ikili, [[Karagöz ve Hacivat|Karagöz ile Hacivat'ı]] andırır.",
          ],
        },
        {
          heading: 'Kitap içinde kitap',
          parts: [
            "İkinci ciltte kahramanlar, birinci cildi okumuş ve kendilerini tanıyan kişilerle karşılaşır. Başka bir yazarın 1614'te gerçekten yayımladığı sahte devam kitabından da haberleri olur. Buna çok içerleyen şövalye, sırf o kitabı yalancı çıkarmak için Zaragoza'ya gitmekten vazgeçer ve Barselona'nın yolunu tutar.",
          ],
        },
        {
          heading: 'Yazar',
          parts: [
            "Cervantes'in kendi yaşamı da serüvenlerle doludur. 1571'de İnebahtı Deniz Muharebesi'nde sol eli sakat kaldı; daha sonra Cezayir'de beş yıl tutsak yaşadı ve dört kez kaçmayı denedi. İspanya'ya dönünce vergi topladı, hesaplarındaki açık yüzünden hapse girdi. Üne kavuştuğunda altmışına merdiven dayamıştı.",
          ],
        },
      ],
    },
  },
  {
    topic: 'literature',
    picture: { icons: ['frog', 'lotus', 'droplet'], colours: ['#fde2e4', '#b57ba6'] },
    en: {
      title: 'Haiku',
      description: 'Short Japanese form of poetry',
      lead: 'A **haiku** is a Japanese poem that catches a single moment in just 17 beats, making it one of the shortest literary forms in the world. The beats fall in groups of five, seven and five, and one word traditionally signals the season. Its most celebrated master is Matsuo Bashō.',
      sections: [
        {
          heading: 'Origins',
          parts: [
            'The form began as the opening verse of a party game, in which poets took turns adding to a chain. In the seventeenth century Bashō showed that the opening could hold a whole world by itself. The name haiku became usual only in the 1890s, through the poet and critic Masaoka Shiki.',
          ],
        },
        {
          heading: 'The old pond',
          parts: [
            "Bashō's best-known poem, from 1686, contains only an old pond, a frog jumping in and the sound of the water. The frog tells a Japanese reader that it is spring. A small cutting word divides stillness from movement. As in [[The Great Wave off Kanagawa]], something lasting is set beside something gone in an instant.",
          ],
        },
        {
          heading: 'Around the world',
          parts: [
            'Early in the twentieth century, translations encouraged poets such as Ezra Pound to strip their verse down to one clear image. Haiku are now written in dozens of languages. Because a Japanese beat is shorter than most English syllables, many writers in English use fewer than seventeen, aiming for a poem that lasts one breath.',
          ],
        },
      ],
    },
    tr: {
      title: 'Haiku',
      redirects: ['Hayku'],
      description: 'Kısa bir Japon şiir biçimi',
      lead: "**Haiku**, bir anlık izlenimi yalnızca 17 heceyle yakalayan ve dünya edebiyatının en kısa biçimlerinden biri olan geleneksel Japon şiiridir. Heceler beş, yedi, beş düzeninde sıralanır; şiirde mevsimi sezdiren bir sözcük bulunur. Türün en ünlü ustası Matsuo Başo'dur.",
      sections: [
        {
          heading: 'Kökeni',
          parts: [
            "Haiku başlangıçta, şairlerin bir mecliste sırayla dize ekleyerek ördüğü zincirleme şiirlerin açılış bölümüydü. Başo, 17. yüzyılda bu kısacık girişin tek başına da koca bir dünyayı taşıyabileceğini gösterdi. Türün bugünkü adı ise ancak 1890'larda, şair ve eleştirmen Masaoka Şiki sayesinde yaygınlaştı.",
          ],
        },
        {
          heading: 'Eski havuz',
          parts: [
            "Başo'nun 1686 tarihli en ünlü şiirinde yalnızca eski bir havuz, içine atlayan bir kurbağa ve suyun sesi vardır. Kurbağa, Japon okura mevsimin ilkbahar olduğunu söyler. Küçük bir kesme sözcüğü durgunluğu hareketten ayırır. [[Büyük Dalga]] resminde olduğu gibi, kalıcı olanla bir anlık olan yan yana gelir.",
          ],
        },
        {
          heading: 'Dünyada haiku',
          parts: [
            '20. yüzyılın başında yapılan çeviriler, Ezra Pound gibi şairleri şiiri tek bir duru imgeye indirmeye yöneltti. Türk edebiyatında Orhan Veli de bu biçimle ilgilenmiş ve haiku çevirileri yapmıştır. Bugün onlarca dilde haiku yazılır; birçok şair hece saymak yerine şiirin tek solukta okunmasını gözetir.',
          ],
        },
      ],
    },
  },
];
