import { CATEGORIES, type Category } from '../model/category';
import type { Profile } from '../taste/profile';
import { chooseCard, runningTopics, type Surroundings } from './choose';
import type { Available, Pooled, PoolName } from './pooled';
import { drawCategory, type Slot } from './slots';

/** A card in its slot. */
export type Drawn = Pooled & { slot: Slot };

interface Draw extends Omit<Surroundings, 'taste'> {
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

  const has = (pool: PoolName): boolean => available[pool].length > 0;
  const hasFact = (pool: PoolName): boolean => available[pool].some(({ telling }) => telling);

  /** A surprise needs a fact, so one whose category has none goes to another. */
  function poolOf({ category, surprise, didYouKnow }: Slot): PoolName {
    if (!surprise) return category;
    if (didYouKnow && has('didYouKnow')) return 'didYouKnow';
    if (has('daily')) return 'daily';
    if (!has(category) || hasFact(category)) return category;
    return drawCategory(CATEGORIES.filter(hasFact), true, profile.weights, random) ?? category;
  }

  function standIn({ surprise }: Slot): PoolName {
    const choices = CATEGORIES.filter(surprise && CATEGORIES.some(hasFact) ? hasFact : has);
    return (
      drawCategory(choices, surprise, profile.weights, random) ??
      (['daily', 'didYouKnow'] as const).find(has) ??
      'other'
    );
  }

  for (;;) {
    const pressed = drawn.length < atLeast;
    // A feed opens on what was asked for, whichever pool is filled first.
    const ready = open.filter((slot) => (recent.length > 0 || !slot.surprise) && has(poolOf(slot)));
    const slot = nextSlot(ready, recent) ?? (pressed && !filter ? open[0] : undefined);
    if (!slot) break;

    const pool = ready.length > 0 ? poolOf(slot) : standIn(slot);
    // A card outside the six categories may take any ordinary slot, but only one in three.
    const isOpen = !filter && !slot.surprise && recent.slice(-2).every(({ card }) => card.category);
    const pools = new Set<PoolName>(isOpen ? [pool, 'other'] : [pool]);
    const choices = [...pools].flatMap((name) => available[name]);
    const chosen = chooseCard(choices, slot.surprise, surroundings);
    if (!chosen) break;

    const isThird = runningTopics(surroundings).some((topic) => topic === chosen.card.topic);
    if (isThird && !pressed) break;

    for (const name of pools) available[name] = available[name].filter((card) => card !== chosen);
    open.splice(open.indexOf(slot), 1);
    recent.push(chosen);
    drawn.push({ ...chosen, slot });
  }

  return { drawn, open };
}
