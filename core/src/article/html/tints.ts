import { greyLevel } from '../colour';
import { backgroundOf } from './css';
import type { Attributes } from './element';

/** A lighter grey is the page's usual ground for such a cell, and says nothing. */
const PLAIN_FROM = { cell: 0.94, header: 0.8 };

const namesGround = ({ style, bgcolor }: Attributes): boolean =>
  bgcolor !== undefined || (style !== undefined && /background/i.test(style));

/** The colours of one table's cells, which repeat a few styles many times. */
export class Tints {
  private readonly known = new Map<string, string | null>();

  of(cell: Attributes, row: Attributes, header: boolean): string | null {
    const source = namesGround(cell) ? cell : row;
    if (!namesGround(source)) return null;

    const key = `${header} ${source.style} ${source.bgcolor}`;
    let tint = this.known.get(key);
    if (tint === undefined) {
      const colour = backgroundOf(source);
      const grey = colour === null ? null : greyLevel(colour);
      tint = grey !== null && grey >= PLAIN_FROM[header ? 'header' : 'cell'] ? null : colour;
      this.known.set(key, tint);
    }
    return tint;
  }
}
