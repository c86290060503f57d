import * as v from 'valibot';
import { KINDS, ROW_KINDS } from '../sync/rows';
import type { BackedUp } from './backedUp';
import * as registry from './registry';

export type BackedUpName = keyof typeof registry;
export type ValueOf<N extends BackedUpName> = v.InferOutput<(typeof registry)[N]['schema']>;

export const BACKED_UP_NAMES = Object.keys(registry) as BackedUpName[];

/** The registry, for code that treats all tables alike. Hand a table only its own values. */
export const BACKED_UP: Record<BackedUpName, BackedUp<unknown>> = registry;

const LONGEST_ID = 500;

/** A value of a backed-up table, with its key. */
export interface Keyed {
  id: string;
  value: unknown;
}

export function inFile(name: BackedUpName, keyed: Keyed): unknown {
  return BACKED_UP[name].idOf ? keyed.value : keyed;
}

/** Reads what `inFile` wrote. */
export function keyedSchema(name: BackedUpName): v.GenericSchema<unknown, Keyed> {
  const { schema, idOf } = BACKED_UP[name];
  const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LONGEST_ID));
  if (!idOf) return v.object({ id, value: schema });

  return v.pipe(
    schema,
    v.transform((value) => ({ id: idOf(value), value })),
  );
}

/** Every list that a file may hold, with the schema of one item. */
export const SECTIONS = new Map<string, v.GenericSchema<unknown, object>>([
  ...ROW_KINDS.map((kind) => [KINDS[kind].table, KINDS[kind].schema] as const),
  ...BACKED_UP_NAMES.map((name) => [name, keyedSchema(name)] as const),
]);
