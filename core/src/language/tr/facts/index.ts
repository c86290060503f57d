import type { FactRules } from '../../factRules';
import { dullCues } from './dullCues';
import { legacyCues } from './legacyCues';
import { pointsElsewhere } from './pointers';
import { rankCues } from './rankCues';
import { roleOf } from './references';
import { limitingAside, rank, shorterForms, withoutOtherNames } from './shortening';
import { standingCues } from './standingCues';
import { hasDied, isPerson, kind, openingName, smallWords, synonyms } from './subject';
import { surpriseCues } from './surpriseCues';
import { allegation, connectives, leansBack } from './unfit';

export const facts: FactRules = {
  cues: { ...rankCues, ...surpriseCues, ...legacyCues, ...standingCues, ...dullCues },
  leansBack,
  allegation,
  connectives,
  rank,
  limitingAside,
  smallWords,
  synonyms,
  openingName,
  kind,
  isPerson,
  hasDied,
  roleOf,
  pointsElsewhere,
  withoutOtherNames,
  shorterForms,
};
