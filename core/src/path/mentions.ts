import { plainText, textsOf, withoutMarks } from '../article/text';
import type { Language } from '../model/language';
import { stemsOf } from './names';
import { isRunningText, type Section } from './sections';

/**
 * The section of each mention of each name. An article links a thing once and then only names it,
 * so this is what tells a main thing from a passing one. The longest name wins: "general
 * relativity" is no mention of "relativity".
 */
export function mentionsOf(
  names: readonly string[],
  sections: readonly Section[],
  lang: Language,
): Map<string, Section[]> {
  const mentions = new Map(names.map((name): [string, Section[]] => [name, []]));
  const longestFrom = new Map<string, number>();
  for (const name of names) {
    const [first = '', ...rest] = name.split(' ');
    longestFrom.set(first, Math.max(longestFrom.get(first) ?? 0, 1 + rest.length));
  }

  for (const section of sections) {
    const prose = section.blocks.filter(isRunningText).flatMap(textsOf).map(withoutMarks);
    const stems = stemsOf(prose.map(plainText).join('\n'), lang);

    for (let at = 0; at < stems.length;) {
      const found = (length: number): Section[] | undefined =>
        mentions.get(stems.slice(at, at + length).join(' '));

      let length = longestFrom.get(stems[at] ?? '') ?? 0;
      while (length > 0 && !found(length)) length -= 1;
      if (length > 0) found(length)?.push(section);
      at += length || 1;
    }
  }
  return mentions;
}
