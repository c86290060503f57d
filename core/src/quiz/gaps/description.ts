import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { memoized } from '../../model/memoized';
import { askableOf } from '../askable';
import { foldedTextOf, mentions, rootsOf } from '../clues';
import { BLANK, mixedIn, WRONG_COUNT, type Draft } from '../question';
import { APART } from '../subjects/distance';
import { kindOf } from '../subjects/kindOf';
import type { Name } from '../subjects/names';
import { overlap, profileOf } from '../subjects/profile';
import { definitionSpans } from '../title/blanks';
import { titleSpans } from '../title/mask';
import { LAST_RESORT, type Gap, type Setting } from './gap';

const OPTION_LENGTH = { least: 12, most: 130, ratio: 2.2 };
const MOST_PEERS = 16;

/** A definition shows far more than a title does, so distant peers lend theirs only at need. */
const REACHES = [
  { distance: 11, worth: 0.55 },
  { distance: APART.example, worth: LAST_RESORT / 2 },
  { distance: Infinity, worth: 3 * LAST_RESORT },
];

interface Description extends Name {
  /** The definition up to where it begins to describe. */
  opening: string;
}

/** What a first sentence says that its subject is, short enough for an option. */
const descriptionOf = memoized((card: CardText): Description | null => {
  const { predicate, shortened } = RULES[card.lang].quiz.definitions;
  const sentence = askableOf(card).definition ?? '';
  const [subject] = definitionSpans(sentence, card);
  const [, whole] = (subject && predicate.exec(sentence.slice(subject.end))) ?? [];
  if (whole === undefined) return null;

  const text =
    [whole, ...shortened(whole)].find(({ length }) => length <= OPTION_LENGTH.most) ?? '';
  if (text.length < OPTION_LENGTH.least) return null;

  const start = sentence.lastIndexOf(text);
  return {
    text,
    start,
    end: start + text.length,
    opening: sentence.slice(0, sentence.lastIndexOf(whole)),
  };
});

/** The roots of the words of a title that a text repeats. */
function titleRootsIn(text: string, title: string, { lang }: CardText): string[] {
  return titleSpans(text, title, lang).flatMap(({ start, end }) =>
    rootsOf(text.slice(start, end), lang),
  );
}

function descriptionDraft(
  { sentence, card, sources, peers }: Setting,
  right: Description,
  reach: number,
): Draft | null {
  const echoes = titleRootsIn(right.text, card.title.replace(/[()]/g, ''), card);
  const alike = peers().filter((peer) => peer.distance <= reach);
  const rightRoots = rootsOf(right.text, card.lang);
  const wrong: string[] = [];
  let said = foldedTextOf(card);

  for (const { card: other } of alike.slice(0, MOST_PEERS)) {
    const text =
      other.lead === '' || overlap(card, other) ? '' : (descriptionOf(other)?.text ?? '');
    const lengths = [text.length, right.text.length];
    if (Math.max(...lengths) > OPTION_LENGTH.ratio * Math.min(...lengths)) continue;

    // A word of the title may be in the right option only if it is in every one.
    const roots = rootsOf(text, card.lang);
    if (!echoes.every((root) => roots.includes(root))) continue;
    if (profileOf(card).gender === 'male' && profileOf(other).gender === 'female') continue;

    // One that adds little to what the article says may be true of it too.
    const unsaid = roots.filter((root) => !mentions(said, root));
    if (unsaid.length < Math.max(2, roots.length / 4)) continue;
    if (rightRoots.every((root) => roots.includes(root))) continue;

    said += ` ${unsaid.join(' ')}`;
    if (wrong.push(text) === WRONG_COUNT) break;
  }
  if (wrong.length < WRONG_COUNT) return null;

  const options = mixedIn(right.text, wrong, sources.random);
  return {
    prompt: `${right.opening}${BLANK}.`,
    options,
    rightIndex: options.indexOf(right.text),
    sentence,
    answerSpans: [{ start: right.start, end: right.end }],
  };
}

/** What the subject is, among the definitions of its peers. */
export function descriptionGaps(setting: Setting): Gap[] {
  const right = descriptionOf(setting.card);
  if (!right || kindOf(setting.card) === 'unknown') return [];

  return REACHES.map(({ distance, worth }) => ({
    ...right,
    kind: 'description',
    worth,
    ask: () => descriptionDraft(setting, right, distance),
  }));
}
