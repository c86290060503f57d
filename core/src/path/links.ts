import type { Block, RichText } from '../article/model';
import { plainText, textsOf, withoutMarks } from '../article/text';
import { PATH_RULES } from '../language/pathLanguages';
import type { Language } from '../model/language';
import { foldCase } from '../text/fold';
import { sentencesOf } from '../text/sentences';
import { isCapitalised } from '../text/words';
import { isProse, isRunningText, isTeaching, type Section } from './sections';

/**
 * Where a link stands. `definition` is the first sentence, `opening` the rest of its
 * paragraph, and `shown` an infobox or a caption.
 */
export type Spot =
  | 'definition'
  | 'opening'
  | 'lead'
  | 'mainNote'
  | 'furtherNote'
  | 'prose'
  | 'seeAlso'
  | 'shown'
  | 'passing';

export interface PlacedLink {
  title: string;
  label: string;
  spot: Spot;
  section: Section;
  /** How many links stand in a row with it, itself included, as in "A, B and C". */
  inRow: number;
}

interface LinkInText {
  title: string;
  start: number;
  end: number;
  /** It leads to one section, so the article as a whole is about something else. */
  isToSection: boolean;
}

/** So many characters on each side of a name show the part that it plays. */
const AROUND = 10;
/** A first sentence that runs on has by then said what its subject is. */
const LONGEST_DEFINITION = 160;

function linksIn(runs: RichText): LinkInText[] {
  const links: LinkInText[] = [];
  let end = 0;

  for (const run of runs) {
    const start = end;
    end += run.text.length;
    const link = run.kind === 'text' ? run.style.link : undefined;
    if (link?.kind !== 'article') continue;

    const last = links.at(-1);
    if (last?.title === link.title && last.end === start) last.end = end;
    else links.push({ title: link.title, start, end, isToSection: link.anchor !== null });
  }
  return links;
}

function rowsOf(links: readonly LinkInText[], text: string, joint: RegExp): LinkInText[][] {
  const rows: LinkInText[][] = [];

  links.forEach((link, at) => {
    const follows = joint.test(text.slice(links[at - 1]?.end, link.start));
    if (at > 0 && follows) rows.at(-1)?.push(link);
    else rows.push([link]);
  });
  return rows;
}

const isInBrackets = (text: string, at: number): boolean =>
  text.lastIndexOf('(', at) > text.lastIndexOf(')', at);

/** Null where links say nothing of the subject, as in "For other uses, see…" or a sidebar. */
function spotOf(block: Block, section: Section, lang: Language): Spot | null {
  if (section.role === 'seeAlso') return isProse(block) ? 'seeAlso' : null;
  if (!isTeaching(section)) return null;
  if (['fact', 'figure', 'gallery', 'caption'].includes(block.kind)) return 'shown';
  if (block.place.box !== null) return null;
  if (!('runs' in block)) return 'passing';

  const { main, further } = PATH_RULES[lang].notes;
  const start = foldCase(plainText(block.runs.slice(0, 2))).trim();
  if (main.test(start)) return 'mainNote';
  if (block.kind === 'note') return further.test(start) ? 'furtherNote' : null;
  if (!isRunningText(block)) return 'passing';
  return section.role === 'lead' ? 'lead' : 'prose';
}

/** Every link to another article that bears on the subject, in reading order. */
export function placedLinks(sections: readonly Section[], lang: Language): PlacedLink[] {
  const { joint, setting } = PATH_RULES[lang];
  const opening = sections[0]?.blocks.find(isRunningText);

  function place(runs: RichText, block: Block, section: Section, spot: Spot): PlacedLink[] {
    const text = plainText(runs);
    const definition = block === opening ? (sentencesOf(text, lang)[0] ?? '') : '';

    function isSetting({ start, end }: LinkInText): boolean {
      const around = `${text.slice(Math.max(0, start - AROUND), start)}[]${text.slice(end, end + AROUND)}`;
      return (
        isProse(block) && isCapitalised(text.slice(start, end)) && setting.test(foldCase(around))
      );
    }

    function exactSpot({ start, isToSection }: LinkInText, row: readonly LinkInText[]): Spot {
      if (isToSection || isInBrackets(text, start)) return 'passing';
      if (row.some(isSetting)) return spot === 'lead' ? 'prose' : 'passing';
      if (start < Math.min(definition.length, LONGEST_DEFINITION)) return 'definition';
      return block === opening ? 'opening' : spot;
    }

    return rowsOf(linksIn(runs), text, joint).flatMap((row) =>
      row.map((link) => ({
        title: link.title,
        label: text.slice(link.start, link.end),
        spot: exactSpot(link, row),
        section,
        inRow: row.length,
      })),
    );
  }

  return sections.flatMap((section) =>
    section.blocks.flatMap((block) => {
      const spot = spotOf(block, section, lang);
      if (!spot) return [];
      return textsOf(block).flatMap((runs) => place(withoutMarks(runs), block, section, spot));
    }),
  );
}
