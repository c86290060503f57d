import type { Messages } from '../en';

export const library: Messages['library'] = {
  save: 'Kaydet',
  unsave: 'Kaydedilenlerden kaldır',
  removeTitle: (title) => `Kaldır: ${title}`,
  readyOffline: 'İndirildi',
  shareRead: (percent) => `${percent} okundu`,
  noMatches: 'Eşleşen madde yok',
  noMatchesHint: 'Aramanı kısalt ya da başka bir kelime dene.',
  saved: {
    name: 'Kaydedilenler',
    filter: 'Kaydedilenlerde ara',
    empty: 'Henüz bir şey kaydetmedin',
    emptyHint: 'Karttaki yer imine dokun; kaydettiklerini çevrimdışıyken de okuyabilirsin.',
    removed: 'Kaydedilenlerden kaldırıldı',
  },
  recent: {
    name: 'Son okunanlar',
    filter: 'Son okunanlarda ara',
    empty: 'Okuduğun maddeler burada görünür',
    emptyHint: 'Açtığın maddelere buradan dönüp kaldığın yerden devam edebilirsin.',
    removed: 'Son okunanlardan kaldırıldı',
  },
  toFeed: 'Akışa göz at',
};
