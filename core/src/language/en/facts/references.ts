import type { Role, Sentence, Subject } from '../../factRules';

export const smallWords =
  'the an of and or in on at to for by with from as is was are were that it its';

export const synonyms = `
  country nation state republic kingdom
  city town capital municipality metropolis
  species bird mammal fish plant tree animal insect
  film movie
  novel book work poem story
  painting sculpture symphony opera work
  band group
  company corporation manufacturer firm
  war conflict
  sport game
  series show sitcom
  song single
  club team
  storm hurricane cyclone typhoon
  ship battleship cruiser liner vessel
  spaceflight spacecraft probe mission
  tournament competition championship race event
`;

export const openingName = /^(?:In [^,]+, )?((?:[^ ,]+ ){0,6}?[^ ,]+)(?:,| is | was | are | were )/;

const BORN = /^[^.]{0,120}\((?:[^()]*[ ;])?born /;
const CALLING =
  / (?:is|was) (?:(?!(?:of|by|in|for|from|that|to|with|on|about) )\S+ ){0,7}(?:[a-z]{3,}(?:ist|ician)|historian|writer|author|poet|painter|composer|singer|rapper|act(?:or|ress)|director|filmmaker|player|footballer|athlete|boxer|driver|philosopher|astronomer|astronaut|engineer|inventor|architect|explorer|polymath|scholar|leader|ruler|general|officer|(?:states|business)?(?:wo)?man|founder|[Kk]ing|[Qq]ueen|[Ee]mp(?:eror|ress)|[Ss]ultan|pharaoh|[Pp]resident|deity|god(?:dess)?|character|who)(?:[,.]| (?:and|of|who|from|in|to|\w+ed|known|best|is|was)\b)/;
const NEXT_IS_PERSONAL = /^(?:(?!\. Its? )[^]){0,500}\.\s(?:He|She|His|Her) /;
const LIFE_DATES = /^[^(]{0,80}\(.{0,250}?\d{2,4}(?: [A-Z]{2,3})? ?[–-]/;

export function isPerson(lead: string, firstSentence: string): boolean {
  return (
    BORN.test(lead) ||
    CALLING.test(firstSentence) ||
    (LIFE_DATES.test(lead) && NEXT_IS_PERSONAL.test(lead))
  );
}

/** What may stand before a sentence's own subject: "In 1905,", "Born in Ulm,", "A keen sailor,". */
const FRONTED =
  /^(?:A|An|One|In|On|At|As|By|For|From|With|Within|Of|To|Since|Until|After|Before|During|Between|Under|Over|Among|Along|Alongside|Around|Through|Throughout|Upon|Unlike|Like|Despite|Due|Because|Although|Though|While|When|Today|Now|Once|Often|Together|Apart|Best|Well|First|Long|Born|Known|Built|Written|Made|Set|Native|Famous|\w+(?:ed|ing|ly))\b/;
const APPOSITION = /^(?:(?! (?:is|was|are|were|has|had|[a-z]+ed) |, ).)+, (?:s?he|it) /;
const CLAUSE_START = /, |\d(?:s| BCE?)? (?=s?he |it |[A-Z][a-z])/g;

const PRONOUN = /\b(?:s?he|his|her|him|its?|they|their|them)\b/i;
const MALE = /\b(?:he|his|him)\b/i;
const PERSONAL = /\b(?:s?he|his|her|him)\b/i;
const OPENING_PERSONAL = /\.\s(?:He|She|His|Her) /;
const EMPTY_IT = /\bit (?:is|was|has been) (?:\w+ly )?(?:\w+ that|estimated there)/i;
/** "UNESCO listed it…", "Many critics consider it…". */
const IT_AS_OBJECT =
  /^(?:In \d{4}, )?(?:[A-Z][^ ,]* (?:de |van |von )?){1,3}(?:[a-z]+s )?(?:ha(?:s|ve) )?(?:[a-z]+ed|considers?|regards?|calls?) it /;
const PLURAL = / (?:are|were|band|duo|species|genus|family) /;
const RELATIVE =
  /\b(?:[Hh]is|[Hh]er|\w+'s) (?:\w+ )?(?:father|mother|son|daughter|brother|sister|wife|husband|uncle|successor)\b/;

/** Nouns that, after a bare "the", mean one that an earlier sentence named. */
const ONE_IN_PARTICULAR =
  /\b[Tt]he (film|book|novel|album|song|series|show|play|role|band|group|team|club|company|party|war|battle|conflict|campaign|treaty|project|program(?:me)?|mission|expedition|theory|movement|event|award|prize|title|tournament|competition|office|post|position|city|town|island|river|site|building|temple|ship|dynasty|empire|kingdom|period|era|process|method|system|disease|species|genus|family|school|university)\b(?! (?:of|that|which|in which|[A-Z"“]))/g;

/** The role of the subject in the words that open a clause, if they speak of it. */
function roleAtStart(clause: string, subject: Subject): Role | null {
  if (/^(?:s?he|it|they) /i.test(clause)) return EMPTY_IT.test(clause) ? null : 'topic';
  if (/^(?:his|her|its|their) /i.test(clause)) return 'owner';

  const [, article, word = '', owns] = /^(the |an? )?"?([^ ,'’"]+)(['’])?/i.exec(clause) ?? [];
  const isKind = /^the/i.test(article ?? '') && !subject.isPerson && /^[a-z]+$/.test(word);
  if (!subject.isName(word) && !(isKind && subject.isKnown(word))) return null;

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
  return (
    role === 'topic' || role === 'implied' || (role === 'owner' && text.startsWith('Its name '))
  );
}

function meansSubject(pronoun: string, subject: Subject, previous: Sentence): boolean {
  if (!PERSONAL.test(pronoun)) {
    const agrees = /^it/i.test(pronoun)
      ? !/ (?:are|were) an? /.test(subject.hook)
      : PLURAL.test(subject.hook) || /^\w+s /.test(previous.text);
    return !subject.isPerson && agrees && goesOn(previous);
  }

  const isSameSex =
    MALE.test(pronoun) === MALE.test(OPENING_PERSONAL.exec(subject.lead)?.[0] ?? pronoun);
  const followsOther = previous.role === 'absent' || previous.text.search(RELATIVE) === 0;
  return subject.isPerson && isSameSex && !followsOther;
}

function namesUnknown(sentence: string, subject: Subject): boolean {
  return [...sentence.matchAll(ONE_IN_PARTICULAR)].some(
    ({ 1: noun = '', index }) =>
      !subject.isKnown(noun) && !sentence.slice(0, index).toLowerCase().includes(noun),
  );
}

export function roleOf(sentence: string, subject: Subject, previous: Sentence): Role {
  if (namesUnknown(sentence, subject)) return 'unclear';

  const clause = mainClause(sentence, subject);
  const opening = PRONOUN.exec(sentence.slice(clause?.at));

  if (clause) {
    const isClear =
      opening?.index !== 0 ||
      meansSubject(opening[0], subject, previous) ||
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
  return subject.isNamedIn(sentence) ? 'mention' : 'absent';
}
