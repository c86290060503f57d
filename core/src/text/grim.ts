import type { CardText } from '../model/card';
import { searchable, terms } from './terms';

const GRIM = terms('grim');

/** Whether a line tells of an atrocity or a killing. */
export function isGrimLine(line: string): boolean {
  return searchable(line).search(GRIM) >= 0;
}

/** Whether a card is about an atrocity or a killing. */
export function isGrim({ title, description, hook }: CardText): boolean {
  return isGrimLine(`${title} ${description ?? ''} ${hook}`);
}
