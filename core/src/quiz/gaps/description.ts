import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { foldedTextOf, mentions, rootsOf } from '../clues';
import { lexiconOf } from '../lexicon';
import { mixedIn, WRONG_COUNT, type Draft } from '../question';
import type { Name } from '../subjects/names';
import { isOfKind } from '../subjects/peers';
import { titleSpans } from '../title/mask';
import { gapDraft, type Gap, type Setting } from './gap';

const LONGEST_OPTION = 100;
const LENGTH_RATIO = 2;

/** What a first sentence says that its subject is, if that does not repeat the subject's name. */
function predicateIn(sentence: string, { title, lang }: CardText): Name | null {
  const { parts, headNounsOf } = RULES[lang].quiz.definitions;
  const [, subject = '', text = ''] = parts.exec(sentence) ?? [];
  if (text === '' || text.length > LONGEST_OPTION) return null;

  const isDefinition =
    headNounsOf(text).some((noun) => lexiconOf(lang).kindOfNoun.has(noun)) &&
    titleSpans(subject, title, lang).length > 0 &&
    titleSpans(text, title, lang).length === 0;

  const end = sentence.length - 1;
  return isDefinition ? { text, start: end - text.length, end } : null;
}

function descriptionDraft(setting: Setting, right: Name): Draft | null {
  const { card, sources } = setting;
  const wrong: string[] = [];
  let said = foldedTextOf(card);

  for (const { card: other } of setting.peers().filter(isOfKind)) {
    const text = predicateIn(other.hook, other)?.text ?? '';
    const lengths = [text.length, right.text.length];
    if (Math.max(...lengths) > LENGTH_RATIO * Math.min(...lengths)) continue;

    // One that adds little to what the article says may be true of it too.
    const roots = rootsOf(text, card.lang);
    const unsaid = roots.filter((root) => !mentions(said, root));
    if (unsaid.length < Math.max(1, roots.length / 3)) continue;

    said += ` ${unsaid.join(' ')}`;
    if (wrong.push(text) === WRONG_COUNT) {
      return gapDraft(setting, right, mixedIn(right.text, wrong, sources.random), right.text);
    }
  }
  return null;
}

/** What the subject is, among the definitions of its peers. */
export function descriptionGaps(setting: Setting): Gap[] {
  const predicate = predicateIn(setting.sentence, setting.card);
  if (!predicate) return [];

  const { start, end } = predicate;
  return [
    {
      kind: 'description',
      start,
      end,
      worth: 0.35,
      ask: () => descriptionDraft(setting, predicate),
    },
  ];
}
