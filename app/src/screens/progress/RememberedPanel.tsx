import { sum } from '@learning-feed/core/model/numbers';
import { rememberedByCategory } from '@learning-feed/core/review/remembered';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useReviews } from '../../parts/quiz/useReviews';
import { AppText } from '../../ui/AppText';
import { CategoryMeter } from '../../ui/CategoryMeter';
import { Panel } from '../../ui/Panel';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

export function RememberedPanel(): ReactElement {
  const t = useMessages();
  const today = useStore(useStores().device, (state) => state.today);
  const reviews = useReviews();
  const remembered = useMemo(() => rememberedByCategory(reviews, today), [reviews, today]);
  const counts = remembered.map(({ count }) => count);
  const total = sum(counts);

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
      {remembered.map(({ category, count }) => (
        <CategoryMeter
          key={category}
          category={category}
          figure={t.common.number(count)}
          share={count / Math.max(...counts)}
        />
      ))}
    </Panel>
  );
}
