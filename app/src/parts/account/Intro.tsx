import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { space } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';

export function Intro({ title, text }: { title: string; text: string }): ReactElement {
  const { short } = useRoom();

  return (
    <View style={styles.intro}>
      <AppText role="heading" variant={short ? 'title' : 'display'}>
        {title}
      </AppText>
      <AppText tone="muted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingBottom: space.sm },
});
