import * as v from 'valibot';

/** Every reason for which the account server refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_address: 400,
  /** Not six digits. It costs no try. */
  invalid_code: 400,
  wrong_code: 401,
  /** The code of an earlier mail: the reader should use the newest. */
  superseded_code: 401,
  /** Too old, already used, or never sent. */
  expired_code: 401,
  no_tries_left: 401,
  /** The access token or the refresh token is not good. */
  unauthorized: 401,
  not_found: 404,
  /** The database was restored: start again without a cursor, and send every row. */
  stale_cursor: 410,
  body_too_large: 413,
  batch_too_large: 413,
  code_too_soon: 429,
  too_many_codes: 429,
  too_many_requests: 429,
  internal: 500,
  mail_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = v.object({
  error: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for developers. The app words its own message from `error`. */
  message: v.string(),
  /** With a 429: the seconds to wait, as in the `Retry-After` header. */
  retryAfter: v.optional(v.number()),
  /** With `wrong_code` and `superseded_code`. */
  triesLeft: v.optional(v.number()),
  /** With `unauthorized`, for an access token whose account has been deleted. */
  accountDeleted: v.optional(v.boolean()),
});

export const tokensSchema = v.object({ accessToken: v.string(), refreshToken: v.string() });

export const signInReplySchema = v.object({ ...tokensSchema.entries, userId: v.string() });

export type ErrorReply = v.InferOutput<typeof errorReplySchema>;
export type Tokens = v.InferOutput<typeof tokensSchema>;
export type SignInReply = v.InferOutput<typeof signInReplySchema>;
