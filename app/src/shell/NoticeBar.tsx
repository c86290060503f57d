import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Pinned } from '../ui/Pinned';
import { Rise } from '../ui/Rise';
import { useStores } from '../ui/storesContext';
import { column, DARK, OVER_PICTURE, radius, space, ThemeContext } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useMessages } from '../ui/useMessages';

const SHOWN_MS = 6000;
/** Clears the feed's filter row above, or the tab bar below. */
const BAR_CLEARANCE = 72;

/** On the feed the notice sits at the top, since the card's buttons are at the bottom. */
export function NoticeBar({ atTop }: { atTop: boolean }): ReactElement {
  const t = useMessages();
  const insets = useSafeAreaInsets();
  const { notice, hide, undo } = useStore(useStores().notices);
  const place = atTop
    ? { top: insets.top + BAR_CLEARANCE }
    : { bottom: insets.bottom + BAR_CLEARANCE };

  useAnnouncement(notice && notice.text(t));
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, hide]);

  return (
    <View role="status" aria-live="polite" style={[styles.place, place]}>
      {notice && (
        <ThemeContext value={DARK}>
          <Rise style={[styles.bar, column, !notice.undo && styles.untouchable]}>
            <Pinned>
              <AppText variant="small" style={styles.text}>
                {notice.text(t)}
              </AppText>
              {notice.undo && (
                <Button kind="plain" label={t.common.undo} onPress={undo} style={styles.undo} />
              )}
            </Pinned>
          </Rise>
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.xl, right: space.xl, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: OVER_PICTURE.line,
    borderRadius: radius.md,
    backgroundColor: DARK.line,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, padding: space.lg },
  undo: { paddingLeft: space.xs },
});
