import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { radius, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

export interface StepState {
  number: number;
  isRead: boolean;
  isNext: boolean;
}

/** A step's number, or its tick. */
export function StepMark({ number, isRead, isNext }: StepState): ReactElement {
  const t = useMessages();
  const theme = useTheme();

  return (
    <View
      role="img"
      aria-label={(isRead ? t.path.stepRead : t.path.step)(number)}
      style={[
        styles.mark,
        { borderColor: isRead || isNext ? theme.accent : theme.line },
        isRead && { backgroundColor: theme.accent },
      ]}
    >
      {isRead ? (
        <Check size={16} strokeWidth={3} color={theme.onAccent} />
      ) : (
        <AppText variant="caption" allowFontScaling={false} style={styles.number}>
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  number: { fontWeight: '700' },
});
