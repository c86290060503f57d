import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { TasteList } from './TasteList';

interface Props {
  /** The oldest first. */
  titles: readonly string[];
  onUnmute(title: string): void;
}

export function MutedTitles({ titles, onUnmute }: Props): ReactElement {
  const t = useMessages().settings.taste;
  const theme = useTheme();

  const row = (title: string): ReactElement => (
    <View key={title} style={[styles.row, { borderColor: theme.line }]}>
      <AppText style={styles.title}>{title}</AppText>
      <IconButton quiet icon={Eye} label={t.unmute(title)} onPress={() => onUnmute(title)} />
    </View>
  );

  return (
    <TasteList name="muted" items={[...titles].reverse()}>
      {(shown) => <View>{shown.map(row)}</View>}
    </TasteList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  title: { flex: 1, paddingVertical: space.sm },
});
