import type { QuizRules } from '../../quizRules';

export const fields: QuizRules['fields'] = {
  mathematics: {
    words: `mathematic algebra geometr theorem equation integer vector matrix calculus polynomial
      arithmetic triangle infinite finite proof multiplication numbers topolog polygon angle dimension`,
    examples: 'Logarithm, Parabola, Factorial, Polynomial, Determinant, Convex set, Power series',
  },
  statistics: {
    words: 'statistic probabilit random variable sample regression estimat variance',
    examples: 'Standard deviation, Correlation, Median, Confidence interval, Null hypothesis',
  },
  physics: {
    words: `physics energy particle quantum electron electric electromagnet magnet wave waves velocity
      gravit atom atoms atomic nucle radiation optic mechanics temperature photon force thermo heat
      mass vacuum fluid momentum voltage neutrino radioactiv`,
    examples: 'Inertia, Diffraction, Entropy, Resonance, Convection, Surface tension, Half-life',
  },
  astronomy: {
    words:
      'astronom astrophysic cosmolog cosmic universe orbit solar planet star stars galax sun moon',
    examples: 'Asteroid belt, Neutron star, Oort cloud, Dark matter, Solar wind, Quasar, Redshift',
  },
  chemistry: {
    words: 'chemi molecul reaction compound acid solvent catalys oxide crystal ion ions substance',
    examples: 'Catalysis, Electrolysis, Titration, Oxidation, Covalent bond, Isomer, Solubility',
  },
  earth: {
    words: 'geolog rock rocks soil volcan sediment crust earthquake seismic mineral tectonic glaci',
    examples: 'Erosion, Subduction, Permafrost, Weathering, Continental drift, Landslide',
  },
  geography: {
    words: 'geograph settlement region territor urban landmass grassland latitude village',
    examples: 'Peninsula, Suburb, Steppe, Province, Archipelago, Hinterland',
  },
  weather: {
    words: `climate weather atmospher meteorolog rain wind ice air storm cloud precipitation vapour
      ocean thunder pollut`,
    examples: 'Monsoon, Jet stream, Fog, Greenhouse effect, Hail, Ozone layer, Drought',
  },
  cells: {
    words: 'cell cells cellular gene genes genetic protein dna enzyme chromosom neuron receptor',
    examples: 'Mitosis, Gene expression, Ribosome, Mutation, Metabolism, Cell membrane',
  },
  biology: {
    words:
      'biolog organism species evolution animal plant ecolog habitat insect bee bees fossil predat',
    examples: 'Symbiosis, Pollination, Mimicry, Hibernation, Food chain, Metamorphosis',
  },
  medicine: {
    words: `medic disease health patient treatment symptom clinical surge surgi infection blood
      therap diagnos pain drug body hygien pregnan`,
    examples: 'Anaesthesia, Dialysis, Quarantine, Biopsy, Blood transfusion, Vaccination',
  },
  mind: {
    words: `psycholog cogniti mental behavio emotion mind percept conscious feeling brain awareness
      personality`,
    examples: 'Empathy, Conditioning, Intuition, Motivation, Working memory, Self-esteem, Anxiety',
  },
  machineLearning: {
    words: 'learning neural artificial ai training classifier classification dataset',
    examples: `Random forest, Backpropagation, Gradient descent, Speech recognition, Cross-validation,
      Transfer learning, Expert system`,
  },
  computing: {
    words: `comput software algorithm data network internet digital programming code encrypt file
      server web cryptograph protocol`,
    examples: 'Recursion, Hashing, Virtual memory, Compiler, Packet switching, Data compression',
  },
  technology: {
    words: `engineer device apparatus tool signal manufactur construction vehicle transport industrial equipment
      radio railway technolog transmi telecom`,
    examples: 'Welding, Hydraulics, Refrigeration, Telegraphy, Automation, Mass production, Radar',
  },
  farming: {
    words: 'agricultur crop crops farm farming farmer livestock harvest cultivat',
    examples: 'Crop rotation, Beekeeping, Grafting, Aquaculture, Terrace farming, Forestry',
  },
  eating: {
    words: 'food meal meals eaten eating cook cooking cuisine diet dish dishes',
    examples: 'Picnic, Banquet, Street food, Supper, Buffet, Barbecue',
  },
  economics: {
    words: `econom market financ money trade price business income tax bank banks goods customer
      invest currenc debt consum poverty`,
    examples: 'Inflation, Monopoly, Tariff, Barter, Insurance, Interest rate, Public debt',
  },
  law: {
    words:
      'law laws legal illegal rights court crime crimin offence offense judicial statut prosecut',
    examples: 'Extradition, Habeas corpus, Perjury, Amnesty, Due process, Treason, Fraud',
  },
  politics: {
    words: `politic government elect party parliament nationalis policy citizen democra corrupt
      sovereign regime diplomat`,
    examples: 'Federalism, Sovereignty, Diplomacy, Suffrage, Lobbying, Separation of powers',
  },
  media: {
    words:
      'media propaganda news journalis disinformation misinformation advertis audience conspiracy television tv episode broadcast',
    examples: 'Censorship, Clickbait, Yellow journalism, Agenda-setting, Echo chamber, Rumour',
  },
  warfare: {
    words: 'military war warfare army armed troops weapon combat enemy',
    examples: 'Conscription, Trench warfare, Ambush, Scorched earth, Deterrence, Mobilization',
  },
  society: {
    words:
      'social societ sociolog cultur community educat gender ethnic children marriage racial racis',
    examples: 'Urbanisation, Kinship, Migration, Taboo, Social mobility, Rite of passage',
  },
  religion: {
    words: `religio god gods church christian islam muslim jewish spiritual theolog ritual sacred
      divine worship buddhis catholic supernatural bible`,
    examples:
      'Pilgrimage, Asceticism, Mysticism, Reincarnation, Baptism, Original sin, Monasticism',
  },
  philosophy: {
    words: 'philosoph ethic moral logic metaphysic argument fallac epistem aesthetic',
    examples: 'Free will, Dualism, Virtue, Dialectic, Syllogism, Categorical imperative',
  },
  language: {
    words: 'linguistic language gramma word words phonet phonolog vowel',
    examples: 'Syntax, Loanword, Vowel harmony, Etymology, Pidgin, Idiom',
  },
  literature: {
    words: 'literary literature poetry poem narrative fiction story stories prose verse novel',
    examples: 'Sonnet, Satire, Epic poetry, Detective fiction, Elegy, Memoir, Tragedy',
  },
  leisure: {
    words: 'game games sport recreation player competit entertain contest hobby',
    examples: 'Gambling, Puzzle, Juggling, Hiking, Tournament, Role-playing',
  },
  music: {
    words: 'music melod rhythm song songs dance guitar tempo',
    examples: 'Flamenco, Ragtime, Bossa nova, Bebop, Reggae, Chamber music, Bluegrass',
  },
  art: {
    words: 'art arts artist painting architect sculpt decorat',
    examples: 'Cubism, Art Nouveau, Rococo, Pop art, Gothic architecture, Impressionism',
  },
};
