import type { Subject } from '../subject';
import { bicycle } from './bicycle';
import { computing } from './computing';
import { engineering } from './engineering';
import { inventions } from './inventions';
import { software } from './software';
import { surveys } from './surveys';
import { transistor } from './transistor';
import { transportation } from './transportation';

export const technology: Subject[] = [
  ...inventions,
  ...computing,
  ...transistor,
  ...engineering,
  ...software,
  ...bicycle,
  ...transportation,
  ...surveys,
];
