import { articleId, CARD_LIMITS, sourceUrlOf, type Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { wholeNumber } from '@learning-feed/core/model/numbers';
import { categoryOfTopic, type Topic } from '@learning-feed/core/model/topic';
import { cutAtWord } from '@learning-feed/core/text/cut';
import { leadAndHook } from '@learning-feed/core/text/hook';
import * as v from 'valibot';
import { withoutQuery } from './images';
import { maybe } from './replies';

/** MediaWiki allows a title 255 bytes. */
const LONGEST_TITLE = 255;

export const imageSchema = v.object({
  source: v.pipe(
    v.string(),
    v.regex(/^https?:\/\//),
    v.transform(withoutQuery),
    v.maxLength(CARD_LIMITS.url),
  ),
  width: wholeNumber(1),
  height: wholeNumber(1),
});

/** What the Action API and the REST summaries both say of a page. */
export const pageSchema = v.object({
  pageid: wholeNumber(1),
  title: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(LONGEST_TITLE),
    v.transform((title) => title.replaceAll('_', ' ')),
  ),
  description: maybe(v.pipe(v.string(), v.trim(), v.nonEmpty())),
  extract: maybe(v.string()),
  thumbnail: maybe(imageSchema),
});

export function cardOf(
  lang: Language,
  page: v.InferOutput<typeof pageSchema>,
  topic: Topic | null = null,
): Card {
  const { pageid, title, description, extract = '', thumbnail } = page;

  return {
    id: articleId(lang, pageid),
    lang,
    pageId: pageid,
    title,
    ...leadAndHook(extract, lang, title),
    description: description ? cutAtWord(description, CARD_LIMITS.description) : null,
    imageUrl: thumbnail?.source ?? null,
    imageSize: thumbnail ? { width: thumbnail.width, height: thumbnail.height } : null,
    sourceUrl: sourceUrlOf(lang, title),
    category: topic && categoryOfTopic(topic),
    topic,
  };
}
