import type { Language } from '@learning-feed/core/model/language';
import { escapeText } from 'entities';
import type { Json } from '../action/apiCall';
import type { WikiPage } from '../content';
import { EDITED_AT } from '../edition';
import { paragraphsHtml } from '../html/marked';
import { originalOf, thumbnailOf } from '../pictures/mediaFile';
import { canonicalUrl, titleKey } from '../titles';

const THUMBNAIL_WIDTH = 330;

/** The first paragraph, without the bracketed asides of more than one word. */
export function summaryText({ lead }: WikiPage): string {
  // Indented lines are the pieces of a formula, not new paragraphs.
  const [paragraph = ''] = lead.trim().split(/(?<=\S) ?\n+(?=\S)/, 1);
  return paragraph.replace(/\s+/g, ' ').replace(/ \((?=[^()]* )[^()]*\)/g, '');
}

export function summaryOf(lang: Language, page: WikiPage): Json {
  const { id, title, description, picture } = page;
  const display = `<span lang="${lang}" dir="ltr"><span class="mw-page-title-main">${escapeText(title)}</span></span>`;
  const url = canonicalUrl(lang, title);
  const urls = { page: url, edit: `${url}?action=edit`, talk: canonicalUrl(lang, `Talk:${title}`) };
  const extract = summaryText(page);

  return {
    type: page.disambiguation ? 'disambiguation' : extract ? 'standard' : 'no-extract',
    title,
    displaytitle: display,
    namespace: { id: 0, text: '' },
    wikibase_item: `Q${id}`,
    titles: { canonical: titleKey(title), normalized: title, display },
    pageid: id,
    // Unlike the Action API, this route gives a non-free picture without saying so.
    ...(picture && {
      thumbnail: thumbnailOf(picture, THUMBNAIL_WIDTH),
      originalimage: originalOf(picture),
    }),
    lang,
    dir: 'ltr',
    revision: String(id),
    tid: '00000000-0000-1000-8000-000000000000',
    timestamp: EDITED_AT,
    ...(description && { description, description_source: 'local' }),
    content_urls: {
      desktop: { ...urls, revisions: `${url}?action=history` },
      mobile: { ...urls, revisions: canonicalUrl(lang, `Special:History/${title}`) },
    },
    extract,
    extract_html: paragraphsHtml(extract),
  };
}
