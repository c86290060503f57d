import type { RefusedAddress } from '@learning-feed/core/search/address';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useMessages } from '../../ui/useMessages';
import { useOpenUrl } from '../../ui/useOpenUrl';

interface Props extends Omit<RefusedAddress, 'kind'> {
  onSearch(text: string): void;
}

/** Says why an address does not open in the reader, and offers what can be done with it. */
export function Refusal({ cause, url, title, onSearch }: Props): ReactElement {
  const t = useMessages();
  const openUrl = useOpenUrl();

  return (
    <EmptyState icon={Unlink} {...t.search.refusals[cause]}>
      {title ? (
        <Button
          kind="secondary"
          label={t.search.searchFor(title)}
          onPress={() => onSearch(title)}
        />
      ) : null}
      {url ? (
        <Button
          kind={title ? 'plain' : 'secondary'}
          icon={ExternalLink}
          label={t.reader.openInBrowser}
          onPress={() => openUrl(url)}
        />
      ) : null}
    </EmptyState>
  );
}
