import { RULES } from '../../language/languages';
import { foldedTextOf, rootsOf } from '../clues';
import { isQuoted, wordsDraft, type Gap, type Setting } from './gap';
import { foundBy } from './numberOptions';

const MOST_CARDS = 30;

/** A word that the lead comes back to is one of its terms. Any other is asked only for a change. */
const WORTH = { recurring: 0.4, single: 0.08 };

/** A noun, among nouns of the same form from the articles most like this one. */
export function keyWordGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;

  return RULES[card.lang].quiz.grammar.nounForms.flatMap((form) =>
    foundBy(form, sentence)
      .filter((word) => !isQuoted(sentence, word))
      .map((word) => {
        const [root = ''] = rootsOf(word.text, card.lang);
        const recurs = foldedTextOf(card).split(root).length > 2;

        function ask(): ReturnType<Gap['ask']> {
          const leads = setting
            .peers()
            .filter((peer) => peer.card.lead !== '')
            .slice(0, MOST_CARDS);
          return wordsDraft(
            setting,
            word,
            leads.flatMap((peer) => peer.card.lead.match(form) ?? []),
          );
        }
        return { ...word, kind: 'term', worth: WORTH[recurs ? 'recurring' : 'single'], ask };
      }),
  );
}
