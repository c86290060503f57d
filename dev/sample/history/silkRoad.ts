import type { Subject } from '../subject';

export const silkRoad: Subject[] = [
  {
    topic: 'history',
    picture: {
      icons: ['two-hump-camel', 'crescent-moon', 'teapot'],
      colours: ['#3730a3', '#9d174d'],
    },
    en: {
      title: 'Silk Road',
      redirects: ['Silk Route', 'Silk Roads'],
      description: 'Network of trade routes across Eurasia',
      lead: 'The **Silk Road** was a web of caravan routes that carried goods, faiths and inventions between China and the Mediterranean for some 1,500 years. It stretched more than 6,000 kilometres across deserts and mountains. Few people travelled its whole length; cargo passed from one trader to the next.',
      facts: [
        ['Period', 'About 130 BC to the 15th century'],
        ['Length', 'More than 6,000 km'],
        ['Eastern end', "Chang'an, now Xi'an"],
        ['Western ends', 'Antioch, Constantinople and other ports'],
        ['Name popularised', '1877, by Ferdinand von Richthofen'],
      ],
      sections: [
        {
          heading: "An envoy's long detour",
          parts: [
            'Around 138 BC, the Han emperor sent Zhang Qian west to look for allies. Captured by the nomadic Xiongnu, he returned some thirteen years later with no alliance, but with news of rich cities and magnificent horses. Chinese envoys and merchants soon followed his trail.',
          ],
        },
        {
          heading: 'What was carried',
          parts: [
            'Transport was so costly that the best cargo was light and precious. Silk was both, and bolts of it even served as money on the Chinese frontier.',
            {
              table: {
                caption: 'Goods and their origins',
                head: ['Goods', 'From', 'Mostly bound for'],
                rows: [
                  ['Silk and paper', 'China', 'The west'],
                  ['Horses', 'Fergana and the steppe', 'China'],
                  ['Jade', 'Khotan', 'China'],
                  ['Glassware', 'Syria and Egypt', 'The east'],
                  ['Spices and cotton', 'India', 'East and west'],
                ],
              },
            },
          ],
        },
        {
          heading: 'The caravans',
          parts: [
            'The routes split to skirt the Taklamakan Desert, hopping between oases, and then climbed over the Pamirs. For centuries the leading traders were the Sogdians of Samarkand and Bukhara, whose language was understood in markets all the way to China.',
            {
              figure: {
                icons: ['two-hump-camel', 'snow-capped-mountain'],
                colours: ['#bae6fd', '#0284c7'],
              },
              caption: 'The Bactrian camel endures both desert heat and mountain frost.',
            },
          ],
        },
        {
          heading: 'Invisible cargo',
          parts: [
            'The most lasting things to travel were often not for sale:',
            {
              list: [
                'Buddhism spread from India to China.',
                'Papermaking moved west to Samarkand and Baghdad.',
                'Chess passed from India through Persia to Europe.',
                'Silkworm eggs were smuggled to Constantinople in the sixth century.',
              ],
            },
          ],
        },
        {
          heading: 'Inns of Anatolia',
          parts: [
            "In the thirteenth century, the Seljuk sultans lined the roads of Anatolia with caravanserais about a day's march apart. Behind their carved gateways, travellers found stables, food and often a bath. Sultan Han, near Aksaray, built in 1229, is among the largest.",
            {
              figure: { icons: ['camel', 'amphora', 'star'], colours: ['#1e3a8a', '#0f172a'] },
              caption:
                "A caravan covered some thirty to forty kilometres between one night's shelter and the next.",
            },
          ],
        },
        {
          heading: 'From land to sea',
          parts: [
            'Trade flourished under the Mongol Empire, when Marco Polo made his journey, and suffered as that empire broke up. The [[Fall of Constantinople|fall of Constantinople]] is often said to have closed the road, but caravans kept coming to Ottoman markets such as Bursa. Over time, ships simply carried more for less.',
          ],
        },
      ],
    },
    tr: {
      title: 'İpek Yolu',
      redirects: ['İpekyolu'],
      description: "Avrasya'yı aşan ticaret yolları ağı",
      lead: '**İpek Yolu**, yaklaşık 1.500 yıl boyunca Çin ile Akdeniz arasında malları, inançları ve buluşları taşıyan kervan güzergâhları ağıdır. Çölleri ve dağları aşarak 6 bin kilometreden fazla uzanır. Yolu baştan sona katedenler çok azdı; mallar tüccardan tüccara el değiştirerek ilerlerdi.',
      facts: [
        ['Dönemi', "Yaklaşık MÖ 130'dan 15. yüzyıla"],
        ['Uzunluğu', "6.000 km'den fazla"],
        ['Doğu ucu', 'Çangan (bugünkü Şian)'],
        ['Batı uçları', 'Antakya, İstanbul ve öteki ticaret kentleri'],
        ['Adının yaygınlaşması', '1877, Ferdinand von Richthofen'],
      ],
      sections: [
        {
          heading: 'Bir elçinin uzun yolculuğu',
          parts: [
            "Han imparatoru, MÖ 138 dolaylarında Zhang Qian'ı müttefik bulması için batıya gönderdi. Hiung-nulara tutsak düşen elçi yaklaşık on üç yıl sonra dönebildi. İttifak kuramamış, ama zengin kentlerin ve görkemli atların haberini getirmişti. Çinli elçiler ve tüccarlar çok geçmeden onun izinden gitti.",
          ],
        },
        {
          heading: 'Taşınan mallar',
          parts: [
            "Taşıma çok pahalı olduğundan yükte hafif, pahada ağır mallar yeğlenirdi. İpek bu tanıma öyle uyuyordu ki Çin'in sınır boylarında para yerine bile geçiyordu.",
            {
              table: {
                caption: 'Mallar ve çıkış yerleri',
                head: ['Mal', 'Çıkış yeri', 'Başlıca varış yeri'],
                rows: [
                  ['İpek ve kâğıt', 'Çin', 'Batı'],
                  ['At', 'Fergana ve bozkır', 'Çin'],
                  ['Yeşim taşı', 'Hotan', 'Çin'],
                  ['Cam eşya', 'Suriye ve Mısır', 'Doğu'],
                  ['Baharat ve pamuklu', 'Hindistan', 'Doğu ve Batı'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Kervanlar',
          parts: [
            "Yol, Taklamakan Çölü'nün kenarından dolaşmak için kollara ayrılır, vahadan vahaya ilerledikten sonra Pamir Dağları'nı aşardı. Ticaret yüzyıllarca Semerkant ve Buharalı Soğdların elinde kaldı; onların dili Çin'e kadar uzanan pazarlarda anlaşılıyordu.",
            {
              figure: {
                icons: ['two-hump-camel', 'snow-capped-mountain'],
                colours: ['#bae6fd', '#0284c7'],
              },
              caption: 'Çift hörgüçlü deve hem çöl sıcağına hem dağ ayazına dayanır.',
            },
          ],
        },
        {
          heading: 'Görünmeyen yük',
          parts: [
            'Yol boyunca taşınanların en kalıcıları çoğu kez satılık değildi:',
            {
              list: [
                "Budizm Hindistan'dan Çin'e yayıldı.",
                "Kâğıt yapımı batıya, Semerkant'a ve Bağdat'a ulaştı.",
                "Satranç Hindistan'dan İran'a, oradan Avrupa'ya geçti.",
                "İpek böceği yumurtaları altıncı yüzyılda gizlice Konstantinopolis'e getirildi.",
              ],
            },
          ],
        },
        {
          heading: 'Anadolu kervansarayları',
          parts: [
            "Selçuklu sultanları on üçüncü yüzyılda Anadolu yollarını, birbirinden yaklaşık bir günlük uzaklıkta kervansaraylarla donattı. İşlemeli taç kapıların ardında yolcuları ahır, yemek ve çoğu kez hamam beklerdi. Aksaray yakınlarında 1229'da yapılan Sultan Han bunların en büyüklerindendir.",
            {
              figure: { icons: ['camel', 'amphora', 'star'], colours: ['#1e3a8a', '#0f172a'] },
              caption: 'Bir kervan iki konak arasında otuz kırk kilometre yol alırdı.',
            },
          ],
        },
        {
          heading: 'Karadan denize',
          parts: [
            "Ticaret, Marco Polo'nun da yola çıktığı Moğol İmparatorluğu döneminde canlandı, imparatorluk parçalanınca geriledi. [[İstanbul'un Fethi]] ile yolun kapandığı sık sık söylense de kervanlar Bursa gibi Osmanlı pazarlarına gelmeyi sürdürdü. Zamanla üstünlük, daha çok yükü daha ucuza taşıyan gemilere geçti.",
          ],
        },
      ],
    },
  },
];
