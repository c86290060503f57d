import type { Messages } from '../en';

export const explore: Messages['explore'] = {
  paths: 'Rotaların',
  next: (title) => `Sıradaki: ${title}`,
  recent: 'Son aramalar',
  clearRecent: 'Son aramaları temizle',
  cleared: 'Son aramalar temizlendi',
  subjects: 'Ne öğrenmek istersin?',
  subjectsHint: 'Bir konu seç, yaklaşık on maddelik rotan hazır olsun.',
  follow: (title) => `Takip et: ${title}`,
};
