import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  language: 'Dil',
  languageHint: 'Uygulama, yeni kartlar ve arama için. Kaydettiğin maddeler kendi dilinde kalır.',
  theme: 'Tema',
  themes: { light: 'Açık', dark: 'Koyu', system: 'Sistem' },
  interests: 'İlgi alanları',
  tooFewInterests: 'En az üç alan seç',
  saveInterests: 'İlgi alanlarını kaydet',

  taste: {
    title: 'Beğenilerin',
    hint: 'Akışın senden öğrendikleri',
    intro:
      'Akış; açtığın, kaydettiğin, paylaştığın, üzerinde durduğun ve geçtiğin kartlardan öğrenir. Bunların hepsi bu cihazda olur.',
    mix: 'Kategori dağılımı',
    mixHint: 'On kartın sekizi bu oranlara göre seçilir. Kalan ikisi sürprizdir.',
    likes: {
      title: 'Daha çok',
      hint: 'İlgini çeken konular ve kelimeler. Unutturmak istediğine dokun.',
      none: 'Henüz bir şey yok. Beğendiğin kartları aç ya da kaydet.',
    },
    dislikes: {
      title: 'Daha az',
      hint: 'Geçtiğin konular ve kelimeler. Unutturmak istediğine dokun.',
      none: 'Henüz bir şey yok. Hep geçtiğin konular burada görünür.',
    },
    muted: {
      title: 'Gizlenenler',
      hint: 'Akışında gösterilmezler. Gizlemeyi kaldırmak için göz simgesine dokun.',
      none: '“İlgilenmiyorum” dediğin maddeler burada görünür.',
    },
    forget: (subject) => `Unut: ${subject}`,
    forgotten: 'Unutuldu',
    unmute: (title) => `Gizlemeyi kaldır: ${title}`,
    unmuted: 'Gizleme kaldırıldı',
    showMore: 'Daha fazla göster',
    reset: 'Tümünü sıfırla',
    resetAsk: 'Akışın öğrendikleri sıfırlansın mı?',
    resetText:
      'Sevdiklerin, sevmediklerin ve gizlediğin maddeler unutulur; dağılım ilgi alanlarına göre yeniden başlar. Kitaplığın ve ilerlemen korunur.',
    resetConfirm: 'Sıfırla',
    wasReset: 'Akış, ilgi alanlarına göre yeniden başlıyor.',
  },

  clear: {
    title: 'Yerel verileri temizle',
    hint: 'Bu cihazda baştan başla',
    ask: 'Yerel veriler temizlensin mi?',
    text: 'Kitaplığın, ilerlemen, tekrarların, beğenilerin ve ayarların bu cihazdan kalıcı olarak silinir. Saklamak istiyorsan önce yedek al.',
    signsOut: 'Oturumun kapanır. Eşitlenmiş olanlar hesabında kalır.',
    confirm: 'Her şeyi sil',
    failed: 'Verilerin bir kısmı silinemedi. Yeniden dene.',
  },
};
