import { infobox, sidebar } from './boxes';
import { branchContent, branchLabel, cladogram } from './clades';
import { figure, gallery, image, video } from './figures';
import { meta, pageHeader } from './head';
import { font } from './inlineStyles';
import { chartBar } from './keys';
import { link } from './links';
import { definition, item, list, listLayout, term } from './lists';
import { diagram, omitted, omittedIfBlank } from './omissions';
import { pie } from './pies';
import {
  block,
  blockOf,
  citation,
  division,
  fold,
  heading,
  inlineQuotation,
  lineBreak,
  quotation,
  references,
  styled,
} from './prose';
import type { Rule } from './scope';
import { fraction, part, rubyText, script, tiers } from './scripts';
import { cell, row, table } from './tables';

function byName(rules: Record<string, Rule>): ReadonlyMap<string, readonly Rule[]> {
  return new Map(
    Object.entries(rules).flatMap(([names, rule]) =>
      names.split(' ').map((name) => [name, [rule]] as const),
    ),
  );
}

export const TAG_RULES = byName({
  'p section article main aside footer address center details dl hr fieldset': block,
  div: division,
  'h1 h2 h3 h4 h5 h6': heading,
  blockquote: quotation,
  q: inlineQuotation,
  pre: blockOf('code'),
  br: lineBreak,

  'ul ol': list,
  li: item,
  dt: term,
  dd: definition,

  table,
  'caption summary': blockOf('title'),
  tr: row,
  'td th': cell,

  figure,
  figcaption: blockOf('caption'),
  img: image,
  video,
  audio: omitted('sound'),
  canvas: omitted('chart'),
  'wiki-chart': omittedIfBlank('chart'),

  a: link,
  'b strong mark': styled({ bold: true }),
  'i em var dfn': styled({ italic: true }),
  'u ins': styled({ underline: true }),
  's del strike': styled({ strike: true }),
  'code kbd samp tt': styled({ code: true }),
  small: styled({ small: true }),
  font,
  rt: rubyText,
  sub: script('sub'),
  sup: script('sup'),

  meta,
  header: pageHeader,
});

/** These apply before the rule of the element's tag. */
export const CLASS_RULES = byName({
  'hatnote dablink rellink mbox-text-span asbox-body': blockOf('note'),
  'references reflist refbegin': references,
  citation,
  infobox,
  sidebar,
  'pcs-collapse-table-container pagelib_collapse_table_container': fold,

  hlist: listLayout('inline'),
  plainlist: listLayout('unmarked'),

  clade: cladogram,
  'clade-label': branchLabel,
  'clade-leaf clade-leafR clade-slabel': branchContent,
  'PieChartTemplate smooth-pie-container': pie,
  'bar-chart-bar-line': chartBar,
  'mw-graph timeline-wrapper ext-chart enwiki-chart': omittedIfBlank('chart'),
  'mw-kartographer-map': omittedIfBlank('map'),
  'ahnentafel routemap': diagram,

  'gallery tmulti': gallery,
  'gallerybox tsingle locmap': figure,
  'thumbcaption gallerycaption gallerytext infobox-caption legend': blockOf('caption'),
  'pcs-lazy-load-placeholder pagelib_lazy_load_placeholder': image,

  'frac sfrac': fraction,
  'num den': part,
  'template-chem2-su': tiers,
  'IPA IPA-label respell ext-phonos haudio': styled({ phonetic: true }),
  mvar: styled({ italic: true }),
  monospaced: styled({ code: true }),
});
