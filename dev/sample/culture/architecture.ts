import type { Subject } from '../subject';

export const architecture: Subject[] = [
  {
    topic: 'architecture',
    picture: { icons: ['mosque', 'triangular-ruler'], colours: ['#12808a', '#13294b'] },
    en: {
      title: 'Mimar Sinan',
      redirects: ['Sinan the Architect'],
      description: 'Chief architect of the Ottoman Empire',
      lead: '**Mimar Sinan** was chief architect to three Ottoman sultans, and his domes and minarets still shape the skyline of Istanbul. In about fifty years in the post he was responsible for more than 300 buildings. He finished his masterpiece, the Selimiye Mosque, when he was over eighty.',
      facts: [
        ['Born', 'About 1490, Ağırnas, near Kayseri'],
        ['Died', '1588, Istanbul'],
        ['Patrons', 'Süleyman I, Selim II, Murad III'],
        ['Best known for', 'Süleymaniye and Selimiye mosques'],
      ],
      sections: [
        {
          heading: 'Soldier and engineer',
          parts: [
            "Born to a Christian family in a village in [[Cappadocia]], Sinan was taken into the sultan's service through the devshirme levy and trained as a carpenter. Campaigns with the Janissaries showed him buildings from Belgrade to Baghdad. He built boats on [[Lake Van]], and a swiftly raised bridge over the Prut helped to win him his post.",
          ],
        },
        {
          heading: 'Three great mosques',
          parts: [
            'Tradition describes three buildings as the stages of his career.',
            {
              table: {
                caption: 'From apprentice to master',
                head: ['Mosque', 'City', 'Completed', 'Dome width', 'Stage'],
                rows: [
                  ['Şehzade', 'Istanbul', '1548', '19 m', 'Apprentice'],
                  ['Süleymaniye', 'Istanbul', '1557', 'About 26 m', 'Journeyman'],
                  ['Selimiye', 'Edirne', '1575', 'About 31 m', 'Master'],
                ],
              },
            },
          ],
        },
        {
          heading: 'The problem of the dome',
          parts: [
            'All his life Sinan tried new ways of setting a round dome on a rectangular hall, resting it on four, six or eight supports. At the Selimiye he drew eight piers back towards the walls. The result is a single undivided space, and walls so relieved of weight that they could be filled with windows.',
            {
              figure: { icons: ['mosque', 'tulip'], colours: ['#5b3a8c', '#1a1440'] },
              caption: "The Selimiye's dome is framed by four slender minarets.",
            },
          ],
        },
        {
          heading: 'More than mosques',
          parts: [
            'A great mosque was the centre of a small town of public services. The Süleymaniye complex included:',
            {
              list: [
                'colleges of law, theology and medicine',
                'a hospital',
                'a kitchen that fed the poor',
                'a guest house for travellers',
                'a bathhouse and rows of shops',
              ],
            },
          ],
        },
        {
          heading: 'Water and bridges',
          parts: [
            "Sinan's Kırkçeşme system brought water from the forests north of Istanbul to the city's fountains, crossing valleys on aqueducts such as the two-storeyed Mağlova. His bridge over the Drina at Višegrad, in Bosnia, later became the central figure of a novel by the Nobel laureate Ivo Andrić.",
            {
              figure: { icons: ['fountain', 'droplet'], colours: ['#fbe7c6', '#d98e5f'] },
              caption: 'Kırkçeşme means “forty fountains”.',
            },
          ],
        },
        {
          heading: 'Legacy',
          parts: [
            'His pupils carried on his manner: one built the Blue Mosque, and another the Old Bridge at Mostar. Many of his buildings have stood through more than four centuries of [[Earthquake|earthquakes]]. Sinan lies in a modest tomb at a corner of the Süleymaniye, placed rather like a signature at the edge of a painting.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mimar Sinan',
      redirects: ['Koca Sinan'],
      description: "Osmanlı İmparatorluğu'nun başmimarı",
      lead: "**Mimar Sinan**, üç Osmanlı padişahına hizmet eden, kubbe ve minareleriyle İstanbul'un silüetini bugün de belirleyen yapı ustasıdır. Yaklaşık elli yıl süren başmimarlığında 300'den fazla yapıya imza atmıştır. Başyapıtı Selimiye Camii'ni tamamladığında seksen yaşını geçmişti.",
      facts: [
        ['Doğumu', '1490 dolayları, Ağırnas, Kayseri'],
        ['Ölümü', '1588, İstanbul'],
        ['Hizmet ettiği padişahlar', 'I. Süleyman, II. Selim, III. Murad'],
        ['Başlıca yapıtları', 'Süleymaniye ve Selimiye camileri'],
      ],
      sections: [
        {
          heading: 'Askerlik yılları',
          parts: [
            "[[Kapadokya]] yöresinde, Hristiyan bir ailenin çocuğu olarak doğan Sinan, devşirme olarak İstanbul'a getirildi ve dülgerlik öğrendi. Yeniçeri olarak katıldığı seferlerde Belgrad'dan Bağdat'a kadar pek çok kentin yapılarını gördü. [[Van Gölü|Van Gölü'nde]] ordu için gemiler yaptı; Prut Nehri'ne kısa sürede kurduğu köprü ona başmimarlığın yolunu açtı.",
          ],
        },
        {
          heading: 'Üç büyük cami',
          parts: [
            'Geleneğe göre üç yapı, meslek yaşamının üç aşamasını temsil eder.',
            {
              table: {
                caption: 'Çıraklıktan ustalığa',
                head: ['Cami', 'Kent', 'Bitiş yılı', 'Kubbe çapı', 'Aşama'],
                rows: [
                  ['Şehzade', 'İstanbul', '1548', '19 m', 'Çıraklık'],
                  ['Süleymaniye', 'İstanbul', '1557', 'Yaklaşık 26 m', 'Kalfalık'],
                  ['Selimiye', 'Edirne', '1575', 'Yaklaşık 31 m', 'Ustalık'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Kubbe arayışı',
          parts: [
            "Sinan, yuvarlak bir kubbeyi dörtgen bir mekâna oturtmanın yeni yollarını ömrü boyunca aradı; dört, altı ve sekiz dayanaklı düzenler denedi. Selimiye'de sekiz ayağı duvarlara doğru çekti. Böylece hem bölünmemiş tek bir iç mekân elde etti hem de yükü hafifleyen duvarları pencerelerle donatabildi.",
            {
              figure: { icons: ['mosque', 'tulip'], colours: ['#5b3a8c', '#1a1440'] },
              caption: "Selimiye'nin kubbesini dört ince minare çevreler.",
            },
          ],
        },
        {
          heading: 'Külliyeler',
          parts: [
            'Büyük camiler, küçük bir kenti andıran hizmet yapılarının merkezinde yer alırdı. Süleymaniye Külliyesi şunları da içeriyordu:',
            {
              list: [
                'hukuk, din ve tıp öğretimi veren medreseler',
                'darüşşifa',
                'yoksullara yemek dağıtan imaret',
                'yolcuların ağırlandığı tabhane',
                'hamam ve sıra dükkânlar',
              ],
            },
          ],
        },
        {
          heading: 'Su yolları ve köprüler',
          parts: [
            "Sinan'ın kurduğu Kırkçeşme tesisleri, İstanbul'un kuzeyindeki ormanların suyunu iki katlı Mağlova gibi kemerlerle vadilerden aşırarak kentin çeşmelerine ulaştırdı. Bosna'nın Vişegrad kasabasında yaptığı köprü ise yüzyıllar sonra Nobel ödüllü İvo Andriç'in *Drina Köprüsü* romanının başkahramanı oldu.",
            {
              figure: { icons: ['fountain', 'droplet'], colours: ['#fbe7c6', '#d98e5f'] },
              caption: 'Kırkçeşme suyu kente yalnızca yer çekimiyle ulaşırdı.',
            },
          ],
        },
        {
          heading: 'Mirası',
          parts: [
            "Yetiştirdiği mimarlar onun üslubunu sürdürdü: Sedefkâr Mehmed Ağa Sultanahmet Camii'ni, Mimar Hayreddin ise Mostar Köprüsü'nü yaptı. Yapılarının birçoğu dört yüzyılı aşkın süredir [[Deprem|depremlere]] dayanmaktadır. Sinan, Süleymaniye'nin bir köşesinde, tablonun kenarına atılmış bir imzayı andıran gösterişsiz türbesinde yatar.",
          ],
        },
      ],
    },
  },
  {
    topic: 'architecture',
    picture: null,
    en: {
      title: 'Sagrada Família',
      redirects: ['Sagrada Familia'],
      description: 'Basilica in Barcelona designed by Antoni Gaudí',
      lead: "The **Sagrada Família** is a church in Barcelona, designed by Antoni Gaudí. It is famous for having kept builders at work for more than 140 years. Construction began in 1882, and less than a quarter was done when Gaudí died in 1926. The work is paid for by donations and visitors' tickets.",
      sections: [
        {
          heading: 'A forest indoors',
          parts: [
            'Gaudí thought that the flying buttresses of Gothic cathedrals were crutches, and wanted a building that could stand without them. His columns lean and branch like trees to carry the vaults directly. Stained glass colours the space between them, in cool blues and greens on the morning side and fiery oranges towards the sunset.',
          ],
        },
        {
          heading: 'Designing upside down',
          parts: [
            'A hanging chain takes the very curve that, turned over, makes a stable arch. For an earlier church Gaudí hung strings with little bags of shot, then inverted photographs of the result. The lessons shaped this building. Like [[Mimar Sinan]] before him, he made the path of the weight into the architecture itself.',
          ],
        },
        {
          heading: 'Carrying on',
          parts: [
            "In 1936, during the Spanish Civil War, Gaudí's workshop was ransacked, his drawings burned and his plaster models smashed. Later architects pieced the fragments together and worked out the geometry behind them, eventually with software made for designing aircraft. The interior was at last consecrated in 2010, while cranes went on raising the towers.",
          ],
        },
      ],
    },
    tr: {
      title: 'La Sagrada Família',
      redirects: ['Sagrada Familia', 'Kutsal Aile Bazilikası'],
      description: "Antoni Gaudí'nin Barselona'daki bazilikası",
      lead: "**La Sagrada Família**, Antoni Gaudí'nin Barselona'da tasarladığı kilisedir. Yapımının 140 yıldan uzun sürmesiyle ünlüdür. Temeli 1882'de atılmıştır. Giderleri bağışlarla ve ziyaretçi biletleriyle karşılanır.",
      sections: [
        {
          heading: 'Taştan orman',
          parts: [
            'Gotik katedrallerin uçan payandalarını koltuk değneğine benzeten Gaudí, bunlar olmadan ayakta duracak bir yapı istiyordu. Tasarladığı sütunlar ağaç gibi eğilip dallanarak tonozları doğrudan taşır. Aralarındaki boşluğu vitraylar renklendirir: Sabah güneşini alan yanda mavi ve yeşil, gün batımı yönünde ise kızıl ve turuncu egemendir.',
          ],
        },
        {
          heading: 'Baş aşağı tasarım',
          parts: [
            'İki ucundan asılan bir zincirin eğrisi ters çevrildiğinde sağlam bir kemer verir. Gaudí, başka bir kilise için iplere saçma torbaları asmış, ortaya çıkan biçimin fotoğraflarını ters çevirerek çalışmıştı. Öğrendiklerini burada uyguladı ve tıpkı [[Mimar Sinan]] gibi, taşıyıcı düzeni mimarinin kendisine dönüştürdü.',
          ],
        },
        {
          heading: "Gaudí'den sonra",
          parts: [
            "1936'da, İspanya İç Savaşı sırasında Gaudí'nin atölyesi yağmalandı; çizimleri yandı, alçı maketleri kırıldı. Sonraki mimarlar parçaları birleştirdi ve ardındaki geometriyi, zamanla uçak tasarımı yazılımlarından da yararlanarak çözdü. İç mekân 2010'da kutsanarak ibadete açıldığında vinçler hâlâ kuleleri yükseltmeyi sürdürüyordu.",
          ],
        },
      ],
    },
  },
];
