import { blockOfAnchor } from '@learning-feed/core/article/contents';
import type { Block, Figure, Link } from '@learning-feed/core/article/model';
import type { Card } from '@learning-feed/core/model/card';
import { useCallback, useState } from 'react';
import { useAppNavigation } from '../../../ui/routes';
import { useOpenUrl } from '../../../ui/useOpenUrl';
import type { Destination } from '../list/scroller';
import type { Aside } from './AsideView';

interface Asides {
  /** What lies over the article, if anything does. */
  aside: Aside | null;
  setAside(aside: Aside | null): void;
  /** Closes the aside and goes to a block. */
  goTo(block: number): void;
  follow(link: Link): void;
  view(figure: Figure): void;
  viewOriginal(): void;
}

export function useAside(
  { lang, title }: Card,
  blocks: readonly Block[],
  jumpTo: (destination: Destination) => void,
): Asides {
  const openUrl = useOpenUrl();
  const navigation = useAppNavigation();
  const [aside, setAside] = useState<Aside | null>(null);

  const goTo = useCallback(
    (block: number) => {
      setAside(null);
      jumpTo({ block, share: 0 });
    },
    [jumpTo],
  );

  const follow = useCallback(
    (link: Link) => {
      if (link.kind === 'external') return openUrl(link.url);
      if (link.kind !== 'anchor') return setAside(link);

      // A link to a cited work shows that work, and leaves the reader where they are.
      const block = blockOfAnchor(blocks, link.anchor);
      if (block === null || blocks[block]?.place.reference)
        setAside({ ...link, kind: 'reference' });
      else goTo(block);
    },
    [blocks, goTo, openUrl],
  );

  const view = useCallback((figure: Figure) => setAside({ kind: 'picture', figure }), []);

  const viewOriginal = useCallback(() => {
    setAside(null);
    navigation.navigate('Original', { lang, title });
  }, [navigation, lang, title]);

  return { aside, setAside, goTo, follow, view, viewOriginal };
}
