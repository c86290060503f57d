import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import type { ContentSource } from '../../app/src/wikipedia/contentSource';
import { fileOf } from '../../app/src/wikipedia/images';
import { count, type Assumption, type Finding } from './finding';

/** Articles of the feed's topics that only its searches' exclusions keep out. */
export const KEPT_OUT = { en: ['Influenza', 'Nude (art)'], tr: ['Grip'] };

/** What keeps unsafe cards and pictures out of the feed. Each would fail without a sign. */
export function guardAssumptions(
  wikipedia: ContentSource,
  lang: Language,
  subject: () => Card & { imageUrl: string },
): Assumption[] {
  async function exclusions(): Promise<Finding> {
    const cards = (await wikipedia.byTitles(lang, KEPT_OUT[lang])).map(({ card }) => card);
    if (cards.length < KEPT_OUT[lang].length) return { holds: false, seen: 'a title is missing' };

    const found = await wikipedia.categories(
      lang,
      cards.map(({ pageId }) => pageId),
    );
    const passed = cards.filter(({ pageId }) => found.has(pageId)).map(({ title }) => title);
    return { holds: passed.length === 0, seen: `let through: ${passed.join(', ') || 'none'}` };
  }

  async function pictureCategories(): Promise<Finding> {
    const [file] = await wikipedia.files(lang, [fileOf(subject().imageUrl)?.name ?? '']);
    return { holds: Boolean(file?.categories), seen: file ? file.categories : 'no such file' };
  }

  async function listedPictures(): Promise<Finding> {
    const names = await wikipedia.listedPictures();
    const files = await wikipedia.files(lang, names.slice(0, 10));
    return count(
      files.filter(({ isListed }) => isListed),
      1,
      `marked, of ${names.length} names`,
    );
  }

  return [
    ['Searches leave out unsafe subjects', exclusions],
    ['A picture has categories', pictureCategories],
    ...(lang === 'en'
      ? [['The bad image list names files that are marked', listedPictures] satisfies Assumption]
      : []),
  ];
}
