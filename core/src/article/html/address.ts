import { CARD_LIMITS } from '../../model/card';
import type { Language } from '../../model/language';

const WEB_ADDRESS = /^https?:\/\/[^\s/]/i;

/** An address in an article, made absolute. Null for any that is too long, or not http(s). */
export function webAddress(address: string, lang: Language): string | null {
  if (address.length > CARD_LIMITS.url) return null;
  if (address.startsWith('//')) return webAddress(`https:${address}`, lang);
  if (address.startsWith('/')) return `https://${lang}.wikipedia.org${address}`;
  return WEB_ADDRESS.test(address) ? address : null;
}
