import type { Picture } from '@learning-feed/core/article/model';
import type { Size } from '@learning-feed/core/picture/framing';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { PLATE, radius, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { WikiImage } from '../../../ui/WikiImage';
import { PictureViewer } from '../../picture/PictureViewer';
import { usePage } from '../pageContext';

/** The plate comes with the picture, so that a dark page has no bright gaps while it loads. */
export function PlatedImage({
  url,
  alt,
  size,
}: {
  url: string;
  alt?: string;
  size: Size;
}): ReactElement {
  const [loaded, setLoaded] = useState(false);

  return (
    <View style={[size, loaded && styles.plate]}>
      <WikiImage url={url} alt={alt || undefined} onLoad={() => setLoaded(true)} style={size} />
    </View>
  );
}

interface Props {
  picture: Picture;
  caption: string;
  size: Size;
}

/** A picture that opens full screen. */
export function ArticlePicture({ picture, caption, size }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { lang } = usePage();
  const [viewing, setViewing] = useState(false);

  return (
    <View style={size}>
      <Touchable
        aria-label={t.picture.view(picture.alt)}
        onPress={() => setViewing(true)}
        style={[styles.frame, { backgroundColor: theme.line }]}
      >
        <ImageIcon size={24} color={theme.muted} style={styles.icon} />
        <PlatedImage url={picture.url} size={size} />
      </Touchable>

      {viewing && (
        <PictureViewer
          lang={lang}
          url={picture.largeUrl}
          caption={caption || picture.alt}
          standIn={{ size, image: <WikiImage url={picture.url} style={StyleSheet.absoluteFill} /> }}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { backgroundColor: PLATE },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm / 2,
    overflow: 'hidden',
  },
  icon: { position: 'absolute' },
});
