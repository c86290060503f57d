import { escapeAttribute, escapeText } from 'entities';
import type { Marked } from '../../sample/subject';
import { titlePath } from '../titles';

const MARK =
  /\[\[(?<target>[^\]|]+)(?:\|(?<label>[^\]]+))?\]\]|\[\^(?<note>\d+)\]|\*\*(?<bold>.+?\*?)\*\*|\*(?<italic>[^*]+)\*|(?<text>[^[*]+|.)/gs;

type Mark = Partial<Record<'target' | 'label' | 'note' | 'bold' | 'italic' | 'text', string>>;

function marksOf(marked: Marked): Mark[] {
  return [...marked.matchAll(MARK)].map((match) => match.groups ?? {});
}

function htmlOfMark({ target, label, note, bold, italic, text = '' }: Mark): string {
  if (bold) return `<b>${htmlOf(bold)}</b>`;
  if (italic) return `<i>${htmlOf(italic)}</i>`;
  if (target) {
    const attributes = `href="./${titlePath(target)}" title="${escapeAttribute(target)}"`;
    return `<a rel="mw:WikiLink" ${attributes}>${htmlOf(label ?? target)}</a>`;
  }
  if (note) {
    const link = `<a href="#cite_note-${note}"><span class="mw-reflink-text">[${note}]</span></a>`;
    return `<sup class="mw-ref reference" id="cite_ref-${note}">${link}</sup>`;
  }
  return escapeText(text);
}

export function htmlOf(marked: Marked): string {
  return marksOf(marked).map(htmlOfMark).join('');
}

export function plainTextOf(marked: Marked): string {
  return marksOf(marked)
    .map(
      (mark) =>
        mark.text ?? plainTextOf(mark.bold ?? mark.italic ?? mark.label ?? mark.target ?? ''),
    )
    .join('');
}

export function paragraphsHtml(
  text: string,
  render: (line: string) => string = escapeText,
): string {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => `<p>${render(line)}</p>`)
    .join('');
}
