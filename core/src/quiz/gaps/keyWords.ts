import { RULES } from '../../language/languages';
import { lexiconOf } from '../lexicon';
import { isQuoted, LAST_RESORT, wordsDraft, type Gap, type Setting } from './gap';
import { foundBy, type Found } from './numberOptions';

const MOST_CARDS = 120;

/** A noun that the lead comes back to is one of its terms. Other words are a last resort. */
const WORTH = { recurringNoun: 0.25, noun: LAST_RESORT, word: 2 * LAST_RESORT };
const RECURRING = 3;

const PLAIN_WORD = /(?<= )\p{Ll}{5,}(?=[ ,])/gu;
const ENDING_LENGTH = 3;
const MOST_WORDS = 10;

/** A word, among words of the same form from the articles most like this one. */
function wordGap(setting: Setting, word: Found, form: RegExp, worth: number): Gap {
  const { vagueWords } = lexiconOf(setting.card.lang);

  function ask(): ReturnType<Gap['ask']> {
    const leads = [...setting.peers().map(({ card }) => card), ...setting.sources.read].flatMap(
      ({ lead }) => lead || [],
    );
    const alike = leads.slice(0, MOST_CARDS).flatMap((lead) => lead.match(form) ?? []);
    return wordsDraft(
      setting,
      word,
      alike.filter((other) => !vagueWords.test(other)),
    );
  }
  return { ...word, kind: 'term', worth, ask };
}

function tellingWords({ sentence, card }: Setting, form: RegExp): Found[] {
  const { vagueWords } = lexiconOf(card.lang);
  return foundBy(form, sentence).filter(
    (word) => !vagueWords.test(word.text) && !isQuoted(sentence, word),
  );
}

export function nounGaps(setting: Setting): Gap[] {
  const { lang, lead } = setting.card;

  return RULES[lang].quiz.grammar.nounForms.flatMap((form) =>
    tellingWords(setting, form).map((noun) => {
      const stem = noun.text.slice(0, Math.max(5, noun.text.length - 5));
      const recurs = lead.split(stem).length > RECURRING;
      return wordGap(setting, noun, form, WORTH[recurs ? 'recurringNoun' : 'noun']);
    }),
  );
}

/** The longest words, so that a lead of one plain sentence still has a second question. */
export function longWordGaps(setting: Setting): Gap[] {
  return tellingWords(setting, PLAIN_WORD)
    .sort((a, b) => b.text.length - a.text.length)
    .slice(0, MOST_WORDS)
    .map((word) => {
      const ending = word.text.slice(-ENDING_LENGTH);
      return wordGap(
        setting,
        word,
        new RegExp(`(?<= )\\p{Ll}{2,}${ending}(?=[ ,])`, 'gu'),
        WORTH.word,
      );
    });
}
