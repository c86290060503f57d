import { sourceOf } from '@learning-feed/core/article/contents';
import type { Figure, Link } from '@learning-feed/core/article/model';
import { plainForm } from '@learning-feed/core/article/plainForm';
import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PictureViewer } from '../../../parts/picture/PictureViewer';
import { AppText } from '../../../ui/AppText';
import { KeptImage } from '../../../ui/KeptImage';
import { Sheet } from '../../../ui/Sheet';
import { useKeptPicture } from '../../../ui/useKeptPicture';
import { useMessages } from '../../../ui/useMessages';
import { Pins } from '../blocks/Pins';
import { LoadingLines } from '../loading/LoadingLines';
import type { Body } from '../loading/useBody';
import { Prose } from '../text/Prose';
import { Contents } from './Contents';
import { LinkPreview } from './LinkPreview';
import { OriginalButton } from './OriginalButton';

export type Aside =
  | { kind: 'contents'; topBlock: number }
  | { kind: 'picture'; figure: Figure }
  | Extract<Link, { kind: 'article' | 'reference' }>;

interface Props {
  aside: Aside;
  card: Card;
  body: Body;
  onJump(block: number): void;
  onClose(): void;
}

function SmallPicture({ articleId, url }: { articleId: string; url: string }): ReactElement {
  const kept = useKeptPicture(articleId, url);
  return <KeptImage url={url} kept={kept} style={StyleSheet.absoluteFill} />;
}

/** A link in a source reuses its sheet, since iOS cannot present one while another is leaving. */
export function AsideView({ aside, card, body, onJump, onClose }: Props): ReactElement {
  const t = useMessages();
  const original = <OriginalButton card={card} onLeave={onClose} />;

  switch (aside.kind) {
    case 'contents':
      return (
        <Contents
          blocks={body.blocks}
          topBlock={aside.topBlock}
          onChoose={onJump}
          onClose={onClose}
        >
          {original}
        </Contents>
      );

    case 'picture': {
      const { picture, caption } = aside.figure;
      const image = <SmallPicture articleId={card.id} url={picture.url} />;

      return (
        <PictureViewer
          lang={card.lang}
          url={picture.largeUrl}
          caption={plainForm(caption) || picture.alt}
          preview={{ image, size: picture }}
          overlay={picture.pins && <Pins pins={picture.pins} />}
          onClose={onClose}
        />
      );
    }

    case 'article':
      return (
        <Sheet title={aside.title} onClose={onClose}>
          <LinkPreview title={aside.title} anchor={aside.anchor} onLeave={onClose} />
        </Sheet>
      );

    case 'reference': {
      const source = sourceOf(body.blocks, aside.anchor);
      const lacking =
        body.status === 'parsing' ? (
          <LoadingLines />
        ) : (
          <>
            <AppText tone="muted">{t.reader.noSource}</AppText>
            {original}
          </>
        );

      return (
        <Sheet title={t.reader.source} onClose={onClose}>
          {source ? <Prose runs={source} voice="source" /> : lacking}
        </Sheet>
      );
    }
  }
}
