import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import { MAX_INTERESTS } from '@learning-feed/core/model/settings';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { categoryLook } from '../../ui/categoryLook';
import { OVER_PICTURE, radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';

const ROWS = [CATEGORIES.slice(0, 2), CATEGORIES.slice(2, 4), CATEGORIES.slice(4)];

interface Props {
  chosen: readonly Category[];
  onChange(chosen: Category[]): void;
}

function Tile({ category, chosen, onChange }: Props & { category: Category }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { short } = useRoom();
  const { Icon, colour, tint, gradient } = categoryLook(category);
  const checked = chosen.includes(category);
  const restingColour = theme.dark ? tint : colour;

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={!checked && chosen.length >= MAX_INTERESTS}
      onPress={() =>
        onChange(checked ? chosen.filter((other) => other !== category) : [...chosen, category])
      }
      style={[
        styles.tile,
        short && styles.snug,
        checked
          ? gradient
          : { backgroundColor: theme.surface, boxShadow: `0 0 0 1px ${theme.line}` },
      ]}
    >
      <View style={styles.icons}>
        <Icon size={32} color={checked ? OVER_PICTURE.text : restingColour} />
        {checked && <CircleCheck size={24} color={OVER_PICTURE.text} />}
      </View>
      <AppText
        variant={short ? 'smallLabel' : 'label'}
        maxFontSizeMultiplier={1.4}
        style={[styles.name, checked && { color: OVER_PICTURE.text }]}
      >
        {t.common.categories[category]}
      </AppText>
    </Touchable>
  );
}

/** The six categories as tiles. Once five are chosen, the sixth is blocked. */
export function InterestPicker(props: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((category) => (
            <Tile key={category} category={category} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: space.md },
  row: { flexGrow: 1, maxHeight: 160, flexDirection: 'row', gap: space.md },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.lg,
  },
  snug: { padding: space.md },
  // A name may run into the margin rather than wrap.
  name: { marginRight: -space.xs },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
