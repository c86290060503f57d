import * as v from 'valibot';
import { selfVersioned } from '../format/format';
import { CATEGORIES } from './category';
import { LANGUAGES, type Language } from './language';
import { wholeNumber } from './numbers';
import { TOPICS } from './topic';
import { percentEncoded } from './url';

/** The longest that each field of a card may be, in UTF-16 units, on a device and on the server. */
export const CARD_LIMITS = {
  title: 300,
  hook: 160,
  fact: 240,
  description: 300,
  lead: 1200,
  url: 2500,
} as const;

const text = (limit: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(limit));

const ANY_LANGUAGE = `(?:${LANGUAGES.join('|')})`;
const ARTICLE_ID = new RegExp(`^${ANY_LANGUAGE}:[1-9]\\d{0,15}$`);
const SOURCE_URL = new RegExp(`^https://${ANY_LANGUAGE}\\.wikipedia\\.org/`);

export const articleIdSchema = v.pipe(v.string(), v.regex(ARTICLE_ID));

/** An article's identity: its edition and its page id after redirects. */
export function articleId(lang: Language, pageId: number): string {
  return `${lang}:${pageId}`;
}

export function partsOfId(id: string): { lang: Language; pageId: number } {
  const [lang, pageId] = id.split(':');
  return { lang: lang as Language, pageId: Number(pageId) };
}

/** A title as one segment of an address. */
export function titleInPath(title: string): string {
  return percentEncoded(title.replaceAll(' ', '_'));
}

/** The canonical address of a page, which leaves these few signs unescaped. */
export function sourceUrlOf(lang: Language, title: string): string {
  const path = titleInPath(title).replace(/%(2F|3A|2C|3B|40|24)/g, (sign) =>
    decodeURIComponent(sign),
  );
  return `https://${lang}.wikipedia.org/wiki/${path}`;
}

const fields = v.pipe(
  v.object({
    id: articleIdSchema,
    lang: v.picklist(LANGUAGES),
    pageId: wholeNumber(1),
    title: v.pipe(text(CARD_LIMITS.title), v.nonEmpty()),
    /** The first sentence. Empty only for a page without text, reached by search or link. */
    hook: text(CARD_LIMITS.hook),
    description: v.nullable(text(CARD_LIMITS.description)),
    /** The opening of the article as plain text: what there is to read before any request. */
    lead: text(CARD_LIMITS.lead),
    imageUrl: v.nullable(v.pipe(text(CARD_LIMITS.url), v.regex(/^https?:\/\//))),
    imageSize: v.nullable(v.object({ width: wholeNumber(1), height: wholeNumber(1) })),
    sourceUrl: v.pipe(text(CARD_LIMITS.url), v.regex(SOURCE_URL)),
    category: v.nullable(v.picklist(CATEGORIES)),
    /** The keyword that fetched the card, or that Wikipedia's topic model gave its article. */
    topic: v.nullable(v.picklist(TOPICS)),
  }),
  v.check((card) => card.id === articleId(card.lang, card.pageId), 'id must be lang:pageId'),
);

/** A card is versioned here, and not in each of the things that hold one. */
export const cardSchema = selfVersioned({ version: 1, schema: fields });

/** All that the app knows of an article short of its body. */
export type Card = v.InferOutput<typeof cardSchema>;

/** What the rules on a card's words read. */
export type CardText = Pick<Card, 'lang' | 'title' | 'description' | 'hook' | 'lead'>;

/** A card as Wikipedia sent it, with what is needed to judge whether it is fit for the feed. */
export interface Candidate {
  card: Card;
  /** The length of the article's source, where the route tells it. */
  bytes: number | null;
  disambiguation: boolean;
  /** Its text holds edits that still wait for a reviewer, and may be vandalism. */
  unreviewed?: boolean;
}

/** The card of an article that may have been moved. */
export function retitled(card: Card, title: string): Card {
  return title === card.title ? card : { ...card, title, sourceUrl: sourceUrlOf(card.lang, title) };
}
