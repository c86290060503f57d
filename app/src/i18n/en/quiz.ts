function span(days: number): string {
  if (days % 7 !== 0) return `${days} days`;
  return days === 7 ? 'a week' : `${days / 7} weeks`;
}

const ago = (days: number): string => (days === 1 ? 'yesterday' : `${span(days)} ago`);
const ahead = (days: number): string => (days > 1 ? `in ${span(days)}` : 'tomorrow');

export const quiz = {
  quiz: 'Quiz',
  practice: 'Quiz · practice',
  resume: 'Quiz · resume',
  locked: 'Read 5 articles to unlock',
  invitation: 'Five questions on your reading',
  invitationHint: (xp: number) => `The day's first quiz earns ${xp} XP for each right answer.`,

  place: (number: number, total: number) => `Question ${number} of ${total}`,
  ask: {
    title: 'Which article is this?',
    description: 'What is it?',
    person: 'Who?',
    place: 'Where?',
    name: 'Which one?',
    term: 'Which word?',
    year: 'When?',
    quantity: 'Which number?',
  },
  options: 'Answers',
  option: {
    right: (text: string) => `${text}, the right answer`,
    wrong: (text: string) => `${text}, your answer, wrong`,
  },
  verdict: { right: 'Right', wrong: 'Not quite', dropped: 'Dropped' },
  covered: 'Answer to see the picture',
  origin: {
    article: (days: number) => `You read this ${ago(days)}`,
    passage: (days: number) => `You highlighted this ${ago(days)}`,
  },
  comesBack: (days: number) => `Comes back ${ahead(days)}`,
  learned: 'Learned. Its review is complete',
  drop: 'Bad question',
  dropped: "Question dropped. It doesn't count as a miss.",
  stop: 'Stop reviewing',
  stopped: 'Taken out of review',

  leaveTitle: 'Leave the quiz?',
  leaveText: "You keep the XP you've earned. Another quiz today is only for practice.",
  leave: 'Leave',

  score: (right: number, total: number) => `${right} of ${total} right`,
  praise: { all: 'Full marks', most: 'Well remembered', few: 'Worth another look' },
  result: { right: 'Right', wrong: 'Missed. Read it again' },
  noXp: "That was practice. Only the day's first quiz earns XP.",
  practiceOutcome: 'That was practice, which earns no XP.',
  practiceOver: 'This practice has ended. Close it to start another.',
  allDropped: 'No questions left',
  record: (percent: string, quizzes: string) => `${percent} right over ${quizzes} quizzes`,
  done: 'Done',

  review: 'Review',
  due: (count: number) => `Review · ${count} due`,
  nothingDue: 'Nothing due today',
  reviewDone: 'Done for today',
  reviewInvitation: 'Keep what you read',
  reviewHint: 'A few questions a day bring back what you read, until it sticks.',
  nextQuestions: (days: number) => `The next question comes ${ahead(days)}.`,
  keptUp: (count: number, most: number) =>
    `${count} in review, at no more than ${most} questions a day.`,
  waiting: (count: number, perDay: number, kept: number) =>
    `${count === 1 ? '1 read has' : `${count} reads have`} not been asked yet. Review has room for about ${perDay} new ones a day, and only the latest ${kept} wait for a turn.`,
  reviewOutcome: 'What you knew comes back later, and what you missed, sooner.',
};
