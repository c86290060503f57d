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
  pandemic epidemic outbreak
  period era age epoch
  area region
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

export const kind =
  / (?:is|was|are|were) (?:[^ ,]+ ){0,6}?([a-z]+)(?=[,.;]| (?:of|in|on|by|for|from|with|that|which|found|[a-z]+(?:ed|ing) (?:by|in|on|to|of|from|for|as|with)) )/;

const BORN = /^[^.]{0,120}\((?:[^()]*[ ;])?born /;
const CALLING =
  / (?:is|was) (?:(?!(?:of|by|in|for|from|that|to|with|on|about) )\S+ ){0,7}(?:[a-z]{3,}(?:ist|ician)|historian|writer|author|poet|painter|composer|singer|rapper|act(?:or|ress)|director|filmmaker|player|footballer|athlete|boxer|driver|philosopher|astronomer|astronaut|engineer|inventor|architect|explorer|polymath|scholar|leader|ruler|general|officer|(?:states|business)?(?:wo)?man|founder|[Kk]ing|[Qq]ueen|[Ee]mp(?:eror|ress)|[Ss]ultan|pharaoh|[Pp]resident|[Pp]ope|monarch|prince(?:ss)?|[Cc]aliph|[Tt]sar|[Ss]hah|prophet|patriarch|apostle|chief|saint|monk|mystic|theologian|reformer|conqueror|commander|admiral|navigator|mountaineer|diplomat|lawyer|teacher|entrepreneur|playwright|sculptor|dancer|comedian|[a-z]+grapher|deity|god(?:dess)?|character|who)(?:[,.]| (?:and|of|who|from|in|to|\w+ed|known|best|is|was)\b)/;
const NEXT_IS_PERSONAL =
  /^(?:(?!\. Its? )[^]){0,500}\.\s(?:He|She|His|Her|(?:[^.,]{1,60},|In \d{4}) s?he) /;
const NAME_IS_A = /^(?!The )(?:[A-Z"][^ ,]* ){2,6}(?:is|was) an? (?!.* (?:by|starring|about) )/;
const LIFE_DATES = /^[^(]{0,80}\(.{0,250}?\d{2,4}(?: [A-Z]{2,3})? ?[–-]/;

export function hasDied(_lead: string, firstSentence: string): boolean {
  return / (is|was) /.exec(firstSentence)?.[1] === 'was';
}

export function isPerson(lead: string, firstSentence: string): boolean {
  return (
    BORN.test(lead) ||
    CALLING.test(firstSentence) ||
    ((LIFE_DATES.test(lead) || NAME_IS_A.test(firstSentence)) && NEXT_IS_PERSONAL.test(lead))
  );
}
