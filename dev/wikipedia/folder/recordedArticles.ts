import type { Language } from '@learning-feed/core/model/language';
import { decodeHTML } from 'entities';
import { DomUtils, parseDocument } from 'htmlparser2';
import { basename, join } from 'node:path';
import { unescape } from 'node:querystring';
import type { HtmlForm } from '../content';
import { standardWidth } from '../pictures/mediaFile';
import { filesIn, textOf } from './files';

const FILE_NAME = /^(?<lang>[a-z]+)-(?<name>.+?)(\.(?<form>[\w-]+))?\.html$/;
const OWN_ADDRESS = /<link rel="(?:dc:isVersionOf|canonical)" href="[^"]*?\/wiki\/([^"]+)"/;
const PAGE_ID = /(?:"mw:pageId" content="|"wgArticleId":)([1-9]\d*)/;
const DESCRIPTION =
  /(?:class="shortdescription|id="pcs-edit-section-title-description")(?:[^>']|'[^']*')*>([^<]+)/;
const THUMBNAIL_WIDTH =
  /(\.wikimedia\.org\/wikipedia\/\w+\/thumb\/\w\/\w\w\/[^/\s]+\/[\w-]*?)(\d+)px-/g;
const ON_THE_WIKI = /(<img\b[^>]*? src=")(?:(?:https?:)?\/\/\w+\.wikipedia\.org)?\/(?!\/)/g;
const NOT_PROSE = /\b(mw-ref|reference|noexcerpt|noprint|mwe-math-element|geo-inline-hidden)\b/;

export interface RecordedArticle {
  title: string;
  id: number | undefined;
  description: string | undefined;
  lead: string;
  disambiguation: boolean;
  form: HtmlForm;
  html: string;
}

/** No route of the API sends the site's skin, so a whole page gives only its article. */
function withoutSkin(page: string): string {
  const { children } = parseDocument(page);
  const body = DomUtils.findOne(
    ({ attribs }) => /\bmw-parser-output\b/.test(attribs.class ?? ''),
    children,
  );
  if (!body) return page;
  return `<!DOCTYPE html><html><body>${DomUtils.getOuterHTML(body, { encodeEntities: 'utf8' })}</body></html>`;
}

/** Older pages name thumbnail widths that the site now refuses, and would not write today. */
function withStandardWidths(html: string): string {
  return html.replace(
    THUMBNAIL_WIDTH,
    (_all, start: string, width: string) => `${start}${standardWidth(Number(width))}px-`,
  );
}

/** Icons and hieroglyphs live on the wiki itself. Here they move to a host that the stand-in plays. */
function withHostedIcons(html: string): string {
  return html.replace(ON_THE_WIKI, '$1//upload.wikimedia.org/img/');
}

function leadOf(html: string): string {
  const [opening = ''] = html.split('<h2', 1);
  const document = parseDocument(opening);

  DomUtils.findAll(
    ({ name, attribs }) =>
      ['header', 'table', 'figure', 'style', 'script'].includes(name) ||
      NOT_PROSE.test(attribs.class ?? '') ||
      /display:\s*none/.test(attribs.style ?? '') ||
      attribs.id === 'coordinates',
    document,
  ).forEach(DomUtils.removeElement);

  return DomUtils.getElementsByTagName('p', document)
    .map((paragraph) =>
      DomUtils.textContent(paragraph)
        .replace(/[ \t\r\n]+/g, ' ')
        .trim(),
    )
    .filter((text) => text !== '')
    .join('\n');
}

function articleOf(file: string, name: string, form: string): RecordedArticle {
  const find = (pattern: RegExp): string | undefined => {
    const found = pattern.exec(file)?.[1];
    return found && decodeHTML(found);
  };
  const html = withHostedIcons(withStandardWidths(form === 'desktop' ? withoutSkin(file) : file));

  return {
    title: unescape(find(OWN_ADDRESS) ?? find(/<title>([^<]+)/) ?? name).replaceAll('_', ' '),
    id: Number(find(PAGE_ID)) || undefined,
    description: find(DESCRIPTION),
    lead: leadOf(html),
    disambiguation: html.includes('mw:PageProp/disambiguation'),
    form: /^(mobile-html|pcs)/.test(form) ? 'mobile-html' : 'parsoid',
    html,
  };
}

/** The files `articles/LANG-Title.FORM.html` of one language. */
export async function recordedArticles(folder: string, lang: Language): Promise<RecordedArticle[]> {
  const articles: RecordedArticle[] = [];
  for (const path of await filesIn(join(folder, 'articles'))) {
    const { lang: written, name = '', form = '' } = FILE_NAME.exec(basename(path))?.groups ?? {};
    if (written === lang) articles.push(articleOf(await textOf(path), name, form));
  }
  return articles;
}
