import type { Messages } from '../en';

export const share: Messages['share'] = {
  image: 'Görseli paylaş',
  link: 'Bağlantıyı paylaş',
  preview: (title) => `Paylaşılacak kart: ${title}`,
  downloaded: 'Görsel indirildi',
  copied: 'Bağlantı kopyalandı',
  failed: {
    image: 'Görsel paylaşılamadı. Yeniden dene ya da bağlantıyı paylaş.',
    link: 'Bağlantı paylaşılamadı. Yeniden dene.',
  },
  noCategory: 'Bilmeye değer',
  didYouKnow: (year) => `Biliyor muydun? (${year})`,
  onThisDay: (day, year) => `Tarihte bugün · ${day} ${year}`,
  featured: 'Seçkin madde',
  lineCredit: (address) => `Bilginin kaynağı: ${address}`,
  textCredit: (licence) => `Metin: Vikipedi katılımcıları, kısaltıldı, ${licence}`,
  pictureCredit: (credit) => `Görsel: ${credit}`,
  cropped: 'kırpıldı',
};
