import type { Card } from '@learning-feed/core/model/card';
import { PICTURE_WIDTHS } from '@learning-feed/core/picture/thumbnail';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubjectPicture } from '../../parts/path/SubjectPicture';
import { AppText } from '../../ui/AppText';
import { Headline } from '../../ui/Headline';
import { space } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';

interface Props {
  title: string;
  subject: Card | undefined;
  kicker: string;
  children: ReactNode;
}

export function PathHead({ title, subject, kicker, children }: Props): ReactElement {
  const { short } = useRoom();

  return (
    <View style={styles.head}>
      <SubjectPicture
        card={subject}
        category={subject?.category ?? null}
        pixels={PICTURE_WIDTHS.card}
        style={[styles.cover, short && styles.lowCover]}
      />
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
  cover: { height: 190, marginHorizontal: -space.xl, marginBottom: space.md },
  lowCover: { height: 120 },
});
