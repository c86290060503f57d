import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPECIAL_LOOKS, type Special } from '../../../parts/card/specialLook';
import { AppText } from '../../../ui/AppText';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

/** Names a special card, above all else on it. */
export function Kicker({ kind, note }: { kind: Special['kind']; note?: string }): ReactElement {
  const t = useMessages();
  const { Icon, tint } = SPECIAL_LOOKS[kind];

  return (
    <View style={styles.kicker}>
      <Icon size={18} color={tint} />
      <AppText variant="smallLabel" style={[styles.name, { color: tint }]}>
        {t.feed.special[kind]}
      </AppText>
      {note !== undefined && (
        <AppText variant="small" tone="muted" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  kicker: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  name: { flexShrink: 1 },
  note: { marginLeft: 'auto' },
});
