import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryLook } from '../../../ui/categoryLook';
import { WikiImage } from '../../../ui/WikiImage';

/** The category's gradient, and over it a blurred, darkened copy of the picture once that has loaded. */
export function Backdrop({
  card,
  withPicture,
}: {
  card: Card;
  withPicture: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, categoryLook(card.category).gradient]}>
      {withPicture && (
        <>
          <WikiImage url={card.imageUrl} blurRadius={40} style={styles.blurred} />
          <View style={[StyleSheet.absoluteFill, styles.shade]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A blur fades out at its edges, so they lie outside the card.
  blurred: { position: 'absolute', top: '-10%', left: '-20%', width: '140%', height: '120%' },
  shade: { backgroundColor: 'rgba(0, 0, 0, 0.4)' },
});
