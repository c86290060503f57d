import type { Frame, NameRules } from '../../quizRules';

const frames: Frame[] = [
  { kind: 'place', word: 'city of', before: 'the (?:port |ancient )?city of ' },
  { kind: 'place', word: 'town of', before: 'town of ' },
  { kind: 'place', word: 'village of', before: 'village of ' },
  { kind: 'place', word: 'island of', before: 'island of ' },
  { kind: 'place', word: 'province of', before: 'the province of ' },
  { kind: 'place', word: ' region', before: 'the ', after: ' region' },
  { kind: 'name', word: 'family ', before: ' family ', after: '(?<=idae)' },
  { kind: 'name', word: 'family', before: ' family,? ', after: '(?<=aceae)' },
  { kind: 'name', word: 'genus ', before: ' genus ' },
  { kind: 'name', word: 'constellation', before: 'constellation (?:of )?' },
  { kind: 'name', word: ' dynasty', before: 'the ', after: ' dynasty' },
  { kind: 'name', word: 'band ', before: ' band ' },
  { kind: 'name', word: 'novel', before: ' novel,? ', after: '[,.]' },
  { kind: 'name', word: 'album', before: ' album,? ', after: '[,.]' },
  { kind: 'name', word: 'film', before: ' film,? ', after: '[,.]' },
  { kind: 'person', word: 'directed by', before: 'directed by ' },
  { kind: 'person', word: 'written by', before: 'written by ' },
];

export const names: NameRules = {
  frames,
  joiners: 'of(?: the)?|for|upon',
  heads: {
    place: `River, Lake, Island, Islands, Mountains, Mount, Valley, Desert, Peninsula, Gulf, Bay,
      Strait, County, Province, Prefecture, District, Palace, Castle, Cathedral, Abbey, Museum,
      Stadium, Airport, Observatory, University, College`,
    name: `Empire, Kingdom, Battle, Siege, War, Revolution, Treaty, Party, Prize, Award, Medal, Cup,
      League, Festival, Records, Pictures`,
  },
  spares: `Hudson River, Yellow River, Indus River, Jordan River, Easter Island, Baffin Island,
    Vancouver Island, Ellis Island, Canary Islands, Faroe Islands, Cook Islands, Aleutian Islands,
    Ural Mountains, Atlas Mountains, Taurus Mountains, Zagros Mountains, Rhine Valley, Loire Valley,
    Indus Valley, Jordan Valley, Gobi Desert, Mojave Desert, Namib Desert, Thar Desert,
    Iberian Peninsula, Sinai Peninsula, Kola Peninsula, Malay Peninsula, University of Vienna,
    University of Chicago, University of Edinburgh, University of Bologna, Siege of Vienna,
    Siege of Rhodes, Siege of Acre, Siege of Belgrade, Decca Records, Island Records,
    Capitol Records, Atlantic Records, Paramount Pictures, Universal Pictures, Columbia Pictures,
    RKO Pictures`,
  neverAsked:
    /Nobel|World Cup|World War|Great War|Cold War|^Civil War|Eastern Roman|Turkish Empire|United Kingdom/,
  quoted:
    /(?:ccording to|istorian|critic) _|_ (?:has )?(?:call|describe|note|argue|opine|wr[io]te|sa[iy])\w{0,2}\b/,
  honorifics: 'Sir, Dame, Lord, Lady, Dr, Captain, Lieutenant, Major',
  regnalName: /\p{Lu}\p{Ll}+ (?:X{0,2}(?:IX|IV|V?I{1,3}|V)|X{1,2})$/u,
  rankedName: / (?:Pasha|Bey|Khan)$/,
};
