import type { Candidate, Card } from '../model/card';
import { opensWithAllegation } from './allegations';
import { isExplicit } from './explicit';
import { foldCase } from './fold';
import { withoutHatnotes } from './hatnotes';
import { sentencesOf } from './sentences';
import { isSignpost } from './signposts';

const STUB_BYTES = 4000;
const STUB_LEAD_LENGTH = 200;

/** Lines of the form "Name – what it is". */
const TWO_ENTRIES = /^(?:[^\n.(\d]{1,50} [–—-] .*(?:\n|$)){2}/;

type Judged = Omit<Candidate, 'card'> & {
  card: Pick<Card, 'lang' | 'title' | 'description' | 'lead'>;
};

/** Whether there is prose, and not just the title again, a line above a list, or a list's items. */
function hasProse(text: string, title: string): boolean {
  if (!/\p{L}/u.test(text) || text === title || TWO_ENTRIES.test(text)) return false;
  return /[.!?…]["”’')]?$|\p{Ll}{3}\. /mu.test(text) || !/\n|:$/.test(text);
}

/** The best guess for a random page, which comes without its length and is a stub more often than not. */
export function opensLikeStub({ lead, lang }: Pick<Card, 'lead' | 'lang'>): boolean {
  return lead.length < STUB_LEAD_LENGTH || sentencesOf(lead.replaceAll('\n', ' '), lang).length < 2;
}

/** Whether an article may be put before a reader who did not ask for it. */
export function isFit({ card, bytes, disambiguation, unreviewed }: Judged): boolean {
  if (disambiguation || unreviewed || (bytes !== null && bytes < STUB_BYTES)) return false;

  const text = withoutHatnotes(card.lead, card.lang);
  if (!hasProse(text, card.title)) return false;

  const [paragraph = ''] = text.split('\n', 1);
  const [firstSentence = ''] = sentencesOf(paragraph, card.lang);
  const page = {
    title: foldCase(card.title),
    description: foldCase(card.description ?? ''),
    firstSentence: foldCase(firstSentence),
    lead: foldCase(text),
  };

  return (
    !isSignpost(page, card.lang) &&
    !opensWithAllegation(firstSentence, card) &&
    !isExplicit(page.title, `${page.description} ${page.firstSentence}`, page.lead)
  );
}

/** Whether a line that stands by itself, such as a fact or an event, may be shown unasked. */
export function isFitLine(line: string): boolean {
  return !isExplicit(line, '', '');
}
