import type * as v from 'valibot';
import { readFormat, readValue, type Reading } from '../format/format';
import { highlightIdOf } from '../highlight/highlight';
import { KINDS, type Row, type RowKind, type RowOf } from '../sync/rows';
import { foldCase } from '../text/fold';
import { HEAD_FIELDS, HEADER, headFormat, REQUIRED_SECTIONS, type BackupHead } from './format';
import { CutShort, fieldsOf, itemsOf, parseSpan, type Span } from './jsonSpans';
import { keyedSchema, SECTIONS, type BackedUpName, type Keyed } from './sections';

export type BackupFault = 'empty' | 'not_backup' | 'cut' | 'newer' | 'damaged';

/** A file that has been checked whole. Its items are parsed again as they are needed, and never all held at once. */
export interface CheckedBackup extends BackupHead {
  /** By section. */
  counts: Partial<Record<string, number>>;
  rows<K extends RowKind>(kind: K): Iterable<RowOf<K>>;
  values(name: BackedUpName): Iterable<Keyed>;
}

/** `field` leads to the first value that is wrong, such as `saved.3.card.title`. */
interface Verdict {
  refusal: BackupFault;
  field?: string;
}

class Refused extends Error {
  readonly verdict: Verdict;

  constructor(refusal: BackupFault, field?: string) {
    super(refusal);
    this.verdict = { refusal, field };
  }
}

function valueOf<T>(reading: Reading<T>, place?: string): T {
  if (reading.outcome === 'read') return reading.value;
  if (reading.outcome === 'newer') throw new Refused('newer');
  throw new Refused('damaged', [place, reading.field].filter(Boolean).join('.') || undefined);
}

const KNOWN_FIELDS = new Set([...Object.keys(HEADER), ...HEAD_FIELDS, ...SECTIONS.keys()]);

function isLive({ deleted, ended }: { deleted?: boolean; ended?: boolean }): boolean {
  return !deleted && !ended;
}

/** Several rows may make one highlight, or one list. */
function identityOf(item: object): string {
  const row = item as Row;
  if (row.kind === 'highlight') return highlightIdOf(row.id);
  return row.kind === 'list' && !row.deleted ? foldCase(row.name) : row.id;
}

/** How many things the items of one section make for the reader. Removed and ended ones make none. */
export function countThings(items: Iterable<object>): number {
  const identities = new Set<string>();
  for (const item of items) if (isLive(item)) identities.add(identityOf(item));
  return identities.size;
}

function openBackup(text: string): CheckedBackup {
  const spans = new Map<string, Span>();
  let hasLaterSection = false;

  for (const [name, span] of fieldsOf(text)) {
    if (spans.has(name)) throw new Refused('damaged', name);
    if (KNOWN_FIELDS.has(name)) spans.set(name, span);
    else hasLaterSection ||= /^\[\s*\{/.test(text.slice(span.start, span.end));
  }

  function parsed(place: string, span = spans.get(place)): unknown {
    try {
      return span && parseSpan(text, span);
    } catch {
      throw new Refused('damaged', place);
    }
  }

  function* items<T>(section: string, schema: v.GenericSchema<unknown, T>): Generator<T> {
    const list = spans.get(section);
    if (list ? text[list.start] !== '[' : REQUIRED_SECTIONS.includes(section))
      throw new Refused('damaged', section);

    let index = 0;
    for (const span of list ? itemsOf(text, list) : []) {
      const place = `${section}.${index++}`;
      yield valueOf(readValue(schema, parsed(place, span)), place);
    }
  }

  if (parsed('format') !== HEADER.format) throw new Refused('not_backup');
  if (hasLaterSection) throw new Refused('newer');

  const fields = Object.fromEntries(HEAD_FIELDS.map((name) => [name, parsed(name)]));
  const head = valueOf(readFormat(headFormat, parsed('version'), fields));

  const counts: CheckedBackup['counts'] = {};
  for (const [section, schema] of SECTIONS) counts[section] = countThings(items(section, schema));

  return {
    ...head,
    counts,
    rows: (kind) => items(KINDS[kind].table, KINDS[kind].schema) as Iterable<RowOf<typeof kind>>,
    values: (name) => items(name, keyedSchema(name)),
  };
}

/** All of a file or none of it: one bad row refuses the whole. */
export function readBackup(file: string): { backup: CheckedBackup } | Verdict {
  // A byte-order mark counts as white space here, but not in JSON.
  const text = file.trim();
  if (text === '') return { refusal: 'empty' };
  if (JSON.stringify(HEADER).slice(0, -1).startsWith(text)) return { refusal: 'cut' };
  if (!text.includes(HEADER.format)) return { refusal: 'not_backup' };

  try {
    return { backup: openBackup(text) };
  } catch (error) {
    if (error instanceof Refused) return error.verdict;
    return { refusal: error instanceof CutShort ? 'cut' : 'damaged' };
  }
}
