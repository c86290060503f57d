import type { CheckedBackup } from '@learning-feed/core/backup/read';
import { RECENT_SHOWN } from '@learning-feed/core/sync/retention';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

function Count({ name, count = 0 }: { name: string; count?: number }): ReactElement {
  const figure = useMessages().common.number(count);

  return (
    <View accessible role="group" aria-label={`${name}: ${figure}`} style={styles.count}>
      <AppText variant="small" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="smallLabel">{figure}</AppText>
    </View>
  );
}

/** Says what a file holds, and asks before any of it is taken. */
export function ImportOffer({ offered }: { offered: CheckedBackup }): ReactElement {
  const { backup: t, common } = useMessages();
  const { busy, importOffered, dismiss } = useStore(useStores().backup);
  const { counts } = offered;
  const { reviews = 0, reviewsUnderWay = 0, waitingReviews = 0 } = counts;
  const importing = busy === 'import';

  return (
    <>
      <Section title={t.madeOn(offered.date)}>
        <Count name={t.holds.saved} count={counts.saved} />
        <Count name={t.holds.lists} count={counts.lists} />
        <Count name={t.holds.highlights} count={counts.highlights} />
        <Count name={t.holds.recent} count={Math.min(counts.recent ?? 0, RECENT_SHOWN)} />
        <Count name={t.holds.days} count={counts.days} />
        <Count name={t.holds.reviews} count={reviews + reviewsUnderWay + waitingReviews} />
        <Count name={t.holds.paths} count={counts.paths} />
        <Count name={t.holds.muted} count={offered.profile.mutedTitles.length} />
      </Section>
      <AppText variant="small" tone="muted">
        {t.effect}
      </AppText>
      <Button label={t.confirm} busy={importing} onPress={() => void importOffered()} />
      <Button kind="plain" label={common.cancel} disabled={importing} onPress={dismiss} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
