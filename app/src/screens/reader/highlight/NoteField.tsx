import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { PINNED_FONT_SCALE, radius, space, type, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

const HEIGHTS = { empty: 52, written: 96 };

interface Props {
  note: string;
  focused: boolean;
  onChange(note: string): void;
  onFocusChange(focused: boolean): void;
  /** Null while there is nothing to save. */
  onSave: (() => void) | null;
}

/** It has no `maxLength`, which would cut pasted text without a word. */
export function NoteField({ note, focused, onChange, onFocusChange, onSave }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();

  return (
    <View style={styles.row}>
      <TextInput
        multiline
        aria-label={t.highlight.note}
        placeholder={t.highlight.addNote}
        placeholderTextColor={theme.muted}
        value={note}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        style={[
          styles.field,
          {
            height: focused || note !== '' ? HEIGHTS.written : HEIGHTS.empty,
            color: theme.text,
            backgroundColor: theme.surface,
            borderColor: focused ? theme.accent : theme.line,
          },
        ]}
      />
      {onSave && <IconButton disc icon={Check} label={t.highlight.saveNote} onPress={onSave} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  // The field's border shows the focus, so it draws no outline.
  field: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.md + 2,
    paddingBottom: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.md,
    fontSize: type.body.fontSize,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
