import type { Language } from '../model/language';
import { sum } from '../model/numbers';
import { isGivenAndFamilyName } from '../quiz/subjects/names';
import { isBroad, isCity, isCountry, isGeneric, type Subject } from './generic';
import { placedLinks, type PlacedLink, type Spot } from './links';
import { mentionsOf } from './mentions';
import { holdsName, likenessKey, nameOf } from './names';
import { isTeaching, type Section } from './sections';

/** What a link is worth in each spot. Each further link to the same article counts for less. */
const SPOT_WORTH: Record<Spot, number> = {
  mainNote: 5,
  definition: 3.5,
  opening: 3,
  lead: 2.3,
  furtherNote: 2,
  seeAlso: 2,
  shown: 1,
  prose: 1,
  passing: 0.4,
};
const FURTHER_LINK = 0.6;
const FURTHER_EDITION = 0.5;
const YEARS = /\b(?:1\d|20)\d\d(?:[–-]\d{2,4})?\b/;
/** For a heading that names it, for bearing the subject's name, and for each doubling of its mentions. */
const WORTH = { heading: 2, subjectsName: 1.5, mentions: 0.5, sections: 0.8 };
/** Short everyday words, big cities and whole fields come up in any article. */
const DISCOUNT = { plainWord: 0.6, notPutForward: 0.6, wellKnown: 0.5 };
const PLAIN_WORD = /^\p{Ll}{1,9}$/u;
/** From this worth on, editors have put an article forward, and not just linked to it. */
export const PUT_FORWARD = 2;

/** An article that another links to. */
export interface Stressed {
  title: string;
  score: number;
  /** The subject is defined by it, or it is part of the subject's background. */
  isBasic: boolean;
  /** A section is about it. */
  hasSection: boolean;
  /** Where the article deals with it. */
  section: Pick<Section, 'index' | 'role'>;
  /** The place of its link there among all links. */
  place: number;
}

const byScore = (a: Stressed, b: Stressed): number => b.score - a.score;

interface Target {
  title: string;
  links: PlacedLink[];
  /** What the text calls it. */
  names: string[];
}

/** A label stands for its article unless it is a mere piece of the title, as "war" is. */
function namesFor(title: string, links: readonly PlacedLink[], lang: Language): string[] {
  const labels = links.map(({ label }) => nameOf(label, lang)).filter((name) => name.includes(' '));
  const name = nameOf(title, lang);
  const surname = isGivenAndFamilyName(title) ? name.split(' ').slice(-1) : [];
  return [...new Set([name, ...labels, ...surname])];
}

function targetsOf(all: readonly PlacedLink[], subject: Subject): Target[] {
  const byKey = new Map<string, [PlacedLink, ...PlacedLink[]]>();
  for (const link of all) {
    const key = likenessKey(link.title, subject.lang);
    if (!byKey.get(key)?.push(link)) byKey.set(key, [link]);
  }
  byKey.delete(likenessKey(subject.title, subject.lang));

  return [...byKey.values()].map((links) => {
    const { title } = links.reduce((a, b) => (SPOT_WORTH[b.spot] > SPOT_WORTH[a.spot] ? b : a));
    return { title, links, names: namesFor(title, links, subject.lang) };
  });
}

function worthOfLinks(links: readonly PlacedLink[]): number {
  const worths = links
    .map(({ spot, inRow, section }) => {
      const depth = spot === 'mainNote' ? section.level / 2 : 1;
      return SPOT_WORTH[spot] / Math.sqrt(Math.sqrt(inRow) * depth);
    })
    .sort((a, b) => b - a);
  return sum(worths.map((worth, rank) => worth * FURTHER_LINK ** rank));
}

function mostFrequent(sections: readonly Section[]): Section | undefined {
  const count = (section: Section): number => sections.filter((other) => other === section).length;
  return [...new Set(sections)].sort((a, b) => count(b) - count(a) || a.index - b.index)[0];
}

/** Titles that differ only by their year are one series, of which a course needs one or two. */
function withSeriesThinned(all: readonly Stressed[]): Stressed[] {
  const met = new Map<string, number>();

  return [...all].sort(byScore).map((each) => {
    const series = each.title.replace(YEARS, '').trim();
    const earlier = met.get(series) ?? 0;
    met.set(series, earlier + 1);
    return { ...each, score: each.score * FURTHER_EDITION ** earlier };
  });
}

/** The articles that an article links to, those that it stresses most first, without the generic. */
export function stressedIn(sections: readonly Section[], subject: Subject): Stressed[] {
  const { lang } = subject;
  const teaching = sections.filter(isTeaching);
  const allLinks = placedLinks(sections, lang);
  const targets = targetsOf(allLinks, subject);

  const ownName = nameOf(subject.title, lang);
  const isOwn = (name: string): boolean => ` ${ownName} `.endsWith(` ${name} `);
  const mentions = mentionsOf([ownName, ...targets.flatMap(({ names }) => names)], teaching, lang);
  const headed = new Map(teaching.slice(1).map((each) => [nameOf(each.heading, lang), each]));

  function weigh({ title, links, names: allNames }: Target): Stressed[] {
    const names = allNames.filter((name) => !isOwn(name));
    const named = names.flatMap((name) => mentions.get(name) ?? []);
    const heading = names.map((name) => headed.get(name)).find(Boolean);
    const own = links.find(({ spot }) => spot === 'mainNote')?.section ?? heading;
    const defines = links.some(({ spot }) => spot === 'definition');
    const isWellKnown = !own && (isCity({ lang, title }) || isBroad({ lang, title }));
    if (!own && (isCountry({ lang, title }) || (isBroad({ lang, title }) && !defines))) return [];

    const isPlainWord =
      !names[0]?.includes(' ') && links.some(({ label }) => PLAIN_WORD.test(label));
    const isPutForward = own || links.some(({ spot }) => SPOT_WORTH[spot] >= PUT_FORWARD);
    const talk =
      (heading ? WORTH.heading : 0) +
      WORTH.mentions * Math.log2(named.length || 1) +
      WORTH.sections * Math.log2(new Set(named).size || 1);
    const score =
      worthOfLinks(links) +
      talk * (isPlainWord ? DISCOUNT.plainWord : 1) * (isPutForward ? 1 : DISCOUNT.notPutForward) +
      (holdsName(allNames[0] ?? '', ownName) ? WORTH.subjectsName : 0);

    const linkedIn = links.map((link) => link.section);
    const inBody = [...linkedIn, ...named].filter((each) => each.index > 0 && isTeaching(each));
    const section = own ?? mostFrequent(inBody) ?? linkedIn[0];
    const link = links.find((each) => each.section === section) ?? links[0];
    if (!section || !link) return [];

    return [
      {
        title,
        score: score * (isWellKnown ? DISCOUNT.wellKnown : 1),
        isBasic: section.role === 'background' || defines,
        hasSection: own !== undefined,
        section,
        place: allLinks.indexOf(link),
      },
    ];
  }

  const weighed = targets.filter(({ title }) => !isGeneric(title, subject)).flatMap(weigh);
  return withSeriesThinned(weighed).sort(byScore);
}
