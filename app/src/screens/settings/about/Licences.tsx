import { TEXT_LICENCE } from '@learning-feed/core/model/licence';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { lazyView } from '../../../ui/lazyView';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useMessages } from '../../../ui/useMessages';
import { useOpenUrl } from '../../../ui/useOpenUrl';
import { Point } from './Point';

const Notices = lazyView(async () => (await import('./Notices')).Notices);

export function Licences(): ReactElement {
  const t = useMessages().about.licences;
  const openUrl = useOpenUrl();
  const [listing, setListing] = useState(false);

  return (
    <Section title={t.title}>
      <Point {...t.articles} />
      <Point {...t.pictures} />
      <Point {...t.app} />
      <Button
        kind="secondary"
        icon={ExternalLink}
        label={TEXT_LICENCE.name}
        onPress={() => openUrl(TEXT_LICENCE.url)}
      />
      <Button kind="plain" label={t.libraries} onPress={() => setListing(true)} />

      {listing && (
        <Sheet title={t.libraries} onClose={() => setListing(false)}>
          <Notices />
        </Sheet>
      )}
    </Section>
  );
}
