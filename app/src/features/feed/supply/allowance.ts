import * as v from 'valibot';
import type { Storage } from '../../../storage/storage';

/** Seventeen fit cards come with a request, so this is about half as much again as is needed. */
const REQUESTS_PER_CARD = 0.085;
const MOST_CREDIT = 1 + REQUESTS_PER_CARD;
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
  let credit = record.read() ?? 0;
  let sinceNewTopic = 0;

  function change(by: number): void {
    credit = Math.max(MOST_DEBT, Math.min(MOST_CREDIT, credit + by));
    record.write(credit);
  }

  return {
    cardShown() {
      sinceNewTopic += 1;
      change(REQUESTS_PER_CARD);
    },
    mayTryTopic: () => sinceNewTopic >= CARDS_PER_NEW_TOPIC,
    topicTried() {
      sinceNewTopic = 0;
    },
    mayImprove: () => credit >= 1,
    spend: () => change(-1),
  };
}
