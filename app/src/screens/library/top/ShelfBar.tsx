import { SHOWINGS, type Showing } from '@learning-feed/core/library/shelf';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { SortSheet } from './SortSheet';

/** Below this, the chips fit only without their count and some padding. */
const ROOMY_WIDTH = 360;

interface Props {
  /** Of all the articles. */
  count?: number;
  showing: Showing;
  onShow(showing: Showing): void;
  onSearch?(): void;
}

export function ShelfBar({ count, showing, onShow, onSearch }: Props): ReactElement {
  const { library: t, common } = useMessages();
  const theme = useTheme();
  const [isSorting, setSorting] = useState(false);
  const isTight = useWindowDimensions().width < ROOMY_WIDTH;

  function chip(option: Showing): ReactElement {
    const chosen = option === showing;
    const fill = chosen ? theme.text : theme.surface;

    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={chosen}
        onPress={() => onShow(option)}
        style={styles.target}
      >
        <View
          style={[
            styles.chip,
            isTight && styles.tight,
            { backgroundColor: fill, borderColor: chosen ? fill : theme.line },
          ]}
        >
          <AppText variant="smallLabel" style={chosen && { color: theme.background }}>
            {t.showings[option]}
            {option === 'all' && !isTight && count !== undefined && ` ${common.number(count)}`}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={t.show} style={styles.chips}>
          {SHOWINGS.map(chip)}
        </View>
      </ScrollView>
      <IconButton icon={ArrowUpDown} label={t.sort} onPress={() => setSorting(true)} />
      {onSearch && <IconButton icon={Search} label={t.saved.filter} onPress={onSearch} />}
      {isSorting && <SortSheet onClose={() => setSorting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  tight: { paddingHorizontal: 7 },
  chips: { flexDirection: 'row', gap: 6, paddingLeft: space.xl },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
