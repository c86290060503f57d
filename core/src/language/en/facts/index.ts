import type { FactRules } from '../../factRules';
import { dullCues } from './dullCues';
import { mildCues } from './mildCues';
import { roleOf } from './references';
import { limitingAside, rank, shorterForms, withoutOtherNames } from './shortening';
import { strongCues } from './strongCues';
import { isPerson, openingName, smallWords, synonyms } from './subject';
import { allegation, connectives, leansBack } from './unfit';

export const facts: FactRules = {
  cues: { ...strongCues, ...mildCues, ...dullCues },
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
