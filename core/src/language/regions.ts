/** The regions into which each language sorts its countries, by the wider world that each is part of. */
export const CONTINENT_OF = {
  englishSpeaking: 'englishSpeaking',
  westernEurope: 'europe',
  southernEurope: 'europe',
  northernEurope: 'europe',
  easternEurope: 'europe',
  westAsia: 'middleEast',
  arabia: 'middleEast',
  northAfrica: 'middleEast',
  centralAsia: 'centralAsia',
  southAsia: 'asia',
  eastAsia: 'asia',
  southeastAsia: 'asia',
  westAfrica: 'africa',
  eastAfrica: 'africa',
  middleAmerica: 'latinAmerica',
  southAmerica: 'latinAmerica',
} as const;

export type Region = keyof typeof CONTINENT_OF;
