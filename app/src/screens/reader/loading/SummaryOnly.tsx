import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { space, TOUCH_TARGET } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ToolTray } from '../tools/ToolTray';
import type { Problem } from './problem';

interface Props {
  problem: Problem;
  onRetry(): void;
}

/** Says that the body is lacking. It stays in view, however long the summary is. */
export function SummaryOnly({ problem, onRetry }: Props): ReactElement {
  const t = useMessages();
  const { title, hint } = t.reader.problems[problem];
  const needsHint = problem === 'missing' || problem === 'unshowable';

  return (
    <ToolTray>
      <View style={styles.row}>
        <View role="alert" style={styles.words}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" tone="muted">
            {needsHint ? `${t.reader.summaryOnly} ${hint}` : t.reader.summaryOnly}
          </AppText>
        </View>
        {problem !== 'unshowable' && (
          <Button kind="secondary" label={t.common.retry} onPress={onRetry} style={styles.retry} />
        )}
      </View>
    </ToolTray>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  words: { flex: 1 },
  retry: { minHeight: TOUCH_TARGET, maxWidth: '50%', paddingHorizontal: space.md },
});
