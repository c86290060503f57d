import type { Language } from '../model/language';
import { paths as en } from './en/paths';
import type { PathRules } from './pathRules';
import { paths as tr } from './tr/paths';

/** Apart from `RULES`, so that a launch builds none of them. */
export const PATH_RULES: Record<Language, PathRules> = { en, tr };
