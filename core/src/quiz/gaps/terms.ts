import { RULES } from '../../language/languages';
import { QUIZ_RULES } from '../../language/quizLanguages';
import { isPersonKind } from '../../model/kind';
import type { Language } from '../../model/language';
import { placedWordsOf, type Span } from '../../text/words';
import { cluesOf } from '../clues';
import { lexiconOf, type Term } from '../lexicon';
import { kindNamedIn } from '../subjects/kindNamedIn';
import { kindOf } from '../subjects/kindOf';
import { WORTH } from '../worth';
import { blanked, closestFirst, wordsDraft, type Gap, type Setting } from './gap';

const SHORTEST_STEM = 2;
const MOST_USES = 2;

function termIn(text: string, lang: Language): Term | undefined {
  const { termsByStem } = lexiconOf(lang);
  const { formsOf } = QUIZ_RULES[lang].grammar;

  for (let end = text.length - 1; end >= SHORTEST_STEM; end -= 1) {
    const terms = termsByStem.get(text.slice(0, end));
    const term = terms?.find(({ word }) => formsOf(word).includes(text));
    if (term) return term;
  }
  return undefined;
}

/** The others of a term's group, in the form that it has. Where that could be two forms, both must agree. */
function othersLike(text: string, { word, group }: Term, { card, sources }: Setting): string[] {
  const { formsOf } = QUIZ_RULES[card.lang].grammar;
  const own = formsOf(word);
  const others = closestFirst(
    group,
    (_, at) => Math.abs(at - group.indexOf(word)) / 2,
    sources.random,
  );

  return others.flatMap((other) => {
    const forms = new Set(formsOf(other).filter((_, at) => own[at] === text));
    return forms.size === 1 ? [...forms] : [];
  });
}

/** A word before a noun may have another sense, and the noun gives it away: "rugby league". */
function isModifier(span: Span, { word }: Term, { sentence, card }: Setting): boolean {
  const { lang } = card;
  const text = sentence.slice(span.start, span.end);
  const [next = ''] = /^ \p{Ll}+/u.exec(sentence.slice(span.end)) ?? [];
  const modifies = text === word && cluesOf(next, lang).length > 0;

  return modifies && kindNamedIn(text + next, lang) !== kindOf(card);
}

/** Whoever knows the subject at all knows its kind, and the words that its lead keeps using. */
function worthOf(span: Span, term: Term, setting: Setting): number {
  const { card } = setting;
  const { word, list } = term;
  const kind = kindOf(card);
  if (list === 'ofPeople' && !isPersonKind(kind)) return WORTH.unfair;
  if (list === 'spare') return WORTH.lastResort;
  if (isModifier(span, term, setting)) return WORTH.lastResort;

  const isTheme =
    kindNamedIn(word, card.lang) === kind || card.lead.split(word).length > MOST_USES + 1;
  return isTheme ? WORTH.slight : WORTH.term;
}

function termGap(setting: Setting, span: Span): Gap | undefined {
  const { prose } = RULES[setting.card.lang];
  const quiz = QUIZ_RULES[setting.card.lang];
  const written = setting.sentence.slice(span.start, span.end);
  const text = span.start === 0 ? quiz.grammar.lowerCase(written) : written;

  const term = termIn(text, setting.card.lang);
  if (!term) return undefined;

  const inPlace = (other: string): string => (text === written ? other : prose.capitalised(other));
  const ask: Gap['ask'] = () =>
    wordsDraft(setting, span, othersLike(text, term, setting).map(inPlace));
  return { ...span, kind: 'term', worth: worthOf(span, term, setting), ask };
}

/** A plain word or two that the language lists with others of their kind: a metal, an organ, a sport. */
export function termGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { hedged } = QUIZ_RULES[card.lang].grammar;
  const words = placedWordsOf(sentence);

  return words
    .flatMap(({ start, end }, at) => {
      const pair = { start, end: words[at + 1]?.end ?? end };
      return termGap(setting, pair) ?? termGap(setting, { start, end }) ?? [];
    })
    .filter(
      (gap) =>
        !/-_|_[-'’]|^_+ \p{Lu}/u.test(blanked(sentence, gap)) &&
        !hedged.test(blanked(sentence, gap)),
    );
}
