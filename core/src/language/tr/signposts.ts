import { foldCase } from '../../text/fold';
import type { SignpostRules } from '../rules';
import { prose } from './prose';

const MONTH = foldCase(prose.month);

// Case-folded text has i for ı.
export const signposts: SignpostRules = {
  titles: [
    /\((?:anlam ayrimi|soyadi|sayi|yil)\)$/,
    / (?:diskografisi|filmografisi|kronolojisi)$/,
    /l[ae]ri?(?:n?in)? listesi(?: \(.*\))?$| listeleri$/,
    /^m[ös] \d+$/,
    /^(?:mö )?\d+(?:0'l[ae]r|\. (?:yüzyil|binyil))$/,
    /^\d{3,4}'[dt][ae] /,
    new RegExp(`^(?:${MONTH} \\d+|\\d+ ${MONTH})$`),
  ],

  descriptions: [/anlam ayrimi|^(?:wikimedia|vikimedya) list/, /^(?:yil|(?:doğal )?sayi)$/],

  firstSentences: [
    /(?:şu|aşağidaki|birden fazla) anlam(?:lar)?a gel(?:ebilir|iyor olabilir|ir:|mektedir:)/,
    /(?:kastedil\S+|ilgili|biri) olabilir:|(?:için kullanilabilir|ifade edebilir):$/,
    /birden fazla madde bulun/,
    /^(?:bu liste|bu sayfada|aşağida[^.]* liste|bu (?:madde|sayfa)[^.]* liste)/,
  ],

  leads: [
    /anlamlara gelebilir:/,
    /(?:adli|isimli|soyadli|(?:isme|ada) sahip|(?:adi|adini|ismi) taşiyan) (?:\S+ )?(?:kişiler|yerleşim|yerler)[^.]{0,40}:/,
  ],

  doubtfulTitle: /^[\d.,]+$| listesi$/,
  namesWork: /(?:film|roman|albüm|şarki|dizi|oyun|gru[bp])(?:s?[iuü])?(?:[dt][iuü]r)?\.$/,
};
