import { KINDS, type Row } from './rows';

/** Joins two versions of one row by the rule of its kind, on a device and on the server alike. */
export function mergeRows<R extends Row>(held: R | undefined, incoming: R): R {
  return held ? (KINDS[incoming.kind].merge(held, incoming) as R) : incoming;
}
