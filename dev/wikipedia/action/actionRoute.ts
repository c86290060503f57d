import type { FastifyInstance } from 'fastify';
import { seededRandom } from '../../../core/test/random';
import type { Content, Page } from '../content';
import type { Edition } from '../edition';
import { ApiError, type ApiCall, type Json } from './apiCall';
import { pageSet } from './pageSet';
import { addProps } from './props';

const unlessEmpty = (part: object): object | undefined =>
  Object.values(part).some((value) => value !== undefined) ? part : undefined;

function answer(call: ApiCall): Json {
  for (const [name, spoken] of Object.entries({
    action: 'query',
    format: 'json',
    formatversion: '2',
  })) {
    if (call.params.get(name) !== spoken) {
      throw new ApiError('badvalue', `The stand-in answers only ${name}=${spoken}.`);
    }
  }

  const entries = pageSet(call);
  addProps(call, entries);
  if (entries.length > 0) call.query.pages = entries.map(({ json }) => json);

  return {
    batchcomplete: 'excontinue' in call.continuation ? undefined : true,
    continue: unlessEmpty(call.continuation),
    warnings: unlessEmpty(call.warnings),
    query: unlessEmpty(call.query),
  };
}

export function actionRoute(
  app: FastifyInstance,
  { edition, content, now }: { edition: Edition; content: Content; now: () => number },
): void {
  const random = seededRandom(`draws ${edition.lang}`);
  const draws = new Map<string, { pages: Page[]; until: number }>();

  app.get(`/${edition.lang}/w/api.php`, ({ url }) => {
    const params = new URL(url, 'http://stand-in').searchParams;

    function cached(draw: () => Page[]): Page[] {
      const earlier = draws.get(url);
      if (earlier && now() < earlier.until) return earlier.pages;

      const pages = draw();
      draws.set(url, { pages, until: now() + 1000 * Number(params.get('smaxage')) });
      return pages;
    }

    try {
      return answer({
        params,
        edition,
        content,
        cached,
        random,
        warnings: {},
        continuation: {},
        query: {},
      });
    } catch (error) {
      if (error instanceof ApiError) return error.reply();
      throw error;
    }
  });
}
