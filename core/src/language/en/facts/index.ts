import type { FactRules } from '../../factRules';
import { dull } from './dull';
import { roleOf } from './references';
import { limitingAside, rank, shorterForms, withoutOtherNames } from './shortening';
import { isPerson, openingName, smallWords, synonyms } from './subject';
import { telling } from './telling';
import { allegation, connectives, leansBack } from './unfit';

export const facts: FactRules = {
  cues: { ...telling, ...dull },
  leansBack,
  allegation,
  connectives,
  rank,
  limitingAside,
  smallWords,
  synonyms,
  openingName,
  isPerson,
  roleOf,
  withoutOtherNames,
  shorterForms,
};
