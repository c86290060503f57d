import type { Subject } from '../subject';
import { anatolia } from './anatolia';
import { environment } from './environment';
import { extremePlaces } from './extremePlaces';
import { geology } from './geology';
import { landLife } from './landLife';
import { molluscs } from './molluscs';
import { seaLife } from './seaLife';
import { surveys } from './surveys';

export const nature: Subject[] = [
  ...anatolia,
  ...environment,
  ...extremePlaces,
  ...geology,
  ...landLife,
  ...molluscs,
  ...seaLife,
  ...surveys,
];
