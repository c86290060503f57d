import type { Topic } from '../model/topic';
import { isFitLine } from '../text/fit';
import { searchable, terms } from '../text/terms';

const PICTURED = terms('pictured');

/** The topics whose pictures may show a naked, wounded or dead body. */
const BODY_TOPICS: readonly Topic[] = [
  'biology',
  'history',
  'military-and-warfare',
  'visual-arts',
  'performing-arts',
];

/** Whether a picture's categories are worth a request. They are wherever the topic is unknown. */
export function needsLookup(topic: Topic | null): boolean {
  return topic === null || BODY_TOPICS.includes(topic);
}

/** Whether a picture may be shown unasked, going by its file's name or by its categories. */
export function isFitPicture(words: string): boolean {
  return isFitLine(words) && searchable(words).search(PICTURED) < 0;
}
