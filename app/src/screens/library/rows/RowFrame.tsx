import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { space } from '../../../ui/theme';
import { SwipeToRemove } from './SwipeToRemove';

interface Props {
  menuLabel: string;
  onMenu(): void;
  onRemove(): boolean;
  children(swiping: boolean): ReactNode;
}

/** A row that a swipe removes, with the button of its menu. */
export function RowFrame({ menuLabel, onMenu, onRemove, children }: Props): ReactElement {
  return (
    <SwipeToRemove onRemove={onRemove}>
      {(swiping) => (
        <View style={styles.row}>
          <View style={styles.content}>{children(swiping)}</View>
          <IconButton quiet icon={Ellipsis} label={menuLabel} onPress={() => swiping || onMenu()} />
        </View>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  content: { flex: 1 },
});
