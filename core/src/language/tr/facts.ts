import type { FactRules } from '../factRules';

export const facts: FactRules = {
  cues: / (?:ilk|tek|en (?:büyük|eski|önemli)|kabul edilir)[ .]/,
  leansBack: /^(?:Ancak|Bu\S*|Ayrıca) /,
};
