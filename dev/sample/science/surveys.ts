import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'space',
    picture: { icons: ['telescope', 'crescent-moon', 'comet'], colours: ['#1e3a8a', '#0b1026'] },
    en: {
      title: 'Astronomy',
      description: 'Science of the stars and planets',
      lead: "**Astronomy** is the science of everything beyond the Earth's atmosphere. It is one of the oldest sciences, and one of the few in which amateurs still make discoveries. Nearly all that it knows was carried here at the [[Speed of light|speed of light]], so to look far away is to look into the past.",
      sections: [
        {
          heading: 'The ancient sky',
          parts: [
            { main: ['Library of Alexandria', 'Antikythera mechanism'] },
            'Farmers and priests kept their calendars by the sky. In Alexandria, Eratosthenes measured the size of the Earth from the length of a shadow, and Greek craftsmen built bronze gears that could foretell an eclipse.',
          ],
        },
        {
          heading: 'The planets',
          parts: [
            { main: ['Saturn', 'Voyager 1'] },
            'The telescope turned wandering lights into worlds, with moons, storms and rings. Since the 1960s probes have gone to look more closely, and two of them have crossed into the space between the stars.',
          ],
        },
        {
          heading: 'Reading starlight',
          parts: [
            { main: ['Rainbow', 'Helium'] },
            'Spread into its colours, the light of a star shows fine lines that tell what the star is made of. One element was found in the Sun in this way, years before anyone had isolated it on Earth.',
          ],
        },
        {
          heading: 'The end of a star',
          parts: [
            { main: ['Black hole'] },
            'A star shines for as long as its fuel lasts. The heaviest ones then explode, and what is left may collapse until not even light can leave it.',
          ],
        },
      ],
    },
    tr: {
      title: 'Astronomi',
      redirects: ['Gök bilimi'],
      description: 'Gök cisimlerini inceleyen bilim',
      lead: '**Astronomi**, Dünya atmosferinin ötesindeki her şeyi inceleyen bilim dalıdır. En eski bilimlerden biridir. Bildiklerinin hemen hepsi bize [[Işık hızı|ışık hızıyla]] ulaşır; bu yüzden uzağa bakmak, geçmişe bakmak demektir.',
      sections: [
        {
          heading: 'Eski çağların göğü',
          parts: [
            { main: ['İskenderiye Kütüphanesi', 'Antikitera düzeneği'] },
            "Çiftçiler ve rahipler takvimlerini göğe bakarak tutardı. İskenderiye'de Eratosthenes bir gölgenin boyundan Dünya'nın çevresini hesapladı; Yunan ustalar tutulmaları önceden gösteren tunç dişliler yaptı.",
          ],
        },
        {
          heading: 'Gezegenler',
          parts: [
            { main: ['Satürn', 'Voyager 1'] },
            "Teleskop, gökte gezinen ışıkları uyduları, fırtınaları ve halkaları olan dünyalara dönüştürdü. 1960'lardan beri sondalar onları yakından inceliyor; bunlardan ikisi yıldızlararası uzaya çıkmış durumda.",
          ],
        },
        {
          heading: 'Yıldız ışığını okumak',
          parts: [
            { main: ['Gökkuşağı', 'Helyum'] },
            "Bir yıldızın ışığı renklerine ayrıldığında, yıldızın neden yapıldığını gösteren ince çizgiler belirir. Bir element, yeryüzünde elde edilmesinden yıllar önce bu yolla Güneş'te bulunmuştur.",
          ],
        },
        {
          heading: 'Bir yıldızın sonu',
          parts: [
            { main: ['Kara delik'] },
            'Bir yıldız, yakıtı yettiği sürece parlar. En ağır olanlar sonunda patlar; geriye kalan çekirdek, ışığı bile bırakmayacak kadar çökebilir.',
          ],
        },
      ],
    },
  },
  {
    topic: 'mathematics',
    picture: { icons: ['triangular-ruler', 'abacus', 'pencil'], colours: ['#bae6fd', '#2563eb'] },
    en: {
      title: 'Mathematics',
      description: 'Study of number, shape and pattern',
      lead: '**Mathematics** is the study of number, shape and pattern. It is the only science whose results are settled by proof alone, so a theorem of two thousand years ago is as true as it ever was. Many of its ideas began as puzzles and found a use centuries later.',
      sections: [
        {
          heading: 'Geometry',
          parts: [
            { main: ['Pi', 'Library of Alexandria'] },
            'Surveyors in Egypt and Babylon knew rules for fields and circles. The Greeks asked why the rules worked, and in Alexandria Euclid derived hundreds of them from a handful of assumptions.',
          ],
        },
        {
          heading: 'Numbers',
          parts: [
            { main: ['Fibonacci sequence', 'Cahit Arf'] },
            "The ten digits came from India and reached Europe through Arabic books, helped by a merchant's son from Pisa. Questions about whole numbers are easy to ask, and some have kept algebraists busy ever since.",
          ],
        },
        {
          heading: 'Networks',
          parts: [
            { main: ['Seven Bridges of Königsberg'] },
            'In 1736 Leonhard Euler solved a riddle about a walk through a town by ignoring everything except what was joined to what. The same idea lies behind every metro map and route planner.',
          ],
        },
        {
          heading: 'Applications',
          parts: [
            { main: ['Ada Lovelace', 'Computer'] },
            'Any calculation that can be written as exact steps can be left to a machine. Mathematicians saw this long before such a machine could be built, and [[Chess|chess]] became a favourite test of it.',
          ],
        },
      ],
    },
    tr: {
      title: 'Matematik',
      description: 'Sayı, biçim ve örüntü bilimi',
      lead: '**Matematik**, sayıları, biçimleri ve örüntüleri inceleyen bilim dalıdır. Sonuçları yalnızca kanıtla kesinleşen tek bilimdir; iki bin yıllık bir teorem bugün de doğrudur. Pek çok düşüncesi bilmece olarak doğmuş, yüzyıllar sonra işe yaramıştır.',
      sections: [
        {
          heading: 'Geometri',
          parts: [
            { main: ['Pi sayısı', 'İskenderiye Kütüphanesi'] },
            "Mısırlı ve Babilli ölçümcüler tarlalar ve çemberler için kurallar biliyordu. Yunanlar bu kuralların neden işlediğini sordu; İskenderiye'de Öklid, yüzlercesini birkaç varsayımdan türetti.",
          ],
        },
        {
          heading: 'Sayılar',
          parts: [
            { main: ['Fibonacci dizisi', 'Cahit Arf'] },
            "On rakam Hindistan'da doğdu; Avrupa'ya Arapça kitaplarla ve Pisalı bir tüccarın oğlu sayesinde ulaştı. Tam sayılarla ilgili soruları sormak kolaydır, ama bazıları cebircileri bugün de uğraştırır.",
          ],
        },
        {
          heading: 'Ağlar',
          parts: [
            { main: ["Königsberg'in yedi köprüsü"] },
            "Leonhard Euler 1736'da bir kent gezintisi bilmecesini, yalnızca neyin neye bağlı olduğuna bakarak çözdü. Metro haritaları ve yol tarifi uygulamaları aynı düşünceye dayanır.",
          ],
        },
        {
          heading: 'Uygulamaları',
          parts: [
            { main: ['Ada Lovelace', 'Bilgisayar'] },
            'Kesin adımlarla yazılabilen her hesap bir makineye bırakılabilir. Matematikçiler bunu böyle bir makine yapılmadan çok önce gördü; [[Satranç|satranç]] da makinelerin gözde sınavı oldu.',
          ],
        },
      ],
    },
  },
];
