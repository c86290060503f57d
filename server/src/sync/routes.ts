import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { array, object } from 'yup';
import { ApiError } from '../apiError';
import { jsonBody, requiredString } from '../bodySchema';
import type { Context } from '../context';
import { perAccountHour } from '../rateLimit';
import { pull } from './pull';
import { push } from './push';

const { pushBytes, pushRows } = SYNC_LIMITS;
const NOT_A_LIST = 'changes must be a list of rows.';

const pullQuery = object({
  since: requiredString.optional(),
  formats: requiredString.optional(),
}).strict();
// Rows are checked one by one, by the schema that devices use, so that a bad one blocks no other.
const pushBody = jsonBody.shape({ changes: array().required(NOT_A_LIST).typeError(NOT_A_LIST) });

export function syncRoutes(server: FastifyInstance, context: Context): void {
  const limited = perAccountHour(SYNC_LIMITS.requestsPerHour);

  server.get('/sync', limited, async (request) =>
    pull(context, request.userId, pullQuery.validateSync(request.query)),
  );

  server.post('/sync', { ...limited, bodyLimit: pushBytes }, async (request) => {
    const { changes } = pushBody.validateSync(request.body);
    if (changes.length > pushRows) {
      throw new ApiError('batch_too_large', `A push may hold at most ${pushRows} changes.`);
    }
    return push(context, request.userId, changes);
  });
}
