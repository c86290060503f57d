import type { Subject } from '../subject';

export const chemistry: Subject[] = [
  {
    topic: 'chemistry',
    picture: { icons: ['test-tube', 'alembic'], colours: ['#7e22ce', '#2e1065'] },
    en: {
      title: 'Periodic table',
      redirects: ['Periodic table of the elements'],
      description: 'Arrangement of the chemical elements',
      lead: 'The **periodic table** is an arrangement of the 118 known chemical elements in rows and columns. It is famous for having predicted elements, such as gallium, years before anyone found them. Dmitri Mendeleev published the first widely accepted version in 1869.',
      sections: [
        {
          heading: 'The gaps',
          parts: [
            'Mendeleev knew of only about sixty elements. Where the pattern demanded one that nobody had seen, he left a gap and predicted its properties. Gallium turned up in 1875, scandium in 1879 and germanium in 1886, each remarkably close to his description. These successes persuaded chemists that the table expressed a real law of nature.',
          ],
        },
        {
          heading: 'Reading the table',
          parts: [
            'Elements are ordered by the number of protons in their atoms, in seven rows called periods and eighteen columns called groups. On the far left, below hydrogen, sit soft metals that react fiercely with water. On the far right stand the noble gases, headed by [[Helium|helium]], which hardly react with anything at all.',
          ],
        },
        {
          heading: 'Made to order',
          parts: [
            'The heaviest elements are created in laboratories by firing one atomic nucleus at another, sometimes yielding only a few atoms in months of work. Many fall apart in less than a second. The seventh row received its last four names in 2016: nihonium, moscovium, tennessine and oganesson. Any further element would begin an eighth row.',
          ],
        },
      ],
    },
    tr: {
      title: 'Periyodik tablo',
      redirects: ['Periyodik cetvel'],
      description: 'Kimyasal elementlerin sınıflandırıldığı çizelge',
      lead: "**Periyodik tablo**, bilinen 118 kimyasal elementin satır ve sütunlar hâlinde dizildiği çizelgedir. Galyum gibi elementleri, keşiflerinden yıllar önce haber vermesiyle ünlüdür. Dmitri Mendeleyev, geniş kabul gören ilk tabloyu 1869'da yayımlamıştır.",
      sections: [
        {
          heading: 'Boş bırakılan kutular',
          parts: [
            "Mendeleyev'in zamanında yalnızca altmış kadar element biliniyordu. Rus kimyager, düzenin henüz bulunmamış bir elementi gerektirdiği yerleri boş bıraktı ve bu elementlerin özelliklerini tahmin etti. Galyum 1875'te, skandiyum 1879'da, germanyum ise 1886'da keşfedildi. Üçünün de tahminlere şaşırtıcı ölçüde uyması, kimyagerleri tablonun gerçek bir doğa yasasını dile getirdiği konusunda ikna etti.",
          ],
        },
        {
          heading: 'Tablo nasıl okunur?',
          parts: [
            'Elementler, atomlarındaki proton sayısına göre periyot denen yedi satıra ve grup denen on sekiz sütuna yerleştirilir. En soldaki sütunda, hidrojenin altında, suyla şiddetli tepkime veren yumuşak metaller bulunur. En sağdaki sütunda ise başını [[Helyum|helyumun]] çektiği soy gazlar yer alır; bunlar olağan koşullarda başka maddelerle hemen hemen hiç tepkimeye girmez.',
          ],
        },
        {
          heading: 'Yapay elementler',
          parts: [
            "En ağır elementler, laboratuvarda atom çekirdeklerinin çarpıştırılmasıyla üretilir. Aylar süren bir deneyden bazen yalnızca birkaç atom elde edilir ve bunların birçoğu bir saniye dolmadan bozunur. Yedinci satırın son dört adı 2016'da kesinleşti: nihonyum, moskovyum, tennesin ve oganesson. Bundan sonra bulunacak ilk element için tabloya sekizinci bir satır eklemek gerekecektir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'chemistry',
    picture: { icons: ['woman-scientist', 'radioactive'], colours: ['#be185d', '#500724'] },
    en: {
      title: 'Marie Curie',
      redirects: ['Maria Skłodowska'],
      description: 'Polish-French physicist and chemist (1867–1934)',
      lead: '**Marie Curie** (7 November 1867 – 4 July 1934) was a Polish and French physicist and chemist. With her husband Pierre she discovered polonium and radium in 1898. She is the only person to have won Nobel Prizes in two different sciences. She taught at the University of Paris.',
      facts: [
        ['Born', '7 November 1867, Warsaw'],
        ['Died', '4 July 1934, Passy, France'],
        ['Discoveries', 'Polonium and radium'],
        ['Nobel Prizes', 'Physics (1903), Chemistry (1911)'],
      ],
      sections: [
        {
          heading: 'From Warsaw to Paris',
          parts: [
            "Maria Skłodowska grew up in Warsaw under Russian rule, where the university did not admit women. She attended secret classes and worked as a governess to help pay for her sister's medical studies. In 1891 her own turn came. She moved to Paris, lived in a cold attic and earned degrees in physics and mathematics.",
          ],
        },
        {
          heading: 'Two new elements',
          parts: [
            'Curie noticed that the ore pitchblende was more radioactive than its uranium could explain, and concluded that something unknown was hiding in it. She and Pierre added two elements to the [[Periodic table|periodic table]], naming the first after Poland. Working in a leaky shed, they processed tonnes of ore to obtain a tenth of a gram of radium chloride.',
          ],
        },
        {
          heading: 'Legacy',
          parts: [
            "During the First World War she fitted vehicles with X-ray equipment and took them to field hospitals, where they became known as little Curies. Her daughter Irène went on to share the Nobel Prize in Chemistry in 1935. Marie Curie's notebooks are still radioactive, and the French national library stores them with special precautions.",
          ],
        },
      ],
    },
    tr: {
      title: 'Marie Curie',
      redirects: ['Madam Curie'],
      description: 'Polonyalı-Fransız fizikçi ve kimyager (1867-1934)',
      lead: "**Marie Curie** (7 Kasım 1867 - 4 Temmuz 1934), Polonya asıllı Fransız fizikçi ve kimyagerdir. Eşi Pierre ile birlikte 1898'de polonyumu ve radyumu buldu. İki ayrı bilim dalında Nobel Ödülü kazanan tek kişidir. Paris Üniversitesi'nde ders verdi.",
      facts: [
        ['Doğumu', '7 Kasım 1867, Varşova'],
        ['Ölümü', '4 Temmuz 1934, Passy, Fransa'],
        ['Keşifleri', 'Polonyum ve radyum'],
        ['Nobel Ödülleri', 'Fizik (1903), Kimya (1911)'],
      ],
      sections: [
        {
          heading: "Varşova'dan Paris'e",
          parts: [
            "Maria Skłodowska, Rus yönetimindeki Varşova'da büyüdü. Kentteki üniversite kadınları kabul etmediği için gizlice verilen derslere katıldı; ablasının tıp öğrenimine destek olmak amacıyla yıllarca mürebbiyelik yaptı. Sıra kendisine ancak 1891'de geldi. O yıl Paris'e taşındı, soğuk bir çatı katında kıt kanaat geçinerek önce fizik, ertesi yıl da matematik diploması aldı.",
          ],
        },
        {
          heading: 'İki yeni element',
          parts: [
            "Curie, uranyum cevherinin içindeki uranyumla açıklanamayacak kadar radyoaktif olduğunu fark etti ve cevherde bilinmeyen bir madde bulunduğu sonucuna vardı. Eşiyle birlikte [[Periyodik tablo|periyodik tabloya]] iki element kazandırdı; ilkine anavatanı Polonya'nın adını verdi. Çift, gramın onda biri kadar radyum klorür elde edebilmek için damı akan bir barakada tonlarca cevher işledi.",
          ],
        },
        {
          heading: 'Mirası',
          parts: [
            "Birinci Dünya Savaşı sırasında otomobilleri röntgen aygıtlarıyla donatıp sahra hastanelerine götürdü; bu araçlar küçük Curie'ler diye anıldı. Kızı Irène de annesinin yolundan giderek 1935'te Nobel Kimya Ödülü'nü eşiyle paylaştı. Marie Curie'nin laboratuvar defterleri aradan geçen bunca yıla karşın hâlâ radyoaktiftir ve Fransa Millî Kütüphanesinde özel önlemler alınarak saklanmaktadır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'chemistry',
    picture: { icons: ['dna', 'microscope'], colours: ['#fef3c7', '#fdba74'] },
    en: {
      title: 'Aziz Sancar',
      description: 'Turkish-American biochemist (born 1946)',
      lead: '**Aziz Sancar** (born 8 September 1946) is a Turkish-American scientist who shared the 2015 Nobel Prize in Chemistry for showing how cells repair their DNA. He was the first person from Turkey to win a Nobel Prize in the sciences. He joined the University of North Carolina in 1982.',
      sections: [
        {
          heading: 'From Savur to Texas',
          parts: [
            'Sancar was born in Savur, in the province of Mardin, the seventh of eight children. His parents could not read or write but insisted on education. A keen goalkeeper at school, he went on to study medicine at Istanbul University. After working as a doctor near his home town, he earned a doctorate in Texas.',
          ],
        },
        {
          heading: 'Cut and patch',
          parts: [
            "Ultraviolet light can weld neighbouring letters of DNA together, garbling the genetic text. Sancar worked out how enzymes find such damage, cut the strand on both sides and remove the faulty piece so that it can be replaced. The process is called nucleotide excision repair. He has also studied the proteins that keep the body's daily clock.",
          ],
        },
        {
          heading: 'The prize',
          parts: [
            "He shared the chemistry prize, once awarded to [[Marie Curie]], with Tomas Lindahl and Paul Modrich, who had explained other kinds of DNA repair. Sancar gave his medal to the museum at Anıtkabir, Atatürk's mausoleum in Ankara. With his wife, the biochemist Gwen Sancar, he founded a house for Turkish students and scholars in North Carolina.",
          ],
        },
      ],
    },
    tr: {
      title: 'Aziz Sancar',
      description: 'Türk-Amerikalı biyokimyager (d. 1946)',
      lead: "**Aziz Sancar** (d. 8 Eylül 1946, Savur), hücrelerin DNA'yı nasıl onardığını aydınlatarak 2015 Nobel Kimya Ödülü'nü kazanan Türk bilim insanıdır. Fen bilimleri alanında Nobel alan ilk Türk'tür. Kuzey Karolina Üniversitesinde 1982'de çalışmaya başlamıştır.",
      sections: [
        {
          heading: "Savur'dan Teksas'a",
          parts: [
            "Sancar, Mardin'in Savur ilçesinde sekiz çocuklu bir ailenin yedinci çocuğu olarak doğdu. Annesiyle babası okuma yazma bilmiyor, ancak eğitime büyük önem veriyordu. Lise yıllarında kalecilik yapan Sancar, İstanbul Üniversitesinde tıp okudu. Memleketinde bir süre hekim olarak çalıştıktan sonra Amerika Birleşik Devletleri'ne gitti ve moleküler biyoloji alanındaki doktorasını Teksas'ta tamamladı.",
          ],
        },
        {
          heading: 'Kes ve yama',
          parts: [
            "Morötesi ışık, DNA'daki komşu harfleri birbirine kaynatarak genetik metni bozabilir. Sancar, enzimlerin bu hasarı nasıl bulduğunu, zinciri iki yanından nasıl kestiğini ve bozuk parçayı yenisine yer açmak üzere nasıl çıkardığını gösterdi. Bu sürece nükleotit kesip çıkarma onarımı denir. Vücudun günlük ritmini düzenleyen biyolojik saat proteinleri de başlıca araştırma konuları arasındadır.",
          ],
        },
        {
          heading: 'Nobel Ödülü',
          parts: [
            "Bir zamanlar [[Marie Curie]]'ye de verilen kimya ödülünü, DNA onarımının başka yollarını açıklayan Tomas Lindahl ve Paul Modrich ile paylaştı. Madalyasını, sergilenmek üzere Anıtkabir'deki müzeye bağışladı. Kendisi gibi biyokimyager olan eşi Gwen Sancar ile birlikte, Kuzey Karolina'ya gelen Türk öğrenci ve araştırmacıların kalabilmesi için bir Türk Evi de kurdu.",
          ],
        },
      ],
    },
  },
  {
    topic: 'chemistry',
    picture: { icons: ['balloon', 'sun'], colours: ['#bae6fd', '#38bdf8'] },
    en: {
      title: 'Helium',
      description: 'Chemical element with atomic number 2',
      lead: '**Helium** is a chemical element with the symbol He and the atomic number 2. It has no colour or smell and does not burn. It is the only element that was detected in the Sun before it was found on Earth. It boils at about −269 °C.',
      facts: [
        ['Symbol', 'He'],
        ['Atomic number', '2'],
        ['Group', 'Noble gases'],
        ['First detected', '1868'],
      ],
      sections: [
        {
          heading: 'A line in sunlight',
          parts: [
            'In 1868 astronomers studying the Sun saw a yellow line in its spectrum that matched no known substance. Norman Lockyer attributed it to a new element, named after *helios*, the Greek word for the Sun. Only in 1895 did William Ramsay release the gas from a uranium mineral, securing its place in the [[Periodic table|periodic table]].',
          ],
        },
        {
          heading: 'More than balloons',
          parts: [
            "Liquid helium chills the superconducting [[Magnet|magnets]] inside hospital scanners and particle accelerators. The gas also shields welds from the air and reveals tiny leaks. The Earth's supply forms slowly through radioactive decay underground and is collected along with natural gas. Once released, it mixes into the atmosphere and is eventually lost to space.",
          ],
        },
        {
          heading: 'A liquid that climbs',
          parts: [
            'Cooled to about two degrees above absolute zero, helium becomes a superfluid, which flows without friction. It slips through pores too fine for any ordinary liquid and creeps up the walls of an open cup until the cup is empty. At normal pressure it never freezes, no matter how cold it is made.',
          ],
        },
      ],
    },
    tr: {
      title: 'Helyum',
      description: 'Atom numarası 2 olan kimyasal element',
      lead: "**Helyum**, simgesi He ve atom numarası 2 olan kimyasal elementtir. Renksiz, kokusuz ve yanmayan bir gazdır. Dünya'da bulunmadan önce Güneş'te saptanan tek elementtir. Yaklaşık −269 °C'de kaynar.",
      facts: [
        ['Simgesi', 'He'],
        ['Atom numarası', '2'],
        ['Grubu', 'Soy gazlar'],
        ['İlk gözlem', '1868'],
      ],
      sections: [
        {
          heading: 'Güneş ışığındaki çizgi',
          parts: [
            "Güneş'i inceleyen gök bilimciler, 1868'de tayfta bilinen hiçbir maddeye uymayan sarı bir çizgi gördü. Norman Lockyer bu çizgiyi yeni bir elemente bağladı; elementin adı Yunancada Güneş anlamına gelen *helios* sözcüğünden türetildi. Helyumun [[Periyodik tablo|periyodik tablodaki]] yerini alması ise ancak William Ramsay'in 1895'te gazı bir uranyum mineralinden ayırmasından sonra mümkün oldu.",
          ],
        },
        {
          heading: 'Balonların ötesinde',
          parts: [
            'Sıvı helyum, MR cihazlarındaki ve parçacık hızlandırıcılarındaki süperiletken [[Mıknatıs|mıknatısları]] soğutur. Gaz hâlindeyken kaynak işlerinde ve çok küçük sızıntıların bulunmasında kullanılır. Yeryüzündeki helyum, yer altındaki radyoaktif bozunmalar sonucunda çok yavaş birikir ve doğal gazla birlikte çıkarılır. Bir kez havaya salındığında ise atmosfere karışır ve zamanla bir daha dönmemek üzere uzaya kaçar.',
          ],
        },
        {
          heading: 'Tırmanan sıvı',
          parts: [
            'Mutlak sıfırın yaklaşık iki derece üstüne kadar soğutulan helyum, sürtünmesiz akan bir süperakışkana dönüşür. Bu hâldeyken sıradan sıvıların geçemeyeceği kadar ince gözeneklerden sızar; ağzı açık bir kabın duvarlarına tırmanarak kap boşalana kadar dışarı akar. Ne kadar soğutulursa soğutulsun olağan basınçta donmaz; katılaşması için ayrıca yüksek basınç altında sıkıştırılması gerekir.',
          ],
        },
      ],
    },
  },
];
