import { sourceUrlOf, type Card } from '@learning-feed/core/model/card';
import { TEXT_LICENCE } from '@learning-feed/core/model/licence';
import type { PictureCredit } from '@learning-feed/core/picture/credit';
import { isCroppable, type Size } from '@learning-feed/core/picture/framing';
import type { Messages } from '../../../i18n/en';

/** Anyone can edit a file's page, so only Creative Commons' own addresses are printed. */
const LICENCE_ADDRESS = /creativecommons\.org\/licenses\/by(-sa)?\/\d\.\d(\/[a-z]{2,8}(?=\/|$))?/;

export interface CreditedPicture {
  url: string;
  size: Size;
  credit: PictureCredit;
}

/** The article's address as a person would type it: letters stand for their escapes. */
export function printedAddress({ lang, title }: Card): string {
  return sourceUrlOf(lang, title)
    .replace('https://', '')
    .replace(/(%[89A-F][\dA-F])+/g, (letters) => decodeURIComponent(letters));
}

function withTerms(credit: string, licenceUrl: string | null): string {
  const address = licenceUrl?.match(LICENCE_ADDRESS)?.[0];
  return address ? `${credit} · ${address}` : credit;
}

/** What the licences ask for: who made each part, how it was changed, and on what terms. */
export function creditLines(picture: CreditedPicture | null, t: Messages): string[] {
  const text = withTerms(t.share.textCredit(TEXT_LICENCE.name), TEXT_LICENCE.url);
  if (!picture) return [text];

  const { author, licence, licenceUrl } = picture.credit;
  const change = isCroppable(picture.url, picture.size) && t.share.cropped;
  const terms = licence && t.picture.licence(licence);
  const credit = t.share.pictureCredit([author, change, terms].filter(Boolean).join(', '));
  return [text, withTerms(credit, licenceUrl)];
}
