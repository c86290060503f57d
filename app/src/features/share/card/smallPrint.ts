import { sourceUrlOf, type Card } from '@learning-feed/core/model/card';
import type { PictureCredit } from '@learning-feed/core/picture/credit';
import { isCroppable, type Size } from '@learning-feed/core/picture/framing';
import type { Messages } from '../../../i18n/en';
import { TEXT_LICENCE } from '../../../wikipedia/address';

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

/** What the licences ask for: who made each part, on what terms, and how it was changed. */
export function creditLines(picture: CreditedPicture | null, t: Messages['share']): string[] {
  const lines = [t.textCredit(TEXT_LICENCE.name)];

  if (picture) {
    const { author, licence } = picture.credit;
    const change = isCroppable(picture.url, picture.size) && t.cropped;
    lines.push(t.pictureCredit([author, change, licence].filter(Boolean).join(', ')));
  }

  const addresses = [TEXT_LICENCE.url, picture?.credit.licenceUrl].flatMap(
    (url) => url?.match(LICENCE_ADDRESS)?.[0] ?? [],
  );
  return [...lines, [...new Set(addresses)].join(' · ')];
}
