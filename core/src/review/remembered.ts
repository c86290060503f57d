import * as v from 'valibot';
import { articleIdSchema, CARD_LIMITS, type Card } from '../model/card';
import { PICTURE_WIDTHS, pictureAt } from '../picture/thumbnail';

/** In each category. Of an earlier article only the id is kept, which is enough to count it. */
const PICTURES_KEPT = 24;

const picturedSchema = v.object({
  id: articleIdSchema,
  title: v.pipe(v.string(), v.maxLength(CARD_LIMITS.title)),
  imageUrl: v.nullable(v.string()),
  /** When it came to be remembered. */
  at: v.number(),
});

/** The articles of one category whose last answer was right. */
export const rememberedSchema = v.object({
  /** Between spaces, so that thousands are read as quickly as one. */
  ids: v.string(),
  latest: v.pipe(v.array(picturedSchema), v.maxLength(PICTURES_KEPT)),
});

export type Remembered = v.InferOutput<typeof rememberedSchema>;
export type Pictured = v.InferOutput<typeof picturedSchema>;

export const NONE_REMEMBERED: Remembered = { ids: '', latest: [] };

const idsIn = ({ ids }: Remembered): string[] => (ids === '' ? [] : ids.split(' '));

export const countOf = (remembered: Remembered): number => idsIn(remembered).length;
export const holds = ({ ids }: Remembered, id: string): boolean => ` ${ids} `.includes(` ${id} `);

export function pictured(card: Card, at: number): Pictured {
  return { id: card.id, title: card.title, imageUrl: pictureAt(card, PICTURE_WIDTHS.row), at };
}

export function latestFirst<P extends Pictured>(articles: readonly P[]): P[] {
  return [...articles].sort((a, b) => b.at - a.at);
}

export function joined(held: Remembered, added: Remembered): Remembered {
  const ids = new Set(idsIn(held));
  const fresh = added.latest.filter(({ id }) => !ids.has(id));
  for (const id of idsIn(added)) ids.add(id);

  const latest = latestFirst([...fresh, ...held.latest]).slice(0, PICTURES_KEPT);
  return { ids: [...ids].join(' '), latest };
}

export function withArticles(held: Remembered, articles: Pictured[]): Remembered {
  return joined(held, { ids: articles.map(({ id }) => id).join(' '), latest: articles });
}

export function withoutArticle(held: Remembered, missed: string): Remembered {
  const ids = idsIn(held).filter((id) => id !== missed);
  return { ids: ids.join(' '), latest: held.latest.filter(({ id }) => id !== missed) };
}
