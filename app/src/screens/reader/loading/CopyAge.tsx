import { DAY_MS } from '@learning-feed/core/model/calendar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useStores } from '../../../ui/storesContext';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useProblem } from './problem';
import type { ShownCopy } from './useBody';

/** Says how old the text on screen is, from a day on, and offers today's. */
export function CopyAge({ copy }: { copy: ShownCopy }): ReactElement | null {
  const { offline: t, reader } = useMessages();
  const theme = useTheme();
  const { services, notices } = useStores();
  const [openedAt] = useState(services.clock.now);
  const [renewal, setRenewal] = useState<'underWay' | Error>();
  const problem = useProblem(renewal instanceof Error ? renewal : null);

  const days = Math.floor((openedAt - copy.storedAt) / DAY_MS);
  if (days < 1) return null;

  function renew(): void {
    setRenewal('underWay');
    copy
      .renew()
      .then(() => notices.getState().show({ text: ({ offline }) => offline.renewed }), setRenewal);
  }

  return (
    <View style={[styles.note, { backgroundColor: theme.surface, borderColor: theme.line }]}>
      <View style={styles.words}>
        <AppText variant="small" tone="muted">
          {t.age(days)}
        </AppText>
        {problem && (
          <AppText role="alert" variant="small">
            {problem === 'missing' ? t.gone : reader.problems[problem].title}
          </AppText>
        )}
      </View>
      {problem !== 'missing' && (
        <Button
          kind="plain"
          icon={RefreshCw}
          label={t.renew}
          busy={renewal === 'underWay'}
          onPress={renew}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: space.md,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  words: { flexGrow: 1, flexBasis: 120, paddingLeft: space.md, paddingVertical: space.sm },
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
});
