import type { Sentence, Subject } from '../../factRules';

/** "Partinin" and its kin mean one that an earlier sentence named. */
const OF_ONE_IN_PARTICULAR =
  /(?<![ae]n|adlı|isimli|bir|[dt][ıiuü]ğ[ıiuü]) (parti|takım|kulüb|grub|şirket|örgüt|film|dizi|albüm)ı?n?[ıiuü]n /;

/** After "ve" or a comma far into a sentence, "bu" means something in the sentence itself. */
const DEMONSTRATIVE = /(?:^B| b)u(?<!.{50}(?: ve|,) bu)(?! yana)(?: ([^ ,;]+)|[,;])/g;

/** "Bu tür" is "such" and "bu dönemde" is "then", whatever the subject is. */
const VAGUE = /^(?:tür|dönem|durum|süre|alan|şekil|bölge|ad|isi?m|kişi|konu|yer)/;

/** "Bu yasalar…" are the subject itself on their card, and any other "bu" is not on the card. */
function hasLooseDemonstrative(sentence: string, subject: Subject, previous: Sentence): boolean {
  return [...sentence.matchAll(DEMONSTRATIVE)].some(
    ([, noun]) =>
      noun === undefined || previous.role !== 'topic' || VAGUE.test(noun) || !subject.isKind(noun),
  );
}

export function pointsElsewhere(sentence: string, subject: Subject, previous: Sentence): boolean {
  const [, owner] = OF_ONE_IN_PARTICULAR.exec(sentence) ?? [];
  return (
    (owner !== undefined && !subject.isKnown(owner)) ||
    hasLooseDemonstrative(sentence, subject, previous)
  );
}
