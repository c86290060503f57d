import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'history',
    picture: { icons: ['mosque', 'sailboat', 'tulip'], colours: ['#fecaca', '#b91c1c'] },
    en: {
      title: 'Ottoman Empire',
      redirects: ['Ottomans'],
      description: 'Empire on three continents, c. 1299–1922',
      lead: 'The **Ottoman Empire** was a state that grew from a small principality in north-western Anatolia around 1299. It was one of the longest-lived empires in history, ruled by a single family for more than six hundred years. At its height it reached from Hungary to Yemen and from Algiers to Baghdad.',
      sections: [
        {
          heading: 'Rise',
          parts: [
            { main: ['Fall of Constantinople'] },
            'The first sultans crossed into the Balkans and slowly surrounded what was left of Byzantium. In 1453 Mehmed II took its capital, made it his own, and filled it with settlers of many faiths.',
          ],
        },
        {
          heading: 'The classical age',
          parts: [
            { main: ['Piri Reis map', 'Mimar Sinan'] },
            'Under Selim I and Süleyman, Ottoman fleets sailed from the western Mediterranean to the Indian Ocean. The wealth of the provinces paid for mosques, bridges and aqueducts that still stand.',
          ],
        },
        {
          heading: 'Daily life',
          parts: [
            { main: ['Turkish coffee', 'Karagöz and Hacivat', 'Tulip'] },
            'Townsmen met in coffee houses for news and shadow plays, and gardeners competed over rare bulbs. In the country, no fair was complete without [[Oil wrestling|oil wrestling]].',
          ],
        },
        {
          heading: 'Reform',
          parts: [
            { main: ['Tünel', 'The Tortoise Trainer'] },
            'In the nineteenth century the state remade its army, schools and laws. Railways, newspapers and oil painting arrived, though too slowly for the reformers.',
          ],
        },
        {
          heading: 'Fall',
          parts: [
            { main: ['Gallipoli campaign'] },
            'The empire entered the First World War beside Germany, held the Dardanelles, and lost almost everything else. The sultanate was abolished in 1922.',
          ],
        },
      ],
    },
    tr: {
      title: 'Osmanlı İmparatorluğu',
      redirects: ['Osmanlılar', 'Osmanlı Devleti'],
      description: 'Üç kıtaya yayılmış imparatorluk (1299-1922)',
      lead: "**Osmanlı İmparatorluğu**, 1299 dolaylarında Kuzeybatı Anadolu'da küçük bir beylik olarak kurulan devlettir. Altı yüz yıldan uzun süre tek bir hanedanın yönettiği, tarihin en uzun ömürlü imparatorluklarından biridir. En geniş döneminde Macaristan'dan Yemen'e, Cezayir'den Bağdat'a uzanıyordu.",
      sections: [
        {
          heading: 'Yükseliş',
          parts: [
            { main: ["İstanbul'un Fethi"] },
            "İlk padişahlar Rumeli'ye geçerek Bizans'tan geriye kalanı yavaş yavaş kuşattı. II. Mehmed 1453'te Bizans'ın başkentini aldı, kendi başkenti yaptı ve kente her inançtan insan yerleştirdi.",
          ],
        },
        {
          heading: 'Klasik çağ',
          parts: [
            { main: ['Pîrî Reis Haritası', 'Mimar Sinan'] },
            "Yavuz ve Kanuni dönemlerinde Osmanlı donanması Batı Akdeniz'den Hint Okyanusu'na kadar yelken açtı. Eyaletlerin geliriyle, bugün de ayakta olan camiler, köprüler ve su kemerleri yapıldı.",
          ],
        },
        {
          heading: 'Gündelik hayat',
          parts: [
            { main: ['Türk kahvesi', 'Karagöz ve Hacivat', 'Lale'] },
            'Kentliler haber almak ve gölge oyunu izlemek için kahvehanelerde buluşur, bahçıvanlar ender soğanlar için yarışırdı. Taşrada [[Yağlı güreş|yağlı güreşsiz]] panayır olmazdı.',
          ],
        },
        {
          heading: 'Yenileşme',
          parts: [
            { main: ['Tünel (İstanbul)', 'Kaplumbağa Terbiyecisi'] },
            'Devlet on dokuzuncu yüzyılda ordusunu, okullarını ve yasalarını yeniledi. Demiryolu, gazete ve yağlı boya resim geldi; ama değişim, reformculara göre fazla yavaştı.',
          ],
        },
        {
          heading: 'Dağılma',
          parts: [
            { main: ['Çanakkale Savaşı'] },
            "İmparatorluk Birinci Dünya Savaşı'na Almanya'nın yanında girdi; Çanakkale'yi savundu, ama topraklarının çoğunu yitirdi. Saltanat 1922'de kaldırıldı.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: { icons: ['castle', 'crossed-swords', 'scroll'], colours: ['#d9f99d', '#4d7c0f'] },
    en: {
      title: 'Middle Ages',
      description: 'Period from about 500 to 1500',
      lead: 'The **Middle Ages** are the thousand years between the end of the Roman Empire in the west and the first voyages across the oceans. The name was coined by later scholars who saw them as a mere interval. For most of that time, the largest and richest cities of the world lay in Asia.',
      sections: [
        {
          heading: 'Trade',
          parts: [
            { main: ['Silk Road', 'Mansa Musa'] },
            'Caravans joined China to the Mediterranean, and West Africa to Egypt. Silk, gold and salt travelled with them, and so did paper, religions, [[Chess|chess]] and the plague.',
          ],
        },
        {
          heading: 'Rulers and warriors',
          parts: [
            { main: ['Orkhon inscriptions', 'Samurai'] },
            'From the steppe to Japan, power belonged to those who fought on horseback. They were paid in land or plunder, and bound to their lords by oaths.',
          ],
        },
        {
          heading: 'Learning',
          parts: [
            { main: ['Ismail al-Jazari', 'Rumi'] },
            'Scholars who wrote in Arabic and Persian kept Greek learning alive and added to it. The courts of Anatolia supported engineers, physicians and poets alike.',
          ],
        },
        {
          heading: 'The end of an age',
          parts: [
            { main: ['Printing press', 'Fall of Constantinople', 'Compass'] },
            'In the fifteenth century cannon brought down the strongest walls, books became cheap, and sailors learned to hold a course far from land. Historians differ over which of these closed the period.',
          ],
        },
      ],
    },
    tr: {
      title: 'Orta Çağ',
      description: 'Yaklaşık 500-1500 yılları arasındaki dönem',
      lead: "**Orta Çağ**, Batı Roma İmparatorluğu'nun yıkılışı ile ilk okyanus aşırı yolculuklar arasındaki bin yıllık dönemdir. Adını, onu yalnızca bir ara dönem sayan sonraki bilginlerden almıştır. Bu çağın büyük bölümünde dünyanın en büyük ve en zengin kentleri Asya'daydı.",
      sections: [
        {
          heading: 'Ticaret',
          parts: [
            { main: ['İpek Yolu', 'Mansa Musa'] },
            "Kervanlar Çin'i Akdeniz'e, Batı Afrika'yı Mısır'a bağlıyordu. İpek, altın ve tuzla birlikte kâğıt, dinler, [[Satranç|satranç]] ve veba da bu yollardan geçti.",
          ],
        },
        {
          heading: 'Hükümdarlar ve savaşçılar',
          parts: [
            { main: ['Orhun Yazıtları', 'Samuray'] },
            "Bozkırdan Japonya'ya kadar güç, at sırtında savaşanların elindeydi. Bu savaşçılar karşılığını toprak ya da ganimet olarak alır, beylerine yeminle bağlanırdı.",
          ],
        },
        {
          heading: 'Bilim ve düşünce',
          parts: [
            { main: ['Cezerî', 'Mevlânâ Celâleddîn-i Rûmî'] },
            "Arapça ve Farsça yazan bilginler Yunan birikimini yaşattı ve geliştirdi. Anadolu'daki saraylar mühendisleri, hekimleri ve şairleri birlikte korudu.",
          ],
        },
        {
          heading: 'Bir çağın sonu',
          parts: [
            { main: ['Matbaa', "İstanbul'un Fethi", 'Pusula'] },
            'On beşinci yüzyılda toplar en sağlam surları yıktı, kitap ucuzladı, denizciler karadan uzakta yön bulmayı öğrendi. Çağı bunlardan hangisinin kapattığı tarihçiler arasında tartışmalıdır.',
          ],
        },
      ],
    },
  },
];
