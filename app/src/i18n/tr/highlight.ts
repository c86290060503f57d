import type { Messages } from '../en';

export const highlight: Messages['highlight'] = {
  removed: 'Vurgu kaldırıldı',
};
