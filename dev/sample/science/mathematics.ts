import type { Subject } from '../subject';

export const mathematics: Subject[] = [
  {
    topic: 'mathematics',
    picture: { icons: ['sunflower', 'rabbit', 'spiral-shell'], colours: ['#0369a1', '#082f49'] },
    en: {
      title: 'Fibonacci sequence',
      redirects: ['Fibonacci numbers'],
      description: 'Numbers made by adding the previous two',
      lead: 'The **Fibonacci sequence** is a run of numbers in which each is the sum of the two before it. It begins 0, 1, 1, 2, 3, 5, 8, 13. It is famous for turning up in nature, in the spirals of sunflowers and pine cones. It is named after the Italian mathematician who brought it to European readers in 1202.',
      sections: [
        {
          heading: 'Rabbits and poets',
          parts: [
            'In his *Liber Abaci*, Leonardo of Pisa, later called Fibonacci, asked how fast rabbits would multiply if every mature pair produced a new pair each month. The monthly totals form the sequence. Indian scholars had found the same numbers centuries earlier, while counting the rhythms that can be built from short and long syllables.',
          ],
        },
        {
          heading: 'The golden ratio',
          parts: [
            'Divide each number by the one before it and the answers close in on about 1.618, the golden ratio. Eight divided by five is 1.6, and 89 divided by 55 already agrees to three decimals. Like [[Pi|pi]], the golden ratio is irrational, so no pair of whole numbers will ever hit it exactly.',
          ],
        },
        {
          heading: 'Counting spirals',
          parts: [
            'The seeds of a sunflower form two sets of spirals that wind in opposite directions, often 34 one way and 55 the other. The plant does no arithmetic. Each new seed simply starts about 137.5 degrees around from the last, an angle that packs the head evenly, and the famous numbers follow from the geometry.',
          ],
        },
      ],
    },
    tr: {
      title: 'Fibonacci dizisi',
      redirects: ['Fibonacci sayıları'],
      description: 'Her terimi önceki ikisinin toplamı olan dizi',
      lead: "**Fibonacci dizisi**, her terimi kendinden önceki iki terimin toplamı olan sayı dizisidir. Ayçiçeklerinin ve çam kozalaklarının sarmallarında ortaya çıkmasıyla ünlüdür. Adını, diziyi 1202'de Avrupalı okurlara tanıtan İtalyan matematikçiden alır.",
      sections: [
        {
          heading: 'Tavşanlar ve şairler',
          parts: [
            'Sonradan Fibonacci adıyla anılan Pisalı Leonardo, *Liber Abaci* adlı kitabında şu soruyu sorar: Her yetişkin tavşan çifti ayda bir yeni çift doğurursa tavşanlar ne hızla çoğalır? Aylık toplamlar bu diziyi verir. Hintli bilginler ise aynı sayılara yüzyıllar önce, kısa ve uzun hecelerle kaç farklı vezin kurulabileceğini hesaplamaya çalışırken ulaşmıştı.',
          ],
        },
        {
          heading: 'Altın oran',
          parts: [
            "Dizideki her sayı bir öncekine bölündüğünde sonuçlar giderek altın orana, yani yaklaşık 1,618'e yaklaşır. Sekizin beşe bölümü 1,6'dır; 89'un 55'e bölümü ise üç ondalık basamağı doğru verir. [[Pi sayısı]] gibi altın oran da irrasyoneldir. Bu yüzden dizide ne kadar ilerlenirse ilerlensin hiçbir bölüm tam olarak bu değere eşit olmaz.",
          ],
        },
        {
          heading: 'Sarmalları saymak',
          parts: [
            'Ayçiçeğinin çekirdekleri, ters yönlere kıvrılan iki sarmal takımı oluşturur; çoğu kez bir yönde 34, öteki yönde 55 sarmal sayılır. Bitki elbette hesap yapmaz. Her yeni çekirdek, bir öncekine göre yaklaşık 137,5 derece dönmüş bir konumda gelişir. Tablanın boşluksuz dolmasını sağlayan bu açı, dizinin ünlü sayılarını da kendiliğinden ortaya çıkarır.',
          ],
        },
      ],
    },
  },
  {
    topic: 'mathematics',
    picture: { icons: ['person-walking', 'bridge-at-night'], colours: ['#fed7aa', '#f97316'] },
    en: {
      title: 'Seven Bridges of Königsberg',
      description: 'Puzzle that founded graph theory',
      lead: 'The **Seven Bridges of Königsberg** is a mathematical puzzle about a walk that crosses each bridge of a city exactly once. Its solution, a proof that the walk is impossible, laid the foundations of graph theory. Leonhard Euler gave the proof in a paper dated 1736.',
      sections: [
        {
          heading: 'The walk',
          parts: [
            'Königsberg, now Kaliningrad in Russia, stood on both banks of the river Pregel and on two islands between them. Seven bridges joined these four pieces of land. Nobody could find a route that used each bridge once and only once, but nobody could explain the failure either, until the question reached Euler in Saint Petersburg.',
          ],
        },
        {
          heading: "Euler's answer",
          parts: [
            'Euler, who also popularised the symbol for [[Pi|pi]], saw that only the connections matter. A walker who enters a piece of land must leave it again, using bridges in pairs. Only the start and the finish can therefore have an odd number of bridges. In Königsberg all four had an odd number, so no route exists.',
          ],
        },
        {
          heading: 'Dots and lines',
          parts: [
            "Today the pieces of land would be drawn as dots and the bridges as lines, making what mathematicians call a graph. The same idea describes metro maps, friendships, molecules and computer networks. Planners use descendants of Euler's argument to design rounds for snowploughs and postal workers, who must cover every street with little repetition.",
          ],
        },
      ],
    },
    tr: {
      title: "Königsberg'in yedi köprüsü",
      description: 'Çizge kuramını doğuran problem',
      lead: "**Königsberg'in yedi köprüsü**, bir kentin her köprüsünden yalnızca bir kez geçen bir yürüyüşü konu alan matematik problemidir. Problemin çözümsüz olduğunun kanıtlanması, çizge kuramının temelini atmıştır. Leonhard Euler, kanıtı 1736 tarihli bir makalede vermiştir.",
      sections: [
        {
          heading: 'Gezinti',
          parts: [
            "Bugün Rusya'ya bağlı olan ve Kaliningrad adını taşıyan Königsberg, Pregel Irmağı'nın iki yakasına ve aradaki iki adaya kurulmuştu. Bu dört kara parçasını yedi köprü birbirine bağlıyordu. Her köprüden yalnızca bir kez geçen bir yol bulunamıyor, bunun nedeni de açıklanamıyordu. Soru sonunda, o sırada Sankt-Peterburg'da çalışmakta olan Euler'e kadar ulaştı.",
          ],
        },
        {
          heading: "Euler'in yanıtı",
          parts: [
            "[[Pi sayısı|Pi sayısının]] simgesini de yaygınlaştıran Euler, uzaklıkların değil yalnızca bağlantıların önemli olduğunu gördü. Bir kara parçasına giren kişi oradan çıkmak zorunda olduğundan köprüler ikişer ikişer kullanılır. Öyleyse yalnızca başlangıç ve bitiş noktalarının köprü sayısı tek olabilir. Königsberg'de ise dört parçanın dördünde de bu sayı tekti; aranan yol yoktu.",
          ],
        },
        {
          heading: 'Noktalar ve çizgiler',
          parts: [
            "Günümüzde kara parçaları noktalarla, köprüler çizgilerle gösterilir ve ortaya çıkan yapıya çizge denir. Metro haritaları, arkadaşlık ilişkileri, moleküller ve bilgisayar ağları aynı yolla modellenebilir. Her sokaktan olabildiğince az tekrarla geçmesi gereken kar küreme araçlarının ve postacıların güzergâhları da Euler'in bu akıl yürütmesinden yola çıkılarak geliştirilen yöntemler yardımıyla planlanmaktadır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'mathematics',
    picture: null,
    en: {
      title: 'Cahit Arf',
      description: 'Turkish mathematician (1910–1997)',
      lead: "**Cahit Arf** (1910–1997) was a Turkish mathematician. He studied in Paris and Göttingen. He is known for the Arf invariant, whose formula is printed beside his portrait on the 10-lira banknote. He also helped to build Turkey's institutions of scientific research.",
      sections: [
        {
          heading: 'Education',
          parts: [
            'Arf was born in Salonica, then an Ottoman city, and his family left during the Balkan Wars. He studied at the École Normale Supérieure in Paris and came home to teach. In 1937 he went to Göttingen, where he completed a doctorate under Helmut Hasse the next year. That work produced the Hasse–Arf theorem.',
          ],
        },
        {
          heading: 'The invariant',
          parts: [
            'In 1941 he published a way to classify quadratic forms in number systems where one plus one equals zero. The Arf invariant later proved useful in topology, the study of shape whose roots go back to the [[Seven Bridges of Königsberg]]. Its formula is printed beside his portrait on the banknote first issued in 2009.',
          ],
        },
        {
          heading: 'Can a machine think?',
          parts: [
            'Arf taught at Istanbul University and Middle East Technical University, and chaired the science board of TÜBİTAK, the national research council. He urged students to understand rather than memorise. In a public lecture in Erzurum, published in 1959, he asked whether a machine can think, and explained with simple examples how one might be designed.',
          ],
        },
      ],
    },
    tr: {
      title: 'Cahit Arf',
      description: 'Türk matematikçi (1910-1997)',
      lead: "**Cahit Arf** (1910, Selanik - 1997, İstanbul), Türk matematikçidir. Paris'te ve Göttingen'de öğrenim gördü. Formülü 10 liralık banknotta portresinin yanında yer alan Arf değişmeziyle tanınır. TÜBİTAK'ın kuruluş yıllarında görev aldı.",
      sections: [
        {
          heading: 'Öğrenimi',
          parts: [
            "Arf, o dönemde bir Osmanlı kenti olan Selanik'te doğdu; ailesi Balkan Savaşları sırasında kentten ayrıldı. Paris'teki École Normale Supérieure'ü bitirdikten sonra yurda dönerek öğretmenlik yaptı. Doktora için 1937'de Göttingen'e gitti ve Helmut Hasse'nin yanında hazırladığı tezini ertesi yıl tamamladı. Bugün Hasse-Arf teoremi adıyla bilinen sonuç bu çalışmanın ürünü olarak doğdu.",
          ],
        },
        {
          heading: 'Arf değişmezi',
          parts: [
            "Bir ile birin toplamının sıfır ettiği sayı sistemlerinde kuadratik formları sınıflandırmaya yarayan yöntemini 1941'de yayımladı. Arf değişmezi, kökleri [[Königsberg'in yedi köprüsü]] problemine uzanan topolojide de sonradan önemli bir araç hâline geldi. Değişmezin formülü, 2009'da dolaşıma giren 10 liralık banknotun arka yüzünde, matematikçinin portresinin hemen yanında yer alır.",
          ],
        },
        {
          heading: 'Makine düşünebilir mi?',
          parts: [
            "Arf, İstanbul Üniversitesinde ve Orta Doğu Teknik Üniversitesinde ders verdi, TÜBİTAK Bilim Kuruluna başkanlık etti. Öğrencilerine her zaman ezberlemeyi değil anlamayı öğütledi. Erzurum'da verdiği ve metni 1959'da yayımlanan bir halk konferansında makinelerin düşünüp düşünemeyeceğini sordu; böyle bir makinenin nasıl tasarlanabileceğini de dinleyicilerine herkesin anlayabileceği basit örneklerle adım adım anlattı.",
          ],
        },
      ],
    },
  },
];
