import { factOf, lineOf } from '@learning-feed/core/fact/fact';
import { worthOf } from '@learning-feed/core/fact/worth';
import type { CardText } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { maskedHook } from '@learning-feed/core/quiz/title/titlePrompt';
import { isFit } from '@learning-feed/core/text/fit';
import { reportOnPages } from './pages';

interface Verdict {
  title: string;
  hook: string | null;
  fact: string | null;
  line: string;
  /** By the text alone, without a picture or fame. */
  worth: number;
  fit: boolean;
  question: string | null;
}

function inspect(card: CardText): Verdict {
  return {
    title: card.title,
    hook: card.hook || null,
    fact: factOf(card),
    line: lineOf(card),
    worth: Number(worthOf(card).toFixed(4)),
    fit: isFit({ card, bytes: null, disambiguation: false }),
    question: maskedHook(card),
  };
}

export function printCards(lang: Language, file: string): Promise<void> {
  return reportOnPages(lang, file, (cards) => cards.map(inspect));
}
