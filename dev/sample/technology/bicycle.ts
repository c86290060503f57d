import type { Subject } from '../subject';

export const bicycle: Subject[] = [
  {
    topic: 'transportation',
    picture: { icons: ['bicycle', 'deciduous-tree'], colours: ['#ecfccb', '#84cc16'] },
    en: {
      title: 'Bicycle',
      redirects: ['Bike'],
      description: 'Pedal-driven vehicle with two wheels',
      lead: 'The **bicycle** is a two-wheeled vehicle driven by pedals, and one of the most efficient ways ever found to turn human effort into travel. Its ancestor appeared in Germany in 1817, and it had reached its familiar shape by about 1890. More than a billion have been built.',
      facts: [
        ['Forerunner', "Karl Drais's running machine, 1817"],
        ['Modern layout', 'Rover safety bicycle, 1885'],
        ['Everyday speed', '15 to 20 km/h'],
        ['Frame materials', 'Steel, aluminium, carbon fibre, titanium'],
      ],
      sections: [
        {
          heading: 'From running to riding',
          parts: [
            "Karl Drais's wooden machine had no pedals: its rider sat astride it and pushed along the ground. Pedals arrived on the front wheel in the 1860s, and makers enlarged that wheel to gain speed until riders were perched dangerously high. A chain to the rear wheel brought them back down.",
            {
              table: {
                caption: 'Steps to the modern bicycle',
                head: ['Date', 'Design', 'What was new'],
                rows: [
                  ['1817', 'Draisine', 'Two wheels in line, with steering'],
                  ['1860s', 'Boneshaker', 'Pedals on the front wheel'],
                  ['1870s', 'Penny-farthing', 'A huge wheel with wire spokes'],
                  ['1885', 'Rover', 'A low seat and chain drive'],
                  ['1888', "Dunlop's tyre", 'A cushion of air'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Main parts',
          parts: [
            'Nearly everything that makes a bicycle work is in plain view:',
            {
              list: [
                'The **frame**, usually two triangles, is stiff but light.',
                'The **spokes** hold each wheel in shape by tension.',
                "The **chain**, when clean, can pass on more than 95 per cent of the rider's power.",
                'The **freewheel** lets the pedals rest on the way downhill.',
              ],
            },
          ],
        },
        {
          heading: 'Gears',
          parts: [
            "Gears trade force for distance. One turn of the pedals carries the bicycle a distance *d* that depends on the wheel's diameter *D* and on the number of teeth on the front and rear sprockets:",
            {
              formula:
                '<mi>d</mi><mo>=</mo><mi>π</mi><mi>D</mi><mo>×</mo><mfrac><msub><mi>N</mi><mtext>front</mtext></msub><msub><mi>N</mi><mtext>rear</mtext></msub></mfrac>',
            },
            {
              figure: { icons: ['gear', 'chains'], colours: ['#fef3c7', '#fbbf24'] },
              caption:
                'With 48 teeth in front, 16 behind and a 70 cm wheel, one turn of the pedals covers about 6.6 metres.',
            },
          ],
        },
        {
          heading: 'Why it stays up',
          parts: [
            'A rider balances by steering slightly towards each fall, bringing the wheels back underneath. At the right speed many bicycles do this with nobody aboard. The spinning wheels help, but in 2011 researchers built one that stayed upright even with their gyroscopic effect cancelled.',
          ],
        },
        {
          heading: 'A freedom machine',
          parts: [
            'The cycling boom of the 1890s gave ordinary people, and women in particular, a cheap way to travel on their own. Cyclists campaigned for smooth roads before motorists did. Two bicycle makers, Wilbur and Orville Wright, flew their aeroplane in 1903, only 66 years before [[Concorde]] took off.',
          ],
        },
        {
          heading: 'Around the world',
          parts: [
            'The Netherlands has more bicycles than people, and about a quarter of all journeys there are made on one. Elsewhere they serve as taxis, delivery vans and even ambulances. Electric models with a [[Lithium-ion battery|lithium-ion battery]] have brought cycling to hilly cities.',
            {
              figure: { icons: ['person-biking', 'tulip'], colours: ['#bae6fd', '#60a5fa'] },
              caption: 'Dutch towns give cyclists their own paths, signals and parking garages.',
            },
          ],
        },
      ],
    },
    tr: {
      title: 'Bisiklet',
      redirects: ['Velespit'],
      description: 'Pedal gücüyle ilerleyen iki tekerlekli taşıt',
      lead: "**Bisiklet**, pedal çevrilerek sürülen ve kas gücüyle ulaşımın en verimli araçlarından biri sayılan iki tekerlekli taşıttır. Atası 1817'de Almanya'da ortaya çıkmış, bugünkü biçimini 1890 dolaylarında almıştır. Bugüne kadar bir milyardan fazla bisiklet üretilmiştir.",
      facts: [
        ['Öncüsü', "Karl Drais'in koşu makinesi, 1817"],
        ['Bugünkü düzeni', 'Rover güvenli bisikleti, 1885'],
        ['Gündelik hızı', 'Saatte 15-20 km'],
        ['Kadro malzemeleri', 'Çelik, alüminyum, karbon elyaf, titanyum'],
      ],
      sections: [
        {
          heading: 'Koşmaktan sürmeye',
          parts: [
            "Karl Drais'in ahşap aracında pedal yoktu; sürücü ayaklarıyla yeri iterek ilerliyordu. Pedal 1860'larda ön tekerleğe takıldı. Üreticiler hız kazanmak için bu tekerleği büyüttükçe sele tehlikeli yüksekliklere çıktı. Sürücüyü yeniden yere yaklaştıran, gücü arka tekerleğe ileten zincir oldu.",
            {
              table: {
                caption: 'Bugünkü bisiklete giden yol',
                head: ['Tarih', 'Tasarım', 'Getirdiği yenilik'],
                rows: [
                  ['1817', 'Drezin', 'Art arda iki tekerlek ve gidon'],
                  ["1860'lar", 'Velespit', 'Ön tekerlekte pedal'],
                  ["1870'ler", 'Yüksek tekerlekli bisiklet', 'Telli dev ön tekerlek'],
                  ['1885', 'Rover', 'Alçak sele ve zincir'],
                  ['1888', 'Dunlop lastiği', 'Havayla şişirilen lastik'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Başlıca parçalar',
          parts: [
            'Bisikleti çalıştıran parçaların hemen hepsi göz önündedir:',
            {
              list: [
                'Genellikle iki üçgenden oluşan **kadro** hem sağlam hem hafiftir.',
                'Gergin **jant telleri** tekerleğin biçimini korur.',
                "Temiz bir **zincir**, sürücünün gücünün yüzde 95'inden fazlasını iletebilir.",
                '**Serbest göbek**, yokuş aşağı giderken pedal çevirmemeyi sağlar.',
              ],
            },
          ],
        },
        {
          heading: 'Vitesler',
          parts: [
            'Vites, kuvvet ile yol arasında seçim yapmaya yarar. Pedalın bir turunda alınan *d* yolu, tekerleğin *D* çapına ve ön ile arka dişlilerin diş sayılarına bağlıdır:',
            {
              formula:
                '<mi>d</mi><mo>=</mo><mi>π</mi><mi>D</mi><mo>×</mo><mfrac><msub><mi>N</mi><mtext>ön</mtext></msub><msub><mi>N</mi><mtext>arka</mtext></msub></mfrac>',
            },
            {
              figure: { icons: ['gear', 'chains'], colours: ['#fef3c7', '#fbbf24'] },
              caption:
                'Önde 48, arkada 16 diş varsa 70 santimetrelik tekerlek, pedalın bir turunda yaklaşık 6,6 metre gider.',
            },
          ],
        },
        {
          heading: 'Neden devrilmez?',
          parts: [
            "Sürücü, gidonu düşmekte olduğu yana hafifçe kırıp tekerlekleri yeniden altına getirerek dengede kalır. Uygun hızda birçok bisiklet bunu sürücüsüz de yapar. Dönen tekerleklerin jiroskop etkisi dengeye yardım eder; ancak araştırmacılar 2011'de bu etki olmadan da ayakta kalan bir bisiklet tanıtmıştır.",
          ],
        },
        {
          heading: 'Özgürlük aracı',
          parts: [
            "Bisikletin 1890'larda yaygınlaşması, başta kadınlar olmak üzere pek çok kişiye tek başına ve ucuza yolculuk etme olanağı verdi. Düzgün yollar için kampanya yürütenler de otomobilcilerden önce bisikletçilerdi. Bisiklet ustası Wright kardeşler uçaklarını 1903'te, [[Concorde]]'un ilk uçuşundan yalnızca 66 yıl önce havalandırdı.",
          ],
        },
        {
          heading: 'Dünyada bisiklet',
          parts: [
            "Hollanda'da insandan çok bisiklet vardır ve yolculukların yaklaşık dörtte biri bisikletle yapılır. Başka ülkelerde taksi, yük aracı, hatta ambulans olarak kullanıldığı da görülür. [[Lityum iyon pil|Lityum iyon pilli]] elektrikli modeller, bisikleti yokuşlu kentlerde de kullanışlı kılmıştır.",
            {
              figure: { icons: ['person-biking', 'tulip'], colours: ['#bae6fd', '#60a5fa'] },
              caption:
                'Hollanda kentlerinde bisikletlerin kendi yolları, trafik ışıkları ve kapalı park yerleri bulunur.',
            },
          ],
        },
      ],
    },
  },
];
