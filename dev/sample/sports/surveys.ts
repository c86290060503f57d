import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['stadium', '1st-place-medal', 'fire'], colours: ['#bfdbfe', '#1d4ed8'] },
    en: {
      title: 'Olympic Games',
      redirects: ['Olympics'],
      description: 'International festival of sport',
      lead: 'The **Olympic Games** are an international festival of [[Sport|sport]], held every four years in summer and in winter. They are the largest sporting event in the world, with athletes from more than 200 countries. The first modern Games took place in Athens in 1896.',
      sections: [
        {
          heading: 'Origins',
          parts: [
            { main: ['Ancient Olympic Games', 'Marathon'] },
            'The Greeks competed at Olympia for over a thousand years. Pierre de Coubertin revived the idea, and the first programme added a long race in memory of a Greek legend.',
          ],
        },
        {
          heading: 'Champions',
          parts: [
            { main: ['Dick Fosbury', 'Nadia Comăneci', 'Naim Süleymanoğlu'] },
            'A few seconds before the whole world can change a sport. The Games have seen a high jumper go over backwards, a gymnast earn a mark that the scoreboard could not show, and a lifter raise three times his own weight.',
          ],
        },
        {
          heading: 'Summer sports',
          parts: [
            { main: ['Basketball', 'Archery'] },
            'The programme changes from one Games to the next. [[Volleyball]] joined it in 1964 and [[Table tennis|table tennis]] in 1988, while tug of war was dropped after 1920.',
          ],
        },
        {
          heading: 'Winter sports',
          parts: [
            { main: ['Curling'] },
            'Sports on snow and ice have had Games of their own since 1924, when sixteen nations met at Chamonix in the French Alps.',
          ],
        },
      ],
    },
    tr: {
      title: 'Olimpiyat Oyunları',
      redirects: ['Olimpiyatlar'],
      description: 'Uluslararası spor şöleni',
      lead: "**Olimpiyat Oyunları**, yazın ve kışın dörder yıl arayla düzenlenen uluslararası [[Spor|spor]] şölenidir. İki yüzden fazla ülkeden sporcunun katıldığı, dünyanın en büyük spor etkinliğidir. İlk modern oyunlar 1896'da Atina'da yapılmıştır.",
      sections: [
        {
          heading: 'Doğuşu',
          parts: [
            { main: ['Antik Olimpiyat Oyunları', 'Maraton'] },
            "Yunanlar Olympia'da bin yıldan uzun süre yarıştı. Pierre de Coubertin bu düşünceyi yeniden canlandırdı; ilk programa bir Yunan söylencesinin anısına uzun bir koşu eklendi.",
          ],
        },
        {
          heading: 'Şampiyonlar',
          parts: [
            { main: ['Dick Fosbury', 'Nadia Comăneci', 'Naim Süleymanoğlu'] },
            'Bütün dünyanın önünde geçen birkaç saniye bir sporu değiştirebilir. Oyunlar, çıtayı sırtüstü geçen bir atlete, tabelanın gösteremediği bir puan alan jimnastikçiye ve kendi ağırlığının üç katını kaldıran halterciye sahne oldu.',
          ],
        },
        {
          heading: 'Yaz sporları',
          parts: [
            { main: ['Voleybol', 'Okçuluk'] },
            "Program her oyunda biraz değişir. [[Basketbol]] 1936'da, [[Masa tenisi|masa tenisi]] 1988'de programa girdi; halat çekme ise 1920'den sonra çıkarıldı.",
          ],
        },
        {
          heading: 'Kış sporları',
          parts: [
            { main: ['Körling'] },
            "Kar ve buz sporlarının, on altı ülkenin Fransız Alpleri'ndeki Chamonix'de buluştuğu 1924'ten beri kendi oyunları vardır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['trophy', 'soccer-ball', 'tennis'], colours: ['#bbf7d0', '#15803d'] },
    en: {
      title: 'Sport',
      description: 'Physical contest under agreed rules',
      lead: '**Sport** is physical contest under agreed rules. Wrestling is one of its oldest forms, and is shown hold by hold in Egyptian tombs four thousand years old. Most of the games played around the world today had their rules written down in the nineteenth century.',
      sections: [
        {
          heading: 'From hunting and war',
          parts: [
            { main: ['Archery', 'Oil wrestling'] },
            'The first sports were the skills of hunters and soldiers, tested at funerals and feasts. Many outlived their use, and are kept with their old costumes and ceremonies.',
          ],
        },
        {
          heading: 'Team games',
          parts: [
            { main: ['Basketball', 'Volleyball'] },
            'Schools and clubs wanted games that many could play at once, and railways let their teams meet. A few were invented outright, by teachers who needed something for a winter gymnasium.',
          ],
        },
        {
          heading: 'Endurance',
          parts: [
            { main: ['Marathon', 'Tour de France'] },
            'Long races were made for newspaper readers, who could follow a struggle for days. They are still held on public roads, where anyone can watch for nothing.',
          ],
        },
        {
          heading: 'The great contests',
          parts: [
            { main: ['Olympic Games', 'FIFA World Cup', 'Wimbledon Championships'] },
            'Radio and television gave the largest events an audience of hundreds of millions. With it came the money that turned a pastime for amateurs into a profession.',
          ],
        },
      ],
    },
    tr: {
      title: 'Spor',
      description: 'Kurallara bağlı bedensel yarışma',
      lead: '**Spor**, üzerinde anlaşılmış kurallara göre yapılan bedensel yarışmadır. En eski dallarından biri olan güreş, dört bin yıllık Mısır mezarlarında oyun oyun resmedilmiştir. Bugün dünyada oynanan oyunların çoğunun kuralları on dokuzuncu yüzyılda yazılmıştır.',
      sections: [
        {
          heading: 'Avdan ve savaştan',
          parts: [
            { main: ['Okçuluk', 'Yağlı güreş'] },
            'İlk sporlar, avcıların ve askerlerin cenazelerde ve şölenlerde sınanan becerileriydi. Birçoğu işlevini yitirdikten sonra da eski giysileri ve törenleriyle yaşatıldı.',
          ],
        },
        {
          heading: 'Takım oyunları',
          parts: [
            { main: ['Basketbol', 'Voleybol'] },
            'Okullar ve kulüpler çok kişinin birlikte oynayabileceği oyunlar istiyordu; demiryolu da takımları buluşturdu. Bazı oyunları, kışın salonda oynatacak bir şey arayan öğretmenler icat etti.',
          ],
        },
        {
          heading: 'Dayanıklılık',
          parts: [
            { main: ['Maraton', 'Fransa Bisiklet Turu'] },
            'Uzun yarışlar, bir mücadeleyi günlerce izleyen gazete okurlarıyla büyüdü. Bugün de herkesin ücretsiz seyredebildiği açık yollarda yapılır.',
          ],
        },
        {
          heading: 'Büyük turnuvalar',
          parts: [
            { main: ['Olimpiyat Oyunları', 'FIFA Dünya Kupası', 'Wimbledon Tenis Turnuvası'] },
            'Radyo ve televizyon en büyük karşılaşmaları yüz milyonlarca kişiye ulaştırdı. Seyirciyle birlikte gelen para, amatörlerin uğraşını bir mesleğe dönüştürdü.',
          ],
        },
      ],
    },
  },
];
