import { CATEGORIES, type Category } from '../model/category';
import type { Profile } from '../taste/profile';
import { chooseCard, runningTopics, type Surroundings } from './choose';
import type { Pooled, Available } from './pooled';
import { drawCategory, type Slot } from './slots';

/** A card in its slot. */
export type Drawn = Pooled & { slot: Slot };

export interface Draw extends Omit<Surroundings, 'taste'> {
  profile: Profile;
  filter: Category | null;
  available: Available;
  /** How many cards are wanted now, even if other categories have to stand in for late ones. */
  atLeast: number;
}

/** Keeps the planned order, unless that would lead to three cards of one category in a row. */
function nextSlot(slots: readonly Slot[], recent: readonly Pooled[]): Slot | undefined {
  const [second, last] = [recent.at(-2)?.card.category, recent.at(-1)?.card.category];
  const allowed = slots.filter(({ category }) => category !== last || category !== second);

  const isCrowded = ({ category }: Slot): boolean => {
    const same = slots.filter((slot) => slot.category === category).length;
    return same > 1 && same >= 2 * (slots.length - same);
  };
  return allowed.find(isCrowded) ?? allowed[0] ?? slots[0];
}

/** Fills the slots that the pools can fill. The rest stay open, so no card waits for a slow pool. */
export function fillSlots(slots: readonly Slot[], draw: Draw): { drawn: Drawn[]; open: Slot[] } {
  const { profile, filter, following, atLeast, random } = draw;
  const available = { ...draw.available };
  const recent = [...draw.recent];
  const open = [...slots];
  const drawn: Drawn[] = [];
  const surroundings = { taste: profile.taste, recent, following, random };

  const has = (shelf: keyof Available): boolean => available[shelf].length > 0;
  const shelfOf = (slot: Slot): keyof Available =>
    slot.surprise && has('daily') ? 'daily' : slot.category;
  const standIn = ({ surprise }: Slot): keyof Available =>
    drawCategory(CATEGORIES.filter(has), surprise, profile.weights, random) ??
    (has('daily') ? 'daily' : 'other');

  for (;;) {
    const pressed = drawn.length < atLeast;
    const ready = open.filter((slot) => has(shelfOf(slot)));
    const slot = nextSlot(ready, recent) ?? (pressed && !filter ? open[0] : undefined);
    if (!slot) break;

    const shelf = ready.length > 0 ? shelfOf(slot) : standIn(slot);
    const chosen = chooseCard(available[shelf], slot.surprise, surroundings);
    if (!chosen) break;

    const isThird = runningTopics(surroundings).some((topic) => topic === chosen.card.topic);
    if (isThird && !pressed) break;

    available[shelf] = available[shelf].filter((pooled) => pooled !== chosen);
    open.splice(open.indexOf(slot), 1);
    recent.push(chosen);
    drawn.push({ ...chosen, slot });
  }

  return { drawn, open };
}
