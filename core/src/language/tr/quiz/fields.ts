import type { QuizRules } from '../../quizRules';

export const fields: QuizRules['fields'] = {
  mathematics: {
    words: `matematik cebir geometri teorem denklem vektör matris polinom aritmetik üçgen sonsuz
      fonksiyon integral sayılar sayının dörtgen kalkülüs topoloji`,
    examples: 'Logaritma, Parabol, Faktöriyel, Polinom, Determinant, Asal sayı, Kuvvet serisi',
  },
  statistics: {
    words: 'istatistik olasılık rassal rastgele örneklem regresyon varyans',
    examples: 'Standart sapma, Korelasyon, Medyan, Güven aralığı, Sıfır hipotezi',
  },
  physics: {
    words: `fizik enerji kuantum elektrik elektromanyet manyetik dalga kütle atom atomlar atomun nükleer
      radyasyon optik mekanik sıcaklık ışık ışığın kuvvet cismin parçacık elektron termodinamik foton
      ışını ışınlar`,
    examples: 'Eylemsizlik, Kırınım, Entropi, Rezonans, Konveksiyon, Yüzey gerilimi, Yarı ömür',
  },
  astronomy: {
    words:
      'astronomi astrofizik kozmoloji evren yörünge gezegen yıldız galaksi gök güneş asteroit uzay',
    examples:
      'Asteroit kuşağı, Nötron yıldızı, Oort bulutu, Karanlık madde, Kuasar, Kırmızıya kayma',
  },
  chemistry: {
    words: 'kimya molekül tepkime reaksiyon asit çözelti katalizör oksit kristal iyon bileşik',
    examples: 'Kataliz, Elektroliz, Titrasyon, Yükseltgenme, Kovalent bağ, İzomer, Çözünürlük',
  },
  earth: {
    words:
      'jeoloji kayaç volkan yanardağ tortu akarsu yerkabuğu deprem mineral erozyon kayalar tektoni',
    examples: 'Erozyon, Heyelan, Çölleşme, Kıta kayması, Fay, Buzul aşındırması',
  },
  geography: {
    words: 'coğraf yerleşim idari idarî enlem kıta',
    examples: 'Yarımada, Banliyö, Bozkır, Eyalet, Takımada, Havza',
  },
  weather: {
    words: 'iklim atmosfer meteoroloji okyanus yağış yağmur rüzgar rüzgâr fırtına bulut kirlili',
    examples: 'Muson, Jet akımı, Sis, Sera etkisi, Ozon tabakası, Kuraklık, Asit yağmuru',
  },
  cells: {
    words: 'hücre gen genler genetik protein dna enzim kromozom metabolit reseptör',
    examples: 'Mitoz, Gen ifadesi, Ribozom, Mutasyon, Metabolizma, Hücre zarı',
  },
  biology: {
    words: 'biyoloji canlı evrim hayvan bitki ekoloji fosil memeli organizma türler',
    examples: 'Simbiyoz, Tozlaşma, Mimikri, Kış uykusu, Besin zinciri, Başkalaşım',
  },
  medicine: {
    words: `tıp tıpta tıbbi hasta sağlık sağlığı tedavi semptom klinik cerrahi enfeksiyon kan terapi
      ağrı ilaç vücut vücud`,
    examples: 'Anestezi, Diyaliz, Karantina, Biyopsi, Kan nakli, İltihap, Kan basıncı',
  },
  mind: {
    words: 'psikoloji bilişsel zihin davranış duygu algı beyin benlik kişilik bilinç',
    examples: 'Empati, Koşullanma, Sezgi, Güdülenme, Çalışma belleği, Özsaygı, Kaygı',
  },
  machineLearning: {
    words: 'öğrenme öğrenimi yapay zekâ zeka',
    examples: 'Karar ağacı, Geri yayılım, Konuşma tanıma, Uzman sistem, Veri madenciliği',
  },
  computing: {
    words: `bilgisayar yazılım algoritma veri veriler ağ ağı internet dijital programlama kod şifre
      dosya sunucu web bellek kriptografi donanım bilişim android`,
    examples:
      'Özyineleme, Sanal bellek, Derleyici, Paket anahtarlama, Veri sıkıştırma, Güvenlik duvarı',
  },
  technology: {
    words: `mühendisli cihaz aygıt aleti makine sinyal imalat inşaat taşımacılı endüstri sanayi radyo teknoloji
      elektronik devre modülasyon`,
    examples: 'Kaynakçılık, Hidrolik, Soğutma, Telgraf, Otomasyon, Seri üretim, Radar',
  },
  farming: {
    words: 'tarım çiftçi çiftli mahsul hasat hayvancılık',
    examples: 'Nadas, Arıcılık, Seracılık, Ormancılık, Bağcılık, Gübreleme',
  },
  eating: {
    words: 'yemek yiyecek gıda beslenme mutfak mutfağ diyet öğün',
    examples: 'Piknik, Ziyafet, Sokak yemeği, Açık büfe, Vejetaryenlik',
  },
  economics: {
    words: `ekonomi iktisa piyasa finans para ticaret ticari fiyat işletme vergi banka sermaye borç
      borsa yatırım sigorta`,
    examples: 'Enflasyon, Tekel, Gümrük vergisi, Takas, Faiz, Kamu borcu, Devalüasyon',
  },
  law: {
    words: 'hukuk yasal mahkeme suç suçlar hak hakkı haklar kanun ceza yargı özgürlü',
    examples:
      'Zamanaşımı, Masumiyet karinesi, Genel af, Mülkiyet hakkı, Adil yargılanma, Vatana ihanet',
  },
  politics: {
    words: `siyas politik hükümet hükûmet seçim parti devlet parlamento milliyetçi vatandaş demokra
      iktidar ideoloji komünis diplomat`,
    examples: 'Federalizm, Egemenlik, Diplomasi, Kuvvetler ayrılığı, Lobicilik, Meşrutiyet',
  },
  media: {
    words: 'medya propaganda haber gazeteci basın reklam izleyici televizyon tv yayın sezon anime',
    examples: 'Sansür, Dezenformasyon, Sarı basın, Kamuoyu, Halkla ilişkiler',
  },
  warfare: {
    words: 'asker savaş ordu ordusu silah düşman muharebe',
    examples: 'Seferberlik, Siper savaşı, Pusu, Abluka, Caydırıcılık, Yıldırım harbi',
  },
  society: {
    words: 'sosyal toplum sosyoloji kültür eğitim cinsiyet etnik gelenek ayrımcılı',
    examples: 'Kentleşme, Akrabalık, Göç, Tabu, Toplumsal hareketlilik, Asimilasyon',
  },
  religion: {
    words: `din dini dinî dinler tanrı allah kilise hristiyan islam müslüman yahudi inanç teoloji kutsal
      ibadet budizm budist peygamber mitoloji`,
    examples: 'Çilecilik, Mistisizm, Reenkarnasyon, Vaftiz, Vahiy, Kader, Ahiret',
  },
  philosophy: {
    words: 'felsef filozof etik ahlak mantık metafizik safsata erdem',
    examples: 'Özgür irade, Düalizm, Diyalektik, Tümevarım, Ödev ahlakı, Kuşkuculuk',
  },
  language: {
    words: 'dilbilim dilbilgisi sözcük fonetik telaffuz harf harfler',
    examples: 'Sözdizimi, Ünlü uyumu, Etimoloji, Deyim, Vurgu, Alıntı sözcük',
  },
  literature: {
    words: 'edebi şiir anlatı kurgu öykü hikâye roman yazar yazdığı kitap kitabı',
    examples: 'Sone, Hiciv, Destan, Polisiye, Ağıt, Deneme, Trajedi',
  },
  leisure: {
    words: 'oyun oyunu oyuncu oynan spor eğlence futbol hobi oyuncak',
    examples: 'Tavla, Bulmaca, Dağcılık, Briç, Saklambaç, Bilardo',
  },
  music: {
    words: 'müzik müziğ müzisyen melodi ritim şarkı dans gitar çalgı',
    examples: 'Flamenko, Ragtime, Bossa nova, Reggae, Oda müziği, Punk rock, Rebetiko',
  },
  art: {
    words: 'sanat resim heykel mimar estetik',
    examples: 'Kübizm, Art Nouveau, Rokoko, Gotik mimari, İzlenimcilik, Minyatür',
  },
};
