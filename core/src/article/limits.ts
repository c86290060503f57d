/** Past either of these, an article is refused. */
export const ARTICLE_LIMITS = {
  /** Characters of HTML: four times one of the longest real articles. */
  length: 12_000_000,
  /** Nested elements. Family trees of species are drawn with tables in tables, five to a level. */
  depth: 400,
} as const;

/** What one block may hold, so that drawing any of them is quick. Longer content takes several. */
export const BLOCK_LIMITS = {
  /** Characters and runs of one text: a paragraph, a caption or a cell. */
  textLength: 3_000,
  textRuns: 300,
  /** Characters of MathML. A longer formula is shown in its plain form. */
  formulaLength: 40_000,
  /** Characters of SVG. A longer chart is left to the original page. */
  chartLength: 150_000,
  /** Deeper lists are indented no further. */
  depth: 8,
  galleryFigures: 8,
  tableRows: 60,
  tableColumns: 100,
} as const;
