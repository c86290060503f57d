import { pageIdOf } from '@learning-feed/core/article/pageId';
import type { Language } from '@learning-feed/core/model/language';
import { fastify } from 'fastify';
import { actionRoute } from './action/actionRoute';
import type { Content, HtmlForm, WikiPage } from './content';
import { allowMisbehaviour, type Behave } from './edge/behaviour';
import { allowOrigins } from './edge/cors';
import { keepPicturesLocal } from './edge/localPictures';
import { logRequests, type LoggedRequest } from './edge/requestLog';
import { enforceUserAgent } from './edge/userAgent';
import { createEdition } from './edition';
import { originalPageRoute } from './html/originalPageRoute';
import { writtenPage, type PageFacts } from './html/writtenPage';
import { createMainPage } from './mainPage';
import { pictureRoutes } from './pictures/pictureRoutes';
import { restRoutes } from './rest/restRoutes';

/** A title is at most 255 bytes, and each may take three characters in a URL. */
const LONGEST_SEGMENT = 1000;

export interface StandInOptions {
  content: Content;
  host?: string;
  /** Without it, any free port. */
  port?: number;
  /** The clock by which cached draws expire and requests are logged. */
  now?: () => number;
}

interface NewPage extends PageFacts {
  /** Served as it is, but for its pictures' hosts. Without it, the lead is the article. */
  html?: string;
  /** The only route that has the article. Without it, both do. */
  form?: HtmlForm;
}

export interface StandIn {
  origin: string;
  /** Wikipedia's address as the app takes it, with `{lang}` for the edition. */
  site: string;
  /** Every request so far, oldest first, without preflights. */
  requests: LoggedRequest[];
  behave: Behave;
  pages(lang: Language): WikiPage[];
  addPage(lang: Language, page: NewPage): WikiPage;
  close(): Promise<void>;
}

function pageFrom(lang: Language, { html, form, ...facts }: NewPage): WikiPage {
  const page = writtenPage(lang, { id: pageIdOf(html ?? '') ?? undefined, ...facts });
  return { ...page, html: (asked) => (form && asked !== form ? null : (html ?? page.html(asked))) };
}

export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const { content, host = '127.0.0.1', port = 0, now = Date.now } = options;
  const editions = { en: createEdition('en', content), tr: createEdition('tr', content) };
  const app = fastify({
    forceCloseConnections: true,
    routerOptions: { maxParamLength: LONGEST_SEGMENT },
  });

  await allowOrigins(app);
  const requests = logRequests(app, now);
  enforceUserAgent(app);
  keepPicturesLocal(app);
  const behave = allowMisbehaviour(app);

  pictureRoutes(app, content);
  for (const edition of Object.values(editions)) {
    const mainPage = createMainPage(edition, content);
    actionRoute(app, { edition, content, mainPage, now });
    restRoutes(app, edition, mainPage);
    originalPageRoute(app, edition);
  }
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ httpCode: 404, httpReason: 'Not Found' }),
  );

  const origin = await app.listen({ host, port });
  return {
    origin,
    site: `${origin}/{lang}`,
    requests,
    behave,
    pages: (lang) => editions[lang].pages(),
    addPage(lang, newPage) {
      const page = pageFrom(lang, newPage);
      editions[lang].add(page);
      return page;
    },
    close: () => app.close(),
  };
}
