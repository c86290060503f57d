import type { CardText } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { maskedHook } from '@learning-feed/core/quiz/title/titlePrompt';
import { isFit } from '@learning-feed/core/text/fit';
import { reportOnPages } from './pages';

interface Verdict {
  title: string;
  hook: string | null;
  fit: boolean;
  question: string | null;
}

function inspect(card: CardText): Verdict {
  return {
    title: card.title,
    hook: card.hook || null,
    fit: isFit({ card, bytes: null, disambiguation: false }),
    question: maskedHook(card),
  };
}

export function printCards(lang: Language, file: string): Promise<void> {
  return reportOnPages(lang, file, (cards) => cards.map(inspect));
}
