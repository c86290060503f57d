import type { WikiPage } from '../content';
import { EDITED_AT } from '../edition';
import { originalOf, thumbnailOf } from '../pictures/mediaFile';
import { canonicalUrl, titlePath } from '../titles';
import { topicScores } from '../topics';
import { integer, unrecognized, values, warn, type ApiCall, type Json } from './apiCall';
import { addExtracts } from './extracts';
import { addImageInfo } from './imageInfo';
import type { Entry } from './pageSet';

type Prop = (call: ApiCall, entries: Entry[]) => void;

function ofEachPage(fields: (page: WikiPage, call: ApiCall) => Json | null): Prop {
  return (call, entries) => {
    for (const { json, page } of entries) if (page) Object.assign(json, fields(page, call));
  };
}

const pageimages = ofEachPage(({ picture }, call) => {
  if (!picture || (!picture.free && call.params.get('pilicense') !== 'any')) return null;

  const asked = values(call, 'piprop', 'thumbnail|name');
  const thumbnail = thumbnailOf(picture, integer(call, 'pithumbsize', 50));
  thumbnail.source += `?utm_source=${call.edition.lang}.wikipedia.org&utm_campaign=api&utm_content=thumbnail`;
  return {
    ...(asked.includes('thumbnail') && { thumbnail }),
    ...(asked.includes('original') && { original: originalOf(picture) }),
    ...(asked.includes('name') && { pageimage: picture.name }),
  };
});

const description = ofEachPage((page) =>
  page.description ? { description: page.description, descriptionsource: 'local' } : null,
);

const pageprops = ofEachPage(({ id, disambiguation, picture }, call) => {
  const asked = values(call, 'ppprop');
  const held = Object.entries({
    ...(disambiguation && { disambiguation: '' }),
    ...(picture && { [picture.free ? 'page_image_free' : 'page_image']: picture.name }),
    wikibase_item: `Q${id}`,
  }).filter(([name]) => asked.length === 0 || asked.includes(name));
  return held.length > 0 ? { pageprops: Object.fromEntries(held) } : null;
});

const info = ofEachPage(({ id, title, bytes }, call) => {
  const { lang } = call.edition;
  return {
    contentmodel: 'wikitext',
    pagelanguage: lang,
    pagelanguagehtmlcode: lang,
    pagelanguagedir: 'ltr',
    touched: EDITED_AT,
    lastrevid: id,
    length: bytes,
    ...(values(call, 'inprop').includes('url') && {
      fullurl: canonicalUrl(lang, title),
      editurl: `https://${lang}.wikipedia.org/w/index.php?title=${titlePath(title)}&action=edit`,
      canonicalurl: canonicalUrl(lang, title),
    }),
  };
});

const cirrusdoc = ofEachPage(({ id, topics }, { edition }) => {
  const weighted_tags = topicScores(topics).map(
    ({ topic, score }) =>
      `classification.prediction.articletopic/${topic}|${Math.round(1000 * score)}`,
  );
  const index = `${edition.lang}wiki_content`;
  return { cirrusdoc: [{ index, type: '_doc', id: String(id), source: { weighted_tags } }] };
});

const flagged = ofEachPage(({ id, unreviewed }, { edition }) =>
  edition.lang === 'tr' || unreviewed
    ? { flagged: { stable_revid: id, level: 0, ...(unreviewed && { pending_since: EDITED_AT }) } }
    : null,
);

const langlinks = ofEachPage(({ otherTitles = {} }, { params }) => {
  const links = Object.entries(otherTitles)
    .map(([lang, title]) => ({ lang, title }))
    .filter(({ lang }) => lang === (params.get('lllang') ?? lang));
  return links.length > 0 ? { langlinks: links } : null;
});

const revisions: Prop = (_call, entries) => {
  for (const { json, wikitext } of entries) {
    if (wikitext !== undefined) json.revisions = [{ slots: { main: { content: wikitext } } }];
  }
};

const PROPS = new Map<string, Prop>(
  Object.entries({
    extracts: addExtracts,
    imageinfo: addImageInfo,
    pageimages,
    description,
    pageprops,
    info,
    cirrusdoc,
    flagged,
    langlinks,
    revisions,
  }),
);

export function addProps(call: ApiCall, entries: Entry[]): void {
  for (const name of values(call, 'prop')) {
    const add = PROPS.get(name);
    if (add) add(call, entries);
    else warn(call, 'query', unrecognized('prop', name));
  }
}
