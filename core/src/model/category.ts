export const CATEGORIES = [
  'science',
  'technology',
  'history',
  'art_culture',
  'nature',
  'sports',
] as const;

export type Category = (typeof CATEGORIES)[number];

export function byCategory<T>(value: (category: Category) => T): Record<Category, T> {
  const entries = CATEGORIES.map((category) => [category, value(category)]);
  return Object.fromEntries(entries) as Record<Category, T>;
}
