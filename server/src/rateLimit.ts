import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { ApiError, retryAfter } from './apiError';

/** Each route that names a limit counts for itself, in this instance's memory. */
export function allowRateLimits(server: FastifyInstance): void {
  server.register(rateLimit, {
    global: false,
    timeWindow: '1 hour',
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('too_many_requests', `The limit is ${max} requests an hour.`, retryAfter(ttl)),
  });
}

export function perIpHour(max: number): RouteShorthandOptions {
  return { config: { rateLimit: { max } } };
}

/** For a route behind `requireSignIn`. */
export function perAccountHour(max: number): RouteShorthandOptions {
  return { config: { rateLimit: { max, keyGenerator: ({ userId }) => userId } } };
}
