import { SEED_TITLES } from '../feed/seeds';
import type { Card } from '../model/card';
import { shuffled, type Random } from '../model/random';
import { foldAccents } from '../text/fold';
import { cluesOf } from './clues';
import { neighboursOf, wrongOptions } from './distractors';
import { bareTitle } from './mask';
import { BLANK, choiceOf, type Question, type QuestionSources } from './question';
import { titlePrompt } from './titlePrompt';

type Subject = Pick<Card, 'title' | 'lead'>;

interface Riddle extends Pick<Question, 'prompt' | 'sentence'> {
  /** Whether another subject would answer the prompt just as well. */
  alsoFits: (other: Subject) => boolean;
}

const nameOf = (title: string): string => foldAccents(bareTitle(title));

function riddleOf(card: Card): Riddle {
  const prompt = titlePrompt(card);

  if (prompt) {
    const clues = cluesOf(prompt.prompt, card.lang);
    const opening = foldAccents(prompt.sentence).replace(/^(?:the|an?) /, '');

    const alsoFits = ({ title, lead }: Subject): boolean => {
      const known = new Set(cluesOf(lead, card.lang));
      return opening.startsWith(nameOf(title)) || clues.every((clue) => known.has(clue));
    };
    return { ...prompt, alsoFits };
  }

  // A page with no text at all can still be remembered by its first letter.
  const [initial = ''] = card.title;
  return {
    prompt: initial + BLANK,
    sentence: card.title,
    alsoFits: ({ title }) => nameOf(title).startsWith(foldAccents(initial)),
  };
}

/** Well-known titles, for the reader who has met too few others in this language. */
function spareSubjects({ lang, category }: Card, random: Random): Subject[] {
  const seeds = SEED_TITLES[lang];
  const titles = [category ? seeds[category] : [], Object.values(seeds).flat()];
  return titles.flatMap((group) => shuffled(group, random)).map((title) => ({ title, lead: '' }));
}

/** Asks which article a masked text is from. Every card has such a question. */
export function titleQuestion(card: Card, sources: QuestionSources): Question {
  const { prompt, sentence, alsoFits } = riddleOf(card);
  const subjects = [...neighboursOf(card, sources), ...spareSubjects(card, sources.random)];

  const wrong = wrongOptions(subjects, (other, taken) => {
    const isRepeat = [card.title, ...taken].map(nameOf).includes(nameOf(other.title));
    return isRepeat || alsoFits(other) ? null : other.title;
  });

  return { kind: 'title', card, prompt, sentence, ...choiceOf(card.title, wrong, sources.random) };
}
