import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Pinned } from './Pinned';
import { Rise } from './Rise';
import { column, radius, SCRIM, space, useTheme } from './theme';
import { useMessages } from './useMessages';
import { useSingleTap } from './useSingleTap';

interface Props {
  title: string;
  /** Called by the close button, a tap outside, Android's back button and Escape. */
  onClose(): void;
  /** Turns all of those off. */
  locked?: boolean;
  /** How far down its content the sheet opens, in points. */
  startAt?: number;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, locked, startAt, children }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const close = (): void => (locked ? undefined : onClose());
  const onTapOutside = useSingleTap(close);
  const content = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    if (startAt) content.current?.scrollTo({ y: startAt, animated: false });
  }, [startAt]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={close}
        style={[styles.overlay, { paddingTop: insets.top + space.xl }]}
      >
        <Rise
          from={space.xxl}
          style={[
            styles.sheet,
            column,
            { backgroundColor: theme.background, boxShadow: `0 0 0 1px ${theme.line}` },
          ]}
        >
          <View style={styles.head}>
            <Pinned>
              <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
            </Pinned>
            <IconButton icon={X} label={t.common.close} disabled={locked} onPress={close} />
          </View>
          <ScrollView
            ref={content}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            {children}
          </ScrollView>
        </Rise>
        {/* Last in the tree, so that focus starts inside the sheet. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onTapOutside}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xs },
});
