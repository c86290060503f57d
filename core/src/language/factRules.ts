export interface FactRules {
  cues: RegExp;
  leansBack: RegExp;
}
