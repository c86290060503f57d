import type { FastifyInstance } from 'fastify';
import { seededRandom } from '../../../core/test/random';
import type { Content, WikiPage } from '../content';
import type { Edition } from '../edition';
import type { MainPage } from '../mainPage';
import { ApiError, type ApiCall, type Json } from './apiCall';
import { addSearchList } from './generators';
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
  addSearchList(call);
  if (entries.length > 0) call.query.pages = entries.map(({ json }) => json);

  return {
    batchcomplete: 'excontinue' in call.continuation ? undefined : true,
    continue: unlessEmpty(call.continuation),
    warnings: unlessEmpty(call.warnings),
    query: unlessEmpty(call.query),
  };
}

function parsedArchive(title: string, mainPage: MainPage): Json {
  const text = mainPage.archive(title);
  if (text === null) throw new ApiError('missingtitle', "The page you specified doesn't exist.");
  return { parse: { title, text } };
}

interface Served {
  edition: Edition;
  content: Content;
  mainPage: MainPage;
  now(): number;
}

export function actionRoute(
  app: FastifyInstance,
  { edition, content, mainPage, now }: Served,
): void {
  const random = seededRandom(`draws ${edition.lang}`);
  const draws = new Map<string, { pages: WikiPage[]; until: number }>();

  app.get(`/${edition.lang}/w/api.php`, ({ url }) => {
    const params = new URL(url, 'http://stand-in').searchParams;

    function cached(draw: () => WikiPage[]): WikiPage[] {
      const earlier = draws.get(url);
      if (earlier && now() < earlier.until) return earlier.pages;

      const pages = draw();
      draws.set(url, { pages, until: now() + 1000 * Number(params.get('smaxage')) });
      return pages;
    }

    try {
      if (params.get('action') === 'parse')
        return parsedArchive(params.get('page') ?? '', mainPage);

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
