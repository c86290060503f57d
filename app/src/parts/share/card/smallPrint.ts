import { sourceUrlOf, type Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { TEXT_LICENCE } from '@learning-feed/core/model/licence';
import type { PictureCredit } from '@learning-feed/core/picture/credit';
import { isPhotograph, type Size } from '@learning-feed/core/picture/framing';
import type { Messages } from '../../../i18n/en';
import { MESSAGES } from '../../../ui/useMessages';
import type { Special } from '../../card/specialLook';

/** Anyone can edit a file's page, so only Creative Commons' own addresses are printed. */
const LICENCE_ADDRESS = /creativecommons\.org\/licenses\/by(-sa)?\/\d\.\d(\/[a-z]{2,8}(?=\/|$))?/;

export interface CreditedPicture {
  url: string;
  size: Size;
  credit: PictureCredit;
}

/** The article's address as a person would type it: letters stand for their escapes. */
export function printedAddress({ lang, title }: Pick<Card, 'lang' | 'title'>): string {
  return sourceUrlOf(lang, title)
    .replace('https://', '')
    .replace(/(%[89A-F][\dA-F])+/g, (letters) => decodeURIComponent(letters));
}

function withTerms(credit: string, licenceUrl: string | null): string {
  const address = licenceUrl?.match(LICENCE_ADDRESS)?.[0];
  return address ? `${credit} · ${address}` : credit;
}

function pictureCredit({ url, credit }: CreditedPicture, t: Messages): string {
  const change = isPhotograph(url) && t.share.cropped;
  const terms = credit.licence && t.picture.licence(credit.licence);
  const parts = [credit.author, change, terms].filter(Boolean);
  return withTerms(t.share.pictureCredit(parts.join(', ')), credit.licenceUrl);
}

/** What the licences ask for: who made each part, how it was changed, and on what terms. */
export function creditLines(
  lang: Language,
  special: Special | null,
  picture: CreditedPicture | null,
): string[] {
  const t = MESSAGES[lang];
  const lines = [withTerms(t.share.textCredit(TEXT_LICENCE.name), TEXT_LICENCE.url)];

  if (special?.kind === 'didYouKnow' && special.page)
    lines.push(t.share.lineCredit(printedAddress({ lang, title: special.page })));
  if (picture) lines.push(pictureCredit(picture, t));
  return lines;
}
