import type { QuizRules } from '../../quizRules';
import { countries } from './countries';
import { definitions } from './definitions';
import { fields } from './fields';
import { grammar } from './grammar';
import { groups } from './groups';
import { kindExamples } from './kindExamples';
import { kindNouns, kindTitles } from './kindNouns';
import { names } from './names';
import { numbers } from './numbers';
import { terms } from './terms';

export const quiz: QuizRules = {
  kindNouns,
  get kindTitles() {
    return kindTitles();
  },
  kindExamples,
  fields,
  countries,
  groups,
  terms,
  names,
  get numbers() {
    return numbers();
  },
  definitions,
  grammar,
};
