import { MAX_INTERESTS } from '@learning-feed/core/model/settings';
import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {
  welcome: 'Her kaydırmada yeni bir bilgi',
  promise: 'Sana özel bir Vikipedi akışı.\nReklam yok, takip yok.',
  example: {
    title: 'Satürn',
    hook: "Satürn, Güneş'e en yakın altıncı gezegendir.",
    fact: "Güneş Sistemi'nde yoğunluğu sudan az olan tek gezegendir.",
  },
  haveBackup: 'Yedeğim var',
  language: 'Dil',
  curious: 'Neleri merak ediyorsun?',
  pick: 'En az üç, en çok beş alan seç. Akışın zamanla seni tanır.',
  selected: (count) =>
    count === MAX_INTERESTS ? `${count} alan seçildi, sınıra ulaştın` : `${count} alan seçildi`,
};
