import type { CardText } from '../model/card';
import { countTerms, searchable, terms } from './terms';

/** So many different terms show that a lead dwells on it. */
const DWELLING_TERMS = 2;

/** Whether a line tells of an atrocity or a killing. */
export function isGrimLine(line: string): boolean {
  return searchable(line).search(terms('grim')) >= 0;
}

/** Whether a card is about an atrocity or a killing. */
export function isGrim({ title, description, hook, lead }: CardText): boolean {
  return (
    isGrimLine(`${title} ${description ?? ''} ${hook}`) ||
    countTerms(searchable(lead), terms('grim')) >= DWELLING_TERMS
  );
}
