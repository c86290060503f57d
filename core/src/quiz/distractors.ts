import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import { OPTION_COUNT, type QuestionSources } from './question';

/** The other cards in a card's language: its own category first, and read ones before shown ones. */
export function neighboursOf(card: Card, { read, shown, random }: QuestionSources): Card[] {
  const others = [...shuffled(read, random), ...shuffled(shown, random)].filter(
    ({ id, lang }) => lang === card.lang && id !== card.id,
  );

  return [
    ...others.filter(({ category }) => category === card.category),
    ...others.filter(({ category }) => category !== card.category),
  ];
}

/**
 * The first three wrong options, or as many as there are. `optionOf` sees those taken so far, and
 * gives null to pass a candidate over.
 */
export function wrongOptions<T>(
  candidates: readonly T[],
  optionOf: (candidate: T, taken: readonly string[]) => string | null,
): string[] {
  const taken: string[] = [];

  for (const candidate of candidates) {
    const option = optionOf(candidate, taken);
    if (option !== null) taken.push(option);
    if (taken.length === OPTION_COUNT - 1) break;
  }
  return taken;
}
