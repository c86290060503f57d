import type { QuizRules } from '../../quizRules';

const telling = `
  bakır, demir, kalay, çinko, nikel, alüminyum
  altın madalya, gümüş madalya, bronz madalya, teşvik ödülü
  sodyum, potasyum, kalsiyum, magnezyum, lityum
  karbon, silisyum, fosfor, arsenik, selenyum
  hidrojen, helyum, oksijen, azot, klor, argon
  uranyum, plütonyum, radyum, toryum, polonyum
  karbondioksit, metan, amonyak, ozon, propan
  glikoz, nişasta, selüloz, laktoz, glikojen
  protein, lipit, karbonhidrat, vitamin, nükleotit
  enzim, hormon, antikor, pigment, toksin
  elektron, proton, nötron, foton, nötrino, müon
  manyetik, termal, akustik, kinetik
  kızılötesi, morötesi, mikrodalga, ultrason
  füzyon, fisyon, buharlaşma, yoğunlaşma, iyonlaşma
  yansıma, kırılma, kırınım, soğurma, saçılma
  fotosentez, solunum, sindirim, boşaltım, fermantasyon
  oksidasyon, hidroliz, damıtma, elektroliz, süzme
  mermer, granit, tuğla, bazalt, kerpiç, beton
  volkanik, karstik, alüvyal, tektonik
  deprem, kuraklık, heyelan, kasırga
  kömür, petrol, doğalgaz, biyokütle
  sarmal, eliptik, merceksi, halkalı
  asteroit, kuyruklu yıldız, bulutsu, kuasar, pulsar
  üçgen, altıgen, sekizgen, dikdörtgen, elips
  karaciğer, böbrek, akciğer, mide, pankreas, dalak, bağırsak
  kemik, damar, kıkırdak, tendon
  retina, kornea, gırtlak, beyincik, omurilik
  verem, sıtma, kolera, veba, zatürre, tifüs, kuduz
  kanser, diyabet, epilepsi, astım, siroz
  bakteri, virüs, mantar, parazit, amip
  memeli, kuş, sürüngen, balık, böcek, yumuşakça
  örümcek, kelebek, karınca, sinek, çekirge, salyangoz
  yılan, kertenkele, kurbağa, kaplumbağa, timsah, dinozor
  kemirgen, primat, keseli, toynaklı, yarasa
  keçi, sığır, deve, domuz
  etçil, otçul, hepçil, asalak
  buğday, arpa, pamuk, tütün, pirinç, çavdar
  üzüm, zeytin, fındık, incir, elma, kayısı
  ipek, yün, keten, keçe
  bozkır, bataklık, mağara, tundra
  tropikal, ılıman, kutupsal, karasal
  komünist, faşist, monarşist, anarşist, liberal
  sosyalizm, kapitalizm, feodalizm, faşizm, anarşizm
  piyade, süvari, topçu, istihkâm
  tümen, tugay, tabur, kolordu, müfreze
  kruvazör, muhrip, fırkateyn, denizaltı, korvet
  tüfek, tabanca, obüs, füze, torpido
  kılıç, mızrak, balta, hançer, gürz
  manastır, saray, hapishane, kışla, medrese, kervansaray, hastane
  kilise, sinagog, türbe, tekke, hamam
  tünel, baraj, köprü, tersane
  sadrazam, şeyhülislam, defterdar, kazasker, nişancı
  caz, blues, reggae, punk, disko, hip hop, heavy metal
  piyano, keman, gitar, trompet, flüt, saksafon
  gitarist, davulcu, piyanist, kemancı, klavyeci
  opera, bale, senfoni, konçerto, oratoryo
  komedi, belgesel, bilimkurgu, aksiyon, polisiye
  korku filmi, dram filmi, savaş filmi, macera filmi, animasyon filmi, suç filmi
  fresk, mozaik, minyatür, gravür, heykel
  mikroskop, teleskop, spektrometre, termometre, pusula
  transistör, kondansatör, diyot, transformatör, bobin`;

const ofPeople = `
  fizik, kimya, biyoloji, astronomi, jeoloji, matematik
  optik, termodinamik, elektromanyetizma, aerodinamik, kozmoloji
  psikoloji, sosyoloji, dilbilim, antropoloji, arkeoloji
  metafizik, epistemoloji, estetik, retorik, etik
  felsefe, ilahiyat, mühendislik, gazetecilik, mimarlık, eczacılık
  öğretmenlik, avukatlık, hekimlik, çevirmenlik, memurluk
  anatomi, genetik, botanik, ekoloji, farmakoloji
  büyükelçi, vali, senatör, kaymakam, müsteşar
  kaleci, forvet, stoper, sol bek, orta saha
  basketbol, voleybol, hentbol, beyzbol, futbol
  tenis, satranç, boks, eskrim, güreş, atletizm
  rüşvet, casusluk, korsanlık, kaçakçılık, sahtecilik
  amca, yeğen, kuzen, torun, dayı
  şarkıcı, ressam, mimar, şair, besteci, heykeltıraş, fotoğrafçı
  yönetmen, senarist, sunucu, komedyen, dansçı
  siyasetçi, avukat, gazeteci, bankacı, diplomat, mühendis
  fizikçi, kimyager, matematikçi, astronom, biyolog, jeolog, hekim
  filozof, tarihçi, iktisatçı, dilbilimci, psikolog, arkeolog
  futbolcu, basketbolcu, voleybolcu, boksör, bisikletçi, yüzücü, güreşçi, tenisçi`;

const spare = `
  Ocak, Şubat, Mart, Nisan, Mayıs, Haziran, Temmuz, Ağustos, Eylül, Ekim, Kasım, Aralık
  cebir, geometri, kalkülüs, istatistik, topoloji
  monarşi, demokrasi, diktatörlük, oligarşi, teokrasi
  şiir, öykü, masal, piyes, günce
  kuzeydoğu, kuzeybatı, güneydoğu, güneybatı
  kuzey, güney, doğu, batı
  tarım, sanayi, turizm, madencilik, balıkçılık
  yanardağ, buzul, kanyon, şelale, plato, yarımada
  haftalık, aylık, mevsimlik, saatlik
  kırmızı, mavi, yeşil, turuncu, kahverengi`;

export const terms: QuizRules['terms'] = { telling, ofPeople, spare };
