import type { Messages } from '../en';

export const search: Messages['search'] = {
  field: "Vikipedi'de ara",
  didYouMean: (suggestion) => `Bunu mu demek istedin: “${suggestion}”?`,
  noResults: 'Sonuç yok',
  noResultsHint: 'Yazımı kontrol et ya da daha az kelimeyle dene.',
  tooLong: 'Arama metni çok uzun',
  tooLongHint: (limit) => `En çok ${limit} karakterle arayabilirsin.`,
  offline: 'Çevrimdışısın',
  offlineHint: "Aramak için internete bağlan. Kaydettiğin maddeler Kitaplık'ta.",
  busy: 'Vikipedi şu an yoğun',
  failed: "Vikipedi'ye ulaşılamadı",
  failedHint: 'Birazdan yeniden dene.',
  incomplete: 'Bazı sonuçlar eksik olabilir.',
  editions: { en: 'İngilizce Vikipedi', tr: 'Türkçe Vikipedi' },
  openArticle: 'Maddeyi oku',
  searchFor: (title) => `Şunu ara: “${title}”`,
  opensAfterOnboarding: 'İlgi alanlarını seçtikten sonra bağlantın açılacak.',
  refusals: {
    otherEdition: {
      title: 'Bu madde başka bir dilde',
      hint: 'Uygulama Türkçe ve İngilizce maddeleri açar.',
    },
    notArticle: {
      title: 'Bu sayfa bir madde değil',
      hint: "Vikipedi'nin diğer sayfaları tarayıcıda açılır.",
    },
    damaged: { title: 'Bu bağlantı bozuk', hint: 'Eksik kopyalanmış olabilir. Yeniden kopyala.' },
    shortened: {
      title: 'Bu bir kısa bağlantı',
      hint: 'Tarayıcıda açıp maddenin tam adresini kopyala.',
    },
    notWikipedia: {
      title: 'Bu bir Vikipedi bağlantısı değil',
      hint: 'Bir maddenin adresini yapıştır ya da aradığın konuyu yaz.',
    },
  },
};
