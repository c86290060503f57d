/** What Wikipedia puts above a lead: pointers to other pages, notices and coordinates. */
const HATNOTES = [
  /For [^\n.]{1,150}, see /,
  /(?:Not to be confused with|See also:|Main articles?:|Further information:|Coordinates:) /,
  /This (?:article|page) (?:is about|needs|has multiple) /,
  /["“][^\n]{1,100}["”] redirects? here/,
  /In this [^\n.]{1,40} name, the /,
  /[^\n.]{1,150} için[^\n.]{0,100} (?:bakınız|bakın(?=\.)|bkz\. )/,
  /[^\n.,;]{1,100} karıştırılmamalıdır/,
  /[^\n.]{1,100} buraya yönlendiril/,
  /Bu (?:madde|sayfa),? [^\n.]{1,150} (?:hakkındadır|ilgilidir)/,
  /(?:Ana madde(?:ler)?|Ayrıca bakınız|Koordinatlar): /,
  /\d{1,3}°[\d′″.]*[NSKG] \d/,
];

/** The same words inside brackets are an aside of the lead itself. */
const OUTSIDE_BRACKETS = String.raw`(?<!\([^)]{0,250})`;

/** A hatnote runs to the end of its line, or to a stop other than that of "B.", "St." or "III.". */
const REST = String.raw`.*?(?:(?<![ .](?:\p{Lu}\p{Ll}?|[IVX]+))\. (?=\P{Ll})|\n|$)`;

const OPENING_HATNOTES = new RegExp(
  `^(?:(?:${HATNOTES.map(({ source }) => source).join('|')})${OUTSIDE_BRACKETS}${REST})+`,
  'u',
);

export function withoutHatnotes(text: string): string {
  return text.replace(OPENING_HATNOTES, '');
}
