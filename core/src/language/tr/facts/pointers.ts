import type { Sentence, Subject } from '../../factRules';

/** "Partinin", "adadaki" and their kin mean one that an earlier sentence named. */
const OF_ONE_IN_PARTICULAR =
  / (?<!(?:[ae]n|adlı|isimli|bir|[dt][ıiuü]ğ[ıiuü]) )(parti|takım|kulü[bp]|gru[bp]|şirket|örgüt|film|dizi|albüm|ada|platform|seri|turnuva|yarışma|kent|şeh(?:ir|r)|eyalet|savaş)(?:n?[ıiuü]n|[dt][ae](?:ki)?) /g;

/** After "ve" or a comma far into a sentence, "bu" means something in the sentence itself. */
const DEMONSTRATIVE = /(?:^B| b)u(?<!.{50}(?: ve|,) bu)(?! yana)(?: ([^ ,;]+)|[,;])/g;

/** "Bu tür" is "such" and "bu dönemde" is "then", whatever the subject is. */
const VAGUE = /^(?:tür|dönem|durum|süre|alan|şekil|bölge|ad|isi?m|kişi|konu|yer)/;

/** "Bu yasalar…" are the subject itself on their card, and any other "bu" is not on the card. */
function hasLooseDemonstrative(sentence: string, subject: Subject, previous: Sentence): boolean {
  const keepsTopic = previous.role === 'topic' || previous.role === 'implied';

  return [...sentence.matchAll(DEMONSTRATIVE)].some(({ 1: noun, index }) => {
    if (noun === undefined || VAGUE.test(noun)) return true;
    const isRepeated = noun.length > 5 && sentence.slice(0, index).includes(noun.slice(0, 5));
    return !isRepeated && !(keepsTopic && subject.isKind(noun));
  });
}

function namesUnknown(sentence: string, subject: Subject): boolean {
  return [...sentence.matchAll(OF_ONE_IN_PARTICULAR)].some(
    ({ 1: noun = '', index }) =>
      !subject.isKnown(noun) && !sentence.slice(0, index).toLowerCase().includes(noun),
  );
}

/** A sentence that ends on no verb is a list's item or a caption, and needs what introduced it. */
const FINITE =
  /(?:[dt][ıiuü]|[aeıiuüo]r|m[ae]z|m[ıiuü]ş|m[ae]kt[ae]|sahip|var|yok)(?:l[ae]r)?(?:["”]?\.$|: )/;

export function pointsElsewhere(sentence: string, subject: Subject, previous: Sentence): boolean {
  return (
    !FINITE.test(sentence.includes(': ') ? sentence : sentence.slice(-12)) ||
    namesUnknown(sentence, subject) ||
    hasLooseDemonstrative(sentence, subject, previous)
  );
}
