import { escapeText } from 'entities';
import type { FastifyInstance } from 'fastify';
import type { Edition } from '../edition';
import { thumbnailOf } from '../pictures/mediaFile';
import { canonicalUrl } from '../titles';
import { paragraphsHtml } from './marked';

const NOTICE = {
  en: 'This is a stand-in. With live content, you would see this page:',
  tr: 'Bu bir örnek sayfadır. Canlı içerikte şu sayfa açılır:',
};

const STYLE = `
  body { max-width: 40em; margin: auto; padding: 16px; font: 16px/1.6 sans-serif; color: #202122; background: #fff }
  h1 { font: 1.8em/1.3 Georgia, serif; border-bottom: 1px solid #a2a9b1 }
  img { max-width: 100% }
  small { display: block; padding: 8px 12px; background: #eaecf0; overflow-wrap: anywhere }`;

/** What "View original" opens. */
export function originalPageRoute(app: FastifyInstance, { lang, byTitle }: Edition): void {
  app.get<{ Params: { '*': string } }>(`/${lang}/wiki/*`, ({ params }, reply) => {
    const page = byTitle(params['*']);
    if (!page) return reply.code(404).send('There is no article with this title.');

    const title = escapeText(page.title);
    const picture = page.picture
      ? `<img alt="" src="${thumbnailOf(page.picture, 960).source}">`
      : '';
    return reply
      .type('text/html; charset=utf-8')
      .send(
        `<!DOCTYPE html><html lang="${lang}"><title>${title}</title>` +
          `<meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLE}</style>` +
          `<main><small>${NOTICE[lang]} ${canonicalUrl(lang, page.title)}</small>` +
          `<h1>${title}</h1>${picture}${paragraphsHtml(page.lead)}</main></html>`,
      );
  });
}
