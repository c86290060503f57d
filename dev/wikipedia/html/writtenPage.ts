import type { Language } from '@learning-feed/core/model/language';
import { escapeAttribute, escapeText } from 'entities';
import type { HtmlForm, WikiPage } from '../content';
import { originalOf } from '../pictures/mediaFile';
import { numberFor } from '../seeded';
import { canonicalUrl, titleKey } from '../titles';
import { topicScores } from '../topics';
import type { Article } from './article';
import { htmlOf, paragraphsHtml } from './marked';
import { infoboxHtml, partHtml, referencesHtml } from './parts';

const REFERENCES = { en: 'References', tr: 'Kaynakça' };
const USUAL_BYTES = 30_000;
/** Made-up ids start above those of the real site. */
const FIRST_MADE_UP_ID = 100_000_000;

export type PageFacts = Pick<WikiPage, 'title' | 'lead'> & Partial<Omit<WikiPage, 'html'>>;

function headHtml(lang: Language, page: WikiPage, form: HtmlForm): string {
  const tags = [
    '<meta charset="utf-8">',
    `<meta property="mw:pageId" content="${page.id}">`,
    `<link rel="dc:isVersionOf" href="${canonicalUrl(lang, page.title)}">`,
    `<title>${escapeText(page.title)}</title>`,
  ];
  if (form === 'mobile-html' && page.topics.length > 0) {
    const topics = escapeAttribute(JSON.stringify(topicScores(page.topics)));
    tags.push(`<meta property="pcs:topics" content="${topics}">`);
  }
  if (form === 'mobile-html' && page.picture) {
    const { source, width, height } = originalOf(page.picture);
    const size = `data-file-width="${width}" data-file-height="${height}"`;
    tags.push(`<meta property="mw:leadImage" content="${source}" ${size}>`);
  }
  return `<head>${tags.join('')}</head>`;
}

function headingHtml(heading: string, form: HtmlForm): string {
  const bare = `<h2 id="${escapeAttribute(titleKey(heading))}">${escapeText(heading)}</h2>`;
  return form === 'parsoid' ? bare : `<div class="pcs-edit-section-header v2">${bare}</div>`;
}

function sectionsHtml(lang: Language, page: WikiPage, article: Article, form: HtmlForm): string {
  const lead = article.lead ? paragraphsHtml(article.lead, htmlOf) : paragraphsHtml(page.lead);
  const sections = [
    [lead, infoboxHtml(page.title, article.facts, form)],
    ...article.sections.map(({ heading, parts }) => [
      headingHtml(heading, form),
      ...parts.map((part) => partHtml(part, form)),
    ]),
  ];
  if (article.origin) sections.at(-1)?.push(`<p><i>${escapeText(article.origin)}</i></p>`);
  if (article.references) {
    sections.push([headingHtml(REFERENCES[lang], form), referencesHtml(article.references)]);
  }
  return sections
    .map((parts, index) => `<section data-mw-section-id="${index}">${parts.join('\n')}</section>`)
    .join('\n');
}

function documentHtml(lang: Language, page: WikiPage, article: Article, form: HtmlForm): string {
  const sections = sectionsHtml(lang, page, article, form);
  const header =
    `<header><h1 class="pcs-edit-section-title">${escapeText(page.title)}</h1>` +
    `<p id="pcs-edit-section-title-description">${escapeText(page.description ?? '')}</p></header>`;
  const body =
    form === 'parsoid'
      ? sections
      : `<div id="pcs" class="mw-parser-output">${header}${sections}</div>`;
  return (
    `<!DOCTYPE html><html>${headHtml(lang, page, form)}` +
    `<body lang="${lang}" dir="ltr" class="mw-parser-output">${body}</body></html>`
  );
}

/** A page whose HTML the stand-in writes, in either form, when it is asked for. By default its lead is all of it. */
export function writtenPage(
  lang: Language,
  facts: PageFacts,
  article = (): Article => ({ sections: [] }),
): WikiPage {
  const page: WikiPage = {
    title: facts.title,
    lead: facts.lead,
    id: facts.id ?? FIRST_MADE_UP_ID + numberFor(`${lang} ${facts.title}`),
    redirects: facts.redirects ?? [],
    redirectSections: facts.redirectSections,
    otherTitles: facts.otherTitles,
    description: facts.description ?? null,
    bytes: facts.bytes ?? USUAL_BYTES,
    disambiguation: facts.disambiguation ?? false,
    topics: facts.topics ?? [],
    projects: facts.projects ?? [],
    fame: facts.fame ?? 0,
    unreviewed: facts.unreviewed ?? false,
    picture: facts.picture ?? null,
    html: (form) => documentHtml(lang, page, article(), form),
  };
  return page;
}
