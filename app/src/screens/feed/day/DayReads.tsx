import type { Card } from '@learning-feed/core/model/card';
import { shownRecent } from '@learning-feed/core/sync/retention';
import type { DayRow } from '@learning-feed/core/sync/rows';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { AppText } from '../../../ui/AppText';
import { categoryLook } from '../../../ui/categoryLook';
import { useStores } from '../../../ui/storesContext';
import { OVER_PICTURE, space, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';
import { useWhileFocused } from '../../../ui/useWhileFocused';

function Read({ card }: { card: Card }): ReactElement {
  const openArticle = useOpenArticle();
  const { Icon, tint } = categoryLook(card.category);

  return (
    <Touchable onPress={() => openArticle(card)} style={styles.line}>
      <Icon size={20} color={tint} />
      <AppText variant="rowTitle" numberOfLines={1} style={styles.wide}>
        {card.title}
      </AppText>
      <ChevronRight size={18} color={OVER_PICTURE.muted} />
    </Touchable>
  );
}

/** As many of a day's reads as there is room for, the latest first, and a count of the rest. */
export function DayReads({ day }: { day: DayRow }): ReactElement {
  const t = useMessages();
  const { replica } = useStores();
  const [size, onLayout] = useSize();
  const recent = useWhileFocused(replica.subscribe, () => replica.list('recent'));

  const reads = shownRecent(recent).filter(({ id }) => day.articleIds.includes(id));
  const linesWanted = reads.length + (reads.length < day.articlesRead ? 1 : 0);
  const lines = Math.floor(Math.ceil(size?.height ?? 0) / TOUCH_TARGET);
  const listed = lines >= linesWanted ? reads : reads.slice(0, Math.max(0, lines - 1));

  return (
    <View onLayout={onLayout} style={[styles.list, { height: linesWanted * TOUCH_TARGET }]}>
      {listed.map(({ id, card }) => (
        <Read key={id} card={card} />
      ))}
      {listed.length > 0 && listed.length < day.articlesRead && (
        <View style={styles.line}>
          <AppText tone="muted" centred style={styles.wide}>
            {t.progress.moreReads(day.articlesRead - listed.length)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  line: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: OVER_PICTURE.line,
  },
  wide: { flex: 1 },
});
