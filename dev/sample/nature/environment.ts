import type { Subject } from '../subject';

export const environment: Subject[] = [
  {
    topic: 'earth-and-environment',
    picture: { icons: ['coral', 'tropical-fish', 'blowfish'], colours: ['#19b5c9', '#03396c'] },
    en: {
      title: 'Coral reef',
      description: 'Underwater ecosystem built by corals',
      lead: "A **coral reef** is an underwater structure built by colonies of tiny animals. Coral reefs cover under 1% of the seabed, yet shelter a quarter of all marine species. The largest system, Australia's Great Barrier Reef, stretches for about 2,300 kilometres.",
      sections: [
        {
          heading: 'A partnership',
          parts: [
            'Each coral is a colony of polyps, small relatives of jellyfish that lay down a limestone skeleton. Algae living inside their cells turn sunlight into sugar and supply most of their food, which is why reefs flourish in clear, shallow water. The crevices become homes for fish, crabs, sea urchins and the [[Octopus|octopus]].',
          ],
        },
        {
          heading: "Darwin's atolls",
          parts: [
            'Charles Darwin proposed that a ring-shaped atoll begins as a reef around an island [[Volcano|volcano]]. As the island slowly sinks, the coral keeps growing towards the light, until only the ring remains. In 1952 drills at Enewetak Atoll passed through more than a kilometre of old reef and struck the volcanic rock he had predicted.',
          ],
        },
        {
          heading: 'Bleaching',
          parts: [
            'When the sea stays a degree or two above its usual summer peak for weeks, corals expel their algae and turn white. A bleached coral is still alive and can recover if the water cools, but it starves if the heat goes on. Mass bleaching has become far more frequent as the oceans have warmed.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mercan resifi',
      description: 'Mercanların oluşturduğu su altı ekosistemi',
      lead: '**Mercan resifi**, minik hayvan kolonilerinin ördüğü su altı yapısıdır. Mercan resifleri, deniz tabanının yüzde birinden azını kaplasa da dünyadaki deniz türlerinin dörtte birini barındırır. Büyük Set Resifi, yaklaşık 2.300 kilometre boyunca uzanır.',
      sections: [
        {
          heading: 'Ortak yaşam',
          parts: [
            'Mercanlar, denizanasının akrabası olan ve kireçten iskelet salgılayan küçük poliplerin kolonileridir. Hücrelerinde yaşayan algler güneş ışığıyla şeker üretir ve besinlerinin çoğunu sağlar; resiflerin berrak, sığ sularda gelişmesi bundandır. İskeletlerin arasındaki kovuklar balıklara, yengeçlere, denizkestanelerine ve [[Ahtapot|ahtapotlara]] hem yuva hem de av alanı olur.',
          ],
        },
        {
          heading: "Darwin'in atolleri",
          parts: [
            "Charles Darwin, halka biçimli atollerin bir [[Yanardağ|yanardağ]] adasını çevreleyen resiflerden doğduğunu öne sürmüştü. Buna göre ada yavaşça çökerken mercanlar ışığa doğru büyümeyi sürdürür, sonunda geriye yalnızca halka kalır. 1952'de Enewetak Atolü'nde yapılan sondaj, bir kilometreyi aşan resif katmanının altında volkanik kayaca ulaşarak onu doğruladı.",
          ],
        },
        {
          heading: 'Beyazlama',
          parts: [
            'Deniz suyu haftalarca olağan yaz sıcaklığının bir iki derece üzerinde kalırsa mercanlar alglerini dışarı atar ve beyazlar. Beyazlayan mercan henüz canlıdır; su soğursa toparlanabilir, sıcaklık sürerse açlıktan ölür. Okyanuslar ısındıkça, geniş alanları aynı anda etkileyen toplu beyazlama olayları çok daha sık görülür olmuştur.',
          ],
        },
      ],
    },
  },
  {
    topic: 'earth-and-environment',
    picture: {
      icons: ['ice', 'snow-capped-mountain', 'snowflake'],
      colours: ['#2b59c3', '#0b1d51'],
    },
    en: {
      title: 'Glacier',
      description: 'Lasting mass of ice that flows under its own weight',
      lead: "A **glacier** is a body of dense ice that moves under its own weight. It carves valleys and fjords as it goes. Glaciers and ice sheets hold more than two thirds of the world's fresh water. They cover about 10% of the land.",
      sections: [
        {
          heading: 'From snow to ice',
          parts: [
            'A glacier forms wherever more snow falls in winter than melts in summer. Each new layer presses on those below, turning flakes into grains and grains into solid ice. Dense old ice looks blue because it absorbs red light. Where the slope steepens, as below [[Mount Everest]], the surface cracks into crevasses and towers.',
          ],
        },
        {
          heading: 'An archive of air',
          parts: [
            'As snow is compressed, it seals in tiny bubbles of the atmosphere. By drilling out long cores, scientists can sample the very air of the distant past. One core from Antarctica reaches back 800,000 years, and shows carbon dioxide and temperature rising and falling together through eight cycles of glacial cold and warmth.',
          ],
        },
        {
          heading: 'Traces and retreat',
          parts: [
            'Vanished glaciers leave U-shaped valleys, scratched bedrock and boulders stranded far from their source. In the nineteenth century these clues convinced geologists that there had been an ice age. Today most mountain glaciers are shrinking as the climate warms, raising the sea and changing the summer flow of rivers on which millions of people depend.',
          ],
        },
      ],
    },
    tr: {
      title: 'Buzul',
      description: 'Kendi ağırlığıyla hareket eden kalıcı buz kütlesi',
      lead: '**Buzul**, kendi ağırlığıyla yavaşça akan yoğun buz kütlesidir. İlerlerken vadiler ve fiyortlar oyar. Buzullar, kutup örtüleriyle birlikte dünyadaki tatlı suyun üçte ikisinden fazlasını tutar.',
      sections: [
        {
          heading: 'Kardan buza',
          parts: [
            "Buzullar, kışın yağan karın yazın tümüyle erimediği yerlerde oluşur. Her yeni katman alttakileri sıkıştırır; kar önce taneli bir yapıya, sonra som buza dönüşür. Yoğun ve yaşlı buz, kırmızı ışığı soğurduğu için mavi görünür. [[Everest Dağı|Everest'in]] eteklerindeki gibi eğimin arttığı yerlerde yüzey derin yarıklarla parçalanır.",
          ],
        },
        {
          heading: 'Havanın arşivi',
          parts: [
            "Kar sıkışırken havayı minik kabarcıklar hâlinde içine hapseder. Bilim insanları buzdan uzun karotlar çıkararak uzak geçmişin havasını doğrudan inceleyebilir. Antarktika'dan alınan bir karot 800.000 yıl geriye uzanır ve sekiz buzul döngüsü boyunca karbondioksit ile sıcaklığın birlikte yükselip birlikte düştüğünü açıkça gösterir.",
          ],
        },
        {
          heading: 'İzleri ve gerilemesi',
          parts: [
            'Eriyen buzullar geride U biçimli vadiler, çizilmiş kayalar ve uzaklardan taşınmış iri bloklar bırakır. 19. yüzyılda jeologlar, bir buzul çağı yaşandığını bu izlerden anlamıştır. Günümüzde dağ buzullarının çoğu iklimin ısınmasıyla küçülmekte, bu da denizleri yükseltmekte ve milyonlarca insanı besleyen ırmakların yaz akışını değiştirmektedir.',
          ],
        },
      ],
    },
  },
];
