import type { Card } from '../model/card';
import type { Category } from '../model/category';
import { stepNumber, type Path } from '../path/path';
import type { Drawn } from './batch';
import type { Origin } from './pooled';

/** A step that the feed may show under All. */
export interface DueStep {
  card: Card;
  path: Path;
  /** Its own, or else its subject's. One with neither may take any slot. */
  category: Category | null;
}

export function originOnPath(path: Path, { id }: Card): Origin {
  const { title } = path;
  const number = stepNumber(path, id);
  return number ? { kind: 'step', title, number } : { kind: 'nearPath', title };
}

/** Gives one slot to the first of the steps whose category has one. The surprises stay. */
export function withStep(drawn: readonly Drawn[], steps: readonly DueStep[]): readonly Drawn[] {
  for (const { card, path, category } of steps) {
    const replaced =
      drawn.find((other) => other.card.id === card.id) ??
      drawn.find(({ slot }) => !slot.surprise && slot.category === (category ?? slot.category));
    if (!replaced) continue;

    const step = { ...replaced, card, wording: undefined, origin: originOnPath(path, card) };
    return drawn.map((other) => (other === replaced ? step : other));
  }
  return drawn;
}
