import type { Subject } from '../subject';

export const space: Subject[] = [
  {
    topic: 'space',
    picture: { icons: ['milky-way', 'telescope'], colours: ['#f0abfc', '#a21caf'] },
    en: {
      title: 'Black hole',
      description: 'Region of space from which nothing escapes',
      lead: 'A **black hole** is a region of space where gravity is so strong that nothing, not even light, can get out. Many form when massive stars collapse. A black hole at the centre of a galaxy can be more than a million times as massive as the Sun. The first picture of one was published in 2019.',
      sections: [
        {
          heading: 'The point of no return',
          parts: [
            'The boundary of a black hole is called the event horizon. Escaping from inside it would mean outrunning the [[Speed of light|speed of light]]. To become a black hole, the Earth would have to be squeezed to the size of a marble. From a distance, though, a black hole pulls no harder than anything else of equal mass.',
          ],
        },
        {
          heading: 'Seeing the invisible',
          parts: [
            'Astronomers find black holes by watching their surroundings. Gas spiralling inward grows hot enough to shine in X-rays, and nearby stars swing around an apparently empty spot. By following such stars for years, two teams showed that the centre of the Milky Way hides an object about four million times as massive as the Sun.',
          ],
        },
        {
          heading: 'Ripples and a portrait',
          parts: [
            'In 2015 the LIGO detectors felt space itself tremble from the merger of two black holes more than a billion light-years away. Four years later, astronomers who had linked radio telescopes across the globe revealed an image of the giant in the galaxy M87: a glowing, lopsided ring of light around a dark centre.',
          ],
        },
      ],
    },
    tr: {
      title: 'Kara delik',
      redirects: ['Karadelik'],
      description: 'Hiçbir şeyin kaçamadığı uzay bölgesi',
      lead: "**Kara delik**, kütle çekimi ışığın bile dışarı çıkmasına izin vermeyecek kadar güçlü olan uzay bölgesidir. Birçoğu büyük kütleli yıldızların çökmesiyle oluşur. Kara delikler, gökadaların merkezinde Güneş'ten milyonlarca kat daha ağır olabilir. İlk kara delik görüntüsü 2019'da yayımlanmıştır.",
      sections: [
        {
          heading: 'Dönüşü olmayan sınır',
          parts: [
            'Kara deliğin sınırına olay ufku denir. Bu sınırın içinden kaçabilmek için [[Işık hızı|ışık hızını]] aşmak gerekirdi. Dünya ancak bütün kütlesi küçük bir bilye kadar hacme sıkıştırılabilseydi bir kara deliğe dönüşürdü. Bununla birlikte kara delikler her şeyi yutan birer süpürge değildir; uzaktaki cisimleri, aynı kütledeki herhangi bir gök cisminden daha güçlü çekmezler.',
          ],
        },
        {
          heading: 'Görünmeyeni görmek',
          parts: [
            "Gök bilimciler kara delikleri çevrelerindeki etkilerinden tanır. Sarmal çizerek içeri düşen gaz, X ışını yayacak kadar ısınır; yakındaki yıldızlar da boş görünen bir noktanın çevresinde hızla dolanır. Böyle yıldızları yıllarca izleyen iki ayrı ekip, Samanyolu'nun merkezinde kütlesi Güneş'inkinin yaklaşık dört milyon katı olan görünmez bir cisim bulunduğunu ortaya koymuştur.",
          ],
        },
        {
          heading: 'Dalgalar ve ilk görüntü',
          parts: [
            "LIGO gözlemevi 2015'te, bir milyar ışık yılından daha uzakta birleşen iki kara deliğin uzayda yarattığı titreşimleri yakaladı. Dört yıl sonra, dünyanın dört bir yanındaki radyo teleskoplarını birlikte çalıştıran araştırmacılar M87 gökadasının merkezindeki devin görüntüsünü yayımladı. Görüntüde karanlık bir merkezi saran, bir yanı ötekinden daha parlak bir ışık halkası seçiliyordu.",
          ],
        },
      ],
    },
  },
  {
    topic: 'space',
    picture: { icons: ['satellite', 'dvd', 'star'], colours: ['#7c2d12', '#1c0a1e'] },
    en: {
      title: 'Voyager 1',
      description: 'NASA space probe launched in 1977',
      lead: '**Voyager 1** is a space probe that NASA launched on 5 September 1977 to study the outer planets. It is the most distant object ever made by people, and was the first to reach interstellar space. It is leaving the Sun behind at about 17 kilometres per second.',
      facts: [
        ['Launch', '5 September 1977, Cape Canaveral'],
        ['Flybys', 'Jupiter (1979), [[Saturn]] (1980)'],
        ['Entered interstellar space', '25 August 2012'],
        ['Power source', 'Heat from plutonium-238'],
      ],
      sections: [
        {
          heading: 'Past the giants',
          parts: [
            "The probe flew past Jupiter in 1979, and its pictures revealed erupting volcanoes on the moon Io, the first seen anywhere beyond the Earth. Jupiter's gravity then flung it on to [[Saturn]]. Planners chose a close look at the hazy moon Titan, a route that sent the craft out of the plane of the planets for good.",
          ],
        },
        {
          heading: 'A pale blue dot',
          parts: [
            'On 14 February 1990, about six billion kilometres from home, Voyager turned its camera back for a family portrait of the planets. The Earth fills less than one pixel, caught in a streak of scattered sunlight. The astronomer Carl Sagan had campaigned for the picture. Shortly afterwards the cameras were switched off to save power.',
          ],
        },
        {
          heading: 'The Golden Record',
          parts: [
            'Bolted to the probe is a gold-plated record for anyone who might find it. It holds pictures, natural sounds, music from Bach to Chuck Berry, and greetings in 55 languages. The Turkish one wishes its listeners a good morning. In about 40,000 years the craft will pass within two light-years of another star.',
          ],
        },
      ],
    },
    tr: {
      title: 'Voyager 1',
      description: "NASA'nın 1977'de fırlattığı uzay sondası",
      lead: "**Voyager 1**, NASA'nın dış gezegenleri incelemek üzere 5 Eylül 1977'de fırlattığı uzay sondasıdır. Yıldızlararası uzaya ulaşan ilk insan yapımı nesnedir. Güneş'ten saniyede yaklaşık 17 kilometre hızla uzaklaşmaktadır.",
      facts: [
        ['Fırlatılışı', '5 Eylül 1977, Cape Canaveral'],
        ['Yakın geçişleri', 'Jüpiter (1979), [[Satürn]] (1980)'],
        ['Yıldızlararası uzaya çıkışı', '25 Ağustos 2012'],
        ['Güç kaynağı', "Plütonyum-238'in ısısı"],
      ],
      sections: [
        {
          heading: 'Devlerin yanından',
          parts: [
            "Sonda 1979'da Jüpiter'in yanından geçti. Gönderdiği fotoğraflar İo uydusunda püsküren yanardağları ortaya çıkardı; Dünya dışında etkin bir yanardağ ilk kez görülüyordu. Ardından Jüpiter'in çekiminden hız alarak [[Satürn]]'e yöneldi. Puslu uydu Titan'ı yakından incelemek için seçilen rota, aracı bir daha dönmemek üzere gezegenlerin dolandığı düzlemin dışına, derin uzaya doğru savurdu.",
          ],
        },
        {
          heading: 'Soluk mavi nokta',
          parts: [
            "Voyager, 14 Şubat 1990'da yaklaşık altı milyar kilometre uzaktan kamerasını geriye çevirerek gezegenlerin aile fotoğrafını çekti. Dünya bu fotoğrafta, saçılan güneş ışığının oluşturduğu bir şeridin içinde tek bir pikselden bile küçük görünür. Çekim, gök bilimci Carl Sagan'ın ısrarıyla yapılmıştı. Kısa süre sonra aracın kameraları enerji tasarrufu amacıyla tümüyle kapatıldı.",
          ],
        },
        {
          heading: 'Altın Plak',
          parts: [
            "Aracın gövdesinde, onu bir gün bulabilecek olanlar için altın kaplama bir plak vardır. Plakta fotoğraflar, doğa sesleri, Bach'tan Chuck Berry'ye uzanan müzikler ve 55 dilde selam yer alır. Türkçe kayıtta “Sabah şerifleriniz hayrolsun” denir. Sonda, yaklaşık 40 bin yıl sonra başka bir yıldızın iki ışık yılı kadar yakınından geçecektir.",
          ],
        },
      ],
    },
  },
];
