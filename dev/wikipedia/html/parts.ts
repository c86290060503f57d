import { escapeText } from 'entities';
import type { HtmlForm } from '../content';
import { thumbnailOf, type MediaFile } from '../pictures/mediaFile';
import { titlePath } from '../titles';
import type { Article, ArticlePart } from './article';
import { htmlOf } from './marked';

const FIGURE_WIDTH = 960;

const each = (tag: string, items: readonly string[]): string =>
  items.map((item) => `<${tag}>${htmlOf(item)}</${tag}>`).join('');

function figureHtml(file: MediaFile, caption: string, form: HtmlForm): string {
  const { source, width, height } = thumbnailOf(file, FIGURE_WIDTH);
  const image =
    form === 'parsoid'
      ? `<img class="mw-file-element" src="${source}" width="${width}" height="${height}">`
      : `<span class="pcs-lazy-load-placeholder" data-src="${source}" data-width="${width}" data-height="${height}"><span></span></span>`;
  const link = `<a href="./File:${titlePath(file.name)}" class="mw-file-description">${image}</a>`;
  return `<figure typeof="mw:File/Thumb">${link}<figcaption>${htmlOf(caption)}</figcaption></figure>`;
}

/** mobile-html hides each table under a bar that its script opens. */
function collapsed(table: string, label: string, form: HtmlForm): string {
  if (form === 'parsoid') return table;
  return (
    '<div class="pcs-collapse-table-container">' +
    `<div class="pcs-collapse-table-collapsed-container"><strong>${escapeText(label)}</strong></div>` +
    `<div class="pcs-collapse-table-content" style="display: none;">${table}</div></div>`
  );
}

export function infoboxHtml(title: string, facts: Article['facts'], form: HtmlForm): string {
  if (!facts) return '';
  const rows = facts.map(
    ([label, value]) =>
      `<tr><th scope="row" class="infobox-label">${escapeText(label)}</th>` +
      `<td class="infobox-data">${htmlOf(value)}</td></tr>`,
  );
  return collapsed(`<table class="infobox"><tbody>${rows.join('')}</tbody></table>`, title, form);
}

export function partHtml(part: ArticlePart, form: HtmlForm): string {
  if (typeof part === 'string') return each('p', [part]);
  if ('note' in part) return `<div role="note" class="hatnote">${htmlOf(part.note)}</div>`;
  if ('list' in part) return `<ul>${each('li', part.list)}</ul>`;
  if ('figure' in part) return figureHtml(part.figure, part.caption, form);
  if ('formula' in part) {
    const attributes =
      'xmlns="http://www.w3.org/1998/Math/MathML" class="mwe-math-element" display="block"';
    return `<p><math ${attributes}>${part.formula}</math></p>`;
  }

  const { caption, head, rows } = part.table;
  const body = [each('th', head), ...rows.map((row) => each('td', row))]
    .map((cells) => `<tr>${cells}</tr>`)
    .join('');
  const table = `<table class="wikitable">${each('caption', [caption])}<tbody>${body}</tbody></table>`;
  return collapsed(table, caption, form);
}

export function referencesHtml(references: readonly string[]): string {
  const items = references.map(
    (text, index) =>
      `<li id="cite_note-${index + 1}"><span id="mw-reference-text-cite_note-${index + 1}" ` +
      `class="mw-reference-text reference-text">${htmlOf(text)}</span></li>`,
  );
  return `<ol class="mw-references references">${items.join('')}</ol>`;
}
