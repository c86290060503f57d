import { onFirstUse } from '../../../model/onFirstUse';
import { isCapitalised, wordsOf } from '../../../text/words';
import type { Role, Sentence, Subject } from '../../factRules';

const NAME = "[A-ZÇĞİÖŞÜ][^ ,;'’]*";

/** A subject is set off by a comma, or follows the participle that describes it: "… doğan Rabi". */
const SET_OFF = /^((?:[^ ,;]+ ){0,3}[^ ,;]+)[,;] /;
const describedPattern = onFirstUse(
  () =>
    new RegExp(
      ` [a-zçğıöşü]+(?:[ae]n|[dt][ıiuü]ğ[ıiuü]) ((?:${NAME} ){0,3}${NAME}|[a-zçğıöşü]+)[,;] `,
    ),
);

/** What a comma also sets off: a time, a place, a manner, an object or the first item of a list. */
const ADVERBIAL =
  /(?:(?:d|[kpçşhft'’]t)[ae]n?|[yk]l[ae]|ile|göre|olarak|sonra|önce|beri|kadar|boyunca|itibaren|rağmen|için|gibi|[ae]r[ae]k|ken|[ıiuü]p|[a-zçğış]{2}[ae]n|l[ıiuü]|[ğs][ıiuü]n[ıiuü]|l[ae]r[ıi]n[ıi]|Bugün|\d)$/;
const VERB = /(?:[a-zçğıöşü]{3}[dt][ıiuü]r|m[ıiuü]ş|[a-zçğıöşü]{2}[lnry]d[ıiuü]|["”])$/;
const LIST = /^[^,]+, (?:(?:[^ ,]+ ){0,2}(?:[^ ,]+,|ve|ile|veya)|(?:[A-Z]\S+ ){3}ve) /;

/** Nouns that, as a sentence's first word, mean one that an earlier sentence named. */
const ONE_IN_PARTICULAR =
  /^(Film|Dizi|Albüm|Şarkı|Kita[pb]|Roman|Eser|Oyun|Gru[pb]|Takım|Kulü[pb]|Şirket|Parti|Örgüt|Savaş|Antlaşma|Anlaşma|Saldırı|Olay|Proje|Sistem|Model|Teori|Şeh(?:ir|r)|Kent|Ada|Bölge|Ülke|Yapı|Bina|Gemi|Ordu|Okul|Karakter|Seri|Bölüm|Turnuva|İkili|Liste|Üçleme|Kurum|Ekip|Ekib|Yarışma|Maç|Ödül|Hanedan|Aile)(?:n?[ıiuü]n|[dt][ae](?:ki)?|y?[ae])?[ ,]/;

/** "Başkenti Katmandu'dur" says what something else is. */
const NAMES_ANOTHER = /(?:['’"”]y?| ([A-ZÇĞİÖŞÜ][a-zçğıöşü]+))[dt][ıiuü]r?\.$/;

/** A sentence that tells an event often has a subject of its own, with no comma to show it. */
const TELLS_EVENT = /(?<!ol|edil|seçil|tanın|[aeıiuü]y|i)(?:[dt][ıiuü]|m[ıiuü]şt[ıiuü]r)\.$/;

function statedSubject(sentence: string): string | undefined {
  const [, opening] = SET_OFF.exec(sentence) ?? [];
  const isPhrase = opening !== undefined && !ADVERBIAL.test(opening) && !VERB.test(opening);
  if (isPhrase && !LIST.test(sentence)) return opening;

  const described = describedPattern().exec(sentence);
  if (!described || LIST.test(sentence.slice(described.index))) return undefined;
  return ADVERBIAL.test(described[1] ?? '') ? undefined : described[1];
}

/** A person is none of these, so a sentence that says so speaks of the person's work. */
const IS_WORK =
  / (?:eser|yapıt|film|albüm|roman|şarkı|kita[pb]|dizi|oyun|single|tekli|parça|şiir|gru[pb]|takım|şirket|kanun|yapı|cami|teori|kuram|tablo|opera|dergi|okul|parti)(?:l[ae]r[ıi]?(?:n?d[ae]n(?: biri(?!\S* (?:kabul edilen|sayılan|olan) )|d[ıi]r)| arasındadır)|'?s?[ıiuü]?(?:[dt][ıiuü]r|yd[ıiuü]| ol(?:du|muş|arak))[ .,t])/;

/** What a lead calls a person in place of the name. */
const CALLING =
  /^(?:O|Kendisi|sanatçı|yazar|şair|oyuncu|şarkıcı|futbolcu|sporcu|besteci|ressam|yönetmen)$/i;

/** A person's own, where no other owner is named: "En bilinen eseri, …". */
const OWN_WORK =
  /^(?:En \S+ )?(?:[Ee]ser|[Yy]apıt|Başyapıt|[Rr]oman|[Şş]iir|[Çç]alışma|[Bb]uluş|[Hh]ükümdarlığ|[Ss]altanat)(?:s?[ıiu]|l[ae]r[ıi])$/;

const RELATIVE =
  /^(?:Babası|Annesi|Eşi|Karısı|Kocası|Oğlu|Kızı|Kardeş(?:i|leri)|Ağabeyi|Ablası|Dedesi|Amcası)[ ,]/;

function isSubject(stated: string, subject: Subject): boolean {
  const head = wordsOf(stated).at(-1) ?? '';
  if (subject.isName(head)) return true;
  if (subject.isPerson) return CALLING.test(stated);

  // A name that the hook holds is another's: "Kafka" on a novel's card.
  const isOtherName =
    isCapitalised(head) && !subject.isKind(head) && subject.hook.includes(` ${head}`);
  return (
    (stated === head || stated === `Bu ${head}` || describedPattern().test(` ${stated}, `)) &&
    subject.isKnown(head) &&
    !isOtherName
  );
}

/** The noun on which a sentence ends: "… en çok izlenen filmidir". */
const PREDICATE = / (\S+?)(?: biri(?:si)?)?(?:[dt][ıiuü]r|yd[ıiuü]| oldu| olmuştur)\.$/;

/** After a run of figures, a lead says these of its subject without naming it again. */
const REPUTE = / (?:tanınır|tanınmaktadır|ünlüdür|meşhurdur|\S+l[ae] bilinir|plana çıkar)\.$/;

/** Turkish leaves out a subject that is the same as the last sentence's. */
function keepsSubject(sentence: string, subject: Subject, previous: Sentence): boolean {
  if (subject.isPerson) return !IS_WORK.test(sentence) && previous.role !== 'absent';
  if (previous.role === 'topic' || previous.role === 'implied') return true;
  if (previous.role === 'absent') return false;

  const [, predicate] = PREDICATE.exec(sentence.slice(-50)) ?? [];
  if (predicate !== undefined && subject.isKnown(predicate)) return true;
  return (
    previous.role === 'unclear' &&
    !previous.text.startsWith('Bu ') &&
    REPUTE.test(sentence.slice(-30))
  );
}

function namesAnother(sentence: string, subject: Subject): boolean {
  const [ending, name] = NAMES_ANOTHER.exec(sentence.slice(-24)) ?? [];
  return (
    ending !== undefined && (name === undefined || !(subject.isPerson || subject.isKnown(name)))
  );
}

export function roleOf(sentence: string, subject: Subject, previous: Sentence): Role {
  if (previous.text.endsWith(':')) return 'unclear';

  const [, pointedAt] = /^Bu,? ([^ ,;]+)/.exec(sentence) ?? [];
  if (pointedAt !== undefined && !subject.isKind(pointedAt)) return 'unclear';

  if (subject.isPerson && RELATIVE.test(sentence)) return 'absent';

  const own = namesAnother(sentence, subject) ? 'mention' : 'topic';

  const [opening = '', particular] = ONE_IN_PARTICULAR.exec(sentence) ?? [];
  if (particular !== undefined) {
    // "Grubun solisti Ayla Er, …" goes on about her.
    const owned = /^\S+n \S+ (?:[A-ZÇĞİÖŞÜ][^ ,'’]* ?)+, /.test(sentence);
    // A hook often names the region in which its subject lies.
    const isMeant = particular === 'Bölge' ? subject.isKind('bölge') : subject.isKnown(particular);
    if (!subject.isPerson && isMeant) return owned ? 'absent' : own;
    if (!/^(?:Ülke|Şeh|Kent|Bölge)\S*n $/.test(opening)) return 'unclear';
  }

  const stated = statedSubject(sentence);
  if (stated === undefined) {
    const isNamedFirst = subject.isName(/^[^ '’]*/.exec(sentence)?.[0] ?? '');
    if (isNamedFirst) return own;
    if (keepsSubject(sentence, subject, previous)) {
      return subject.isPerson || !TELLS_EVENT.test(sentence.slice(-20)) ? own : 'implied';
    }
  } else if (isSubject(stated, subject)) {
    return own;
  } else if (subject.isPerson && previous.role === 'topic' && OWN_WORK.test(stated)) {
    return 'owner';
  } else if (!subject.isPerson && subject.isName(/^([^ '’]+) \S+$/.exec(stated)?.[1] ?? '')) {
    // "Orva Irmağı" on the card of Orva Çayı.
    return 'owner';
  }

  if (subject.isNamedIn(sentence)) return 'mention';
  return stated === undefined ? 'unclear' : 'absent';
}
