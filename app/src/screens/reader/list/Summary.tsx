import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../ui/theme';
import { Prose } from '../text/Prose';

/** The card's own text: there to read before any reply, and all there is if none comes. */
export function Summary({ card }: { card: Card }): ReactElement {
  return (
    <View style={styles.summary}>
      {card.lead.split('\n').map((text, index) => (
        <Prose key={index} runs={[{ kind: 'text', text, style: {} }]} voice="body" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingTop: space.lg, paddingHorizontal: space.xl },
});
