import { foldCase } from './fold';
import { MONTH } from './months';

// Pages that only point to other pages: disambiguations, lists, and the calendar's years and days.
// The patterns read case-folded text, in which ı is i.

const ANY_MONTH = foldCase(`(?:${MONTH.en}|${MONTH.tr})`);

const TITLES = [
  /\((?:disambiguation|anlam ayrimi|surname|given name|name|soyadi|number|sayi|year|yil|decade)\)$/,
  /^(?:lists?|outline|timeline|glossary|bibliography) of |^index of .* articles/,
  / (?:discography|filmography|bibliography|videography|diskografisi|filmografisi|kronolojisi)$/,
  /l[ae]ri?(?:n?in)? listesi(?: \(.*\))?$| listeleri$/,
  /^(?:ad|mö|ms) \d+$|^\d+ (?:bce?|ad|ce)$/,
  /^(?:mö )?\d+0(?:s|'l[ae]r)(?: bce?)?$/,
  /^(?:mö )?\d+(?:st|nd|rd|th|\.) (?:century|millennium|yüzyil|binyil)(?: bce?)?$/,
  /^\d{3,4}s? in |^\d{3,4}'[dt][ae] |^deaths in /,
  new RegExp(`^(?:${ANY_MONTH} \\d+|\\d+ ${ANY_MONTH})(?: \\(.*liturgics\\))?$`),
];

const DESCRIPTIONS = [
  /disambiguation page|^topics referred to by the same term|anlam ayrimi/,
  /^(?:wikimedia|vikimedya|wikipedia) list|^(?:sur)?name list$|^list of |^index of articles/,
  /^(?:calendar year|year|decade|day of the year|(?:natural )?number|yil|(?:doğal )?sayi)$/,
];

const OPENINGS = [
  /(?:refers? to|stands? for|may mean|may be|the name of)(?: the following| either| several)?[^.:]{0,20}:$/,
  /\b(?:may|can|could) (?:also )?refer to(?:$| any| several| one of)/,
  /\b(?:people|persons) with (?:the|this|that) (?:sur|given |family )?name\b/,
  /^(?:this|the following|below|here)\b[^.]{0,40}\b(?:lists?|index)\b/,
  /^this article concerns the period /,
  /(?:şu|aşağidaki|farkli|birden fazla) anlam(?:lar)?a gel(?:ebilir|iyor olabilir|ir:|mektedir:)/,
  /(?:kastedil\S+|ilgili|biri) olabilir:|(?:için kullanilabilir|ifade edebilir):$/,
  /birden fazla madde |(?:adli|isimli|soyadli|taşiyan) (?:\S+ )?(?:kişiler|yerleşim|yerler)[^.]*:$/,
  /^(?:bu liste|aşağida[^.]* liste|bu (?:madde|sayfa)[^.]* liste)/,
];

/** A title such as "1917" or "Schindler'in Listesi" may be a work, so its lead has to tell. */
const DOUBTFUL_TITLE = /^[\d.,]+$| listesi$/;
const NAMES_WORK =
  /\b(?:is|was) (?:an?|the) [^.]*\b(?:film|novel|album|song|band|game|series)\b|(?:film|roman|albüm|şarki|dizi|oyun|grub)s?[iuü](?:d[iuü]r)?\.$/;

interface Page {
  title: string;
  description: string;
  firstSentence: string;
  firstParagraph: string;
}

/** Takes case-folded text. */
export function isSignpost({ title, description, firstSentence, firstParagraph }: Page): boolean {
  return (
    TITLES.some((pattern) => pattern.test(title)) ||
    DESCRIPTIONS.some((pattern) => pattern.test(description)) ||
    OPENINGS.some((pattern) => pattern.test(firstParagraph)) ||
    (DOUBTFUL_TITLE.test(title) && !NAMES_WORK.test(firstSentence))
  );
}
