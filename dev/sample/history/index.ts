import type { Subject } from '../subject';
import { ancientWarfare } from './ancientWarfare';
import { antiquity } from './antiquity';
import { gobekliTepe } from './gobekliTepe';
import { laterWarfare } from './laterWarfare';
import { middleAges } from './middleAges';
import { modernEra } from './modernEra';
import { silkRoad } from './silkRoad';
import { surveys } from './surveys';

export const history: Subject[] = [
  ...gobekliTepe,
  ...antiquity,
  ...silkRoad,
  ...middleAges,
  ...modernEra,
  ...ancientWarfare,
  ...laterWarfare,
  ...surveys,
];
