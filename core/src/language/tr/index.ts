import type { LanguageRules } from '../rules';
import { lettersAfter } from './alphabet';
import { facts } from './facts/index';
import { paths } from './paths';
import { prose } from './prose';
import { quiz } from './quiz/index';
import { screening } from './screening';
import { search } from './search';
import { signposts } from './signposts';
import { sources } from './sources';
import { taste } from './taste';

export const tr: LanguageRules = {
  facts,
  paths,
  lettersAfter,
  prose,
  quiz,
  screening,
  search,
  signposts,
  sources,
  taste,
};
