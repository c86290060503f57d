import * as v from 'valibot';
import type { Storage } from '../../../storage/storage';

/** Seventeen fit cards come with a request, so this is a third more than the feed needs. */
const REQUESTS_PER_CARD = 0.08;
/** A first pool for each category, and two requests to spare. */
const FIRST_CREDIT = 8;
const MOST_SAVED = 1.5;
const MOST_DEBT = -2;
const CARDS_PER_NEW_TOPIC = 3;

/** Paces the requests that make the feed better, as opposed to those that keep it going. */
export interface Allowance {
  cardShown(): void;
  mayTryTopic(): boolean;
  topicTried(): void;
  mayImprove(): boolean;
  spend(): void;
}

export function createAllowance(storage: Storage): Allowance {
  const record = storage.record('requestCredit', { version: 1, schema: v.number() });
  let credit = record.read() ?? FIRST_CREDIT;
  let sinceNewTopic = 0;

  function change(by: number): void {
    credit = Math.max(MOST_DEBT, credit + by);
    record.write(credit);
  }

  return {
    cardShown() {
      sinceNewTopic += 1;
      if (credit < MOST_SAVED) change(REQUESTS_PER_CARD);
    },
    mayTryTopic: () => sinceNewTopic >= CARDS_PER_NEW_TOPIC,
    topicTried() {
      sinceNewTopic = 0;
    },
    mayImprove: () => credit >= 1,
    spend: () => change(-1),
  };
}
