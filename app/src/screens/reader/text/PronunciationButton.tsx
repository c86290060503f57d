import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

/** In ems: the icon, and the room that it takes in its line. */
const ICON = 0.9;
const ROOM = { width: 1.3, height: 0.7 };

interface Props {
  fontSize: number;
  open: boolean;
  onPress(): void;
}

/** Stands after a name. Its target is larger than the room that it takes. */
export function PronunciationButton({ fontSize, open, onPress }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const em = fontSize * useWindowDimensions().fontScale;
  const size = ICON * em;
  const width = ROOM.width * em;
  const height = ROOM.height * em;

  return (
    <View style={{ width, height }}>
      <Touchable
        aria-label={t.reader.pronunciation}
        aria-expanded={open}
        onPress={onPress}
        style={[
          styles.target,
          { top: (height - TOUCH_TARGET) / 2, right: (size - TOUCH_TARGET) / 2 },
        ]}
      >
        <Speech size={size} color={open ? theme.accent : theme.muted} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
