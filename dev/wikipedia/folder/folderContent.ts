import type { Language } from '@learning-feed/core/model/language';
import { cleanLead } from '@learning-feed/core/text/lead';
import type { Content, WikiPage } from '../content';
import { landscapeFile } from '../endless/landscapes';
import { writtenPage } from '../html/writtenPage';
import { fileNameFor, type Artwork, type MediaFile } from '../pictures/mediaFile';
import { itemAt, numberFor } from '../seeded';
import { normalTitle } from '../titles';
import { guessTopics } from './guessTopics';
import { recordedArticles, type RecordedArticle } from './recordedArticles';
import { recordedFame } from './recordedFame';
import { recordedImages } from './recordedImages';
import { recordedLeads, type RecordedLead } from './recordedLeads';
import { recordedPicks } from './recordedPicks';

/** Rough ratios, by which a page's length is made up from what was recorded of it. */
const SOURCE_PER_LEAD = 50;
const SOURCE_PER_HTML = 1 / 8;
const FAMOUS_BYTES = 30_000;
const ONE_UNPICTURED_IN = 6;

/** How the first line of a disambiguation page ends. A lead has no flag to say that it is one. */
const NAMES_MEANINGS = { en: /^.* refers? to:/, tr: /^.* anlamlara gelebilir/ };

interface FolderContent extends Content {
  /** The lines and files that could not be read. */
  skipped: string[];
}

/** All that the folder holds under one title. */
interface Recording {
  title: string;
  lead?: RecordedLead;
  articles: RecordedArticle[];
}

interface Gallery {
  file(name: string): MediaFile;
  pictureFor(recording: Recording): MediaFile | null;
}

/** Recorded pages name files that were not recorded, so any name shows one of the folder's pictures. */
function createGallery(artworks: Artwork[]): Gallery {
  const nonFree = new Set<string>();

  function file(name: string): MediaFile {
    const stem = name.replace(/\.\w+$/, '');
    const artwork =
      artworks.length > 0 ? itemAt(artworks, numberFor(stem)) : landscapeFile(stem).artwork;
    return { name, free: !nonFree.has(name), artwork };
  }

  function pictureFor({ title, lead, articles }: Recording): MediaFile | null {
    const source = lead?.thumbnail?.source;
    if (!source && articles.length === 0 && numberFor(title) % ONE_UNPICTURED_IN === 0) return null;

    const name = fileNameFor(title, file(fileNameFor(title, 'jpeg')).artwork.format);
    if (source && !source.includes('/wikipedia/commons/')) nonFree.add(name);
    return file(name);
  }

  return { file, pictureFor };
}

async function recordingsIn(
  folder: string,
  lang: Language,
  skipped: string[],
): Promise<Recording[]> {
  const known = new Map<string | number, Recording>();

  function recordingOf(title: string, id: number | undefined): Recording {
    const key = normalTitle(title, lang);
    const recording = known.get(key) ?? known.get(id ?? key) ?? { title, articles: [] };
    known.set(key, recording).set(id ?? key, recording);
    return recording;
  }

  for (const article of await recordedArticles(folder, lang)) {
    recordingOf(article.title, article.id).articles.push(article);
  }
  for (const lead of await recordedLeads(folder, lang, skipped)) {
    recordingOf(lead.title, lead.pageid).lead ??= lead;
  }
  return [...new Set(known.values())];
}

function pageOf(lang: Language, recording: Recording, gallery: Gallery, fame: number): WikiPage {
  const { title, articles } = recording;
  const [article] = articles;
  const lead = article?.lead || (recording.lead?.extract ?? '');
  const description = article?.description ?? recording.lead?.description;
  const facts = {
    title,
    description,
    fame,
    id: article?.id ?? recording.lead?.pageid,
    bytes: Math.round(
      article
        ? article.html.length * SOURCE_PER_HTML
        : Math.max(lead.length * SOURCE_PER_LEAD, fame > 0 ? FAMOUS_BYTES : 0),
    ),
    disambiguation: article?.disambiguation ?? NAMES_MEANINGS[lang].test(lead),
    topics: guessTopics(lang, { title, description, lead }),
    picture: gallery.pictureFor(recording),
  };

  // A plain-text extract spells out its formulas as TeX, which no article's HTML does.
  const body = lead.includes('{\\') ? cleanLead(lead, lang) : lead;
  const page = writtenPage(lang, { ...facts, lead: body });
  if (!article) return page;
  return { ...page, html: (asked) => articles.find(({ form }) => form === asked)?.html ?? null };
}

/** A folder records no language links, so pages of the same title are taken for the same subject. */
function linkNamesakes({ en, tr }: Record<Language, WikiPage[]>): void {
  const english = new Map(en.map((page) => [page.title, page]));

  for (const page of tr) {
    const namesake = english.get(page.title);
    if (!namesake) continue;
    page.otherTitles = { en: page.title };
    namesake.otherTitles = { tr: page.title };
  }
}

/** Serves what a folder has recorded, and makes up the rest. */
export async function folderContent(folder: string): Promise<FolderContent> {
  const skipped: string[] = [];
  const gallery = createGallery(await recordedImages(folder, skipped));
  const fameOf = await recordedFame(folder);
  const pagesIn = async (lang: Language): Promise<WikiPage[]> =>
    (await recordingsIn(folder, lang, skipped)).map((recording) =>
      pageOf(lang, recording, gallery, fameOf(recording.title, recording.lead)),
    );

  const pages = { en: await pagesIn('en'), tr: await pagesIn('tr') };
  linkNamesakes(pages);
  return {
    pages: (lang) => pages[lang],
    file: gallery.file,
    skipped,
    ...(await recordedPicks(folder, pages)),
  };
}
