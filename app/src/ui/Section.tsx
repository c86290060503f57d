import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Panel } from './Panel';

interface Props {
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** A panel under a heading of its own. */
export function Section({ title, hint, children }: Props): ReactElement {
  return (
    <Panel>
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} variant="rowTitle">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { gap: 2 },
});
