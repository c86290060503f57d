import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ListProblem } from '../../stores/library/listStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { PINNED_FONT_SCALE, radius, space, type, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

interface Props {
  initial?: string;
  action: string;
  onSubmit(typed: string): ListProblem | null;
  onDone(): void;
}

/** Asks for a list's name. A refusal leaves what was typed in the field. */
export function NameForm({ initial = '', action, onSubmit, onDone }: Props): ReactElement {
  const t = useMessages().library.lists;
  const theme = useTheme();
  const [typed, setTyped] = useState(initial);
  const [problem, setProblem] = useState<ListProblem | null>(null);

  function change(text: string): void {
    setTyped(text);
    setProblem(null);
  }

  function submit(): void {
    const refusal = onSubmit(typed);
    setProblem(refusal);
    if (!refusal) onDone();
  }

  const colours = {
    color: theme.text,
    backgroundColor: theme.surface,
    borderColor: problem ? theme.wrong : theme.accent,
  };

  return (
    <>
      <View style={styles.field}>
        <AppText aria-hidden variant="smallLabel">
          {t.nameLabel}
        </AppText>
        <TextInput
          aria-label={t.nameLabel}
          value={typed}
          onChangeText={change}
          onSubmitEditing={submit}
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          style={[styles.input, colours]}
        />
        {problem && <Warning text={t.problems[problem]} />}
      </View>
      <Button label={action} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.md,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
