import type { Subject } from '../subject';

export const cycling: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['person-biking', 'sunflower', 'mountain'], colours: ['#a8e0ff', '#4c9f70'] },
    en: {
      title: 'Tour de France',
      redirects: ['Le Tour'],
      description: 'Annual multi-stage bicycle race',
      lead: "The **Tour de France** is the world's most famous bicycle race, a three-week chase over plains and mountains for a yellow jersey. A sports newspaper created it in 1903 to sell more copies. Riders today cover about 3,500 kilometres in 21 stages.",
      facts: [
        ['First held', '1903'],
        ['First winner', 'Maurice Garin'],
        ['Stages', '21'],
        ['Distance', 'About 3,500 km'],
      ],
      sections: [
        {
          heading: 'The early years',
          parts: [
            'The first Tour had only six stages, but they averaged some 400 kilometres, nearly ten times the length of a [[Marathon|marathon]], and ran on through the night. Riders had to make their own repairs. In 1913 Eugène Christophe mended his broken fork at a village forge, and was penalised because a boy had worked the bellows.',
          ],
        },
        {
          heading: 'The jerseys',
          parts: [
            'The rider with the lowest total time wears yellow, the colour of the paper on which the founding newspaper was printed. Green goes to the leader on points, usually a sprinter, red polka dots to the best climber and white to the best young rider. The last man overall is fondly called the red lantern.',
          ],
        },
        {
          heading: 'Riding as a team',
          parts: [
            "On a flat road, most of a cyclist's effort goes into pushing air aside, so riders shelter in a pack called the peloton. Teammates shield their leader and fetch his bottles, saving his strength for the mountains. The margins can still be tiny: in 1989 Greg LeMond won the whole race by eight seconds.",
          ],
        },
      ],
    },
    tr: {
      title: 'Fransa Bisiklet Turu',
      redirects: ['Tour de France', 'Fransa Turu'],
      description: 'Her yıl düzenlenen etaplı bisiklet yarışı',
      lead: "**Fransa Bisiklet Turu**, sporcuların sarı mayo uğruna üç hafta boyunca ovalarda ve dağlarda pedal çevirdiği, dünyanın en ünlü yol yarışıdır. İlk kez 1903'te, bir spor gazetesinin satışlarını artırmak için düzenlenmiştir. Günümüzde 21 etapta yaklaşık 3.500 kilometre yol alınır.",
      facts: [
        ['İlk yarış', '1903'],
        ['İlk şampiyon', 'Maurice Garin'],
        ['Etap sayısı', '21'],
        ['Mesafe', 'Yaklaşık 3.500 km'],
      ],
      sections: [
        {
          heading: 'İlk yıllar',
          parts: [
            "İlk turda yalnızca altı etap vardı; ancak bunlar ortalama 400 kilometreyi, yani neredeyse on [[Maraton|maratonu]] buluyor ve gece de sürüyordu. Yarışçılar arızaları kendileri gidermek zorundaydı. 1913'te kırılan maşasını bir köy demirhanesinde onaran Eugène Christophe, körüğü bir çocuğa çektirdiği için ceza aldı.",
          ],
        },
        {
          heading: 'Mayolar',
          parts: [
            'Toplam süresi en iyi olan sporcu, yarışı başlatan gazetenin kâğıdıyla aynı renkteki sarı mayoyu giyer. Yeşil mayo çoğunlukla bir sprinter olan puan liderine, kırmızı benekli mayo en iyi tırmanışçıya, beyaz mayo en iyi genç yarışçıya verilir. Genel klasmanın sonuncusuna ise kırmızı fener denir.',
          ],
        },
        {
          heading: 'Takım oyunu',
          parts: [
            "Düz yolda bisikletçinin gücünün çoğu hava direncini yenmeye gider; yarışçılar bu yüzden peloton denen ana grupta birbirine sığınır. Takım arkadaşları liderlerini rüzgârdan korur, ona su taşır ve gücünü dağlara saklamasını sağlar. Yine de farklar çok küçük olabilir: Greg LeMond 1989'da turu yalnızca sekiz saniyeyle kazanmıştır.",
          ],
        },
      ],
    },
  },
];
