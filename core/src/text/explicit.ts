import { countTerms, searchable, terms } from './terms';

/** So many different terms in one lead are no longer a passing mention. */
const DWELLING_TERMS = 3;

/**
 * Whether a subject is sexually explicit, gory or a slur. The nearer a term is to saying what the subject
 * is, the more it counts: "Decapitation" is gory, and a queen who was beheaded is history.
 */
export function isExplicit(title: string, definition: string, lead: string): boolean {
  const name = searchable(title);
  if (
    name.match(terms('suggestive')) ||
    `${name}.${searchable(definition)}`.match(terms('explicit'))
  )
    return true;

  return countTerms(searchable(lead), terms('explicit'), terms('suggestive')) >= DWELLING_TERMS;
}
