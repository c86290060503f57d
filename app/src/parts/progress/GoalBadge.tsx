import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Ring } from '../../ui/Ring';
import { useTheme } from '../../ui/theme';

/** The sign of a goal that is met: a flame in a closed ring. */
export function GoalBadge({ size }: { size: number }): ReactElement {
  const { goal } = useTheme();

  return (
    <Ring share={1} size={size} thickness={size / 12}>
      <Flame size={Math.round(size * 0.45)} color={goal} fill={goal} />
    </Ring>
  );
}
