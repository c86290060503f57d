import { greyLevel } from '../colour';
import { backgroundOf } from './css';
import type { Attributes } from './element';

/** A lighter grey is the page's usual ground for such a cell, and says nothing. */
const PLAIN_FROM = { cell: 0.94, header: 0.8 };
const SHORTEST_SCALE = 3;

interface Tinted {
  header: boolean;
  attributes: Attributes;
}

interface Ground {
  colour: string | null;
  isPlain: boolean;
}

const NO_GROUND: Ground = { colour: null, isPlain: true };

const namesGround = ({ style, bgcolor }: Attributes): boolean =>
  bgcolor !== undefined || (style !== undefined && /background/i.test(style));

/** The colours of one table's cells, which repeat a few styles many times. */
export class Tints {
  private readonly known = new Map<string, Ground>();

  of(attributes: Attributes, row: Attributes, header: boolean): string | null {
    const { colour, isPlain } = this.groundOf({ header, attributes }, row);
    return isPlain ? null : colour;
  }

  /** Where each figure of a row names its own shade, the palest ones are part of that scale. */
  ofRow(cells: readonly Tinted[], row: Attributes): (string | null)[] {
    const figures = cells.filter(({ header }) => !header);
    const isScale =
      figures.length >= SHORTEST_SCALE &&
      figures.every(({ attributes }) => namesGround(attributes)) &&
      figures.some((cell) => !this.groundOf(cell, row).isPlain);

    return cells.map((cell) =>
      isScale && !cell.header
        ? this.groundOf(cell, row).colour
        : this.of(cell.attributes, row, cell.header),
    );
  }

  private groundOf({ header, attributes }: Tinted, row: Attributes): Ground {
    const source = namesGround(attributes) ? attributes : row;
    if (!namesGround(source)) return NO_GROUND;

    const key = `${header} ${source.style} ${source.bgcolor}`;
    let ground = this.known.get(key);
    if (!ground) {
      const colour = backgroundOf(source);
      const grey = colour === null ? 1 : (greyLevel(colour) ?? 0);
      ground = { colour, isPlain: grey >= PLAIN_FROM[header ? 'header' : 'cell'] };
      this.known.set(key, ground);
    }
    return ground;
  }
}
