import { titleInPath } from '@learning-feed/core/model/card';
import { shuffled } from '@learning-feed/core/model/random';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { seededRandom } from '../../../core/test/random';
import type { HtmlForm } from '../content';
import type { Edition } from '../edition';
import type { MainPage } from '../mainPage';
import { summaryOf } from './summary';

export const MISSING_PAGE = { status: 404, type: 'Internal error' };

const DAY = ':month(^\\d{2}$)/:day(^\\d{2}$)';

interface ByTitle {
  Params: { title: string };
}

interface ByDate {
  Params: { year: string; month: string; day: string };
}

const missing = (reply: FastifyReply): FastifyReply => reply.code(404).send(MISSING_PAGE);

export function restRoutes(app: FastifyInstance, edition: Edition, mainPage: MainPage): void {
  const { lang } = edition;
  const rest = `/${lang}/api/rest_v1`;
  const random = seededRandom(`random ${lang}`);

  function htmlRoute(path: string, form: HtmlForm): void {
    app.get<ByTitle>(path, ({ params }, reply) => {
      const html = edition.byTitle(params.title)?.html(form) ?? null;
      return html === null ? missing(reply) : reply.type('text/html; charset=utf-8').send(html);
    });
  }

  htmlRoute(`${rest}/page/mobile-html/:title`, 'mobile-html');
  htmlRoute(`${rest}/page/html/:title`, 'parsoid');

  app.get<ByTitle>(`${rest}/page/summary/:title`, ({ params }, reply) => {
    const page = edition.byTitle(params.title);
    return page ? reply.send(summaryOf(lang, page)) : missing(reply);
  });

  app.get(`${rest}/page/random/summary`, (_request, reply) => {
    const [page] = shuffled(edition.drawable([], 1), random);
    if (!page) return missing(reply);
    return reply.redirect(`${rest}/page/summary/${titleInPath(page.title)}`, 303);
  });

  app.get(`${rest}/page/related/:title`, (_request, reply) =>
    reply.code(403).send('This API endpoint has been removed.'),
  );

  app.get<ByDate>(`${rest}/feed/featured/:year(^\\d{4}$)/${DAY}`, ({ params }) =>
    mainPage.featured(params.year, `${params.month}/${params.day}`),
  );

  app.get<ByDate>(`${rest}/feed/onthisday/events/${DAY}`, ({ params }) => ({
    events: mainPage.events(`${params.month}/${params.day}`),
  }));
}
