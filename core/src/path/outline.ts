import type { Block } from '../article/model';
import { sum } from '../model/numbers';
import type { Subject } from './generic';
import { inTeachingOrder } from './order';
import { PATH_LENGTH } from './path';
import { isRunningText, isTeaching, sectionsOf } from './sections';
import { PUT_FORWARD, stressedIn, type Stressed } from './stress';

/** With fewer characters of text, or fewer articles put forward, a path would be guesswork. */
const LEAST = { text: 900, putForward: 4 };

/** What an article leads to, the most stressed first. Null where it is too thin for a path. */
export function outlineOf(blocks: readonly Block[], subject: Subject): Stressed[] | null {
  const sections = sectionsOf(blocks, subject.lang);
  const text = sections.filter(isTeaching).flatMap((each) => each.blocks.filter(isRunningText));
  if (sum(text.map(({ length }) => length)) < LEAST.text) return null;

  const outline = stressedIn(sections, subject);
  const putForward = outline.filter(({ score }) => score >= PUT_FORWARD);
  return putForward.length < LEAST.putForward ? null : outline;
}

/** The path that an outline gives before anything is known of its articles. */
export function plannedTitles(subject: Subject, outline: readonly Stressed[]): string[] {
  return [subject, ...inTeachingOrder(outline.slice(0, PATH_LENGTH - 1))].map(({ title }) => title);
}
