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
  textCredit: (licence) => `Metin: Vikipedi katılımcıları, kısaltıldı, ${licence}`,
  pictureCredit: (credit) => `Görsel: ${credit}`,
  cropped: 'kırpıldı',
};
