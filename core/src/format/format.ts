import * as v from 'valibot';

/** Makes a value of one version from a value of the version before. It throws on anything else. */
type Upgrade = (older: unknown) => unknown;

/** The shape of something that is stored: on a device, in a backup or on the server. */
export interface Format<T, Version extends number = number> {
  version: Version;
  schema: v.GenericSchema<unknown, T>;
  /** A step for each version after the first, under the number of the version that it makes. */
  upgrades?: Readonly<Record<number, Upgrade>>;
}

/** `field` leads to the first value that is wrong, such as `card.title`. */
export type Unreadable = { outcome: 'newer' } | { outcome: 'damaged'; field?: string };
export type Reading<T> = { outcome: 'read'; value: T } | Unreadable;

const NEWER = 'written by a later release';
const NO_UPGRADE = 'cannot be upgraded';

/** An upgrade step that names the fields it reads. Its result keeps the others. */
export function upgradeOf<const Entries extends v.ObjectEntries>(
  entries: Entries,
  change: (older: v.InferOutput<v.ObjectSchema<Entries, undefined>>) => object,
): Upgrade {
  const schema = v.object(entries);
  return (older) => ({ ...(older as object), ...change(v.parse(schema, older)) });
}

function upgraded(format: Format<unknown>, version: unknown, stored: unknown): Reading<unknown> {
  if (typeof version !== 'number') return { outcome: 'damaged', field: 'version' };
  if (version > format.version) return { outcome: 'newer' };

  let value = stored;
  for (let reached = version; reached < format.version; reached++) {
    const step = format.upgrades?.[reached + 1];
    if (!step) return { outcome: 'damaged', field: 'version' };
    try {
      value = step(value);
    } catch {
      return { outcome: 'damaged' };
    }
  }
  return { outcome: 'read', value };
}

/** Validates a value of the current version, or one that is `selfVersioned`. */
export function readValue<T>(schema: v.GenericSchema<unknown, T>, value: unknown): Reading<T> {
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  if (parsed.success) return { outcome: 'read', value: parsed.output };

  const [issue] = parsed.issues;
  if (issue.message === NEWER) return { outcome: 'newer' };
  return { outcome: 'damaged', field: v.getDotPath(issue) ?? undefined };
}

/** Brings what was stored under `version` up to date, and validates it. */
export function readFormat<T>(format: Format<T>, version: unknown, stored: unknown): Reading<T> {
  const current = upgraded(format, version, stored);
  return current.outcome === 'read' ? readValue(format.schema, current.value) : current;
}

/** The first version goes unsaid. From the second on, the compiler asks every maker to state it. */
type Versioned<T, Version extends number> = Version extends 1 ? T : T & { version: Version };

/**
 * The schema of an object that carries its own version, and is upgraded wherever it is found. What
 * contains it keeps its version when this format changes.
 */
export function selfVersioned<T extends object, const Version extends number>(
  format: Format<T, Version>,
): v.GenericSchema<unknown, Versioned<T, Version>> {
  const { version, schema } = format;

  return v.pipe(
    v.unknown(),
    v.metadata({ version }),
    v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
      const stated = (value as { version?: unknown } | null | undefined)?.version ?? 1;
      const current = upgraded(format, stated, value);
      if (current.outcome === 'read') return current.value;

      addIssue({ message: current.outcome === 'newer' ? NEWER : NO_UPGRADE });
      return NEVER;
    }),
    schema,
    v.transform(
      (value) => (version === 1 ? value : { ...value, version }) as Versioned<T, Version>,
    ),
  );
}
