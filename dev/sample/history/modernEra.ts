import type { Subject } from '../subject';

export const modernEra: Subject[] = [
  {
    topic: 'history',
    picture: { icons: ['world-map', 'sailboat', 'compass'], colours: ['#92400e', '#3b1a06'] },
    en: {
      title: 'Piri Reis map',
      description: 'Ottoman world map of 1513',
      lead: "The **Piri Reis map** is a chart drawn on parchment by an Ottoman sailor in 1513. It is one of the oldest maps to show the Americas, and draws on a lost map by Columbus. Only about a third of it survives. It was rediscovered in Istanbul's Topkapı Palace in 1929.",
      facts: [
        ['Drawn', '1513, at Gallipoli'],
        ['Material', 'Parchment'],
        ['Main language', 'Ottoman Turkish'],
        ['Kept at', 'Topkapı Palace, Istanbul'],
      ],
      sections: [
        {
          heading: 'A map made of maps',
          parts: [
            'Piri Reis never crossed the Atlantic. In a note on the chart, he explains that he combined about twenty sources, among them ancient and Arab maps, recent Portuguese charts and one drawn by Columbus. The surviving piece shows Iberia and West Africa on one side of the ocean, and the Caribbean and South America on the other.',
          ],
        },
        {
          heading: 'Parrots and a whale',
          parts: [
            'Lines radiate from compass roses, as on other sea charts of the time, and the spaces are filled with ships, parrots and fabulous beasts. One scene shows sailors lighting a fire on a great fish that they have mistaken for an island. A popular claim that the map depicts Antarctica is rejected by historians of cartography.',
          ],
        },
        {
          heading: 'The mapmaker',
          parts: [
            'Piri Reis learned seamanship from his uncle Kemal Reis, as Ottoman sea power grew in the decades after the [[Fall of Constantinople|fall of Constantinople]]. He presented his map to Sultan Selim I in 1517. His other masterpiece, the *Book of the Sea*, guides sailors around the Mediterranean harbour by harbour, noting shoals, anchorages and fresh water.',
          ],
        },
      ],
    },
    tr: {
      title: 'Pîrî Reis Haritası',
      redirects: ['Piri Reis haritası'],
      description: '1513 tarihli Osmanlı dünya haritası',
      lead: "**Pîrî Reis Haritası**, bir Osmanlı denizcisinin 1513'te parşömen üzerine çizdiği haritadır. Kolomb'un kayıp bir haritasından yararlanan harita, Amerika'yı gösteren en eski haritalardan biridir. 1929'da Topkapı Sarayı'nda bulunmuştur.",
      facts: [
        ['Çizildiği yer ve yıl', 'Gelibolu, 1513'],
        ['Malzemesi', 'Parşömen'],
        ['Başlıca dili', 'Osmanlı Türkçesi'],
        ['Korunduğu yer', 'Topkapı Sarayı, İstanbul'],
      ],
      sections: [
        {
          heading: 'Haritalardan doğan harita',
          parts: [
            "Pîrî Reis, Atlas Okyanusu'nu hiç geçmedi. Haritanın kenarına düştüğü notta yirmi kadar kaynağı birleştirdiğini anlatır; bunların arasında Antik Çağ ve Arap haritaları, Portekizlilerin yeni çizimleri ve Kolomb'un bir haritası vardır. Elde kalan parça, okyanusun bir yakasında İber Yarımadası ile Batı Afrika'yı, öteki yakasında ise Karayip adalarını ve Güney Amerika kıyılarını gösterir.",
          ],
        },
        {
          heading: 'Papağanlar ve dev balık',
          parts: [
            "Dönemin öteki deniz haritalarında olduğu gibi rüzgârgüllerinden dört bir yana çizgiler uzanır. Boşluklar gemiler, papağanlar ve düşsel yaratıklarla bezenmiştir. Sahnelerden birinde denizciler, ada sandıkları dev bir balığın sırtında ateş yakar. Haritanın Antarktika'yı gösterdiği yolundaki yaygın iddia ise haritacılık tarihçilerince kabul görmez; çizilen kıyılar o kıtanın gerçek biçimiyle de konumuyla da uyuşmaz.",
          ],
        },
        {
          heading: 'Haritacı',
          parts: [
            "Pîrî Reis denizciliği, Osmanlı donanmasının [[İstanbul'un Fethi]]'ni izleyen dönemde güçlendiği yıllarda amcası Kemal Reis'in yanında öğrendi. Haritasını 1517'de Mısır'da Yavuz Sultan Selim'e sundu. Öteki başyapıtı *Kitâb-ı Bahriye*, denizcilere Akdeniz'i liman liman tanıtır; sığlıkların, demir atılabilecek koyların ve içme suyu bulunabilecek yerlerin nerede olduğunu ayrıntılı çizimler eşliğinde tek tek anlatır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: { icons: ['brick', 'hammer', 'dove'], colours: ['#155e75', '#082f49'] },
    en: {
      title: 'Berlin Wall',
      description: 'Barrier that divided a city from 1961 to 1989',
      lead: 'The **Berlin Wall** was a guarded barrier that split a German city in two for 28 years and became the symbol of the Cold War. East Germany began it on 13 August 1961 to stop its citizens from leaving. It ran for 155 kilometres, all the way around West Berlin.',
      sections: [
        {
          heading: 'Overnight',
          parts: [
            'Berliners woke one Sunday to find barbed wire across their streets, cutting them off from jobs, friends and relatives. Over the years it grew into two walls with a floodlit strip and watchtowers between them. City walls, like those breached at the [[Fall of Constantinople|fall of Constantinople]], had usually kept enemies out. This one kept a population in.',
          ],
        },
        {
          heading: 'Escapes',
          parts: [
            'About 5,000 people managed to get across. They jumped from windows, swam canals, hid in cars and slid along cables. In October 1964, 57 people crawled to the West through a tunnel that students had dug from a disused bakery. Others were not so lucky: at least 140 people lost their lives at the Wall.',
          ],
        },
        {
          heading: 'A muddled announcement',
          parts: [
            'On 9 November 1989, after weeks of mass protests, an East German official announced new travel rules at a press conference. Asked when they took effect, he shuffled his papers and said that, as far as he knew, it was immediately. Crowds gathered at the checkpoints until the guards gave way. Germany was reunited less than a year later.',
          ],
        },
      ],
    },
    tr: {
      title: 'Berlin Duvarı',
      redirects: ['Utanç Duvarı'],
      description: '1961-1989 arasında bir kenti bölen sınır engeli',
      lead: "**Berlin Duvarı**, bir Alman kentini 28 yıl boyunca ikiye bölen ve Soğuk Savaş'ın simgesi hâline gelen sınır engelidir. Doğu Almanya, yurttaşlarının ülkeden ayrılmasını önlemek için yapımına 13 Ağustos 1961'de başlamıştır. Batı Berlin'i çepeçevre saran duvarın uzunluğu 155 kilometreydi.",
      sections: [
        {
          heading: 'Bir gecede',
          parts: [
            "Berlinliler bir pazar sabahı uyandıklarında sokaklarının dikenli tellerle kesildiğini, işlerinden, dostlarından ve akrabalarından ayrı düştüklerini gördü. Teller zamanla, aralarında gözetleme kuleleri ve aydınlatılmış bir şerit bulunan iki duvara dönüştü. [[İstanbul'un Fethi]] sırasında aşılanlar gibi eski kent surları düşmanı dışarıda tutmak için yapılırdı; bu duvarın amacı ise kendi halkını içeride tutmaktı.",
          ],
        },
        {
          heading: 'Kaçışlar',
          parts: [
            "Yaklaşık beş bin kişi duvarı aşmayı başardı. Kimi pencereden atladı, kimi kanalları yüzerek geçti, kimi otomobillere saklandı, kimi de gerdiği halattan kaydı. Ekim 1964'te 57 kişi, öğrencilerin kullanılmayan bir fırından kazdığı tünelden sürünerek Batı'ya ulaştı. Herkes bu kadar şanslı değildi: Duvarın ayakta kaldığı yıllarda burada en az 140 kişi yaşamını yitirdi.",
          ],
        },
        {
          heading: 'Erken gelen duyuru',
          parts: [
            "Haftalar süren kitlesel gösterilerin ardından Doğu Alman bir yetkili, 9 Kasım 1989'da yeni seyahat kurallarını basına açıkladı. Kuralların ne zaman yürürlüğe gireceği sorulunca kâğıtlarını karıştırdı ve bildiği kadarıyla hemen geçerli olduğunu söyledi. Sınır kapılarına yığılan kalabalık karşısında nöbetçiler o gece bariyerleri kaldırdı. Aradan bir yıl geçmeden iki Almanya yeniden birleşti.",
          ],
        },
      ],
    },
  },
];
