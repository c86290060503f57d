import type { Messages } from '../en';

export const search: Messages['search'] = {
  field: "Vikipedi'de ara",
  invitation: 'Ne öğrenmek istersin?',
  invitationHint: 'Merak ettiğin konuyu yaz ya da şunlardan biriyle başla.',
  ideas: ['Kara delik', 'Matbaa', 'İpek Yolu', 'Caz', 'Ahtapot', 'Maraton'],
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
};
