import type { QuizRules } from '../../quizRules';

export const fields: QuizRules['fields'] = {
  mathematics: {
    words: `mathematic algebra geometry theorem equation integer probability statistic vector
      matrix calculus polynomial arithmetic triangle infinite finite proof multiplication variable`,
    examples: 'Logarithm, Parabola, Factorial, Polynomial, Determinant',
  },
  physics: {
    words: `physics physical energy particle quantum electron electric magnetic wave velocity
      gravit atom atoms nuclear radiation optical mechanics temperature orbit astronom solar light
      matter`,
    examples: 'Inertia, Diffraction, Entropy, Resonance, Convection',
  },
  chemistry: {
    words: `chemi molecul reaction compound acid solvent catalyst oxide crystal ion ions`,
    examples: 'Catalysis, Electrolysis, Titration, Oxidation, Distillation',
  },
  earth: {
    words: `earth geolog rock rocks soil climate weather atmospher ocean volcan sediment rain wind
      ice`,
    examples: 'Erosion, Monsoon, Subduction, Permafrost, Weathering',
  },
  biology: {
    words: `biolog organism species cell cells gene genes genetic evolution animal plant protein
      dna ecolog habitat bacteria tissue insect bee`,
    examples: 'Symbiosis, Mitosis, Pollination, Mimicry, Hibernation',
  },
  medicine: {
    words: `medic disease health patient treatment symptom clinical surgery infection blood
      therapy diagnosis pain drug`,
    examples: 'Anaesthesia, Dialysis, Quarantine, Biopsy, Triage',
  },
  mind: {
    words: `psycholog cogniti mental behavio emotion mind perception consciousness feeling brain`,
    examples: 'Empathy, Conditioning, Intuition, Motivation, Conformity',
  },
  computing: {
    words: `comput software algorithm data network internet digital programming neural code
      encryption file server web artificial`,
    examples: 'Recursion, Hashing, Virtual memory, Compiler, Packet switching',
  },
  technology: {
    words: `engineer device machine signal manufactur construction vehicle transport industrial
      tool equipment radio agricultur crops railway`,
    examples: 'Welding, Hydraulics, Refrigeration, Telegraphy, Automation',
  },
  economics: {
    words: `econom market financ money trade price business income tax bank goods company customer`,
    examples: 'Inflation, Monopoly, Tariff, Barter, Insurance',
  },
  politics: {
    words: `politic government law laws legal rights election party state states parliament
      military war nation policy citizen democracy propaganda court empire corruption`,
    examples: 'Federalism, Sovereignty, Diplomacy, Suffrage, Censorship',
  },
  society: {
    words: `social societ sociology cultur community education family gender ethnic children`,
    examples: 'Urbanisation, Kinship, Migration, Taboo, Social mobility',
  },
  thought: {
    words: `philosoph religio god church christian islam muslim jewish ethics moral belief
      spiritual theolog ritual sacred logic`,
    examples: 'Stoicism, Asceticism, Dualism, Humanism, Mysticism',
  },
  arts: {
    words: `art arts artist music literary literature poetry film painting narrative fiction
      theatre aesthetic`,
    examples: 'Allegory, Perspective, Counterpoint, Satire, Collage',
  },
};
