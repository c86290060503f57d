import { searchable, terms } from './terms';

const EXPLICIT = terms('explicit');
const SUGGESTIVE = terms('suggestive');

/** So many different terms in one lead are no longer a passing mention. */
const DWELLING_TERMS = 3;

/**
 * Whether a subject is sexually explicit or gory. The nearer a term is to saying what the subject
 * is, the more it counts: "Decapitation" is gory, and a queen who was beheaded is history.
 * It takes case-folded text.
 */
export function isExplicit(title: string, definition: string, lead: string): boolean {
  const name = searchable(title);
  if (name.match(SUGGESTIVE) || `${name}.${searchable(definition)}`.match(EXPLICIT)) return true;

  const text = searchable(lead);
  const mentions = [...(text.match(EXPLICIT) ?? []), ...(text.match(SUGGESTIVE) ?? [])];

  // Forms of one word, such as "torture" and "tortured", are one term.
  const terms = new Set(mentions.map((mention) => mention.replace(/(\S{3})\S*/g, '$1')));
  return terms.size >= DWELLING_TERMS;
}
