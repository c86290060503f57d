import type { Card } from '@learning-feed/core/model/card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { useAppNavigation } from '../../../ui/routes';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  card: Pick<Card, 'lang' | 'title'>;
  onLeave?(): void;
}

export function OriginalButton({ card: { lang, title }, onLeave }: Props): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();

  function open(): void {
    onLeave?.();
    navigation.navigate('Original', { lang, title });
  }

  return (
    <Button kind="secondary" icon={ExternalLink} label={t.reader.viewOriginal} onPress={open} />
  );
}
