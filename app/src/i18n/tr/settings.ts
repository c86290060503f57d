import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  language: 'Dil',
  languageHint:
    'Uygulamanın, yeni kartların ve aramanın dili. Kaydettiğin maddeler kendi dilinde kalır.',
  theme: 'Tema',
  themes: { light: 'Açık', dark: 'Koyu', system: 'Sistem' },
  questions: {
    title: 'Akışta sorular',
    hint: (cards) =>
      `Bekleyen tekrar varsa en çok ${cards} kartta bir sorulur. Geçersen bir şey kaybetmezsin.`,
    on: 'Sorulsun',
    off: 'Sorulmasın',
  },
  interests: 'İlgi alanları',
  tooFewInterests: 'En az üç alan seç',
  saveInterests: 'İlgi alanlarını kaydet',

  taste: {
    title: 'Akış tercihlerin',
    hint: 'Akışın senden öğrendikleri',
    intro:
      'Akış seni açtığın, okuduğun, kaydettiğin, paylaştığın, vakit ayırdığın ve atladığın kartlardan tanır. Bu bilgiler yalnızca cihazında işlenir.',
    mix: 'Kategori dağılımı',
    mixHint: 'On kartın sekizi bu oranlara göre seçilir. Kalan ikisi sürprizdir.',
    likes: {
      title: 'Daha çok',
      hint: 'İlgini çeken konular ve kelimeler. Çıkarmak istediğine dokun.',
      none: 'Henüz bir şey yok. Beğendiğin kartları aç ya da kaydet.',
    },
    dislikes: {
      title: 'Daha az',
      hint: 'Atladığın konular ve kelimeler. Çıkarmak istediğine dokun.',
      none: 'Henüz bir şey yok. Sık atladığın konular burada görünür.',
    },
    muted: {
      title: 'Gizlenenler',
      hint: 'Akışında gösterilmezler. Gizlemeyi kaldırmak için göz simgesine dokun.',
      none: '“İlgilenmiyorum” dediğin maddeler burada görünür.',
    },
    forget: (subject) => `Listeden çıkar: ${subject}`,
    forgotten: 'Listeden çıkarıldı',
    unmute: (title) => `Gizlemeyi kaldır: ${title}`,
    unmuted: 'Gizleme kaldırıldı',
    showMore: 'Daha fazla göster',
    reset: 'Tümünü sıfırla',
    resetAsk: 'Akışın öğrendikleri sıfırlansın\u00a0mı?',
    resetText:
      'Sevdiklerin, sevmediklerin ve gizlediğin maddeler unutulur; dağılım ilgi alanlarına göre yeniden belirlenir. Kitaplığın ve ilerlemen korunur.',
    resetConfirm: 'Sıfırla',
    wasReset: 'Akışın ilgi alanlarına göre sıfırlandı.',
  },

  clear: {
    title: 'Yerel verileri temizle',
    hint: 'Bu cihazda baştan başla',
    ask: 'Yerel veriler temizlensin\u00a0mi?',
    text: 'Kitaplığın, ilerlemen, günlük tekrarların, akış tercihlerin ve ayarların bu cihazdan kalıcı olarak silinir. Saklamak istiyorsan önce yedek al.',
    signsOut: 'Oturumun kapanır. Eşitlenmiş olanlar hesabında kalır.',
    confirm: 'Her şeyi sil',
    failed: 'Verilerin bir kısmı silinemedi. Yeniden dene.',
  },
};
