import { contentsOf } from '@learning-feed/core/article/contents';
import type { Block } from '@learning-feed/core/article/model';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

/** The entries before the current one that stay in sight take this many points. */
const LEAD_IN = 2.5 * TOUCH_TARGET;

interface Props {
  blocks: readonly Block[];
  /** The block at the top of the screen. */
  topBlock: number;
  onChoose(block: number): void;
  onClose(): void;
  /** Follows the last entry. */
  children: ReactNode;
}

/** A sheet of the article's sections, which opens at the current one. */
export function Contents({ blocks, topBlock, onChoose, onClose, children }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const [startAt, setStartAt] = useState(0);
  const entries = [{ block: -1, level: 2, title: t.reader.introduction }, ...contentsOf(blocks)];
  const current = entries.filter(({ block }) => block <= topBlock).at(-1);

  return (
    <Sheet title={t.reader.contents} startAt={startAt} onClose={onClose}>
      <View style={styles.entries}>
        {entries.map((entry) => (
          <Touchable
            key={entry.block}
            onLayout={
              entry === current
                ? ({ nativeEvent }) => setStartAt(Math.max(nativeEvent.layout.y - LEAD_IN, 0))
                : undefined
            }
            onPress={() => onChoose(entry.block)}
            style={[
              styles.entry,
              { paddingLeft: space.md + Math.max(entry.level - 2, 0) * space.lg },
              entry === current && { backgroundColor: theme.accentSoft },
            ]}
          >
            <AppText
              variant={entry.level > 2 ? 'body' : 'label'}
              tone={entry === current ? 'accent' : 'text'}
            >
              {entry.title}
            </AppText>
          </Touchable>
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entries: { marginHorizontal: -space.md },
  entry: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
});
