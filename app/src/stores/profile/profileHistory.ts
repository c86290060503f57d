import type { Profile } from '@learning-feed/core/taste/profile';

export type Change = (profile: Profile) => Profile;

/** A change can be undone until this many others have followed it. */
const UNDO_DEPTH = 50;

interface ProfileHistory {
  current(): Profile;
  apply(change: Change, at: number): void;
  /** Replays what came after a change without it, which is exact whatever was clamped meanwhile. */
  undo(change: Change): void;
}

export function createProfileHistory(first: Profile): ProfileHistory {
  let profile = first;
  let steps: { before: Profile; change: Change; at: number }[] = [];

  function apply(change: Change, at: number): void {
    steps = [...steps.slice(-UNDO_DEPTH), { before: profile, change, at }];
    profile = { ...change(profile), updatedAt: at };
  }

  return {
    current: () => profile,
    apply,

    undo(change) {
      const place = steps.findIndex((step) => step.change === change);
      const [undone, ...later] = place < 0 ? [] : steps.splice(place);
      if (!undone) return;

      profile = undone.before;
      for (const step of later) apply(step.change, step.at);
    },
  };
}
