import { infobox, sidebar } from './boxes';
import { figure, gallery, image, video } from './figures';
import { meta, pageHeader } from './head';
import { link } from './links';
import { definition, item, list, listLayout, term } from './lists';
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

  a: link,
  'b strong mark': styled({ bold: true }),
  'i em var dfn': styled({ italic: true }),
  'u ins': styled({ underline: true }),
  's del strike': styled({ strike: true }),
  'code kbd samp tt': styled({ code: true }),
  'small rt': styled({ small: true }),
  sub: styled({ script: 'sub' }),
  sup: styled({ script: 'sup' }),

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
  'clade-leaf': definition,

  'gallery tmulti': gallery,
  'gallerybox tsingle locmap': figure,
  'thumbcaption gallerycaption gallerytext infobox-caption': blockOf('caption'),
  'pcs-lazy-load-placeholder pagelib_lazy_load_placeholder': image,

  num: styled({ script: 'sup' }),
  den: styled({ script: 'sub' }),
  mvar: styled({ italic: true }),
  monospaced: styled({ code: true }),
});
