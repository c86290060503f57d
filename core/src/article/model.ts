import type { Script } from '../formula/scripts';
import type { TopicScore } from '../model/topic';

export type Direction = 'ltr' | 'rtl';

export type Link =
  /** Another article of the same edition. */
  | { kind: 'article'; title: string; anchor: string | null }
  /** A place in this article: see `blockOfAnchor`. */
  | { kind: 'anchor'; anchor: string }
  /** A mark such as "[3]": see `sourceOf`. */
  | { kind: 'reference'; anchor: string }
  /** Always http(s). Wikipedia's own pages that are not articles come as this too. */
  | { kind: 'external'; url: string };

export interface TextStyle {
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  /** A line over it, as over digits that repeat. */
  bar?: boolean;
  code?: boolean;
  small?: boolean;
  script?: Script;
  /** Set where text runs against its block. Neighbouring runs that have it are one phrase. */
  direction?: Direction;
  /** The colours of the words and behind them, as the page chose them for a light ground. */
  colour?: string;
  ground?: string;
  /** It spells out sounds. */
  phonetic?: boolean;
  /** Part of an aside on how a name is said, which shows on a tap. */
  folded?: boolean;
  link?: Link;
}

/** A place marked on a map. `x` and `y` are shares of the map's sides. */
export interface Pin {
  x: number;
  y: number;
  /** Null for a name without a dot, such as a sea's. */
  colour: string | null;
  label: string;
}

export interface Picture {
  url: string;
  /** A copy for the full screen. */
  largeUrl: string;
  /** The size at which the page shows it, in points. */
  width: number;
  height: number;
  alt: string;
  pins?: Pin[];
}

export interface TextRun {
  kind: 'text';
  /** May hold line breaks. */
  text: string;
  style: TextStyle;
}

export interface FormulaRun {
  kind: 'formula';
  /** The formula on one line, such as "x² + 1". */
  text: string;
  mathml: string;
}

interface PictureRun {
  kind: 'picture';
  text: '';
  picture: Picture;
}

/** A patch of colour: the key of a legend, or a bar of a chart. */
export interface KeyRun {
  kind: 'key';
  text: string;
  shape: 'square' | 'dot' | 'solid' | 'dashed' | 'dotted' | 'bar';
  /** More than one make stripes. */
  colours: readonly string[];
  /** The length of a bar. */
  ems?: number;
}

export type Omitted = 'chart' | 'map' | 'diagram' | 'sound';

/** Stands for something that only the original page can show. */
interface OmissionRun {
  kind: 'omission';
  text: '';
  what: Omitted;
}

export type Run = TextRun | FormulaRun | PictureRun | KeyRun | OmissionRun;

export type RichText = readonly Run[];

/** Where a block stands. The list of blocks is flat, so this is what is left of nesting. */
export interface Place {
  /** How many lists and definitions enclose it. */
  depth: number;
  quoted: boolean;
  /** In a list of notes, references or cited works. */
  reference: boolean;
  /** In a whole list of them. A lone citation keeps the size of the items around it. */
  smallPrint: boolean;
  direction: Direction;
  /** The id of the `BoxBlock` that shows and hides it. */
  box: number | null;
}

interface BlockBase {
  place: Place;
  /** The names by which links lead here. */
  anchors: readonly string[];
  /** How many characters of text it holds. */
  length: number;
}

export type TextKind =
  | 'paragraph'
  /** A list item, or a definition. */
  | 'item'
  /** What a definition defines. */
  | 'term'
  /** A hatnote or a notice: "For other uses, see…", "This article is disputed". */
  | 'note'
  /** Preformatted: its spaces and line breaks count. */
  | 'code'
  /** A formula on a line of its own, with any punctuation. It may be wider than the screen. */
  | 'equation'
  /** Stands over a table, or over a part of a box. */
  | 'title'
  /** Stands under several pictures, or for a sound. */
  | 'caption';

export interface TextBlock extends BlockBase {
  kind: TextKind;
  runs: RichText;
  /** "•" or "3.", on the first block of a list item. */
  marker: string | null;
}

export interface HeadingBlock extends BlockBase {
  kind: 'heading';
  /** From 2, a section, to 6. */
  level: number;
  runs: RichText;
}

export interface Figure {
  picture: Picture;
  caption: RichText;
}

export interface FigureBlock extends BlockBase, Figure {
  kind: 'figure';
}

interface GalleryBlock extends BlockBase {
  kind: 'gallery';
  figures: readonly Figure[];
}

export interface ChartBlock extends BlockBase {
  kind: 'chart';
  /** Drawn for a light ground. It has a view box and no size of its own. */
  svg: string;
  width: number;
  height: number;
  /** The words in it. */
  label: string;
}

/** A row of a family tree of species. */
export interface BranchBlock extends BlockBase {
  kind: 'branch';
  /** What is drawn before the name, with one of "│├└┬─" or a space for each level. */
  lines: string;
  /** How many levels the whole tree has. */
  levels: number;
  runs: RichText;
}

export interface Cell {
  /** Counted from the top of its block. */
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  header: boolean;
  /** A CSS colour that the page chose for a light ground. It often carries meaning. */
  tint: string | null;
  runs: RichText;
}

/** Some rows of a table. No cell reaches outside its block, and a short row leaves a gap. */
export interface TableBlock extends BlockBase {
  kind: 'table';
  /** The same for all blocks of one table, which should scroll sideways together. */
  table: number;
  /** The width that each column's content wants, in ems, without padding. */
  columns: readonly number[];
  /** How many of the table's rows came in earlier blocks. */
  firstRow: number;
  rowCount: number;
  /** By row, then by column. */
  cells: readonly Cell[];
}

/** The toggle of an infobox or a sidebar. Its content is the blocks that follow with its id. */
interface BoxBlock extends BlockBase {
  kind: 'box';
  id: number;
  /** Null for an infobox, which is called "Quick facts". */
  title: string | null;
}

/** A row of an infobox. */
export interface FactBlock extends BlockBase {
  kind: 'fact';
  label: RichText;
  value: RichText;
}

export type Block =
  | TextBlock
  | HeadingBlock
  | FigureBlock
  | GalleryBlock
  | TableBlock
  | BoxBlock
  | FactBlock
  | ChartBlock
  | BranchBlock;

/** What the page says of itself. Parsoid HTML says none of it. */
export interface ArticleHead {
  title: string | null;
  description: string | null;
  topics: readonly TopicScore[];
}

export interface Article extends ArticleHead {
  /** Parsing only ever appends, so a block's index is a stable key. */
  blocks: readonly Block[];
}
