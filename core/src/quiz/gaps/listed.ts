import { RULES } from '../../language/languages';
import { placedWordsOf, type Span } from '../../text/words';
import { rootsOf } from '../clues';
import { lexiconOf, withoutArticle, type Group } from '../lexicon';
import type { Name } from '../subjects/names';
import { blanked, closestFirst, wordsDraft, type Gap, type Setting } from './gap';

const WORTH = { person: 0.9, place: 0.7, name: 0.7, term: 0.5 };

function gapAmong(setting: Setting, { start, end }: Span, { kind, entries }: Group): Gap {
  const { sentence, card, sources } = setting;

  function ask(): ReturnType<Gap['ask']> {
    const roots = entries.flatMap((entry) =>
      entry.includes(' ') ? rootsOf(entry, card.lang) : [],
    );
    const shared = roots.filter(
      (root) => roots.filter((other) => other === root).length >= entries.length / 2,
    );
    const own = entries.map(withoutArticle).indexOf(sentence.slice(start, end));
    const candidates = closestFirst(entries, (_, at) => Math.abs(at - own) / 2, sources.random);

    // In "Renaissance art" the name goes without its article, and so must the others.
    const isBare = !sentence.toLowerCase().includes(entries[own]?.toLowerCase() ?? '');
    return wordsDraft(
      setting,
      { start, end },
      isBare ? candidates.map(withoutArticle) : candidates,
      shared,
    );
  }
  return { kind, start, end, worth: WORTH[kind], ask };
}

/** A name that the language lists with others of its kind. */
export function listedNameGaps(setting: Setting, name: Name): Gap[] {
  const group = lexiconOf(setting.card.lang).groupOf.get(name.text);
  return group ? [gapAmong(setting, name, group)] : [];
}

/** A plain word that the language lists with others of its kind: a metal, an organ, a sport. */
export function termGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { groupOf } = lexiconOf(card.lang);
  const joined = `(?:,| (?:${RULES[card.lang].quiz.grammar.conjunctions})) `;

  return placedWordsOf(sentence).flatMap((word) => {
    const group = groupOf.get(word.word);
    if (group?.kind !== 'term') return [];

    const isJoined = new RegExp(`(?:${joined}|-)_|_(?:${joined}|-)`).test(blanked(sentence, word));
    return isJoined ? [] : gapAmong(setting, word, group);
  });
}
