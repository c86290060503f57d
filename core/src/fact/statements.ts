import type { FactRules, Sentence, Subject } from '../language/factRules';
import { RULES } from '../language/languages';
import { CARD_LIMITS, type CardText } from '../model/card';
import type { Language } from '../model/language';
import { isFitLine } from '../text/fit';
import { isGrimLine } from '../text/grim';
import { leadSentences } from '../text/hook';
import { spaced } from '../text/phrases';
import { endsWithStop } from '../text/sentences';
import { scoreOf } from './score';
import { subjectOf } from './subject';

/** A whole sentence of a lead that makes sense after only the title and the hook. */
export interface Statement {
  text: string;
  /** How well it says why the subject matters, or how much it surprises. */
  score: number;
  isFirst: boolean;
}

const SHORTEST = 30;

const hasPairedQuotes = (text: string): boolean => (text.match(/["“”„]/g)?.length ?? 0) % 2 === 0;

/** The sentence, or else the longest whole part of it that fits a card. */
function fitted(sentence: string, isFirst: boolean, rules: FactRules): string | undefined {
  if (sentence.length <= CARD_LIMITS.fact) return sentence;

  return rules
    .shorterForms(sentence, isFirst)
    .find((form) => form.length <= CARD_LIMITS.fact && form.length >= SHORTEST && hasPairedQuotes(form));
}

/** Not a list's item, a piece of a longer quotation, or a sentence that an abbreviation cut short. */
function isProse(text: string): boolean {
  return (
    text.length >= SHORTEST &&
    /^["“]?[\p{Lu}\d]/u.test(text) &&
    /\.["”]?$/.test(text.slice(-2)) &&
    !/[ .][a-z]\.$|\.\.$/.test(text.slice(-3)) &&
    hasPairedQuotes(text)
  );
}

function withoutConnectives(sentence: string, lang: Language): string {
  const text = sentence.replace(RULES[lang].facts.connectives, '');
  return text === sentence ? text : RULES[lang].prose.capitalised(text);
}

/** Who is alive cannot be told from a lead, so no statement accuses anyone. */
function isFair(text: string, subject: Subject, rules: FactRules): boolean {
  return !rules.allegation(spaced(text)) && isFitLine(text) && !(subject.isPerson && isGrimLine(text));
}

function opening(sentence: string, { hook }: CardText, rules: FactRules): Statement[] {
  const text = hook.endsWith('…') ? fitted(rules.withoutOtherNames(sentence), true, rules) : hook;
  if (text === undefined || !endsWithStop(text)) return [];
  return [{ text, score: scoreOf(spaced(text), 'topic', rules.cues), isFirst: true }];
}

/** The lead's statements, the most telling first. Each is screened only once it is asked for. */
export function* rankedStatements(card: CardText): Generator<Statement, void> {
  const rules = RULES[card.lang].facts;
  const [first = '', ...others] = leadSentences(card.lead, card.lang, card.title);
  const subject = subjectOf(card, first);

  const statements = opening(first, card, rules);
  let previous: Sentence = { text: first, role: 'topic' };

  for (const sentence of others) {
    const whole = withoutConnectives(sentence, card.lang);
    const text = fitted(whole, false, rules);
    const role = rules.roleOf(text ?? whole, subject, previous);
    previous = { text: whole, role };

    if (text === undefined || role === 'unclear' || role === 'absent' || !isProse(text)) continue;
    statements.push({ text, score: scoreOf(spaced(text), role, rules.cues), isFirst: false });
  }

  for (const statement of statements.sort((a, b) => b.score - a.score)) {
    const { text, isFirst } = statement;
    if (isFirst || (!rules.leansBack(spaced(text)) && isFair(text, subject, rules))) yield statement;
  }
}

export const statementsOf = (card: CardText): Statement[] => [...rankedStatements(card)];
