import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { categoryLook } from './categoryLook';
import { Meter } from './Meter';
import { space, useTheme } from './theme';
import { useMessages } from './useMessages';

interface Props {
  category: Category | null;
  figure: string;
  /** The length of the bar, from 0 to 1. */
  share: number;
}

export function CategoryMeter({ category, figure, share }: Props): ReactElement {
  const t = useMessages();
  const { Icon, colour, tint } = categoryLook(category);
  const hue = useTheme().dark ? tint : colour;
  const name = category ? t.common.categories[category] : t.progress.otherCategory;

  return (
    <View accessible role="group" aria-label={`${name}: ${figure}`} style={styles.row}>
      <Icon size={22} color={hue} />
      <View style={styles.wide}>
        <View style={styles.row}>
          <AppText variant="small" style={styles.wide}>
            {name}
          </AppText>
          <AppText variant="smallLabel">{figure}</AppText>
        </View>
        <Meter share={share} colour={hue} style={styles.meter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
  meter: { height: 6, marginTop: space.xs },
});
