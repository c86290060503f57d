import type { QuizRules } from '../../quizRules';
import { countries } from './countries';
import { definitions } from './definitions';
import { grammar } from './grammar';
import { groups } from './groups';
import { kindExamples } from './kindExamples';
import { kindNouns } from './kindNouns';
import { names } from './names';
import { numbers } from './numbers';

export const quiz: QuizRules = {
  kindNouns,
  kindExamples,
  countries,
  groups,
  names,
  numbers,
  definitions,
  grammar,
};
