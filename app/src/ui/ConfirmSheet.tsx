import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useMessages } from './useMessages';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  /** What has begun cannot be called back, so the sheet stays until it is over. */
  busy?: boolean;
  /** A warning or an error, shown under the text. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  children,
}: Props): ReactElement {
  const t = useMessages();

  return (
    <Sheet title={title} onClose={onClose} locked={busy}>
      <AppText tone="muted">{text}</AppText>
      {children}
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="plain" label={t.common.cancel} disabled={busy} onPress={onClose} />
    </Sheet>
  );
}
