import { hashOf } from '../text/hash';
import { KINDS, ROW_KINDS } from './rows';

const withPatterns = (_key: string, value: unknown): unknown =>
  value instanceof RegExp ? value.source : value;

let tag: string | undefined;

/**
 * Names the rows that this release can read. A schema is plain data that lists its fields, choices
 * and limits, so the tag changes with any of them, and nobody has to remember to change it.
 */
export function formatsTag(): string {
  const schemas = ROW_KINDS.map((kind) => KINDS[kind].schema);
  return (tag ??= hashOf(JSON.stringify(schemas, withPatterns)).toString(36));
}
