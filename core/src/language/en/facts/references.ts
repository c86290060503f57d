import type { Role, Sentence, Subject } from '../../factRules';

/** What may stand before a sentence's own subject: "In 1905,", "Born in Ulm,", "A keen sailor,". */
const FRONTED =
  /^(?:A|An|One|In|On|At|As|By|For|From|With|Within|Of|To|Since|Until|After|Before|During|Between|Under|Over|Among|Along|Alongside|Around|Through|Throughout|Upon|Unlike|Like|Despite|Due|Because|Although|Though|While|When|Today|Now|Once|Often|Together|Apart|Best|Well|First|Long|Born|Known|Built|Written|Made|Set|Native|Famous|[\w-]+(?:ed|ing|ly))\b/;
const APPOSITION = /^(?:(?! (?:is|was|are|were|has|had) |, ).)+, (?:s?he|it) /;
const CLAUSE_START = /, |(?:\d(?:s| BCE?)?|^Today) (?=s?he |it |they |the |[A-Z][a-z])/g;

const PRONOUN = /\b(?:s?he|his|her|him|its?|they|their|them)\b/i;
const MALE = /\b(?:he|his|him)\b/i;
export const PERSONAL = /\b(?:s?he|his|her|him)\b/i;
const OPENING_PERSONAL = /\.\s(?:He|She|His|Her) /;
const EMPTY_IT = /\bit (?:is|was|has been) (?:\w+ly )?(?:\w+ that|estimated there)/i;

/** "UNESCO listed it…", "Many critics consider it…". */
const IT_AS_OBJECT =
  /^(?:In \d{4}, )?(?:[A-Z][^ ,]* (?:de |van |von )?){1,3}(?:[a-z]+s )?(?:ha(?:s|ve) )?(?:[a-z]+ed|considers?|regards?|calls?) it /;

const PLURAL = / (?:are|were|band|duo|species|genus|family) /;
const OPENS_PLURAL = /^\w+s |^(?:[^ ,]+ ){1,4}(?:are|were|have) /;
const OPENS_ON_THING = /^(?:The|This|These) [a-z][^A-Z]*$/;
const RELATIVE =
  /\b(?:[Hh]is|[Hh]er|\w+'s) (?:\w+ )?(?:father|mother|son|daughter|brother|sister|wife|husband|uncle|successor)\b/;

/** "The face in the painting…". */
const PART_OF_KIND = /^The (?:[a-z]+ ){1,2}(?:of|in) the ([a-z]+) (?:is|was|are|were|has|have) /;

/** What the subject has, and a later "it" would not mean. */
const ITS_TRAIT =
  /^(?:Its|Their) (?:name|plot|population|area|size|length|history|members|(?:[a-z]+ ){0,2}[a-z]+s (?:are|were|include))\b/;

/** These narrow a name without making it another's: "Modern hyraxes", "Most owls". */
const QUANTIFIER = /^(?:modern|most|all|adult|living) /i;

/** The role of the subject in the words that open a clause, if they speak of it. */
function roleAtStart(clause: string, subject: Subject): Role | null {
  if (/^(?:s?he|it|they) /i.test(clause)) return EMPTY_IT.test(clause) ? null : 'topic';
  if (/^(?:his|her|its|their) /i.test(clause)) return 'owner';

  const [, article, word = '', owns] =
    /^(the |this |these |an? )?"?([^ ,'’"]+)(['’])?/i.exec(clause.replace(QUANTIFIER, '')) ?? [];
  const isKind = /^th/i.test(article ?? '') && !subject.isPerson && /^[a-z]+$/.test(word);
  if (!subject.isName(word) && !(isKind && subject.isKnown(word))) {
    const [, owner] = PART_OF_KIND.exec(clause) ?? [];
    return owner !== undefined && !subject.isPerson && subject.isKnown(owner) ? 'owner' : null;
  }

  // One word of a longer name may be something near it: "Spaniards" under "Spanish Empire".
  const isWhole = isKind || subject.isNamedIn(clause.split(' ', 6).join(' '));
  return isWhole && !owns ? 'topic' : 'owner';
}

function mainClause(sentence: string, subject: Subject): { role: Role; at: number } | null {
  const later =
    FRONTED.test(sentence) || APPOSITION.test(sentence) ? [...sentence.matchAll(CLAUSE_START)] : [];

  for (const at of [0, ...later.map((match) => match.index + match[0].length)]) {
    const role = roleAtStart(sentence.slice(at), subject);
    if (role) return { role, at };
  }
  return null;
}

/** Whether "it" after this sentence is still the subject. */
function goesOn({ text, role }: Sentence): boolean {
  return role === 'topic' || role === 'implied' || (role === 'owner' && ITS_TRAIT.test(text));
}

/** "It is the largest lake…" on a lake's card, after a sentence that at least named the lake. */
function restatesKind(clause: string, subject: Subject, previous: Sentence): boolean {
  const [, kind] =
    /^it (?:is|was) (?:one of |among )?the (?:\S+ ){1,5}?([a-z]+) (?:in|of|on|by) /i.exec(clause) ??
    [];
  const isNear = previous.role === 'mention' || previous.role === 'owner';
  return isNear && kind !== undefined && subject.isKind(kind);
}

function meansSubject(pronoun: string, subject: Subject, previous: Sentence): boolean {
  if (!PERSONAL.test(pronoun)) {
    const agrees = /^it/i.test(pronoun)
      ? !/ (?:are|were) an? /.test(subject.hook)
      : PLURAL.test(subject.hook) || OPENS_PLURAL.test(previous.text);
    const isAnotherTrait = /^(?:its|their)$/i.test(pronoun) && previous.role === 'owner';
    return (
      !subject.isPerson &&
      agrees &&
      (goesOn(previous) || (isAnotherTrait && /^(?:Its|Their) /.test(previous.text)))
    );
  }

  const isSameSex =
    MALE.test(pronoun) === MALE.test(OPENING_PERSONAL.exec(subject.lead)?.[0] ?? pronoun);
  const followsOther =
    (previous.role === 'absent' && !OPENS_ON_THING.test(previous.text)) ||
    previous.text.search(RELATIVE) === 0;
  return subject.isPerson && isSameSex && !followsOther;
}

/** "…, making it one of the deadliest pandemics in history" on a pandemic's card. */
function ranksKind(sentence: string, subject: Subject): boolean {
  const [, kind] =
    /, making it (?:one of )?the (?:\S+ ){1,3}?([a-z]+) (?:in|of|on|ever)\b/.exec(sentence) ?? [];
  return kind !== undefined && subject.isKind(kind);
}

export function roleOf(sentence: string, subject: Subject, previous: Sentence): Role {
  const clause = mainClause(sentence, subject);
  const opening = PRONOUN.exec(sentence.slice(clause?.at));

  if (clause) {
    const isClear =
      opening?.index !== 0 ||
      meansSubject(opening[0], subject, previous) ||
      restatesKind(sentence.slice(clause.at), subject, previous) ||
      subject.isNamedIn(sentence.slice(0, clause.at));
    return isClear ? clause.role : 'unclear';
  }

  if (IT_AS_OBJECT.test(sentence) && !subject.isNamedIn(sentence)) {
    return meansSubject('it', subject, previous) ? 'implied' : 'unclear';
  }

  if (opening && PERSONAL.test(opening[0])) {
    if (meansSubject(opening[0], subject, previous)) return 'mention';
    if (!/[a-z] [A-Z]\S+ [A-Z]/.test(sentence.slice(0, opening.index))) return 'unclear';
  }
  return subject.isNamedIn(sentence) || ranksKind(sentence, subject) ? 'mention' : 'absent';
}
