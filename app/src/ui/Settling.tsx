import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../shell/doubleTap';

interface Props {
  /** Changes whenever a tap has put other buttons in place. Null while none has. */
  shift: number | null;
  children: ReactNode;
}

/** Fills its parent, and keeps the second half of a double tap from buttons that have just arrived. */
export function Settling({ shift, children }: Props): ReactElement {
  const [settled, setSettled] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(shift), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shift]);

  return (
    <View style={styles.fill}>
      {children}
      {settled !== shift && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
