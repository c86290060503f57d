import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

export const VERDICT_LOOKS = {
  right: { Icon: Check, fill: 'rightSoft' },
  wrong: { Icon: X, fill: 'wrongSoft' },
} as const;
