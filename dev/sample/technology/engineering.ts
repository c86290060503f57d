import type { Subject } from '../subject';

export const engineering: Subject[] = [
  {
    topic: 'engineering',
    picture: { icons: ['elephant', 'mantelpiece-clock', 'gear'], colours: ['#b91c1c', '#450a0a'] },
    en: {
      title: 'Ismail al-Jazari',
      redirects: ['Al-Jazari'],
      description: 'Engineer and inventor (1136–1206)',
      lead: '**Ismail al-Jazari** (1136–1206) was an engineer at the Artuqid court in Diyarbakır whose water-driven clocks and mechanical servants made him a forerunner of robotics. In 1206 he described fifty machines in an illustrated book. His instructions are so clear that many have been rebuilt.',
      sections: [
        {
          heading: 'The book of devices',
          parts: [
            'Al-Jazari had served the Artuqid rulers for about twenty-five years when he was asked to write down what he knew. *The Book of Knowledge of Ingenious Mechanical Devices* covers clocks, fountains, trick vessels, pumps and a combination lock. Long before the [[Printing press|printing press]], scribes kept it alive by copying both its text and its brightly coloured drawings.',
          ],
        },
        {
          heading: 'The elephant clock',
          parts: [
            "His best-known design is a model elephant with a tower on its back. Hidden inside, a bowl with a small hole slowly sinks in a tank of water. Every half hour it tugs a cord: a bird whirls, a ball drops into a serpent's mouth, the driver strikes the elephant, and the bowl is lifted to begin again.",
          ],
        },
        {
          heading: 'Musicians and pumps',
          parts: [
            'For royal parties he built a boat carrying mechanical musicians, whose movements were set off by pegs on a turning axle. Other machines did heavier work. One pump used a waterwheel and gears to drive two pistons, turning rotation into a back-and-forth stroke. He also tried out some of his ideas with paper models before building them.',
          ],
        },
      ],
    },
    tr: {
      title: 'Cezerî',
      redirects: ['El-Cezeri'],
      description: 'Mühendis ve mucit (1136-1206)',
      lead: "**Cezerî** (1136-1206), Diyarbakır'daki Artuklu sarayı için yaptığı su saatleri ve mekanik hizmetkârlarla robotiğin öncülerinden sayılan mühendistir. Elli makinesini 1206'da tamamladığı resimli bir kitapta anlatmıştır. Tarifleri öylesine açıktır ki bu makinelerin birçoğu günümüzde yeniden yapılabilmiştir.",
      sections: [
        {
          heading: 'Makineler kitabı',
          parts: [
            "Cezerî, bildiklerini yazıya dökmesi istendiğinde yaklaşık yirmi beş yıldır Artuklu hükümdarlarının hizmetindeydi. Kısaca *Kitâbü'l-Hiyel* adıyla bilinen Arapça eserinde saatleri, fıskiyeleri, şaşırtmacalı kapları, su pompalarını ve şifreli bir kilidi anlatır. [[Matbaa|Matbaadan]] çok önce yazılan kitap, hem metni hem de renkli çizimleri elle kopyalanarak günümüze ulaşmıştır. En eski nüshalarından biri Topkapı Sarayı'nda korunmaktadır.",
          ],
        },
        {
          heading: 'Filli su saati',
          parts: [
            'En tanınmış tasarımı, sırtında kule taşıyan bir fil heykelidir. Filin içine gizlenmiş su haznesinde, dibi delik bir kâse yavaş yavaş batar. Kâse her yarım saatte bir ipi çekince tepedeki kuş döner, bir bilye yılanın ağzına düşer ve sürücü elindeki tokmağı indirir. Ardından kâse yeniden su yüzüne çıkar ve döngü baştan başlar.',
          ],
        },
        {
          heading: 'Çalgıcılar ve pompalar',
          parts: [
            'Saray eğlenceleri için mekanik çalgıcılar taşıyan bir kayık yaptı; figürleri, dönen bir milin üzerindeki çıkıntılar harekete geçiriyordu. Başka makineleri ise daha ağır işler görüyordu. Pompalarından biri, su çarkının dönüşünü dişliler yardımıyla ileri geri harekete çevirerek karşılıklı iki pistonu çalıştırıyordu. Cezerî kimi tasarımlarını, yapımına girişmeden önce kâğıttan hazırladığı modeller üzerinde deniyordu.',
          ],
        },
      ],
    },
  },
  {
    topic: 'engineering',
    picture: { icons: ['bridge-at-night', 'ship'], colours: ['#fbcfe8', '#fb7185'] },
    en: {
      title: '1915 Çanakkale Bridge',
      redirects: ['Dardanelles Bridge'],
      description: 'Suspension bridge over the Dardanelles',
      lead: 'The **1915 Çanakkale Bridge** joins Europe and Asia across the Dardanelles, and opened in 2022 with the longest main span ever built. Its two towers stand 2,023 metres apart. It replaced a ferry crossing with a drive of about six minutes.',
      facts: [
        ['Joins', 'Gelibolu and Lapseki, Turkey'],
        ['Main span', '2,023 m'],
        ['Traffic lanes', '6'],
        ['Opened', '18 March 2022'],
      ],
      sections: [
        {
          heading: 'A message in numbers',
          parts: [
            "The bridge's measurements were chosen as symbols. The span of 2,023 metres marks the centenary of the Turkish Republic in 2023. The steel towers rise 318 metres, recalling 18 March, the day in 1915 when an Allied fleet was turned back in the strait. The span beat that of Japan's Akashi Kaikyo Bridge by 32 metres.",
          ],
        },
        {
          heading: 'Building at sea',
          parts: [
            'Work began in 2017. Two concrete foundations, each covering most of the area of a football pitch, were built in a dry dock, towed out and sunk onto the prepared seabed. The towers went up block by block. Then the main cables were strung, and sections of the deck were lifted from the water and hung beneath them.',
          ],
        },
        {
          heading: 'Wind and ships',
          parts: [
            "The strait is windy, so the deck is made of two parallel steel boxes with a gap between them, which keeps it steady in a gale. The roadway hangs about seventy metres above the water. Like the [[Panama Canal]], the channel below is one of the world's great shipping lanes, used by tens of thousands of vessels a year.",
          ],
        },
      ],
    },
    tr: {
      title: '1915 Çanakkale Köprüsü',
      redirects: ['Çanakkale Köprüsü'],
      description: 'Çanakkale Boğazı üzerindeki asma köprü',
      lead: "**1915 Çanakkale Köprüsü**, Gelibolu ile Lapseki arasında Avrupa'yı Asya'ya bağlayan ve 2022'de dünyanın en uzun orta açıklığıyla hizmete giren yapıdır. İki kulesinin arası 2.023 metredir. Önceden feribotla yapılan geçişi yaklaşık altı dakikaya indirmiştir.",
      facts: [
        ['Bağladığı yerler', 'Gelibolu ve Lapseki'],
        ['Orta açıklık', '2.023 m'],
        ['Şerit sayısı', '6'],
        ['Açılış', '18 Mart 2022'],
      ],
      sections: [
        {
          heading: 'Sayıların anlamı',
          parts: [
            "Köprünün ölçüleri birer simge olarak seçilmiştir. Orta açıklığın 2.023 metre olması, Cumhuriyet'in yüzüncü yılına gönderme yapar. Çelik kulelerin 318 metrelik yüksekliği ise üçüncü ayın on sekizinci gününü, yani İtilaf donanmasının boğazdan geri püskürtüldüğü 18 Mart 1915'i anımsatır. Köprü, Japonya'daki Akashi Kaikyo Köprüsü'ne ait açıklık rekorunu 32 metre farkla geride bırakmıştır.",
          ],
        },
        {
          heading: 'Denizde inşaat',
          parts: [
            "Köprünün temeli 2017'de atıldı. Her biri bir futbol sahasına yakın alan kaplayan iki beton keson kuru havuzda yapıldı, yüzdürülerek yerine götürüldü ve önceden hazırlanan deniz tabanına batırıldı. Kuleler bunların üzerinde blok blok yükseldi. Ardından ana kablolar çekildi; deniz yoluyla getirilen tabliye parçaları da tek tek kaldırılarak askı halatlarıyla bu kablolara bağlandı.",
          ],
        },
        {
          heading: 'Rüzgâr ve gemiler',
          parts: [
            'Boğaz çok rüzgârlı olduğundan tabliye, aralarında boşluk bırakılmış iki paralel çelik kutudan oluşur; bu biçim köprünün fırtınada dengede kalmasını sağlar. Yol, denizin yaklaşık yetmiş metre üzerinden geçer. Aşağıdaki su yolu, [[Panama Kanalı]] gibi dünya deniz ticaretinin başlıca geçitlerinden biridir. Ege ile Marmara arasında gidip gelen on binlerce gemi her yıl köprünün altından geçer.',
          ],
        },
      ],
    },
  },
  {
    topic: 'engineering',
    picture: { icons: ['ship', 'palm-tree', 'anchor'], colours: ['#a5f3fc', '#06b6d4'] },
    en: {
      title: 'Panama Canal',
      description: 'Waterway between the Atlantic and the Pacific',
      lead: 'The **Panama Canal** is an artificial waterway in Central America. It runs about 82 kilometres between the Atlantic and the Pacific. One of the largest engineering works ever undertaken, it more than halved the sea route from New York to San Francisco. It opened in 1914.',
      sections: [
        {
          heading: 'Mud and mosquitoes',
          parts: [
            'A French company began digging in 1881, led by Ferdinand de Lesseps, who had built the Suez Canal. Landslides, debt and tropical disease defeated it, and many thousands of workers died. The United States took over in 1904. Its success owed much to a campaign against mosquitoes, newly identified as the carriers of yellow fever and malaria.',
          ],
        },
        {
          heading: 'A staircase of water',
          parts: [
            'Locks raise each ship 26 metres to the artificial Gatun Lake and lower it again on the other side. No pumps are needed, because the water simply runs downhill from the lake. Each passage through the original locks releases about 200 million litres to the sea, so a year of poor rainfall can limit the traffic.',
          ],
        },
        {
          heading: 'Odd directions and small tolls',
          parts: [
            'The isthmus bends so sharply that a ship bound from the Atlantic to the Pacific sails south-east by the [[Compass|compass]], rather than west. Tolls depend on size, and the largest vessels pay hundreds of thousands of dollars. The smallest toll was 36 cents, paid by Richard Halliburton, who swam through in 1928. Panama has run the canal since the end of 1999.',
          ],
        },
      ],
    },
    tr: {
      title: 'Panama Kanalı',
      description: "Atlas Okyanusu ile Büyük Okyanus'u bağlayan su yolu",
      lead: "**Panama Kanalı**, Orta Amerika'da bulunan yapay su yoludur. Yaklaşık 82 kilometre uzunluğundadır. New York ile San Francisco arasındaki deniz yolunu yarıdan fazla kısaltan kanal, tarihin en büyük mühendislik işlerinden biridir. 1914'te açılmıştır.",
      sections: [
        {
          heading: 'Çamur ve sivrisinekler',
          parts: [
            "Kazıya 1881'de, Süveyş Kanalı'nı açan Ferdinand de Lesseps'in yönettiği bir Fransız şirketi başladı. Heyelanlar, borçlar ve tropikal hastalıklar girişimi çökertti; binlerce işçi yaşamını yitirdi. İşi 1904'te Amerika Birleşik Devletleri devraldı. Bu kez başarıya ulaşılmasında, sarıhumma ile sıtmayı taşıdığı kısa süre önce anlaşılan sivrisineklere karşı yürütülen kapsamlı mücadelenin büyük payı oldu.",
          ],
        },
        {
          heading: 'Sudan merdiven',
          parts: [
            "Kapaklı havuzlar her gemiyi basamak basamak 26 metre yükselterek yapay Gatún Gölü'ne çıkarır, öbür tarafta da yeniden deniz düzeyine indirir. Su gölden kendi ağırlığıyla aktığı için pompaya gerek yoktur. Eski havuzlardan yapılan her geçişte yaklaşık 200 milyon litre tatlı su denize karışır; bu yüzden kurak yıllarda geçebilecek gemi sayısı sınırlandırılabilir.",
          ],
        },
        {
          heading: 'Ters yön, küçük ücret',
          parts: [
            "Kıstak öyle kıvrımlıdır ki Atlas Okyanusu'ndan Büyük Okyanus'a geçen bir gemi, [[Pusula|pusulasına]] göre batıya değil güneydoğuya yol alır. Geçiş ücreti büyüklüğe göre belirlenir ve dev gemilerde yüz binlerce doları bulur. En düşük ücreti, kanalı 1928'de yüzerek geçen Richard Halliburton ödemiştir: 36 sent. Kanalı 1999'un sonundan bu yana Panama devleti işletmektedir.",
          ],
        },
      ],
    },
  },
];
