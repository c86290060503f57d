import type { Subject } from '../subject';

export const performingArts: Subject[] = [
  {
    topic: 'performing-arts',
    picture: { icons: ['performing-arts', 'candle'], colours: ['#8a3b12', '#26100a'] },
    en: {
      title: 'Karagöz and Hacivat',
      redirects: ['Karagöz', 'Hacivat'],
      description: 'Traditional Turkish shadow theatre',
      lead: '**Karagöz and Hacivat** are the quarrelling heroes of Turkish shadow theatre, one blunt and one bookish, who have misunderstood each other for centuries. A single puppeteer moves and voices the whole cast from behind a lit screen. UNESCO listed the art as intangible cultural heritage in 2009.',
      sections: [
        {
          heading: 'The legend',
          parts: [
            'The story goes that the pair were labourers on a mosque in fourteenth-century Bursa. Their banter was so funny that the other workers stopped to listen, and the angry sultan had them put to death. When he regretted it, a man named Şeyh Küşteri consoled him by bringing them back as shadows on a curtain.',
          ],
        },
        {
          heading: 'Behind the screen',
          parts: [
            'The figures are cut from camel or ox hide, scraped until it is translucent and then dyed, so that their shadows glow with colour. The puppeteer presses them against the cloth with horizontal rods while an assistant shakes a tambourine. Every play has four parts: a prologue, a comic dialogue, the main story and a farewell.',
          ],
        },
        {
          heading: 'A whole neighbourhood',
          parts: [
            'The cast is a portrait of old Istanbul, with its dandies, bullies and tradesmen from every corner of the empire, each with a recognisable accent and song. Shows filled the [[Turkish coffee|coffee]] houses on the nights of Ramadan. The tradition also took root in Greece, where the hero became the ever-hungry trickster Karagiozis.',
          ],
        },
      ],
    },
    tr: {
      title: 'Karagöz ve Hacivat',
      redirects: ['Karagöz', 'Hacivat'],
      description: 'Geleneksel Türk gölge oyunu',
      lead: "**Karagöz ve Hacivat**, Türk gölge oyununun yüzyıllardır birbirini yanlış anlayıp atışan, biri dobra, öteki okumuş iki başkişisidir. Işıklı perdenin ardındaki tek bir usta, bütün tasvirleri hem oynatır hem seslendirir. Bu sanat 2009'da UNESCO'nun somut olmayan kültürel miras listesine alınmıştır.",
      sections: [
        {
          heading: 'Söylence',
          parts: [
            "Rivayete göre ikili, 14. yüzyılda Bursa'da bir cami inşaatında çalışıyordu. Atışmaları öyle eğlenceliydi ki işçiler işi bırakıp onları dinliyordu; buna öfkelenen padişah ikisini de idam ettirdi. Sonradan pişman olunca Şeyh Küşteri, onları perdede gölge olarak canlandırıp padişahı avuttu. Perdeye bu yüzden Küşteri Meydanı denir.",
          ],
        },
        {
          heading: 'Perdenin ardında',
          parts: [
            'Tasvirler, ışığı geçirecek kadar inceltilip boyanan deve ya da sığır derisinden kesilir; gölgeleri bu sayede perdeye renkli düşer. Hayalî denen usta onları değneklerle oynatırken yardağı tef çalar. Her oyun dört bölümden oluşur: mukaddime, muhavere, asıl öykünün anlatıldığı fasıl ve seyirciden af dilenen bitiş.',
          ],
        },
        {
          heading: 'Perdedeki mahalle',
          parts: [
            "Çelebi, Tuzsuz Deli Bekir, Beberuhi ve imparatorluğun dört bir yanından gelen esnaf, kendi şiveleri ve şarkılarıyla eski İstanbul'u perdeye taşır. Oyunlar özellikle ramazan gecelerinde, [[Türk kahvesi|kahve]] içilip sohbet edilen mekânları doldururdu. Gelenek Yunanistan'da da kök salmış, başkişi orada karnı hiç doymayan kurnaz Karagiozis'e dönüşmüştür.",
          ],
        },
      ],
    },
  },
  {
    topic: 'performing-arts',
    picture: { icons: ['ballet-shoes', 'swan'], colours: ['#1f6f78', '#0b2530'] },
    en: {
      title: 'Ballet',
      description: 'Classical form of theatrical dance',
      lead: '**Ballet** is a form of dance that tells stories without words, in which performers train for years to seem weightless on the tips of their toes. It began at the courts of Renaissance Italy and was codified in France, where Louis XIV founded a dance academy in 1661. Its steps have French names all over the world.',
      sections: [
        {
          heading: 'A dancing king',
          parts: [
            'Early ballets were performed by courtiers themselves, in heavy costumes and heeled shoes. In 1653 the fourteen-year-old Louis XIV appeared as the rising sun at the end of a spectacle that lasted all night, an image that stayed with him for life. His dancing master, Pierre Beauchamp, is credited with fixing the five positions of the feet.',
          ],
        },
        {
          heading: 'On pointe',
          parts: [
            'Marie Taglioni made dancing on the toes poetic, rather than a stunt, in *La Sylphide* in 1832. A modern pointe shoe has a stiff tip made from layers of fabric and glue, and a leading dancer may wear out a pair in one evening. Even stars begin each day at the barre, usually accompanied by a [[Piano|piano]].',
          ],
        },
        {
          heading: 'Russia and beyond',
          parts: [
            "Tchaikovsky's *Swan Lake* was coolly received in 1877, and triumphed only in a new staging after his death. In 1913 a Russian company caused an uproar in Paris with Stravinsky's *The Rite of Spring*. One of that company's later dancers, Ninette de Valois, went on to found both Britain's Royal Ballet and Turkey's state ballet school.",
          ],
        },
      ],
    },
    tr: {
      title: 'Bale',
      description: 'Klasik sahne dansı',
      lead: "**Bale**, öyküleri sözsüz anlatan ve sanatçıların parmak ucunda ağırlıksız görünebilmek için yıllarca çalıştığı sahne dansıdır. Rönesans İtalya'sının saraylarında doğmuş, kuralları XIV. Louis'nin 1661'de bir dans akademisi kurduğu Fransa'da belirlenmiştir. Adımları bütün dünyada Fransızca adlarıyla anılır.",
      sections: [
        {
          heading: 'Dans eden kral',
          parts: [
            "İlk balelerde saraylılar, ağır kostümler ve topuklu ayakkabılarla bizzat dans ederdi. XIV. Louis 1653'te, henüz on dört yaşındayken, bütün gece süren bir gösterinin sonunda sahneye doğan güneş olarak çıktı; bu imge ömrü boyunca onunla anıldı. Beş temel ayak pozisyonunu, dans hocası Pierre Beauchamp'ın belirlediği kabul edilir.",
          ],
        },
        {
          heading: 'Parmak ucunda',
          parts: [
            "Marie Taglioni, 1832'de *La Sylphide* ile parmak ucunda dansı bir hüner gösterisi olmaktan çıkarıp şiirsel bir anlatıma dönüştürdü. Günümüzde bu dansın pabuçları kat kat kumaş ve tutkalla sertleştirilir; bir başdansçı tek gecede bir çift eskitebilir. Yıldızlar bile güne, çoğunlukla [[Piyano|piyano]] eşliğinde yapılan bar çalışmasıyla başlar.",
          ],
        },
        {
          heading: "Rusya'dan Türkiye'ye",
          parts: [
            "Çaykovski'nin *Kuğu Gölü* balesi 1877'de soğuk karşılanmış, asıl başarısını bestecinin ölümünden sonra kazanmıştır. 1913'te bir Rus topluluğu, Stravinski'nin *Bahar Ayini* ile Paris'i ayağa kaldırdı. Sonraki yıllarda bu toplulukta dans eden Ninette de Valois, hem İngiliz Kraliyet Balesini hem de Türkiye'nin ilk devlet bale okulunu kurdu.",
          ],
        },
      ],
    },
  },
];
