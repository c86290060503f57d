import type { Highlight } from '@learning-feed/core/highlight/highlight';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { RowFrame } from './RowFrame';

interface Props {
  id: string;
  /** Puts the article's title above it. */
  startsArticle: boolean;
  onMenu(highlight: Highlight): void;
}

export const HighlightRow = memo(function HighlightRow({
  id,
  startsArticle,
  onMenu,
}: Props): ReactElement | null {
  const t = useMessages().library.highlights;
  const theme = useTheme();
  const { highlights } = useStores();
  const openArticle = useOpenArticle();
  const highlight = useStore(highlights, (state) => state.get(id));
  if (!highlight) return null;

  const { articleId, lang, title, quote, note } = highlight;
  const open = (): void => openArticle({ lang, title, id: articleId }, { highlight: id });

  return (
    <>
      {startsArticle && (
        <AppText role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
      )}
      <RowFrame
        menuLabel={t.options}
        onMenu={() => onMenu(highlight)}
        onRemove={() => highlights.getState().remove(id)}
      >
        {(swiping) => (
          <Touchable
            onPress={() => swiping || open()}
            style={[styles.passage, { borderColor: theme.goal }]}
          >
            <AppText serif numberOfLines={8}>
              {quote.text}
            </AppText>
            {note !== '' && (
              <View style={styles.note}>
                <PenLine size={14} color={theme.muted} style={styles.pen} />
                <AppText variant="small" tone="muted" numberOfLines={4} style={styles.noteText}>
                  {note}
                </AppText>
              </View>
            )}
          </Touchable>
        )}
      </RowFrame>
    </>
  );
});

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xl, paddingTop: space.lg },
  passage: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: space.xs,
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 3,
  },
  note: { flexDirection: 'row', gap: 6 },
  pen: { marginTop: 3 },
  noteText: { flex: 1 },
});
