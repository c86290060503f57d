import { RULES } from '../language/languages';
import type { Language } from '../model/language';
import { searchable } from '../text/searchable';

interface Found<Hit> {
  /** Completions of the text as typed, some of which only resemble it. */
  titles: readonly Hit[];
  /** Completions of the spelling that was probably meant. */
  respelledTitles: readonly Hit[];
  text: readonly Hit[];
}

/**
 * Title matches, then full text, each article once. The very title that was typed leads, and then
 * those that differ from it only by accents.
 */
export function rankHits<Hit extends { id: string; title: string }>(
  query: string,
  lang: Language,
  { titles, respelledTitles, text }: Found<Hit>,
): Hit[] {
  const { lowerCase } = RULES[lang].search;
  const typed = lowerCase(query);
  const folded = searchable(query);

  const lastSure = titles.map(({ title }) => lowerCase(title).startsWith(typed)).lastIndexOf(true);
  const all = [...titles.slice(0, lastSure + 1), ...respelledTitles, ...titles, ...text];
  const ranked = [
    ...all.filter(({ title }) => lowerCase(title) === typed),
    ...all.filter(({ title }) => searchable(title) === folded),
    ...all,
  ];
  return [...new Map(ranked.map((hit) => [hit.id, hit])).values()];
}
