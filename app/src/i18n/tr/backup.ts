import { BACKUP_BYTES, MEGABYTE } from '@learning-feed/core/backup/limits';
import type { Messages } from '../en';
import { common } from './common';

export const backup: Messages['backup'] = {
  title: 'Yedekleme',
  hint: 'Kitaplığın, ilerlemen, günlük tekrarların, akış tercihlerin ve ayarların tek dosyada: ister sakla, ister yeni telefonuna taşı.',
  export: 'Dışa aktar',
  import: 'İçe aktar',
  exported: 'Yedek dışa aktarıldı',

  ask: 'Yedek içe aktarılsın\u00a0mı?',
  madeOn: (date) =>
    new Date(date).toLocaleDateString('tr-TR', {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
  holds: {
    saved: 'Kaydedilen maddeler',
    lists: 'Listeler',
    highlights: 'Vurgular',
    recent: 'Son okunanlar',
    days: 'Kayıtlı günler',
    reviews: 'Günlük tekrardaki maddeler',
    paths: 'Rotalar',
    muted: 'Gizlenen maddeler',
  },
  effect:
    'Bunlar cihazdakilerle birleştirilir; hiçbir şey silinmez. Ayarların ve akış tercihlerin yedektekilerle değiştirilir.',
  confirm: 'Yedeği içe aktar',
  imported: 'Yedek içe aktarıldı',
  skipped: {
    why: {
      saved: (count) =>
        `Yedekteki ${common.number(count)} maddeyi sonradan kaydettiklerinden kaldırdığın için geri eklemedik.`,
      list: (count) =>
        `Yedekteki ${common.number(count)} listeyi sonradan sildiğin için geri eklemedik.`,
      highlight: (count) =>
        `Yedekteki ${common.number(count)} vurguyu sonradan kaldırdığın için geri eklemedik.`,
    },
    restore: (count) => (count === 1 ? 'Geri ekle' : 'Hepsini geri ekle'),
    decline: 'Böyle kalsın',
    restored: 'Yedekten geri eklendi',
  },

  wrongField: (field) => `İlk hatalı değer: ${field}`,
  understood: 'Tamam',
  problems: {
    empty: {
      title: 'Bu dosya boş',
      advice: 'Verilerine dokunulmadı. Dosyayı yeniden kopyala ya da yeni bir yedek al.',
    },
    not_backup: {
      title: 'Bu bir Learning Feed yedeği değil',
      advice: 'Verilerine dokunulmadı. Adı “learning-feed” ile başlayan bir .json dosyası seç.',
    },
    cut: {
      title: 'Bu yedek eksik',
      advice: 'Verilerine dokunulmadı. Dosyanın tamamını indirip ya da kopyalayıp yeniden dene.',
    },
    damaged: {
      title: 'Bu yedek bozulmuş',
      advice:
        'Verilerine dokunulmadı. Dosyayı dışa aktarıldığı hâliyle kullan ya da yeni bir yedek al.',
    },
    newer: {
      title: 'Bu yedek daha yeni bir sürüme ait',
      advice: 'Verilerine dokunulmadı. Uygulamayı güncelleyip yeniden dene.',
    },
    too_large: {
      title: 'Bu dosya çok büyük',
      advice: `Verilerine dokunulmadı. Bir yedek en çok ${BACKUP_BYTES.read / MEGABYTE} MB olabilir; doğru dosyayı seçtiğinden emin ol.`,
    },
    pick_failed: {
      title: 'Dosya okunamadı',
      advice: 'Verilerine dokunulmadı. Dosya buluttaysa önce cihazına indir.',
    },
    import_failed: {
      title: 'İçe aktarma tamamlanamadı',
      advice: 'Cihazında yer açıp dosyayı yeniden içe aktar. Hiçbir şey iki kez sayılmaz.',
    },
    too_much: {
      title: 'Verilerin tek yedeğe sığmıyor',
      advice: `Bir yedek en çok ${BACKUP_BYTES.written / MEGABYTE} MB veri alır. Kaydettiğin maddelerin bir kısmını kaldırıp yeniden dene.`,
    },
    export_failed: {
      title: 'Yedek kaydedilemedi',
      advice: 'Yer açıp ya da başka bir konum seçip yeniden dene.',
    },
  },
};
