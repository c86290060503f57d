import { blockOfAnchor } from '@learning-feed/core/article/contents';
import type { Block, Figure, Link } from '@learning-feed/core/article/model';
import type { Card } from '@learning-feed/core/model/card';
import type { Position } from '@learning-feed/core/reading/line';
import { useCallback, useState } from 'react';
import { useAppNavigation } from '../../../ui/routes';
import { useOpenUrl } from '../../../ui/useOpenUrl';
import type { Rows } from '../list/useRows';
import type { Aside } from './AsideView';

interface Asides {
  /** What lies over the article, if anything does. */
  aside: Aside | null;
  setAside(aside: Aside | null): void;
  /** Closes the aside and goes to a block. */
  goTo(block: number): void;
  follow(link: Link): void;
  /** Returns to the line that the last link within the article left. Null if there is none. */
  unfollow: (() => void) | null;
  view(figure: Figure): void;
  viewOriginal(): void;
}

export function useAside(
  { lang, title }: Card,
  blocks: readonly Block[],
  { jumpTo, here }: Rows,
): Asides {
  const openUrl = useOpenUrl();
  const navigation = useAppNavigation();
  const [aside, setAside] = useState<Aside | null>(null);
  const [linesLeft, setLinesLeft] = useState<readonly Position[]>([]);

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
      if (block === null || blocks[block]?.place.reference) {
        return setAside({ ...link, kind: 'reference' });
      }

      const line = here();
      setLinesLeft((lines) => [...lines, line]);
      goTo(block);
    },
    [blocks, goTo, here, openUrl],
  );

  const lineLeft = linesLeft.at(-1);
  function returnTo(line: Position): void {
    setLinesLeft(linesLeft.slice(0, -1));
    jumpTo(line);
  }

  const view = useCallback((figure: Figure) => setAside({ kind: 'picture', figure }), []);

  const viewOriginal = useCallback(() => {
    setAside(null);
    navigation.navigate('Original', { lang, title });
  }, [navigation, lang, title]);

  const unfollow = lineLeft ? () => returnTo(lineLeft) : null;
  return { aside, setAside, goTo, follow, unfollow, view, viewOriginal };
}
