import { RULES } from '../language/languages';
import { CARD_LIMITS, type CardText } from '../model/card';
import { leadSentences } from '../text/hook';
import { endsWithStop } from '../text/sentences';

/** A whole sentence of a lead that makes sense after only the title and the hook. */
export interface Statement {
  text: string;
  /** How well it says why the subject matters, or how much it surprises. */
  score: number;
  isFirst: boolean;
}

/** The lead's statements, the most telling first. */
export function statementsOf({ lead, lang, title }: CardText): Statement[] {
  const { cues, leansBack } = RULES[lang].facts;

  return leadSentences(lead, lang, title)
    .map((text, at) => ({ text, score: cues.test(text) ? 6 : 0, isFirst: at === 0 }))
    .filter(
      ({ text }) => text.length <= CARD_LIMITS.fact && endsWithStop(text) && !leansBack.test(text),
    )
    .sort((a, b) => b.score - a.score);
}
