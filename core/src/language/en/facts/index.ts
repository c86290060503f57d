import type { FactRules } from '../../factRules';
import { dull } from './dull';
import { isPerson, openingName, roleOf, smallWords, synonyms } from './references';
import { limitingAside, rank, shorterForms, withoutOtherNames } from './shortening';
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
