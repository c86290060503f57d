import type { Card } from '@learning-feed/core/model/card';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { OVER_PICTURE } from '../../../ui/theme';
import { Emblem } from '../../card/Emblem';
import type { Special } from '../../card/specialLook';
import { Caption } from './Caption';
import { Illustration } from './Illustration';
import { CARD_SIZE } from './pixels';
import type { CreditedPicture } from './smallPrint';
import { useCaptionFit } from './useCaptionFit';

interface Props {
  card: Card;
  special: Special | null;
  quote: string | null;
  /** Null for the gradient. It stays the same for as long as the card is mounted. */
  picture: CreditedPicture | null;
  /** Set while a picture may yet take the gradient's place. */
  provisional: boolean;
}

/** The image that is passed on. */
export function ShareCard({ card, special, quote, picture, provisional }: Props): ReactElement {
  const { noteDrawn, dropPicture } = useStores().share.getState();
  const view = useRef<HostInstance>(null);
  const { scale, room, onLayout } = useCaptionFit();
  const [loaded, setLoaded] = useState(picture === null);
  const drawn = room !== null && loaded && !provisional;

  useEffect(() => {
    if (!drawn) return;
    noteDrawn(view.current);
    return () => noteDrawn(null);
  }, [drawn, noteDrawn]);

  // Android can capture only a view that has not been flattened into its parent.
  return (
    <View ref={view} collapsable={false} style={styles.card}>
      <View style={styles.room}>
        {room && picture && (
          <Illustration
            picture={picture}
            room={room}
            onLoad={() => setLoaded(true)}
            onFail={dropPicture}
          />
        )}
        {room && !(picture && loaded) && <Emblem category={card.category} room={room} />}
      </View>
      <View onLayout={onLayout}>
        <Caption card={card} special={special} quote={quote} picture={picture} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, overflow: 'hidden', backgroundColor: OVER_PICTURE.background },
  room: { flex: 1 },
});
