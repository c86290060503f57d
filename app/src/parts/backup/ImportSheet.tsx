import type { Backup } from '@learning-feed/core/backup/format';
import { shownRecent } from '@learning-feed/core/sync/retention';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

function Count({ name, items }: { name: string; items: readonly unknown[] }): ReactElement {
  const figure = useMessages().common.number(items.length);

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
export function ImportSheet({ offered }: { offered: Backup }): ReactElement {
  const { backup: t, common } = useMessages();
  const { busy, importOffered, dismiss } = useStore(useStores().backup);

  return (
    <Sheet title={t.ask} onClose={dismiss}>
      <Section title={t.madeOn(offered.date)}>
        <Count name={t.holds.saved} items={offered.saved.filter(({ deleted }) => !deleted)} />
        <Count name={t.holds.recent} items={shownRecent(offered.recent)} />
        <Count name={t.holds.days} items={offered.days} />
        <Count name={t.holds.reviews} items={offered.reviews} />
        <Count name={t.holds.muted} items={offered.profile.mutedTitles} />
      </Section>
      <AppText variant="small" tone="muted">
        {t.effect}
      </AppText>
      <Button label={t.confirm} busy={busy === 'import'} onPress={() => void importOffered()} />
      <Button kind="plain" label={common.cancel} onPress={dismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
