import { DARK, LIGHT } from '../../../ui/theme';

/** A marker pen over the words that were found, the same in both themes. */
export const FOUND_LOOKS = {
  current: { backgroundColor: '#FB923C', color: LIGHT.text },
  other: { backgroundColor: `${DARK.goal}CC`, color: LIGHT.text },
} as const;

export type FoundLook = keyof typeof FOUND_LOOKS;
