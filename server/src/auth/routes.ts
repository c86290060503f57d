import {
  addressProblem,
  MAX_ADDRESS_LENGTH,
  normalizeAddress,
  type AddressProblem,
} from '@learning-feed/core/account/address';
import { CODE_LENGTH, CODE_TRIES, normalizeCode } from '@learning-feed/core/account/code';
import { LANGUAGES } from '@learning-feed/core/model/language';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../apiError';
import { jsonBody, requiredString } from '../bodySchema';
import type { Context } from '../context';
import { perIpHour } from '../rateLimit';
import { deleteAccount, signIn } from './accounts';
import { issueCode } from './codes';
import type { Mailer } from './mailer';
import { authenticate, endSignIn, refreshSignIn } from './signIns';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    userId: string;
  }
}

const requestBody = jsonBody.shape({
  email: requiredString,
  language: requiredString.oneOf(LANGUAGES).optional(),
});
const verifyBody = jsonBody.shape({ email: requiredString, code: requiredString });
const tokenBody = jsonBody.shape({ refreshToken: requiredString });

const ADDRESS_PROBLEMS: Record<AddressProblem, string> = {
  empty: 'The address is empty.',
  too_long: `An address has at most ${MAX_ADDRESS_LENGTH} characters.`,
  dotless_i: 'The address holds a dotless ı. It may be meant as i.',
  not_ascii: 'The address holds a letter outside a to z.',
  malformed: 'That is not an e-mail address.',
};

function readAddress(typed: string): string {
  const address = normalizeAddress(typed);
  const problem = addressProblem(address);
  if (problem) throw new ApiError('invalid_address', ADDRESS_PROBLEMS[problem]);
  return address;
}

function readCode(typed: string): string {
  const code = normalizeCode(typed);
  if (code.length === CODE_LENGTH) return code;
  throw new ApiError('invalid_code', `A code has ${CODE_LENGTH} digits.`);
}

export async function signInRoutes(
  server: FastifyInstance,
  options: { context: Context; mailer: Mailer; codesPerIpHour: number },
): Promise<void> {
  const { context, mailer, codesPerIpHour } = options;

  server.post('/auth/otp/request', perIpHour(codesPerIpHour), async (request, reply) => {
    const { email, language = 'en' } = requestBody.validateSync(request.body);
    const address = readAddress(email);
    const { code, withdraw } = await issueCode(context, address);

    try {
      await mailer.sendCode(address, code, language);
    } catch (err) {
      request.log.error({ err }, 'mail failed');
      await withdraw();
      throw new ApiError('mail_failed', 'The mail could not be sent.');
    }
    return reply.code(204).send();
  });

  server.post('/auth/otp/verify', perIpHour(codesPerIpHour * CODE_TRIES), async (request) => {
    const { email, code } = verifyBody.validateSync(request.body);
    return signIn(context, readAddress(email), readCode(code));
  });

  server.post('/auth/refresh', async (request) =>
    refreshSignIn(context, tokenBody.validateSync(request.body).refreshToken),
  );

  server.post('/auth/logout', async (request, reply) => {
    await endSignIn(context, tokenBody.validateSync(request.body).refreshToken);
    return reply.code(204).send();
  });
}

/** Guards every route of `server`, before any body is read. */
export function requireSignIn(server: FastifyInstance, context: Context): void {
  server.decorateRequest('userId', '');
  server.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.userId = await authenticate(context, token);
  });
}

export function accountRoutes(server: FastifyInstance, context: Context): void {
  server.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    return reply.code(204).send();
  });
}
