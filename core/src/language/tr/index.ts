import type { LanguageRules } from '../rules';
import { lettersAfter } from './alphabet';
import { facts } from './facts/index';
import { prose } from './prose';
import { screening } from './screening';
import { search } from './search';
import { signposts } from './signposts';
import { sources } from './sources';
import { taste } from './taste';

export const tr: LanguageRules = {
  facts,
  lettersAfter,
  prose,
  screening,
  search,
  signposts,
  sources,
  taste,
};
