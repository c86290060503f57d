import type { Subject } from '../subject';
import { architecture } from './architecture';
import { foodAndDrink } from './foodAndDrink';
import { literature } from './literature';
import { music } from './music';
import { performingArts } from './performingArts';
import { philosophy } from './philosophy';
import { surveys } from './surveys';
import { visualArts } from './visualArts';

export const culture: Subject[] = [
  ...architecture,
  ...foodAndDrink,
  ...literature,
  ...music,
  ...performingArts,
  ...philosophy,
  ...visualArts,
  ...surveys,
];
