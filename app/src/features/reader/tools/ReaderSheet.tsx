import { sourceOf } from '@learning-feed/core/article/contents';
import type { Link } from '@learning-feed/core/article/model';
import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { LoadingLines } from '../loading/LoadingLines';
import type { Body } from '../loading/useBody';
import { Prose } from '../text/Prose';
import { Contents } from './Contents';
import { LinkPreview } from './LinkPreview';
import { OriginalButton } from './OriginalButton';

export type Aside =
  { kind: 'contents'; topBlock: number } | Extract<Link, { kind: 'article' | 'reference' }>;

interface Props {
  aside: Aside;
  card: Card;
  body: Body;
  onJump(block: number): void;
  onClose(): void;
}

/** One sheet serves them all, since iOS cannot present a second while a first is on its way out. */
export function ReaderSheet({ aside, card, body, onJump, onClose }: Props): ReactElement {
  const t = useMessages();
  const original = <OriginalButton card={card} onLeave={onClose} />;

  switch (aside.kind) {
    case 'contents':
      return (
        <Sheet title={t.reader.contents} onClose={onClose}>
          <Contents blocks={body.blocks} topBlock={aside.topBlock} onChoose={onJump} />
          {original}
        </Sheet>
      );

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
