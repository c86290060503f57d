import { common } from './common';

const articles = (count: number): string =>
  count === 1 ? '1 article' : `${common.number(count)} articles`;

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
  remembered: 'Remembered',
  rememberedCount: (count: number) => `${articles(count)} that you got right when last asked.`,
  showMore: 'Show more',
  otherCategory: 'Other',
  moreReads: (count: number) => `and ${count} more`,
  stopOrSwipe: 'A good place to stop. Or swipe on.',
};
