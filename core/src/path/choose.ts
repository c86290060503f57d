import type { Candidate, Card } from '../model/card';
import { isFit } from '../text/fit';
import { isGenericCard } from './generic';
import { holdsName, likenessKey, nameOf } from './names';
import { inTeachingOrder } from './order';
import type { Stressed } from './stress';

/** What it adds to a link's score that search finds its article alike, or that its lead names the subject. */
const WORTH = { related: 0.9, namesSubject: 1.5 };

interface Found {
  subject: Card;
  outline: readonly Stressed[];
  /** The outline's titles that were asked for. */
  asked: readonly string[];
  /** Their articles, each with the titles that redirect to it. */
  linked: readonly (Candidate & { aliases?: readonly string[] })[];
  related: readonly Candidate[];
}

export interface Wanted {
  /** The path's steps so far, and the titles that it has passed. */
  steps: readonly Card[];
  passed: readonly string[];
  count: number;
  /** Up to this many, an article will do that is only alike, with no link and no word of the subject. */
  atLeast: number;
}

export interface Chosen {
  steps: Card[];
  nearby: Card[];
  passed: string[];
}

type Option = Stressed & { card: Card; titles: string[] };

/** An article that the subject's does not link to comes after the parts. */
const UNLINKED: Omit<Stressed, 'title'> = {
  score: 0,
  isBasic: false,
  hasSection: false,
  section: { index: Number.MAX_SAFE_INTEGER, role: 'seeAlso' },
  place: 0,
};

function optionsIn({ subject, outline, linked, related }: Found): Option[] {
  const ownName = nameOf(subject.title, subject.lang);
  const candidates: Found['linked'] = [...linked, ...related];

  return candidates.flatMap((candidate) => {
    const { card, aliases = [] } = candidate;
    const titles = [card.title, ...aliases];
    const link = outline.find(({ title }) => titles.includes(title)) ?? UNLINKED;
    if (!isFit(candidate) || isGenericCard(card, subject, link)) return [];

    const score =
      link.score +
      (related.some((other) => other.card.id === card.id) ? WORTH.related : 0) +
      (holdsName(nameOf(card.lead, card.lang), ownName) ? WORTH.namesSubject : 0);
    return { ...link, title: card.title, titles, card, score };
  });
}

/** Chooses a path's next steps from what Wikipedia sent. */
export function chooseSteps(found: Found, { steps, passed, count, atLeast }: Wanted): Chosen {
  const keyOf = ({ title, lang }: Card): string => likenessKey(title, lang);
  const taken = new Set([found.subject, ...steps].map(keyOf));

  const options = optionsIn(found)
    .filter(({ card }) => !passed.includes(card.title))
    .sort((a, b) => b.score - a.score)
    .filter(({ card }) => !taken.has(keyOf(card)) && taken.add(keyOf(card)));

  const chosen = options
    .slice(0, count)
    .filter(({ score }, rank) => rank < atLeast || score > WORTH.related);
  const others = options.slice(chosen.length);
  const stillOpen = others.flatMap(({ titles }) => titles);

  return {
    steps: inTeachingOrder(chosen).map(({ card }) => card),
    nearby: others.map(({ card }) => card),
    passed: [
      ...found.asked.filter((title) => !stillOpen.includes(title)),
      ...chosen.map(({ title }) => title),
    ],
  };
}
