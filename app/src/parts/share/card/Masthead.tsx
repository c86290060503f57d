import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Messages } from '../../../i18n/en';
import { AppMark } from '../../../ui/AppMark';
import { categoryLook } from '../../../ui/categoryLook';
import { MESSAGES } from '../../../ui/useMessages';
import { SPECIAL_LOOKS, type Special } from '../../card/specialLook';
import { PX } from './pixels';
import { Print } from './Print';

/** The image may be seen on any later day, so it gives dates in full. */
function headingOf({ category }: Card, special: Special | null, t: Messages): string {
  switch (special?.kind) {
    case 'didYouKnow':
      return t.share.didYouKnow(special.year);
    case 'onThisDay':
      return t.share.onThisDay(t.feed.dayAndMonth(special.date), t.feed.year(special.year));
    case 'featured':
      return t.share.featured;
    case undefined:
      return category ? t.common.categories[category] : t.share.noCategory;
  }
}

export function Masthead({ card, special }: { card: Card; special: Special | null }): ReactElement {
  const t = MESSAGES[card.lang];
  const { Icon, tint } = special ? SPECIAL_LOOKS[special.kind] : categoryLook(card.category);

  return (
    <View style={styles.masthead}>
      <Icon size={36 * PX} color={tint} />
      <Print pixels={31} style={[styles.heading, { color: tint }]}>
        {headingOf(card, special, t)}
      </Print>
      <AppMark size={48 * PX} />
      <Print pixels={27} serif style={styles.name}>
        {t.common.appName}
      </Print>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', gap: 14 * PX },
  heading: { flex: 1, fontWeight: '700' },
  name: { fontWeight: '700' },
});
