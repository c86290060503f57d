import { CODE_LENGTH, normalizeCode } from '@learning-feed/core/account/code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Intro } from '../../parts/account/Intro';
import { useAccount } from '../../parts/account/useAccount';
import type { Mail } from '../../stores/account/mail';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { space, type } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { ResendButton } from './ResendButton';
import { SignInField } from './SignInField';
import { useMailAge } from './useMailAge';

export function CodeStep({ header, mail }: { header: ReactNode; mail: Mail }): ReactElement {
  const t = useMessages().account;
  const { busy, problem, requestCode, verify, clearProblem, reset } = useStore(useAccount().signIn);
  const { minutesLeft, secondsUntilResend } = useMailAge(mail);
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);

  // The field has no `maxLength`, which would cut a pasted code before its spaces are gone.
  function change(typed: string): void {
    const followsRefusedCode =
      problem !== null && code.length === CODE_LENGTH && typed.startsWith(code);
    const digits = normalizeCode(followsRefusedCode ? typed.slice(CODE_LENGTH) : typed).slice(
      0,
      CODE_LENGTH,
    );
    if (digits === code && !followsRefusedCode) return;

    clearProblem();
    setCode(digits);
    if (digits.length === CODE_LENGTH) void verify(digits);
  }

  async function resend(): Promise<void> {
    const sent = await requestCode(mail.address);
    setResent(sent);
    if (sent) setCode('');
  }

  const submit = (): void => void verify(code);

  return (
    <Screen
      header={header}
      footer={<Button label={t.signIn} busy={busy === 'verifying'} onPress={submit} />}
    >
      <Intro title={t.codeTitle} text={t.codeText(mail.address, minutesLeft)} />
      <SignInField
        label={t.code}
        placeholder={'•'.repeat(CODE_LENGTH)}
        value={code}
        problem={problem}
        onChangeText={change}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      {resent && secondsUntilResend > 0 && !problem && (
        <AppText role="status" aria-live="polite" variant="small" tone="right">
          {t.resent}
        </AppText>
      )}
      <View>
        <ResendButton
          secondsToWait={secondsUntilResend}
          busy={busy === 'sending'}
          onPress={() => void resend()}
        />
        <Button kind="plain" label={t.changeAddress} disabled={busy !== null} onPress={reset} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: type.figure.fontSize,
    fontWeight: type.figure.fontWeight,
    letterSpacing: space.md,
    textAlign: 'center',
  },
});
