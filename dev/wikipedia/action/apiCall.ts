import { clamp } from '@learning-feed/core/model/numbers';
import type { Content, WikiPage } from '../content';
import type { Edition } from '../edition';

export type Json = Record<string, unknown>;

const MOST_VALUES = 50;

/** A refusal by the Action API, which sends it under HTTP 200. */
export class ApiError extends Error {
  readonly code: string;

  constructor(code: string, info: string) {
    super(info);
    this.code = code;
  }

  reply(): Json {
    return { error: { code: this.code, info: this.message }, servedby: 'stand-in' };
  }
}

/** One request to the Action API, and what its modules add to the reply besides pages. */
export interface ApiCall {
  params: URLSearchParams;
  edition: Edition;
  content: Content;
  /** Draws at random, unless the CDN would still hold an earlier draw for this URL. */
  cached(draw: () => WikiPage[]): WikiPage[];
  random(): number;
  warnings: Record<string, { warnings: string }>;
  continuation: Json;
  query: Json;
}

export function warn({ warnings }: ApiCall, module: string, text: string): void {
  const earlier = warnings[module]?.warnings;
  warnings[module] = { warnings: earlier ? `${earlier}\n${text}` : text };
}

export function required({ params }: ApiCall, name: string): string {
  const value = params.get(name);
  if (!value) throw new ApiError('missingparam', `The "${name}" parameter must be set.`);
  return value.normalize('NFC');
}

export function values({ params }: ApiCall, name: string, fallback = ''): string[] {
  const all = (params.get(name) ?? fallback).split('|').filter((value) => value !== '');
  if (all.length > MOST_VALUES) {
    const info = `Too many values supplied for parameter "${name}". The limit is ${MOST_VALUES}.`;
    throw new ApiError('toomanyvalues', info);
  }
  return [...new Set(all)];
}

export function toInteger(name: string, value: string): number {
  if (/^[-+]?\d+$/.test(value)) return Number(value);
  throw new ApiError('badinteger', `Invalid value "${value}" for integer parameter "${name}".`);
}

export function integer({ params }: ApiCall, name: string, fallback: number): number {
  const value = params.get(name);
  return value === null ? fallback : toInteger(name, value);
}

/** A number out of range is no error: it is clamped, with a warning. */
export function limit(
  call: ApiCall,
  name: string,
  { module, fallback, most }: { module: string; fallback: number; most: number },
): number {
  const asked = call.params.get(name) === 'max' ? most : integer(call, name, fallback);
  const granted = clamp(asked, 1, most);
  if (granted !== asked) {
    warn(
      call,
      module,
      `The value "${asked}" for parameter "${name}" must be between 1 and ${most}.`,
    );
  }
  return granted;
}

export function unrecognized(name: string, value: string): string {
  return `Unrecognized value for parameter "${name}": ${value}`;
}
