import { choiceOf } from '../fact/fact';
import { subjectOf } from '../fact/subject';
import type { Subject } from '../language/factRules';
import { RULES } from '../language/languages';
import type { Language } from '../model/language';
import { withoutAsides } from '../text/asides';
import { isFit } from '../text/fit';
import { plainFormulas } from '../text/formulas';
import { withoutHatnotes } from '../text/hatnotes';
import { leadAndHook } from '../text/hook';
import { plainExtract } from '../text/html';
import { cleanLead } from '../text/lead';
import { withoutMarkup } from '../text/markup';
import { spaced } from '../text/phrases';
import { sentencesOf } from '../text/sentences';
import { terms } from '../text/terms';

const title = 'Tide Mill';
const TEXTS = [
  'Tide Mill (also Mill No. 2) is a mill, or "wheel house", in St. Ives. It was the first one, and its wheel, which is old, still turns.',
  // An engine may compile a pattern a second time for text beyond Latin-1.
  'Tide Mill (1170–1957), Şile’deki bir değirmendir. Bu değirmen, 12. yüzyılın ilk ve en büyük yapısı olup the mill is there.',
];
const LISTS = ['innocent', 'suggestive', 'explicit', 'grim', 'strife', 'pictured'] as const;

function stepsOn(lead: string, lang: Language): (() => unknown)[] {
  const { facts, prose } = RULES[lang];
  const card = { lang, title, description: null, lead, hook: lead };
  const previous = { text: lead, role: 'topic' } as const;
  const later = lead.replace(/^.*[a-z]\. (?=It|Bu)/, '');
  const subject = (): Subject => subjectOf(card, lead);

  return [
    () => plainExtract(`<p>${lead}</p>`),
    () => plainFormulas(lead),
    () => withoutMarkup(lead),
    () => prose.mended(lead.replace(prose.residue, '')),
    () => withoutHatnotes(lead, lang),
    () => sentencesOf(lead, lang),
    () => cleanLead(lead, lang),
    () => withoutAsides(lead, title),
    () => facts.withoutOtherNames(lead, title),
    () => leadAndHook(lead, lang, title),
    ...LISTS.map((list) => () => lead.search(terms(list))),
    () => isFit({ card, bytes: null, disambiguation: false }),
    ...[
      facts.leansBack,
      facts.allegation,
      ...Object.values(facts.cues).map((cue) => cue.matches),
    ].map((matches) => () => matches(spaced(lead))),
    subject,
    ...[lead, later].flatMap((sentence) => [
      () => facts.roleOf(sentence, subject(), previous),
      () => facts.pointsElsewhere(sentence, subject(), previous),
      () => facts.shorterForms(sentence, sentence === lead, title),
    ]),
    () => choiceOf(card),
  ];
}

/**
 * The text rules compile their patterns on first use, which makes a first card cost as much as
 * thirty others. These steps, of a few milliseconds each, use them one after another.
 */
export const warmUpSteps = (lang: Language): (() => unknown)[] =>
  TEXTS.flatMap((text) => stepsOn(text, lang));
