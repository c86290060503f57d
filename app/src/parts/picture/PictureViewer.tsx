import type { Language } from '@learning-feed/core/model/language';
import type { Size } from '@learning-feed/core/picture/framing';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { column, OVER_PICTURE, PLATE, space, ThemeContext } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useSize } from '../../ui/useSize';
import { WikiImage } from '../../ui/WikiImage';
import { Credit } from './Credit';
import { Zoomable } from './Zoomable';

interface Props {
  lang: Language;
  url: string;
  caption: string;
  /** A copy that is already at hand. It shows until the picture has loaded, or if it never does. */
  preview?: { image: ReactNode; size: Size };
  /** Lies over the picture, and zooms with it. */
  overlay?: ReactNode;
  onClose(): void;
}

function FullPicture({
  url,
  preview,
  overlay,
  room,
}: Pick<Props, 'url' | 'preview' | 'overlay'> & { room: Size }): ReactElement {
  const t = useMessages();
  const [loaded, setLoaded] = useState<Size>();

  const shape = loaded ?? preview?.size;
  const { width, height } = shape ?? room;
  const scale = Math.min(room.width / width, room.height / height);

  return (
    <Zoomable size={{ width: width * scale, height: height * scale }} room={room}>
      <View style={[styles.picture, shape && styles.plate]}>
        {!loaded && preview?.image}
        <WikiImage
          url={url}
          resizeMode="contain"
          onLoad={({ nativeEvent: { source } }) => setLoaded((size) => size ?? source)}
          fallback={
            !preview && (
              <AppText tone="muted" centred>
                {t.picture.failed}
              </AppText>
            )
          }
          style={StyleSheet.absoluteFill}
        />
        {overlay}
      </View>
    </Zoomable>
  );
}

/** A picture on the full screen, with its credit. Open for as long as it is mounted. */
export function PictureViewer({
  lang,
  url,
  caption,
  preview,
  overlay,
  onClose,
}: Props): ReactElement {
  const t = useMessages();
  const insets = useSafeAreaInsets();
  const [room, onLayout] = useSize();
  const clearOfBars = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t.picture.picture}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={OVER_PICTURE}>
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.viewer, clearOfBars]}
        >
          <View style={styles.bar}>
            <IconButton icon={X} label={t.common.close} onPress={onClose} />
          </View>
          <View onLayout={onLayout} style={styles.room}>
            {room && <FullPicture url={url} preview={preview} overlay={overlay} room={room} />}
          </View>
          <ScrollView style={[styles.about, column]} contentContainerStyle={styles.words}>
            {caption !== '' && <AppText selectable>{caption}</AppText>}
            <Credit lang={lang} url={url} />
          </ScrollView>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVER_PICTURE.background },
  bar: { alignItems: 'flex-end', padding: space.sm },
  room: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, justifyContent: 'center' },
  plate: { backgroundColor: PLATE },
  about: { flexGrow: 0, maxHeight: '40%' },
  words: { gap: space.md, padding: space.xl },
});
