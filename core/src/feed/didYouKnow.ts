import type { Block, Run } from '../article/model';
import { scriptText } from '../formula/scripts';
import { ofEveryLanguage, RULES } from '../language/languages';
import type { Archive } from '../language/sourceRules';
import { DAY_MS, type CalendarDate } from '../model/calendar';
import { CARD_LIMITS } from '../model/card';
import type { Language } from '../model/language';
import { isFitLine } from '../text/fit';
import { isGrimLine } from '../text/grim';
import type { EditorsPick } from './pooled';

/** An aside that speaks of the main page's picture, such as "(volume pictured)", is mostly in italics. */
const ITALIC_ASIDE = /^\s*\(.*\)\s*$/;
const PICTURE_WORDS = ofEveryLanguage(({ sources }) => sources.pictured).join('|');
const PICTURE_ASIDE = new RegExp(` ?\\([^()]*(?:${PICTURE_WORDS})[^()]*\\)`, 'gi');

function textOf(run: Run): string {
  if (run.kind !== 'text') return run.text;

  const { link, italic, bold, script } = run.style;
  if (link?.kind === 'reference' || (italic && !bold && ITALIC_ASIDE.test(run.text))) return '';
  return script ? scriptText(script, run.text) : run.text;
}

const joined = (runs: readonly Run[]): string =>
  runs
    .map(textOf)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(PICTURE_ASIDE, '')
    .replace(/ (?=[,?]|\.(?:\s|$))/g, '')
    .trim();

function boldTitleOf(run: Run): string | undefined {
  if (run.kind !== 'text') return undefined;
  const { bold, link } = run.style;
  return bold && link?.kind === 'article' ? link.title : undefined;
}

/**
 * Gives what reads a page of "Did you know" lines, one block after another. A line's subject is
 * its first bold link, and its year is that of the heading above it, or else the page's.
 */
export function lineReader(
  lang: Language,
  source: { year: string; page: string | null },
): (block: Block) => EditorsPick[] {
  const { didYouKnow, jokeDay } = RULES[lang].sources;
  let { year } = source;
  let isJoke = false;

  return (block) => {
    if (block.kind === 'heading') {
      const heading = joined(block.runs);
      year = /\b20\d\d(?:[-–]20\d\d)?\b/.exec(heading)?.[0] ?? source.year;
      isJoke = jokeDay.test(heading);
    }
    if (isJoke || (block.kind !== 'item' && block.kind !== 'paragraph')) return [];

    const title = block.runs.map(boldTitleOf).find(Boolean);
    const text = title && didYouKnow(joined(block.runs));
    if (!text || text.length > CARD_LIMITS.fact || !isFitLine(text) || isGrimLine(text)) return [];

    const name = joined(block.runs.filter((run) => boldTitleOf(run) === title));
    const start = text.indexOf(name);
    const bold = start < 0 ? { start: 0, end: 0 } : { start, end: start + name.length };
    return [{ title, origin: { kind: 'didYouKnow', text, bold, year, page: source.page } }];
  };
}

const dayNumber = (date: CalendarDate): number => Date.parse(date) / DAY_MS;

/** The date picks the archive, so that all devices ask for the same one. */
export function archiveOf(lang: Language, date: CalendarDate): Archive {
  const archives = RULES[lang].sources.archives();
  return archives[dayNumber(date) % archives.length] ?? { titles: [], year: '' };
}

/** An archive's lines in even parts. Each time the archive comes round, another part is the first. */
export function partsOf<Line>(
  lines: readonly Line[],
  most: number,
  lang: Language,
  date: CalendarDate,
): Line[][] {
  const length = Math.ceil(lines.length / most);
  const round = Math.floor(dayNumber(date) / RULES[lang].sources.archives().length);

  return Array.from({ length }, (_, part) =>
    lines.filter((_line, at) => at % length === (round + part) % length),
  );
}
