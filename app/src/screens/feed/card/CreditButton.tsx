import type { Card } from '@learning-feed/core/model/card';
import type { Size } from '@learning-feed/core/picture/framing';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardImage } from '../../../parts/picture/CardImage';
import { PictureViewer } from '../../../parts/picture/PictureViewer';
import { OVER_PICTURE, radius, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import Info from 'lucide-react-native/icons/info';

interface Props {
  card: Card;
  url: string;
  size: Size;
}

/** In the picture's corner. It opens the whole picture, with its author and licence. */
export function CreditButton({ card, url, size }: Props): ReactElement {
  const t = useMessages();
  const [viewing, setViewing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t.feed.pictureCredit}
        onPress={() => setViewing(true)}
        style={styles.button}
      >
        <Info size={22} strokeWidth={1.6} color={OVER_PICTURE.text} style={styles.icon} />
      </Touchable>
      {viewing && (
        <PictureViewer
          lang={card.lang}
          url={url}
          caption={card.title}
          preview={{ size, image: <CardImage card={card} style={StyleSheet.absoluteFill} /> }}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { borderRadius: radius.pill, backgroundColor: OVER_PICTURE.surface },
});
