import type { QuizRules } from '../../quizRules';

export const fields: QuizRules['fields'] = {
  mathematics: {
    words: `matematik cebir geometri teorem denklem olasılık istatistik vektör matris polinom
      aritmetik üçgen sonsuz fonksiyon integral`,
    examples: 'Logaritma, Parabol, Faktöriyel, Polinom, Determinant',
  },
  physics: {
    words: `fizik enerji kuantum elektrik manyetik dalga kütle atom atomlar nükleer radyasyon
      optik mekanik sıcaklık yörünge astronomi ışık ışığın kuvvet cisim cismin gezegen`,
    examples: 'Eylemsizlik, Kırınım, Entropi, Rezonans, Konveksiyon',
  },
  chemistry: {
    words: `kimya molekül tepkime reaksiyon asit çözelti katalizör oksit kristal iyon`,
    examples: 'Kataliz, Elektroliz, Titrasyon, Yükseltgenme, Damıtma',
  },
  earth: {
    words: `jeoloji kayaç iklim atmosfer okyanus volkan tortu yağış yağmur rüzgar akarsu yerkabuğu
      deprem`,
    examples: 'Erozyon, Muson, Heyelan, Gelgit, Çölleşme',
  },
  biology: {
    words: `biyoloji canlı hücre gen genetik evrim hayvan bitki protein dna ekoloji bakteri fosil
      memeli`,
    examples: 'Simbiyoz, Mitoz, Tozlaşma, Mimikri, Kış uykusu',
  },
  medicine: {
    words: `tıp tıbbi hastalık sağlığı tedavi semptom klinik cerrahi enfeksiyon kan terapi ağrı
      ilaç vücut`,
    examples: 'Anestezi, Diyaliz, Karantina, Biyopsi, Triyaj',
  },
  mind: {
    words: `psikoloji bilişsel zihin davranış duygu algı beyin benlik`,
    examples: 'Empati, Koşullanma, Sezgi, Güdülenme, Bellek',
  },
  computing: {
    words: `bilgisayar yazılım algoritma veri ağ ağı internet dijital programlama kod şifreleme
      dosya sunucu web yapay bellek kriptografi`,
    examples: 'Özyineleme, Sanal bellek, Derleyici, Paket anahtarlama, Veri sıkıştırma',
  },
  technology: {
    words: `mühendislik cihaz makine sinyal imalat inşaat taşımacılık endüstri sanayi radyo tarım
      teknoloji`,
    examples: 'Kaynakçılık, Hidrolik, Soğutma, Telgraf, Otomasyon',
  },
  economics: {
    words: `ekonomi iktisat piyasa finans para ticaret fiyat işletme vergi banka sermaye borç`,
    examples: 'Enflasyon, Tekel, Gümrük vergisi, Takas, Sigorta',
  },
  politics: {
    words: `siyasi politika hükümet hukuk yasal seçim parti devlet parlamento askeri savaş
      milliyetçi vatandaş demokrasi propaganda mahkeme imparatorluk`,
    examples: 'Federalizm, Egemenlik, Diplomasi, Kuvvetler ayrılığı, Sansür',
  },
  society: {
    words: `sosyal toplum sosyoloji kültür eğitim cinsiyet etnik gelenek`,
    examples: 'Kentleşme, Akrabalık, Göç, Tabu, Toplumsal hareketlilik',
  },
  thought: {
    words: `felsefe din dini tanrı allah kilise hristiyan islam müslüman yahudi etik ahlak inanç
      teoloji kutsal mantık`,
    examples: 'Stoacılık, Çilecilik, Düalizm, Hümanizm, Mistisizm',
  },
  arts: {
    words: `sanat müzik edebiyat şiir film sinema tiyatro estetik`,
    examples: 'Alegori, Perspektif, Kontrpuan, Hiciv, Kolaj',
  },
};
