/** "Şarkıcı" is among them, or it would make "şarkı" known. */
export const smallWords =
  'şarkıcı oyuncu romancı ve veya ya da de ile bir bu için olan olarak en in ın un ün nin nın nun nün';

export const synonyms = `
  ülke devlet cumhuriyet
  şehir şehri kent başkent
  roman kitap kitabı eser opera tablo
  film yapım
  grup grubu topluluk
  şirket firma marka üretici geliştirici yayımcı
  savaş muharebe kuşatma çatışma
  kulüp kulübü takım
  şarkı single tekli parça
  yapı bina cami kilise saray kale köprü
`;

export const openingName = /^((?:[^ ,;]+ ){0,5}[^ ,;]+)(?<![dt][ae])[,;] /;

export const kind = / ([^ ,;]+)\.$/;

const LIFE_DATES = /^[^(]{0,80}\((?:[^)]{0,200}\bd\. |[^)]{0,200}\d{3,4}[^)]{0,40}[–-])/;

const ENDS_ON_CALLING =
  / (?:yazar|şair|ressam|yönetmen|müzisyen|filozof|hükümdar|padişah|imparator|kral|kraliçe|sultan|komutan|general|başkan|lider|mimar|asker|insan|adam|\S+(?:olog|tarist)|(?:oyun|şarkı|futbol|spor|beste|sanat|siyaset|politika|fizik|matematik|tarih|gazete|kuru)[cç][ıiuü])(?:s?[ıiuü])?(?:y?[dt][ıiuü]r?)?\.$/;

const DEATH_DATE = /^[^(]{0,120}\([^)]{0,250}(?:[ ;,(]ö[.:]|MÖ|\d{3}[^)]{0,60}[–-][^)]{0,40}\d{3})/;

export function hasDied(lead: string, firstSentence: string): boolean {
  return DEATH_DATE.test(lead) || /(?:yd[ıiuü]|[dt][ıi]|idi)\.$/.test(firstSentence.slice(-5));
}

export function isPerson(lead: string, firstSentence: string): boolean {
  return LIFE_DATES.test(lead) || ENDS_ON_CALLING.test(firstSentence.slice(-30));
}
