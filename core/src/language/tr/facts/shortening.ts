import { onFirstUse } from '../../../model/onFirstUse';
import { foldAccents } from '../../../text/fold';
import { prose } from '../prose';

const LOWER = '[a-zçğıöşüâîû]';
const WORD = '[^ ,;]+';
const OR = '(?:veya|ya da|yahut)';

const BY_NAME =
  `(?:(?:${LOWER}+|\\S+[cç][ae](?:deki)?) ){0,4}(?:adıyla|adlarıyla|ismiyle|isimleriyle|(?:adı|ismi) ile)|` +
  '(?:tam|asıl|gerçek|resm[iî]|doğum|eski|diğer|özgün|sahne) (?:adı|ismi)|kısaca|resmen|bazen|kimi zaman|eskiden';

/** "X veya resmî adıyla Y, …" and "X, Y olarak da bilinir, …". */
const calledPattern = onFirstUse(
  () =>
    new RegExp(
      `^([^,;]{1,80}?)(?:(?:,? ${OR}|,) (?:${BY_NAME}):?(?: ${WORD}){1,24}|` +
        `,(?: ${WORD}){1,8} (?:olarak|adıyla) da (?:bilin|anıl|adlandırıl)(?:[ıi]r|[ae]n))(?=[,;] )`,
    ),
);
const orNamePattern = onFirstUse(
  () => new RegExp(`^([^,;]{1,80}?),? ${OR} ((?:${WORD} ){0,7}${WORD})(?=[,;] )`),
);

/** "Y olarak da bilinen X, …". */
const NAMES_FIRST = /^[^;]{1,120}? (?:olarak|adıyla) da (?:bilinen|anılan|adlandırılan) (.*)/;

/** A case ending or a participle shows that the definition began without its comma. */
const pastTheNamePattern = onFirstUse(
  () =>
    new RegExp(`(?:['’][dt][ae]|nd[ae]|l[ae]rd[ae])(?:n|ki)?(?: |$)|${LOWER}{2}[ıiuü][ln][ae]n$`),
);

export function withoutOtherNames(firstSentence: string, title: string): string {
  const [, afterNames] = NAMES_FIRST.exec(firstSentence) ?? [];
  if (afterNames?.startsWith(title)) return afterNames;

  const [called, name = ''] = calledPattern().exec(firstSentence) ?? [];
  if (called !== undefined && !pastTheNamePattern().test(called.split(' ').slice(-3).join(' '))) {
    return name + firstSentence.slice(called.length);
  }

  const [both, one = '', other = ''] = orNamePattern().exec(firstSentence) ?? [];
  if (both === undefined || pastTheNamePattern().test(other) || other.includes(' olarak '))
    return firstSentence;

  const kept = [one, other].find((each) => foldAccents(each).endsWith(foldAccents(title)));
  return kept === undefined
    ? firstSentence
    : prose.capitalised(kept) + firstSentence.slice(both.length);
}

/** Nouns that end as a verb does. */
const NOT_A_VERB =
  '(?<![Kk]ültür|müdür|[sçkh]a[dt]ır|atür|prosedür|kendi|fendi|hindi| ardı|yurdu|[Hh]attı|standardı|[Pp]aktı|bandı)';

/** A finite verb, after which "ve" or a comma begins another sentence. */
const clauseEndPattern = onFirstUse(
  () =>
    new RegExp(
      `${LOWER}{2}(?:(?:['’]?[dt][ıiuü]r|(?:[lnry]d|[şçkpt]t)[ıiuü])${NOT_A_VERB}(?=[,;:] | ve )|[ıiuü][ln][ıiuü]r(?=; | ve ))`,
      'g',
    ),
);

/** In a definition, a noun may end the sentence: "… bir şehir olup, …". */
const nounEndPattern = onFirstUse(
  () => new RegExp(`${LOWER}{3}(?<!m[ıiuü]ş|[dt][ae]n?|sahip|ait|bağlı|neden)(?= olup[ ,;])`, 'g'),
);

/** Words that limit or hedge what stands before them. */
const LIMIT =
  / (?:ancak|fakat|ama|lakin|oysa|hariç|dışında|rağmen|karşın|\S+s[ae] d[ae]|değil\S*|diye|şeklinde|(?:iddia|tartışma|efsane|rivayet|söylen|sanıl|inanıl|yanlış|doğrulan)\S*|derler|denir)[ ,.]/;

const PARTICIPLE =
  `(?:${LOWER}+(?:(?:[ıiuü][ln]|[aeıu][yn]|[aeıiuü]ş|[dt][ıiuü]r)[ae]n|[dt][ıiuü]ğ[ıiuü]|m[ıiuü]ş)|` +
  '(?:al|ol|kal|gel|geç|ver|sür|yap|çık|ed|er|göster|içer|anlat|üret|tut|kur|aç|gör)[ae]n|olup)';

/** A clause that describes the noun at the sentence's end, as a trailing one does in English. */
const describingPattern = onFirstUse(
  () =>
    new RegExp(
      ` ${PARTICIPLE}(?:[,;] (?:ve )?| ve )|[^l][ae]r[ae]k, | amacıyla,? (?!\\S+l[ae]r[ıi] )`,
      'g',
    ),
);

export const limitingAside =
  /^\((?:[^()]{1,50} )?(?:sonra|ardından|hariç|dışında|sayılmazsa|göre|itibar[ıi]yl[ae]|bakımından|açısından|birlikte|beraber|muhtemelen|belki|tartışmalı|arasında|başına|nominal|dahil|değil|kadar|o dönem\S*)\)$/;

export const rank = /(?:^| )(?:en|ilk|tek|son|\S+nc[ıiuü]|\d+\.) (?!yüzyıl)/;
const leansPattern = onFirstUse(
  () =>
    new RegExp(
      `^(?:\\S+ )?${PARTICIPLE}[ ,]|^(?:\\S+ ){0,2}(?:bun\\S*|ardından|sonra\\S*|aynı|ayrıca|ancak|fakat|ama|böylece|ise|d[ae]|onu\\S*) |(?:^| )bu `,
    ),
);

const beforeNamePattern = onFirstUse(
  () => new RegExp(`^[^,;]+ ${PARTICIPLE} (?=(?:[A-ZÇĞİÖŞÜ][^ ,;'’]* ?){1,3}, )`),
);
const lastPhrasePattern = onFirstUse(
  () => new RegExp(`^.* ${PARTICIPLE} ((?:${WORD} ){2,7}${WORD})$`),
);
const SUPPOSED =
  / (?:iddia edil|rivayet edil|öne sürül|ileri sürül|inanıl|düşünül|sanıl|varsayıl|söylen|planlan|öneril)[ae]n[ ,;]/;

function startsOf(sentence: string, ends: RegExp): string[] {
  return Array.from(sentence.matchAll(ends), (match) => match.index + match[0].length)
    .filter((end) => !LIMIT.test(sentence.slice(end)))
    .map((end) => `${sentence.slice(0, end)}.`)
    .reverse();
}

/** The name with its comma, or the title where the comma was left out. */
function nameOpening(definition: string, title?: string): string | undefined {
  const [name] = /^(?:[^ ,;]+ ){0,6}[^ ,;]+[,;] /.exec(definition) ?? [];
  if (name !== undefined && !pastTheNamePattern().test(name.slice(0, -2))) return name;

  const isTitled = title !== undefined && definition.startsWith(`${title} `);
  return isTitled &&
    !/^(?:veya|ya da|ve|ile|de|da|olarak|adı\S*) /.test(definition.slice(title.length + 1))
    ? `${title} `
    : undefined;
}

/** "Norland'ın en derin gölüdür" sets its own limit, so no clause before it can. */
const OWNED_RANK = /^(?:\S+ ){0,3}\S+['’]n?[ıiuü]n en /;

/** The definition without the name, which the card shows anyway, or without its opening clauses. */
function endsOf(definition: string, name: string): string[] {
  const laterClauses = Array.from(definition.matchAll(describingPattern()), (match) =>
    definition.slice(match.index + match[0].length),
  ).filter(
    (rest) =>
      (!rank.test(rest) || OWNED_RANK.test(rest)) &&
      !leansPattern().test(rest) &&
      !SUPPOSED.test(definition.slice(0, -rest.length)),
  );

  return [
    prose.capitalised(definition.slice(name.length)),
    ...laterClauses.map((rest) => name + rest),
  ];
}

/** The name and what follows the last clause: "Orva, küçük bir tatlı su gölüdür." */
function bareDefinition(definition: string, name: string): string[] {
  const [, kind] = lastPhrasePattern().exec(definition) ?? [];
  if (kind === undefined) return [];

  const isPartial =
    rank.test(kind) ||
    /(?:n[ıiuü]n|l[ae]r[ıi]n|['’]\S+|olarak|verilen) | den(?:ir|ilir|mektedir)/.test(kind);
  return isPartial || SUPPOSED.test(definition) ? [] : [name + kind];
}

/** "…'de doğan Ayla Er, …" without what describes the name. */
function fromName(sentence: string): string[] {
  const [describing] = beforeNamePattern().exec(sentence) ?? [];
  return describing === undefined || LIMIT.test(describing) || / göre /.test(describing)
    ? []
    : [sentence.slice(describing.length)];
}

export function shorterForms(sentence: string, isFirst: boolean, title?: string): string[] {
  const starts = startsOf(sentence, clauseEndPattern());
  // What stands before a colon only announces its point.
  if (!isFirst)
    return [...starts.filter(({ length }) => sentence[length - 1] !== ':'), ...fromName(sentence)];

  const definition = starts.at(-1) ?? sentence;
  const name = nameOpening(definition, title);
  return [
    ...starts,
    ...(name === undefined ? [] : endsOf(definition, name)),
    ...startsOf(sentence, nounEndPattern()),
    ...(name === undefined ? [] : bareDefinition(definition, name)),
  ];
}
