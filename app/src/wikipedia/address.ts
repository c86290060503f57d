import type { WikipediaAddress } from '../services';

export const LIVE_WIKIPEDIA = {
  site: 'https://{lang}.wikipedia.org',
  imageOrigins: ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'],
} as const satisfies Omit<WikipediaAddress, 'headers'>;
