import { dayAndMonth } from '../dayAndMonth';
import type { Messages } from '../en';

const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık';

export const feed: Messages['feed'] = {
  filter: 'Kategori',
  all: 'Tümü',
  swipeHint: 'Devamı için yukarı kaydır',
  notInterested: 'İlgilenmiyorum',
  dismissed: 'Benzerlerini daha az göreceksin.',
  saved: 'Kitaplığına kaydedildi',
  alreadySaved: 'Zaten kayıtlı',
  pictureCredit: 'Görsel ve künyesi',
  next: 'Sonraki kart',
  previous: 'Önceki kart',
  offline: 'Çevrimdışısın. Devamı için internete bağlan.',
  failed: "Vikipedi'ye ulaşılamadı",
  failedHint: 'Birazdan yeniden deneyeceğiz.',
  empty: 'Henüz kart yok. Yeniden dene.',
  seenAll: 'Hepsini gördün',
  seenAllHint: 'Burada yeni kart kalmadı. İstersen hepsine bir kez daha göz at.',
  goRoundAgain: 'Baştan başla',
  showAll: 'Tüm kategorileri göster',
  reasons: {
    read: (title) => `${title} maddesini okuduğun için`,
    liked: (subject) => `İlgini çekiyor: ${subject}`,
    word: (word) => `İçinde “${word}” geçen kartları seviyorsun`,
  },
  special: {
    didYouKnow: 'Biliyor muydun?',
    onThisDay: 'Tarihte bugün',
    featured: 'Günün seçkin maddesi',
  },
  fromYear: (year) => `${year} arşivi`,
  year: (year) => (year < 0 ? `MÖ ${-year}` : `${year}`),
  dayAndMonth(date) {
    const { day, month } = dayAndMonth(date, MONTHS);
    return `${day} ${month}`;
  },
  goal: {
    standing: (streak, read, goal) => `Günlük hedef: seri ${streak} · ${read}/${goal} okundu`,
    title: 'Ne zaman okunmuş sayılır?',
    counts: (share, seconds) =>
      `Bir kartı aç; ardından maddede ${share} ilerle ya da ${seconds} saniye kal.`,
    doesNotCount: 'Kaydırıp geçtiğin kartlar sayılmaz. Her madde günde bir kez sayılır.',
    seeProgress: 'İlerlemeni gör',
  },
};
