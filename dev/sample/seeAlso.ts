import { SUBJECTS } from '.';
import type { Subject } from './subject';

const MOST_LISTED = 8;

/** Subjects that belong together, by their English titles. A survey gathers its main articles likewise. */
const GROUPS = `
  Black hole | Astronomy | Speed of light | Helium | Schrödinger's cat | Voyager 1 | Saturn | Mathematics
  Periodic table | Helium | Marie Curie | Magnet | Lithium-ion battery | Transistor | Aziz Sancar | Schrödinger's cat
  Printing press | Silk Road | Library of Alexandria | Middle Ages | Literature | Don Quixote | The Great Wave off Kanagawa | Unicode | World Wide Web
  Ismail al-Jazari | Engineering | Middle Ages | Antikythera mechanism | Library of Alexandria | Mimar Sinan | Ada Lovelace | Computer
  Bicycle | Tour de France | Engineering | Lithium-ion battery | Tünel | Concorde | Sport
  Göbekli Tepe | Architecture | Cappadocia | Battle of Kadesh | Lydia | Pamukkale | Rosetta Stone | Orkhon inscriptions
  Silk Road | Middle Ages | Orkhon inscriptions | Chess | Compass | Printing press | Rumi | Tulip | Fall of Constantinople
  Inca Empire | Architecture | Earthquake | Engineering | Chocolate | Piri Reis map | Mansa Musa | Silk Road
  Hannibal | Battle of Kadesh | Library of Alexandria | Lydia | Samurai | Fall of Constantinople | Gallipoli campaign
  Mimar Sinan | Ottoman Empire | Architecture | Fall of Constantinople | Engineering | Earthquake | Piri Reis map | Tulip | Sagrada Família
  Karagöz and Hacivat | Ottoman Empire | Turkish coffee | Literature | Oil wrestling | Rumi | Don Quixote | The Tortoise Trainer
  Jazz | Piano | Ballet | Transistor | Voyager 1 | Literature | Berlin Wall
  The Starry Night | The Great Wave off Kanagawa | The Tortoise Trainer | Astronomy | Haiku | Sagrada Família | Ballet
  Volcano | Geology | Earthquake | Cappadocia | Lake Van | Pamukkale | Ocean | Coral reef | Glacier
  Earthquake | Geology | Volcano | Mount Everest | Ocean | Pamukkale | Architecture | Mimar Sinan | 1915 Çanakkale Bridge
  Cappadocia | Geology | Volcano | Pamukkale | Lake Van | Silk Road | Architecture | Göbekli Tepe | Mimar Sinan
  Western honey bee | Tulip | Tardigrade | Octopus | Coral reef | Blue whale | Loggerhead sea turtle
  Chess | Silk Road | Middle Ages | Sport | Mathematics | Seven Bridges of Königsberg | Computer | Curling
  FIFA World Cup | Sport | Olympic Games | Basketball | Volleyball | Wimbledon Championships | Tour de France | Ancient Olympic Games
  Volleyball | Sport | Basketball | Olympic Games | Table tennis | Wimbledon Championships | FIFA World Cup | Curling
  Oil wrestling | Sport | Ottoman Empire | Ancient Olympic Games | Archery | Naim Süleymanoğlu | Olympic Games | Karagöz and Hacivat`;

const mainArticlesOf = ({ en }: Subject): string[] =>
  en.sections.flatMap(({ parts }) =>
    parts.flatMap((part) => (typeof part === 'object' && 'main' in part ? part.main : [])),
  );

const groups = [
  ...GROUPS.trim()
    .split(/\n\s*/)
    .map((line) => line.split(' | ')),
  ...SUBJECTS.map((subject) => [subject.en.title, ...mainArticlesOf(subject)]),
];

function subjectNamed(title: string): Subject {
  const subject = SUBJECTS.find(({ en }) => en.title === title);
  if (!subject) throw new Error(`The sample has no subject named ${title}`);
  return subject;
}

/** What an article lists at its end: the group that it heads, or else those that it is in. */
export function seeAlso(subject: Subject): Subject[] {
  const { title } = subject.en;
  const own = groups.filter(([head, member]) => head === title && member);
  const titles = (own.length > 0 ? own : groups.filter((group) => group.includes(title))).flat();

  return [...new Set(titles)]
    .filter((other) => other !== title && !mainArticlesOf(subject).includes(other))
    .slice(0, MOST_LISTED)
    .map(subjectNamed);
}
