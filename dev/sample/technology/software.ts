import type { Subject } from '../subject';

export const software: Subject[] = [
  {
    topic: 'software',
    picture: { icons: ['penguin', 'laptop'], colours: ['#fef08a', '#eab308'] },
    en: {
      title: 'Linux',
      redirects: ['GNU/Linux'],
      description: 'Family of open-source operating systems',
      lead: "**Linux** is a family of free operating systems. It began as a Finnish student's hobby, and now runs billions of phones and the world's fastest supercomputers. Linus Torvalds released its core, the kernel, in 1991.",
      facts: [
        ['Creator', 'Linus Torvalds'],
        ['First release', '17 September 1991'],
        ['Written mainly in', 'C'],
        ['Mascot', 'Tux the penguin'],
      ],
      sections: [
        {
          heading: 'Just a hobby',
          parts: [
            'In August 1991, Torvalds, then 21 and studying in Helsinki, told an online discussion group that he was writing an operating system. He assured them that it would be nothing big or professional. The first version had about ten thousand lines of code. Combined with tools from the GNU project, it made a complete system that anyone could use.',
          ],
        },
        {
          heading: 'Built in the open',
          parts: [
            "The kernel's licence lets anyone study, change and share it, provided that the versions they distribute stay just as free. Thousands of programmers contribute every year, many of them employed by rival companies. To keep track of their work, Torvalds wrote another program in 2005. Called Git, it became a standard tool throughout the software industry.",
          ],
        },
        {
          heading: 'Hidden everywhere',
          parts: [
            'Most people use Linux daily without seeing it. It serves much of the [[World Wide Web]] and runs inside televisions, routers and cars. In 2021 it flew on Mars, aboard the little helicopter Ingenuity. Its mascot is a contented penguin named Tux; Torvalds likes to recall that a penguin once nipped him on a visit to Australia.',
          ],
        },
      ],
    },
    tr: {
      title: 'Linux',
      redirects: ['GNU/Linux'],
      description: 'Açık kaynaklı işletim sistemi ailesi',
      lead: "**Linux**, özgür bir işletim sistemi ailesidir. Finlandiyalı bir öğrencinin hobisi olarak doğan Linux, bugün milyarlarca telefonu ve dünyanın en hızlı süper bilgisayarlarını çalıştırır. Linus Torvalds, çekirdeği 1991'de yayımlamıştır.",
      facts: [
        ['Geliştiricisi', 'Linus Torvalds'],
        ['İlk sürüm', '17 Eylül 1991'],
        ['Başlıca programlama dili', 'C'],
        ['Maskotu', 'Penguen Tux'],
      ],
      sections: [
        {
          heading: 'Yalnızca bir hobi',
          parts: [
            "Helsinki'de okuyan 21 yaşındaki Torvalds, Ağustos 1991'de bir tartışma grubuna ileti göndererek bir işletim sistemi yazdığını duyurdu. Bunun büyük ve profesyonel bir iş olmayacağını da özellikle belirtiyordu. İlk sürüm yaklaşık on bin satır koddan oluşuyordu. Çekirdek, GNU projesinin araçlarıyla birleşince ortaya herkesin kendi bilgisayarına kurup kullanabileceği eksiksiz bir sistem çıktı.",
          ],
        },
        {
          heading: 'Ortak emek',
          parts: [
            "Çekirdeğin lisansı herkese kodu inceleme, değiştirme ve paylaşma hakkı tanır; koşulu, dağıtılan sürümlerin de aynı ölçüde özgür kalmasıdır. Projeye her yıl, birçoğu rakip şirketlerde çalışan binlerce programcı katkıda bulunur. Torvalds bu katkıları izleyebilmek için 2005'te Git adlı aracı yazdı. Türkiye'de TÜBİTAK'ın geliştirdiği Pardus da bu çekirdek üzerine kurulan dağıtımlardan biridir.",
          ],
        },
        {
          heading: 'Her yerde',
          parts: [
            "Çoğu insan Linux'u her gün farkında olmadan kullanır. [[World Wide Web]] sunucularının büyük bölümü, pek çok televizyon, modem ve otomobil onunla çalışır. Sistem, 2021'de küçük Ingenuity helikopteriyle Mars'ta bile uçmuştur. Maskotu, Tux adında karnı tok, keyfi yerinde bir penguendir. Torvalds, bir Avustralya gezisinde küçük bir penguenin kendisini ısırdığını anlatmayı sever.",
          ],
        },
      ],
    },
  },
  {
    topic: 'software',
    picture: {
      icons: ['input-latin-letters', 'grinning-face', 'globe-showing-europe-africa'],
      colours: ['#c2410c', '#7f1d1d'],
    },
    en: {
      title: 'Unicode',
      description: "Standard for encoding the world's writing",
      lead: '**Unicode** is the standard that gives every letter, symbol and emoji its own number, so that text looks right on computers anywhere in the world. Its first version appeared in 1991. It now covers more than 150,000 characters, from the Latin alphabet to Egyptian hieroglyphs.',
      sections: [
        {
          heading: 'An age of garbled text',
          parts: [
            'Most early encodings had room for no more than 256 characters, so each region filled the slots in its own way. A Turkish message opened with Western European settings would sprout Icelandic letters, turning *ş* into *þ* and *ğ* into *ð*. In the late 1980s, engineers at Xerox and Apple began planning a single list for every language.',
          ],
        },
        {
          heading: 'Designed on a placemat',
          parts: [
            'The numbers still have to be stored as bytes. In 1992 Ken Thompson and Rob Pike sketched a scheme on a placemat in a New Jersey diner. Called UTF-8, it spends between one and four bytes on each character and leaves plain English files unchanged. It now carries almost every page on the [[World Wide Web]].',
          ],
        },
        {
          heading: 'Emoji and other puzzles',
          parts: [
            'Hundreds of emoji joined the standard in 2010, so that Japanese phones could exchange messages with the rest of the world. Anyone may propose a new one. Ordinary letters can be trickier: in Turkish the capital of *i* is *İ*, while *I* belongs with the dotless *ı*, a detail that has tripped up countless programs.',
          ],
        },
      ],
    },
    tr: {
      title: 'Unicode',
      redirects: ['Evrensel Kod'],
      description: 'Dünya yazılarını kodlayan standart',
      lead: "**Unicode**, her harfe, simgeye ve emojiye ayrı bir numara vererek metinlerin dünyanın bütün bilgisayarlarında doğru görünmesini sağlayan standarttır. İlk sürümü 1991'de yayımlanmıştır. Latin alfabesinden Orhun yazısına ve Mısır hiyerogliflerine kadar 150 binden fazla karakteri kapsar.",
      sections: [
        {
          heading: 'Bozuk harfler çağı',
          parts: [
            "Eski kodlamaların çoğunda en fazla 256 karaktere yer vardı ve her bölge bu yerleri kendi harfleriyle dolduruyordu. Batı Avrupa ayarlarıyla açılan Türkçe bir metinde bu yüzden İzlandaca harfler belirir, *ş* yerine *þ*, *ğ* yerine *ð* görünürdü. Xerox ve Apple mühendisleri, 1980'lerin sonunda bütün dilleri kapsayacak tek bir liste üzerinde çalışmaya başladı.",
          ],
        },
        {
          heading: 'Lokantada doğan tasarım',
          parts: [
            "Karakterlere verilen numaraların bellekte baytlar hâlinde saklanması gerekir. Ken Thompson ile Rob Pike, 1992'de New Jersey'deki bir lokantada servis kâğıdının üzerine bunun için bir yöntem çizdi. UTF-8 adlı bu kodlama her karakter için bir ila dört bayt kullanır ve düz İngilizce dosyaları değiştirmez. Bugün [[World Wide Web]] sayfalarının neredeyse tamamı böyle kodlanır.",
          ],
        },
        {
          heading: 'Emojiler ve noktalı İ',
          parts: [
            "Japon telefonlarının dünyanın geri kalanıyla sorunsuz yazışabilmesi için 2010'da standarda yüzlerce emoji eklendi. Yeni bir emojiyi dileyen herkes önerebilir. Sıradan harfler ise bazen daha çok sorun çıkarır: Çoğu dilde *i* harfinin büyüğü *I* iken Türkçede *İ* olur. Bu küçük ayrıntıyı gözden kaçıran sayısız program, Türkçe ayarlı bilgisayarlarda beklenmedik hatalar vermiştir.",
          ],
        },
      ],
    },
  },
];
