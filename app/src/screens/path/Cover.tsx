import type { Card } from '@learning-feed/core/model/card';
import { PICTURE_WIDTHS } from '@learning-feed/core/picture/thumbnail';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SubjectPicture } from '../../parts/path/SubjectPicture';
import { PictureViewer } from '../../parts/picture/PictureViewer';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';

/** The subject's picture. A tap shows it whole, with its credit. */
export function Cover({ subject }: { subject: Card }): ReactElement {
  const t = useMessages();
  const { short } = useRoom();
  const [viewing, setViewing] = useState(false);
  const { lang, title, category, imageUrl } = subject;

  const picture = (
    <SubjectPicture
      card={subject}
      category={category}
      pixels={PICTURE_WIDTHS.card}
      style={[styles.cover, short && styles.low]}
    />
  );
  if (imageUrl === null) return picture;

  return (
    <>
      <Touchable aria-label={t.picture.view(title)} onPress={() => setViewing(true)}>
        {picture}
      </Touchable>
      {viewing && (
        <PictureViewer
          lang={lang}
          url={imageUrl}
          caption={title}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { height: 210, marginHorizontal: -space.xl, marginBottom: space.md },
  low: { height: 136 },
});
