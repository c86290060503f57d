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

const FIRST_SENTENCES = [
  /\b(?:refers? to|stands? for|may mean|may be|the name of)[^.:]{0,20}:$/,
  /\b(?:may|can|could) (?:also )?refer to(?:$|:| any| several| one of| the following)/,
  /\b(?:ships|vessels|submarines) of .{0,60} (?:been named|borne the name)/,
  /^(?:this|the following|below)\b[^.]{0,25}\b(?:lists?|index)\b/,
  /^this (?:article|page) (?:concerns the period|contains|shows|details) /,
  /(?:şu|aşağidaki|birden fazla) anlam(?:lar)?a gel(?:ebilir|iyor olabilir|ir:|mektedir:)/,
  /(?:kastedil\S+|ilgili|biri) olabilir:|(?:için kullanilabilir|ifade edebilir):$/,
  /birden fazla madde bulun/,
  /^(?:bu liste|bu sayfada|aşağida[^.]* liste|bu (?:madde|sayfa)[^.]* liste)/,
];

/** A line above a list of namesakes. */
const LEADS = [
  /may (?:also )?refer to:|anlamlara gelebilir:/,
  /\b(?:people|persons) with (?:the|this|that) (?:sur|given |family )?name(?: include|.{0,30}:)/,
  /(?:adli|isimli|soyadli|(?:isme|ada) sahip|(?:adi|adini|ismi) taşiyan) (?:\S+ )?(?:kişiler|yerleşim|yerler)[^.]{0,40}:/,
];

/** A title such as "1917" or "Schindler'in Listesi" may be a work, so its lead has to tell. */
const DOUBTFUL_TITLE = /^[\d.,]+$| listesi$/;
const NAMES_WORK = [
  /\b(?:is|was) (?:an?|the) (?:\S+ ){0,6}(?:film|novel|album|song|band|video game|series)\b/,
  /(?:film|roman|albüm|şarki|dizi|oyun|gru[bp])(?:s?[iuü])?(?:[dt][iuü]r)?\.$/,
];

interface Page {
  title: string;
  description: string;
  firstSentence: string;
  lead: string;
}

function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

export function isSignpost({ title, description, firstSentence, lead }: Page): boolean {
  return (
    matchesAny(title, TITLES) ||
    matchesAny(description, DESCRIPTIONS) ||
    matchesAny(firstSentence, FIRST_SENTENCES) ||
    matchesAny(lead, LEADS) ||
    (DOUBTFUL_TITLE.test(title) && !matchesAny(firstSentence, NAMES_WORK))
  );
}
