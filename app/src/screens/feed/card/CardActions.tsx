import type { FeedItem } from '@learning-feed/core/feed/reason';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveButton } from '../../../parts/article/SaveButton';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useStores } from '../../../ui/storesContext';
import { column, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';

export function CardActions({ card, reason, onOpen }: FeedItem & { onOpen(): void }): ReactElement {
  const t = useMessages();
  const { feed, share } = useStores();
  const { narrow, short } = useRoom();
  const dismiss = (): void => feed.getState().dismiss(card.id);

  return (
    <View style={[styles.actions, column, short && styles.tight]}>
      <Button
        icon={narrow ? undefined : BookOpen}
        label={t.common.open}
        onPress={onOpen}
        style={styles.open}
      />
      <SaveButton disc card={card} />
      <IconButton
        disc
        icon={Share2}
        label={t.common.share}
        onPress={() => share.getState().open(card, reason)}
      />
      <IconButton disc icon={EyeOff} label={t.feed.notInterested} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  tight: { paddingVertical: space.sm },
  open: { flex: 1, paddingHorizontal: space.xs },
});
