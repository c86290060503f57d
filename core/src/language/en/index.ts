import type { LanguageRules } from '../rules';
import { facts } from './facts/index';
import { prose } from './prose';
import { screening } from './screening';
import { search } from './search';
import { signposts } from './signposts';
import { sources } from './sources';
import { taste } from './taste';

export const en: LanguageRules = {
  facts,
  lettersAfter: {},
  prose,
  screening,
  search,
  signposts,
  sources,
  taste,
};
