import type { Messages } from './en';
import { about } from './tr/about';
import { account } from './tr/account';
import { backup } from './tr/backup';
import { common } from './tr/common';
import { explore } from './tr/explore';
import { feed } from './tr/feed';
import { highlight } from './tr/highlight';
import { library } from './tr/library';
import { offline } from './tr/offline';
import { onboarding } from './tr/onboarding';
import { path } from './tr/path';
import { picture } from './tr/picture';
import { progress } from './tr/progress';
import { quiz } from './tr/quiz';
import { reader } from './tr/reader';
import { search } from './tr/search';
import { settings } from './tr/settings';
import { share } from './tr/share';

export const tr: Messages = {
  about,
  account,
  backup,
  common,
  explore,
  feed,
  highlight,
  library,
  offline,
  onboarding,
  path,
  picture,
  progress,
  quiz,
  reader,
  search,
  settings,
  share,
};
