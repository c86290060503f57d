import { partsOfId } from '../model/card';
import type { Language } from '../model/language';
import type { Live } from '../sync/rows';
import type { Quote } from './quote';

export const MOST_HIGHLIGHTS_IN_ARTICLE = 500;

export interface Highlight {
  /** The article's id, "#" and a key. A review of its passage has the same id. */
  id: string;
  articleId: string;
  lang: Language;
  /** Of the article, which need not be saved any more. */
  title: string;
  quote: Quote;
  /** Empty for none. */
  note: string;
  /** The note holds texts that were written on different devices, one under the other. */
  isJoined: boolean;
  madeAt: number;
}

type Version = Live<'highlight'>;

/** Takes the id of a highlight, or of one of its rows. */
export const articleIdOf = (id: string): string => id.slice(0, id.indexOf('#'));
export const highlightIdOf = (rowId: string): string => rowId.slice(0, rowId.indexOf('/'));

/** A note that another one repeats, or goes on from, says nothing of its own. */
function distinctNotes(versions: readonly Version[]): string[] {
  const notes = [...new Set(versions.map(({ note }) => note))].filter(Boolean);
  const goesOn = (longer: string, note: string): boolean =>
    longer.startsWith(note) && /^\s/.test(longer.slice(note.length));

  return notes.filter((note) => !notes.some((other) => goesOn(other, note)));
}

function joined(last: Version, versions: readonly Version[]): Highlight {
  const { title, quote, madeAt } = last;
  const articleId = articleIdOf(last.id);
  const notes = versions.length > 1 ? distinctNotes(versions) : [last.note];

  return {
    id: highlightIdOf(last.id),
    articleId,
    lang: partsOfId(articleId).lang,
    title,
    quote,
    note: notes.join('\n\n'),
    isJoined: notes.length > 1,
    madeAt,
  };
}

/** The highlights that an article's rows make, in reading order. Each has its latest quote, and every note. */
export function highlightsOf(rows: readonly Version[]): Highlight[] {
  const versions = new Map<string, Version[]>();
  const highlights = new Map<string, Highlight>();

  for (const row of [...rows].sort((a, b) => a.stamp - b.stamp || (a.id < b.id ? -1 : 1))) {
    const id = highlightIdOf(row.id);
    const soFar = [...(versions.get(id) ?? []), row];
    versions.set(id, soFar);
    highlights.set(id, joined(row, soFar));
  }
  return [...highlights.values()].sort((a, b) => a.quote.offset - b.quote.offset);
}
