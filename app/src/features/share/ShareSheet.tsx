import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Warning } from '../../ui/Warning';
import { SharePreview } from './SharePreview';

export function ShareSheet(): ReactElement | null {
  const t = useMessages();
  const { card, busy, failed, close, send } = useStore(useStores().share);
  if (!card) return null;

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
