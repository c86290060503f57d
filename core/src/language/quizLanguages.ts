import type { Language } from '../model/language';
import { quiz as en } from './en/quiz/index';
import type { QuizRules } from './quizRules';
import { quiz as tr } from './tr/quiz/index';

/** Apart from `RULES`, so that a launch builds none of them. */
export const QUIZ_RULES: Record<Language, QuizRules> = { en, tr };
