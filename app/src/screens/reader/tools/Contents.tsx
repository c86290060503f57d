import { contentsOf } from '@learning-feed/core/article/contents';
import type { Block } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  blocks: readonly Block[];
  /** The block at the top of the screen. */
  topBlock: number;
  onChoose(block: number): void;
}

export function Contents({ blocks, topBlock, onChoose }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const entries = [{ block: -1, level: 2, title: t.reader.introduction }, ...contentsOf(blocks)];
  const current = entries.filter(({ block }) => block <= topBlock).at(-1);

  return (
    <View style={styles.entries}>
      {entries.map((entry) => (
        <Touchable
          key={entry.block}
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
