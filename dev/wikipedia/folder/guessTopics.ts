import type { Language } from '@learning-feed/core/model/language';
import { termsOf } from '../search/terms';
import { TOPIC_CLUES } from './topicClues';

/** A lead says what its subject is at the start, and strays further as it goes on. */
const OPENING = 200;
const REST = 700;
const ENOUGH_EVIDENCE = 2;

const BIRTH = { en: /\bborn\b|\b\d{3,4} ?– ?[^()]{0,20}\d{3,4}\)/, tr: /[(;,] ?d\. |\bdoğumlu\b/ };

interface Wording {
  title: string;
  description: string | undefined;
  lead: string;
}

/** Looks up the topic of a word: by the word itself, or else by its longest stem. */
function clueReader(lang: Language): (word: string) => string | undefined {
  const clues = new Map(
    Object.entries(TOPIC_CLUES).flatMap(([topic, words]) =>
      words[lang].split(' ').map((word) => [word, topic]),
    ),
  );

  return (word) => {
    let topic = clues.get(word);
    for (let length = word.length; !topic && length > 2; length -= 1) {
      topic = clues.get(`${word.slice(0, length)}-`);
    }
    return topic;
  };
}

const TOPIC_OF = { en: clueReader('en'), tr: clueReader('tr') };

/** Stands in for Wikipedia's topic model by counting telling words. */
export function guessTopics(lang: Language, { title, description = '', lead }: Wording): string[] {
  const opening = `${title} ${lead.slice(0, OPENING)}`;
  const evidence = new Map<string, number>();

  function weigh(text: string, weight: number): void {
    for (const word of new Set(termsOf(text, lang))) {
      const topic = TOPIC_OF[lang](word);
      if (topic) evidence.set(topic, (evidence.get(topic) ?? 0) + weight);
    }
  }

  weigh(description, 5);
  weigh(opening, 3);
  weigh(lead.slice(OPENING, REST), 1);

  const likeliest = [...evidence]
    .filter(([, weight]) => weight >= ENOUGH_EVIDENCE)
    .sort(([, a], [, b]) => b - a)
    .slice(0, 1)
    .map(([topic]) => topic);
  return BIRTH[lang].test(`${description} ${opening}`) ? [...likeliest, 'biography'] : likeliest;
}
