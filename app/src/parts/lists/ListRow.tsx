import type { List } from '@learning-feed/core/library/lists';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { ListCover } from './ListCover';

interface Props {
  list: List;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress(): void;
}

export function ListRow({ list, checked, onPress }: Props): ReactElement {
  const t = useMessages().library.lists;
  const theme = useTheme();
  const isChoice = checked !== undefined;
  const Box = checked ? CircleCheck : Circle;
  const Sign = isChoice ? Box : ChevronRight;

  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <ListCover list={list} style={isChoice ? styles.small : undefined} />
      <View style={styles.words}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {list.name}
        </AppText>
        <AppText variant="small" tone="muted">
          {t.count(list.articleIds.size)}
        </AppText>
      </View>
      <Sign size={24} color={checked ? theme.accent : theme.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  small: { width: 48, height: 48 },
  words: { flex: 1 },
});
