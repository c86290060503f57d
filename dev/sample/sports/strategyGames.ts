import type { Subject } from '../subject';

const EXPECTED_SCORE =
  '<msub><mi>E</mi><mi>A</mi></msub><mo>=</mo><mfrac><mn>1</mn><mrow><mn>1</mn><mo>+</mo><msup><mn>10</mn><mrow><mo>(</mo><msub><mi>R</mi><mi>B</mi></msub><mo>−</mo><msub><mi>R</mi><mi>A</mi></msub><mo>)</mo><mo>/</mo><mn>400</mn></mrow></msup></mrow></mfrac>';

export const strategyGames: Subject[] = [
  {
    topic: 'sports',
    picture: {
      icons: ['chess-pawn', 'crown', 'hourglass-not-done'],
      colours: ['#f6e7c8', '#c08552'],
    },
    en: {
      title: 'Chess',
      description: 'Strategy board game for two players',
      lead: '**Chess** is a contest of strategy on 64 squares, with more possible games than there are atoms in the observable universe. It descends from a game played in India about 1,500 years ago. The International Olympic Committee recognises it as a sport.',
      facts: [
        ['Players', '2'],
        ['Board', '8 × 8 squares'],
        ['Pieces', '16 a side'],
        ['Governing body', 'FIDE, founded in 1924'],
        ['First world champion', 'Wilhelm Steinitz, 1886'],
      ],
      sections: [
        {
          heading: 'History',
          parts: [
            'The Indian game of chaturanga showed an army of foot soldiers, horses, elephants and chariots. It passed to Persia, where the cry of *shah*, “king”, gave us the word check, and then through the Islamic world to Europe. In late fifteenth-century Spain the queen, until then a feeble piece, became the strongest on the board.',
            {
              figure: { icons: ['elephant', 'horse', 'crown'], colours: ['#ffcf56', '#d1495b'] },
              caption: 'The bishop was once an elephant, and in Turkish it still is.',
            },
          ],
        },
        {
          heading: 'The pieces',
          parts: [
            'The aim is checkmate, an attack on the king from which there is no escape. Players weigh the other pieces by a rough scale.',
            {
              table: {
                caption: 'Pieces and their usual values',
                head: ['Piece', 'Move', 'Value'],
                rows: [
                  ['Pawn', 'Forwards, capturing diagonally', '1'],
                  ['Knight', 'In an L, jumping over others', '3'],
                  ['Bishop', 'Diagonally', '3'],
                  ['Rook', 'Along ranks and files', '5'],
                  ['Queen', 'As a rook or a bishop', '9'],
                  ['King', 'One square in any direction', 'The game'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Special moves',
          parts: [
            'Three rules often surprise beginners:',
            {
              list: [
                '**Castling** moves the king and a rook in a single turn.',
                '**En passant** lets a pawn capture another that has just advanced two squares to stand beside it.',
                '**Promotion** turns a pawn that reaches the far side into a queen, rook, bishop or knight.',
              ],
            },
          ],
        },
        {
          heading: 'Ratings',
          parts: [
            'Players are ranked by a system devised by the physics professor Arpad Elo. It gives the score that player A can expect against player B from their ratings:',
            { formula: EXPECTED_SCORE },
            'A lead of 200 points predicts about three points from four games. Similar systems now rank the teams that compete for the [[FIFA World Cup]].',
          ],
        },
        {
          heading: 'Great matches',
          parts: [
            "Bobby Fischer's defeat of Boris Spassky in Reykjavík in 1972 was followed around the world as an episode of the Cold War. The title match that Anatoly Karpov and Garry Kasparov began in 1984 became a [[Marathon|marathon]]: after five months and 48 games, 40 of them drawn, it was stopped without a winner.",
          ],
        },
        {
          heading: 'Machines',
          parts: [
            'An automaton called the Turk amazed Europe from 1770, but it had a human player hidden inside. A real machine first won a match against the world champion in 1997, when Deep Blue beat Kasparov. Today a program on a phone is stronger than any person, and players use such programs to prepare.',
            {
              figure: { icons: ['robot', 'chess-pawn'], colours: ['#e0c3fc', '#8e7dd8'] },
              caption: 'Deep Blue examined up to 200 million positions a second.',
            },
          ],
        },
      ],
    },
    tr: {
      title: 'Satranç',
      description: 'İki kişilik strateji oyunu',
      lead: "**Satranç**, 64 kare üzerinde oynanan ve olası parti sayısı gözlemlenebilir evrendeki atom sayısını aşan bir strateji oyunudur. Kökeni, yaklaşık 1.500 yıl önce Hindistan'da oynanan bir oyuna dayanır. Uluslararası Olimpiyat Komitesi tarafından spor dalı olarak tanınır.",
      facts: [
        ['Oyuncu sayısı', '2'],
        ['Tahta', '8 × 8 kare'],
        ['Taşlar', 'Her oyuncuda 16'],
        ['Yönetim organı', "FIDE (1924'te kuruldu)"],
        ['İlk dünya şampiyonu', 'Wilhelm Steinitz, 1886'],
      ],
      sections: [
        {
          heading: 'Tarihçe',
          parts: [
            "Hint oyunu çaturanga; piyadeler, atlar, filler ve savaş arabalarından oluşan bir orduyu canlandırıyordu. Oyun önce İran'a, oradan İslam dünyası yoluyla Avrupa'ya geçti; “şah mat” sözü de bu yolculuğun izini taşır. O zamana dek zayıf bir taş olan vezir, 15. yüzyılın sonunda İspanya'da tahtanın en güçlü taşına dönüştü.",
            {
              figure: { icons: ['elephant', 'horse', 'crown'], colours: ['#ffcf56', '#d1495b'] },
              caption: 'Türkçede eski adını koruyan fil, İngilizcede piskopos olmuştur.',
            },
          ],
        },
        {
          heading: 'Taşlar',
          parts: [
            'Amaç, rakip şahı kaçamayacağı biçimde tehdit etmek, yani mat etmektir. Öteki taşların gücü kabaca puanlanır.',
            {
              table: {
                caption: 'Taşlar ve yaygın değerleri',
                head: ['Taş', 'Hareketi', 'Değeri'],
                rows: [
                  ['Piyon', 'İleri gider, çapraz alır', '1'],
                  ['At', 'L çizer, taşların üzerinden atlar', '3'],
                  ['Fil', 'Çapraz gider', '3'],
                  ['Kale', 'Yatay ve dikey gider', '5'],
                  ['Vezir', 'Kale ya da fil gibi gider', '9'],
                  ['Şah', 'Her yöne bir kare gider', 'Oyunun kendisi'],
                ],
              },
            },
          ],
        },
        {
          heading: 'Özel hamleler',
          parts: [
            'Üç kural, yeni başlayanları çoğu kez şaşırtır:',
            {
              list: [
                '**Rok**, şah ile kalenin tek hamlede birlikte oynanmasıdır.',
                '**Geçerken alma**, bir piyonun, az önce iki kare ilerleyip yanına gelen rakip piyonu almasıdır.',
                '**Terfi**, son yataya ulaşan piyonun vezire, kaleye, file ya da ata dönüşmesidir.',
              ],
            },
          ],
        },
        {
          heading: 'Elo puanı',
          parts: [
            'Oyuncular, fizik profesörü Arpad Elo tarafından geliştirilen sistemle sıralanır. A oyuncusunun B karşısında alması beklenen skor, ikisinin puanından hesaplanır:',
            { formula: EXPECTED_SCORE },
            '200 puan üstün olan oyuncunun dört partiden yaklaşık üç puan çıkarması beklenir. [[FIFA Dünya Kupası]] için yarışan millî takımlar da artık benzer bir yöntemle sıralanır.',
          ],
        },
        {
          heading: 'Ünlü maçlar',
          parts: [
            "Bobby Fischer'ın 1972'de Reykjavík'te Boris Spasski'yi yendiği maç, bütün dünyada Soğuk Savaş'ın bir cephesi gibi izlendi. Anatoli Karpov ile Garri Kasparov'un 1984'te başlayan unvan maçı ise tam bir [[Maraton|maratona]] dönüştü: Beş ay süren ve 40'ı berabere biten 48 partinin ardından sonuçsuz olarak durduruldu.",
          ],
        },
        {
          heading: 'Makineler',
          parts: [
            "1770'ten başlayarak Avrupa'yı şaşkına çeviren Türk adlı otomatın içinde aslında bir insan saklanıyordu. Gerçek bir makinenin dünya şampiyonuna karşı ilk maç galibiyeti, Deep Blue'nun 1997'de Kasparov'u yenmesiyle geldi. Bugün telefonda çalışan bir program bile her insandan güçlüdür; oyuncular maçlara bu programlarla hazırlanır.",
            {
              figure: { icons: ['robot', 'chess-pawn'], colours: ['#e0c3fc', '#8e7dd8'] },
              caption: 'Deep Blue saniyede 200 milyon kadar konumu inceleyebiliyordu.',
            },
          ],
        },
      ],
    },
  },
  {
    topic: 'sports',
    picture: { icons: ['curling-stone', 'broom', 'snowflake'], colours: ['#e3f6ff', '#5aa9e6'] },
    en: {
      title: 'Curling',
      description: 'Team sport played with stones on ice',
      lead: '**Curling** is a winter sport in which players slide granite stones towards a target while teammates sweep the ice furiously to steer them. It was being played on the frozen ponds of Scotland by the sixteenth century. Each stone weighs nearly 20 kilograms.',
      sections: [
        {
          heading: 'The game',
          parts: [
            'Two teams of four take turns, delivering eight stones each towards a set of rings called the house. Only the team with the stone nearest the centre scores. Early stones are often placed as guards for later ones to hide behind, and the planning involved has earned the game the nickname “[[Chess|chess]] on ice”.',
          ],
        },
        {
          heading: 'Why they sweep',
          parts: [
            'The ice is not smooth: it is sprinkled with droplets that freeze into a fine pebbled surface. A stone released with a gentle turn follows a curved path across it. Sweeping just ahead reduces friction, so that the stone runs straighter and a few metres further. Physicists still debate exactly why it curls as it does.',
          ],
        },
        {
          heading: 'Stones and manners',
          parts: [
            'Olympic stones are cut from the granite of Ailsa Craig, a small uninhabited island off the Scottish coast, whose rock absorbs very little water. The customs of the game are just as durable. Players are expected to call their own fouls, and a team that is far behind may concede with a handshake and no disgrace.',
          ],
        },
      ],
    },
    tr: {
      title: 'Körling',
      redirects: ['Curling'],
      description: 'Buz üzerinde taşlarla oynanan takım sporu',
      lead: "**Körling**, granit taşların hedefe doğru kaydırıldığı, takım arkadaşlarının da taşı yönlendirmek için buzu hızla süpürdüğü bir kış sporudur. İskoçya'nın donmuş göllerinde 16. yüzyılda oynandığı bilinmektedir. Taşların her biri 20 kilograma yakındır.",
      sections: [
        {
          heading: 'Oyun',
          parts: [
            'Dörder kişilik iki takım, ev denen iç içe halkalara doğru sırayla sekizer taş atar. Yalnızca merkeze en yakın taşın sahibi olan takım sayı alır. İlk taşlar çoğu kez sonrakilere siper olacak biçimde yerleştirilir. Oyun, gerektirdiği ince hesap nedeniyle “buz üstünde [[Satranç|satranç]]” diye anılır.',
          ],
        },
        {
          heading: 'Süpürme',
          parts: [
            'Pistin yüzeyi pürüzsüz değildir; üzerine serpilen su damlacıkları donarak minik kabartılar oluşturur. Hafifçe döndürülerek bırakılan taş bu yüzeyde kavis çizer. Taşın önünü süpürmek sürtünmeyi azaltır; böylece taş daha düz ve birkaç metre daha uzağa gider. Kavsin tam olarak nasıl oluştuğunu fizikçiler hâlâ tartışmaktadır.',
          ],
        },
        {
          heading: 'Taşlar ve görgü',
          parts: [
            "Olimpiyatlarda kullanılan taşlar, İskoçya açıklarındaki ıssız Ailsa Craig Adası'nın çok az su emen granitinden yontulur. Oyunun görgü kuralları da bu taşlar kadar sağlamdır. Oyuncuların kendi hatalarını kendilerinin bildirmesi beklenir; çok geride kalan takımın rakibinin elini sıkıp maçtan çekilmesi ayıp sayılmaz.",
          ],
        },
      ],
    },
  },
];
