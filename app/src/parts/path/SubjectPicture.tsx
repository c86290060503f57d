import type { Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import { framing } from '@learning-feed/core/picture/framing';
import { pictureAt } from '@learning-feed/core/picture/thumbnail';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { categoryLook } from '../../ui/categoryLook';
import { KeptImage } from '../../ui/KeptImage';
import { OVER_PICTURE, PLATE } from '../../ui/theme';
import { useKeptPicture } from '../../ui/useKeptPicture';
import { useSize } from '../../ui/useSize';
import { Emblem } from '../card/Emblem';

interface Props {
  card: Card | undefined;
  category: Category | null;
  /** The width to fetch. */
  pixels: number;
  style: StyleProp<ViewStyle>;
}

/** A subject's picture, or its category's emblem until there is one. */
export function SubjectPicture({ card, category, pixels, style }: Props): ReactElement {
  const [room, onLayout] = useSize();
  const [loaded, setLoaded] = useState(false);
  const kept = useKeptPicture(card?.id);
  const url = card ? pictureAt(card, pixels) : null;
  const framed = url !== null && room && framing(url, card?.imageSize ?? room, room);

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.stage, loaded ? styles.behindPicture : categoryLook(category).gradient, style]}
    >
      {room && !loaded && <Emblem category={category} room={room} />}
      {framed && (
        <View style={[styles.frame, framed.frame, loaded && styles.plate]}>
          <KeptImage
            kept={kept}
            url={url}
            onLoad={() => setLoaded(true)}
            style={[styles.picture, framed.picture]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  behindPicture: { backgroundColor: OVER_PICTURE.background },
  frame: { position: 'absolute', overflow: 'hidden' },
  plate: { backgroundColor: PLATE },
  picture: { position: 'absolute' },
});
