import { RULES } from '../language/languages';
import type { Card } from '../model/card';
import { withoutAsides } from './asides';
import { spaced } from './phrases';

type Lead = Pick<Card, 'lang' | 'title' | 'lead'>;

/** Whether a lead opens with a span of years, and names none since 1930. */
function isLongPast(lead: string): boolean {
  return (
    /^[^(]{0,80}\([^)]{0,200}\d{3}[^)]{0,40}[–-][^)]{0,40}\d{3}/.test(lead) &&
    !/19[3-9]\d|2\d{3}/.test(lead)
  );
}

/** A lead seldom tells which of the people in it are alive, so only the distant past is safe. */
export function mayAccuseTheLiving(sentence: string, { lang, lead }: Lead): boolean {
  return RULES[lang].facts.allegation(spaced(sentence)) && !isLongPast(lead);
}

/** Whether a person who may be alive is defined by a crime or a charge. No card could hide it. */
export function opensWithAllegation(firstSentence: string, card: Lead): boolean {
  if (!mayAccuseTheLiving(firstSentence, card)) return false;

  const { isPerson, hasDied } = RULES[card.lang].facts;
  const definition = withoutAsides(firstSentence, card.title);
  return isPerson(card.lead, definition) && !hasDied(card.lead, definition);
}
