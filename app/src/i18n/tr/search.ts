import type { Messages } from '../en';

export const search: Messages['search'] = {
  field: "Vikipedi'de ara",
  invitation: 'Ne öğrenmek istersin?',
  invitationHint: 'Bir başlık ya da konu yaz veya bunlardan biriyle başla.',
  ideas: ['Kara delik', 'Antik Mısır', 'Ahtapot', 'Caz', 'Yanardağ', 'Olimpiyat Oyunları'],
  didYouMean: (suggestion) => `Bunu mu demek istedin: “${suggestion}”`,
  noResults: 'Sonuç yok',
  noResultsHint: 'Yazımı kontrol et ya da daha az sözcükle dene.',
  tooLong: 'Arama metni çok uzun',
  tooLongHint: (limit) => `En fazla ${limit} karakterle arayabilirsin.`,
  offline: 'Çevrimdışısın',
  offlineHint: "Aramak için internete bağlan. Kaydettiğin maddeler Kitaplık'ta.",
  busy: 'Vikipedi şu an yoğun',
  failed: "Vikipedi'ye ulaşılamadı",
  failedHint: 'Birazdan yeniden dene.',
};
