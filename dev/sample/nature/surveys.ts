import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'earth-and-environment',
    picture: { icons: ['water-wave', 'dolphin', 'spiral-shell'], colours: ['#a5f3fc', '#0369a1'] },
    en: {
      title: 'Ocean',
      description: 'Salt water that covers most of the Earth',
      lead: 'The **ocean** is the body of salt water that surrounds the continents. It covers more than 70 per cent of the Earth and is the largest habitat on the planet. Its average depth is about 3,700 metres, and most of its floor has never been seen.',
      sections: [
        {
          heading: 'The sea floor',
          parts: [
            { main: ['Volcano', 'Earthquake'] },
            'New floor wells up as lava along ridges in mid-ocean, and old floor sinks into trenches. When it slips suddenly, the wave that follows can cross an ocean in a day.',
          ],
        },
        {
          heading: 'Shallow seas',
          parts: [
            { main: ['Coral reef', 'Octopus'] },
            'Sunlight reaches only the top two hundred metres, so life crowds along the coasts. Reefs give shelter to a quarter of all marine species, and to the hunters that follow them.',
          ],
        },
        {
          heading: 'The open ocean',
          parts: [
            { main: ['Blue whale', 'Loggerhead sea turtle'] },
            'Far from land, food comes in scattered patches. The animals that live there are great travellers, and ride the currents for thousands of kilometres between feeding and breeding.',
          ],
        },
        {
          heading: 'Ice and sea level',
          parts: [
            { main: ['Glacier'] },
            'The sea rises as it warms and as ice on land melts. At the height of the last ice age it stood about 120 metres lower than today.',
          ],
        },
        {
          heading: 'Crossing it',
          parts: [
            { main: ['Compass', 'Panama Canal'] },
            "Most of the world's trade goes by ship, on routes set by winds, straits and two great canals.",
          ],
        },
      ],
    },
    tr: {
      title: 'Okyanus',
      description: "Dünya'nın çoğunu kaplayan tuzlu su kütlesi",
      lead: "**Okyanus**, kıtaları çevreleyen tuzlu su kütlesidir. Dünya yüzeyinin yüzde 70'inden fazlasını kaplar ve gezegenin en büyük yaşam alanıdır. Ortalama derinliği 3.700 metre kadardır; tabanının büyük bölümünü henüz kimse görmemiştir.",
      sections: [
        {
          heading: 'Deniz tabanı',
          parts: [
            { main: ['Yanardağ', 'Deprem'] },
            'Okyanus ortası sırtlarında yükselen lav yeni taban oluşturur; eski taban hendeklerde dibe dalar. Taban ansızın kaydığında doğan dalga bir günde okyanusu aşabilir.',
          ],
        },
        {
          heading: 'Sığ denizler',
          parts: [
            { main: ['Mercan resifi', 'Ahtapot'] },
            'Güneş ışığı yalnızca ilk iki yüz metreye ulaştığı için canlılar kıyılarda toplanır. Resifler, deniz türlerinin dörtte birini ve peşlerindeki avcıları barındırır.',
          ],
        },
        {
          heading: 'Açık deniz',
          parts: [
            { main: ['Mavi balina', 'Caretta caretta'] },
            'Karadan uzakta besin dağınıktır. Burada yaşayan hayvanlar büyük gezginlerdir; beslenme ve üreme alanları arasında akıntılarla binlerce kilometre yol alırlar.',
          ],
        },
        {
          heading: 'Buz ve deniz düzeyi',
          parts: [
            { main: ['Buzul'] },
            'Deniz, ısındıkça ve karadaki buzlar eridikçe yükselir. Son buzul çağının en soğuk döneminde bugünkünden yaklaşık 120 metre alçaktaydı.',
          ],
        },
        {
          heading: 'Okyanusu aşmak',
          parts: [
            { main: ['Pusula', 'Panama Kanalı'] },
            'Dünya ticaretinin büyük bölümü gemilerle yapılır; rotaları rüzgârlar, boğazlar ve iki büyük kanal belirler.',
          ],
        },
      ],
    },
  },
  {
    topic: 'earth-and-environment',
    picture: { icons: ['rock', 'pick', 'gem-stone'], colours: ['#e7e5e4', '#78716c'] },
    en: {
      title: 'Geology',
      description: 'Science of the solid Earth',
      lead: '**Geology** is the science of the solid Earth and of the forces that change it. It was the first science to show that the planet is immensely old. Its rule is that slow processes which can be watched today, given enough time, explain the highest mountains and the deepest valleys.',
      sections: [
        {
          heading: 'Moving plates',
          parts: [
            { main: ['Earthquake', 'Volcano', 'Mount Everest'] },
            "The Earth's shell is broken into plates that move about as fast as fingernails grow. Where they meet, the ground shakes, rock melts, and the floor of an old [[Ocean|ocean]] can be pushed eight kilometres into the sky.",
          ],
        },
        {
          heading: 'Ice and wind',
          parts: [
            { main: ['Glacier', 'Sahara'] },
            'Whatever rises is worn down. Ice grinds out broad valleys, rivers carry the pieces to the sea, and wind takes the finest dust from one continent to another.',
          ],
        },
        {
          heading: 'Landscapes made by fire',
          parts: [
            { main: ['Cappadocia', 'Lake Van'] },
            'Volcanic ash hardens into a soft rock that rain carves into cones. A flow of lava can dam a valley and leave a lake with no way out.',
          ],
        },
        {
          heading: 'Rock from water',
          parts: [
            { main: ['Pamukkale'] },
            'Water dissolves limestone underground and lays it down again at springs and in caves. It is one of the few ways in which rock forms quickly enough to watch.',
          ],
        },
      ],
    },
    tr: {
      title: 'Jeoloji',
      description: 'Yer kabuğunu inceleyen bilim',
      lead: '**Jeoloji**, yer kürenin katı bölümünü ve onu değiştiren güçleri inceleyen bilim dalıdır. Gezegenin çok yaşlı olduğunu gösteren ilk bilimdir. Temel ilkesine göre bugün gözlenebilen yavaş süreçler, yeterince zaman geçtiğinde en yüksek dağları da en derin vadileri de açıklar.',
      sections: [
        {
          heading: 'Hareket eden levhalar',
          parts: [
            { main: ['Deprem', 'Yanardağ', 'Everest Dağı'] },
            'Yer kabuğu, tırnak uzaması kadar yavaş ilerleyen levhalara bölünmüştür. Levhaların buluştuğu yerde yer sarsılır, kaya erir, eski bir [[Okyanus|okyanusun]] tabanı sekiz kilometre yukarı itilebilir.',
          ],
        },
        {
          heading: 'Buz ve rüzgâr',
          parts: [
            { main: ['Buzul', 'Sahra Çölü'] },
            'Yükselen her şey aşınır. Buz geniş vadiler oyar, ırmaklar parçaları denize taşır, rüzgâr en ince tozu bir kıtadan ötekine götürür.',
          ],
        },
        {
          heading: 'Ateşin biçimlendirdiği yerler',
          parts: [
            { main: ['Kapadokya', 'Van Gölü'] },
            'Volkanik kül sertleşerek yumuşak bir kayaya dönüşür; yağmur da onu koniler hâlinde yontar. Bir lav akıntısı vadiyi tıkayıp çıkışı olmayan bir göl bırakabilir.',
          ],
        },
        {
          heading: 'Sudan doğan kaya',
          parts: [
            { main: ['Pamukkale'] },
            'Su, yer altında çözdüğü kireç taşını kaynaklarda ve mağaralarda yeniden biriktirir. Bu, kayanın gözle izlenebilecek kadar hızlı oluştuğu ender yollardan biridir.',
          ],
        },
      ],
    },
  },
];
