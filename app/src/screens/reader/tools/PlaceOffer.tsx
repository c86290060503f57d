import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { space, TOUCH_TARGET } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ToolTray } from './ToolTray';

interface Props {
  onAccept(): void;
  onDecline(): void;
}

/** For a reader who is elsewhere in the article than where they left it. */
export function PlaceOffer({ onAccept, onDecline }: Props): ReactElement {
  const t = useMessages();

  return (
    <ToolTray>
      <View aria-live="polite" style={styles.row}>
        <Button
          kind="secondary"
          icon={BookOpen}
          label={t.reader.resume}
          onPress={onAccept}
          style={styles.accept}
        />
        <IconButton icon={X} label={t.reader.stayHere} onPress={onDecline} />
      </View>
    </ToolTray>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  accept: { flex: 1, minHeight: TOUCH_TARGET },
});
