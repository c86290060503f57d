import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

interface Props {
  secondsToWait: number;
  busy: boolean;
  onPress(): void;
}

export function ResendButton({ secondsToWait, ...button }: Props): ReactElement {
  const t = useMessages().account;
  if (secondsToWait === 0) return <Button kind="plain" label={t.resend} {...button} />;

  return (
    <AppText variant="small" tone="muted" centred style={styles.countdown}>
      {t.resendIn(secondsToWait)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: space.lg, fontVariant: ['tabular-nums'] },
});
