import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { SignInProblem } from '../../stores/account/signInProblem';
import { AppText } from '../../ui/AppText';
import { KeepInViewContext } from '../../ui/ScreenScroller';
import { radius, space, type, useTheme, PINNED_FONT_SCALE } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

type Props = TextInputProps & { label: string; problem: SignInProblem | null };

export function SignInField({ label, problem, style, ...input }: Props): ReactElement {
  const t = useMessages().account;
  const theme = useTheme();
  const keepInView = useContext(KeepInViewContext);
  const [focused, setFocused] = useState(false);

  const calmBorder = focused ? theme.accent : theme.muted;
  const colours = {
    color: theme.text,
    backgroundColor: theme.surface,
    borderColor: problem ? theme.wrong : calmBorder,
  };
  const tries = problem?.triesLeft ? ` ${t.triesLeft(problem.triesLeft)}` : '';

  return (
    <View onLayout={keepInView} style={styles.field}>
      <AppText aria-hidden variant="smallLabel">
        {label}
      </AppText>
      <TextInput
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        {...input}
        aria-label={label}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, colours, style]}
      />
      {problem && <Warning text={t.problems[problem.cause] + tries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.md,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
