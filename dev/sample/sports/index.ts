import type { Subject } from '../subject';
import { ancientSports } from './ancientSports';
import { athletics } from './athletics';
import { champions } from './champions';
import { cycling } from './cycling';
import { racketSports } from './racketSports';
import { strategyGames } from './strategyGames';
import { surveys } from './surveys';
import { teamSports } from './teamSports';

export const sports: Subject[] = [
  ...ancientSports,
  ...athletics,
  ...champions,
  ...cycling,
  ...racketSports,
  ...strategyGames,
  ...teamSports,
  ...surveys,
];
