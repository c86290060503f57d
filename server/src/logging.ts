import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/**
 * What failed and where, without the message: the database quotes a query's values in its errors,
 * and a mail server quotes the recipient.
 */
function withoutData(error: Error & { code?: unknown; responseCode?: unknown }): LoggedError {
  const { message, stack = '', code, responseCode, cause } = error;
  const header = stack.indexOf(message);

  return {
    type: error.constructor.name,
    message: [code, responseCode].filter(Boolean).join(' '),
    stack: header < 0 ? '' : stack.slice(header + message.length),
    cause: cause ? withoutData(cause as Error) : undefined,
  };
}

/** One line a request. It names the route, since the URL holds whatever the caller put there. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  // Work that outlasts the time limit ends so, and the warning would quote its URL.
  override replyAlreadySent(): void {}

  override requestCompleted(_: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  }
}

export function loggingOptions(
  level: 'info' | 'error',
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  const req = ({ method }: FastifyRequest): { method: string } => ({ method });

  return {
    logger: { level, stream, serializers: { err: withoutData, req } },
    logController: new RequestLog(),
  };
}
