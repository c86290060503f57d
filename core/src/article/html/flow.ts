import { BLOCK_LIMITS } from '../limits';
import type { Block, Place, RichText, Run, TextKind, TextStyle } from '../model';
import type { Draft } from './draft';

export type Emit = (block: Block) => void;

/** What the elements around a piece of text make of it. */
export interface Setting {
  /** A number is the level of a heading. */
  kind: TextKind | number;
  place: Place;
  style: TextStyle;
}

/** Neighbouring texts become one run when they share a style object. */
export const PLAIN: TextStyle = {};

/** Past this share of a limit, a block ends with the next sentence. */
const NEARLY_FULL = 2 / 3;
const LONG_TEXT = BLOCK_LIMITS.textLength * NEARLY_FULL;
const MANY_RUNS = BLOCK_LIMITS.textRuns * NEARLY_FULL;

const LOOSE_SPACE = /[ \t\r\n]+/g;
/** Templates prop empty elements open with it, which would make blank lines here. */
const ZERO_WIDTH_SPACE = '\u200b';
const LOW_SURROGATE = /[\udc00-\udfff]/;
const THIN_SPACE = '\u2009';
const TERM = /^[\p{L}\p{N}(√]/u;
const WORD = /\p{L}{2}/u;

/** Hardly any text has loose space, and these searches cost far less than the replacement. */
function collapseSpace(text: string): string {
  const loose = text.includes('\n') || text.includes('  ') || text.includes('\t');
  return loose ? text.replace(LOOSE_SPACE, ' ') : text;
}

/** How much of a text goes into a block that is nearly full, or null if the block can go on. */
function cutOf(text: string, ending: string, wanted: number, room: number): number | null {
  const fitting = text.slice(0, room);
  const stop = fitting.indexOf(ending, wanted);
  if (stop >= 0) return stop + ending.length;
  if (text.length <= room) return null;

  const space = fitting.lastIndexOf(' ');
  if (space >= 0) return space + 1;
  return room > 0 && LOW_SURROGATE.test(text.charAt(room)) ? room - 1 : room;
}

function isEquation(runs: RichText): boolean {
  const isProse = (run: Run): boolean =>
    run.kind === 'text' && run.style.link?.kind !== 'reference' && WORD.test(run.text);
  return runs[0]?.kind === 'formula' && !runs.some(isProse);
}

/** Gathers text into blocks of bounded size, and treats white space as a browser does. */
export class Flow {
  readonly emit: Emit;
  /** Goes on the next block. */
  marker: string | null = null;

  private readonly draft: Draft;
  private runs: Run[] = [];
  private length = 0;
  /** The setting of its first run decides what a block is. */
  private setting: Setting | null = null;
  private separator = '';
  private afterSpace = true;

  constructor(draft: Draft, emit: Emit) {
    this.draft = draft;
    this.emit = emit;
  }

  get lastRun(): Run | undefined {
    return this.runs[this.runs.length - 1];
  }

  write(source: string, setting: Setting): void {
    const preformatted = setting.kind === 'code';
    let text = preformatted ? source : collapseSpace(source);
    if (!preformatted && this.afterSpace && text[0] === ' ') text = text.slice(1);
    if (text === '' || (this.afterSpace && text === ZERO_WIDTH_SPACE)) return;
    if (this.separator === THIN_SPACE && !TERM.test(text)) this.separator = '';
    if (this.separator) this.writeSeparator(setting);
    if (text.trim() !== '') this.draft.shown += 1;

    while (this.length + text.length > LONG_TEXT || this.runs.length > MANY_RUNS) {
      const wanted = this.runs.length > MANY_RUNS ? 0 : LONG_TEXT - this.length;
      const room = BLOCK_LIMITS.textLength - this.length;
      const cut = cutOf(text, preformatted ? '\n' : '. ', wanted, room);
      if (cut === null) break;

      this.append(text.slice(0, cut), setting);
      this.endBlock();
      text = text.slice(cut);
    }
    this.append(text, setting);
  }

  add(run: Run, setting: Setting): void {
    if (this.separator) this.writeSeparator(setting);

    const { textLength, textRuns } = BLOCK_LIMITS;
    if (this.runs.length >= textRuns || this.length + run.text.length > textLength) this.endBlock();

    if (run.kind !== 'text') this.draft.shown += 1;
    this.setting ??= setting;
    this.runs.push(run);
    this.length += run.text.length;
    this.afterSpace = false;
  }

  addBlock(block: Block): void {
    this.endBlock();
    this.draft.shown += 1;
    this.emit(block);
  }

  /** Parts what came before from what comes next, if there turns out to be both. */
  separate(separator: string): void {
    this.trimEnd();
    if (this.runs.length > 0) this.separator = separator;
    this.afterSpace = true;
  }

  /** As `separate` with a space, but a line break that is there already stays. */
  separateWords(): void {
    const blank = this.runs
      .slice(-2)
      .map((run) => run.text)
      .join('');
    const isNewLine = this.separator === '\n' || blank.slice(blank.trimEnd().length).includes('\n');
    this.separate(isNewLine ? '\n' : ' ');
  }

  /** Keeps a number or a letter that may follow from running into what came before. */
  separateTerms(): void {
    if (this.runs.length > 0) this.separator ||= THIN_SPACE;
  }

  endBlock(): void {
    if (!this.setting) return;

    this.trimEnd();
    if (this.runs.length > 0) {
      this.emit(this.takeBlock(this.setting));
      this.marker = null;
    }
    this.length = 0;
    this.setting = null;
    this.separator = '';
    this.afterSpace = true;
  }

  private takeBlock({ kind, place }: Setting): Block {
    const { length, marker } = this;
    // A copy has no spare room, so the garbage collector has less to move in a slice.
    const runs = this.runs.splice(0);
    const anchors = this.draft.takeAnchors();

    return typeof kind === 'number'
      ? { kind: 'heading', place, anchors, length, runs, level: kind }
      : { kind: isEquation(runs) ? 'equation' : kind, place, anchors, length, runs, marker };
  }

  private append(text: string, setting: Setting): void {
    if (text === '') return;

    const last = this.lastRun;
    if (last?.kind === 'text' && last.style === setting.style) {
      last.text += text;
      this.length += text.length;
    } else {
      this.add({ kind: 'text', text, style: setting.style }, setting);
    }
    this.afterSpace = text[text.length - 1] === ' ';
  }

  private writeSeparator(setting: Setting): void {
    const text = this.separator;
    this.separator = '';
    this.add({ kind: 'text', text, style: PLAIN }, setting);
  }

  private trimEnd(): void {
    for (let last = this.lastRun; last?.kind === 'text'; last = this.lastRun) {
      const text = last.text.trimEnd();
      this.length -= last.text.length - text.length;
      last.text = text;

      if (text !== '') return;
      this.runs.pop();
    }
  }
}
