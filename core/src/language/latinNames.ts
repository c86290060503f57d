import type { Kind } from '../model/kind';

/** The examples that stand beside a scientific name, in any language. */
export const LATIN_EXAMPLES: Partial<Record<Kind, string>> = {
  mammal: 'Sorex minutus, Myotis daubentonii, Tapirus bairdii, Genetta tigrina, Marmota caudata',
  bird: 'Sitta krueperi, Otus brucei, Ardea goliath, Upupa marginata, Pitta moluccensis',
  fish: 'Barbus peloponnesius, Gobius cruentatus, Raja undulata, Sparus aurata, Esox niger',
  reptile: 'Anolis equestris, Lacerta media, Natrix tessellata, Testudo marginata, Hyla savignyi',
  insect:
    'Lucanus tetraodon, Zygaena carniolica, Bombus pascuorum, Tipula maxima, Mantis religiosa',
  animal: 'Helix lucorum, Daphnia pulex, Sepia elegans, Actinia equina, Asterias rubens',
  plant: 'Crocus biflorus, Carex pendula, Acer tataricum, Primula farinosa, Ficus sycomorus',
  fungus: 'Russula emetica, Boletus aereus, Morchella elata, Mycena pura, Xylaria polymorpha',
  microbe: 'Bacillus cereus, Vibrio fischeri, Thermus aquaticus, Nostoc commune, Listeria innocua',
  taxon: 'Carabus auratus, Salvia pratensis, Conus textile, Anolis sagrei, Daphnia magna',
};
