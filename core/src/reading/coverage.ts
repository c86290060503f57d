import * as v from 'valibot';

const PARTS = 100;
/** Shares come from sums of fractions, which can fall a hair short. */
const ROUNDING = 1e-6;

/** Which hundredths of an article's body were read: a "1" or a "0" for each. */
export const coverageSchema = v.pipe(v.string(), v.length(PARTS), v.regex(/^[01]*$/));

export type Coverage = v.InferOutput<typeof coverageSchema>;

export const UNREAD: Coverage = '0'.repeat(PARTS);

/** Adds the stretch between two shares of the body. */
export function covering(coverage: Coverage, from: number, to: number): Coverage {
  const start = Math.floor(from * PARTS + ROUNDING);
  const end = Math.min(Math.floor(to * PARTS + ROUNDING), PARTS);
  if (end <= start) return coverage;

  return coverage.slice(0, start) + '1'.repeat(end - start) + coverage.slice(end);
}

export function joinCoverage(a: Coverage, b: Coverage): Coverage {
  return a.replace(/0/g, (_unread, part: number) => b.charAt(part));
}

export function shareRead(coverage: Coverage): number {
  return coverage.replaceAll('0', '').length / PARTS;
}
