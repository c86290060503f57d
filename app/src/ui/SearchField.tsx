import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './IconButton';
import { radius, space, type, useTheme, PINNED_FONT_SCALE } from './theme';
import { useMessages } from './useMessages';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: theme.surface, borderColor: focused ? theme.accent : theme.line },
      ]}
    >
      <Search size={20} color={theme.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        style={[styles.input, { color: theme.text }]}
      />
      {value !== '' && <IconButton icon={X} label={t.common.clear} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  // The field's border shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
