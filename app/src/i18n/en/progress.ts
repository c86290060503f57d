const articles = (count: number): string => (count === 1 ? '1 article' : `${count} articles`);

export const progress = {
  dailyGoal: (read: number, goal: number) => `Daily goal: ${read}/${goal} read`,
  today: (read: number, goal: number) => `${read}/${goal} today`,
  earned: (xp: number) => `+${xp} XP`,
  goalMet: 'Daily goal met',
  toGo: (left: number) => `${['One', 'Two', 'Three', 'Four', 'Five'][left - 1]} to go`,
  startStreak: 'Finish today to start a streak.',
  extendStreak: (days: number) => `Finish today and your streak reaches ${days} days.`,
  keepStreak: 'Come back tomorrow to keep your streak going.',
  streakOf: (days: number) => `${days}-day streak`,
  streak: 'Day streak',
  bestStreak: 'Best streak',
  xp: 'XP',
  chart: 'Last 14 days',
  chartDay: (date: string, read: number) => `${date}: ${articles(read)}`,
  chartFailed: "The chart couldn't be loaded.",
  /** From Sunday. */
  weekdays: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  remembered: 'Still remembered',
  rememberedHint: 'Estimated from your reads and reviews.',
  rememberedNone: 'Read an article, then review it to keep it here.',
  otherCategory: 'Other',
  moreReads: (count: number) => `and ${count} more`,
  takeQuiz: 'Take the quiz',
  stopOrSwipe: 'A good place to stop. Or swipe on.',
};
