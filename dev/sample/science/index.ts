import type { Subject } from '../subject';
import { chemistry } from './chemistry';
import { mathematics } from './mathematics';
import { physics } from './physics';
import { pi } from './pi';
import { saturn } from './saturn';
import { space } from './space';
import { surveys } from './surveys';

export const science: Subject[] = [
  ...physics,
  ...chemistry,
  ...pi,
  ...mathematics,
  ...saturn,
  ...space,
  ...surveys,
];
