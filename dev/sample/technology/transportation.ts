import type { Subject } from '../subject';

export const transportation: Subject[] = [
  {
    topic: 'transportation',
    picture: null,
    en: {
      title: 'Tünel',
      redirects: ['Istanbul Tünel'],
      description: 'Underground funicular in Istanbul',
      lead: "The **Tünel** is a two-station line that climbs a hill in Istanbul and is one of the oldest underground urban railways in the world. It opened on 17 January 1875, twelve years after London's first line. The ride of 573 metres from Karaköy to Beyoğlu takes about a minute and a half.",
      sections: [
        {
          heading: "A tourist's idea",
          parts: [
            'The French engineer Eugène-Henri Gavand visited Istanbul in 1867 and watched crowds toiling between the banking houses of Galata, down by the water, and the embassies and hotels of Pera above. He reckoned that 40,000 people made the trip each day. Sultan Abdülaziz granted him a concession in 1869, and British investors eventually supplied the money.',
          ],
        },
        {
          heading: 'Two cars and a cable',
          parts: [
            'In a funicular, the descending car helps to pull the other one up. A steam engine at the top originally supplied the rest of the effort, and the early wooden trains had room for goods and animals as well as people. The line was electrified in 1971. Its two cars now share one track, passing on a loop halfway.',
          ],
        },
        {
          heading: 'Still climbing',
          parts: [
            "The Tünel was nationalised in 1939 and is run by İETT, the city's transport operator, whose last initial stands for it. It has also lent its name to the neighbourhood at the top, where a red tram sets off along İstiklal Avenue. The whole line would fit three times between the towers of the [[1915 Çanakkale Bridge]].",
          ],
        },
      ],
    },
    tr: {
      title: 'Tünel (İstanbul)',
      redirects: ['Karaköy Tüneli'],
      description: 'Karaköy ile Beyoğlu arasındaki füniküler',
      lead: "**Tünel**, İstanbul'da Karaköy'ü Beyoğlu'na bağlayan ve dünyanın en eski kent içi yer altı demir yollarından biri olan iki istasyonlu hattır. Londra metrosundan on iki yıl sonra, 17 Ocak 1875'te açılmıştır. Uzunluğu 573 metre olan hatta yolculuk yaklaşık bir buçuk dakika sürer.",
      sections: [
        {
          heading: 'Bir gezginin fikri',
          parts: [
            "Fransız mühendis Eugène-Henri Gavand, 1867'de gezmeye geldiği İstanbul'da kıyıdaki Galata bankaları ile tepedeki Pera'nın elçilik ve otelleri arasında gidip gelen kalabalığı izledi. Hesabına göre dik Yüksekkaldırım yokuşundan her gün 40 bin kişi inip çıkıyordu. Gavand, 1869'da Sultan Abdülaziz'den hattı kurma imtiyazını aldı; gereken sermayeyi ise sonunda İngiliz yatırımcılardan bularak kazıya başladı.",
          ],
        },
        {
          heading: 'İki vagon, bir halat',
          parts: [
            "Fünikülerde inen vagonun ağırlığı, çıkan vagonun çekilmesine yardım eder. Geri kalan gücü ilk yıllarda üst istasyondaki buhar makinesi sağlıyordu. O dönemin ahşap vagonlarında yolcuların yanı sıra yüklere ve hayvanlara da yer ayrılmıştı. Hat 1971'de elektrikli hâle getirildi. Bugün iki vagon aynı yolu paylaşır ve hattın tam ortasındaki çift raylı bölümde birbirinin yanından geçer.",
          ],
        },
        {
          heading: 'Günümüzde',
          parts: [
            "Tünel 1939'da millîleştirildi. Hattı işleten İETT'nin adındaki son harf ondan gelir. Üst istasyonun çevresindeki semt de aynı adla anılır; İstiklal Caddesi boyunca Taksim'e giden kırmızı nostaljik tramvay buradan kalkar. Her gün binlerce İstanbulluyu yokuş çıkmaktan kurtaran hat öyle kısadır ki [[1915 Çanakkale Köprüsü]]'nün iki kulesi arasına uç uca üç kez sığar.",
          ],
        },
      ],
    },
  },
  {
    topic: 'transportation',
    picture: { icons: ['airplane-departure', 'cloud'], colours: ['#6d28d9', '#be185d'] },
    en: {
      title: 'Concorde',
      description: 'British-French supersonic airliner',
      lead: '**Concorde** was a British-French airliner. It first flew in 1969 and carried passengers from 1976 to 2003. It was famous for flying at twice the speed of sound, which took it across the Atlantic in about three and a half hours. Only twenty were built.',
      sections: [
        {
          heading: 'Faster than the sunset',
          parts: [
            'Concorde cruised at more than 2,100 kilometres per hour, up to eighteen kilometres high, where its hundred passengers could see the sky darken overhead. Flying west, it outran the turning Earth, so that by local time it landed in New York before it had left London. Its fastest crossing, eastbound in 1996, took just under two hours and 53 minutes.',
          ],
        },
        {
          heading: 'A nose that drooped',
          parts: [
            'The slender triangular wing needed a steep angle for landing, which would have left the pilots staring at the sky, so the long nose hinged downward. At full speed the air heated the airframe enough to stretch it by roughly twenty centimetres. Fuel was pumped between tanks in flight to keep the aircraft balanced, much as a [[Bicycle|cyclist]] shifts weight.',
          ],
        },
        {
          heading: 'The end of the line',
          parts: [
            'Its sonic boom largely confined it to ocean routes, and its thirst for fuel made tickets very expensive. Only British Airways and Air France bought it. A crash near Paris in 2000, falling demand and rising maintenance costs brought the service to an end three years later. Most of the aircraft can now be visited in museums.',
          ],
        },
      ],
    },
    tr: {
      title: 'Concorde',
      description: 'İngiliz-Fransız yapımı sesten hızlı yolcu uçağı',
      lead: "**Concorde**, İngiliz-Fransız ortak yapımı bir yolcu uçağıdır. 1976'dan 2003'e kadar hizmet vermiştir. Ses hızının iki katıyla uçup Atlas Okyanusu'nu yaklaşık üç buçuk saatte aşmasıyla ünlüdür. Toplam yirmi adet üretilmiştir.",
      sections: [
        {
          heading: 'Gün batımından hızlı',
          parts: [
            "Concorde, on sekiz kilometreye varan yükseklikte saatte 2.100 kilometreyi aşan bir hızla yol alır, yüz yolcusu gökyüzünün koyulaştığını görebilirdi. Batıya uçarken Dünya'nın dönüşünü geride bıraktığı için New York'a, yerel saatle Londra'dan kalktığı saatten daha erken inerdi. En hızlı geçişini 1996'da doğu yönünde yaptı; bu uçuş iki saat 53 dakikadan kısa sürdü.",
          ],
        },
        {
          heading: 'Eğilen burun',
          parts: [
            'İnce üçgen kanatları yüzünden uçak piste burnu iyice kalkık yaklaşırdı. Pilotların önlerini görebilmesi için uzun burun aşağı eğilebilecek biçimde tasarlanmıştı. Tam hızda ısınan gövde yaklaşık yirmi santimetre uzuyordu. [[Bisiklet]] sürücüsünün ağırlığını öne ya da arkaya vermesi gibi, uçağın dengesi de uçuş sırasında yakıtın bir depodan ötekine pompalanması yoluyla korunuyordu.',
          ],
        },
        {
          heading: 'Yolun sonu',
          parts: [
            'Çıkardığı ses patlaması uçağı büyük ölçüde okyanus rotalarıyla sınırlıyor, yüksek yakıt tüketimi de biletleri çok pahalı kılıyordu. Uçağı yalnızca British Airways ile Air France satın aldı. Paris yakınlarında 2000 yılında yaşanan kaza, azalan talep ve artan bakım giderleri üç yıl sonra seferlerin sonunu getirdi. Uçakların çoğu bugün müzelerde ziyaret edilebilmektedir.',
          ],
        },
      ],
    },
  },
];
