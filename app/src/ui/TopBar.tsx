import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { space } from './theme';
import { useMessages } from './useMessages';

interface Props {
  onBack(): void;
  title?: string;
  /** Buttons for the far end. */
  children?: ReactNode;
}

export function TopBar({ onBack, title, children }: Props): ReactElement {
  const t = useMessages();

  return (
    <View style={styles.bar}>
      <IconButton icon={ArrowLeft} label={t.common.back} onPress={onBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="label" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  title: { flex: 1, paddingHorizontal: space.xs },
});
