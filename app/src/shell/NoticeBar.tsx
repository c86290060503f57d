import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../ui/AppText';
import { Pinned } from '../ui/Pinned';
import { Rise } from '../ui/Rise';
import { SmallButton } from '../ui/SmallButton';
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
  const { notice, covered, expire, undo, takeOffer } = useStore(useStores().notices);
  const place = atTop
    ? { top: insets.top + BAR_CLEARANCE }
    : { bottom: insets.bottom + BAR_CLEARANCE };

  useAnnouncement(notice && [notice.subject, notice.text(t)].filter(Boolean).join('. '));
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(expire, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, expire]);

  return (
    <View role="status" aria-live="polite" style={[styles.place, place]}>
      {notice && (
        <ThemeContext value={DARK}>
          <Rise style={[column, !notice.undo && styles.untouchable]}>
            {covered.length > 0 && <View style={[styles.bar, styles.coveredEdge]} />}
            <Pinned>
              <View style={styles.bar}>
                <View style={styles.words}>
                  {notice.subject !== undefined && (
                    <AppText variant="smallLabel" numberOfLines={1}>
                      {notice.subject}
                    </AppText>
                  )}
                  <AppText variant="small">{notice.text(t)}</AppText>
                </View>
                <View style={styles.actions}>
                  {notice.offer && (
                    <SmallButton label={notice.offer.label(t)} onPress={takeOffer} />
                  )}
                  {notice.undo && <SmallButton label={t.common.undo} onPress={undo} />}
                </View>
              </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: OVER_PICTURE.line,
    borderRadius: radius.md,
    backgroundColor: DARK.line,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  untouchable: { pointerEvents: 'none' },
  coveredEdge: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    top: space.sm,
    bottom: -space.sm,
  },
  words: {
    flexGrow: 1,
    flexBasis: 100,
    flexShrink: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto', paddingRight: space.sm },
});
