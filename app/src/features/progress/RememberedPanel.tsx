import { rememberedByCategory, type Remembered } from '@learning-feed/core/review/remembered';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { AppText } from '../../ui/AppText';
import { categoryLook } from '../../ui/categoryLook';
import { Meter } from '../../ui/Meter';
import { Panel } from '../../ui/Panel';
import { space, useTheme } from '../../ui/theme';
import { useReviews } from '../quiz/useReviews';

function CategoryRow({ category, count, most }: Remembered & { most: number }): ReactElement {
  const t = useMessages();
  const { Icon, colour, tint } = categoryLook(category);
  const hue = useTheme().dark ? tint : colour;
  const name = category ? t.common.categories[category] : t.progress.otherCategory;
  const figure = t.common.number(count);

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
        <Meter share={count / most} colour={hue} style={styles.meter} />
      </View>
    </View>
  );
}

export function RememberedPanel(): ReactElement {
  const t = useMessages();
  const today = useStore(useStores().device, (state) => state.today);
  const reviews = useReviews();
  const remembered = useMemo(() => rememberedByCategory(reviews, today), [reviews, today]);
  const counts = remembered.map(({ count }) => count);
  const total = counts.reduce((sum, count) => sum + count, 0);

  return (
    <Panel>
      <View>
        <AppText role="heading" aria-level={2} variant="label">
          {t.progress.remembered}
        </AppText>
        <AppText variant="small" tone="muted">
          {total > 0
            ? t.progress.rememberedOf(t.common.number(total), t.common.number(reviews.length))
            : t.progress.rememberedNone}
        </AppText>
      </View>
      {remembered.map((entry) => (
        <CategoryRow key={entry.category} {...entry} most={Math.max(...counts)} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
  meter: { height: 6, marginTop: space.xs },
});
