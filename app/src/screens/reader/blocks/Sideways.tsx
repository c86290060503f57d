import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { radius, useTheme } from '../../../ui/theme';

/** An overhang of a few points is rounding, or a margin. */
const SLACK = 4;

function Cue({ side }: { side: 'left' | 'right' }): ReactElement {
  const theme = useTheme();
  const Chevron = side === 'left' ? ChevronLeft : ChevronRight;

  return (
    <View aria-hidden style={[styles.cue, { [side]: 0, backgroundColor: theme.accentSoft }]}>
      <Chevron size={16} color={theme.accent} />
    </View>
  );
}

/** Scrolls what is wider than `room`, with an arrow on each side that hides some of it. */
export function Sideways({ room, ...props }: ScrollViewProps & { room: number }): ReactElement {
  const [contentWidth, setContentWidth] = useState(0);
  const [at, setAt] = useState<'start' | 'middle' | 'end'>('start');
  const overhang = contentWidth - room;

  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        scrollsChildToFocus={false}
        scrollEventThrottle={16}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => {
          const { x } = nativeEvent.contentOffset;
          if (x < SLACK) setAt('start');
          else setAt(x < overhang - SLACK ? 'middle' : 'end');
        }}
        {...props}
      />
      {overhang > SLACK && at !== 'start' && <Cue side="left" />}
      {overhang > SLACK && at !== 'end' && <Cue side="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: radius.sm / 2,
    pointerEvents: 'none',
  },
});
