import { sum } from '@learning-feed/core/model/numbers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CategoryMeter } from '../../ui/CategoryMeter';
import { Section } from '../../ui/Section';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useWhileFocused } from '../../ui/useWhileFocused';
import { RememberedPicture } from './RememberedPicture';

const SHOWN = { atFirst: 6, more: 18 };

export function RememberedPanel(): ReactElement | null {
  const t = useMessages();
  const { review } = useStores();
  const { counts, latest } = useWhileFocused(review.subscribe, review.getState().remembered);
  const [shown, setShown] = useState(SHOWN.atFirst);

  const total = sum(counts.map(({ count }) => count));
  const most = counts[0]?.count ?? 0;
  if (total === 0) return null;

  return (
    <Section title={t.progress.remembered} hint={t.progress.rememberedCount(total)}>
      <View style={styles.pictures}>
        {latest.slice(0, shown).map((article) => (
          <RememberedPicture key={article.id} article={article} />
        ))}
      </View>
      {shown < latest.length && (
        <Button
          kind="secondary"
          label={t.progress.showMore}
          onPress={() => setShown(shown + SHOWN.more)}
        />
      )}
      {counts.map(({ category, count }) => (
        <CategoryMeter
          key={category}
          category={category}
          figure={t.common.number(count)}
          share={count / most}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
});
