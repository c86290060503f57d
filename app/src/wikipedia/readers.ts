// What reads Wikipedia's replies. A launch shows stored cards, so it does without this.
export { warmUpSteps } from '@learning-feed/core/feed/warmUp';
export {
  readCandidates,
  readCategories,
  readCredit,
  readSearch,
  readTopics,
} from './actionReplies';
export { pickReaders } from './pickReplies';
export { readFiles, readListedPictures } from './pictureReplies';
export { readSummary } from './restReplies';
export { readExisting, readLanguageLink, readTitle } from './titleReplies';
