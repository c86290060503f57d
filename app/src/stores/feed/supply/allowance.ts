import * as v from 'valibot';
import type { Storage } from '../../../storage/storage';

/**
 * The credit that each card shown earns. Keeping the feed going takes about 0.06 of a request a card,
 * and the total has to stay under 0.1 with the first try of each topic, which takes no credit.
 */
const REQUESTS_PER_CARD = { whole: 0.076, filtered: 0.09 };
/** A first pool for each category, and two requests to spare. */
const FIRST_CREDIT = 8;
const MOST_SAVED = 1.5;
const MOST_DEBT = -2;
const CARDS_PER_NEW_TOPIC = 3;

/** Paces the requests that make the feed better, as opposed to those that keep it going. */
export interface Allowance {
  cardShown(isFiltered: boolean): void;
  mayTryTopic(): boolean;
  topicTried(): void;
  mayImprove(): boolean;
  spend(): void;
}

export function createAllowance(storage: Storage): Allowance {
  const record = storage.record('requestCredit', {
    owner: 'device',
    version: 1,
    schema: v.number(),
  });
  let credit = record.read() ?? FIRST_CREDIT;
  let sinceNewTopic = 0;

  function change(by: number): void {
    credit = Math.max(MOST_DEBT, credit + by);
    record.write(credit);
  }

  return {
    cardShown(isFiltered) {
      sinceNewTopic += 1;
      if (credit < MOST_SAVED) change(REQUESTS_PER_CARD[isFiltered ? 'filtered' : 'whole']);
    },
    mayTryTopic: () => sinceNewTopic >= CARDS_PER_NEW_TOPIC,
    topicTried() {
      sinceNewTopic = 0;
    },
    mayImprove: () => credit >= 1,
    spend: () => change(-1),
  };
}
