import type { PathRules } from '../pathRules';

export const paths: PathRules = {
  notes: {
    main: /^main (?:article|page)s?:/,
    further: /^(?:see also|further information|more information|for (?:more|further|broader))/,
  },

  sections: {
    sources:
      /^(?:\S+ )?(?:notes|references|sources|citations|footnotes|bibliography|publications)\b|^(?:further reading|external links|works cited)/,
    seeAlso: /^see also/,
    aside:
      /etymolog|^(?:names?|naming|terminology|toponymy|trivia|gallery|family|media|sponsorships?|transportation|infrastructure|administrative divisions)$|citizenship|popular culture|in (?:fiction|media)|awards|honou?rs|statistics|(?:sister|twin|partner) (?:cities|towns)|international relations|(?:personal|private) life|marriage|(?:disc|film)ography/,
    background: /^(?:historical )?(?:background|context)|^(?:prelude|causes|definitions?)$/,
    outcome:
      /legacy|aftermath|consequences|influence|impact|significance|applications|generali[sz]ations?|^uses$/,
  },

  setting: /\b(?:in|on|at|near|off|from) \[\]/,
  joint: /^(?:,? (?:and|or)|,) (?:the )?$/,

  generic: [
    /^(?:city|town|village|capital city|country|sovereign state|population|metropolitan area|sea level|year|day)$/,
    /^(?:(?:sub)?species|genus|(?:family|order|class) \(biology\)|(?:extant )?taxon|common name)$/,
    /\((?:identifier|unit|mass|length|currency|magazine|newspaper|journal|website)\)$/,
    /^(?:square |cubic |nautical |long |short |metric )?(?:kilo|centi|milli|micro|nano|mega)?(?:met(?:re|er)|gram|lit(?:re|er)|mile|inch|ton|tonne|watt|hertz|joule|second|byte)s?(?: per .*)?$/,
    /^(?:celsius|fahrenheit|kelvin|hectare|acre|horsepower|astronomical unit|light-year|euro|pound sterling|.* dollar)$/,
    /^(?:isbn|issn|digital object identifier|wayback machine|common era|anno domini|before present|circa|utc.*|.* time zone|.* standard time)$/,
    /international phonetic alphabet|romani[sz]ation|dictionary$|^encyclop|coordinate system$/,
    /in (?:popular culture|fiction)$|^(?:cultural depictions|names?|etymology|flag|coat of arms|awards) (?:of|and) /,
    /^(?:cities|towns|provinces|prefectures|districts|regions|counties|municipalities|wards|states|departments|communes|administrative divisions) (?:of|in|and|designated) /,
    /^(?:the new york times|the guardian|the times|bbc(?: news)?|cnn|forbes|reuters|guinness world records)$|census|citizenship|world heritage site$/,
  ],

  unit: /^(?:\S+ ){0,2}unit of (?!life|heredity|sound|language)|\bidentifier\b/,

  speech:
    /^(?!.*(?:programming|formal|markup|query|assembly|scripting|machine|natural|body) ).* \(?languages?\)?$| (?:alphabet|script|dialects?)$|^(?:\S+ )?(?:latin|greek|english|french|arabic|chinese|turkish|hebrew|norse|sanskrit|pinyin)$/,

  broad: `Africa, Asia, Europe, Americas, North America, South America, Oceania, Eurasia,
    Middle East, Western Europe, Eastern Europe, Central Europe, Southeast Europe, East Asia,
    South Asia, West Asia, Southeast Asia, North Africa, Latin America, Western world,
    Northern Hemisphere, Southern Hemisphere, Human, Number, Science, Mathematics, Physics,
    Chemistry, Biology, History, Philosophy, Technology, Culture, Religion, Politics, Company,
    University, Professor, Doctor of Philosophy, Scientist, Physicist, Mathematician, Chemist,
    Philosopher, Writer, Poet, Politician, Tourism, UNESCO, United Nations, European Union,
    World War I, World War II, Interwar period, Animal, Plant, Leaf, Water, Air, Fire, Heat,
    Temperature, Color, Food, Wood, Metal, Life, Death, Time, Season, Surface, Mass, Weight,
    Volume, Density, Speed, Energy, Universe, World, Nature, Mountain, River, Sea, Island, Coast,
    Forest, War, Army, Law, Government, Money, Trade, Industry, Agriculture, Education, Art, Book,
    Film, Television, Cyprus, Malta, Luxembourg, Monaco, Vatican City, Northern Ireland,
    Great Britain, Slovakia, Moldova, Kosovo, Montenegro, North Macedonia, Bosnia and Herzegovina,
    Georgia (country), Singapore, Taiwan, North Korea, Jordan, Somalia, Jamaica, Paraguay,
    Soviet Union, West Germany`,

  filler: /s\b| (?:theory|law|principle) of\b/g,

  subjects: {
    science: ['Astronomy', 'Black hole', 'Mathematics'],
    technology: ['Computer', 'Printing press', 'Engineering'],
    history: ['Ottoman Empire', 'Middle Ages', 'Silk Road'],
    art_culture: ['Architecture', 'The Starry Night', 'Literature'],
    nature: ['Ocean', 'Volcano', 'Geology'],
    sports: ['Olympic Games', 'Chess', 'FIFA World Cup'],
  },
};
