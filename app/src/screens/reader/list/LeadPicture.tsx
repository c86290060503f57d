import type { Card } from '@learning-feed/core/model/card';
import { framing } from '@learning-feed/core/picture/framing';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardImage } from '../../../parts/picture/CardImage';
import { PictureViewer } from '../../../parts/picture/PictureViewer';
import { categoryLook } from '../../../ui/categoryLook';
import { KeptImage } from '../../../ui/KeptImage';
import { Pinned } from '../../../ui/Pinned';
import { OVER_PICTURE, PLATE, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useKeptPicture } from '../../../ui/useKeptPicture';
import { useMessages } from '../../../ui/useMessages';
import { usePage } from '../pageContext';
import { LeadCredit } from './LeadCredit';

/** The stage is taller for a square or a portrait, but always leaves room for the lead. */
const ASPECTS = { landscape: 1.6, other: 1.25 };
const TALLEST = 400;

export function LeadPicture({ card, url }: { card: Card; url: string }): ReactElement {
  const t = useMessages();
  const [loaded, setLoaded] = useState(false);
  const [viewing, setViewing] = useState(false);

  const { Icon, gradient } = categoryLook(card.category);
  const size = card.imageSize;
  const isLandscape = !size || size.width / size.height > ASPECTS.other;
  const width = usePage().width + 2 * space.xl;
  const room = {
    width,
    height: Math.min(TALLEST, width / ASPECTS[isLandscape ? 'landscape' : 'other']),
  };
  const { frame, picture } = framing(url, size ?? room, room);

  const copies = { url: pictureAt(card, PICTURE_WIDTHS.card), kept: useKeptPicture(card.id) };
  const shown = { onLoad: () => setLoaded(true), style: [styles.picture, picture] };

  return (
    <>
      <Touchable onPress={() => setViewing(true)}>
        <View
          role="img"
          aria-label={t.picture.view(card.title)}
          style={[styles.stage, loaded ? styles.behindPicture : gradient, { height: room.height }]}
        >
          {!loaded && (
            <Icon size={96} strokeWidth={1} color={OVER_PICTURE.text} style={styles.emblem} />
          )}
          <View style={[styles.frame, frame, loaded && styles.plate]}>
            <CardImage card={card} fallback={<KeptImage {...copies} {...shown} />} {...shown} />
          </View>
        </View>
        <Pinned>
          <LeadCredit lang={card.lang} url={loaded ? url : null} />
        </Pinned>
      </Touchable>

      {viewing && (
        <PictureViewer
          lang={card.lang}
          url={url}
          caption={card.title}
          preview={{
            size: size ?? room,
            image: <KeptImage {...copies} style={StyleSheet.absoluteFill} />,
          }}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  behindPicture: { backgroundColor: OVER_PICTURE.background },
  emblem: { position: 'absolute', opacity: 0.25 },
  frame: { position: 'absolute', overflow: 'hidden' },
  plate: { backgroundColor: PLATE },
  picture: { position: 'absolute' },
});
