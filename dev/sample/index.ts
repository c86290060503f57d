import { culture } from './culture';
import { history } from './history';
import { nature } from './nature';
import { science } from './science';
import { sports } from './sports';
import type { Subject } from './subject';
import { technology } from './technology';

export const SUBJECTS: readonly Subject[] = [
  science,
  technology,
  history,
  culture,
  nature,
  sports,
].flat();
