import { wordsOf } from '../../../text/words';
import type { Role, Sentence, Subject } from '../../factRules';

export const smallWords = 've veya ya da de ile bir bu için olan olarak en in ın un ün nin nın nun nün';

export const synonyms = `
  ülke devlet cumhuriyet
  şehir şehri kent başkent
  roman kitap kitabı eser opera tablo
  grup grubu topluluk
  şirket firma marka
  savaş muharebe kuşatma çatışma
  kulüp kulübü takım
  şarkı single tekli parça
  yapı bina cami kilise saray kale köprü
`;

const LIFE_DATES = /^[^(]{0,80}\((?:[^)]{0,200}\bd\. |[^)]{0,200}\d{3,4}[^)]{0,40}[–-])/;

export const isPerson = (lead: string): boolean => LIFE_DATES.test(lead);

const NAME = "[A-ZÇĞİÖŞÜ][^ ,;'’]*";

/** A subject is set off by a comma, or follows the participle that describes it: "… doğan Rabi". */
const SET_OFF = /^((?:[^ ,;]+ ){0,3}[^ ,;]+)[,;] /;
const DESCRIBED = new RegExp(` [a-zçğıöşü]+[ae]n ((?:${NAME} ){0,3}${NAME}|[a-zçğıöşü]+)[,;] `);

/** What a comma also sets off: a time, a place, a manner or the first item of a list. */
const ADVERBIAL =
  /(?:[dt][ae]n?|l[ae]|göre|olarak|sonra|önce|beri|kadar|boyunca|itibaren|rağmen|için|gibi|[ae]r[ae]k|ken|[ıiuü]p|[a-zçğış]{2}[ae]n|l[ıiuü]|Bugün|\d)$/;
const LIST = /^[^,]+, (?:[^ ,]+ ){0,2}(?:[^ ,]+,|ve|ile|veya) /;

/** Nouns that, as a sentence's first word, mean one that an earlier sentence named. */
const ONE_IN_PARTICULAR =
  /^(Film|Dizi|Albüm|Şarkı|Kita[pb]|Roman|Eser|Oyun|Gru[pb]|Takım|Kulü[pb]|Şirket|Parti|Örgüt|Savaş|Antlaşma|Anlaşma|Saldırı|Olay|Proje|Sistem|Model|Teori|Şeh(?:ir|r)|Kent|Ada|Bölge|Ülke|Yapı|Bina|Gemi|Ordu|Okul|Karakter|Seri|Bölüm|Turnuva|İkili)(?:n?[ıiuü]n|[dt][ae](?:ki)?|y?[ae])?[ ,]/;

/** "Başkenti Katmandu'dur" says what something else is. */
const NAMES_ANOTHER = /([^ '’]+)['’"”]+y?[dt][ıiuü]r?\.$/;

function statedSubject(sentence: string): string | undefined {
  const [, opening] = SET_OFF.exec(sentence) ?? [];
  if (opening !== undefined && !ADVERBIAL.test(opening) && !LIST.test(sentence)) return opening;

  const described = DESCRIBED.exec(sentence);
  if (!described || LIST.test(sentence.slice(described.index))) return undefined;
  return ADVERBIAL.test(described[1] ?? '') ? undefined : described[1];
}

export function roleOf(sentence: string, subject: Subject, previous: Sentence): Role {
  const words = wordsOf(sentence);
  const isNamed = words.some(subject.isName);

  const [, particular] = ONE_IN_PARTICULAR.exec(sentence) ?? [];
  if (particular !== undefined) {
    if (!subject.isPerson && subject.isKnown(particular)) return NAMES_ANOTHER.test(sentence) ? 'owner' : 'topic';
    if (!/^(?:Ülke|Şeh|Kent|Bölge)\S*n /.test(sentence)) return 'unclear';
  }

  const stated = statedSubject(sentence);
  if (stated !== undefined && !/^(?:O|Kendisi)$/.test(stated)) {
    const head = wordsOf(stated).at(-1) ?? '';
    if (subject.isName(head) || (!stated.includes(' ') && subject.isKnown(head) && !subject.hook.includes(` ${head[0]?.toUpperCase()}${head.slice(1)}`))) return 'topic';
    return isNamed ? 'mention' : 'absent';
  }

  if (subject.isName(words[0] ?? '')) return 'topic';

  // Turkish leaves out a subject that is the same as the last sentence's.
  const goesOn = previous.role === 'topic' || previous.role === 'owner' || subject.isPerson;
  if (!goesOn) return isNamed ? 'mention' : 'unclear';
  return NAMES_ANOTHER.test(sentence) ? 'owner' : 'topic';
}
