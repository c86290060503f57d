import type { Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SubjectPicture } from '../../../parts/path/SubjectPicture';
import { AppText } from '../../../ui/AppText';
import { radius, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

const PIXELS = 330;
/** Holds the longest word of a title. With larger text, fewer tiles share a row. */
const NARROWEST = 86;

interface Props {
  title: string;
  card: Card | undefined;
  category: Category;
  onPress(): void;
}

export function SubjectTile({ title, card, category, onPress }: Props): ReactElement {
  const t = useMessages();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={t.explore.follow(title)}
      onPress={onPress}
      style={[styles.tile, { flexBasis: NARROWEST * fontScale }]}
    >
      <SubjectPicture card={card} category={category} pixels={PIXELS} style={styles.picture} />
      <AppText variant="smallLabel" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xs },
  picture: { width: '100%', aspectRatio: 1.2, maxHeight: 160, borderRadius: radius.md },
  title: { fontSize: 13, lineHeight: 18 },
});
