import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hook, Line } from '../../../parts/card/CardText';
import { AppText } from '../../../ui/AppText';
import { CategoryTag } from '../../../ui/CategoryTag';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { CardTitle } from './CardTitle';
import type { FaceProps } from './face';
import { reasonText } from './reasonText';

export function ArticleFace({ card, reason, line, hook, sizes, picture }: FaceProps): ReactElement {
  const why = reasonText(reason, useMessages());

  return (
    <>
      {picture}
      <View style={styles.labels}>
        <CategoryTag category={card.category} />
        {why !== null && (
          <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.why}>
            {why}
          </AppText>
        )}
      </View>
      <CardTitle title={card.title} size={sizes.title} />
      {hook !== null && <Hook text={hook} size={sizes.hook} />}
      <Line text={line} size={sizes.line} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  why: { flex: 1, fontSize: 13 },
});
