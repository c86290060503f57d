import type { Subject } from '../subject';

export const laterWarfare: Subject[] = [
  {
    topic: 'military-and-warfare',
    picture: { icons: ['castle', 'sailboat', 'crescent-moon'], colours: ['#991b1b', '#2a0a12'] },
    en: {
      title: 'Fall of Constantinople',
      redirects: ['Conquest of Istanbul'],
      description: 'Ottoman capture of the Byzantine capital in 1453',
      lead: 'The **fall of Constantinople** was the Ottoman capture of the Byzantine capital on 29 May 1453. It followed a siege of 53 days. It marked the end of the Roman Empire, which had lasted for nearly 1,500 years. The victorious sultan, Mehmed II, was 21 years old.',
      facts: [
        ['Dates', '6 April to 29 May 1453'],
        ['Ottoman leader', 'Mehmed II'],
        ['Byzantine leader', 'Constantine XI'],
        ['Result', 'The city became the Ottoman capital'],
      ],
      sections: [
        {
          heading: 'Walls and cannon',
          parts: [
            "For a thousand years, a moat and a double line of walls had guarded the city's landward side. Only about 7,000 defenders were left to hold them, against an army many times larger. Mehmed brought enormous bronze guns, the biggest so slow to load that it fired only a few times a day. Each night the defenders patched the damage.",
          ],
        },
        {
          heading: 'Ships over the hill',
          parts: [
            'A great chain closed the harbour of the Golden Horn. Unable to break it, the Ottomans laid a track of greased logs behind Galata and hauled some seventy vessels overland. On 22 April the defenders saw an enemy fleet inside their harbour, and had to spread their few soldiers more thinly along the walls.',
          ],
        },
        {
          heading: 'A new capital',
          parts: [
            'The emperor Constantine XI died in the final assault, and the city was plundered and many of its people enslaved. Mehmed then set about repopulating it, made Hagia Sophia a mosque and began Topkapı Palace and the Grand Bazaar, where goods from the [[Silk Road]] were sold. The date is often used to mark the end of the Middle Ages.',
          ],
        },
      ],
    },
    tr: {
      title: "İstanbul'un Fethi",
      redirects: ["Konstantinopolis'in düşüşü"],
      description: "Bizans başkentinin 1453'te Osmanlılarca alınması",
      lead: "**İstanbul'un Fethi**, Bizans başkentinin 29 Mayıs 1453'te Osmanlılar tarafından alınmasıdır. 53 gün süren bir kuşatmayla gerçekleşmiştir. Yaklaşık 1.500 yıllık Roma İmparatorluğu'na son vermiştir. II. Mehmed, o sırada 21 yaşındaydı.",
      facts: [
        ['Tarih', '6 Nisan - 29 Mayıs 1453'],
        ['Osmanlı hükümdarı', 'II. Mehmed'],
        ['Bizans hükümdarı', 'XI. Konstantinos'],
        ['Sonuç', 'Kent Osmanlı başkenti oldu'],
      ],
      sections: [
        {
          heading: 'Surlar ve toplar',
          parts: [
            "Kentin kara tarafını bin yıldır bir hendek ile iki sıra sur koruyordu. Ancak kat kat kalabalık bir orduya karşı bu surları savunacak yalnızca yedi bin kadar asker kalmıştı. II. Mehmed, Edirne'de döktürdüğü dev tunç topları surların önüne getirtti. En büyüğü günde ancak birkaç kez ateşlenebiliyor, savunmacılar da açılan gedikleri geceleri onarıyordu.",
          ],
        },
        {
          heading: 'Karadan yürütülen gemiler',
          parts: [
            "Haliç'in ağzı kalın bir zincirle kapatılmıştı. Zinciri aşamayan Osmanlılar, Galata'nın arkasındaki sırtlara yağlanmış kütüklerden bir yol döşedi ve yetmiş kadar gemiyi karadan çekerek Haliç'e indirdi. Bizanslılar 22 Nisan günü Osmanlı gemilerini kendi limanlarında görünce zaten az olan askerlerinin bir bölümünü kara surlarından alıp Haliç kıyısındaki surlara kaydırmak zorunda kaldı.",
          ],
        },
        {
          heading: 'Yeni başkent',
          parts: [
            "İmparator XI. Konstantinos son saldırıda öldü; kent yağmalandı ve halkın önemli bir bölümü esir alındı. Fatih ardından kenti yeniden iskân ve imar etmeye girişti. Ayasofya'yı camiye çevirdi, Topkapı Sarayı'nın ve [[İpek Yolu]]'ndan gelen malların satılacağı Kapalıçarşı'nın temellerini attı. Fetih, birçok tarihçi tarafından Orta Çağ'ın sonu ve Yeni Çağ'ın başlangıcı olarak kabul edilir.",
          ],
        },
      ],
    },
  },
  {
    topic: 'military-and-warfare',
    picture: {
      icons: ['japanese-castle', 'crossed-swords', 'cherry-blossom'],
      colours: ['#db2777', '#581c87'],
    },
    en: {
      title: 'Samurai',
      redirects: ['Bushi'],
      description: 'Warrior class of old Japan',
      lead: 'The **samurai** were the hereditary warriors who dominated Japan for nearly 700 years, known for their curved swords and ideals of loyalty. They rose to power in the late twelfth century. Their privileges were abolished in the 1870s.',
      sections: [
        {
          heading: 'Archers on horseback',
          parts: [
            'The name comes from a verb meaning to serve. Early samurai guarded the estates of nobles and fought mainly as mounted archers, like the steppe warriors of the [[Orkhon inscriptions]]. Their armour was made of small lacquered plates laced with coloured cord. In 1192 their leader Minamoto no Yoritomo was named shogun, and he governed from Kamakura.',
          ],
        },
        {
          heading: 'Warriors without a war',
          parts: [
            'After long civil wars, the Tokugawa shoguns brought about two and a half centuries of peace. Samurai still wore a pair of swords as a badge of rank, but most worked as officials, guards or teachers, on stipends measured in rice. Many studied poetry, calligraphy and the tea ceremony. Much of their famous code was written down in these quiet years.',
          ],
        },
        {
          heading: 'The last samurai',
          parts: [
            "The government that took power in 1868 replaced them with a conscript army, and in 1876 it banned the wearing of swords in public. A rebellion the next year failed. Many former samurai became police officers, journalists and founders of companies. Their legend lives on in films such as Akira Kurosawa's *Seven Samurai*, which Hollywood remade as a western.",
          ],
        },
      ],
    },
    tr: {
      title: 'Samuray',
      redirects: ['Buşi'],
      description: "Eski Japonya'nın savaşçı sınıfı",
      lead: "**Samuray**, Japonya'ya yaklaşık 700 yıl egemen olan, kavisli kılıçları ve sadakat anlayışıyla tanınan savaşçı sınıfın üyelerine verilen addır. Bu sınıf 12. yüzyılın sonlarında iktidarı ele geçirmiştir. Babadan oğula geçen ayrıcalıkları 1870'lerde kaldırılmıştır.",
      sections: [
        {
          heading: 'Atlı okçular',
          parts: [
            "Sözcük, Japoncada hizmet etmek anlamına gelen bir fiilden türemiştir. İlk samuraylar soyluların topraklarını korur, [[Orhun Yazıtları]]'nda anlatılan bozkır savaşçıları gibi daha çok at üstünde ok atarak savaşırdı. Zırhları, renkli kordonlarla birbirine bağlanan küçük ve cilalı plakalardan oluşurdu. Önderleri Minamoto no Yoritomo 1192'de şogun unvanını aldı ve ülkeyi Kamakura kentinden yönetti.",
          ],
        },
        {
          heading: 'Savaşsız savaşçılar',
          parts: [
            'Uzun iç savaşların ardından Tokugawa şogunları ülkeye yaklaşık iki buçuk yüzyıl süren bir barış getirdi. Samuraylar konumlarının simgesi olan çift kılıcı taşımayı sürdürdü; ancak çoğu, pirinçle ölçülen bir maaş karşılığında memurluk, muhafızlık ya da öğretmenlik yapıyordu. Birçoğu şiirle, hat sanatıyla ve çay töreniyle ilgilendi. Ünlü ahlak kuralları da büyük ölçüde bu dönemde yazıya geçirildi.',
          ],
        },
        {
          heading: 'Son samuraylar',
          parts: [
            "İktidara 1868'de gelen yeni yönetim, onların yerine zorunlu askerliğe dayanan bir ordu kurdu ve 1876'da sokakta kılıç taşımayı yasakladı. Ertesi yıl çıkan ayaklanma bastırıldı. Eski samurayların birçoğu polis, gazeteci ya da girişimci oldu. Efsaneleri ise Akira Kurosawa'nın, sonradan Hollywood'da kovboy filmi olarak yeniden çekilen *Yedi Samuray*'ı gibi yapıtlarda yaşamayı sürdürüyor.",
          ],
        },
      ],
    },
  },
  {
    topic: 'military-and-warfare',
    picture: null,
    en: {
      title: 'Gallipoli campaign',
      redirects: ['Dardanelles campaign'],
      description: 'First World War campaign of 1915–1916',
      lead: 'The **Gallipoli campaign** was a failed Allied attempt to seize the Dardanelles in 1915 that shaped the identities of Turkey, Australia and New Zealand. The aim was to reach Istanbul and open a sea route to Russia. The last Allied troops withdrew in January 1916.',
      sections: [
        {
          heading: 'The attack by sea',
          parts: [
            'On 18 March 1915, a British and French fleet tried to force its way past the forts of the strait. Ten days earlier, the small Ottoman minelayer *Nusret* had secretly laid a line of mines in a bay where the warships turned. Three battleships sank and three more large ships were crippled, and the fleet withdrew.',
          ],
        },
        {
          heading: 'The peninsula',
          parts: [
            'Troops landed on 25 April, south-west of the port where the [[Piri Reis map]] had been drawn four centuries before. Ottoman defenders held the heights, and months of trench warfare followed, through summer heat and winter storms. More than 100,000 men died on the two sides. One Ottoman officer, Mustafa Kemal, made his name there and later founded the Turkish Republic.',
          ],
        },
        {
          heading: 'Remembrance',
          parts: [
            'Turkey commemorates its dead on 18 March, while Australia and New Zealand keep 25 April as Anzac Day. Each year, visitors travel from the other side of the world for a dawn service near the landing beaches. The battlefields are now a protected historical site, where the cemeteries of former enemies lie a short walk apart.',
          ],
        },
      ],
    },
    tr: {
      title: 'Çanakkale Savaşı',
      redirects: ['Çanakkale Cephesi'],
      description: "I. Dünya Savaşı'nın 1915-1916 yıllarındaki cephesi",
      lead: "**Çanakkale Savaşı**, İtilaf Devletleri'nin 1915'te İstanbul'a ulaşmak için denizden ve karadan giriştiği, Osmanlı zaferiyle biten muharebeler dizisidir. Türkiye'nin yanı sıra Avustralya ile Yeni Zelanda'nın ulusal kimliğinde de derin iz bırakmıştır. Son İtilaf birlikleri Ocak 1916'da çekilmiştir.",
      sections: [
        {
          heading: 'Deniz harekâtı',
          parts: [
            "İngiliz ve Fransız gemilerinden oluşan donanma, 18 Mart 1915'te tabyaları susturarak boğazı geçmeye çalıştı. Oysa küçük *Nusret* mayın gemisi on gün önce, zırhlıların manevra yaptığı Erenköy Koyu'na gizlice bir sıra mayın dökmüştü. Mayınlar ve kıyı topçusunun ateşi karşısında üç zırhlı battı, üç büyük gemi de ağır hasar aldı; donanma geri çekildi.",
          ],
        },
        {
          heading: 'Kara muharebeleri',
          parts: [
            "İtilaf birlikleri 25 Nisan'da, dört yüzyıl önce [[Pîrî Reis Haritası]]'nın çizildiği Gelibolu kasabasının güneybatısındaki kıyılara çıktı. Osmanlı askerleri tepeleri elinde tuttu ve aylarca sürecek siper savaşı başladı. İki taraftan toplam 100 binden fazla asker yaşamını yitirdi. Arıburnu, Anafartalar ve Conkbayırı'ndaki başarılarıyla adını duyuran Mustafa Kemal, sekiz yıl sonra Türkiye Cumhuriyeti'ni kuracaktı.",
          ],
        },
        {
          heading: 'Anma',
          parts: [
            "Türkiye'de 18 Mart şehitleri anma günüdür; Avustralya ve Yeni Zelanda'da ise 25 Nisan, Anzak Günü olarak anılır. Her yıl dünyanın öbür ucundan gelen ziyaretçiler, çıkarma kıyısının yakınında düzenlenen şafak ayinine katılır. Muharebe alanları bugün tarihî alan olarak korunmaktadır. Bir zamanlar karşı karşıya savaşan askerlerin mezarlıkları, birbirine birkaç dakikalık yürüme uzaklığındadır.",
          ],
        },
      ],
    },
  },
];
