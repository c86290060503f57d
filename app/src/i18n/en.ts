import { about } from './en/about';
import { account } from './en/account';
import { backup } from './en/backup';
import { common } from './en/common';
import { explore } from './en/explore';
import { feed } from './en/feed';
import { highlight } from './en/highlight';
import { library } from './en/library';
import { offline } from './en/offline';
import { onboarding } from './en/onboarding';
import { path } from './en/path';
import { picture } from './en/picture';
import { progress } from './en/progress';
import { quiz } from './en/quiz';
import { reader } from './en/reader';
import { search } from './en/search';
import { settings } from './en/settings';
import { share } from './en/share';

export const en = {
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

/** Turkish is typed against this, so a missing message fails to compile. */
export type Messages = typeof en;
