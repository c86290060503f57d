import type { Card } from '@learning-feed/core/model/card';
import { framing } from '@learning-feed/core/picture/framing';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import { CardImage } from '../../../parts/picture/CardImage';
import { PictureViewer } from '../../../parts/picture/PictureViewer';
import { categoryLook } from '../../../ui/categoryLook';
import { Pinned } from '../../../ui/Pinned';
import { useStores } from '../../../ui/storesContext';
import { OVER_PICTURE, PLATE, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { WikiImage } from '../../../ui/WikiImage';
import { usePage } from '../pageContext';
import { LeadCredit } from './LeadCredit';

/** The stage is taller for a square or a portrait, but always leaves room for the lead. */
const ASPECTS = { landscape: 1.6, other: 1.25 };
const TALLEST = 400;

type ShownProps = Pick<ImageProps, 'style' | 'onLoad'> & { card: Card };

function StoredImage({ card, ...props }: ShownProps): ReactElement | null {
  const { articles } = useStores();
  const { data: uri } = useQuery({
    queryKey: ['storedPicture', card.id],
    queryFn: () => articles.getState().pictureUri(card.id),
    gcTime: 0,
  });

  return uri ? <Image accessibilityIgnoresInvertColors {...props} source={{ uri }} /> : null;
}

/** The feed's copy, or Wikipedia's, or else the one that was downloaded when the article was saved. */
function LeadImage({ card, ...props }: ShownProps): ReactElement {
  const saved = <StoredImage card={card} {...props} />;
  const fetched = (
    <WikiImage url={pictureAt(card, PICTURE_WIDTHS.card)} fallback={saved} {...props} />
  );
  return <CardImage card={card} fallback={fetched} {...props} />;
}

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
            <LeadImage
              card={card}
              onLoad={() => setLoaded(true)}
              style={[styles.picture, picture]}
            />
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
            image: <StoredImage card={card} style={StyleSheet.absoluteFill} />,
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
