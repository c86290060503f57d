import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import notices from './notices.json';

const FIRST_SCREENFUL = 14;

function Notice({ name, licence, text }: (typeof notices)[number]): ReactElement {
  const theme = useTheme();
  const [isOpen, setOpen] = useState(false);
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <View style={[styles.notice, { borderColor: theme.line }]}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
        <View style={styles.name}>
          <AppText variant="smallLabel">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {licence}
          </AppText>
        </View>
        <Chevron size={20} color={theme.muted} />
      </Touchable>
      {isOpen && (
        <AppText variant="small" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

/** `npm run notices` writes the texts. They are long, so load this module with import(). */
export function Notices(): ReactElement {
  const count = useDeferredValue(notices.length, FIRST_SCREENFUL);

  return (
    <View>
      {notices.slice(0, count).map((notice) => (
        <Notice key={notice.name} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  name: { flex: 1 },
  text: { paddingBottom: space.lg },
});
