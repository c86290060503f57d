import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { space, useTheme } from '../../../ui/theme';
import { usePage } from '../pageContext';

/** In ems. */
const SIZE = 0.75;

/** Ends a highlight that has a note. */
export function NoteSign(): ReactElement {
  const size = SIZE * usePage().fontSize * useWindowDimensions().fontScale;

  return (
    <View aria-hidden style={{ width: size + 2 * space.xs, height: size, alignItems: 'center' }}>
      <MessageSquareText size={size} color={useTheme().muted} />
    </View>
  );
}
