import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { space, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

interface Props {
  icon: LucideIcon;
  name: string;
  value: number;
}

/** One figure of the reader's record, in a row that wraps when the figures outgrow it. */
export function Tally({ icon: Icon, name, value }: Props): ReactElement {
  const theme = useTheme();
  const figure = useMessages().common.number(value);

  return (
    <Panel accessible role="group" aria-label={`${name}: ${figure}`} style={styles.tally}>
      <Icon size={20} color={theme.goal} />
      <AppText variant="figure">{figure}</AppText>
      <AppText variant="caption" tone="muted">
        {name}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tally: { flexGrow: 1, minWidth: '30%', gap: 2, padding: space.md, paddingRight: space.xs },
});
