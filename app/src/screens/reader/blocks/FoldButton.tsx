import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import type { Fold } from '../list/rows';

interface Props {
  fold: Fold;
  open: boolean;
  onPress(): void;
}

export function FoldButton({ fold: { first, start, end }, open, onPress }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const isBox = first.kind === 'box';
  const Chevron = open ? ChevronUp : ChevronDown;

  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={open}
        onPress={onPress}
        style={[
          styles.button,
          { backgroundColor: theme.surface, borderColor: theme.line },
          isBox && open && styles.topOfBox,
        ]}
      >
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {isBox ? (first.title ?? t.reader.quickFacts) : t.reader.sources(end - start)}
        </AppText>
        <Chevron size={20} color={theme.text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.lg, paddingHorizontal: space.xl },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  topOfBox: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  title: { flex: 1 },
});
