import { contentsOf } from '@learning-feed/core/article/contents';
import { SHARE_THAT_COUNTS } from '@learning-feed/core/reading/visit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { minutesLeft, type PlaceStore } from '../../../stores/visit/placeStore';
import type { VisitStore } from '../../../stores/visit/visitStore';
import { AppText } from '../../../ui/AppText';
import { Pinned } from '../../../ui/Pinned';
import { Ring } from '../../../ui/Ring';
import { useStores } from '../../../ui/storesContext';
import { space, type, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { usePage } from '../pageContext';

const RING = 14;
/** In points. A narrower line leaves the counting to its ring, and the room to the section's name. */
const ROOM_FOR_WORDS = 320;
const QUIET = { variant: 'caption', tone: 'muted', numberOfLines: 1 } as const;

function Whereabouts({ place }: { place: PlaceStore }): ReactElement {
  const t = useMessages();
  const minutes = useStore(place, ({ view }) => view && minutesLeft(view));
  const section = useStore(place, ({ view }) => {
    const top = view?.top?.block ?? -1;
    return (
      view &&
      contentsOf(view.blocks)
        .filter(({ block }) => block <= top)
        .at(-1)?.title
    );
  });

  return (
    <View style={styles.whereabouts}>
      {minutes !== null && (
        <AppText {...QUIET} style={styles.section}>
          {section ?? t.reader.introduction}
        </AppText>
      )}
      {minutes ? <AppText {...QUIET}>· {t.reader.minutesLeft(minutes)}</AppText> : null}
    </View>
  );
}

function Counting({ id, visit }: { id: string; visit: VisitStore }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { width } = usePage();
  const counted = useStore(useStores().progress, ({ day }) => day.articleIds.includes(id));
  const percent = useStore(visit, ({ nearness }) => Math.floor(nearness * 100));
  const seconds = useStore(visit, ({ secondsToGo }) => secondsToGo);
  const words = counted ? t.reader.counted : t.reader.countsIn(seconds);

  return (
    <View accessible role="img" aria-label={words} style={styles.counting}>
      {width >= ROOM_FOR_WORDS && <AppText {...QUIET}>{words}</AppText>}
      {counted ? (
        <CircleCheck size={RING} color={theme.goal} />
      ) : (
        <Ring share={percent / 100} size={RING} thickness={2.5} />
      )}
    </View>
  );
}

function ProgressBar({ place }: { place: PlaceStore }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const percent = useStore(place, ({ view }) => Math.floor((view?.sight.progress ?? 0) * 400) / 4);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t.reader.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { borderColor: theme.line }]}
    >
      <View style={[styles.mark, { backgroundColor: theme.goal }]} />
      <View style={[styles.passed, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

/** The section, the minutes left, how near the article is to counting, and the progress bar. */
export function ReadingStatus({ id, visit }: { id: string; visit: VisitStore }): ReactElement {
  const { place } = visit.getState();

  return (
    <>
      <View style={styles.line}>
        <Pinned>
          <Whereabouts place={place} />
          <Counting id={id} visit={visit} />
        </Pinned>
      </View>
      <ProgressBar place={place} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: type.caption.lineHeight,
    flexDirection: 'row',
    gap: space.md,
    marginTop: -6,
    marginBottom: 6,
    paddingHorizontal: space.xl,
  },
  whereabouts: { flex: 1, flexDirection: 'row', gap: space.xs },
  section: { flexShrink: 1 },
  counting: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { height: 3, borderBottomWidth: 1 },
  passed: { height: 3 },
  mark: { position: 'absolute', left: `${SHARE_THAT_COUNTS * 100}%`, width: 3, height: 3 },
});
