import { rootsOf } from '../clues';
import { lexiconOf, withoutArticle, type Group } from '../lexicon';
import type { Draft } from '../question';
import type { Name } from '../subjects/names';
import { countriesNamedIn } from '../subjects/profile';
import { WORTH } from '../worth';
import { closestFirst, wordsDraft, type Gap, type Setting } from './gap';
import { heldFirst } from './held';

function listedDraft(setting: Setting, name: Name, { entries }: Group): Draft | null {
  const { sentence, card, sources } = setting;
  const own = entries.map(withoutArticle).indexOf(name.text);
  const closest = closestFirst(entries, (_, at) => Math.abs(at - own) / 2, sources.random);

  const roots = entries.flatMap((entry) => rootsOf(entry, card.lang));
  const shared = roots.filter(
    (root) => roots.filter((other) => other === root).length >= entries.length / 2,
  );

  // In "Renaissance art" the name goes without its article, and so must the others.
  const isBare = !sentence.toLowerCase().includes(entries[own]?.toLowerCase() ?? '');
  const candidates = isBare ? closest.map(withoutArticle) : closest;
  return wordsDraft(setting, name, heldFirst(setting, candidates), shared);
}

/** A name that the language lists with others of its kind. */
export function listedNameGaps(setting: Setting, name: Name): Gap[] {
  const group = lexiconOf(setting.card.lang).groupOf.get(name.text);
  if (!group) return [];

  // Any country that is named tells the continent.
  const { sentence, card } = setting;
  const isTold =
    group.isOfContinents && countriesNamedIn(`${card.title} ${sentence}`, card.lang).length > 0;
  const worth = isTold ? WORTH.poor : WORTH[group.kind === 'person' ? 'person' : 'name'];
  return [{ ...name, kind: group.kind, worth, ask: () => listedDraft(setting, name, group) }];
}
