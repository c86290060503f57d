import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Headline } from '../../ui/Headline';
import { Cover } from './Cover';

interface Props {
  title: string;
  subject: Card | undefined;
  kicker: string;
  children: ReactNode;
}

export function PathHead({ title, subject, kicker, children }: Props): ReactElement {
  return (
    <View style={styles.head}>
      {subject && <Cover subject={subject} />}
      <AppText variant="smallLabel" tone="accent">
        {kicker}
      </AppText>
      <Headline title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 2 },
});
