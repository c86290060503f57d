import { quizzes } from '@learning-feed/core/backup/tables/quizzes';
import { calendarDateSchema, DAY_MS } from '@learning-feed/core/model/calendar';
import { cardSchema } from '@learning-feed/core/model/card';
import { wholeNumber } from '@learning-feed/core/model/numbers';
import type { QuestionKind } from '@learning-feed/core/quiz/question';
import * as v from 'valibot';
import type { Clock } from '../../platform/services';
import type { Storage } from '../../storage/storage';

const questionSchema = v.object({
  key: v.string(),
  kind: v.custom<QuestionKind>((kind) => typeof kind === 'string'),
  card: cardSchema,
  prompt: v.string(),
  options: v.array(v.string()),
  rightIndex: wholeNumber(0),
  sentence: v.string(),
  answerSpans: v.array(v.object({ start: v.number(), end: v.number() })),
  extraFact: v.nullable(v.string()),
});

const schema = v.object({
  attempt: quizzes.schema,
  paidDay: v.nullable(calendarDateSchema),
  questions: v.pipe(v.array(questionSchema), v.readonly()),
  choices: v.pipe(v.array(v.union([wholeNumber(0), v.literal('dropped')])), v.readonly()),
});

type StoredQuiz = v.InferOutput<typeof schema>;

/** The quiz under way, which outlasts the app by up to a day. */
interface UnfinishedQuiz {
  read(): StoredQuiz | undefined;
  /** Forgets one that has no question left. */
  keep(quiz: StoredQuiz): void;
  forget(): void;
}

export function createUnfinishedQuiz(storage: Storage, clock: Clock): UnfinishedQuiz {
  const record = storage.record('unfinishedQuiz', { owner: 'account', version: 1, schema });

  return {
    forget: record.remove,

    read() {
      const quiz = record.read();
      return quiz && Math.abs(clock.now() - quiz.attempt.at) < DAY_MS ? quiz : undefined;
    },

    keep(quiz) {
      if (quiz.choices.length < quiz.questions.length) record.write(quiz);
      else record.remove();
    },
  };
}
