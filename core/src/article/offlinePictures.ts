import { PICTURE_WIDTHS, resized, thumbnailWidth } from '../picture/thumbnail';
import type { Block, Picture } from './model';
import { textsOf } from './text';

/** Of each kind, for one article. A list of paintings can have thousands. */
export const MOST_OFFLINE = { icons: 250, figures: 100 };
/** In points. */
const WIDEST_ICON = 30;

export function picturesOf(block: Block): Picture[] {
  const inline = textsOf(block).flatMap((runs) =>
    runs.filter((run) => run.kind === 'picture').map((run) => run.picture),
  );

  if (block.kind === 'figure') return [block.picture, ...inline];
  if (block.kind === 'gallery') return [...block.figures.map(({ picture }) => picture), ...inline];
  return inline;
}

/** A picture's address at the width at which it is kept. */
export function offlineAddress(url: string): string {
  const { offlineBody } = PICTURE_WIDTHS;
  return (thumbnailWidth(url) ?? 0) > offlineBody ? resized(url, offlineBody) : url;
}

/** What to download of these pictures. Icons come first, since a tick in a table is a fact. */
export function offlineAddresses(pictures: readonly Picture[]): string[] {
  const first = (count: number, some: Picture[]): string[] =>
    [...new Set(some.map(({ url }) => url))].slice(0, count).map(offlineAddress);

  const icons = pictures.filter(({ width }) => width <= WIDEST_ICON);
  const figures = pictures.filter(({ width }) => width > WIDEST_ICON);
  return [
    ...new Set([...first(MOST_OFFLINE.icons, icons), ...first(MOST_OFFLINE.figures, figures)]),
  ];
}
