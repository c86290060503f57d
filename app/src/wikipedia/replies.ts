import * as v from 'valibot';
import { ContentError } from './contentSource';

const BUSY_CODES = /too-busy|ratelimited|maxlag|readonly|backend-error|internal_api_error/;

const errorSchema = v.object({ error: v.object({ code: v.string() }) });

/** A field that the app can do without: when it is absent or malformed, the rest still counts. */
export function maybe<T>(
  schema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

/** A list that may be absent, less its malformed entries. */
export function wellFormed<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.optional(v.array(maybe(schema)), []),
    v.transform((entries) => entries.filter((entry) => entry !== undefined)),
  );
}

export function readJson<T>(schema: v.GenericSchema<unknown, T>, text: string): T {
  let reply: unknown;
  try {
    reply = JSON.parse(text);
  } catch {
    throw new ContentError('unreadable', 'not JSON');
  }

  // The Action API sends its errors under HTTP 200.
  if (v.is(errorSchema, reply)) {
    const { code } = reply.error;
    if (code === 'missingtitle') throw new ContentError('missing', code);
    throw new ContentError(BUSY_CODES.test(code) ? 'busy' : 'refused', code);
  }

  const result = v.safeParse(schema, reply);
  if (!result.success) throw new ContentError('unreadable', v.summarize(result.issues));
  return result.output;
}

/** An article is kept for offline reading, so an error page or a cut one must not pass for it. */
export function readArticle(html: string): string {
  const whole = /<\/html>/i.test(html.slice(-2000));
  if (!whole || !/<section|mw-parser-output/.test(html))
    throw new ContentError('unreadable', 'not a whole article');
  return html;
}
