import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../../parts/card/CardText';
import { SPECIAL_LOOKS } from '../../../parts/card/specialLook';
import { AppText } from '../../../ui/AppText';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import type { FaceProps } from './face';
import { Kicker } from './Kicker';
import { Subject } from './Subject';

const YEAR_LEADING = 1.3;

/** A leaf of an almanac: the year, what happened, and then where to read of it. */
export function OnThisDayFace({
  card,
  reason,
  line,
  sizes,
  picture,
}: FaceProps<'onThisDay'>): ReactElement {
  const t = useMessages();
  const yearSize = { fontSize: sizes.year, lineHeight: Math.round(sizes.year * YEAR_LEADING) };

  return (
    <>
      <View style={styles.head}>
        <Kicker kind="onThisDay" note={t.feed.dayAndMonth(reason.date)} />
        <AppText variant="display" allowFontScaling={false} style={[styles.year, yearSize]}>
          {t.feed.year(reason.year)}
        </AppText>
        <Line text={line} size={sizes.line} />
      </View>
      {picture}
      <Subject card={card} sizes={sizes} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: space.sm },
  year: { color: SPECIAL_LOOKS.onThisDay.tint },
});
