import type { Candidate, Card } from '../model/card';

const STUB_BYTES = 4000;

type Judged = Omit<Candidate, 'card'> & {
  card: Pick<Card, 'lang' | 'title' | 'description' | 'lead'>;
};

/** Whether an article may be put before a reader who did not ask for it. */
export function isFit({ card, bytes, disambiguation }: Judged): boolean {
  return !disambiguation && card.lead !== '' && (bytes === null || bytes >= STUB_BYTES);
}
