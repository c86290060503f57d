import type { Category } from '@learning-feed/core/model/category';
import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Palette from 'lucide-react-native/icons/palette';
import Trophy from 'lucide-react-native/icons/trophy';

interface CategoryLook {
  Icon: LucideIcon;
  /** Carries white text. */
  colour: string;
  /** The same hue, behind a card. */
  deep: string;
  /** The same hue, for icons on a dark surface. */
  tint: string;
  gradient: { backgroundColor: string; backgroundImage: string };
}

const look = (Icon: LucideIcon, colour: string, deep: string, tint: string): CategoryLook => ({
  Icon,
  colour,
  deep,
  tint,
  gradient: {
    backgroundColor: deep,
    backgroundImage: `linear-gradient(165deg, ${colour}, ${deep})`,
  },
});

const LOOKS: Record<Category | 'none', CategoryLook> = {
  science: look(Atom, '#4F46E5', '#1E1B4B', '#A5B4FC'),
  technology: look(Cpu, '#0E7490', '#082F49', '#67E8F9'),
  history: look(Landmark, '#B45309', '#451A03', '#FCD34D'),
  art_culture: look(Palette, '#BE185D', '#500724', '#F9A8D4'),
  nature: look(Leaf, '#15803D', '#052E16', '#86EFAC'),
  sports: look(Trophy, '#C2410C', '#450A0A', '#FDBA74'),
  none: look(BookOpen, '#475569', '#0F172A', '#CBD5E1'),
};

export function categoryLook(category: Category | null): CategoryLook {
  return LOOKS[category ?? 'none'];
}
