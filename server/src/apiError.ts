import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@learning-feed/core/account/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  readonly reply: ErrorReply;

  constructor(error: ErrorCode, message: string, details?: Omit<ErrorReply, 'error' | 'message'>) {
    super(message);
    this.reply = { error, message, ...details };
  }
}

export function retryAfter(ms: number): Pick<ErrorReply, 'retryAfter'> {
  return { retryAfter: Math.ceil(ms / 1000) };
}

function replyFor(error: FastifyError, request: FastifyRequest): ErrorReply {
  const { code, message, statusCode = 500 } = error;

  if (error instanceof ApiError) return error.reply;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit;
    return { error: 'body_too_large', message: `The body may hold at most ${limit} bytes.` };
  }
  if (error instanceof ValidationError || statusCode < 500) {
    return { error: 'invalid_request', message };
  }
  return { error: 'internal', message: 'The server failed. Try again later.' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = replyFor(error, request);
  const status = ERROR_STATUS[body.error];

  if (status >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error }, 'request failed');
  }
  if (body.retryAfter !== undefined) reply.header('retry-after', body.retryAfter);
  reply.code(status).send(body);
}
