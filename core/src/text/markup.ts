/** Wiki markup that an editor's slip left in an article's text, and what stands for it. */
const SLIPS: readonly [RegExp, string][] = [
  [/\{\{\p{L}{2}[^{}\n]{0,300}\}\}|__\p{Lu}+__|<\/?(?:ref|nowiki|br|small)\b[^<>\n]{0,80}>/gu, ''],
  [/\[\[(?=[^\]]{0,9}\p{L}{2})(?:[^[\]|\n]{0,200}\|){0,5}([^[\]|\n]{0,200})\]\]/gu, '$1'],
  [/'''|\[\[(?![^\n]{0,80}\])|\]\](?<!\[[^\n]{0,82})/g, ''],
  // Two apostrophes are typed for a quotation mark as often as for italics.
  [/''(?<![\p{L}\d]'')([^\n]{1,200}?)''/gu, '"$1"'],
  [/^(?:={2,6}[^=\n]+={2,6}|[ .,;:|*#]+)$|^[*•] ?(?=\p{Lu})/gmu, ''],
];

/** A set such as {1, 2} has both of its braces. */
function withoutLoneBraces(text: string): string {
  const open: number[] = [];
  const lone: number[] = [];

  for (const { 0: brace, index } of text.matchAll(/[{}]/g)) {
    if (brace === '{') open.push(index);
    else if (open.pop() === undefined) lone.push(index);
  }

  const unpaired = new Set([...open, ...lone]);
  return text.replace(/[{}]/g, (brace, index: number) => (unpaired.has(index) ? '' : brace));
}

export function withoutMarkup(text: string): string {
  return withoutLoneBraces(
    SLIPS.reduce((rest, [slip, mended]) => rest.replace(slip, mended), text),
  );
}
