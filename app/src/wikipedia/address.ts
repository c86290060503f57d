import type { WikipediaAddress } from '../platform/services';

export const LIVE_WIKIPEDIA = {
  site: 'https://{lang}.wikipedia.org',
  imageOrigins: ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'],
} as const satisfies Omit<WikipediaAddress, 'headers'>;

/** The address of a Wikipedia page on whichever site is in use. */
export function onSite(site: string, url: string): string {
  return url.replace(/^https:\/\/(\w+)\.wikipedia\.org/, (_origin, lang: string) =>
    site.replace('{lang}', lang),
  );
}
