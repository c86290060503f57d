import type { Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { SubjectPicture } from '../../../parts/path/SubjectPicture';
import { AppText } from '../../../ui/AppText';
import { OVER_PICTURE, radius, SCRIM, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

const PIXELS = 330;
/** Holds the longest word of a title. With larger text, fewer tiles share a row. */
const NARROWEST = 86;

interface Props {
  title: string;
  card: Card | undefined;
  category: Category;
  busy: boolean;
  onPress(): void;
}

export function SubjectTile({ title, card, category, busy, onPress }: Props): ReactElement {
  const t = useMessages();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={t.explore.follow(title)}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.tile, { flexBasis: NARROWEST * fontScale }]}
    >
      <SubjectPicture card={card} category={category} pixels={PIXELS} style={styles.picture} />
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={OVER_PICTURE.text}
          style={[styles.picture, styles.busy]}
        />
      )}
      <AppText variant="smallLabel" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xs },
  picture: { width: '100%', aspectRatio: 1.2, maxHeight: 160, borderRadius: radius.md },
  busy: { position: 'absolute', backgroundColor: SCRIM },
  title: { fontSize: 13, lineHeight: 18 },
});
