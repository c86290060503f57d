import type { DefinitionRules } from '../../quizRules';

/** Where a noun phrase ends. */
const PHRASE_END =
  / (?:of|in|on|at|to|for|from|by|with|that|which|who|whose|where|between|during|under|near|about|within|as|since|before|after|against|across|around|along|over|into|off|beside|among|above|below|behind|inside|outside|through|known|best|born|built|written|made|found|held|fought|spoken|led|shown|native|endemic|located|based|used|(?:serv|target|requir|surround|provid|contain|involv|compris|regard|remov|orbit|connect|us|featur|starr|cover|link|spann|represent|affect|describ|produc)ing|[\d,.]+(?= (?:light|km|kilomet|mile))|\w+ly(?<!family|fly|assembly|early)|\w{3,}(?:ed|ing)(?= (?:in|on|at|by|to|for|from|as|with|of|the|an?|and \w+ed) )(?<!building|painting|bombing|shooting|uprising|killing|breed))(?= |$)| \(|[;:]|\.(?: |$)(?<! \w\. ?|\.\w\. ?)/;

/** Nouns that pass the question on: "a species of bird" is a bird. */
const PASSES_ON =
  /^(?:.*? )??(?:one|any|species|subspecies|genus|family|order|group|class|type|kind|form|variety|series|set|member|pair|piece|collection|edition|part|installment|name|designation) (?:of|for) /;

/** The last noun of each part of a phrase such as "film director and writer", with its modifier. */
function lastNounsOf(phrase: string): string[][] {
  return phrase.split(/,? (?:and|or) |, /).map((part) => {
    const words = part.split(/[ -]/).slice(-2);
    return [words.join(' '), ...words.slice(1)].flatMap((noun) =>
      noun.endsWith('s')
        ? [noun, noun.slice(0, -1), noun.replace(/ies$/, 'y').replace(/es$/, '')]
        : [noun],
    );
  });
}

function headNounsOf(text: string): string[] {
  const lower = text.toLowerCase();
  const end = lower.search(PHRASE_END);
  const phrase = (end < 0 ? lower : lower.slice(0, end)).replace(/(?:,| type)$/, '');

  // In "film and television actor", only the last part is whole.
  const nouns = lastNounsOf(
    phrase.replace(/\b(?:film|music|theatre|art|opera|army),? (?:and )?(?=\w+ \w)/, ''),
  ).flat();
  const passed = PASSES_ON.exec(lower)?.[0];
  return passed?.lastIndexOf(' ', passed.length - 2) === end
    ? [...headNounsOf(lower.slice(passed.length)), ...nouns]
    : nouns;
}

const ADDITION =
  /(?<!\b(?:and|or|so|such|also|often|sometimes|best|most|mainly|is|are))(?:,? (?:that|which|who|whose|where|in which|with|used|known|located|based|consisting|characterized) |, (?:[a-z]+(?:ing|ed|ly)|often|such as|and (?:is|was|one)) |; )/g;

/** "A machine that…" is still a machine, but "the first man who…" is not the first man. */
function shortened(predicate: string): string[] {
  if (/^(?:one of|the (?:first|last|only|most|\w+est))\b/.test(predicate)) return [];

  return Array.from(predicate.matchAll(ADDITION), ({ index }) => predicate.slice(0, index))
    .filter(
      (part) =>
        part.split(' ').length > 3 &&
        !/(?: (?:of|in|by|to|for|from|on|through)|ly|ed|ing|,)$| (?:who|which|that),/.test(part),
    )
    .reverse();
}

export const definitions: DefinitionRules = {
  predicate:
    /^(?:[ ,][^.;]{0,60}?)?? (?:(?:is|was|are|were)(?: (?:\w+ly )?(?:defined|described) as| \w+ly)?|refers to) ((?:an?|the|one of|any) .+)\.$/,
  shortened,
  openingSubject: /^(?!(?:In|On|It|This|There) )(.+?),? (?:is|was|are|were) /,
  nextName:
    /^, [a-z]+(?:al|ic) $|^(?: [A-Z]\S*){0,3}(?:, (?:\S+ ){0,2}\S+){0,3},? (?:or|also|doing|officially|formerly) (?:(?!is |was |are |were )\S+ ){0,5}$/,
  headNounsOf,
  definingPartOf: (opening) => / (?:is|was|are|were) (.{1,160})/.exec(opening)?.[1] ?? '',
  nationality:
    /[A-Z](?<=(?:is|was) an? (?:former |retired )?.)[\w–-]+(?: [A-Z]\w+)? (?=[a-z])(?!(?:and|or|born|of|who|from) )/g,
  spared:
    /(?<=(?:is|was) an? [^.;_]+[a-z])(?<![^f]ly| (?:and|or|is|was|not|known|native|endemic)),?(?: (?:located|situated|based|found|produced|made|developed|manufactured))? (?:in|by|near)(?: the)?(?: (?:[a-z]+ )?(?:constellation|genus|family|city|town|state|province|district|county|municipality)(?: of)?)? _+(?: (?:State|Province|County|District))?(?=\.$|,? in )|(?<=(?:is|was) an? [^.;_]+ in )_+, (?=[A-Z])/,
  pageNote:
    /^(?:This (?:article|page|list|table)|The (?:following|list|table|entries)|Below|See also)\b| (?:listed|shown|given) (?:below|here)/,
  born: /^[^.(]{0,80}\((?:[^()]{0,200}[ ;])?(?:born|died) /,
  bygone: /^(?!.* is (?:an?|the) )/,
  onScreen: /video|computer|online|console|developed|Windows|PlayStation/,
  gendered: /\b(?:([Ss]he|[Hh]er|actress|queen|empress)|[Hh]e|[Hh]is)\b/,
};
