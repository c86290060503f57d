import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { lazyView } from '../../ui/lazyView';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

const SharePreview = lazyView(async () => (await import('./SharePreview')).SharePreview);

/** Each screen that can share mounts one, and it closes when that screen is left. */
export function ShareSheet(): ReactElement | null {
  const t = useMessages();
  const { card, busy, failed, close, send } = useStore(useStores().share);
  const focused = useIsFocused();
  useFocusEffect(useCallback(() => close, [close]));
  if (!card || !focused) return null;

  return (
    <Sheet title={t.common.share} onClose={close}>
      {failed && <Warning text={t.share.failed[failed]} />}
      <SharePreview key={card.id} card={card} />
      <Button
        icon={ImageIcon}
        label={t.share.image}
        busy={busy === 'image'}
        onPress={() => void send('image')}
      />
      <Button
        kind="secondary"
        icon={Link}
        label={t.share.link}
        busy={busy === 'link'}
        disabled={busy === 'image'}
        onPress={() => void send('link')}
      />
    </Sheet>
  );
}
