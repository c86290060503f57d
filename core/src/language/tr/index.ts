import type { LanguageRules } from '../rules';
import { prose } from './prose';
import { screening } from './screening';
import { signposts } from './signposts';
import { taste } from './taste';

export const tr: LanguageRules = {
  prose,
  screening,
  signposts,
  taste,
};
