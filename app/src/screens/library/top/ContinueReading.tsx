import { clamp } from '@learning-feed/core/model/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { unfinishedRead } from '../../../stores/visit/unfinishedRead';
import { AppText } from '../../../ui/AppText';
import { Meter } from '../../../ui/Meter';
import { useStores } from '../../../ui/storesContext';
import { radius, space, useTheme } from '../../../ui/theme';
import { Thumbnail } from '../../../ui/Thumbnail';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { useCatalogue } from '../useCatalogue';

export function ContinueReading(): ReactElement | null {
  const t = useMessages().library;
  const theme = useTheme();
  const stores = useStores();
  const openArticle = useOpenArticle();
  const read = unfinishedRead(useCatalogue(), stores);
  if (!read) return null;

  const { id, card, progress } = read;
  const { minutes } = stores.places.of(id);
  const share = minutes?.whole ? clamp(1 - minutes.left / minutes.whole, 0, 1) : progress;

  return (
    <Touchable
      onPress={() => openArticle(card)}
      style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.line }]}
    >
      <Thumbnail
        articleId={id}
        url={card.imageUrl}
        size={card.imageSize}
        category={card.category}
      />
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          {t.continueReading}
          {minutes?.left ? ` · ${t.minutesLeft(minutes.left)}` : null}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {card.title}
        </AppText>
        <Meter share={share} colour={theme.accent} style={styles.meter} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.xl,
    marginVertical: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
  meter: { height: 4, marginTop: 6 },
});
