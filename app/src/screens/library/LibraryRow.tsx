import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import { detailOf, type ShelfRow } from '../../stores/library/shelves';
import { AppText } from '../../ui/AppText';
import { ArticleRow } from '../../ui/ArticleRow';
import { IconButton } from '../../ui/IconButton';
import { Meter } from '../../ui/Meter';
import { useStores } from '../../ui/storesContext';
import { space, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { SwipeToRemove } from './SwipeToRemove';

function Marks({ row }: { row: ShelfRow }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const readyOffline = useStore(useStores().articles, (state) => state.isReadyOffline(row.id));

  return (
    <View style={styles.marks}>
      {row.kind === 'recent' && (
        <View style={styles.mark}>
          <Meter share={row.progress} colour={theme.accent} style={styles.meter} />
          <AppText variant="caption" tone="muted">
            {t.library.shareRead(t.common.percent(row.progress))}
          </AppText>
        </View>
      )}
      {readyOffline && (
        <View style={styles.mark}>
          <CircleArrowDown size={14} color={theme.right} />
          <AppText variant="caption" tone="muted">
            {t.library.readyOffline}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface Props {
  row: ShelfRow;
  onRemove(row: ShelfRow): boolean;
}

export const LibraryRow = memo(function LibraryRow({ row, onRemove }: Props): ReactElement {
  const t = useMessages();
  const openArticle = useOpenArticle();
  const { card } = row;

  return (
    <SwipeToRemove onRemove={() => onRemove(row)}>
      {(swiping) => (
        <View style={styles.row}>
          <View style={styles.article}>
            <ArticleRow
              title={card.title}
              detail={detailOf(card)}
              imageUrl={card.imageUrl}
              imageSize={card.imageSize}
              category={card.category}
              onPress={() => swiping || openArticle(card)}
            >
              <Marks row={row} />
            </ArticleRow>
          </View>
          <IconButton
            quiet
            icon={X}
            label={t.library.removeTitle(card.title)}
            onPress={() => swiping || onRemove(row)}
          />
        </View>
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  article: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2 },
  meter: { width: 40, height: 4 },
});
