import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { DARK, radius, space } from '../ui/theme';

/** How many reviews are due, on the corner of a tab's icon. The tab's hint tells screen readers. */
export function DueBadge({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="caption" centred allowFontScaling={false} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    minWidth: 18,
    marginLeft: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: DARK.goal,
  },
  count: { color: DARK.background, fontSize: 11, fontWeight: '700' },
});
