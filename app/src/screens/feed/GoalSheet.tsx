import { SHARE_THAT_COUNTS, TIME_THAT_COUNTS_MS } from '@learning-feed/core/reading/visit';
import type { ReactElement } from 'react';
import { TodayPanel } from '../../parts/progress/TodayPanel';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/Sheet';
import { useMessages } from '../../ui/useMessages';

/** Says what counts towards the daily goal, since swiping alone does not. */
export function GoalSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();

  return (
    <Sheet title={t.feed.goal.title} onClose={onClose}>
      <AppText>
        {t.feed.goal.counts(t.common.percent(SHARE_THAT_COUNTS), TIME_THAT_COUNTS_MS / 1000)}
      </AppText>
      <AppText tone="muted">{t.feed.goal.doesNotCount}</AppText>
      <TodayPanel />
      <Button
        kind="secondary"
        label={t.feed.goal.seeProgress}
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      />
    </Sheet>
  );
}
