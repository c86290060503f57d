import { articleId } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import type { TopicScore } from '@learning-feed/core/model/topic';
import { creditOf, type PictureCredit } from '@learning-feed/core/picture/credit';
import { plainExtract } from '@learning-feed/core/text/html';
import * as v from 'valibot';
import { inTurns } from '../platform/inTurns';
import type { Clock } from '../platform/services';
import { cardOf, pageSchema } from './cards';
import {
  ContentError,
  type NamedCandidate,
  type SearchResults,
  type TopicSearch,
} from './contentSource';
import { maybe, readJson, wellFormed } from './replies';

const TOPIC_TAG = /^classification\.(?:prediction|ores)\.articletopic\/(.+)\|(\d+)$/;

const hitSchema = v.object({ pageid: v.number() });
const renamingSchema = v.object({ from: v.string(), to: v.string() });

type Renaming = v.InferOutput<typeof renamingSchema>;

interface Query<Entry> {
  pages: Entry[];
  searchinfo?: { suggestion: string };
  search?: { pageid: number }[];
  normalized?: Renaming[];
  redirects?: Renaming[];
}

/** A search without hits has no `query` at all, only the mark that the batch is complete. */
export function querySchema<Entry>(
  page: v.GenericSchema<unknown, Entry>,
): v.GenericSchema<unknown, Query<Entry>> {
  const query = v.object({
    pages: wellFormed(page),
    searchinfo: maybe(v.object({ suggestion: v.string() })),
    search: wellFormed(hitSchema),
    normalized: wellFormed(renamingSchema),
    redirects: wellFormed(renamingSchema),
  });

  return v.pipe(
    v.union([
      v.object({ query }),
      v.object({ batchcomplete: v.literal(true), query: v.optional(v.never()) }),
    ]),
    v.transform((reply) => reply.query ?? { pages: [] }),
  );
}

const articlesSchema = querySchema(
  v.object({
    ...pageSchema.entries,
    ns: v.literal(0),
    index: maybe(v.number()),
    length: maybe(v.number()),
    snippet: maybe(v.string()),
    redirecttitle: maybe(v.string()),
    pageprops: maybe(v.object({ disambiguation: v.string() })),
    flagged: maybe(v.object({ pending_since: v.string() })),
  }),
);

const tagsSchema = querySchema(
  v.object({
    cirrusdoc: wellFormed(
      v.object({ source: v.object({ weighted_tags: wellFormed(v.string()) }) }),
    ),
  }),
);

const webAddress = v.pipe(v.string(), v.regex(/^https?:\/\//));
const metadata = maybe(v.object({ value: v.string() }));

const filesSchema = querySchema(
  v.object({
    badfile: maybe(v.boolean()),
    imageinfo: wellFormed(
      v.object({
        descriptionurl: webAddress,
        extmetadata: maybe(
          v.object({
            Artist: metadata,
            Attribution: metadata,
            LicenseShortName: metadata,
            LicenseUrl: maybe(v.object({ value: webAddress })),
            NonFree: v.optional(v.unknown()),
          }),
        ),
      }),
    ),
  }),
);

/** Pages arrive in no useful order; `index` is their rank. */
function readRanked(text: string): v.InferOutput<typeof articlesSchema> {
  const query = readJson(articlesSchema, text);
  query.pages.sort((a, b) => (a.index ?? 0) - (b.index ?? 0));
  return query;
}

export function readCandidates(
  lang: Language,
  text: string,
  clock: Clock,
  wanted?: TopicSearch,
): Promise<NamedCandidate[]> {
  const { pages, search = [], normalized = [], redirects = [] } = readRanked(text);
  const leadingTo = (titles: string[], renamings: Renaming[]): string[] =>
    renamings.filter(({ to }) => titles.includes(to)).map(({ from }) => from);

  return inTurns(pages, clock, (page) => {
    const redirected = leadingTo([page.title], redirects);
    const isPartners = search.some(({ pageid }) => pageid === page.pageid);
    const topic = isPartners ? wanted?.partner : wanted?.topic;

    return {
      card: cardOf(lang, { ...page, extract: plainExtract(page.extract ?? '') }, topic),
      bytes: page.length ?? null,
      disambiguation: page.pageprops !== undefined,
      unreviewed: page.flagged !== undefined,
      aliases: [...redirected, ...leadingTo([page.title, ...redirected], normalized)],
    };
  });
}

const twoSearchesSchema = querySchema(hitSchema);

/** The first search alone finds pages of the first category, both the second, and the other the third. */
export function readCategories(
  text: string,
  [first, second, third]: readonly [Category, Category, Category],
): [pageId: number, Category][] {
  const { pages, search = [] } = readJson(twoSearchesSchema, text);
  const isInBoth = (id: number): boolean => search.some(({ pageid }) => pageid === id);

  return [
    ...search.map(({ pageid }): [number, Category] => [pageid, third]),
    ...pages.map(({ pageid }): [number, Category] => [pageid, isInBoth(pageid) ? second : first]),
  ];
}

export function readSearch(lang: Language, text: string): SearchResults {
  const { pages, searchinfo } = readRanked(text);

  return {
    suggestion: searchinfo?.suggestion ?? null,
    hits: pages.map(
      ({ pageid, title, description, thumbnail, redirecttitle = '', snippet = '' }) => ({
        id: articleId(lang, pageid),
        lang,
        title,
        excerpt: `${redirecttitle} ${plainExtract(snippet)}`.trim(),
        description: description ?? null,
        thumbnailUrl: thumbnail?.source ?? null,
      }),
    ),
  };
}

export function readTopics(text: string): TopicScore[] {
  const tags = readJson(tagsSchema, text).pages[0]?.cirrusdoc[0]?.source.weighted_tags ?? [];

  return tags.flatMap((tag) => {
    const [, topic, thousandths] = TOPIC_TAG.exec(tag) ?? [];
    return topic === undefined ? [] : [{ topic, score: Number(thousandths) / 1000 }];
  });
}

export function readCredit(text: string, onCommons: boolean): PictureCredit {
  const [page] = readJson(filesSchema, text).pages;
  const [file] = page?.imageinfo ?? [];
  if (!page || !file) throw new ContentError('missing', 'no such file');

  const { Artist, Attribution, LicenseShortName, LicenseUrl, NonFree } = file.extmetadata ?? {};
  return creditOf({
    filePageUrl: file.descriptionurl,
    onCommons,
    restricted: NonFree !== undefined || page.badfile === true,
    author: Attribution?.value || Artist?.value,
    licence: LicenseShortName?.value,
    licenceUrl: LicenseUrl?.value,
  });
}
