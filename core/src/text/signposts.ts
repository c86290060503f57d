import { ofEveryLanguage, RULES } from '../language/languages';
import type { Language } from '../model/language';

/** A description comes from Wikidata, which may fall back to another language. */
const DESCRIPTIONS = ofEveryLanguage(({ signposts }) => signposts.descriptions).flat();

/** Case-folded text. */
interface Opening {
  title: string;
  description: string;
  firstSentence: string;
  lead: string;
}

function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

/** Whether a page only points to others: a disambiguation, a list, or a year or day of the calendar. */
export function isSignpost(
  { title, description, firstSentence, lead }: Opening,
  lang: Language,
): boolean {
  const { signposts } = RULES[lang];

  return (
    matchesAny(title, signposts.titles) ||
    matchesAny(description, DESCRIPTIONS) ||
    matchesAny(firstSentence, signposts.firstSentences) ||
    matchesAny(lead, signposts.leads) ||
    (signposts.doubtfulTitle.test(title) && !signposts.namesWork.test(firstSentence))
  );
}
