import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'computing',
    picture: { icons: ['desktop-computer', 'floppy-disk'], colours: ['#a5f3fc', '#0e7490'] },
    en: {
      title: 'Computer',
      description: 'Machine that follows programs',
      lead: 'A **computer** is a machine that carries out a list of instructions, called a program. The first electronic ones filled whole rooms, yet were far slower than the cheapest phone. Given another program, the same machine can keep accounts, play [[Chess|chess]] or fly an aircraft.',
      sections: [
        {
          heading: 'Gears and cards',
          parts: [
            { main: ['Antikythera mechanism', 'Ada Lovelace'] },
            'For two thousand years, calculating machines did the one job that their gears were cut for. In the 1830s Charles Babbage designed one that would take its orders from punched cards, and programs were written for it although it was never built.',
          ],
        },
        {
          heading: 'Electronics',
          parts: [
            { main: ['Transistor'] },
            'A computer is made of switches that work other switches. Glass valves were hot and often failed. Their solid successors have shrunk until billions fit on a chip the size of a fingernail.',
          ],
        },
        {
          heading: 'Software',
          parts: [
            { main: ['Linux', 'Unicode'] },
            'An operating system shares the machine among its programs. Since it handles only numbers, every letter of every alphabet needs a number on which all makers agree.',
          ],
        },
        {
          heading: 'Impact',
          parts: [
            { main: ['World Wide Web', 'Lithium-ion battery'] },
            'Joined in networks, computers became a way to publish and to talk. Light batteries then took them off the desk and into the pocket.',
          ],
        },
      ],
    },
    tr: {
      title: 'Bilgisayar',
      description: 'Program çalıştıran makine',
      lead: '**Bilgisayar**, program adı verilen komut dizilerini yerine getiren makinedir. İlk elektronik bilgisayarlar koca odaları dolduruyordu, ama en ucuz telefondan bile çok daha yavaştı. Aynı makine, programı değiştirilerek hesap tutabilir, [[Satranç|satranç]] oynayabilir ya da uçak uçurabilir.',
      sections: [
        {
          heading: 'Dişliler ve kartlar',
          parts: [
            { main: ['Antikitera düzeneği', 'Ada Lovelace'] },
            "Hesap makineleri iki bin yıl boyunca yalnızca dişlilerinin izin verdiği işi yaptı. Charles Babbage 1830'larda komutlarını delikli kartlardan alacak bir makine tasarladı; makine hiç yapılmadığı hâlde onun için programlar yazıldı.",
          ],
        },
        {
          heading: 'Elektronik',
          parts: [
            { main: ['Transistör'] },
            'Bilgisayar, birbirini açıp kapatan anahtarlardan oluşur. Cam lambalar çok ısınır, sık bozulurdu. Yerlerini alan parçalar öyle küçüldü ki tırnak kadar bir yongaya milyarlarcası sığıyor.',
          ],
        },
        {
          heading: 'Yazılım',
          parts: [
            { main: ['Linux', 'Unicode'] },
            'İşletim sistemi makineyi programlar arasında paylaştırır. Makine yalnızca sayılarla çalıştığından, her alfabenin her harfine bütün üreticilerin kabul ettiği bir sayı gerekir.',
          ],
        },
        {
          heading: 'Etkileri',
          parts: [
            { main: ['World Wide Web', 'Lityum iyon pil'] },
            'Ağlarla birbirine bağlanan bilgisayarlar yayın yapmanın ve haberleşmenin aracı oldu. Hafif piller de onları masadan alıp cebe taşıdı.',
          ],
        },
      ],
    },
  },
  {
    topic: 'engineering',
    picture: {
      icons: ['building-construction', 'gear', 'wrench'],
      colours: ['#fde68a', '#d97706'],
    },
    en: {
      title: 'Engineering',
      description: 'Design of machines and structures',
      lead: '**Engineering** is the use of science and [[Mathematics|mathematics]] to design machines and structures. It is far older than the sciences on which it draws, since builders learned what would stand long before anyone could say why. Every design is a bargain between strength, weight, cost and time.',
      sections: [
        {
          heading: 'Machines',
          parts: [
            { main: ['Antikythera mechanism', 'Ismail al-Jazari'] },
            'Gears, cranks and valves were worked out for clocks, pumps and toys. A few makers described their devices so exactly that they can be rebuilt from the drawings today.',
          ],
        },
        {
          heading: 'Structures',
          parts: [
            { main: ['Mimar Sinan', '1915 Çanakkale Bridge'] },
            'Stone is strong when pressed and weak when pulled, so the old masters spanned their spaces with arches and domes. Steel cable bears pulling, and can carry a road over two kilometres of open water.',
          ],
        },
        {
          heading: 'Moving people and goods',
          parts: [
            { main: ['Tünel', 'Panama Canal', 'Concorde'] },
            'Engineers have gone under hills, lifted ships over a continent and flown passengers at twice the speed of sound. Whether a work lasts depends on its cost as much as on its daring.',
          ],
        },
        {
          heading: 'The very small',
          parts: [
            { main: ['Transistor'] },
            'Since the middle of the twentieth century, some of the hardest problems have been too small to see. The parts of a modern chip are measured in millionths of a millimetre.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mühendislik',
      description: 'Makine ve yapı tasarımı',
      lead: '**Mühendislik**, bilimden ve [[Matematik|matematikten]] yararlanarak makineler ve yapılar tasarlama işidir. Dayandığı bilimlerden çok daha eskidir; ustalar neyin ayakta duracağını, nedeni açıklanmadan çok önce öğrenmiştir. Her tasarım dayanıklılık, ağırlık, maliyet ve zaman arasında bir dengedir.',
      sections: [
        {
          heading: 'Makineler',
          parts: [
            { main: ['Antikitera düzeneği', 'Cezerî'] },
            'Dişliler, kranklar ve vanalar saatler, pompalar ve oyuncaklar için geliştirildi. Bazı ustalar düzeneklerini öyle ayrıntılı anlattı ki bugün çizimlerine bakılarak yeniden yapılabiliyor.',
          ],
        },
        {
          heading: 'Yapılar',
          parts: [
            { main: ['Mimar Sinan', '1915 Çanakkale Köprüsü'] },
            'Taş basınca dayanır, çekmeye dayanmaz; eski ustalar bu yüzden açıklıkları kemer ve kubbeyle geçti. Çelik halat ise çekmeye dayanır ve bir yolu iki kilometrelik suyun üzerinden taşıyabilir.',
          ],
        },
        {
          heading: 'İnsan ve yük taşımak',
          parts: [
            { main: ['Tünel (İstanbul)', 'Panama Kanalı', 'Concorde'] },
            'Mühendisler tepelerin altından geçti, gemileri bir kıtanın üzerinden aşırdı, yolcuları sesin iki katı hızla uçurdu. Bir eserin ömrünü cesareti kadar maliyeti de belirler.',
          ],
        },
        {
          heading: 'Çok küçük ölçek',
          parts: [
            { main: ['Transistör'] },
            'Yirminci yüzyılın ortasından beri en zor sorunların bir bölümü gözle görülemeyecek kadar küçüktür. Bir yonganın parçaları milimetrenin milyonda biriyle ölçülür.',
          ],
        },
      ],
    },
  },
];
