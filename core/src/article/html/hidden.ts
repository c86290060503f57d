import { nameSet, type Attributes } from './element';

const HIDDEN_TAGS = nameSet(
  'script style noscript template title rp',
  'map iframe object noembed noframes annotation annotation-xml',
  'nav button select textarea',
);

export const HIDDEN_CLASSES = nameSet(
  // Hidden by the site's style sheets.
  'mw-empty-elt sortkey geo-nondefault geo-multi-punct geo-inline-hidden infobox-hiddenrow',
  'cs1-maint cs1-hidden-error',
  // A formula's TeX, as a picture or as text. Its MathML is read instead.
  'mwe-math-fallback-image-inline mwe-math-fallback-image-display texerror',
  'mwe-math-fallback-source-inline mwe-math-fallback-source-display',
  // The site's own controls.
  'pcs-edit-section-link-container pagelib_edit_section_link_container mw-editsection',
  'pcs-collapse-table-collapsed-container pcs-collapse-table-collapsed-bottom',
  'pagelib_collapse_table_collapsed_container pagelib_collapse_table_collapsed_bottom',
  'pcs-ref-backlink-container mw-cite-backlink taxobox-edit-taxonomy',
  // The slices of a pie chart, which is drawn from its legend.
  'smooth-pie',
  // Navigation.
  'navbox navbar toc catlinks printfooter mw-jump-link mw-header mw-footer mw-indicators',
  // Messages for editors, and the icons of notices.
  'mw-ext-cite-error cs1-visible-error mbox-image mbox-imageright',
);

/** These start out with `display: none`, but only until a tap, or in favour of a picture. */
const FOLDED_CLASS = /collaps|pcs-section|hidden-content|NavContent|mwe-math-mathml/;

const INVISIBLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;

/** Whether an element is hidden by anything but its class. */
export function isHidden(name: string, attributes: Attributes, inFold: boolean): boolean {
  if (HIDDEN_TAGS.has(name) || attributes.role === 'navigation') return true;

  const { hidden, style } = attributes;
  const invisible =
    (hidden !== undefined && hidden !== 'until-found') ||
    (style !== undefined && INVISIBLE.test(style));
  if (!invisible) return false;

  const folds = name === 'section' || (name === 'table' && inFold);
  return !folds && !FOLDED_CLASS.test(attributes.class ?? '');
}
