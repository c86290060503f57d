import { titleInPath } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';

/** MediaWiki's form of a title: single spaces, a capital first letter and no fragment. */
export function normalTitle(title: string, lang: Language): string {
  return title
    .normalize('NFC')
    .replace(/#.*/s, '')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .replace(/^./u, (letter) => letter.toLocaleUpperCase(lang));
}

export function isValidTitle(title: string): boolean {
  return (
    /^[^<>[\]|{}]+$/.test(title) && !/%[\da-f]{2}/i.test(title) && Buffer.byteLength(title) <= 255
  );
}

export function titleKey(title: string): string {
  return title.replaceAll(' ', '_');
}

/** A title as it stands in a link, where MediaWiki leaves some punctuation as it is. */
export function titlePath(title: string): string {
  return titleInPath(title).replace(/%(2F|3A|2C|3B|40|24)/g, decodeURIComponent);
}

export function canonicalUrl(lang: Language, title: string): string {
  return `https://${lang}.wikipedia.org/wiki/${titlePath(title)}`;
}
