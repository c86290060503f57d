import type { FactRules, Sentence, Subject } from '../language/factRules';
import { RULES } from '../language/languages';
import { CARD_LIMITS, type CardText } from '../model/card';
import type { Language } from '../model/language';
import { isFitLine } from '../text/fit';
import { isGrim, isGrimLine } from '../text/grim';
import { leadSentences, nameIn } from '../text/hook';
import { spaced } from '../text/phrases';
import { endsInAbbreviation, endsWithStop } from '../text/sentences';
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

/** The sentence and then its shorter forms, as far as they fit a card. */
function* formsOf(sentence: string, isFirst: boolean, rules: FactRules): Generator<string, void> {
  if (sentence.length <= CARD_LIMITS.fact) yield sentence;

  for (const form of rules.shorterForms(sentence, isFirst)) {
    if (form.length <= CARD_LIMITS.fact && form.length >= SHORTEST && hasPairedQuotes(form))
      yield form;
  }
}

/** Not a list's item, a question or a piece of a longer quotation. */
function isProse(text: string): boolean {
  return (
    text.length >= SHORTEST &&
    /^["“]?[\p{Lu}\d]/u.test(text) &&
    /\.["”]?$/.test(text.slice(-2)) &&
    !text.endsWith('..') &&
    hasPairedQuotes(text)
  );
}

function withoutConnectives(sentence: string, lang: Language): string {
  const text = sentence.replace(RULES[lang].facts.connectives, '');
  return text === sentence ? text : RULES[lang].prose.capitalised(text);
}

/** Who is alive cannot be told from a lead, so no statement accuses anyone. */
function isFair(text: string, card: CardText, subject: Subject): boolean {
  if (RULES[card.lang].facts.allegation(spaced(text)) || !isFitLine(text)) return false;
  return !isGrimLine(text) || (!subject.isPerson && isGrim(card));
}

/** The longest form of a sentence that needs no other. */
function standingAlone(
  sentence: string,
  subject: Subject,
  previous: Sentence,
  rules: FactRules,
): Sentence {
  for (const text of isProse(sentence) ? formsOf(sentence, false, rules) : []) {
    if (rules.leansBack(spaced(text))) continue;

    const role = rules.roleOf(text, subject, previous);
    if (role !== 'unclear') return { text, role };
  }
  return { text: '', role: 'unclear' };
}

function opening(sentence: string, { hook, title }: CardText, rules: FactRules): Statement[] {
  const [text] = hook.endsWith('…')
    ? formsOf(rules.withoutOtherNames(sentence, nameIn(title)), true, rules)
    : [hook];
  if (text === undefined || !endsWithStop(text)) return [];
  return [{ text, score: scoreOf(spaced(text), 'topic', rules.cues), isFirst: true }];
}

/** The lead's statements, the most telling first. Each is screened only once it is asked for. */
export function* rankedStatements(card: CardText): Generator<Statement, void> {
  const rules = RULES[card.lang].facts;
  const [first = '', ...others] = leadSentences(card.lead, card.lang, card.title);
  if (endsInAbbreviation(others.at(-1) ?? '')) others.pop();
  const subject = subjectOf(card, first);

  const statements = opening(first, card, rules);
  let previous: Sentence = { text: first, role: 'topic' };

  for (const sentence of others) {
    const whole = withoutConnectives(sentence, card.lang);
    const { text, role } = standingAlone(whole, subject, previous, rules);
    previous = {
      text: whole,
      role: text === whole ? role : rules.roleOf(whole, subject, previous),
    };

    if (role === 'unclear' || role === 'absent') continue;
    statements.push({ text, score: scoreOf(spaced(text), role, rules.cues), isFirst: false });
  }

  for (const statement of statements.sort((a, b) => b.score - a.score)) {
    const { text, isFirst } = statement;
    if (isFirst || isFair(text, card, subject)) yield statement;
  }
}

export const statementsOf = (card: CardText): Statement[] => [...rankedStatements(card)];
