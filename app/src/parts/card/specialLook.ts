import type { Reason } from '@learning-feed/core/feed/reason';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Star from 'lucide-react-native/icons/star';

interface SpecialLook {
  Icon: LucideIcon;
  /** For its heading. */
  tint: string;
  /** For its backdrop. */
  deep: string;
}

/** The cards that have a design of their own. */
export const SPECIAL_LOOKS = {
  didYouKnow: { Icon: Lightbulb, tint: '#FBBF24', deep: '#4A3114' },
  onThisDay: { Icon: CalendarDays, tint: '#7DE3D3', deep: '#0C3F45' },
  featured: { Icon: Star, tint: '#F3D9A4', deep: '#3F1D4A' },
} satisfies Record<string, SpecialLook>;

export type Special = Extract<Reason, { kind: keyof typeof SPECIAL_LOOKS }>;

export const isSpecial = (reason: Reason): reason is Special => reason.kind in SPECIAL_LOOKS;
