import type { Subject } from '../subject';

export const molluscs: Subject[] = [
  {
    topic: 'biology',
    picture: { icons: ['octopus', 'spiral-shell', 'bubbles'], colours: ['#0f8b8d', '#06283d'] },
    en: {
      title: 'Octopus',
      redirects: ['Octopuses', 'Octopoda'],
      description: 'Soft-bodied mollusc with eight arms',
      lead: 'The **octopus** is a boneless sea animal with three hearts, blue blood and eight arms, and is clever enough to unscrew a jar. About 300 species are known, living everywhere from rock pools and [[Coral reef|coral reefs]] to the deep sea floor. Its intelligence evolved quite separately from our own.',
      facts: [
        ['Phylum', 'Mollusca'],
        ['Class', 'Cephalopoda'],
        ['Order', 'Octopoda'],
        ['Species', 'About 300'],
        ['Hearts', '3'],
      ],
      sections: [
        {
          heading: 'Body',
          parts: [
            "Almost the only hard part of an octopus is its beak, which looks like a parrot's and sits where the arms meet. The rest can be squeezed through astonishingly small gaps. What appears to be a large head is the mantle, a muscular bag that holds the gills, the stomach and most other organs.",
          ],
        },
        {
          heading: 'Three hearts',
          parts: [
            'Two hearts push blood through the gills, while the third sends it around the body. The blood is blue because its oxygen is carried by haemocyanin, a protein built around copper rather than iron. Swimming by jet is tiring for this system, so most octopuses prefer to crawl unless they are in a hurry.',
          ],
        },
        {
          heading: 'Intelligence',
          parts: [
            'A common octopus has about 500 million nerve cells, and roughly two thirds of them are in its arms, whose suckers taste whatever they touch. Captive animals solve mazes and learn to tell their keepers apart. Off Indonesia, veined octopuses carry coconut shells across the sand and assemble them into shelters when danger appears.',
            {
              figure: { icons: ['coconut', 'octopus'], colours: ['#7fdbda', '#146c94'] },
              caption: 'Two halves of a coconut make a portable home.',
            },
          ],
        },
        {
          heading: 'Defence',
          parts: [
            'With no shell to hide in, an octopus relies on a series of tricks:',
            {
              list: [
                '**Camouflage:** its skin changes colour and texture in under a second.',
                '**Ink:** a dark cloud confuses the attacker.',
                '**Jet propulsion:** water forced from the mantle shoots it away.',
                '**Regrowth:** a lost arm grows back.',
              ],
            },
          ],
        },
        {
          heading: 'Notable species',
          parts: [
            {
              table: {
                caption: 'Four octopuses',
                head: ['Species', 'Home', 'Known for'],
                rows: [
                  ['Giant Pacific octopus', 'North Pacific', 'An arm span that can pass 4 m'],
                  ['Mimic octopus', 'Indo-Pacific', 'Imitating flatfish and sea snakes'],
                  ['Greater blue-ringed octopus', 'Western Pacific', 'Powerful venom'],
                  ['Common octopus', 'Mediterranean and Atlantic', 'Studies of learning'],
                ],
              },
            },
            {
              figure: { icons: ['squid', 'octopus'], colours: ['#27496d', '#0c1b33'] },
              caption: 'Squid are close relatives, with two tentacles besides their eight arms.',
            },
          ],
        },
        {
          heading: 'Life cycle',
          parts: [
            'Many species live for only a year or two and breed once. The mother guards her eggs and fans them with fresh water, usually without eating, and dies at about the time they hatch. One deep-sea female off California was seen tending the same clutch for 53 months, nearly four and a half years.',
          ],
        },
      ],
    },
    tr: {
      title: 'Ahtapot',
      redirects: ['Ahtapotlar', 'Octopoda'],
      description: 'Sekiz kollu, kabuksuz yumuşakça',
      lead: '**Ahtapot**, üç kalbi, mavi kanı ve sekiz kolu olan, kavanoz kapağı açabilecek kadar zeki, kemiksiz bir deniz hayvanıdır. Bilinen yaklaşık 300 türü, kıyı kayalıklarından [[Mercan resifi|mercan resiflerine]] ve derin deniz tabanına kadar yayılmıştır. Zekâsı, bizimkinden bağımsız olarak evrilmiştir.',
      facts: [
        ['Şube', 'Yumuşakçalar'],
        ['Sınıf', 'Kafadan bacaklılar'],
        ['Takım', 'Octopoda'],
        ['Tür sayısı', 'Yaklaşık 300'],
        ['Kalp sayısı', '3'],
      ],
      sections: [
        {
          heading: 'Vücut yapısı',
          parts: [
            'Ahtapotun hemen hemen tek sert parçası, kollarının birleştiği yerde bulunan ve papağanınkini andıran gagasıdır. Bu sayede hayvan, şaşılacak kadar dar aralıklardan süzülüp geçebilir. Dışarıdan iri bir baş gibi görünen bölüm aslında mantodur; bu kaslı torba solungaçları, mideyi ve öteki iç organların çoğunu barındırır.',
          ],
        },
        {
          heading: 'Üç kalp',
          parts: [
            'Kalplerden ikisi kanı solungaçlara, üçüncüsü ise vücudun geri kalanına pompalar. Kanın mavi olmasının nedeni, oksijeni demir yerine bakır içeren hemosiyanin adlı proteinin taşımasıdır. Su püskürterek yüzmek bu dolaşım sistemini çabuk yorar; bu yüzden ahtapotların çoğu, acelesi olmadıkça dipte kolları üzerinde ilerlemeyi yeğler.',
          ],
        },
        {
          heading: 'Zekâ',
          parts: [
            'Bayağı ahtapotta yaklaşık 500 milyon sinir hücresi bulunur ve bunların üçte ikisi kadarı kollardadır. Vantuzlar, dokundukları şeyin tadını da alır. Akvaryumdaki ahtapotlar labirent çözer, bakıcılarını birbirinden ayırt eder. Endonezya kıyılarındaki bir tür ise hindistan cevizi kabuklarını yanında taşır, tehlike anında birleştirip içine saklanır.',
            {
              figure: { icons: ['coconut', 'octopus'], colours: ['#7fdbda', '#146c94'] },
              caption: 'İki yarım hindistan cevizi kabuğu, taşınabilir bir yuva olur.',
            },
          ],
        },
        {
          heading: 'Savunma',
          parts: [
            'Sığınacak kabuğu olmayan ahtapot, türlü hilelere başvurur:',
            {
              list: [
                '**Kamuflaj:** Derisinin rengi ve dokusu bir saniyeden kısa sürede değişir.',
                '**Mürekkep:** Koyu bir bulut saldırganı şaşırtır.',
                '**Su püskürtme:** Mantosundaki suyu boşaltarak hızla uzaklaşır.',
                '**Yenilenme:** Kopan kolun yerine yenisi çıkar.',
              ],
            },
          ],
        },
        {
          heading: 'Başlıca türler',
          parts: [
            {
              table: {
                caption: 'Dört ahtapot türü',
                head: ['Tür', 'Yaşadığı yer', 'Özelliği'],
                rows: [
                  ['Dev Pasifik ahtapotu', 'Kuzey Pasifik', '4 metreyi aşabilen kol açıklığı'],
                  [
                    'Taklitçi ahtapot',
                    'Hint-Pasifik',
                    'Yassı balıkları ve deniz yılanlarını taklit etmesi',
                  ],
                  ['Büyük mavi halkalı ahtapot', 'Batı Pasifik', 'Güçlü zehri'],
                  [
                    'Bayağı ahtapot',
                    'Akdeniz ve Atlas Okyanusu',
                    'Öğrenme deneylerine konu olması',
                  ],
                ],
              },
            },
            {
              figure: { icons: ['squid', 'octopus'], colours: ['#27496d', '#0c1b33'] },
              caption: 'Yakın akrabası kalamarın sekiz koluna ek olarak iki dokunacı vardır.',
            },
          ],
        },
        {
          heading: 'Yaşam döngüsü',
          parts: [
            'Pek çok tür yalnızca bir iki yıl yaşar ve ömründe bir kez ürer. Dişi, çoğunlukla hiç beslenmeden yumurtalarının başında bekler, onları taze suyla havalandırır ve yavrular çıktığı sıralarda ölür. Kaliforniya açıklarında bir derin deniz ahtapotunun aynı yumurtaları 53 ay, yani yaklaşık dört buçuk yıl koruduğu gözlenmiştir.',
          ],
        },
      ],
    },
  },
];
