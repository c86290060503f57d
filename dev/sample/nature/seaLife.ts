import type { Subject } from '../subject';

export const seaLife: Subject[] = [
  {
    topic: 'biology',
    picture: { icons: ['whale', 'shrimp'], colours: ['#1565c0', '#061a40'] },
    en: {
      title: 'Blue whale',
      redirects: ['Balaenoptera musculus'],
      description: 'Largest living animal',
      lead: 'The **blue whale** (*Balaenoptera musculus*) is a marine mammal of the rorqual family. It is the largest animal on Earth, reaching about 30 metres on a diet of creatures smaller than a finger. A big adult can weigh more than 150 tonnes. Hunting almost wiped the species out before it was protected worldwide in 1966.',
      facts: [
        ['Class', 'Mammalia'],
        ['Length', 'Up to about 30 m'],
        ['Food', 'Krill'],
        ['Lifespan', 'About 80–90 years'],
      ],
      sections: [
        {
          heading: 'Feeding',
          parts: [
            'A blue whale lunges into a swarm of krill with its mouth open, and the pleats of its throat balloon with water. It then presses the water out through fringed plates of baleen, made of the same protein as fingernails. On a good day in the feeding season it swallows several tonnes of food.',
          ],
        },
        {
          heading: 'Voice',
          parts: [
            'Its calls are among the loudest sounds made by any animal, yet many are too deep for human ears. They can carry for hundreds of kilometres through the ocean. Instruments placed on the seabed to record [[Earthquake|earthquakes]] pick them up too, and researchers tell populations apart by the pattern of their songs.',
          ],
        },
        {
          heading: 'Growing up',
          parts: [
            "A calf is about seven metres long at birth and gains some 90 kilograms a day on its mother's rich milk. It is weaned after six to eight months. Throughout life, wax builds up in the whale's ears in light and dark layers, which scientists can count like tree rings to learn its age.",
          ],
        },
      ],
    },
    tr: {
      title: 'Mavi balina',
      redirects: ['Gök balina', 'Balaenoptera musculus'],
      description: 'Yaşayan en büyük hayvan',
      lead: "**Mavi balina** (*Balaenoptera musculus*), oluklu balinagiller familyasından bir deniz memelisidir. Parmaktan küçük canlılarla beslendiği hâlde 30 metreye varan boyuyla dünyanın en büyük hayvanıdır. 1966'da koruma altına alınmıştır.",
      facts: [
        ['Sınıf', 'Memeliler'],
        ['Boy', 'En çok 30 m kadar'],
        ['Besin', 'Kril'],
        ['Ömür', 'Yaklaşık 80-90 yıl'],
      ],
      sections: [
        {
          heading: 'Beslenme',
          parts: [
            'Mavi balina, ağzını açarak kril sürüsünün içine dalar; bu sırada boğazındaki kıvrımlar suyla dolup balon gibi şişer. Ardından suyu, tırnakla aynı proteinden oluşan saçaklı çubukların arasından dışarı iter ve içeride kalan krilleri yutar. Beslenme mevsiminin bereketli bir gününde bu yolla tonlarca besin tüketir.',
          ],
        },
        {
          heading: 'Sesi',
          parts: [
            'Çağrıları hayvanlar âleminin en güçlü sesleri arasındadır, ancak birçoğu insan kulağının duyamayacağı kadar pestir. Bu sesler okyanusta yüzlerce kilometre öteye ulaşabilir. [[Deprem|Depremleri]] kaydetmek için deniz tabanına yerleştirilen aygıtlar bile onları algılar. Araştırmacılar, farklı bölgelerde yaşayan toplulukları şarkılarının düzenine bakarak birbirinden ayırır.',
          ],
        },
        {
          heading: 'Büyüme',
          parts: [
            'Yaklaşık yedi metre boyunda doğan yavru, annesinin yağlı sütüyle günde 90 kilogram kadar alır ve altı ila sekiz aylıkken sütten kesilir. Balinanın kulağında yaşamı boyunca açık ve koyu katmanlar hâlinde bir tıkaç birikir. Bilim insanları bu katmanları ağaç halkası gibi sayarak hayvanın yaşını belirler.',
          ],
        },
      ],
    },
  },
  {
    topic: 'biology',
    picture: { icons: ['turtle', 'water-wave', 'egg'], colours: ['#3d348b', '#10143a'] },
    en: {
      title: 'Loggerhead sea turtle',
      redirects: ['Caretta caretta'],
      description: 'Migratory marine reptile',
      lead: 'The **loggerhead sea turtle** (*Caretta caretta*) is a species of marine reptile. It is known for crossing whole oceans and returning, decades later, to nest on the coast where it hatched. Adults have a reddish-brown shell about 90 centimetres long.',
      sections: [
        {
          heading: 'Nesting',
          parts: [
            'On summer nights the female hauls herself ashore, digs a pit with her hind flippers and lays about a hundred eggs. They hatch some two months later. The warmth of the sand decides the sex of the young: nests above roughly 29 °C produce mostly females, and cooler ones produce mostly males.',
          ],
        },
        {
          heading: 'Navigation',
          parts: [
            "Hatchlings head for the brightest horizon, which on an unlit beach is the sea. Once afloat, they steer by the Earth's magnetic field. Some that hatch in Japan swim all the way to Mexico and back. Adults feed in bays and around [[Coral reef|coral reefs]], crushing crabs and shellfish with their powerful jaws.",
          ],
        },
        {
          heading: 'İztuzu Beach',
          parts: [
            'In the late 1980s a plan to build a hotel on İztuzu Beach, near Dalyan in south-western Turkey, set off an international campaign. The project was abandoned and the area was protected in 1988. Today visitors have the sand by day, and in the nesting season it is left to the turtles at night.',
          ],
        },
      ],
    },
    tr: {
      title: 'Caretta caretta',
      redirects: ['Sini kaplumbağası', 'İribaş deniz kaplumbağası'],
      description: 'Göçmen bir deniz kaplumbağası türü',
      lead: '**Caretta caretta**, iri başlı bir deniz kaplumbağası türüdür. Okyanusları aşıp onlarca yıl sonra yumurtadan çıktığı kıyıya dönmesiyle bilinir. Kızıl kahverengi kabuğu yaklaşık 90 santimetre uzunluğundadır.',
      sections: [
        {
          heading: 'Yuvalama',
          parts: [
            'Dişi, yaz gecelerinde kumsala çıkar, arka yüzgeçleriyle bir çukur kazar ve yüz kadar yumurta bırakır. Yavrular yaklaşık iki ay sonra yumurtadan çıkar. Cinsiyetlerini kumun sıcaklığı belirler: Aşağı yukarı 29 derecenin üzerindeki yuvalardan çoğunlukla dişi, daha serin yuvalardan ise çoğunlukla erkek yavrular çıkar.',
          ],
        },
        {
          heading: 'Yön bulma',
          parts: [
            "Yavrular en aydınlık ufka yönelir; yapay ışığın olmadığı bir kumsalda bu yön denizdir. Suya ulaştıktan sonra yollarını Dünya'nın manyetik alanıyla bulurlar. Japonya'da yumurtadan çıkanların bir bölümü Meksika'ya kadar gidip geri döner. Yetişkinler koylarda ve [[Mercan resifi|mercan resiflerinin]] çevresinde, güçlü çeneleriyle kırdıkları kabuklularla beslenir.",
          ],
        },
        {
          heading: 'İztuzu Kumsalı',
          parts: [
            "1980'lerin sonunda Muğla'da, Dalyan yakınlarındaki İztuzu Kumsalı'na otel yapılmak istenmesi uluslararası bir kampanyaya yol açtı. Projeden vazgeçildi ve bölge 1988'de koruma altına alındı. Bugün gündüzleri ziyaretçilere açık olan kumsal, yuvalama mevsimi boyunca akşamdan sabaha kadar kapatılır ve yalnızca kaplumbağalara bırakılır.",
          ],
        },
      ],
    },
  },
];
