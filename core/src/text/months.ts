import type { Language } from '../model/language';

/** A pattern for the name of any month. */
export const MONTH: Record<Language, string> = {
  en: '(?:January|February|March|April|May|June|July|August|September|October|November|December)',
  tr: '(?:Ocak|Şubat|Mart|Nisan|Mayıs|Haziran|Temmuz|Ağustos|Eylül|Ekim|Kasım|Aralık)',
};
