import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Panel } from '../../../ui/Panel';
import { space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';
import { PROBLEM_ICONS, type Problem } from './problem';

interface Props {
  problem: Problem;
  onRetry(): void;
}

export function ProblemPanel({ problem, onRetry }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { narrow } = useRoom();
  const Icon = PROBLEM_ICONS[problem];
  const { title, hint } = t.reader.problems[problem];

  return (
    <Panel>
      <View role="alert" style={styles.cause}>
        {!narrow && <Icon size={22} color={theme.muted} />}
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        </View>
      </View>
      <Button kind="secondary" label={t.common.retry} onPress={onRetry} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  cause: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
