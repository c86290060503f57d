import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';

export function Point({ title, text }: { title: ReactNode; text: string }): ReactElement {
  return (
    <View>
      <AppText variant="smallLabel">{title}</AppText>
      <AppText variant="small" tone="muted">
        {text}
      </AppText>
    </View>
  );
}
