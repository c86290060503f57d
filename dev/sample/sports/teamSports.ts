import type { Subject } from '../subject';

export const teamSports: Subject[] = [
  {
    topic: 'sports',
    picture: { icons: ['basketball', 'peach', 'basket'], colours: ['#27408b', '#0c1330'] },
    en: {
      title: 'Basketball',
      description: 'Team sport played with a ball and two hoops',
      lead: '**Basketball** is a team sport played by two sides of five on a court. It was invented in 1891 to keep restless students busy in winter, with two peach baskets for goals. James Naismith wrote its 13 original rules in Massachusetts.',
      facts: [
        ['Inventor', 'James Naismith'],
        ['First played', '1891, Springfield, Massachusetts'],
        ['Height of the hoop', '3.05 m'],
        ['Olympic since', '1936 (men), 1976 (women)'],
      ],
      sections: [
        {
          heading: 'The first game',
          parts: [
            "Naismith's class had eighteen students, so they played nine a side, using a football. Nobody was allowed to run with it, and the match ended 1–0. The baskets still had their bottoms, which meant fetching the ball down after every goal. Four years later, a nearby town produced a gentler alternative, [[Volleyball|volleyball]].",
          ],
        },
        {
          heading: 'Speeding up',
          parts: [
            'A team in the lead could once simply keep the ball, and a professional game in 1950 finished 19–18. The answer, in 1954, was a clock that allowed 24 seconds for a shot. The three-point line later drew players away from the hoop. Its height, set by that first balcony, has never been changed.',
          ],
        },
        {
          heading: 'Around the world',
          parts: [
            'Instructors of the YMCA carried the game abroad within a few years, and it was played at Robert College in Istanbul as early as 1904. The first Olympic final, in 1936, took place outdoors on a court that rain had turned to mud. Naismith, by then in his seventies, was there to see it.',
          ],
        },
      ],
    },
    tr: {
      title: 'Basketbol',
      description: 'Top ve iki potayla oynanan takım sporu',
      lead: "**Basketbol**, beşer kişilik iki takımla oynanan bir takım sporudur. Basketbol, 1891'de öğrencileri kışın salonda oyalamak için iki şeftali sepetiyle icat edilmiştir. James Naismith, ilk 13 kuralı Massachusetts'te yazmıştır.",
      facts: [
        ['Mucidi', 'James Naismith'],
        ['İlk maç', '1891, Springfield, Massachusetts'],
        ['Çember yüksekliği', '3,05 m'],
        ['Olimpiyatlara girişi', '1936 (erkekler), 1976 (kadınlar)'],
      ],
      sections: [
        {
          heading: 'İlk maç',
          parts: [
            "Naismith'in sınıfında on sekiz öğrenci olduğundan ilk maç dokuzar kişiyle ve bir futbol topuyla oynandı. Topla koşmanın yasak olduğu karşılaşma 1-0 bitti. Sepetlerin dibi kapalıydı; her sayıdan sonra topu yukarıdan indirmek gerekiyordu. Dört yıl sonra komşu bir kentte daha sakin bir seçenek olarak [[Voleybol|voleybol]] doğdu.",
          ],
        },
        {
          heading: 'Hızlanan oyun',
          parts: [
            "Eskiden öne geçen takım topu dilediğince elinde tutabiliyordu; 1950'de bir profesyonel lig maçı 19-18 bitmişti. Çözüm, 1954'te getirilen 24 saniye kuralı oldu. Üç sayı çizgisi de sonradan oyunu potanın uzağına yaydı. İlk salonun balkonundan kalan çember yüksekliği ise hiç değişmedi.",
          ],
        },
        {
          heading: 'Dünyaya yayılışı',
          parts: [
            "YMCA eğitmenleri oyunu birkaç yıl içinde başka ülkelere taşıdı; İstanbul'da daha 1904'te Robert Kolejde basketbol oynanıyordu. İlk olimpiyat finali 1936'da açık havada, yağmurun çamura çevirdiği bir sahada yapıldı. O sırada yetmişini geçmiş olan Naismith de maçı izleyenler arasındaydı.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['volleyball', 'trophy'], colours: ['#e63946', '#6a0d25'] },
    en: {
      title: 'Volleyball',
      redirects: ['Mintonette'],
      description: 'Team sport played over a high net',
      lead: "**Volleyball** is one of the world's most played team sports, in which six players have three touches to send the ball over a net before it lands. William G. Morgan invented it in Massachusetts in 1895 and called it Mintonette. It joined the Olympics in 1964.",
      sections: [
        {
          heading: 'A gentler game',
          parts: [
            'Morgan ran exercise classes for businessmen in Holyoke, and found the new game of [[Basketball|basketball]] too rough for them. He put up a net to keep the sides apart and had them bat a ball across it. The game did not stay gentle for long: players in the Philippines are credited with inventing the spike.',
          ],
        },
        {
          heading: 'How it is played',
          parts: [
            'A typical attack is a pass, a set and a spike. Each time a team wins back the serve, its players move one place clockwise. Sets go to 25 points, or 15 in a decider, and must be won by two. The player in a different shirt is the libero, a defender who stays in the back row.',
          ],
        },
        {
          heading: 'Sultans of the Net',
          parts: [
            "Turkey's women's team, known as the Sultans of the Net, won both the Nations League and the European Championship in 2023 and rose to first in the world ranking. Crowds watched on giant screens in public squares. The Istanbul clubs VakıfBank, Eczacıbaşı and Fenerbahçe have each been world champions in the women's game.",
          ],
        },
      ],
    },
    tr: {
      title: 'Voleybol',
      redirects: ['Mintonette'],
      description: 'File üzerinden oynanan takım sporu',
      lead: "**Voleybol**, altışar kişilik takımların topu yere düşürmeden en çok üç vuruşta filenin ötesine gönderdiği, dünyanın en yaygın sporlarından biridir. William G. Morgan oyunu 1895'te Massachusetts'te geliştirmiş ve ona Mintonette adını vermiştir. 1964'ten beri olimpiyat programındadır.",
      sections: [
        {
          heading: 'Doğuşu',
          parts: [
            "Holyoke'ta iş insanlarına beden eğitimi dersi veren Morgan, yeni çıkan [[Basketbol|basketbolu]] onlar için fazla sert buluyordu. Takımları ayırmak için araya bir file gerdi ve topu üzerinden aşırtmalarını istedi. Ne var ki oyun uzun süre sakin kalmadı: Smacı Filipinli oyuncuların bulduğu kabul edilir.",
          ],
        },
        {
          heading: 'Kurallar',
          parts: [
            'Tipik bir hücum manşet, pas ve smaçtan oluşur. Servis hakkını geri kazanan takımın oyuncuları saat yönünde birer konum döner. Setler 25, karar seti 15 sayıda biter; kazanmak için en az iki sayı fark gerekir. Farklı renkte forma giyen libero, yalnızca arka alanda oynayan savunma uzmanıdır.',
          ],
        },
        {
          heading: 'Filenin Sultanları',
          parts: [
            "Filenin Sultanları diye anılan Türkiye kadın millî takımı, 2023'te hem Milletler Ligi'ni hem de Avrupa Şampiyonası'nı kazanarak dünya sıralamasında birinciliğe yükseldi. Maçlar meydanlara kurulan dev ekranlardan izlendi. İstanbul kulüpleri VakıfBank, Eczacıbaşı ve Fenerbahçe'nin kadın takımları da dünya şampiyonluğu yaşamıştır.",
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['soccer-ball', 'trophy', 'goal-net'], colours: ['#38b000', '#064420'] },
    en: {
      title: 'FIFA World Cup',
      redirects: ['Football World Cup'],
      description: "International men's football tournament",
      lead: "The **FIFA World Cup** is football's greatest tournament, contested by national teams every four years and followed by billions of people. Uruguay hosted and won the first in 1930, when only 13 teams took part. A women's tournament has been held since 1991.",
      facts: [
        ['First held', '1930, Uruguay'],
        ['Interval', 'Four years'],
        ['Not held', '1942 and 1946'],
        ['Present trophy', 'In use since 1974'],
      ],
      sections: [
        {
          heading: 'Beginnings',
          parts: [
            'Only four European teams made the two-week voyage to the first tournament. Three of them shared a liner and trained on deck, while Jules Rimet, the president of FIFA, carried the trophy in his luggage. The finalists, Uruguay and Argentina, could not agree on a ball, so by most accounts each supplied one for a half.',
          ],
        },
        {
          heading: 'The missing trophy',
          parts: [
            'The first trophy showed Nike, the goddess of victory honoured at the [[Ancient Olympic Games|ancient Olympics]]. It was stolen in London in 1966 and found a week later, wrapped in newspaper, by a dog called Pickles. Brazil earned it outright with a third title in 1970. Stolen again in 1983, it has never been recovered.',
          ],
        },
        {
          heading: 'Famous feats',
          parts: [
            'Pelé was seventeen when he scored twice in the final of 1958, and he went on to win the cup three times. At that same tournament Just Fontaine scored thirteen goals for France. In 2002 Turkey, appearing for only the second time, finished third after scoring against South Korea in about eleven seconds.',
          ],
        },
      ],
    },
    tr: {
      title: 'FIFA Dünya Kupası',
      redirects: ['Dünya Kupası'],
      description: 'Erkek millî takımlarının futbol turnuvası',
      lead: "**FIFA Dünya Kupası**, millî takımların dört yılda bir karşılaştığı ve milyarlarca kişinin izlediği en büyük futbol turnuvasıdır. Yalnızca 13 takımın katıldığı 1930'daki ilk turnuvayı ev sahibi Uruguay kazanmıştır. Kadınlar turnuvası 1991'den beri düzenlenmektedir.",
      facts: [
        ['İlk turnuva', '1930, Uruguay'],
        ['Sıklığı', 'Dört yılda bir'],
        ['Yapılmadığı yıllar', '1942 ve 1946'],
        ['Bugünkü kupa', "1974'ten beri veriliyor"],
      ],
      sections: [
        {
          heading: 'İlk turnuva',
          parts: [
            "İki haftalık deniz yolculuğunu Avrupa'dan yalnızca dört takım göze aldı. Bunlardan üçü aynı gemiyle gitti ve güvertede antrenman yaptı; FIFA Başkanı Jules Rimet de kupayı bavulunda taşıyordu. Finalde Uruguay ile Arjantin top konusunda anlaşamayınca, anlatılanlara göre her devre bir takımın topuyla oynandı.",
          ],
        },
        {
          heading: 'Kaybolan kupa',
          parts: [
            "İlk kupa, [[Antik Olimpiyat Oyunları|Antik Olimpiyatlarda]] da yüceltilen zafer tanrıçası Nike'yi betimliyordu. 1966'da Londra'da çalınan kupayı bir hafta sonra Pickles adlı bir köpek gazeteye sarılı hâlde buldu. Brezilya, 1970'teki üçüncü şampiyonluğuyla kupanın kalıcı sahibi oldu. Kupa 1983'te yeniden çalındı ve bir daha bulunamadı.",
          ],
        },
        {
          heading: 'Unutulmaz başarılar',
          parts: [
            "1958 finalinde iki gol attığında on yedi yaşında olan Pelé, kupayı toplam üç kez kazandı. Aynı turnuvada Just Fontaine, Fransa formasıyla on üç gol kaydetti. Türkiye ise ikinci kez katıldığı 2002'de, yaklaşık on birinci saniyede öne geçtiği maçta Güney Kore'yi yenerek üçüncü oldu.",
          ],
        },
      ],
    },
  },
];
