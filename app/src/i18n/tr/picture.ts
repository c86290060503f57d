import type { Messages } from '../en';

export const picture: Messages['picture'] = {
  picture: 'Görsel',
  view: (name) => (name ? `Görseli aç: ${name}` : 'Görseli aç'),
  credit: 'Görsel: eser sahibi ve lisans',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  author: (name) => `Eser sahibi: ${name}`,
  licence: (name) => name.replace(/^public domain$/i, 'Kamu malı'),
  noAuthor: 'Eser sahibi için dosya sayfasına bak.',
  filePage: 'Dosya sayfası',
  failed: 'Görsel yüklenemedi.',
  creditFailed: 'Eser sahibi ve lisans yüklenemedi.',
};
