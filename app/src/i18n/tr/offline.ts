import { byteSize } from '../byteSize';
import type { Messages } from '../en';
import { roughAge } from '../roughAge';

const UNITS = { day: 'gün', month: 'ay', year: 'yıl' };

export const offline: Messages['offline'] = {
  age(days) {
    const { count, unit } = roughAge(days);
    return `Bu kopya ${count} ${UNITS[unit]} önce indirildi`;
  },
  renew: 'Güncelle',
  renewed: 'Madde güncellendi',
  gone: "Bu madde Vikipedi'den kaldırılmış ya da başka bir maddeyle birleştirilmiş. Kopyan sende kalıyor.",
  statuses: {
    downloading: 'İndiriliyor',
    onMobileData: 'Mobil veriyle iniyor',
    waitingForWifi: 'Wi-Fi bekleniyor',
    offline: 'Bağlantı bekleniyor',
    noRoom: 'Cihazın dolu. Devam etmek için yer aç.',
  },
  counts: {
    articles: (done, total) => `${done} / ${total} indirildi`,
    pictures: (done, total) => `Hepsi çevrimdışı okunabilir. Görseller: ${done} / ${total}`,
  },
  useMobileData: 'Mobil veri kullan',
  waitForWifi: 'Wi-Fi bekle',
  title: 'Depolama',
  hint: 'Kaydettiğin maddeler, çevrimdışı okuyabilmen için görselleriyle indirilir. Toplu indirmeler Wi-Fi bekler.',
  size: (bytes) => byteSize(bytes, 'tr-TR'),
  downloaded: 'İndirilenler',
  opened: 'Son açılanlar',
  downloadAgain: (count) => `${count.toLocaleString('tr-TR')} maddeyi indir`,
  free: {
    title: 'Yer aç',
    openedHint: 'Açtığın ama kaydetmediğin maddelerin kopyaları. Okuma geçmişin silinmez.',
    removeOpened: (size) => `Bunları kaldır (${size})`,
    all: 'Tüm çevrimdışı kopyalar',
    allHint:
      "Kitaplığın ve ilerlemen kalır, ama okumak için bağlantı gerekir. Vikipedi'den kaldırılmış bir madde yeniden indirilemez.",
    removeAll: (size) => `Tümünü kaldır (${size})`,
  },
};
