export const quiz = {
  quiz: 'Quiz',
  practice: 'Quiz · practice',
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
  verdict: { right: 'Right', wrong: 'Not quite' },
  reread: 'Read again',

  leaveTitle: 'Leave the quiz?',
  leaveText: "You keep the XP you've earned. Another quiz today is only for practice.",
  leave: 'Leave',

  score: (right: number, total: number) => `${right} of ${total} right`,
  praise: { all: 'Full marks', most: 'Well remembered', few: 'Worth another look' },
  result: { right: 'Right', wrong: 'Missed. Read it again' },
  noXp: "That was practice. Only the day's first quiz earns XP.",
  record: (percent: string, quizzes: string) => `${percent} right over ${quizzes} quizzes`,
  done: 'Done',

  review: 'Review',
  due: (count: number) => `Review · ${count} due`,
  nothingDue: 'Nothing due today',
  reviewDone: 'Done for today',
  reviewInvitation: 'Keep what you read',
  reviewHint: (most: number) =>
    `An article comes back the day after you read it, then less and less often. At most ${most} a day.`,
  reviewOutcome: 'What you knew comes back later, and what you missed, sooner.',
};
