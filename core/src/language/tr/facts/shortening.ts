const LOWER = '[a-zçğıöşüâîû]';

const BY_NAME = `(?:(?:${LOWER}+|\\S+[cç][ae](?:deki)?) ){0,4}(?:adıyla|adlarıyla|ismiyle|adı ile|ismi ile)|(?:tam|asıl|gerçek|resm[iî]|doğum|eski|diğer|özgün|sahne) (?:adı|ismi)|kısaca|resmen`;

/** "X veya resmî adıyla Y, …", "X ya da Y, …" and "X, Y olarak da bilinir, …". */
const OTHER_NAMES = [
  new RegExp(`^([^,;]{1,80}?),? (?:(?:veya|ya da|yahut) |(?<=, ))(?:${BY_NAME}):? (?:[^ ,;]+ ){0,8}[^ ,;]+(?=[,;] )`),
  /^((?:[^ ,;]+ ){0,5}?[^ ,;]+),? (?:veya|ya da|yahut) (?:[^ ,;]+ ){0,4}[^ ,;]+(?<![a-zçğış]{2}[ae]n|[dt][ae])(?=[,;] )/,
  /^([^,;]{1,80}), (?:[^ ,;]+ ){1,8}(?:olarak|adıyla) da (?:bilin|anıl|adlandırıl)(?:[ıi]r|[ae]n)(?=[,;] )/,
];

export function withoutOtherNames(firstSentence: string): string {
  return OTHER_NAMES.reduce((sentence, names) => sentence.replace(names, '$1'), firstSentence);
}

/** A finite verb, after which "ve" or a comma begins another sentence. */
const CLAUSE_END = new RegExp(
  `${LOWER}{2}(?:['’]?[dt][ıiuü]r|(?:[lnry]d|[şçkpt]t)[ıiuü]|[ıiuü][ln][ıiuü]r)(?=[,;] | ve )`,
  'g',
);

/** In a definition, a noun may end the sentence: "… bir şehir olup, …". */
const NOUN_END = new RegExp(`${LOWER}{3}(?<!m[ıiuü]ş|[dt][ae]|sahip|ait|bağlı)(?= olup[ ,;])`, 'g');

/** Words that limit or hedge what stands before them. */
const LIMIT = / (?:ancak|fakat|ama|lakin|oysa|hariç|dışında|rağmen|göre|iddia\S*|değil\S*|diye|şeklinde)[ ,.]/;

/** A clause that describes the noun at the sentence's end, as a trailing one does in English. */
const DESCRIBING = new RegExp(
  ` (?:${LOWER}+(?:[^dtm ][ae]n|[dt][ıiuü]ğ[ıiuü]|m[ıiuü]ş)|eden|anlatan|üreten|tutan|olup)(?:[,;] (?:ve )?| ve )`,
  'g',
);
const RANKS = /(?:^| )(?:en|ilk|tek|son|\S+nc[ıiuü]|\d+\.) (?!yüzyıl)/;
const LEANS = /^(?:\S+ ){0,2}(?:bu\S*|ardından|sonra\S*|aynı|ayrıca|ancak|fakat|ama|böylece|ise|d[ae]|diğer\S*|onu\S*) /;

function startsOf(sentence: string, ends: RegExp): string[] {
  return Array.from(sentence.matchAll(ends), (match) => match.index + match[0].length)
    .filter((end) => !LIMIT.test(sentence.slice(end)))
    .map((end) => `${sentence.slice(0, end)}.`)
    .reverse();
}

/** The subject, and the definition from each of its later clauses on. */
function withoutOpeningClauses(definition: string): string[] {
  const [subject] = /^(?:[^ ,;]+ ){0,6}[^ ,;]+[,;] /.exec(definition) ?? [];
  if (subject === undefined || subject.search(DESCRIBING) >= 0) return [];

  return Array.from(definition.matchAll(DESCRIBING), (match) => definition.slice(match.index + match[0].length))
    .filter((rest) => !RANKS.test(rest) && !LEANS.test(rest))
    .map((rest) => subject + rest);
}

export function shorterForms(sentence: string, isFirst: boolean): string[] {
  const starts = startsOf(sentence, CLAUSE_END);
  if (!isFirst) return starts;

  return [...starts, ...startsOf(sentence, NOUN_END), ...withoutOpeningClauses(starts.at(-1) ?? sentence)];
}
