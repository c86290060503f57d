import { MAX_INTERESTS } from '@learning-feed/core/model/settings';
import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {
  welcome: 'Her kaydırışta yeni bir şey öğren',
  promise: 'Merakına göre şekillenen bir Vikipedi akışı. Reklam yok, takip yok.',
  language: 'Dil',
  curious: 'Neleri merak ediyorsun?',
  pick: 'Üç ila beş alan seç. Gerisini akışın öğrenir.',
  selected: (count) =>
    count === MAX_INTERESTS
      ? `${count} alan seçildi, daha fazlası seçilemez`
      : `${count} alan seçildi`,
};
