import { parseArticle } from '@learning-feed/core/article/parse';
import { PATH_RULES } from '@learning-feed/core/language/pathLanguages';
import type { Language } from '@learning-feed/core/model/language';
import { chooseSteps } from '@learning-feed/core/path/choose';
import { outlineOf } from '@learning-feed/core/path/outline';
import { NEW_PATH } from '@learning-feed/core/path/path';
import { FULL_REPLY, type ContentSource } from '../../app/src/wikipedia/contentSource';
import { count, type Assumption, type Finding } from './finding';

export function pathAssumptions(wikipedia: ContentSource, lang: Language): Assumption[] {
  const { subjects } = PATH_RULES[lang];

  async function subjectsExist(): Promise<Finding> {
    const titles = Object.values(subjects).flat();
    const named = (await wikipedia.byTitles(lang, titles))
      .filter(({ disambiguation }) => !disambiguation)
      .flatMap(({ card, aliases = [] }) => [card.title, ...aliases]);
    const lacking = titles.filter((title) => !named.includes(title));

    return { holds: lacking.length === 0, seen: `lacking: ${lacking.join(', ') || 'none'}` };
  }

  async function pathFromLinks(title: string): Promise<Finding> {
    const subject = await wikipedia.summary(lang, title);
    const parsed = parseArticle(await wikipedia.articleHtml(lang, subject.title), subject);
    const outline = parsed.status === 'refused' ? null : outlineOf(parsed.article.blocks, subject);
    if (!outline) return { holds: false, seen: 'no outline' };

    const asked = outline.slice(0, FULL_REPLY).map((link) => link.title);
    const linked = await wikipedia.byTitles(lang, asked);
    const { steps } = chooseSteps(
      { subject, outline, asked, linked, related: [] },
      { ...NEW_PATH, steps: [], passed: [] },
    );
    return count(steps, NEW_PATH.atLeast, 'steps');
  }

  return [
    ["Search's subjects to follow exist", subjectsExist],
    ...subjects.history
      .slice(0, 1)
      .map((title): Assumption => [`${title}'s links make a path`, () => pathFromLinks(title)]),
  ];
}
