import type { DefinitionRules } from '../../quizRules';

/** Where a noun phrase ends. */
const PHRASE_END =
  / (?:of|in|on|at|to|for|from|by|with|that|which|who|whose|where|between|during|under|near|about|within|as|since|known|best|born|built|written|made|found|held|fought|spoken|native|endemic|located|based|used|\w+ly(?<!family|fly|assembly|early)|\w{3,}(?:ed|ing)(?= (?:in|on|at|by|to|for|from|as|with|of|the|an?|and \w+ed) )(?<!building|painting|bombing|shooting|uprising|killing|breed))(?= |$)| \(|[;:]|\.(?: |$)(?<! \w\. ?|\.\w\. ?)/;

/** Nouns that pass the question on: "a species of bird" is a bird. */
const PASSES_ON =
  /^(?:.*? )??(?:one|any|species|subspecies|genus|family|order|group|class|type|kind|form|variety|series|set|member|pair|piece|collection|edition|part) of /;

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
  const phrase = end < 0 ? lower : lower.slice(0, end);

  // In "film and television actor", only the last part is whole.
  const nouns = lastNounsOf(
    phrase.replace(/\b(?:film|music|theatre|art|opera|army),? (?:and )?(?=\w+ \w)/, ''),
  ).flat();
  const passed = PASSES_ON.exec(lower)?.[0];
  return passed?.length === end + ' of '.length
    ? [...headNounsOf(lower.slice(passed.length)), ...nouns]
    : nouns;
}

export const definitions: DefinitionRules = {
  parts: /^(?!(?:In|On|It|This|There) )(.+?),? (?:is|was|are|were) (?=an? |the |one of )(.+)\.$/,
  openingSubject: /^(?!(?:In|On|It|This|There) )(.+?),? (?:is|was|are|were) /,
  nextName: /^,? (?:or|also|officially|formerly) (?:(?!is |was |are |were )\S+ ){0,5}$/,
  headNounsOf,
  definingPartOf: (opening) => / (?:is|was|are|were) (.{1,160})/.exec(opening)?.[1] ?? '',
  bygone: /^(?!.* is (?:an?|the) )/,
  lifeDates: /^[^.]{0,80}\((?:[^)]*[ ;])?(?:born |née )/,
  gendered: /\b(?:([Ss]he|[Hh]er|actress|queen|empress)|[Hh]e|[Hh]is)\b/,
};
