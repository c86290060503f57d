import type { Messages } from '../en';

export const feed: Messages['feed'] = {
  filter: 'Kategori',
  all: 'Tümü',
  swipeHint: 'Devamı için yukarı kaydır',
  notInterested: 'İlgilenmiyorum',
  dismissed: 'Benzerlerini daha az göreceksin.',
  pictureCredit: 'Görsel ve künyesi',
  next: 'Sonraki kart',
  previous: 'Önceki kart',
  offline: 'Çevrimdışısın. Devamı için internete bağlan.',
  failed: "Vikipedi'ye ulaşılamadı",
  failedHint: 'Birazdan yeniden deneyeceğiz.',
  empty: 'Henüz kart yok. Yeniden dene.',
  showAll: 'Tüm kategorileri göster',
  reasons: {
    read: (title) => `${title} maddesini okuduğun için`,
    liked: (subject) => `İlgini çekiyor: ${subject}`,
    word: (word) => `İçinde “${word}” geçen kartları seviyorsun`,
    featured: 'Günün seçkin maddesi',
    onThisDay: (year) => (year < 0 ? `Tarihte bugün: MÖ ${-year}` : `Tarihte bugün: ${year}`),
  },
};
