import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../../parts/card/CardText';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import type { FaceProps } from './face';
import { Kicker } from './Kicker';
import { Subject } from './Subject';

/** Wikipedia never updates these lines, so each says from which year it is. */
export function DidYouKnowFace({
  card,
  reason,
  line,
  sizes,
  picture,
}: FaceProps<'didYouKnow'>): ReactElement {
  const t = useMessages();

  return (
    <>
      <View style={styles.head}>
        <Kicker kind="didYouKnow" note={t.feed.fromYear(reason.year)} />
        <Line text={line} bold={reason.bold} size={sizes.opening} />
      </View>
      {picture}
      <Subject card={card} sizes={sizes} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, marginBottom: space.sm },
});
