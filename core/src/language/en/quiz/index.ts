import type { QuizRules } from '../../quizRules';
import { countries } from './countries';
import { definitions } from './definitions';
import { fields } from './fields';
import { grammar } from './grammar';
import { groups } from './groups';
import { kindExamples } from './kindExamples';
import { kindNouns } from './kindNouns';
import { names } from './names';
import { numbers } from './numbers';

export const quiz: QuizRules = {
  kindNouns,
  kindExamples,
  fields,
  countries,
  groups,
  names,
  numbers,
  definitions,
  grammar,
};
