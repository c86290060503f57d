import type { FactRules } from '../factRules';

export const facts: FactRules = {
  cues: /\b(?:the (?:first|only|largest|oldest|most)|known for|regarded as)\b/,
  leansBack: /\b(?:[Hh]owever|[Tt]his|[Tt]hese|also)\b/,
};
