import { TEXT_LICENCE } from '@learning-feed/core/model/licence';
import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Hakkında',
  hint: 'Gizlilik, lisanslar ve sürüm',
  version: (version) => `Sürüm ${version}`,
  independence:
    'Vikipedi için bağımsız bir okuma uygulaması. Vikipedi markasının sahibi olan Wikimedia Vakfı tarafından geliştirilmemiş ve onaylanmamıştır.',

  privacy: {
    title: 'Hangi veriler nereye gider?',
    hint: 'Reklam, kullanım analizi ya da takip yok.',
    wikipedia: {
      title: "Vikipedi'ye",
      text: 'Aramaların iletilir. Açtığın, önizlediğin ya da kaydettiğin maddeler, rotalarının adımları ve gördüğün ya da paylaştığın görseller oradan indirilir. Kartlar “uzay” gibi genel konu adlarıyla aranır; sevdiğin konular daha sık sorgulanır. Her site gibi Vikipedi de IP adresini görür.',
    },
    account: {
      title: 'Yalnızca giriş yaparsan, hesap sunucusuna',
      text: 'E-posta adresin ve dilin, kaydettiğin maddeler, listelerin, vurguların ve notların, son okudukların, onlarda kaldığın yer, süren tekrarların ile sonuçları ve günlük ilerlemen iletilir. Bu sunucu da IP adresini görür. Hesabını silersen içindekiler de silinir.',
    },
    yours: {
      title: 'Senin seçtiğin yere',
      text: 'Paylaştığın kartlar, alıntılar ve bağlantılar ile dışa aktardığın yedekler, listeler ve vurgular. Dışa aktarılan dosyalar notlarını da içerir ve şifrelenmez.',
    },
    kept: {
      title: 'Hiçbir sunucuya gitmeyenler',
      text: 'Kategori dağılımın, öğrenilen kelimeler, gizlediğin maddeler, aklında kalanların listesi ve bir kartta geçirdiğin süre.',
    },
  },

  licences: {
    title: 'Lisanslar',
    articles: {
      title: 'Maddeler',
      text: `Vikipedi katılımcıları tarafından yazılmıştır ve ${TEXT_LICENCE.name} lisansıyla kullanılır. Kartlar ve sorular bu metinlerden kısaltılmıştır ve aynı lisansa tabidir. Her maddede özgün sayfanın bağlantısı bulunur; yazarlar o sayfanın geçmişinde listelenir.`,
    },
    pictures: {
      title: 'Görseller',
      text: 'Her görselin eser sahibi ve lisansı ayrıdır; görseli açınca görebilirsin.',
    },
    app: { title: 'Bu uygulama', text: 'MIT lisanslı, açık kaynaklı bir yazılımdır.' },
    libraries: 'Açık kaynaklı kütüphaneler',
  },
};
