import type { Figure } from '@learning-feed/core/article/model';
import type { Size } from '@learning-feed/core/picture/framing';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeptImage } from '../../../ui/KeptImage';
import { PLATE, radius, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useKeptPicture } from '../../../ui/useKeptPicture';
import { useMessages } from '../../../ui/useMessages';
import { usePage } from '../pageContext';
import { Pins } from './Pins';

interface ImageProps {
  url: string;
  kept: string | null;
  alt?: string;
  size: Size;
  onFail?(): void;
}

/** The plate comes with the picture, so that a dark page has no bright gaps while it loads. */
export function PlatedImage({ alt, size, ...props }: ImageProps): ReactElement {
  const [loaded, setLoaded] = useState(false);

  return (
    <View style={[size, loaded && styles.plate]}>
      <KeptImage
        {...props}
        accessible={Boolean(alt)}
        aria-label={alt || undefined}
        onLoad={() => setLoaded(true)}
        style={[styles.image, size]}
      />
    </View>
  );
}

/** A picture that opens full screen. */
export function ArticlePicture({ figure, size }: { figure: Figure; size: Size }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { id, view } = usePage();
  const { url, alt, pins } = figure.picture;
  const kept = useKeptPicture(id, url);

  return (
    <Touchable
      aria-label={t.picture.view(alt)}
      onPress={() => view(figure)}
      style={[styles.frame, size, { backgroundColor: theme.line }]}
    >
      <ImageIcon size={24} color={theme.muted} style={styles.icon} />
      <PlatedImage url={url} kept={kept} size={size} />
      {pins && <Pins pins={pins} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plate: { backgroundColor: PLATE },
  image: { position: 'absolute' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm / 2,
    overflow: 'hidden',
  },
  icon: { position: 'absolute' },
});
