import type { Role, Sentence, Subject } from '../language/factRules';
import { RULES } from '../language/languages';
import type { CardText } from '../model/card';
import type { Language } from '../model/language';
import { mayAccuseTheLiving } from '../text/allegations';
import { isFitLine } from '../text/fit';
import { isGrim, isGrimLine } from '../text/grim';
import { leadSentences } from '../text/hook';
import { spaced } from '../text/phrases';
import { endsInAbbreviation } from '../text/sentences';
import { longestForm, wholeOpening, withoutConnectives } from './forms';
import { scoreOf } from './score';
import { subjectOf } from './subject';

/** A whole sentence of a lead that makes sense after only the title and the hook. */
export interface Statement extends Sentence {
  /** How well it says why the subject matters, or how much it surprises. */
  score: number;
  isFirst: boolean;
}

interface Reading {
  first: Statement | null;
  /** The most telling first. They are not yet screened, since a card needs only one. */
  others: Statement[];
  isFair: (statement: Pick<Statement, 'text'>) => boolean;
}

function standingAlone(
  sentences: readonly string[],
  opening: string,
  subject: Subject,
  lang: Language,
): Sentence[] {
  const { facts } = RULES[lang];
  const found: Sentence[] = [];
  let previous: Sentence = { text: opening, role: 'topic' };

  for (const sentence of sentences) {
    const whole = withoutConnectives(sentence, lang);
    const role = facts.roleOf(whole, subject, previous);
    const roleIn = (form: string): Role =>
      form === whole ? role : facts.roleOf(form, subject, previous);

    const text = longestForm(
      whole,
      lang,
      (form) =>
        roleIn(form) !== 'unclear' &&
        !facts.pointsElsewhere(form, subject, previous) &&
        !facts.leansBack(spaced(form)),
    );
    if (text !== undefined) found.push({ text, role: roleIn(text) });
    previous = { text: whole, role };
  }
  return found;
}

export function readLead(card: CardText): Reading {
  const { facts } = RULES[card.lang];
  const [opening = '', ...later] = leadSentences(card.lead, card.lang, card.title);
  if (endsInAbbreviation(later.at(-1) ?? '')) later.pop();

  const subject = subjectOf(card, opening);
  const first = wholeOpening(opening, card);
  const scored = ({ text, role }: Sentence, isFirst: boolean): Statement => ({
    text,
    role,
    isFirst,
    score: scoreOf(spaced(text), role, facts.cues),
  });

  return {
    first: first === null ? null : scored({ text: first, role: 'topic' }, true),
    others: standingAlone(later, opening, subject, card.lang)
      .map((sentence) => scored(sentence, false))
      .sort(
        (a, b) => b.score - a.score || Number(a.role === 'absent') - Number(b.role === 'absent'),
      ),

    isFair: ({ text }) =>
      !mayAccuseTheLiving(text, card) &&
      isFitLine(text) &&
      (!isGrimLine(text) || (!subject.isPerson && isGrim(card))),
  };
}

/** The lead's statements, the most telling first. */
export function statementsOf(card: CardText): Statement[] {
  const { first, others, isFair } = readLead(card);
  return [...(first ? [first] : []), ...others.filter(isFair)].sort((a, b) => b.score - a.score);
}
