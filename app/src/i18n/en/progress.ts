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
  gains: (streak: number, xp: number) => `${streak}-day streak · +${xp} XP`,
  streak: 'Day streak',
  bestStreak: 'Best streak',
  xp: 'XP',
  chart: 'Last 14 days',
  chartDay: (date: string, read: number) => `${date}: ${articles(read)}`,
  /** From Sunday. */
  weekdays: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  remembered: 'Still remembered',
  rememberedOf: (count: string, read: string) =>
    `An estimated ${count} of the ${read} you've read.`,
  rememberedNone: 'Read an article, then review it to keep it here.',
  otherCategory: 'Other',
  moreReads: (count: number) => `and ${count} more`,
  stopOrSwipe: 'A good place to stop. Or swipe on.',
};
