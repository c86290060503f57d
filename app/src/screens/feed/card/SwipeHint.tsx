import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { OVER_PICTURE, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

export function SwipeHint({ cardId }: { cardId: string }): ReactElement | null {
  const t = useMessages();
  const shown = useStore(useStores().swipeHint, (hint) => hint.cardId === cardId);
  if (!shown) return null;

  return (
    <View style={styles.hint}>
      <ChevronsUp size={18} color={OVER_PICTURE.muted} />
      <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
        {t.feed.swipeHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginBottom: space.sm,
  },
});
